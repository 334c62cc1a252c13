// Turns one clock time into an instant.
import { DAY_MS, JST_OFFSET_MIN, MINUTE_MS, dateAt, hoursAndMinutes, toInstant } from '@crewsched/core';
import type { FindPlace } from '../../../platform/places/directory';
import { offsetAt } from '../../../platform/zones/offsets';
import { memoized } from './memoized';
import { LineRefusal, quote } from './problems';
import type { TimeCell } from './written-duty';

/** How one person's times are read. */
export interface FileClock {
  findPlace: FindPlace;
  /** Where a duty is, if its rows do not say. */
  base: string;
  /** Where the file keeps to one clock everywhere. */
  fixedOffsetMin?: number;
}

export interface ResolvedTime {
  cell: TimeCell;
  airport: string;
  epochMs: number;
  /** The file did not say which day. */
  isInferred: boolean;
  /** And the day is later than that of the time before. */
  rolledOver: boolean;
  /** Why the cell cannot be this instant. It is not thrown, since a duty may be tried in more than one order. */
  fault?: string;
}

export const refuseTime = ({ line, column, text }: TimeCell, cause: string) =>
  new LineRefusal(line, `${column} ${quote(text)} ${cause}`);

export const durationText = (ms: number) => `${hoursAndMinutes(ms / MINUTE_MS).replace(':', ' h ')} min`;

const offsetsByDay = memoized((zone) => memoized((day: number) => offsetAt(zone, day * DAY_MS)));

/** The zone's rules are searched afresh only on a day when its clocks change. */
export function localOffset(airport: string, epochMs: number, { findPlace }: FileClock): number {
  const zone = findPlace(airport)?.zone ?? '';
  const atStartOf = offsetsByDay(zone);
  const day = Math.floor(epochMs / DAY_MS);
  const offsetMin = atStartOf(day);
  return offsetMin === atStartOf(day + 1) ? offsetMin : offsetAt(zone, epochMs);
}

const offsetText = (offsetMin: number) =>
  `${offsetMin < 0 ? '-' : '+'}${hoursAndMinutes(Math.abs(offsetMin)).padStart(5, '0')}`;

/** On the day that the cell gives. Else the first such time from `earliestMs` on, or with none, on the row's date. */
export function resolveTime(
  cell: TimeCell,
  airport: string,
  clock: FileClock,
  rowDate: string,
  earliestMs?: number,
): ResolvedTime {
  const { minutes, dayShift, date, offsetMin, isLocal } = cell.time;
  const fixedOffset = offsetMin ?? (isLocal ? undefined : clock.fixedOffsetMin);
  const offsetOf = (epochMs: number) => fixedOffset ?? localOffset(airport, epochMs, clock);
  const isInferred = date === undefined && dayShift === undefined;
  const follows = isInferred && earliestMs !== undefined;
  const firstMidnight = follows
    ? Math.floor((earliestMs + offsetOf(earliestMs) * MINUTE_MS) / DAY_MS) * DAY_MS
    : Date.parse(date ?? rowDate) + (dayShift ?? 0) * DAY_MS;

  function faultOf(wall: number, instants: number[]): string | undefined {
    const [epochMs, twin] = instants;
    const where = () => `at ${airport} on ${dateAt(wall, 0)}`;
    if (epochMs === undefined) return `does not exist ${where()}: the clocks go forward over it for daylight saving`;
    if (twin !== undefined) {
      const choices = instants.map((instant) => toInstant(wall).slice(11, 16) + offsetText(offsetOf(instant)));
      return `occurs twice ${where()}, when the clocks go back. Write ${choices.join(' for the first, or ')} for the second`;
    }
    // A span of hours such as 09:00-10:00 looks like a time with an offset.
    if ([0, JST_OFFSET_MIN, localOffset(airport, epochMs, clock)].includes(offsetOf(epochMs))) return undefined;
    return `has a UTC offset that is not in use ${where()}. Give one time in each cell`;
  }

  for (let days = 0; ; days++) {
    const wall = firstMidnight + days * DAY_MS + minutes * MINUTE_MS;
    // The offsets a day either side cover any clock change that bears on this time.
    const candidates = [...new Set([offsetOf(wall - DAY_MS), offsetOf(wall + DAY_MS)])].map(
      (offset) => wall - offset * MINUTE_MS,
    );
    const instants = candidates.filter((epochMs) => epochMs + offsetOf(epochMs) * MINUTE_MS === wall);
    const epochMs = Math.max(...(instants.length > 0 ? instants : candidates));
    if (follows && epochMs < earliestMs) continue;
    return { cell, airport, epochMs, isInferred, rolledOver: days > 0, fault: faultOf(wall, instants) };
  }
}
