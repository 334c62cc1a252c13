// The roster as the cache holds it. Nothing here reads the disk or asks the server.
import { jstDate, type DutyDay } from '@crewsched/core';
import { DOCUMENT_NAMES, firstRecentMonth, type Roster } from '@/lib/roster';
import { trueNow } from '@/stores/clock';
import { MONTHS_KEY, SYNC_KEY, documentKey } from '../queries/roster';
import type { Session } from '../session/session';

export interface HeldRoster {
  roster: Roster;
  syncedAt: number;
}

const NEEDED_DOCUMENTS = ['me', 'codes', 'places', 'changes'] as const;

/** Undefined before the first sync, and while a document is lost. */
export function heldRoster({ cache }: Session): HeldRoster | undefined {
  const months = cache.getQueriesData<DutyDay[]>({ queryKey: MONTHS_KEY });
  const roster: Roster = {
    ...Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, cache.getQueryData(documentKey(name))])),
    months: Object.fromEntries(months.map(([[, month], days]) => [String(month), days])),
    failedMonths: [],
  };
  const syncedAt = cache.getQueryData(SYNC_KEY)?.syncedAt;
  return syncedAt && NEEDED_DOCUMENTS.every((name) => roster[name]) ? { roster, syncedAt } : undefined;
}

/** Calls the listener when the server has spoken, in a sync or an approval. Returns the way to stop. */
export const onRosterNews = (session: Session, listener: () => void) =>
  onLoaded(session, ([name]) => (name === 'sync' || name === 'changes') && listener());

export const onRecentMonthLoaded = (session: Session, listener: () => void) =>
  onLoaded(
    session,
    ([name, month]) => name === 'months' && String(month) >= firstRecentMonth(jstDate(trueNow())) && listener(),
  );

const onLoaded = ({ cache }: Session, listener: (key: unknown[]) => unknown) =>
  cache.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener(event.query.queryKey);
  });
