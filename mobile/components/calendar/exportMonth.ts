import { monthOf } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { daysOfMonth, type Roster } from '@/lib/roster';
import { selectContext, selectPendingOn } from '@/lib/rosterViews';
import { shareCalendar } from '@/services/shareCalendar';
import { trueNow } from '@/stores/clock';
import { calendarFile } from './calendarFile';

export async function exportMonth(t: TFunction, roster: Roster, month: string): Promise<void> {
  const contents = {
    days: daysOfMonth(roster, month) ?? [],
    formerVersions: (roster.changes ?? []).map(({ before }) => before.filter(({ date }) => monthOf(date) === month)),
    isPending: (date: string) => selectPendingOn(roster, date) !== undefined,
  };
  await shareCalendar(`roster-${month}.ics`, calendarFile(t, contents, selectContext(roster), trueNow()));
}
