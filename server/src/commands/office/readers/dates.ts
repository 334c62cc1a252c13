// The ways that people and spreadsheets spell a date.
import { isDate, weekdayOf } from '@crewsched/core';
import { IsoDate } from '@crewsched/core/contract';
import { Refusal, inCell, quote, type Problems } from './problems';

const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type Parts = [year: string, month: string, day: string];

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const JAPANESE_WEEKDAYS = '日月火水木金土';
const REIWA_YEAR_ZERO = 2018;

const WEEKDAY = /\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?,?|(?:\(| |(?<=日))([日月火水木金土])(?:曜日?)?\)?$/;
const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?(z|\+00:00|\+09:00)?|12:00(:00)? ?am)$/;

const monthNumber = (name: string) => String(MONTHS.findIndex((month) => month.startsWith(name)) + 1);

/** The spellings that can be read in only one way. */
function plainParts(text: string): Parts | undefined {
  const match = (pattern: RegExp) => pattern.exec(text)?.slice(1) as Parts | undefined;
  const yearFirst =
    match(/^(\d{4})[-/. 年] ?(\d{1,2})[-/. 月] ?(\d{1,2})[日.]?$/) ?? match(/^((?:19|20)\d\d)(\d\d)(\d\d)$/);
  if (yearFirst) return yearFirst;

  const reiwa = match(/^(?:令和|r) ?(\d{1,2})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?$/);
  if (reiwa) return [String(REIWA_YEAR_ZERO + Number(reiwa[0])), reiwa[1], reiwa[2]];

  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').split(/[-/., ]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/);
  const [first = '', second = '', third = ''] = words;
  const shape = words.map((word) => (/^[a-z]{3,}$/.test(word) ? 'M' : word.replace(/\d/g, '9'))).join(' ');
  if (/^99? M 99(99)?$/.test(shape)) return [third, monthNumber(second), first];
  if (/^M 99? 99(99)?$/.test(shape)) return [third, monthNumber(first), second];
  if (/^9999 M 99?$/.test(shape)) return [first, monthNumber(second), third];
  return undefined;
}

function orderedParts(text: string, order: DateOrder): Parts | undefined {
  const [, a, b, c] = /^(\d{1,2})[-/. ] ?(\d{1,2})[-/. ] ?(\d{1,4})$/.exec(text) ?? [];
  if (!a || !b || !c) return undefined;
  return ({ dmy: [c, b, a], mdy: [c, a, b], ymd: [a, b, c] } satisfies Record<DateOrder, Parts>)[order];
}

/** Reads a tidied cell. `order` matters only where the spelling leaves it open. */
export function readDate(tidied: string, order: DateOrder): string {
  const lower = tidied.toLowerCase().replace(MIDNIGHT, '');
  const [, englishDay, japaneseDay] = WEEKDAY.exec(lower) ?? [];
  const text = lower.replace(WEEKDAY, '').trim();

  const parts = plainParts(text) ?? orderedParts(text, order);
  if (!parts) {
    if (/^\d{5}(\.0+)?$/.test(text))
      throw new Refusal('is a spreadsheet number. Format the column as dates, and save again');
    const lacksYear = /^(\d{1,2}[-/.月 ]\d{1,2}日?|\d{1,2}[- ]?[a-z]{3,9}|[a-z]{3,9}[- ]\d{1,2})$/.test(text);
    throw new Refusal(`${lacksYear ? 'has no year' : 'is not a date'}. Write it as YYYY-MM-DD`);
  }
  const [year, month, day] = parts;
  const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isDate(date) || !IsoDate.safeParse(date).success) throw new Refusal('is not a date from 1970 to 2099');

  const weekday = weekdayOf(date);
  if (
    (englishDay && !WEEKDAYS[weekday]?.startsWith(englishDay)) ||
    (japaneseDay && japaneseDay !== JAPANESE_WEEKDAYS[weekday])
  ) {
    throw new Refusal(
      `names the wrong weekday: ${date} is a ${WEEKDAYS[weekday]?.replace(/^./, (s) => s.toUpperCase())}`,
    );
  }
  return date;
}

function readingOf(tidied: string, order: DateOrder): string | undefined {
  try {
    return readDate(tidied, order);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return undefined;
  }
}

/** For a date that has no others beside it to settle its order. */
export function readLoneDate(tidied: string): string {
  const [date, other] = new Set(DATE_ORDERS.flatMap((order) => readingOf(tidied, order) ?? []));
  if (other) throw new Refusal(`could be ${date} or ${other}. Write it as YYYY-MM-DD`);
  return date ?? readDate(tidied, 'dmy');
}

/** The one order that reads every date in the file. `firstLines` gives the line where each spelling first appears. */
export function settleDateOrder(firstLines: Map<string, number>, problems: Problems): DateOrder {
  let orders: readonly DateOrder[] = DATE_ORDERS;
  let settledBy = '';
  for (const [text, line] of firstLines) {
    const possible = DATE_ORDERS.filter((order) => readingOf(text, order));
    const remaining = orders.filter((order) => possible.includes(order));
    if (possible.length === 0) {
      problems.attempt(line, () => inCell(line, 'date', text, () => readDate(text, 'dmy')));
    } else if (remaining.length === 0) {
      problems.add(line, `date ${quote(text)} has its day and month in another order than ${settledBy}`);
    } else if (remaining.length < orders.length) {
      orders = remaining;
      settledBy = `${quote(text)} on line ${line}`;
    }
  }
  problems.throwIfAny();
  for (const [text, line] of firstLines) {
    const readings = orders.map((order) => readingOf(text, order));
    if (new Set(readings).size === 1) continue;
    const choices = orders.map((order, index) => `--date-order ${order} for ${readings[index]}`);
    problems.add(
      line,
      `date ${quote(text)} is ambiguous: the file does not show which is the day and which the month. Add ${choices.join(', or ')}`,
    );
    break;
  }
  problems.throwIfAny();
  return orders[0] ?? 'ymd';
}
