import type { CodeDefinition, CodeGroup, CrewUser, DateRange, DutyDay, Job, Place } from './contract';
import { isFlightNumber, travels } from './jobs';

/** What the rules need to know besides the days themselves. */
export interface RosterContext {
  published: DateRange[];
  baseOn(date: string): string;
  placeOf(code: string): Place | undefined;
  definitionOf(kind: CodeDefinition['kind'], code: string): CodeDefinition | undefined;
}

type Person = Pick<CrewUser, 'baseAirport' | 'formerBases' | 'publishedRanges'>;

export const baseOn = ({ baseAirport, formerBases }: Omit<Person, 'publishedRanges'>, date: string) =>
  formerBases.find(({ through }) => date <= through)?.airport ?? baseAirport;

export function rosterContext(codes: CodeDefinition[], person?: Person, places: Place[] = []): RosterContext {
  const definitions = new Map(codes.map((definition) => [definition.kind + definition.code, definition]));
  const placesByCode = new Map(places.map((place) => [place.code, place]));
  return {
    published: person?.publishedRanges ?? [],
    baseOn: (date) => (person ? baseOn(person, date) : ''),
    placeOf: (code) => placesByCode.get(code),
    definitionOf: (kind, code) => definitions.get(kind + code),
  };
}

export function inSameCity(a: string, b: string, { placeOf }: RosterContext): boolean {
  const cityId = placeOf(a)?.cityId;
  return a === b || (cityId !== undefined && cityId === placeOf(b)?.cityId);
}

export const dutyGroup = (day: Pick<DutyDay, 'dutyCode'>, context: RosterContext): CodeGroup =>
  context.definitionOf('DUTY', day.dutyCode)?.group ?? 'OTHER';

export const hasFreeCode = (day: Pick<DutyDay, 'dutyCode'>, context: RosterContext) =>
  ['OFF', 'LEAVE'].includes(dutyGroup(day, context));

/** A roster file gives a job its duty's code where it has none of its own. */
export function isStandbyJob(job: Job, day: DutyDay, context: RosterContext): boolean {
  const definition = context.definitionOf('JOB', job.jobCode) ?? context.definitionOf('DUTY', job.jobCode);
  return !travels(job) && (definition?.group ?? dutyGroup(day, context)) === 'STANDBY';
}

export function isOperatedLeg(job: Job, context: RosterContext): boolean {
  const group = context.definitionOf('JOB', job.jobCode)?.group ?? 'OTHER';
  const isFlight = job.flightNo === null ? job.flightId !== null : isFlightNumber(job.flightNo);
  return !job.deadhead && (group === 'FLIGHT' || (group === 'OTHER' && isFlight));
}
