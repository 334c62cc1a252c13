import type { DateRange } from '../contract';
import { addDays, addMonths, datesIn, daysBetween, monthOf, monthRange, monthsIn } from '../dates';
import { leastBy } from '../lists';
import type { Measure, Window } from './limits';
import type { TimeEntry } from './statement';

export interface WindowTotal extends DateRange {
  minutes: number;
}

/** A window of months ends with the last day of the date's month. */
export function windowEndingOn(date: string, { days, months }: Window): DateRange {
  if (days) return { from: addDays(date, 1 - days), to: date };
  return { from: `${addMonths(monthOf(date), 1 - Number(months))}-01`, to: monthRange(monthOf(date)).to };
}

/** Every date that the windows which end in `ends` count. */
export const reachOf = (ends: DateRange, window: Window): DateRange => ({
  from: windowEndingOn(ends.from, window).from,
  to: windowEndingOn(ends.to, window).to,
});

/** Where the windows end that count any of these dates. */
export const endsCounting = ({ from, to }: DateRange, { days, months }: Window): DateRange => ({
  from,
  to: days ? addDays(to, days - 1) : monthRange(addMonths(monthOf(to), Number(months) - 1)).to,
});

/** One total for each window that ends in `ends`, in order. */
export function rollingTotals(entries: TimeEntry[], measure: Measure, window: Window, ends: DateRange): WindowTotal[] {
  const reach = reachOf(ends, window);
  const indexOf = (date: string) => daysBetween(reach.from, date);
  const daily = new Map<number, number>();
  for (const { category, day, minutes } of entries) {
    if (category !== measure) continue;
    const index = indexOf(day.date);
    daily.set(index, (daily.get(index) ?? 0) + minutes);
  }
  let total = 0;
  const through = Array.from({ length: indexOf(reach.to) + 1 }, (_, index) => (total += daily.get(index) ?? 0));

  const lastDates = window.days ? datesIn(ends) : monthsIn(ends).map((month) => monthRange(month).to);
  return lastDates.map((date) => {
    const { from, to } = windowEndingOn(date, window);
    return { from, to, minutes: (through[indexOf(to)] ?? 0) - (through[indexOf(from) - 1] ?? 0) };
  });
}

/** The first of the highest. */
export const peakOf = <Total extends WindowTotal>(totals: Total[]) => leastBy(totals, ({ minutes }) => -minutes);
