// A transfer does not rewrite the past, so each former base is kept with its last date.
import { addDays, jstDate, type CrewInput, type FormerBase } from '@crewsched/core';
import { formerBases, publishedRanges, type Person } from './crew';

/** The former bases once `baseAirport` is the base. With `baseFrom`, that also puts an earlier transfer's date right. */
export function basesBefore(person: Person, { baseAirport, baseFrom }: CrewInput, now: number): FormerBase[] {
  const former = formerBases(person);
  const isTransfer = baseAirport !== person.base_airport;
  if (!baseFrom && (!isTransfer || publishedRanges(person).length === 0)) return former;

  const through = addDays(baseFrom ?? jstDate(now), -1);
  const held = isTransfer ? [...former, { airport: person.base_airport, through }] : former;
  const lastKept = held.find((base) => base.through >= through) ?? held.at(-1);
  return lastKept ? [...held.slice(0, held.indexOf(lastKept)), { ...lastKept, through }] : [];
}
