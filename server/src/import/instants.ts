// Turns a duty's clock times into instants.
import {
  DAY_MS,
  HOUR_MS,
  JST_OFFSET_MIN,
  MINUTE_MS,
  dateAt,
  hoursAndMinutes,
  jstDate,
  toInstant,
  type DayInput,
  type JobInput,
} from '@crewsched/core';
import type { AirportZones } from '../zones/airports';
import { offsetAt } from '../zones/offsets';
import { LineRefusal, quote } from './problems';
import type { TimeCell, WrittenDuty } from './roster-rows';

const MAX_INFERRED_WAIT_FOR_FIRST_JOB_MS = 6 * HOUR_MS;
/** A time that is a little before the one above it would otherwise slip to the next day unnoticed. */
const MAX_INFERRED_OVERNIGHT_WAIT_MS = 12 * HOUR_MS;
/** A longer wait that ends on another JST date is a night's rest, and the next job is the next day's duty. */
const MAX_INFERRED_BREAK_MS = 8 * HOUR_MS;
const MAX_LEG_MS = 20 * HOUR_MS;

export interface FileClock {
  zones: AirportZones;
  /** Where the file keeps to one clock everywhere. */
  fixedOffsetMin?: number;
}

interface Placed {
  cell: TimeCell;
  epochMs: number;
  /** The file did not say which day. */
  isInferred: boolean;
  /** And the day is later than that of the time before. */
  rolledOver: boolean;
}

const refuse = ({ line, column, text }: TimeCell, cause: string) =>
  new LineRefusal(line, `${column} ${quote(text)} ${cause}`);

const duration = (ms: number) => `${hoursAndMinutes(ms / MINUTE_MS).replace(':', ' h ')} min`;

const offsetText = (offsetMin: number) =>
  `${offsetMin < 0 ? '-' : '+'}${hoursAndMinutes(Math.abs(offsetMin)).padStart(5, '0')}`;

function place(cell: TimeCell, airport: string, clock: FileClock, rowDate: string, previous?: Placed): Placed {
  const { minutes, dayShift, date, offsetMin, isLocal } = cell.time;
  const localOffset = (epochMs: number) => offsetAt(clock.zones.get(airport) ?? '', epochMs);
  const fixedOffset = offsetMin ?? (isLocal ? undefined : clock.fixedOffsetMin);
  const offsetOf = (epochMs: number) => fixedOffset ?? localOffset(epochMs);
  const isStated = date !== undefined || dayShift !== undefined;
  const earliest = previous?.epochMs ?? -Infinity;
  const firstMidnight =
    previous && !isStated
      ? Math.floor((earliest + offsetOf(earliest) * MINUTE_MS) / DAY_MS) * DAY_MS
      : Date.parse(date ?? rowDate) + (dayShift ?? 0) * DAY_MS;

  for (let days = 0; ; days++) {
    const wall = firstMidnight + days * DAY_MS + minutes * MINUTE_MS;
    // The offsets a day either side cover any clock change that bears on this time.
    const candidates = [...new Set([offsetOf(wall - DAY_MS), offsetOf(wall + DAY_MS)])].map(
      (offset) => wall - offset * MINUTE_MS,
    );
    const instants = candidates.filter((epochMs) => epochMs + offsetOf(epochMs) * MINUTE_MS === wall);
    if ((instants.length > 0 ? instants : candidates).every((epochMs) => epochMs < earliest)) {
      if (!isStated) continue;
      throw refuse(
        cell,
        `is before the ${previous?.cell.column} time on line ${previous?.cell.line}. Days such as +1 count from the row's date`,
      );
    }

    const [epochMs, twin] = instants;
    const where = () => `at ${airport} on ${dateAt(wall, 0)}`;
    if (epochMs === undefined)
      throw refuse(cell, `does not exist ${where()}: the clocks go forward over it for daylight saving`);
    if (twin !== undefined) {
      const choices = instants.map((instant) => toInstant(wall).slice(11, 16) + offsetText(offsetOf(instant)));
      throw refuse(
        cell,
        `occurs twice ${where()}, when the clocks go back. Write ${choices.join(' for the first, or ')} for the second`,
      );
    }
    // A span of hours such as 09:00-10:00 looks like a time with an offset.
    if (![0, JST_OFFSET_MIN, localOffset(epochMs)].includes(offsetOf(epochMs))) {
      throw refuse(cell, `has a UTC offset that is not in use ${where()}. Give one time in each cell`);
    }
    return { cell, epochMs, isInferred: !isStated, rolledOver: days > 0 };
  }
}

