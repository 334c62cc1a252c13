// The build makes airports.json from server/airports, and puts it beside this file and beside the bundle.
import type { Place } from '@crewsched/core/contract';
import { readFileSync } from 'node:fs';
import { contentVersion } from '../secrets';

export interface AirportFile {
  airports: Place[];
  iataByIcao: Record<string, string>;
}

interface AirportTable {
  version: string;
  airports: Place[];
  /** By IATA or ICAO code. */
  find(code: string): Place | undefined;
}

function readTable(): AirportTable {
  const json = readFileSync(new URL('airports.json', import.meta.url), 'utf8');
  const { airports, iataByIcao } = JSON.parse(json) as AirportFile;
  const byIata = new Map(airports.map((airport) => [airport.code, airport]));
  return { version: contentVersion(json), airports, find: (code) => byIata.get(iataByIcao[code] ?? code) };
}

let table: AirportTable | undefined;

export const airportTable = () => (table ??= readTable());
