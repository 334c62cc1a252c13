// What makes a job a flight, and two flights the same one.
import type { Job } from './contract';
import { HOUR_MS } from './dates';
import { normalizeIdentifier } from './inputs';

type Leg = Pick<Job, 'flightId' | 'flightNo' | 'depAirport' | 'arrAirport'>;

/** How far a flight number's start may move before it is another day's flight. */
export const SAME_FLIGHT_WITHIN_MS = 12 * HOUR_MS;

/** The number, then the local date and airport of departure, then a count where legs would share an id. */
const GENERATED_ID = /^(.+)(-\d{8}-[A-Z0-9]{3,5})(-\d{1,2})?$/;

/** Most numbers are already in their plainest spelling, whether alone or at the head of a generated id. */
const PLAIN_NUMBER = /^[A-Z]{2}[1-9]\d*(-\d{8}-[A-Z]{3})?$/;

export const isDeadheadCode = (jobCode: string) => /^(DHD?|D\/H|便乗)$/.test(normalizeIdentifier(jobCode));

/** Equal for CS12, cs 012 and ＣＳ0012. The zero of a carrier such as B0 is not a leading one. */
export function flightNumberKey(flightNo: string): string {
  if (PLAIN_NUMBER.test(flightNo)) return flightNo;
  return normalizeIdentifier(flightNo)
    .replace(/\s|便$/g, '')
    .replace(/^([A-Z]{2,3}-?|[A-Z]\d-?|\d[A-Z]-?)?0+(?=\d)/, '$1');
}

/** As against a train's name. */
export const isFlightNumber = (text: string) => /^([A-Z0-9]{2}[A-Z]?-?)?\d{1,5}[A-Z]{0,2}$/.test(flightNumberKey(text));

export const generatedFlightId = (flightNo: string, localDate: string, depAirport: string) =>
  `${flightNo}-${localDate.replaceAll('-', '')}-${depAirport}`;

/** Equal for two ids that differ only in how they spell the flight's number. */
export function flightKey(flightId: string): string {
  if (PLAIN_NUMBER.test(flightId)) return flightId;
  const [, flightNo] = GENERATED_ID.exec(flightId) ?? [];
  return flightNo ? flightNumberKey(flightNo) + flightId.slice(flightNo.length) : flightId;
}

/** The office's own id for the flight. A generated one says nothing that the job's other fields do not. */
export function givenFlightId({ flightId, flightNo }: Leg): string | null {
  const [, numberInId] = GENERATED_ID.exec(flightId ?? '') ?? [];
  return numberInId && flightNo && flightNumberKey(numberInId) === flightNumberKey(flightNo) ? null : flightId;
}

export const goesElsewhere = (job: Leg) => job.depAirport !== job.arrAirport;

export const travels = (job: Leg) => job.flightId !== null || goesElsewhere(job);

/** Where legs of one date would share a generated id, the first that goes somewhere keeps it. The rest get a count. */
export function withOwnFlightIds<Day extends { jobs: Leg[] }>(days: Day[]): Day[] {
  const flights = days.flatMap(({ jobs }) => jobs).filter((job) => job.flightId);
  const ids = flights.map(({ flightId }) => String(flightId));
  if (ids.every((id, index) => PLAIN_NUMBER.test(id) && ids.indexOf(id) === index)) return days;

  const legs = flights.filter((job) => !givenFlightId(job));
  const uses = new Map<string, number>();
  const ownIds = new Map<Leg, string>();
  for (const leg of legs.sort((a, b) => Number(goesElsewhere(b)) - Number(goesElsewhere(a)))) {
    const sharedId = String(leg.flightId).replace(GENERATED_ID, '$1$2');
    const count = (uses.get(flightKey(sharedId)) ?? 0) + 1;
    uses.set(flightKey(sharedId), count);
    ownIds.set(leg, count > 1 ? `${sharedId}-${count}` : sharedId);
  }
  return days.map((day) => ({
    ...day,
    jobs: day.jobs.map((job) => ({ ...job, flightId: ownIds.get(job) ?? job.flightId })),
  }));
}
