// Where and when a flight is scheduled to begin and end.
import { jobEnd, jobStart, readClock, type Flight, type Job, type Moment, type ZoneMode } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { timePhrase } from '@/lib/stepText';
import { unbroken } from '@/lib/unbroken';

export const END_NAMES = ['departure', 'arrival'] as const;

export type Ends = Record<(typeof END_NAMES)[number], Moment>;

export const endsOfJob = (job: Job): Ends => ({ departure: jobStart(job), arrival: jobEnd(job) });

export const endsOfRecord = (flight: Flight): Ends => ({
  departure: { utc: flight.stdUtc, offsetMin: flight.stdOffsetMin, airport: flight.depAirport },
  arrival: { utc: flight.staUtc, offsetMin: flight.staOffsetMin, airport: flight.arrAirport },
});

export const haveSameEnds = (a: Ends, b: Ends) =>
  END_NAMES.every((end) => a[end].utc === b[end].utc && a[end].airport === b[end].airport);

/** "HND 10:00 JST → CTS 11:35 JST". A time names its date unless that is the date of the departure on screen. */
export function endsLabel(t: TFunction, { departure, arrival }: Ends, mode: ZoneMode, onScreen: Ends): string {
  const zone = mode === 'LCL' ? t('time.local') : mode;
  const label = (end: Moment, after: Moment) =>
    `${end.airport}\u00a0${unbroken(timePhrase(t, end, { mode, date: readClock(after, mode).date }, zone))}`;
  return `${label(departure, onScreen.departure)} → ${label(arrival, departure)}`;
}
