import type { DateRange } from './contract';

export const overlaps = (a: DateRange, b: DateRange) => a.from <= b.to && b.from <= a.to;

export const nearestIn = ({ from, to }: DateRange, date: string) => (date < from ? from : date > to ? to : date);

/** From the first of the dates to the last. */
export function spanOf(dates: Iterable<string>): DateRange | undefined {
  const sorted = [...dates].sort();
  const from = sorted.at(0);
  const to = sorted.at(-1);
  return from && to ? { from, to } : undefined;
}
