// What a phone keeps without being asked, and so what a sync sends.
import type { DateRange } from './contract';
import { addDays, addMonths, monthOf } from './dates';
import { MAX_WINDOW_MONTHS } from './inputs';

export const SETTLED_CHANGES_KEPT = 20;

const FLIGHT_DAYS_BACK = 2;
const FLIGHT_DAYS_AHEAD = 14;

/** Every published month from this one on is kept, so that the longest window of hours can be counted offline. */
export const firstKeptMonth = (today: string) => addMonths(monthOf(today), -MAX_WINDOW_MONTHS);

export const keptFlightDates = (today: string): DateRange => ({
  from: addDays(today, -FLIGHT_DAYS_BACK),
  to: addDays(today, FLIGHT_DAYS_AHEAD),
});
