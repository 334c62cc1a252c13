import {
  MINUTE_MS,
  clockText,
  daysBetween,
  hoursAndMinutes,
  inJapan,
  readClock,
  shownOffsetMin,
  weekdayOf,
  type ClockReading,
  type DateRange,
  type Job,
  type Moment,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';

const nameAt = (t: TFunction, list: 'weekdays' | 'weekdaysLong' | 'months' | 'monthsLong', index: number) =>
  t(`date.${list}`).split(' ')[index] ?? '';

export const weekdayName = (t: TFunction, index: number) => nameAt(t, 'weekdays', index);

export const monthName = (t: TFunction, month: string) => nameAt(t, 'months', Number(month.slice(5, 7)) - 1);

export const longMonthName = (t: TFunction, month: string) => nameAt(t, 'monthsLong', Number(month.slice(5, 7)) - 1);

const dayOf = (date: string) => Number(date.slice(8));

const dayAndMonth = (t: TFunction, date: string) => ({ day: dayOf(date), month: monthName(t, date) });

export const monthLabel = (t: TFunction, month: string) =>
  t('date.monthYear', { year: month.slice(0, 4), month: monthName(t, month) });

/** Wed 10 */
export const dayLabel = (t: TFunction, date: string) =>
  t('date.weekdayDay', { day: dayOf(date), weekday: weekdayName(t, weekdayOf(date)) });

/** 10 Feb */
export const shortDate = (t: TFunction, date: string) => t('date.dayMonth', dayAndMonth(t, date));

/** Wed 10 Feb */
export const fullDate = (t: TFunction, date: string) =>
  t('date.weekdayDayMonth', { ...dayAndMonth(t, date), weekday: weekdayName(t, weekdayOf(date)) });

/** 10 Feb 2027 */
export const dateWithYear = (t: TFunction, date: string) =>
  t('date.dayMonthYear', { ...dayAndMonth(t, date), year: date.slice(0, 4) });

export const spokenDate = (t: TFunction, date: string) =>
  t('date.weekdayDayMonth', {
    day: dayOf(date),
    weekday: nameAt(t, 'weekdaysLong', weekdayOf(date)),
    month: longMonthName(t, date),
  });

/** "today, Thu 5", "tomorrow, Fri 6", or just the date. */
export function namedFrom(t: TFunction, today: string, date: string, name: typeof dayLabel): string {
  const near = (['today', 'tomorrow'] as const)[daysBetween(today, date)];
  return near ? t(`time.${near}`, { date: name(t, date) }) : name(t, date);
}

/** The year is added when the range is not in today's. */
export function rangeLabel(t: TFunction, from: string, to: string, today: string): string {
  const thisYear = [from, to].every((date) => date.slice(0, 4) === today.slice(0, 4));
  const label = (date: string) => (thisYear ? shortDate : dateWithYear)(t, date);
  if (from === to) return label(from);
  if (!thisYear || from.slice(0, 7) !== to.slice(0, 7)) return `${label(from)} – ${label(to)}`;
  return t('date.daysOfMonth', { ...dayAndMonth(t, from), lastDay: dayOf(to) });
}

export const rangesLabel = (t: TFunction, ranges: DateRange[], today: string) =>
  ranges.map(({ from, to }) => rangeLabel(t, from, to, today)).join(t('common.comma'));

function unitsLabel(t: TFunction, parts: Partial<Record<'days' | 'hours' | 'minutes', number>>): string {
  const shown = (['days', 'hours', 'minutes'] as const).filter((unit) => parts[unit]);
  const labels = shown.map((unit) => t(`duration.${unit}`, { value: parts[unit] }));
  return labels.join(t('duration.separator')) || t('duration.minutes', { value: 0 });
}

export function durationLabel(t: TFunction, minutes: number): string {
  const length = Math.abs(minutes);
  return (minutes < 0 ? '−' : '') + unitsLabel(t, { hours: Math.floor(length / 60), minutes: length % 60 });
}

export const minutesUntil = (utc: string, now: number) => Math.ceil((Date.parse(utc) - now) / MINUTE_MS);

/** Exact for up to two days. Beyond that, days and whole hours read faster. It never rounds up. */
export function waitLabel(t: TFunction, minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? durationLabel(t, minutes) : unitsLabel(t, { days: Math.floor(hours / 24), hours: hours % 24 });
}

/** Whose clock a time is on: JST, UTC, or an airport's. */
export const zoneLabel = (t: TFunction, moment: Moment, mode: ZoneMode) =>
  mode !== 'LCL' ? mode : moment.airport ? t('time.localAt', { airport: moment.airport }) : t('time.localAtBase');

export const offsetLabel = (offsetMin: number) =>
  `UTC${offsetMin < 0 ? '−' : '+'}${hoursAndMinutes(Math.abs(offsetMin))}`;

/** HH:MM, with its marker if it falls on another date. */
export const markedTime = (moment: Moment, mode: ZoneMode, date: string) => clockText(readClock(moment, mode, date));

/** JST or UTC, where that is not the clock of the place itself. Unnamed, such a time would be taken for local. */
export const remoteZone = (moment: Moment, mode: ZoneMode) =>
  shownOffsetMin(moment, mode) === moment.offsetMin ? undefined : mode;

/** A time on a card, which names only a zone that could be mistaken. It never breaks across lines. */
export const cardTime = (moment: Moment, mode: ZoneMode, date: string) =>
  joinFacts([markedTime(moment, mode, date), remoteZone(moment, mode)], ' ').replaceAll(' ', '\u00a0');

/** A time on a duty date. In LCL it names the airport, since the selector alone cannot. */
export function timeOnDate(t: TFunction, moment: Moment, mode: ZoneMode, dutyDate: string): string {
  const text = markedTime(moment, mode, dutyDate);
  return mode === 'LCL' ? `${text} ${zoneLabel(t, moment, mode)}` : text;
}

/** Wed 10 Feb, 07:30 JST: with its own date and zone, it needs no marker. */
export function momentLabel(t: TFunction, moment: Moment, mode: ZoneMode): string {
  const { date, time } = readClock(moment, mode);
  return t('time.dateAndTime', { date: fullDate(t, date), time, zone: zoneLabel(t, moment, mode) });
}

/** For instants that belong to no airport, such as a message's. LCL shows them in Japan time, and says so. */
export function officeClock(utc: string, mode: ZoneMode): ClockReading & { zone: ZoneMode } {
  const zone = mode === 'UTC' ? 'UTC' : 'JST';
  return { ...readClock(inJapan(utc), zone), zone };
}

export function officeTimeLabel(t: TFunction, utc: string, mode: ZoneMode): string {
  const { date, time, zone } = officeClock(utc, mode);
  return `${shortDate(t, date)} ${time} ${zone}`;
}

export const routeLabel = ({ depAirport, arrAirport }: Pick<Job, 'depAirport' | 'arrAirport'>) =>
  depAirport === arrAirport ? depAirport : `${depAirport} → ${arrAirport}`;

export const joinFacts = (facts: (string | false | null | undefined)[], separator = ' · ') =>
  facts.filter(Boolean).join(separator);

/** Whose clocks a job's two times are on in LCL. */
export const zonesOfJob = (t: TFunction, { depAirport, arrAirport }: Pick<Job, 'depAirport' | 'arrAirport'>) =>
  [...new Set([depAirport, arrAirport])].map((airport) => t('time.localAt', { airport })).join(' – ');
