import { MAX_RANGE_DAYS, addDays, daysBetween, overlaps, spanOf, type DateRange } from '@crewsched/core';
import { invalidField } from '../../platform/errors';

/** What is wrong with its `to`, if anything. */
export function rangeFault({ from, to }: DateRange): string | undefined {
  if (to < from) return 'is before from';
  return daysBetween(from, to) >= MAX_RANGE_DAYS ? `makes a range of over ${MAX_RANGE_DAYS} days` : undefined;
}

export function checkRange(range: DateRange): void {
  const fault = rangeFault(range);
  if (fault) throw invalidField('to', fault);
}

/** Adds to an ordered list of ranges, joining those that touch. */
export function addRange(ranges: DateRange[], added: DateRange): DateRange[] {
  const widened = { from: addDays(added.from, -1), to: addDays(added.to, 1) };
  const touching = [added, ...ranges.filter((range) => overlaps(range, widened))];
  return [
    ...ranges.filter(({ to }) => to < widened.from),
    spanOf(touching.flatMap(({ from, to }) => [from, to])) ?? widened,
    ...ranges.filter(({ from }) => from > widened.to),
  ];
}

/** The fewest ranges that hold just these dates, in order. */
export function rangesOf(dates: Iterable<string>): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const last = ranges.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}
