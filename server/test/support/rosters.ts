import { datesIn, monthRange, toInstant, type DayInput, type FlightInput, type JobInput } from '@crewsched/core';
import { PASSWORD, ok, type Client, type CrewClient } from './clients';

export const FEBRUARY = monthRange('2027-02');

/** A JST clock time on a date, plus some minutes. */
export const jst = (date: string, time: string, minutes = 0) =>
  toInstant(Date.parse(`${date}T${time}+09:00`) + minutes * 60_000);

export const leg = (date: string, time = '10:00', fields: Partial<JobInput> = {}): JobInput => ({
  jobCode: 'FLT',
  flightNo: 'CS053',
  depAirport: 'HND',
  arrAirport: 'CTS',
  startUtc: jst(date, time),
  endUtc: jst(date, time, 95),
  ...fields,
});

/** Out to Sapporo at `time`, and back. */
export const flyingDay = (date: string, time = '10:00', fields: Partial<DayInput> = {}): DayInput => ({
  date,
  dutyCode: 'DOM',
  reportUtc: jst(date, time, -60),
  releaseUtc: jst(date, time, 270),
  jobs: [
    leg(date, time),
    leg(date, time, {
      flightNo: 'CS058',
      depAirport: 'CTS',
      arrAirport: 'HND',
      startUtc: jst(date, time, 145),
      endUtc: jst(date, time, 240),
    }),
  ],
  ...fields,
});

export const dayOff = (date: string): DayInput => ({ date, dutyCode: 'OFF', jobs: [] });

export const flyingMonth = (month: string, time?: string) =>
  datesIn(monthRange(month)).map((date) => flyingDay(date, time));

/** The details of the first flight of `flyingDay`. */
export const flightDetails = (date: string, fields: Partial<FlightInput> = {}): FlightInput => ({
  flightNo: 'CS053',
  aircraftType: 'B787-8',
  opDate: date,
  depAirport: 'HND',
  arrAirport: 'CTS',
  stdUtc: jst(date, '10:00'),
  staUtc: jst(date, '11:35'),
  ...fields,
});

/** The range runs from the first day to the last, unless `fields` gives one. */
const rosterOf = (days: DayInput[], fields: object = {}) => ({
  from: days.at(0)?.date,
  to: days.at(-1)?.date,
  days,
  issuedBy: 'Sato',
  ...fields,
});

/** One person's roster, from the office's side and from theirs. */
export function rosterDesk(office: Client, crew: CrewClient) {
  const path = `/crew/${encodeURIComponent(crew.id)}/roster`;
  const trySend = (days: DayInput[], fields?: object) => office.put(path, rosterOf(days, fields));
  return {
    trySend,
    send: (days: DayInput[], fields?: object) => ok(trySend(days, fields)),
    preview: (days: DayInput[], fields?: object) => ok(office.put(`${path}?dryRun=true`, rosterOf(days, fields))),
    lastSent: ({ from, to } = FEBRUARY) => ok(office.get(`${path}?from=${from}&to=${to}`)),
    schedule: ({ from, to } = FEBRUARY) => ok(crew.get(`/schedule?from=${from}&to=${to}`)),
    change: (id: string) => ok(crew.get(`/changes/${id}`)),
    pending: async () =>
      (await ok(crew.get('/changes'))).filter(({ status }: { status: string }) => status === 'PENDING'),
    approve: (id: string, password = PASSWORD) => crew.post(`/changes/${id}/approve`, { password }),
    see: (id: string, seenAt?: string) => ok(crew.post(`/changes/${id}/seen`, seenAt ? { seenAt } : undefined)),
    remind: (id: string, body?: object) => office.post(`/changes/${id}/remind`, body),
    record: (id: string) => office.post(`/changes/${id}/record`, {}),
    etag: async () => (await crew.get('/changes')).headers.get('etag'),
  };
}
