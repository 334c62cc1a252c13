import type { Place, PlaceInput } from '@crewsched/core/contract';
import type { Queries } from '../database/database';
import { readDocumentJson } from '../database/documents';
import { invalidField } from '../errors';
import { airportTable } from './airport-table';
import { canonicalCode, resolveCompanyPlaces } from './company';

/** Takes an upper-case IATA, ICAO or company code, and gives the place under its canonical code. */
export type FindPlace = (code: string) => Place | undefined;

/** The company's places win over the airports. */
export function placeFinder(companyPlaces: PlaceInput[]): FindPlace {
  const company = resolveCompanyPlaces(companyPlaces);
  return (code) => company.get(canonicalCode(code)) ?? airportTable().find(code);
}

let latest: { json: string; findPlace: FindPlace } | undefined;

/** The list is read each time, because another server may have replaced it. It is resolved only when it differs. */
export async function readPlaces(db: Queries): Promise<FindPlace> {
  const json = await readDocumentJson(db, 'places');
  if (latest?.json !== json) latest = { json, findPlace: placeFinder(JSON.parse(json) as PlaceInput[]) };
  return latest.findPlace;
}

/** Refuses the request, naming `field`, if there is no such place. */
export function requirePlace(findPlace: FindPlace, code: string, field: string): Place {
  const place = findPlace(code);
  if (!place) throw invalidField(field, `${code} is not a known airport or place`);
  return place;
}
