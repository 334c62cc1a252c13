// What a phone keeps without being asked, and so what a sync sends.
import type { DateRange } from './contract';
import { addDays, addMonths, monthOf } from './dates';

export const SETTLED_CHANGES_KEPT = 20;

const MONTHS_BACK = 3;
const FLIGHT_DAYS_BACK = 2;
const FLIGHT_DAYS_AHEAD = 14;

/** Every published month from this one on is kept. */
export const firstKeptMonth = (today: string) => addMonths(monthOf(today), -MONTHS_BACK);

export const keptFlightDates = (today: string): DateRange => ({
  from: addDays(today, -FLIGHT_DAYS_BACK),
  to: addDays(today, FLIGHT_DAYS_AHEAD),
});
