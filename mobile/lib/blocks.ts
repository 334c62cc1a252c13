// The schedule is fetched twelve months at a time, the most that one request may ask for.
// Block 0 begins three months before this one, so a single request usually covers all that is kept offline.
import { addMonths, monthOf, monthRange, type DateRange } from '@crewsched/core';

const MONTHS_KEPT_BACK = 3;
const MONTHS_PER_BLOCK = 12;

const monthNumber = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export const blockOf = (dateOrMonth: string, today: string) =>
  Math.floor((monthNumber(dateOrMonth) - monthNumber(today) + MONTHS_KEPT_BACK) / MONTHS_PER_BLOCK);

export function blockRange(block: number, today: string): DateRange {
  const first = addMonths(monthOf(today), block * MONTHS_PER_BLOCK - MONTHS_KEPT_BACK);
  return { from: `${first}-01`, to: monthRange(addMonths(first, MONTHS_PER_BLOCK - 1)).to };
}
