// Which of the airport table's cities a name or a city code means.
import type { Place } from '@crewsched/core/contract';
import { keepSameTime } from '../zones/same-time';
import { airportTable } from './airport-table';

export type City = Pick<Place, 'cityId' | 'city' | 'cityJa'>;

export const cityOf = ({ cityId, city, cityJa }: City): City => ({ cityId, city, cityJa });

/** One spelling, whatever the letter case, character width, accents, spaces and punctuation. */
export const nameKey = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\p{P}\s]/gu, '')
    .toLowerCase();

/** As in an address: 東京都, 大阪市, Sapporo City. */
const KIND_OF_CITY = /[都府市]$|[ -](city|shi)$/i;

function indexAirports(namesOf: (airport: Place) => (string | null)[]): Map<string, Place[]> {
  const index = new Map<string, Place[]>();
  for (const airport of airportTable().airports) {
    for (const name of namesOf(airport).filter((text) => text !== null)) {
      const key = nameKey(name);
      index.set(key, [...(index.get(key) ?? []), airport]);
    }
  }
  return index;
}

let byCityName: Map<string, Place[]> | undefined;
let byAirportName: Map<string, Place[]> | undefined;

const firstNonEmpty = (lists: Place[][]) => lists.find((list) => list.length > 0) ?? [];

function likeliestCities(airports: Place[], zone: string): City[] {
  // Only the airlines' destinations have Japanese names, and "Washington" means the one that they fly to.
  const destinations = airports.filter(({ cityJa }) => cityJa !== null);
  const inZone = airports.filter((airport) => airport.zone === zone);
  const likeliest = firstNonEmpty([destinations, inZone, airports]);
  return [...new Map(likeliest.map((airport) => [airport.cityId, cityOf(airport)])).values()];
}

/** The cities of that name which keep the zone's time. Failing any, an airport's name means its city: Narita is Tokyo. */
export function citiesNamed(name: string, zone: string): City[] {
  byCityName ??= indexAirports(({ city, cityJa }) => [city, cityJa]);
  byAirportName ??= indexAirports((airport) => [airport.name, airport.nameJa]);
  const keys = [name, name.replace(KIND_OF_CITY, '')].map(nameKey);
  const matches = [byCityName, byAirportName]
    .flatMap((index) => keys.map((key) => index.get(key) ?? []))
    .map((airports) => airports.filter((airport) => keepSameTime(airport.zone, zone)));
  return likeliestCities(firstNonEmpty(matches), zone);
}

/** Says what to write instead, where the zone does not tell cities of one name apart. */
export function cityAmbiguity(city: string, zone: string): string | undefined {
  const codes = citiesNamed(city, zone).map(({ cityId }) => cityId);
  return codes.length > 1 ? `names several cities in that zone. Use one of the codes ${codes.join(', ')}` : undefined;
}

export const airportOfCity = (cityId: string) => airportTable().airports.find((airport) => airport.cityId === cityId);
