import { calendarFile } from '@/lib/calendarFile';
import { trueNow } from '@/stores/clock';
import { useRoster } from '@/stores/roster';
import { selectContext, selectProposals } from '@/stores/rosterViews';
import { shareCalendar } from './shareCalendar';

export async function exportMonth(month: string): Promise<void> {
  const state = useRoster.getState();
  const text = calendarFile(state.months[month]?.data ?? [], selectProposals(state), selectContext(state), trueNow());
  await shareCalendar(`roster-${month}.ics`, text);
}
