import { monthOf } from '@crewsched/core';
import { calendarFile } from '@/lib/calendarFile';
import { trueNow } from '@/stores/clock';
import { useRoster } from '@/stores/roster';
import { selectContext, selectPendingOn } from '@/stores/rosterViews';
import { shareCalendar } from './shareCalendar';

export async function exportMonth(month: string): Promise<void> {
  const state = useRoster.getState();
  const contents = {
    days: state.months[month]?.data ?? [],
    formerVersions: (state.changes?.data ?? []).map(({ before }) =>
      before.filter(({ date }) => monthOf(date) === month),
    ),
    isPending: (date: string) => selectPendingOn(state, date) !== undefined,
  };
  await shareCalendar(`roster-${month}.ics`, calendarFile(contents, selectContext(state), trueNow()));
}
