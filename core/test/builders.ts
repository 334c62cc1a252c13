import {
  addDays,
  generatedFlightId,
  reviewChange,
  rosterContext,
  toInstant,
  type CrewUser,
  type DutyDay,
  type Job,
  type ScheduleChange,
} from '../src';
import { CODES, PLACES, offsetOf, zoneOf } from './irregular/world';

export const contextFor = (person: Partial<CrewUser>) =>
  rosterContext(
    CODES,
    { baseAirport: 'HND', formerBases: [], publishedRanges: [{ from: '2026-12-01', to: '2027-03-31' }], ...person },
    PLACES,
  );

export const context = contextFor({});

/** A date, counted from 1 February 2027. */
export const feb = (day: number) => addDays('2027-02-01', day - 1);

/** A JST time on a day of February. Hours past 23 run into the next day. */
export function at(day: number, time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return toInstant(Date.parse(`${feb(day)}T00:00+09:00`) + (hours * 60 + minutes) * 60_000);
}

export const epoch = (day: number, time: string) => Date.parse(at(day, time));

export const publishedThrough = (day: number) => contextFor({ publishedRanges: [{ from: feb(1), to: feb(day) }] });

/** From a line such as "CS053 HND 10:00 CTS 11:35". */
export function flight(day: number, line: string, fields: Partial<Job> = {}): Job {
  const [flightNo, depAirport, start, arrAirport, end] = line.split(' ');
  return {
    id: crypto.randomUUID(),
    jobCode: 'FLT',
    flightId: generatedFlightId(flightNo, feb(day), depAirport),
    flightNo,
    aircraftType: null,
    deadhead: false,
    startUtc: at(day, start),
    endUtc: at(day, end),
    depAirport,
    arrAirport,
    place: null,
    depTz: zoneOf(depAirport),
    arrTz: zoneOf(arrAirport),
    startOffsetMin: offsetOf(depAirport),
    endOffsetMin: offsetOf(arrAirport),
    ...fields,
  };
}

/** From a line such as "SIM HND 09:00 13:00". */
export function ground(day: number, line: string): Job {
  const [jobCode, airport, start, end] = line.split(' ');
  return flight(day, `${jobCode} ${airport} ${start} ${airport} ${end}`, { jobCode, flightNo: null, flightId: null });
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
    pickupUtc: null,
    pickupOffsetMin: null,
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
    stay: null,
    note: null,
    hasMemo: false,
    version: 1,
    ...fields,
  };
}

/** With no report and no release, unless `fields` gives them. */
export const bare = (day: number, jobs: (string | Job)[], fields: Partial<DutyDay> = {}) =>
  duty(day, jobs, { reportUtc: null, releaseUtc: null, ...fields });

export const standby = (day: number, start: string, end: string) =>
  bare(day, [ground(day, `SBY HND ${start} ${end}`)], { dutyCode: 'SBY' });

export const leave = (day: number) => duty(day, [], { dutyCode: 'AL' });

export const off = (day: number) => duty(day, [], { dutyCode: 'OFF' });

/** To Los Angeles overnight, and home on the morning of the fourth date. */
export const trip = (day: number, tripId: string | null = 'T1') => [
  duty(day, ['CS106 HND 22:55 LAX 32:55'], { tripId }),
  duty(day + 2, ['CS105 LAX 17:20 HND 29:20'], { tripId }),
];

export function change(before: DutyDay[], after: DutyDay[], fields: Partial<ScheduleChange> = {}) {
  const dates = [...before, ...after].map(({ date }) => date).sort();
  return {
    id: 'X',
    status: 'PENDING',
    issuedAt: '2026-12-01T00:00:00Z',
    reasons: [],
    respondBy: null,
    seenAt: null,
    recordedAt: null,
    lastRead: null,
    fromDate: dates[0],
    toDate: dates.at(-1),
    before,
    after,
    ...fields,
  } as ScheduleChange;
}

export const impactsOf = (before: DutyDay[], after: DutyDay[], around: DutyDay[] = []) =>
  reviewChange(change(before, after), around, [], context).impacts;

export const kindsOf = (items: { kind: string }[]) => items.map(({ kind }) => kind);

export const A = 'CS053 HND 10:00 CTS 11:35';
export const B = 'CS058 CTS 12:30 HND 14:10';
export const C = 'CS255 HND 15:00 FUK 17:00';
