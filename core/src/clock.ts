import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { Job } from './contract';
import { JST_OFFSET_MIN, MINUTE_MS, daysBetween } from './dates';

export const ZONE_MODES = ['JST', 'UTC', 'LCL'] as const;
export type ZoneMode = (typeof ZONE_MODES)[number];

/** An instant, with the place whose clock LCL shows. No airport means the crew member's base. */
export interface Moment {
  utc: string;
  offsetMin: number;
  airport: string | null;
}

export interface ClockReading {
  time: string;
  date: string;
  /** The displayed date minus the duty date. */
  dayShift: number;
}

/** Only the offset token is used: the library's clock text is an hour out inside the phone's own daylight-saving gap. */
export function zoneOffsetMin(utc: string, zone: string): number {
  const offset = formatInTimeZone(utc, zone, 'xxx');
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4, 6));
  return offset.startsWith('-') ? -minutes : minutes;
}

export const momentAt = (
  utc: string,
  offsetMin: number | null,
  zone: string | undefined,
  airport: string | null,
): Moment => ({
  utc,
  offsetMin: offsetMin ?? (zone ? zoneOffsetMin(utc, zone) : JST_OFFSET_MIN),
  airport,
});

export const jobStart = (job: Job) => momentAt(job.startUtc, job.startOffsetMin, job.depTz, job.depAirport);

export const jobEnd = (job: Job) => momentAt(job.endUtc, job.endOffsetMin, job.arrTz, job.arrAirport);

export const inJapan = (utc: string): Moment => ({ utc, offsetMin: JST_OFFSET_MIN, airport: null });

export const shownOffsetMin = (moment: Moment, mode: ZoneMode) =>
  mode === 'JST' ? JST_OFFSET_MIN : mode === 'UTC' ? 0 : moment.offsetMin;

/** Clock text is the instant plus an offset, so the phone's zone and its zone tables play no part. */
export function readClock(moment: Moment, mode: ZoneMode, dutyDate?: string): ClockReading {
  const wall = new Date(Date.parse(moment.utc) + shownOffsetMin(moment, mode) * MINUTE_MS).toISOString();
  const date = wall.slice(0, 10);
  return { time: wall.slice(11, 16), date, dayShift: dutyDate ? daysBetween(dutyDate, date) : 0 };
}

export const shiftMarker = (dayShift: number) => (dayShift > 0 ? `+${dayShift}` : dayShift < 0 ? `−${-dayShift}` : '');

export const clockText = ({ time, dayShift }: ClockReading) => (dayShift ? `${time} ${shiftMarker(dayShift)}` : time);

export const hoursAndMinutes = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
