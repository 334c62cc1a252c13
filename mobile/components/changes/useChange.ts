import {
  SETTLED_CHANGES_KEPT,
  monthOf,
  successionOf,
  summarize,
  type Impact,
  type ScheduleChange,
} from '@crewsched/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMonthsAround, useMonthsIn, useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { selectHourImpacts, selectReachOfChange } from '@/lib/hourViews';
import { dateNamer, type Reader } from '@/lib/impactText';
import { selectContext, selectReview } from '@/lib/rosterViews';
import { changeQuery, historyCursorAfter, latestReplacementQuery, olderChangesQuery } from '@/services/queries/changes';
import { useClock } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

/** Pending and recent changes come with the roster, so they open offline. Older ones are fetched. */
export function useChange(id: string | undefined) {
  const kept = useRoster().changes?.find((change) => change.id === id);
  const { data, error, refetch } = useQuery({
    ...changeQuery(useSession(), id ?? ''),
    enabled: id !== undefined && !kept,
  });
  return { change: kept ?? data, isKept: kept !== undefined, error, retry: () => void refetch() };
}

/** `latestId` is that of the last in the line of changes that have replaced it. */
export function useChangeAndLatest(id: string) {
  const session = useSession();
  const held = useRoster().changes ?? [];
  const { change, isKept, error, retry } = useChange(id);
  const lastHeld = change && successionOf(change, held).at(-1);
  const missingId = lastHeld?.supersededBy ?? undefined;
  const beyond = useQuery({ ...latestReplacementQuery(session, missingId ?? ''), enabled: missingId !== undefined });
  return {
    // Shown any sooner, an old change would lead to another that has been replaced.
    change: !isKept && beyond.isLoading && !beyond.isFetched ? undefined : change,
    latestId: missingId ? (beyond.data ?? missingId) : lastHeld?.id,
    error,
    retry,
  };
}

export function useReader(range: Pick<ScheduleChange, 'fromDate' | 'toDate'>, now: number | undefined): Reader {
  const { t } = useTranslation();
  return { mode: useZoneMode(), context: selectContext(useRoster()), now, nameDate: dateNamer(t, range) };
}

/** Only a change's own screen loads the months that its windows of hours reach. */
export function useHourImpacts(change: ScheduleChange): Impact[] {
  const roster = useRoster();
  useMonthsIn(selectReachOfChange(roster, change));
  return selectHourImpacts(roster, change);
}

export function useReview(change: ScheduleChange, ofHours: Impact[] = []) {
  const now = useClock((clock) => (change.status === 'PENDING' ? clock.now : undefined));
  useMonthsAround(monthOf(change.fromDate));
  const { dates, impacts } = selectReview(useRoster(), change);
  const reader = useReader(change, now);
  // A settled change is summed up as it stood when it was issued.
  return { dates, reader, summary: summarize([...impacts, ...ofHours], now ?? Date.parse(change.issuedAt)) };
}

/** Settled changes, newest first: the kept ones, then older pages on request. */
export function useChangeHistory() {
  const kept = (useRoster().changes ?? []).filter(({ status }) => status !== 'PENDING').slice(0, SETTLED_CHANGES_KEPT);
  const before = historyCursorAfter(kept);
  const older = useInfiniteQuery({ ...olderChangesQuery(useSession(), before ?? ''), enabled: false });
  return {
    history: [
      ...kept,
      ...(older.data?.pages.flat() ?? []).filter(({ id }) => !kept.some((change) => change.id === id)),
    ],
    hasOlder: older.data ? older.hasNextPage : before !== undefined,
    loadingOlder: older.isFetching,
    olderError: older.error,
    loadOlder: () => void older.fetchNextPage(),
  };
}
