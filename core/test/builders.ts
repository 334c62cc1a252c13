import { addDays, rosterContext, toInstant, type DutyDay, type Job, type ScheduleChange } from '../src';

const ZONES = { LAX: ['America/Los_Angeles', -480], JFK: ['America/New_York', -300] };

export const context = rosterContext('HND', [
  { kind: 'DUTY', code: 'DOM', group: 'FLIGHT', description: '' },
  { kind: 'DUTY', code: 'OFF', group: 'OFF', description: '' },
  { kind: 'DUTY', code: 'AL', group: 'LEAVE', description: '' },
  { kind: 'JOB', code: 'FLT', group: 'FLIGHT', description: '' },
  { kind: 'JOB', code: 'SIM', group: 'GROUND', description: '' },
]);

/** A date, counted from 1 February 2027. */
export const feb = (day: number) => addDays('2027-02-01', day - 1);

/** A JST time on a day of February. Hours past 23 run into the next day. */
export function at(day: number, time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return toInstant(Date.parse(`${feb(day)}T00:00+09:00`) + (hours * 60 + minutes) * 60_000);
}

/** From a line such as "CS053 HND 10:00 CTS 11:35". */
export function flight(day: number, line: string, fields: Partial<Job> = {}): Job {
  const [flightNo, depAirport, start, arrAirport, end] = line.split(' ');
  const [[depTz, startOffsetMin], [arrTz, endOffsetMin]] = [depAirport, arrAirport].map(
    (airport) => ZONES[airport] ?? ['Asia/Tokyo', 540],
  );
  return {
    id: crypto.randomUUID(),
    jobCode: 'FLT',
    flightId: `${flightNo}-${feb(day)}-${depAirport}`,
    flightNo,
    aircraftType: null,
    deadhead: false,
    startUtc: at(day, start),
    endUtc: at(day, end),
    ...{ depAirport, arrAirport, depTz, arrTz, startOffsetMin, endOffsetMin },
    ...fields,
  };
}

/** Reports an hour before the first job, and is released half an hour after the last. */
export function duty(day: number, jobs: (string | Job)[], fields: Partial<DutyDay> = {}): DutyDay {
  const built = jobs.map((job) => (typeof job === 'string' ? flight(day, job) : job));
  const shifted = (utc, minutes) => (utc ? toInstant(Date.parse(utc) + minutes * 60_000) : null);
  return {
    id: crypto.randomUUID(),
    userId: 'C1',
    date: feb(day),
    dutyCode: 'DOM',
    tripId: null,
    reportUtc: shifted(built.map((job) => job.startUtc).sort()[0], -60),
    releaseUtc: shifted(
      built
        .map((job) => job.endUtc)
        .sort()
        .at(-1),
      30,
    ),
    reportOffsetMin: built[0]?.startOffsetMin ?? null,
    releaseOffsetMin: built.at(-1)?.endOffsetMin ?? null,
    jobs: built,
    passportRequired: false,
    mealProvided: false,
    hasMemo: false,
    version: 1,
    ...fields,
  };
}

export const off = (day: number) => duty(day, [], { dutyCode: 'OFF' });

export function change(before: DutyDay[], after: DutyDay[], fields: Partial<ScheduleChange> = {}) {
  const dates = [...before, ...after].map(({ date }) => date).sort();
  return {
    id: 'X',
    status: 'PENDING',
    respondBy: null,
    fromDate: dates[0],
    toDate: dates.at(-1),
    before,
    after,
    ...fields,
  } as ScheduleChange;
}

export const A = 'CS053 HND 10:00 CTS 11:35';
export const B = 'CS058 CTS 12:30 HND 14:10';
export const C = 'CS255 HND 15:00 FUK 17:00';
