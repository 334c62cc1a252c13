// Places in words. One that the phone has no name for keeps its code.
import { JAPAN_ZONE, inSameCity, type Job, type RosterContext } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { languageOf } from './i18n';

export function cityName(t: TFunction, airport: string, context: RosterContext): string {
  const place = context.placeOf(airport);
  return (languageOf(t) === 'ja' && place?.cityJa) || place?.city || airport;
}

/** The airport itself, or one of the company's places: "Haneda". */
export function placeName(t: TFunction, airport: string, context: RosterContext): string {
  const place = context.placeOf(airport);
  return (languageOf(t) === 'ja' && place?.nameJa) || place?.name || airport;
}

export function airportWithCity(t: TFunction, airport: string, context: RosterContext): string {
  const city = cityName(t, airport, context);
  return city === airport ? airport : t('duty.airportInCity', { airport, city });
}

/** One end of a flight. Japanese crew call an airport in Japan by its own name, and any other by its city's. */
export const stopName = (t: TFunction, airport: string, context: RosterContext) =>
  (languageOf(t) === 'ja' && context.placeOf(airport)?.zone === JAPAN_ZONE ? placeName : cityName)(t, airport, context);

/** "New York → Tokyo", "Haneda → Narita", or a ground job's one place. */
export function routeName(
  t: TFunction,
  { depAirport, arrAirport }: Pick<Job, 'depAirport' | 'arrAirport'>,
  context: RosterContext,
): string {
  const nameOf = inSameCity(depAirport, arrAirport, context) ? placeName : stopName;
  return [...new Set([depAirport, arrAirport])].map((airport) => nameOf(t, airport, context)).join(' → ');
}

export const stayLabel = (t: TFunction, { airport }: { airport: string }, context: RosterContext) =>
  t('duty.stayIn', { city: cityName(t, airport, context) });
