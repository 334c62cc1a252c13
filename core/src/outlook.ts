// Answers "what do I do next, when and where?"
import { jobContent } from './content';
import type { RosterContext } from './context';
import type { DutyDay, ScheduleChange } from './contract';
import { addDays, inRange, jstDate } from './dates';
import { changeCovers, withChanges } from './days';
import { asDuty, dutiesIn, type Duty, type Step } from './duty';
import { expectedMs, liveTimeOf, type LiveTime } from './flightNews';
import { isCalledFrom, isWaiting, callOutStepOf, turnUpStepsOf } from './standby';

/** No duty runs longer, so none reaches further from its date. */
export const LONGEST_DUTY_DAYS = 3;

export interface Upcoming {
  duty: Duty;
  step: Step;
  /** The step's estimated or actual time. A time to turn up never has one while it is ahead. */
  live?: LiveTime;
  /** The pick-up and report that are still to come after `step`. For a call-out with neither, its departure. */
  laterCalls: Step[];
  onDuty: boolean;
}

export interface Outlook {
  approved?: Upcoming;
  /** Set when a pending change would alter the above. No `upcoming` means that no duty would be left. */
  proposed?: { changeId: string; upcoming?: Upcoming };
}

/** Some offices send a call-out as a second duty. Without its calls, the standby would only seem to end early. */
function callsFromStandby(standby: Duty, days: DutyDay[], context: RosterContext): Step[] {
  if (!isWaiting(standby, context)) return [];
  const reach = { from: standby.day.date, to: addDays(standby.day.date, LONGEST_DUTY_DAYS) };
  const nearby = days.filter(({ date }) => inRange(date, reach));
  const called = dutiesIn(nearby, context).find((duty) => isCalledFrom(standby, callOutStepOf(duty, context)));
  return called ? turnUpStepsOf(called, context) : [];
}

const ahead = (now: number) => (step: Step) => step.epochMs > now;

/** A late flight stays next until it goes, but never hides or moves a time to turn up. */
function nextStep(now: number, duty: Duty, context: RosterContext): Step | undefined {
  const call = turnUpStepsOf(duty, context).find(ahead(now));
  const awaited = duty.steps.find((step) => step === call || expectedMs(step) > now);
  return call && awaited && call.epochMs < expectedMs(awaited) ? call : awaited;
}

type StepPicker = (duty: Duty, next: Step) => Step | undefined;

/** The earliest of the steps that `pick` takes, one from each unfinished duty. */
function earliest(now: number, days: DutyDay[], context: RosterContext, pick: StepPicker) {
  let found: Upcoming | undefined;
  let foundMs = Infinity;
  for (const day of days) {
    if (found && day.date > addDays(jstDate(foundMs), LONGEST_DUTY_DAYS)) break;
    const duty = asDuty(day, context);
    const next = duty && nextStep(now, duty, context);
    const step = duty && next && pick(duty, next);
    if (!duty || !step) continue;
    const calls = turnUpStepsOf(duty, context);
    const isToTurnUp = calls.includes(step) && (step.epochMs > now || step !== next);
    const stepMs = isToTurnUp ? step.epochMs : expectedMs(step);
    if (foundMs <= stepMs) continue;
    foundMs = stepMs;
    found = {
      duty,
      step,
      live: isToTurnUp ? undefined : liveTimeOf(step),
      laterCalls: calls.filter((call) => duty.steps.indexOf(call) > duty.steps.indexOf(step)),
      onDuty: duty.start.epochMs <= now && stepMs > now,
    };
  }
  return found && { ...found, laterCalls: [...found.laterCalls, ...callsFromStandby(found.duty, days, context)] };
}

/** A proposed call that has already passed is still the time to show to someone who has not turned up. */
function missedCall(now: number, proposed: Duty, approvedDays: DutyDay[], context: RosterContext): Step | undefined {
  if (proposed.ready.epochMs > now) return undefined;
  const begun = approvedDays
    .flatMap((day) => (day.date <= addDays(jstDate(now), LONGEST_DUTY_DAYS) && asDuty(day, context)) || [])
    .filter(({ ready, end }) => ready.epochMs <= now && end.epochMs >= proposed.ready.epochMs);
  const answered = begun.flatMap((duty) => turnUpStepsOf(duty, context)).filter(({ epochMs }) => epochMs <= now);
  const isAtWork = begun.some((duty) => !isWaiting(duty, context) && !turnUpStepsOf(duty, context).some(ahead(now)));
  return turnUpStepsOf(proposed, context).find(
    ({ epochMs }) => !isAtWork && epochMs <= now && !answered.some((call) => call.epochMs === epochMs),
  );
}

const stepContent = ({ kind, epochMs, airport, job }: Step) => [kind, epochMs, airport, job && jobContent(job)].join();

const whatToDo = (upcoming?: Upcoming) => upcoming && [upcoming.step, ...upcoming.laterCalls].map(stepContent).join();

/** The next step, both as approved and as staff propose. `days` are in date order. */
export function outlookAt(now: number, days: DutyDay[], pending: ScheduleChange[], context: RosterContext): Outlook {
  const approved = earliest(now, days, context, (_, next) => next);
  const nextWith = (changes: ScheduleChange[]) =>
    earliest(now, withChanges(days, changes), context, (duty, next) => missedCall(now, duty, days, context) ?? next);
  const upcoming = pending.length ? nextWith(pending) : approved;
  if (whatToDo(approved) === whatToDo(upcoming)) return { approved };
  const altering = pending.filter((candidate) => whatToDo(nextWith([candidate])) !== whatToDo(approved));
  const change =
    altering.find((candidate) => upcoming && changeCovers(candidate, upcoming.duty.day.date)) ?? altering[0];
  return { approved, proposed: change && { changeId: change.id, upcoming } };
}

/** When the person must next present themselves, once these changes are approved. */
export const nextCallWith = (changes: ScheduleChange[], now: number, days: DutyDay[], context: RosterContext) =>
  earliest(
    now,
    withChanges(days, changes),
    context,
    (duty) => missedCall(now, duty, days, context) ?? turnUpStepsOf(duty, context).find(ahead(now)),
  );
