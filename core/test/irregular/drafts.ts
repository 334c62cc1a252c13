import type { DutyDay, Job } from '../../src';
import { dateOf, dayAt, instantAt, offsetOf, zoneOf } from './world';

/** Rosters are made and edited in plain minutes, and only then written as the server would send them. */
export interface JobDraft {
  code: string;
  flightNo?: string;
  from: string;
  to: string;
  start: number;
  end: number;
}

export interface DutyDraft {
  /** Survives edits, so that a test knows which duty a changed one was made from. */
  key: string;
  code: string;
  /** Only for a day with no times. */
  day?: number;
  tripId?: string;
  pickup?: number;
  report?: number;
  release?: number;
  jobs: JobDraft[];
  meal?: boolean;
  hotel?: string;
}

const given = (minutes: (number | undefined)[]) => minutes.filter((minute) => minute !== undefined);
const timesOf = (duty: DutyDraft) => given([duty.report, duty.release, ...duty.jobs.flatMap((j) => [j.start, j.end])]);

export const hasTimes = (duty: DutyDraft) => timesOf(duty).length > 0;
export const firstMinute = (duty: DutyDraft) => Math.min(...given([duty.pickup]), ...timesOf(duty));
export const lastMinute = (duty: DutyDraft) => Math.max(...timesOf(duty));
export const draftDay = (duty: DutyDraft) =>
  duty.day ?? dayAt(duty.report ?? Math.min(...duty.jobs.map(({ start }) => start)));

export const inOrder = (duties: DutyDraft[]) =>
  duties.toSorted((a, b) => draftDay(a) - draftDay(b) || firstMinute(a) - firstMinute(b));

/** Duties may not overlap, and a day with no times has its date to itself. */
export function clash(a: DutyDraft, b: DutyDraft) {
  if (!hasTimes(a) || !hasTimes(b)) return draftDay(a) === draftDay(b);
  return firstMinute(a) === firstMinute(b) || (firstMinute(a) < lastMinute(b) && firstMinute(b) < lastMinute(a));
}

export const shiftJob = (job: JobDraft, by: number) => ({ ...job, start: job.start + by, end: job.end + by });

export function shiftDuty(duty: DutyDraft, by: number): DutyDraft {
  const shifted = (minute?: number) => (minute === undefined ? undefined : minute + by);
  return {
    ...duty,
    pickup: shifted(duty.pickup),
    report: shifted(duty.report),
    release: shifted(duty.release),
    jobs: duty.jobs.map((job) => shiftJob(job, by)),
  };
}

function writeJob({ code, flightNo, from, to, start, end }: JobDraft, id: string): Job {
  const localDate = instantAt(start + offsetOf(from))
    .slice(0, 10)
    .replaceAll('-', '');
  return {
    id,
    jobCode: code,
    flightId: flightNo ? `${flightNo}-${localDate}-${from}${from === to ? '-2' : ''}` : null,
    flightNo: flightNo ?? null,
    aircraftType: null,
    depAirport: from,
    arrAirport: to,
    place: null,
    deadhead: code === 'DH' || code === 'TAXI',
    startUtc: instantAt(start),
    endUtc: instantAt(end),
    depTz: zoneOf(from),
    arrTz: zoneOf(to),
    startOffsetMin: offsetOf(from),
    endOffsetMin: offsetOf(to),
  };
}

export function writeDuty(duty: DutyDraft, id: string, base: string): DutyDay {
  const jobs = duty.jobs.toSorted((a, b) => a.start - b.start || a.end - b.end);
  const instant = (minute?: number) => (minute === undefined ? null : instantAt(minute));
  const offsetBefore = (minute?: number) =>
    minute === undefined ? null : offsetOf((jobs.find(({ start }) => start >= minute) ?? jobs[0])?.from ?? base);
  return {
    id,
    userId: 'C1',
    date: dateOf(draftDay(duty)),
    dutyCode: duty.code,
    tripId: duty.tripId ?? null,
    pickupUtc: instant(duty.pickup),
    pickupOffsetMin: offsetBefore(duty.pickup),
    reportUtc: instant(duty.report),
    reportOffsetMin: offsetBefore(duty.report),
    releaseUtc: instant(duty.release),
    releaseOffsetMin: duty.release === undefined ? null : offsetOf(jobs.at(-1)?.to ?? base),
    jobs: jobs.map((job, index) => writeJob(job, `${id}-job-${index}`)),
    passportRequired: jobs.some(({ from, to }) => [from, to].some((airport) => zoneOf(airport) !== 'Asia/Tokyo')),
    mealProvided: duty.meal ?? false,
    stay: duty.hotel ? { hotel: duty.hotel, phone: null, address: null } : null,
    note: null,
    hasMemo: false,
    version: 1,
  };
}
