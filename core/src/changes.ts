import { contentDiffers } from './content';
import type { RosterContext } from './context';
import type { ScheduleChange } from './contract';
import { datesIn, jstMidnight } from './dates';
import { daysByDate, rangeOf, type ChangeContent } from './days';
import { asDuty } from './duty';

/** Leaves out the dates inside its range that stay as they are. */
export function datesAlteredBy(change: ChangeContent): string[] {
  const before = daysByDate(change.before);
  const after = daysByDate(change.after);
  return datesIn(rangeOf(change)).filter((date) => contentDiffers(before.get(date) ?? [], after.get(date) ?? []));
}

/** When an answer is needed: the deadline or the first duty that it touches, whichever is sooner. */
function dueMs(change: ScheduleChange, context: RosterContext): number {
  const readyTimes = [...change.before, ...change.after]
    .filter(({ date }) => date === change.fromDate)
    .filter((day, _index, days) => days.every((other) => other === day || contentDiffers([day], [other])))
    .flatMap((day) => asDuty(day, context)?.ready.epochMs ?? []);
  const begins = readyTimes.length ? Math.min(...readyTimes) : jstMidnight(change.fromDate);
  return Math.min(begins, change.respondBy ? Date.parse(change.respondBy) : Infinity);
}

export const mostUrgentFirst = (pending: ScheduleChange[], context: RosterContext) =>
  pending
    .map((change) => ({ change, due: dueMs(change, context) }))
    .sort((a, b) => a.due - b.due)
    .map(({ change }) => change);

export const isOverdue = (change: ScheduleChange, now: number, context: RosterContext) =>
  change.status === 'PENDING' && dueMs(change, context) < now;
