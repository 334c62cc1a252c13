import { addMonths, inRange, monthOf, monthRange, monthsIn, type DateRange } from '@crewsched/core';
import { weakMapMemoize } from 'reselect';
import { coverageOf, daysOfMonth, type Roster } from '@/lib/roster';
import { selectPendingOn, selectTimeline } from '@/lib/rosterViews';

export interface Gap extends DateRange {
  kind: 'noDuties' | 'unpublished' | 'notDownloaded';
}

/** A date, or a run of dates with nothing to show. */
export type ScheduleRow = string | Gap;

export const firstDateOf = (row: ScheduleRow) => (typeof row === 'string' ? row : row.from);
export const lastDateOf = (row: ScheduleRow) => (typeof row === 'string' ? row : row.to);

const DAY_SUFFIXES = Array.from({ length: 31 }, (_, index) => `-${String(index + 1).padStart(2, '0')}`);

const datesOfMonth = weakMapMemoize((month: string) =>
  DAY_SUFFIXES.slice(0, Number(monthRange(month).to.slice(8))).map((suffix) => month + suffix),
);

/** From the first published date to the month after the last, and always holding today. */
export function selectSpan({ me }: Roster, today: string): DateRange {
  const dates = [today, me?.publishedFrom ?? today, me?.publishedThrough ?? today].sort();
  return { from: dates[0] ?? today, to: monthRange(addMonths(monthOf(dates[2] ?? today), 1)).to };
}

function gapKind(state: Roster, date: string): Gap['kind'] | undefined {
  const month = monthOf(date);
  const days = daysOfMonth(state, month);
  if (selectPendingOn(state, date) || state.lastSeen?.[date] || selectTimeline(state, month).has(date))
    return undefined;
  const coverage = coverageOf(state, date);
  if (coverage === 'unpublished' || coverage === 'notDownloaded') return coverage;
  return days?.length === 0 ? 'noDuties' : undefined;
}

/** Every row is there from the start and is filled in later, since adding rows above would move the view. */
export function buildRows(state: Roster, today: string): ScheduleRow[] {
  const span = selectSpan(state, today);
  const rows: ScheduleRow[] = [];
  for (const month of monthsIn(span)) {
    const dates = datesOfMonth(month);
    const { from: first, to: last } = monthRange(month);
    const isPlain =
      state.me?.publishedRanges.some((range) => range.from <= first && last <= range.to) &&
      daysOfMonth(state, month)?.length !== 0 &&
      !state.failedMonths.includes(month);
    if (isPlain) {
      rows.push(...dates);
      continue;
    }
    for (const date of dates.filter((candidate) => inRange(candidate, span))) {
      const kind = gapKind(state, date);
      const previous = rows.at(-1);
      if (!kind) rows.push(date);
      else if (typeof previous === 'object' && previous.kind === kind) previous.to = date;
      else rows.push({ kind, from: date, to: date });
    }
  }
  return rows;
}
