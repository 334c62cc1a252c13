// What a flight's status says, against the times that the roster has. It is news, and never moves a report or a pick-up.
import { jobEnd, jobStart, type Moment } from './clock';
import type { FlightStatus, Job } from './contract';
import { MINUTE_MS, minutesBetween } from './dates';
import type { Step } from './duty';

export interface LiveTime extends Moment {
  isActual: boolean;
  /** Against the scheduled time. Late is positive. */
  shiftMin: number;
}

export interface FlightNews {
  state: 'cancelled' | 'diverted' | 'arrived' | 'departed' | 'expected';
  departure?: LiveTime;
  /** For a diversion, at the airport that it diverts to. */
  arrival?: LiveTime;
  divertedTo?: string;
  asOf: string;
}

function liveTime(scheduled: Moment, actual: string | null, estimated: string | null, offsetMin: number | null) {
  const utc = actual ?? estimated;
  if (!utc) return undefined;
  const shiftMin = minutesBetween(scheduled.utc, utc);
  return { ...scheduled, utc, offsetMin: offsetMin ?? scheduled.offsetMin, isActual: actual !== null, shiftMin };
}

export function newsFrom(status: FlightStatus, scheduledDeparture: Moment, scheduledArrival: Moment): FlightNews {
  const { asOf, atdUtc, ataUtc } = status;
  if (status.cancelled) return { state: 'cancelled', asOf };
  const divertedTo = status.divertedTo ?? undefined;
  const destination = { ...scheduledArrival, airport: divertedTo ?? scheduledArrival.airport };
  return {
    state: divertedTo ? 'diverted' : ataUtc ? 'arrived' : atdUtc ? 'departed' : 'expected',
    departure: liveTime(scheduledDeparture, atdUtc, status.etdUtc, status.departureOffsetMin),
    arrival: liveTime(destination, ataUtc, status.etaUtc, status.arrivalOffsetMin),
    divertedTo,
    asOf,
  };
}

export const newsOf = (job: Job) => job.status && newsFrom(job.status, jobStart(job), jobEnd(job));

export const isOffPlan = ({ state }: FlightNews) => state === 'cancelled' || state === 'diverted';

/** Cancelled, diverted, or yet to arrive and off its schedule. */
export const isDisrupted = (news: FlightNews) =>
  isOffPlan(news) ||
  (news.state !== 'arrived' && (Boolean(news.departure?.shiftMin) || (news.arrival?.shiftMin ?? 0) > 0));

/** The estimated or actual time of a flight's departure or arrival. */
export function liveTimeOf({ kind, job }: Step): LiveTime | undefined {
  return job && newsOf(job)?.[kind === 'jobStart' ? 'departure' : 'arrival'];
}

/** When a step will be behind the person, as far as the news tells. It decides what comes next, and is never shown. */
export function expectedMs(step: Step): number {
  const news = step.job && newsOf(step.job);
  if (!news) return step.epochMs;
  const isArrival = step.kind === 'jobEnd';
  if (news.state === (isArrival ? 'cancelled' : 'arrived')) return -Infinity;
  const { shiftMin = 0 } = (isArrival && news.arrival) || news.departure || {};
  return step.epochMs + shiftMin * MINUTE_MS;
}
