import type { DateComparison } from '@crewsched/core';

export interface Fold {
  date: string;
  lastDate: string;
  hidden: number;
}

export type ComparisonItem = DateComparison | Fold;

/** Each run of unchanged days becomes one fold, unless its first date is in `opened`. */
export function foldUnchanged(days: DateComparison[], opened: readonly string[]): ComparisonItem[] {
  const items: ComparisonItem[] = [];
  let runStart: string | undefined;
  for (const day of days) {
    runStart = day.differs ? undefined : (runStart ?? day.date);
    const last = items.at(-1);
    if (!runStart || opened.includes(runStart)) items.push(day);
    else if (last && 'hidden' in last) Object.assign(last, { lastDate: day.date, hidden: last.hidden + 1 });
    else items.push({ date: day.date, lastDate: day.date, hidden: 1 });
  }
  return items;
}
