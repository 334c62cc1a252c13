// When a change needs its answer, and which comes first. The server and the app judge alike.
import { contentDiffers, jobContent } from './content';
import type { RosterContext } from './context';
import type { DutyDay, ScheduleChange } from './contract';
import { DAY_MS, datesIn, jstMidnight } from './dates';
import { daysByDate, rangeOf, type ChangeContent } from './days';
import { boundsOf, dutiesIn, type Step } from './duty';

function datesOf(change: ChangeContent) {
  const before = daysByDate(change.before);
  const after = daysByDate(change.after);
  return datesIn(rangeOf(change)).map((date) => ({
    date,
    before: before.get(date) ?? [],
    after: after.get(date) ?? [],
  }));
}
type DateOfChange = ReturnType<typeof datesOf>[number];

const isAltered = ({ before, after }: DateOfChange) => contentDiffers(before, after);

/** Leaves out the dates inside its range that stay as they are. */
export const datesAlteredBy = (change: ChangeContent) =>
  datesOf(change)
    .filter(isAltered)
    .map(({ date }) => date);

type DutyStep = Step & { day: DutyDay };

/** What belongs to a whole duty, such as its code or the need for a passport, and so to each of its steps. */
const withoutSteps = (day: DutyDay) => [{ ...day, pickupUtc: null, reportUtc: null, releaseUtc: null, jobs: [] }];

const isSameStep = (a: DutyStep, b: DutyStep) =>
  a.epochMs === b.epochMs &&
  a.kind === b.kind &&
  a.airport === b.airport &&
  (a.job && jobContent(a.job)) === (b.job && jobContent(b.job)) &&
  !contentDiffers(withoutSteps(a.day), withoutSteps(b.day));

const missingFrom = (others: DutyStep[], steps: DutyStep[]) =>
  steps.filter((step) => !others.some((other) => isSameStep(step, other)));

/** The times of the steps that only one side has. A date that differs with no such step does so from its beginning. */
function momentsAlteredOn(sides: DateOfChange, context: RosterContext): number[] {
  if (!isAltered(sides)) return [];
  const stepsIn = (days: DutyDay[]) =>
    dutiesIn(days, context).flatMap(({ day, steps }) => steps.map((step) => ({ ...step, day })));
  const before = stepsIn(sides.before);
  const after = stepsIn(sides.after);
  const altered = [...missingFrom(after, before), ...missingFrom(before, after)];
  return altered.length ? altered.map(({ epochMs }) => epochMs) : [jstMidnight(sides.date)];
}

function daysEndMs({ before, after, toDate }: ChangeContent, context: RosterContext): number {
  const lastDateBegins = jstMidnight(toDate);
  const lastDays = [...before, ...after].filter((day) => (boundsOf(day)?.endMs ?? 0) >= lastDateBegins);
  const duties = dutiesIn(lastDays, context);
  const endsFree = !duties.some(({ day }) => day.date === toDate);
  return Math.max(endsFree ? lastDateBegins + DAY_MS : 0, ...duties.map(({ end }) => end.epochMs));
}

/** Every duty on both sides has ended. A last date with no duty lasts until midnight JST. */
export const areDaysOver = (change: ChangeContent, now: number, context: RosterContext) =>
  daysEndMs(change, context) <= now;

/** The first moment that it alters and that was still ahead when it was issued. Failing that, the end of its days. */
function takesEffectMs(change: ScheduleChange, context: RosterContext): number {
  const issuedMs = Date.parse(change.issuedAt);
  let first = Infinity;
  for (const sides of datesOf(change)) {
    // A duty may begin the day before its date, with standby or a pick-up.
    if (first < jstMidnight(sides.date) - DAY_MS) break;
    first = Math.min(first, ...momentsAlteredOn(sides, context).filter((epochMs) => epochMs > issuedMs));
  }
  return first < Infinity ? first : daysEndMs(change, context);
}

/** When an answer is due, in epoch milliseconds: the deadline, or with none, when the change takes effect. */
export const answerDueMs = (change: ScheduleChange, context: RosterContext) =>
  change.respondBy ? Date.parse(change.respondBy) : takesEffectMs(change, context);

export const isOverdue = (change: ScheduleChange, now: number, context: RosterContext) =>
  change.status === 'PENDING' && answerDueMs(change, context) < now;

export interface Urgency {
  isOver: boolean;
  pressingFromMs: number;
}

/** A distant deadline does not make tomorrow's duty less pressing. */
export const urgencyOf = (change: ScheduleChange, now: number, context: RosterContext): Urgency => ({
  isOver: areDaysOver(change, now, context),
  pressingFromMs: Math.min(takesEffectMs(change, context), change.respondBy ? Date.parse(change.respondBy) : Infinity),
});

export const compareUrgency = (a: Urgency, b: Urgency) =>
  Number(a.isOver) - Number(b.isOver) || a.pressingFromMs - b.pressingFromMs;

/** By deadline or by when they take effect, whichever is sooner. Those whose days are over come last. */
export const mostUrgentFirst = (pending: ScheduleChange[], now: number, context: RosterContext) =>
  pending
    .map((change) => ({ change, ...urgencyOf(change, now, context) }))
    .sort(compareUrgency)
    .map(({ change }) => change);

/** The same order with no clock, and so with none over. */
export const soonestFirst = (pending: ScheduleChange[], context: RosterContext) =>
  mostUrgentFirst(pending, -Infinity, context);
