import { SETTLED_CHANGES_KEPT, datesAlteredBy, monthOf, monthsIn, rangeOf, type ScheduleChange } from '@crewsched/core';
import { infiniteQueryOptions, notifyManager, queryOptions } from '@tanstack/react-query';
import { withMonthsFilled } from '@/lib/roster';
import { NOT_KEPT, restoreQueries } from '../session/cache';
import type { Session } from '../session/session';
import { replaceDays } from './applySync';
import { LOOKUPS_KEY, documentKey, heldMonth, monthKey } from './roster';

export const changePath = (id: string) => `/changes/${encodeURIComponent(id)}`;

export const changeQuery = ({ api }: Session, id: string) =>
  queryOptions({
    queryKey: [...LOOKUPS_KEY, 'change', id],
    queryFn: () => api.request<ScheduleChange>(changePath(id)),
    ...NOT_KEPT,
  });

export const heldChange = ({ cache }: Session, id: string) =>
  cache.getQueryData(documentKey('changes'))?.find((change) => change.id === id);

async function latestFrom(session: Session, id: string): Promise<string> {
  const { supersededBy } = heldChange(session, id) ?? (await session.api.request<ScheduleChange>(changePath(id)));
  return supersededBy ? latestFrom(session, supersededBy) : id;
}

export const latestReplacementQuery = (session: Session, id: string) =>
  queryOptions({ queryKey: [...LOOKUPS_KEY, 'latest', id], queryFn: () => latestFrom(session, id), ...NOT_KEPT });

export const historyCursorAfter = (page: ScheduleChange[]) => page[SETTLED_CHANGES_KEPT - 1]?.id;

/** Settled changes that are older than the one named. */
export const olderChangesQuery = ({ api }: Session, before: string) =>
  infiniteQueryOptions({
    queryKey: ['olderChanges', before],
    queryFn: ({ pageParam }) =>
      api.request<ScheduleChange[]>(`/changes?limit=${SETTLED_CHANGES_KEPT}&before=${encodeURIComponent(pageParam)}`),
    initialPageParam: before,
    getNextPageParam: historyCursorAfter,
    ...NOT_KEPT,
  });

export function markUpdatesSeen({ cache }: Session, dates: string[]): void {
  cache.setQueryData(
    documentKey('lastSeen'),
    (lastSeen) => lastSeen && Object.fromEntries(Object.entries(lastSeen).filter(([date]) => !dates.includes(date))),
  );
}

/** Shows what the server has just said of a change, without waiting for a sync that may never get through. */
export async function applySettledChange(session: Session, change: ScheduleChange): Promise<void> {
  // Until its replacement has come, a replaced change is all that marks its dates as changing.
  if (change.supersededBy) return;
  const { cache } = session;
  const months = change.status === 'APPROVED' ? monthsIn(rangeOf(change)) : [];
  await restoreQueries(session, months.map(monthKey));
  const changes = cache.getQueryData(documentKey('changes'));
  if (!changes?.some(({ id, status }) => id === change.id && status === 'PENDING')) return;

  notifyManager.batch(() => {
    for (const month of months) {
      const held = heldMonth(session, month);
      const approved = change.after.filter(({ date }) => monthOf(date) === month);
      cache.setQueryData(monthKey(month), held && replaceDays(held, [rangeOf(change)], approved));
    }
    if (months.length) markUpdatesSeen(session, datesAlteredBy(change));
    cache.setQueryData(
      documentKey('changes'),
      changes.map((held) => (held.id === change.id ? change : held)),
    );
    cache.setQueryData(documentKey('extent'), (extent) => withMonthsFilled(extent, months));
  });
}
