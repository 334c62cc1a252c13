// A duty's start, end and be-ready time. Nothing else works these out.
import { jobEnd, jobStart, momentAt, type Moment } from './clock';
import { hasFreeCode, type RosterContext } from './context';
import type { DutyDay, Job } from './contract';
import { minutesBetween } from './dates';
import { goesElsewhere, travels } from './jobs';
import { leastBy } from './lists';

/** Something that happens in a duty, at a time and a place. */
export interface Step extends Moment {
  kind: 'pickup' | 'report' | 'jobStart' | 'jobEnd' | 'release';
  epochMs: number;
  job?: Job;
}

export interface Duty {
  day: DutyDay;
  /** In order of time. */
  steps: Step[];
  /** The pick-up, else the start. Where standby comes before the pick-up, the standby. */
  ready: Step;
  /** The earliest of the report and the jobs. */
  start: Step;
  /** The latest of the release and the jobs. */
  end: Step;
}

type Span = Pick<Job, 'startUtc' | 'endUtc'>;
type Leg = Omit<Job, 'startOffsetMin' | 'endOffsetMin'>;

/** Takes a day as it is sent or as it is stored. One with no report and no job has no times. */
export function boundsOf(day: { reportUtc?: string | null; releaseUtc?: string | null; jobs: Span[] }) {
  const epochs = (instants: (string | null | undefined)[]) => instants.flatMap((utc) => (utc ? Date.parse(utc) : []));
  const starts = epochs([day.reportUtc, ...day.jobs.map((job) => job.startUtc)]);
  const ends = epochs([day.reportUtc, day.releaseUtc, ...day.jobs.map((job) => job.endUtc)]);
  return starts.length ? { startMs: Math.min(...starts), endMs: Math.max(...ends) } : undefined;
}

/** The job that leaves the person where the duty ends. Standby left running under a flight does not bring them back. */
export function closingJob<Item extends Leg>(jobs: Item[]): Item | undefined {
  const endingLast = (items: Item[]) => leastBy([...items].reverse(), (job) => -Date.parse(job.endUtc));
  const lastMove = endingLast(jobs.filter(goesElsewhere));
  if (!lastMove) return endingLast(jobs);
  return endingLast(jobs.filter((job) => Date.parse(job.startUtc) >= Date.parse(lastMove.endUtc))) ?? lastMove;
}

export type DayStepKind = 'pickup' | 'report' | 'release';

/** A pick-up or report is where the next job begins. With none to come, and for a release, where the jobs left off. */
export function placeOfStep(kind: DayStepKind, utc: string, jobs: Leg[]) {
  const next = kind === 'release' ? undefined : jobs.find(({ startUtc }) => Date.parse(startUtc) >= Date.parse(utc));
  if (next) return { airport: next.depAirport, zone: next.depTz };
  const last = closingJob(jobs);
  return last && { airport: last.arrAirport, zone: last.arrTz };
}

const toStep = (kind: Step['kind'], { utc, offsetMin, airport }: Moment, job?: Job): Step => ({
  utc,
  offsetMin,
  airport,
  kind,
  epochMs: Date.parse(utc),
  job,
});

/** A time that the office left out is never guessed. */
export function stepOf(day: DutyDay, kind: DayStepKind): Step | undefined {
  const utc = day[`${kind}Utc`];
  if (!utc) return undefined;
  const place = placeOfStep(kind, utc, day.jobs);
  return toStep(kind, momentAt(utc, day[`${kind}OffsetMin`], place?.zone, place?.airport ?? null));
}

/** In order of time. At one instant, they are in the order listed here. */
export const stepsOf = (day: DutyDay): Step[] =>
  [
    stepOf(day, 'pickup'),
    stepOf(day, 'report'),
    ...day.jobs.map((job) => toStep('jobStart', jobStart(job), job)),
    ...day.jobs.map((job) => toStep('jobEnd', jobEnd(job), job)),
    stepOf(day, 'release'),
  ]
    .filter((step) => step !== undefined)
    .sort((a, b) => a.epochMs - b.epochMs);

/** A day is a duty when it has a time to turn up for. Some offices give days off a job, which is not one. */
export function asDuty(day: DutyDay | undefined, context: RosterContext): Duty | undefined {
  if (!day || (hasFreeCode(day, context) && !day.reportUtc && !day.pickupUtc && !day.jobs.some(travels))) {
    return undefined;
  }
  const bounds = boundsOf(day);
  const steps = stepsOf(day);
  const [ready] = steps;
  const start = steps.find(({ kind, epochMs }) => kind !== 'pickup' && epochMs === bounds?.startMs);
  const end = steps.findLast(({ epochMs }) => epochMs === bounds?.endMs);
  return ready && start && end && { day, steps, ready, start, end };
}

/** In order of start, which is not always that of their dates: standby can begin the evening before its report. */
export const dutiesIn = (days: DutyDay[], context: RosterContext) =>
  days.flatMap((day) => asDuty(day, context) ?? []).sort((a, b) => a.start.epochMs - b.start.epochMs);

/** What makes a date a day off or leave, unless it has a duty too. */
export function freeDayAmong(daysOfDate: DutyDay[], context: RosterContext): DutyDay | undefined {
  const freeDay = daysOfDate.find((day) => hasFreeCode(day, context));
  return freeDay && !daysOfDate.some((day) => asDuty(day, context)) ? freeDay : undefined;
}

/** The times at which the person must present themselves. */
export const callsOf = ({ steps, ready }: Duty) =>
  steps.filter((step) => step === ready || step.kind === 'pickup' || step.kind === 'report');

/** Negative where they overlap. */
export const restBetween = (earlier: Duty, later: Duty) => minutesBetween(earlier.end.utc, later.start.utc);
