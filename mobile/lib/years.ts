import { addMonths, firstKeptMonth, monthRange, type DateRange } from '@crewsched/core';

/** The most that one request may ask for. */
const MONTHS_AT_ONCE = 12;

const monthNumber = (month: string) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));

/** Older months are read a year at a time, counting back from the first that a sync brings. */
export function yearHolding(month: string, today: string): DateRange {
  const origin = firstKeptMonth(today);
  const years = Math.floor((monthNumber(month) - monthNumber(origin)) / MONTHS_AT_ONCE);
  const first = addMonths(origin, years * MONTHS_AT_ONCE);
  return { from: `${first}-01`, to: monthRange(addMonths(first, MONTHS_AT_ONCE - 1)).to };
}
