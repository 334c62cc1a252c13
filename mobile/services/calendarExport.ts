import { monthOf } from '@crewsched/core';
import { calendarFile } from '@/lib/calendarFile';
import { trueNow } from '@/stores/clock';
import { useRoster } from '@/stores/roster';
import { selectContext, selectProposals } from '@/stores/rosterViews';
import { shareCalendar } from './shareCalendar';

export async function exportMonth(month: string): Promise<void> {
  const state = useRoster.getState();
  const days = state.months[month]?.data ?? [];
  const formerDays = state.changes?.data.flatMap((change) => change.before) ?? [];
  const removed = [...new Map(formerDays.map((day) => [day.date, day])).values()].filter(
    ({ date }) => monthOf(date) === month && !days.some((day) => day.date === date),
  );
  const text = calendarFile({ days, removed, proposals: selectProposals(state) }, selectContext(state), trueNow());
  await shareCalendar(`roster-${month}.ics`, text);
}
