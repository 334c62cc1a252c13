import { monthOf } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { logError } from '@/lib/logError';
import { daysOfMonth, type Roster } from '@/lib/roster';
import { selectContext, selectPendingOn } from '@/lib/rosterViews';
import { readRow, writeRow } from '@/services/disk';
import { shareText } from '@/services/files/shareText';
import { trueNow } from '@/stores/clock';
import { calendarFile, eventIdsOf, sequenceAt } from './calendarFile';

/** What this phone's files of one month have held. */
interface PastExports {
  eventIds: string[];
  sequence: number;
}

const NO_EXPORTS: PastExports = { eventIds: [], sequence: 0 };

/** Outside the cache, since the person's calendar keeps its events after a sign-out. It holds only dates. */
const pastExportsRow = (userId: string, month: string) => `exports/${encodeURIComponent(userId)}/${month}`;

/** Shares the month as a calendar file, unless that would hold no event. */
export async function exportMonth(
  t: TFunction,
  roster: Roster,
  userId: string,
  month: string,
): Promise<'shared' | 'empty'> {
  const days = daysOfMonth(roster, month);
  if (!days) throw new Error(`${month} is not loaded, so its file would cancel every duty`);
  const row = pastExportsRow(userId, month);
  const past = (await readRow<PastExports>(row)) ?? NO_EXPORTS;
  // Another phone may have exported the month as it was before a change.
  const beforeChanges = (roster.changes ?? []).flatMap(({ before }) =>
    eventIdsOf(before.filter(({ date }) => monthOf(date) === month)),
  );
  const eventIds = [...new Set([...past.eventIds, ...beforeChanges, ...eventIdsOf(days)])];
  if (eventIds.length === 0) return 'empty';

  const now = trueNow();
  const sequence = Math.max(sequenceAt(now), past.sequence + 1);
  await writeRow(row, { eventIds, sequence } satisfies PastExports).catch(logError);
  const isPending = (date: string) => selectPendingOn(roster, date) !== undefined;
  await shareText(
    `roster-${month}.ics`,
    'text/calendar',
    calendarFile(t, { days, eventIds, sequence, isPending }, selectContext(roster), now),
  );
  return 'shared';
}
