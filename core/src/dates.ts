// Dates are YYYY-MM-DD strings and months YYYY-MM. All arithmetic is in UTC, so the device's zone cannot touch it.
import type { DateRange } from './contract';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const JST_OFFSET_MIN = 540;

/** Spelling a date is slow, and a duty asks for the same one several times running. */
let lastSpelt = { day: 0, date: '1970-01-01' };

export function dateAt(epochMs: number, offsetMin: number): string {
  const day = Math.floor((epochMs + offsetMin * MINUTE_MS) / DAY_MS);
  if (day !== lastSpelt.day) lastSpelt = { day, date: new Date(day * DAY_MS).toISOString().slice(0, 10) };
  return lastSpelt.date;
}

const twoDigits = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');

export function toInstant(epochMs: number): string {
  const ms = epochMs - Math.floor(epochMs / DAY_MS) * DAY_MS;
  return `${dateAt(epochMs, 0)}T${twoDigits(ms / HOUR_MS)}:${twoDigits(ms / MINUTE_MS)}:${twoDigits(ms / 1000)}Z`;
}

export const jstDate = (instant: string | number) =>
  dateAt(typeof instant === 'string' ? Date.parse(instant) : instant, JST_OFFSET_MIN);

export const jstMidnight = (date: string) => Date.parse(date) - JST_OFFSET_MIN * MINUTE_MS;

export function isDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && dateAt(epochMs, 0) === text;
}

export const addDays = (date: string, days: number) => dateAt(Date.parse(date) + days * DAY_MS, 0);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const minutesBetween = (from: string, to: string) => Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);

export const countDates = ({ from, to }: DateRange) => daysBetween(from, to) + 1;

export const datesIn = (range: DateRange) =>
  Array.from({ length: countDates(range) }, (_, index) => addDays(range.from, index));

export const inRange = (date: string, { from, to }: DateRange) => from <= date && date <= to;

/** 0 is Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay();

export const monthOf = (date: string) => date.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const count = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

export const monthRange = (month: string): DateRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export function monthsIn({ from, to }: DateRange): string[] {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) months.push(month);
  return months;
}
