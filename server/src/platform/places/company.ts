// Turns the company's list into places, each in its city.
import { normalizeIdentifier } from '@crewsched/core';
import type { Place, PlaceInput } from '@crewsched/core/contract';
import { keepSameTime } from '../zones/same-time';
import { airportTable } from './airport-table';
import { airportOfCity, citiesNamed, cityOf, nameKey, type City } from './cities';

/** An airport's IATA code for either of its codes. Any other code is its own. */
export const canonicalCode = (code: string) => airportTable().find(code)?.code ?? code;

/** By canonical code. */
export function resolveCompanyPlaces(inputs: PlaceInput[]): Map<string, Place> {
  const unresolved = new Map(inputs.map((input) => [canonicalCode(input.code), input]));
  const places = new Map<string, Place>();
  const newCities: { key: string; zone: string; city: City }[] = [];

  function newCity(name: string, zone: string): City {
    const key = nameKey(name);
    const known = newCities.find((other) => other.key === key && keepSameTime(other.zone, zone));
    if (known) return known.city;
    const city = { cityId: `city:${key}:${zone}`, city: name, cityJa: null };
    newCities.push({ key, zone, city });
    return city;
  }

  function findCity(text: string, zone: string): City {
    const [named, ...namesakes] = citiesNamed(text, zone);
    if (named && namesakes.length === 0) return named;
    const code = normalizeIdentifier(text);
    const coded = airportTable().find(code) ? resolve(canonicalCode(code)) : (airportOfCity(code) ?? resolve(code));
    // "Ina" on Japan's time is the town in Nagano, and not INA in Russia.
    const isCode = coded && (text === text.toUpperCase() || keepSameTime(coded.zone, zone));
    return isCode ? cityOf(coded) : newCity(text, zone);
  }

  function resolve(code: string): Place | undefined {
    const input = unresolved.get(code);
    const airport = airportTable().find(code);
    if (!input) return places.get(code) ?? airport;
    unresolved.delete(code);

    const { zone, name, city } = input;
    const nameJa = input.nameJa ?? airport?.nameJa ?? null;
    const ownCity = airport ? cityOf(airport) : { cityId: `place:${code}`, city: name, cityJa: nameJa };
    const place = { code, zone, name, nameJa, ...ownCity };
    // Set before its city is looked up, so that places which name each other end in one city.
    places.set(code, place);
    if (!city) return place;
    const staysInCity = airport && citiesNamed(city, airport.zone).some(({ cityId }) => cityId === airport.cityId);
    return staysInCity ? place : Object.assign(place, findCity(city, zone));
  }

  for (const code of unresolved.keys()) resolve(code);
  return places;
}
