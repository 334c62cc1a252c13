// All that the list needs to know of the roster: how far it runs, and what kind of row each date takes.
import { addMonths, monthOf, monthRange, type DateRange } from '@crewsched/core';
import { coverageOf, daysOfMonth, type Roster } from '@/lib/roster';
import { selectPendingOn, selectTimeline } from '@/lib/rosterViews';
import type { RosterOutline, RowKind } from './listRows';

/** From the first published date to the month after the last, and always holding today. */
export function selectSpan({ me }: Roster, today: string): DateRange {
  const dates = [today, me?.publishedFrom ?? today, me?.publishedThrough ?? today].sort();
  return { from: dates[0] ?? today, to: monthRange(addMonths(monthOf(dates[2] ?? today), 1)).to };
}

function rowKindOf(roster: Roster, date: string): RowKind {
  const month = monthOf(date);
  const days = daysOfMonth(roster, month);
  const coverage = coverageOf(roster, date);
  if (coverage === 'loading') return coverage;
  if (coverage === 'ready' && days?.length)
    return days.some((day) => day.date === date && day.jobs.length > 0) ? 'withJobs' : 'withoutJobs';
  if (selectPendingOn(roster, date) || roster.lastSeen?.[date] || selectTimeline(roster, month).has(date))
    return 'withoutJobs';
  return coverage === 'ready' ? 'noDuties' : coverage;
}

export const selectOutline = (roster: Roster, today: string): RosterOutline => ({
  span: selectSpan(roster, today),
  kindOf: (date) => rowKindOf(roster, date),
});
