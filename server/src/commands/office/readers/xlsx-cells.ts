// A workbook's cell as the text that a CSV file would hold for it.
import { DAY_MS, HOUR_MS, toInstant } from '@crewsched/core';
import { SSF, type CellObject } from '@e965/xlsx';
import { isSpreadsheetError } from './cells';

const DAY_ZERO = { 1900: Date.UTC(1899, 11, 31), 1904: Date.UTC(1904, 0, 1) };
export type DateSystem = keyof typeof DAY_ZERO;

/** Excel counts a 29 February 1900, which never was. */
const AFTER_FALSE_LEAP_DAY = Date.UTC(1900, 2, 1);
/** A time or a duration is stored as a moment soon after day zero. This is more than the hours of a year. */
const MAX_DURATION_MS = 10_000 * HOUR_MS;
/** As Excel shows a time that is below zero. */
const UNSHOWABLE = '########';

const isDateFormat: (format: string) => boolean = SSF.is_date;

/** A time is a binary fraction of a day, so 06:40 can arrive as 06:39:59.999. */
const toWholeSecond = (ms: number) => Math.round(ms / 1000) * 1000;

const hoursText = (ms: number) => `${Math.floor(ms / HOUR_MS)}:${toInstant(ms).slice(14, 19).replace(/:00$/, '')}`;

/** From the value, since a format can hide the year, or the days of a duration. */
function momentText(moment: Date, format: string, system: DateSystem): string {
  const epochMs = toWholeSecond(moment.getTime());
  const falseDayMs = system === 1900 && moment.getTime() >= AFTER_FALSE_LEAP_DAY ? DAY_MS : 0;
  const sinceDayZero = epochMs - DAY_ZERO[system] + falseDayMs;
  if (!(sinceDayZero >= 0)) return UNSHOWABLE;
  if (sinceDayZero < MAX_DURATION_MS) return hoursText(sinceDayZero);
  const date = toInstant(epochMs).slice(0, 10);
  const timeOfDay = sinceDayZero % DAY_MS;
  return timeOfDay > 0 || /h/i.test(format) ? `${date} ${hoursText(timeOfDay)}` : date;
}

/** As it is shown, such as 004582 or 6.40, unless the format rounds it, hides it or only groups its thousands. */
function numberText(value: number, shown: string): string {
  if (!Number.isFinite(value)) return '#NUM!';
  const exact = Number(value.toPrecision(15));
  const showsValue = /\d/.test(shown) && Number(shown.replace(/[^\d.]/g, '')) === exact;
  return showsValue && !/^[1-9][\d,]{2,}(\.0+)?$/.test(shown) ? shown : String(exact);
}

export function cellText({ t: type, v: value, w: shown = '', z = '' }: CellObject, system: DateSystem): string {
  const format = String(z);
  if (type === 'z') return '';
  if (type === 'e') return isSpreadsheetError(shown) ? shown : '#ERROR!';
  if (value === undefined) throw new Error('A cell has lost its text');
  if (value instanceof Date) return momentText(value, format, system);
  if (typeof value !== 'number') return String(value);
  // SheetJS has no Date for the false leap day, on which the durations from 1440:00 to 1463:59 fall.
  return isDateFormat(format) ? hoursText(toWholeSecond(value * DAY_MS)) : numberText(value, shown.trim());
}