function checkPlausible(time: Placed, previous: Placed, first: Placed, isFlight: boolean) {
  const elapsed = time.epochMs - previous.epochMs;
  const after = () =>
    `would be ${duration(elapsed)} after ${previous.cell.column} ${quote(previous.cell.text)}, which looks like a typo`;
  const advice = 'If it is right, add its day, such as +0 or +1';
  if (time.cell.column === 'end') {
    if (elapsed > MAX_LEG_MS && isFlight) throw refuse(time.cell, `${after()}: no leg is over 20 hours`);
    if (elapsed > MAX_LEG_MS && time.isInferred) throw refuse(time.cell, `${after()}. ${advice}`);
    if (elapsed === 0) throw refuse(time.cell, 'is the same moment as the start. For a whole day, add +1');
  } else if (!time.isInferred) {
    return;
  } else if (previous.cell.column === 'report' && time.cell.column === 'start') {
    if (elapsed > MAX_INFERRED_WAIT_FOR_FIRST_JOB_MS) throw refuse(time.cell, `${after()}. ${advice}`);
  } else if (time.rolledOver && elapsed > MAX_INFERRED_OVERNIGHT_WAIT_MS) {
    throw refuse(time.cell, `${after()}, or rows out of order. ${advice}`);
  } else if (time.cell.column === 'start' && elapsed > MAX_INFERRED_BREAK_MS && !time.rolledOver) {
    const date = jstDate(time.epochMs);
    if (date === jstDate(first.epochMs)) return;
    throw refuse(
      time.cell,
      `is on ${date} in Japan, ${duration(elapsed)} after the job before. If it starts a new duty, give it a report time, or date its row ${date} and add -1. If not, add +0`,
    );
  }
}

export interface Whereabouts {
  base: string;
  /** Where the person's last job in the file ended. */
  lastAirport: string;
}

export function resolveDuty(duty: WrittenDuty, { base, lastAirport }: Whereabouts, clock: FileClock): DayInput {
  const placed: Placed[] = [];
  function instantOf(cell: TimeCell, airport: string, isFlight = false): string {
    const [earliest, previous] = [placed[0], placed.at(-1)];
    const time = place(cell, airport, clock, duty.rowDate, previous);
    if (earliest && previous) checkPlausible(time, previous, earliest, isFlight);
    placed.push(time);
    return toInstant(time.epochMs);
  }

  const [first] = duty.jobs;
  const statedAirport = first ? (first.from ?? first.to) : duty.airport;
  let airport = statedAirport ?? base;
  const isTimed = first ?? duty.report ?? duty.release;
  if (isTimed && !statedAirport && lastAirport !== base) {
    throw new LineRefusal(
      duty.line,
      `"from" is needed: the job before ended at ${lastAirport}, not at the base ${base}`,
    );
  }

  const reportUtc = duty.report ? instantOf(duty.report, airport) : null;
  const jobs = duty.jobs.map(({ jobCode, flightNo, aircraftType, deadhead, from, to, start, end }): JobInput => {
    const depAirport = from ?? airport;
    airport = to ?? depAirport;
    const startUtc = instantOf(start, depAirport);
    const endUtc = instantOf(end, airport, flightNo !== undefined);
    return { jobCode, flightNo, aircraftType, depAirport, arrAirport: airport, startUtc, endUtc, deadhead };
  });
  const releaseUtc = duty.release ? instantOf(duty.release, airport) : null;

  const begins = reportUtc ?? jobs[0]?.startUtc;
  const { dutyCode, tripId = null, passportRequired, mealProvided } = duty;
  return {
    date: begins ? jstDate(begins) : duty.rowDate,
    dutyCode,
    tripId,
    reportUtc,
    releaseUtc,
    passportRequired,
    mealProvided,
    jobs,
  };
}
