import type { DateRange, DutyDay, ScheduleChange } from './contract';
import { inRange } from './dates';
import { compareText, groupBy } from './lists';

/** What a change asks for, without who sent it or how it stands. */
export type ChangeContent = Pick<ScheduleChange, 'fromDate' | 'toDate' | 'before' | 'after'>;

export const daysByDate = <Day extends { date: string }>(days: Day[]) => groupBy(days, ({ date }) => date);

export const rangeOf = ({ fromDate, toDate }: Pick<ChangeContent, 'fromDate' | 'toDate'>): DateRange => ({
  from: fromDate,
  to: toDate,
});

export const changeCovers = (change: Pick<ChangeContent, 'fromDate' | 'toDate'>, date: string) =>
  inRange(date, rangeOf(change));

/** The roster as it would be with these changes approved. The duties of a date keep their order. */
export const withChanges = (days: DutyDay[], changes: Omit<ChangeContent, 'before'>[]) =>
  days
    .filter((day) => !changes.some((change) => changeCovers(change, day.date)))
    .concat(changes.flatMap((change) => change.after))
    .sort((a, b) => compareText(a.date, b.date));
