import { addMonths, changeCovers, jstMidnight, monthOf, withChanges } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { dateOfEvent, eventKeysOf, isStayKey, rosterEvents } from '@/lib/calendarEvents';
import { logError } from '@/lib/logError';
import { daysOfMonth, withNeighbours, type Roster } from '@/lib/roster';
import { selectContext, selectDays } from '@/lib/rosterViews';
import { readRow, writeRow } from '@/services/disk';
import { shareText } from '@/services/files/shareText';
import { trueNow } from '@/stores/clock';
import { calendarFile, idSuffixFor, sequenceAt } from './calendarFile';

/** What this phone's files of one month have held. */
interface PastExports {
  eventIds: string[];
  sequence: number;
}

const NO_EXPORTS: PastExports = { eventIds: [], sequence: 0 };

/** Outside the cache, since the person's calendar keeps its events after a sign-out. It holds only dates. */
const pastExportsRow = (userId: string, month: string) => `exports/${encodeURIComponent(userId)}/${month}`;

/** Another phone may have exported the month as it was before a change. */
function keysBeforeChanges(roster: Roster, month: string): string[] {
  const days = selectDays(roster, withNeighbours(month));
  return (roster.changes ?? []).flatMap((change) =>
    eventKeysOf(withChanges(days, [{ ...change, after: change.before }]), selectContext(roster)).filter(
      (key) => monthOf(key) === month && changeCovers(change, dateOfEvent(key)),
    ),
  );
}

/** Shares the month as a calendar file, unless that would hold no event. */
export async function exportMonth(
  t: TFunction,
  roster: Roster,
  userId: string,
  month: string,
): Promise<'shared' | 'empty'> {
  if (!daysOfMonth(roster, month)) throw new Error(`${month} is not loaded`);
  const row = pastExportsRow(userId, month);
  const past = (await readRow<PastExports>(row)) ?? NO_EXPORTS;
  const idSuffix = idSuffixFor(userId);
  const earlierKeys = [
    ...past.eventIds.map((id) => id.slice(0, -idSuffix.length)),
    ...keysBeforeChanges(roster, month),
  ];

  const known = rosterEvents(t, roster, { from: addMonths(month, -1), to: month });
  // Last month's file may have been made before the end of its last stay was published.
  const events = known.events.filter(
    ({ key, times }) =>
      monthOf(key) === month ||
      earlierKeys.includes(key) ||
      (isStayKey(key) && times && times.endMs > jstMidnight(`${month}-01`)),
  );
  const currentKeys = events.map(({ key }) => key);
  const keys = [...new Set([...earlierKeys, ...currentKeys])];
  const cancelledKeys = keys.filter((key) => !currentKeys.includes(key) && known.isKnown(key));
  if (events.length + cancelledKeys.length === 0) return 'empty';

  const now = trueNow();
  const sequence = Math.max(sequenceAt(now), past.sequence + 1);
  await writeRow(row, { eventIds: keys.map((key) => key + idSuffix), sequence } satisfies PastExports).catch(logError);
  await shareText(
    `roster-${month}.ics`,
    'text/calendar',
    calendarFile(t, { userId, events, cancelledKeys, sequence }, now),
  );
  return 'shared';
}
