// Checks a roster as the office sends it, and puts it in the form that is stored.
import { dateAt, inRange, jstDate, toInstant, type DayInput, type JobInput, type RosterInput } from '@crewsched/core';
import { invalidField } from '../errors';
import { zoneOfAirport, type AirportZones } from '../zones/airports';
import { findZone, offsetAt } from '../zones/offsets';
import type { PlainDay, PlainJob } from './derived';
import { checkRange } from './ranges';

export const toUtc = (instant: string) => toInstant(Date.parse(instant));

const byTime = (a: Omit<PlainJob, 'id'>, b: Omit<PlainJob, 'id'>) =>
  Date.parse(a.startUtc) - Date.parse(b.startUtc) ||
  Date.parse(a.endUtc) - Date.parse(b.endUtc) ||
  // Two jobs at one time still need an order that does not depend on how they were sent.
  (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1);

function readJob(job: JobInput, path: string, airports: AirportZones): Omit<PlainJob, 'id'> {
  function zoneAt(end: 'dep' | 'arr', airport: string) {
    const given = job[`${end}Tz`];
    if (!given) return zoneOfAirport(airports, airport, `${path}.${end}Airport`);
    const zone = findZone(given);
    if (!zone) throw invalidField(`${path}.${end}Tz`, `${given} is not a known time zone`);
    return zone;
  }
  const { depAirport, flightNo = null } = job;
  const arrAirport = job.arrAirport ?? depAirport;
  const depTz = zoneAt('dep', depAirport);
  const [startUtc, endUtc] = [toUtc(job.startUtc), toUtc(job.endUtc)];
  if (endUtc < startUtc) throw invalidField(`${path}.endUtc`, 'is before startUtc');
  const localDate = () => dateAt(Date.parse(startUtc), offsetAt(depTz, startUtc)).replaceAll('-', '');
  return {
    jobCode: job.jobCode,
    flightId: job.flightId ?? (flightNo && `${flightNo}-${localDate()}-${depAirport}`),
    flightNo,
    aircraftType: job.aircraftType ?? null,
    depAirport,
    arrAirport,
    deadhead: job.deadhead ?? false,
    startUtc,
    endUtc,
    depTz,
    arrTz: arrAirport === depAirport && !job.arrTz ? depTz : zoneAt('arr', arrAirport),
  };
}

function readDay(day: DayInput, userId: string, airports: AirportZones): PlainDay {
  const { date } = day;
  const path = `days[${date}]`;
  const jobs = day.jobs.map((job, index) => readJob(job, `${path}.jobs[${index}]`, airports)).sort(byTime);
  const reportUtc = day.reportUtc ? toUtc(day.reportUtc) : null;
  const releaseUtc = day.releaseUtc ? toUtc(day.releaseUtc) : null;

  const [start, startName] = reportUtc ? [reportUtc, 'reportUtc'] : [jobs[0]?.startUtc, 'the first job'];
  if (start && releaseUtc && releaseUtc < start) throw invalidField(`${path}.releaseUtc`, `is before ${startName}`);
  if (start && jstDate(start) !== date) {
    throw invalidField(`${path}.date`, `must be the JST date of ${startName}, which is ${jstDate(start)}`);
  }

  const id = `${userId}-${date}`;
  return {
    id,
    userId,
    date,
    dutyCode: day.dutyCode,
    tripId: day.tripId ?? null,
    reportUtc,
    releaseUtc,
    passportRequired: day.passportRequired ?? false,
    mealProvided: day.mealProvided ?? false,
    version: 1,
    jobs: jobs.map((job, index) => ({ id: `${id}-${index + 1}`, ...job })),
  };
}

export function readRoster(roster: RosterInput, userId: string, airports: AirportZones): PlainDay[] {
  checkRange(roster);
  const seen = new Set<string>();
  return roster.days.map((day) => {
    const field = `days[${day.date}].date`;
    if (!inRange(day.date, roster)) throw invalidField(field, `is outside ${roster.from} to ${roster.to}`);
    if (seen.has(day.date)) throw invalidField(field, 'appears twice');
    seen.add(day.date);
    return readDay(day, userId, airports);
  });
}
