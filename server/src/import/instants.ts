// Turns a duty's clock times into instants.
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  dateAt,
  hoursAndMinutes,
  jstDate,
  toInstant,
  type DayInput,
  type JobInput,
} from '@crewsched/core';
import { MAX_JOBS_PER_DAY } from '@crewsched/core';
import { offsetAt } from '../zones/offsets';
import { LineRefusal, quote } from './problems';
import type { TimeCell, WrittenDuty } from './roster-rows';

const MAX_INFERRED_WAIT_FOR_FIRST_JOB_MS = 6 * HOUR_MS;
/** A time that is a little before the one above it would otherwise slip to the next day unnoticed. */
const MAX_INFERRED_OVERNIGHT_WAIT_MS = 12 * HOUR_MS;
const MAX_LEG_MS = 20 * HOUR_MS;

/** The zone whose clock the file uses at an airport. */
export type ZoneAt = (airport: string) => string;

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

function place(cell: TimeCell, airport: string, zone: string, rowDate: string, previous?: Placed): Placed {
  const offsetOf = (epochMs: number) => cell.offsetMin ?? offsetAt(zone, epochMs);
  const statedDate = cell.date ?? (cell.dayShift === undefined ? undefined : addDays(rowDate, cell.dayShift));
  const earliest = previous?.epochMs ?? -Infinity;
  const firstDate = statedDate ?? (previous ? dateAt(earliest, offsetOf(earliest)) : rowDate);

  for (let days = 0; ; days++) {
    const wall = Date.parse(firstDate) + days * DAY_MS + cell.minutes * MINUTE_MS;
    // The offsets a day either side cover any clock change that bears on this time.
    const candidates = [...new Set([offsetOf(wall - DAY_MS), offsetOf(wall + DAY_MS)])].map(
      (offset) => wall - offset * MINUTE_MS,
    );
    const instants = candidates.filter((epochMs) => epochMs + offsetOf(epochMs) * MINUTE_MS === wall);
    if ((instants.length > 0 ? instants : candidates).every((epochMs) => epochMs < earliest)) {
      if (!statedDate) continue;
      throw refuse(
        cell,
        `is before the ${previous?.cell.column} time on line ${previous?.cell.line}. Days such as +1 count from the row's date`,
      );
    }

    const [epochMs, twin] = instants;
    const where = `at ${airport} on ${dateAt(wall, 0)}`;
    if (epochMs === undefined)
      throw refuse(cell, `does not exist ${where}: the clocks go forward over it for daylight saving`);
    if (twin !== undefined) {
      const choices = instants.map((instant) => toInstant(wall).slice(11, 16) + offsetText(offsetOf(instant)));
      throw refuse(
        cell,
        `occurs twice ${where}, when the clocks go back. Write ${choices.join(' for the first, or ')} for the second`,
      );
    }
    return { cell, epochMs, isInferred: !statedDate, rolledOver: days > 0 };
  }
}

function checkPlausible(time: Placed, previous: Placed, isFlight: boolean) {
  const elapsed = time.epochMs - previous.epochMs;
  const after = `would be ${duration(elapsed)} after ${previous.cell.column} ${quote(previous.cell.text)}, which looks like a typo`;
  const advice = 'If it is right, add its day, such as +0 or +1';
  if (time.cell.column === 'end') {
    if (elapsed > MAX_LEG_MS && isFlight) throw refuse(time.cell, `${after}: no leg is over 20 hours`);
    if (elapsed > MAX_LEG_MS && time.isInferred) throw refuse(time.cell, `${after}. ${advice}`);
    if (elapsed === 0) throw refuse(time.cell, 'is the same moment as the start. For a whole day, add +1');
  } else if (!time.isInferred) {
    return;
  } else if (previous.cell.column === 'report' && time.cell.column === 'start') {
    if (elapsed > MAX_INFERRED_WAIT_FOR_FIRST_JOB_MS) throw refuse(time.cell, `${after}. ${advice}`);
  } else if (time.rolledOver && elapsed > MAX_INFERRED_OVERNIGHT_WAIT_MS) {
    throw refuse(time.cell, `${after}, a repeated row, or rows out of order. ${advice}`);
  }
}

export interface Whereabouts {
  base: string;
  /** Where the person's last job in the file ended. */
  lastAirport: string;
}

export function resolveDuty(duty: WrittenDuty, { base, lastAirport }: Whereabouts, zoneAt: ZoneAt): DayInput {
  if (duty.jobs.length > MAX_JOBS_PER_DAY)
    throw new LineRefusal(duty.line, `the duty has over ${MAX_JOBS_PER_DAY} jobs`);
  let previous: Placed | undefined;
  function instantOf(cell: TimeCell, airport: string, isFlight = false): string {
    const time = place(cell, airport, zoneAt(airport), duty.rowDate, previous);
    if (previous) checkPlausible(time, previous, isFlight);
    previous = time;
    return toInstant(time.epochMs);
  }

  const [first] = duty.jobs;
  let airport = (first ? (first.from ?? first.to) : duty.airport) ?? base;
  const isTimed = first ?? duty.report ?? duty.release;
  if (isTimed && !(first ? (first.from ?? first.to) : duty.airport) && lastAirport !== base) {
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
