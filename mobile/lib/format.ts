import {
  clockText,
  hoursAndMinutes,
  inJapan,
  readClock,
  weekdayOf,
  type ClockReading,
  type Job,
  type Moment,
  type ZoneMode,
} from '@crewsched/core';
import { t } from './i18n';

const nameAt = (list: 'weekdays' | 'weekdaysLong' | 'months' | 'monthsLong', index: number) =>
  t(`date.${list}`).split(' ')[index] ?? '';

export const weekdayName = (index: number) => nameAt('weekdays', index);

export const monthName = (month: string) => nameAt('months', Number(month.slice(5, 7)) - 1);

export const longMonthName = (month: string) => nameAt('monthsLong', Number(month.slice(5, 7)) - 1);

const partsOf = (date: string) => ({
  year: date.slice(0, 4),
  month: monthName(date),
  day: Number(date.slice(8)),
  weekday: weekdayName(weekdayOf(date)),
});

export const monthLabel = (month: string) => t('date.monthYear', { year: month.slice(0, 4), month: monthName(month) });

/** Wed 10 */
export const dayLabel = (date: string) => t('date.weekdayDay', partsOf(date));

/** 10 Feb */
export const shortDate = (date: string) => t('date.dayMonth', partsOf(date));

/** Wed 10 Feb */
export const fullDate = (date: string) => t('date.weekdayDayMonth', partsOf(date));

/** 10 Feb 2027 */
export const dateWithYear = (date: string) => t('date.dayMonthYear', partsOf(date));

export const spokenDate = (date: string) =>
  t('date.weekdayDayMonth', {
    ...partsOf(date),
    weekday: nameAt('weekdaysLong', weekdayOf(date)),
    month: longMonthName(date),
  });

/** The year is added when the range is not in today's. */
export function rangeLabel(from: string, to: string, today: string): string {
  const thisYear = [from, to].every((date) => date.slice(0, 4) === today.slice(0, 4));
  const label = thisYear ? shortDate : dateWithYear;
  if (from === to) return label(from);
  if (!thisYear || from.slice(0, 7) !== to.slice(0, 7)) return `${label(from)} – ${label(to)}`;
  return t('date.daysOfMonth', { ...partsOf(from), lastDay: Number(to.slice(8)) });
}

function unitsLabel(parts: Partial<Record<'days' | 'hours' | 'minutes', number>>): string {
  const shown = (['days', 'hours', 'minutes'] as const).filter((unit) => parts[unit]);
  const labels = shown.map((unit) => t(`duration.${unit}`, { value: parts[unit] }));
  return labels.join(t('duration.separator')) || t('duration.minutes', { value: 0 });
}

export function durationLabel(minutes: number): string {
  const length = Math.abs(minutes);
  return (minutes < 0 ? '−' : '') + unitsLabel({ hours: Math.floor(length / 60), minutes: length % 60 });
}

/** Exact for up to two days. Beyond that, days and whole hours read faster. It never rounds up. */
export function waitLabel(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? durationLabel(minutes) : unitsLabel({ days: Math.floor(hours / 24), hours: hours % 24 });
}

/** Whose clock a time is on: JST, UTC, or an airport's. */
export const zoneLabel = (moment: Moment, mode: ZoneMode) =>
  mode !== 'LCL' ? mode : moment.airport ? t('time.localAt', { airport: moment.airport }) : t('time.localAtBase');

export const offsetLabel = (offsetMin: number) =>
  `UTC${offsetMin < 0 ? '−' : '+'}${hoursAndMinutes(Math.abs(offsetMin))}`;

/** A time on a duty date. In LCL it names the airport, since the selector alone cannot. */
export function timeOnDate(moment: Moment, mode: ZoneMode, dutyDate: string): string {
  const text = clockText(readClock(moment, mode, dutyDate));
  return mode === 'LCL' ? `${text} ${zoneLabel(moment, mode)}` : text;
}

/** Wed 10 Feb, 07:30 JST: with its own date and zone, it needs no marker. */
export function momentLabel(moment: Moment, mode: ZoneMode): string {
  const { date, time } = readClock(moment, mode);
  return t('time.dateAndTime', { date: fullDate(date), time, zone: zoneLabel(moment, mode) });
}

/** For instants that belong to no airport, such as a deadline. LCL shows them in Japan time, and says so. */
export function officeClock(utc: string, mode: ZoneMode): ClockReading & { zone: ZoneMode } {
  const zone = mode === 'UTC' ? 'UTC' : 'JST';
  return { ...readClock(inJapan(utc), zone), zone };
}

export function officeTimeLabel(utc: string, mode: ZoneMode): string {
  const { date, time, zone } = officeClock(utc, mode);
  return `${shortDate(date)} ${time} ${zone}`;
}

export const routeLabel = ({ depAirport, arrAirport }: Pick<Job, 'depAirport' | 'arrAirport'>) =>
  depAirport === arrAirport ? depAirport : `${depAirport} → ${arrAirport}`;

export const joinFacts = (facts: (string | false | null | undefined)[], separator = ' · ') =>
  facts.filter(Boolean).join(separator);

/** Whose clocks a job's two times are on in LCL. */
export const zonesOfJob = ({ depAirport, arrAirport }: Pick<Job, 'depAirport' | 'arrAirport'>) =>
  [...new Set([depAirport, arrAirport])].map((airport) => t('time.localAt', { airport })).join(' – ');
