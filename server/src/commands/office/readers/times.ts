// The ways that people and spreadsheets spell a time of day.
import { JST_OFFSET_MIN } from '@crewsched/core';
import { Refusal } from './problems';

export interface WrittenTime {
  /** After midnight, below 24 hours. */
  minutes: number;
  /** Days after the row's date, where the cell says so. */
  dayShift?: number;
  /** Where the cell holds a date as well. */
  date?: string;
  /** Where the cell gives its own UTC offset. */
  offsetMin?: number;
  /** The cell says that it is local time, whatever the rest of the file uses. */
  isLocal: boolean;
}

export interface TimeStyle {
  readDate(tidied: string): string;
  dropsZeros: boolean;
  isDotted: boolean;
}

const MAX_HOURS = 72;
const DAY_SHIFTS = { least: -1, most: 3 };
const DAY_WORDS: Record<string, number> = { 前: -1, 翌: 1, 翌々: 2 };

const WITH_DATE = /^(.{6,}?)(?: |(?<=\d)t)((?:午[前後] ?)?\d{1,2}:\d\d.*)$/;
const DAY_WORD = /^\(?(前|翌々|翌)日?\)? ?/;
const DAY_SHIFT = / ?\(?([+-]) ?(\d)(?: ?(?:d|days?|日))?\)?$/;
const ZONE = / ?(?:(z|utc|gmt)|(jst)|([+-])(0\d|1[0-4]):?([0-5]\d)|(l|lt|lcl))$/;
const HALF_DAY = /^(午前|午後) ?| ?([ap])\.?m?\.?$/;

/**
 * Whether times typed as HHMM have all been turned into numbers, so that 5 can only be what is left of 0005.
 * Beside 0640 or 6:40, it may as well mean five o'clock.
 */
export function hasDroppedZeros(times: string[]): boolean {
  return times.some((time) => /^\d{3,4}$/.test(time)) && !times.some((time) => /^0\d+$|\d[:.h時]/i.test(time));
}

/** Whether times are written as 17.10, so that 0.25 is 00:25. Otherwise it may be a spreadsheet's quarter of a day. */
export function hasDottedTimes(times: string[]): boolean {
  return times.some((time) => /^([3-9]|\d\d)\.\d\d$/.test(time)) && !times.some((time) => /:|\.\d{3}/.test(time));
}

function readClock(
  text: string,
  { dropsZeros, isDotted }: TimeStyle,
  isHalfDay: boolean,
): [hours: number, minutes: number] {
  if (/^0\.\d+$|^\d\.\d{3,}$/.test(text) && !(isDotted && /^0\.\d\d$/.test(text)))
    throw new Refusal('is a spreadsheet number. Format the column as times, and save again');
  if (/^\d{1,2}$/.test(text)) {
    if (isHalfDay) return [Number(text), 0];
    if (dropsZeros || text === '0') return [0, Number(text)];
    throw new Refusal('could be hours or minutes. Write it as HH:MM');
  }
  const [, hours, minutes = '0', seconds = '0'] =
    /^(\d{1,2}) ?[:.h]? ?(\d\d)(?::(\d\d(?:\.\d+)?))?$/.exec(/^\d{3}$/.test(text) ? `0${text}` : text) ??
    /^(\d{1,2}) ?[時h] ?(?:(\d{1,2}) ?分?)?(?:(\d{1,2})秒)?$/.exec(text) ??
    [];
  if (hours === undefined) throw new Refusal('is not a time. Write it as HH:MM');
  if (Number(seconds) !== 0) throw new Refusal('has seconds. Write it as HH:MM');
  return [Number(hours), Number(minutes)];
}

function toDayHours(hours: number, half: string): number {
  if (half === '午前' && hours === 12) throw new Refusal('can mean midnight or noon. Write 00 or 12 with no 午前');
  if (hours > 12) throw new Refusal('is not a time on a 12-hour clock');
  return (hours % 12) + (half === 'p' || half === '午後' ? 12 : 0);
}

export function readTime(tidied: string, style: TimeStyle): WrittenTime {
  let text = tidied.toLowerCase();
  /** Removes what matches from the text, and returns its groups. */
  const take = (pattern: RegExp) => {
    const match = pattern.exec(text);
    text = text.replace(pattern, '');
    return match ?? [];
  };

  const [, dateText, clockText] = WITH_DATE.exec(text) ?? [];
  text = clockText ?? text;
  const [, dayWord] = take(DAY_WORD);
  const [, shiftSign, shiftDays] = take(DAY_SHIFT);
  const [, utc, jst, offsetSign, offsetHours, offsetMinutes, local] = take(ZONE);
  const [, japaneseHalf, englishHalf] = take(HALF_DAY);
  const half = japaneseHalf ?? englishHalf;

  const [writtenHours, minutes] = readClock(text, style, half !== undefined);
  const hours = half ? toDayHours(writtenHours, half) : writtenHours;
  if (minutes > 59 || hours >= MAX_HOURS) throw new Refusal('is not a time. Write it as HH:MM');

  const dayShifts = [
    dayWord ? DAY_WORDS[dayWord] : undefined,
    shiftDays ? Number(`${shiftSign}${shiftDays}`) : undefined,
    hours >= 24 ? Math.floor(hours / 24) : undefined,
  ].filter((shift) => shift !== undefined);
  if (dayShifts.length + (dateText ? 1 : 0) > 1) throw new Refusal('gives its day in two ways. Keep one');
  const [dayShift] = dayShifts;
  // Anything further is more likely to be meant as a UTC offset, as in 10:00+9.
  if (dayShift !== undefined && (dayShift < DAY_SHIFTS.least || dayShift > DAY_SHIFTS.most)) {
    throw new Refusal('is too far from its row. Days run from -1 to +3, and a UTC offset is written as +09:00');
  }

  const ownOffset = offsetSign && Number(`${offsetSign}1`) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return {
    minutes: (hours % 24) * 60 + minutes,
    dayShift,
    isLocal: local !== undefined,
    date: dateText ? style.readDate(dateText) : undefined,
    offsetMin: utc ? 0 : jst ? JST_OFFSET_MIN : typeof ownOffset === 'number' ? ownOffset : undefined,
  };
}
