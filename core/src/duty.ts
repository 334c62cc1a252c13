import { jobEnd, jobStart, releaseOf, reportOf, type Moment } from './clock';
import type { CodeDefinition, CodeGroup, DutyDay, Job, ScheduleChange } from './contract';
import { inRange, minutesBetween } from './dates';

/** What the rules need to know besides the days themselves. */
export interface RosterContext {
  baseAirport: string;
  definitionOf(kind: CodeDefinition['kind'], code: string): CodeDefinition | undefined;
}

export function rosterContext(baseAirport: string, codes: CodeDefinition[]): RosterContext {
  const byKindAndCode = new Map(codes.map((definition) => [definition.kind + definition.code, definition]));
  return { baseAirport, definitionOf: (kind, code) => byKindAndCode.get(kind + code) };
}

export const dutyGroup = (day: DutyDay, context: RosterContext): CodeGroup =>
  context.definitionOf('DUTY', day.dutyCode)?.group ?? 'OTHER';

export const isFreeDay = (day: DutyDay | undefined, context: RosterContext) =>
  day !== undefined && ['OFF', 'LEAVE'].includes(dutyGroup(day, context));

export interface Duty {
  day: DutyDay;
  /** The report, or the first job's start where the office gave none. */
  start: Moment;
  /** The release, or the last job's end where the office gave none. */
  end: Moment;
}

/** A day is a duty when it has a time to turn up for. Some offices give days off a job, which is not one. */
export function asDuty(day: DutyDay | undefined, context: RosterContext): Duty | undefined {
  if (!day || (isFreeDay(day, context) && !day.reportUtc && !day.jobs.some((job) => job.flightId))) return undefined;
  const [first, last] = [day.jobs[0], day.jobs.at(-1)];
  const start = reportOf(day) ?? (first && jobStart(first));
  return start && { day, start, end: releaseOf(day) ?? (last ? jobEnd(last) : start) };
}

export const dutiesIn = (days: DutyDay[], context: RosterContext) => days.flatMap((day) => asDuty(day, context) ?? []);

export const restBetween = (earlier: Duty, later: Duty) => minutesBetween(earlier.end.utc, later.start.utc);

export const travels = (job: Job) => job.flightId !== null || job.depAirport !== job.arrAirport;

export function isOperatedLeg(job: Job, context: RosterContext): boolean {
  const group = context.definitionOf('JOB', job.jobCode)?.group ?? 'OTHER';
  return !job.deadhead && (group === 'FLIGHT' || (group === 'OTHER' && job.flightId !== null));
}

export const byDate = (a: DutyDay, b: DutyDay) => (a.date < b.date ? -1 : 1);

export const changeCovers = (change: Pick<ScheduleChange, 'fromDate' | 'toDate'>, date: string) =>
  inRange(date, { from: change.fromDate, to: change.toDate });

/** The roster as it would be with these changes approved. */
export const withChanges = (days: DutyDay[], changes: Pick<ScheduleChange, 'fromDate' | 'toDate' | 'after'>[]) =>
  days
    .filter((day) => !changes.some((change) => changeCovers(change, day.date)))
    .concat(changes.flatMap((change) => change.after))
    .sort(byDate);
