import { dayContent } from './content';
import type { DutyDay, ScheduleChange } from './contract';
import { datesIn, jstMidnight } from './dates';
import { asDuty, type Duty, type RosterContext } from './duty';

export interface Proposal {
  changeId: string;
  /** Absent when the date would become blank. */
  after?: DutyDay;
  /** False for a date that lies inside the change's range but stays as it is. */
  differs: boolean;
}

export function proposalsByDate(changes: ScheduleChange[]): Map<string, Proposal> {
  return new Map(
    changes.flatMap((change) => {
      const befores = new Map(change.before.map((day) => [day.date, day]));
      const afters = new Map(change.after.map((day) => [day.date, day]));
      return datesIn({ from: change.fromDate, to: change.toDate }).map((date) => {
        const after = afters.get(date);
        return [date, { changeId: change.id, after, differs: dayContent(befores.get(date)) !== dayContent(after) }];
      });
    }),
  );
}

/** The first duty that approval would alter or add, and that is not already over. */
export const firstNewDuty = (change: ScheduleChange, now: number, context: RosterContext): Duty | undefined =>
  [...proposalsByDate([change]).values()]
    .flatMap(({ after, differs }) => (differs && asDuty(after, context)) || [])
    .find(({ end }) => Date.parse(end.utc) > now);

/** When an answer is needed: the deadline or the first duty that it touches, whichever is sooner. */
function dueMs(change: ScheduleChange, context: RosterContext): number {
  const starts = [change.before[0], change.after[0]].flatMap((day) => {
    const duty = day?.date === change.fromDate ? asDuty(day, context) : undefined;
    return duty ? Date.parse(duty.start.utc) : [];
  });
  const begins = starts.length ? Math.min(...starts) : jstMidnight(change.fromDate);
  return Math.min(begins, change.respondBy ? Date.parse(change.respondBy) : Infinity);
}

export const mostUrgentFirst = (pending: ScheduleChange[], context: RosterContext) =>
  [...pending].sort((a, b) => dueMs(a, context) - dueMs(b, context));

export const isOverdue = (change: ScheduleChange, now: number, context: RosterContext) =>
  change.status === 'PENDING' && dueMs(change, context) < now;
