import { dutyGroup, isStandbyJob, type RosterContext } from './context';
import { HOUR_MS } from './dates';
import { callsOf, type Duty, type Step } from './duty';
import { travels } from './jobs';

/** Someone called in a standby's last minute reports about this much later. */
const LONGEST_NOTICE_MS = 3 * HOUR_MS;

/** What the person would be called from standby to do first: be picked up, report or depart. */
export function callOutStepOf({ day, steps }: Duty, context: RosterContext): Step | undefined {
  const departure = steps.find(({ job }) => job && travels(job));
  const standby = steps.findLast(
    ({ kind, job, epochMs }) =>
      kind === 'jobStart' && job && isStandbyJob(job, day, context) && epochMs < (departure?.epochMs ?? Infinity),
  );
  if (!departure && !standby) return undefined;
  // A report at or before the standby's start is for the standby itself.
  const call = steps.find(
    ({ kind, epochMs }) => (kind === 'pickup' || kind === 'report') && epochMs > (standby?.epochMs ?? -Infinity),
  );
  return call && call.epochMs <= (departure?.epochMs ?? Infinity) ? call : departure;
}

/** The duty's calls, and the departure that stands in for one where the person is called out with no report. */
export function turnUpStepsOf(duty: Duty, context: RosterContext): Step[] {
  const turnUps = [...callsOf(duty), callOutStepOf(duty, context)];
  return duty.steps.filter((step) => turnUps.includes(step));
}

export const isCalledFrom = ({ start, end }: Duty, summons: Step | undefined) =>
  summons !== undefined && start.epochMs <= summons.epochMs && summons.epochMs <= end.epochMs + LONGEST_NOTICE_MS;

/** On standby, and not called out. */
export const isWaiting = (duty: Duty, context: RosterContext) =>
  (duty.day.jobs.length
    ? duty.day.jobs.some((job) => isStandbyJob(job, duty.day, context))
    : dutyGroup(duty.day, context) === 'STANDBY') && !callOutStepOf(duty, context);
