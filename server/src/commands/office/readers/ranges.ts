import { MAX_RANGE_DAYS, addDays, type DateRange } from '@crewsched/core';

/** Cuts a range into runs that the API accepts in one call. */
export function splitRange({ from, to }: DateRange): DateRange[] {
  const ranges = [];
  for (let first = from; first <= to; first = addDays(first, MAX_RANGE_DAYS)) {
    const last = addDays(first, MAX_RANGE_DAYS - 1);
    ranges.push({ from: first, to: last < to ? last : to });
  }
  return ranges;
}
