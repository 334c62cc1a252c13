// Checks a roster as the office sends it, and puts it in the form that is stored.
import {
  HOUR_MS,
  MAX_DUTIES_PER_DATE,
  boundsOf,
  dateAt,
  daysByDate,
  generatedFlightId,
  inRange,
  isDeadheadCode,
  isFlightNumber,
  jstDate,
  toInstant,
  withOwnFlightIds,
  type DayInput,
  type JobInput,
  type RosterInput,
} from '@crewsched/core';
import { dayKey, invalidField } from '../../platform/errors';
import { requirePlace, type FindPlace } from '../../platform/places/directory';
import { findZone, offsetAt } from '../../platform/zones/offsets';
import type { PlainDay, PlainJob } from './derived';
import { checkRange } from './ranges';

type UnnumberedJob = Omit<PlainJob, 'id'>;
type UnnumberedDay = Omit<PlainDay, 'id' | 'userId' | 'version' | 'jobs'> & { jobs: UnnumberedJob[] };

/** An earlier one has the wrong date. */
const EARLIEST_PICKUP_HOURS = 12;

const STORED_FORM = /T\d\d:\d\d:\d\dZ$/;

export const toUtc = (instant: string) => (STORED_FORM.test(instant) ? instant : toInstant(Date.parse(instant)));

export const toUtcOrNull = (instant: string | null | undefined) => (instant ? toUtc(instant) : null);

const textOrNull = (text: string | null | undefined) => text?.trim() || null;

const byTime = (a: UnnumberedJob, b: UnnumberedJob) =>
  Date.parse(a.startUtc) - Date.parse(b.startUtc) ||
  Date.parse(a.endUtc) - Date.parse(b.endUtc) ||
  // Two jobs at one time still need an order that does not depend on how they were sent.
  (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1);

function readJob(job: JobInput, path: string, findPlace: FindPlace): UnnumberedJob {
  function placeAt(end: 'dep' | 'arr', code: string) {
    const given = job[`${end}Tz`];
    if (!given) return requirePlace(findPlace, code, `${path}.${end}Airport`);
    const zone = findZone(given);
    if (!zone) throw invalidField(`${path}.${end}Tz`, `${given} is not a known time zone`);
    return { code: findPlace(code)?.code ?? code, zone };
  }
  const from = placeAt('dep', job.depAirport);
  const arrAirport = job.arrAirport ?? job.depAirport;
  const to = arrAirport === job.depAirport && !job.arrTz ? from : placeAt('arr', arrAirport);
  const startUtc = toUtc(job.startUtc);
  const endUtc = toUtc(job.endUtc);
  if (endUtc < startUtc) throw invalidField(`${path}.endUtc`, 'is before startUtc');

  const flightNo = job.flightNo ?? null;
  const deadhead = job.deadhead ?? isDeadheadCode(job.jobCode);
  const localDate = dateAt(Date.parse(startUtc), offsetAt(from.zone, startUtc));
  // A train that crew ride has a name, and no flight to open.
  const isFlight = flightNo !== null && (!deadhead || isFlightNumber(flightNo));
  return {
    jobCode: job.jobCode,
    flightId: job.flightId ?? (isFlight ? generatedFlightId(flightNo, localDate, from.code) : null),
    flightNo,
    aircraftType: job.aircraftType ?? null,
    depAirport: from.code,
    arrAirport: to.code,
    place: textOrNull(job.place),
    deadhead,
    startUtc,
    endUtc,
    depTz: from.zone,
    arrTz: to.zone,
  };
}

