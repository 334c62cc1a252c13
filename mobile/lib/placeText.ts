// Places in words. One that the phone has no name for keeps its code.
import { JAPAN_ZONE, inSameCity, type Job, type RosterContext } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { languageOf } from './i18n';

export function cityName(t: TFunction, airport: string, context: RosterContext): string {
  const place = context.placeOf(airport);
  return (languageOf(t) === 'ja' && place?.cityJa) || place?.city || airport;
}

/** The airport itself, or one of the company's places: "Haneda". */
function placeName(t: TFunction, airport: string, context: RosterContext): string {
  const place = context.placeOf(airport);
  return (languageOf(t) === 'ja' && place?.nameJa) || place?.name || airport;
}

export function placeWithCode(t: TFunction, airport: string, context: RosterContext): string {
  const name = placeName(t, airport, context);
  return name === airport ? airport : t('duty.placeWithCode', { name, airport });
}

export function airportWithCity(t: TFunction, airport: string, context: RosterContext): string {
  const city = cityName(t, airport, context);
  return city === airport ? airport : t('duty.airportInCity', { airport, city });
}

/** One end of a flight. Japanese crew call an airport in Japan by its own name, and any other by its city's. */
const stopName = (t: TFunction, airport: string, context: RosterContext) =>
  (languageOf(t) === 'ja' && context.placeOf(airport)?.zone === JAPAN_ZONE ? placeName : cityName)(t, airport, context);

type Route = Pick<Job, 'depAirport' | 'arrAirport'>;

/** New York and Tokyo, Haneda and Narita, or a ground job's one place. */
export function stopsOf(t: TFunction, { depAirport, arrAirport }: Route, context: RosterContext) {
  const nameOf = inSameCity(depAirport, arrAirport, context) ? placeName : stopName;
  return [...new Set([depAirport, arrAirport])].map((airport) => ({ airport, name: nameOf(t, airport, context) }));
}

export const routeName = (t: TFunction, route: Route, context: RosterContext) =>
  stopsOf(t, route, context)
    .map(({ name }) => name)
    .join(' → ');

export const stayLabel = (t: TFunction, { airport }: { airport: string }, context: RosterContext) =>
  t('duty.stayIn', { city: cityName(t, airport, context) });