function checkTimes(day: UnnumberedDay, path: string): void {
  const { date, pickupUtc, reportUtc, releaseUtc, jobs } = day;
  const dated = reportUtc ?? jobs[0]?.startUtc;
  const datedBy = reportUtc ? 'reportUtc' : 'the first job';
  if (dated && releaseUtc && releaseUtc < dated) throw invalidField(`${path}.releaseUtc`, `is before ${datedBy}`);
  if (dated && jstDate(dated) !== date) {
    throw invalidField(`${path}.date`, `must be the JST date of ${datedBy}, which is ${jstDate(dated)}`);
  }
  if (!pickupUtc) return;

  const refusal = (problem: string) => invalidField(`${path}.pickupUtc`, problem);
  const bounds = boundsOf(day);
  const latest = reportUtc ?? jobs.at(-1)?.startUtc;
  if (!bounds || !latest) throw refusal('needs a report or a job to follow it');
  if (pickupUtc > latest) throw refusal(`is after ${reportUtc ? 'reportUtc' : 'every job has begun'}`);
  if (bounds.startMs - Date.parse(pickupUtc) > EARLIEST_PICKUP_HOURS * HOUR_MS) {
    throw refusal(`is over ${EARLIEST_PICKUP_HOURS} hours before the duty starts`);
  }
}

function readDay(input: DayInput, path: string, findPlace: FindPlace): UnnumberedDay {
  const { stay } = input;
  const day = {
    date: input.date,
    dutyCode: input.dutyCode,
    tripId: input.tripId ?? null,
    pickupUtc: toUtcOrNull(input.pickupUtc),
    reportUtc: toUtcOrNull(input.reportUtc),
    releaseUtc: toUtcOrNull(input.releaseUtc),
    passportRequired: input.passportRequired ?? false,
    mealProvided: input.mealProvided ?? false,
    stay: stay ? { hotel: stay.hotel, phone: textOrNull(stay.phone), address: textOrNull(stay.address) } : null,
    note: textOrNull(input.note),
    jobs: input.jobs.map((job, index) => readJob(job, `${path}.jobs[${index}]`, findPlace)).sort(byTime),
  };
  checkTimes(day, path);
  return day;
}

/** Several duties share a date only if each has times and none overlaps another. */
function inOrderOfStart(date: string, duties: { day: UnnumberedDay; path: string }[]): UnnumberedDay[] {
  const refusal = (problem: string) => invalidField(`days[${date}].date`, problem);
  if (duties.length > MAX_DUTIES_PER_DATE) throw refusal(`has over ${MAX_DUTIES_PER_DATE} duties`);
  const timed = duties.map(({ day, path }) => {
    const bounds = boundsOf(day);
    if (!bounds) throw refusal('appears twice, so each of its duties needs a report or a job');
    return { day, path, ...bounds };
  });
  return timed
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ day, path, startMs }, index) => {
      const earlier = timed[index - 1];
      if (earlier && (startMs < earlier.endMs || startMs === earlier.startMs)) {
        const field = day.reportUtc === toInstant(startMs) ? 'reportUtc' : 'jobs';
        throw invalidField(`${path}.${field}`, `overlaps ${earlier.path}, which ends at ${toInstant(earlier.endMs)}`);
      }
      return day;
    });
}

function readDate(date: string, inputs: DayInput[], userId: string, findPlace: FindPlace): PlainDay[] {
  const duties = inputs.map((input, index) => {
    const path = `days[${dayKey(date, index)}]`;
    return { path, day: readDay(input, path, findPlace) };
  });
  const days = duties.length > 1 ? inOrderOfStart(date, duties) : duties.map(({ day }) => day);
  return withOwnFlightIds(days).map((day, index) => {
    const id = `${userId}-${date}${index ? `.${index + 1}` : ''}`;
    return { id, userId, ...day, version: 1, jobs: day.jobs.map((job, at) => ({ id: `${id}-${at + 1}`, ...job })) };
  });
}

export function readRoster(roster: RosterInput, userId: string, findPlace: FindPlace): PlainDay[] {
  checkRange(roster);
  return [...daysByDate(roster.days)].flatMap(([date, inputs]) => {
    if (!inRange(date, roster)) throw invalidField(`days[${date}].date`, `is outside ${roster.from} to ${roster.to}`);
    return readDate(date, inputs, userId, findPlace);
  });
}
