// A duty as its rows give it, with each thing that it has only once taken from whichever row holds it.
import { MAX_JOBS_PER_DAY, flightNumberKey, type DayInput } from '@crewsched/core';
import { tidy } from './cells';
import { LineRefusal, quote } from './problems';
import type { RosterColumn, TimeColumn } from './roster-columns';
import type { WrittenTime } from './times';

export interface TimeCell {
  time: WrittenTime;
  line: number;
  column: TimeColumn;
  text: string;
}

export interface WrittenJob {
  line: number;
  jobCode: string;
  flightNo?: string;
  aircraftType?: string;
  from?: string;
  to?: string;
  place?: string;
  start: TimeCell;
  end: TimeCell;
  deadhead: boolean;
}

interface RowInformation extends Partial<Record<'hotel' | 'phone' | 'address' | 'note', string | null>> {
  line: number;
}

interface DutyCells {
  line: number;
  rowDate: string;
  /** As against one continued from the row above. */
  hasOwnDate: boolean;
  dutyCode: string;
  tripId?: string;
  /** Where a duty with no jobs takes place, if the row says. */
  airport?: string;
  pickup?: TimeCell;
  report?: TimeCell;
  release?: TimeCell;
  passportRequired: boolean;
  mealProvided: boolean;
}

export interface WrittenRow extends DutyCells, RowInformation {
  job?: WrittenJob;
}

export interface WrittenDuty extends DutyCells, Pick<DayInput, 'stay' | 'note'> {
  jobs: WrittenJob[];
}

export type DutyRows = [WrittenRow, ...WrittenRow[]];
export type DutyTimes = Pick<WrittenDuty, 'rowDate' | 'airport' | 'report' | 'release' | 'jobs'>;

export const timesDiffer = (a?: TimeCell, b?: TimeCell) =>
  a !== undefined && b !== undefined && (a.time.minutes !== b.time.minutes || a.time.dayShift !== b.time.dayShift);

type Cell = Pick<TimeCell, 'line' | 'text'>;

const conflict = (column: RosterColumn, first: Cell, other: Cell) =>
  new LineRefusal(
    other.line,
    `${column} ${quote(other.text)} differs from ${quote(first.text)}, given for the same duty on line ${first.line}`,
  );

function onlyText<Row extends { line: number }>(
  rows: Row[],
  column: RosterColumn,
  textOf: (row: Row) => string | null | undefined,
): Cell | undefined {
  const [first, ...rest] = rows.filter(textOf).map((row) => ({ line: row.line, text: textOf(row) ?? '' }));
  const other = first && rest.find(({ text }) => tidy(text) !== tidy(first.text));
  if (other) throw conflict(column, first, other);
  return first;
}

function onlyPickup(rows: WrittenRow[]): TimeCell | undefined {
  const [first, ...rest] = rows.flatMap(({ pickup }) => pickup ?? []);
  const other = first && rest.find((pickup) => timesDiffer(first, pickup));
  if (other) throw conflict('pickup', first, other);
  return first;
}

/** One hotel, and every note once. */
export function joinInformation(rows: RowInformation[]): Pick<DayInput, 'stay' | 'note'> {
  const hotel = onlyText(rows, 'hotel', (row) => row.hotel);
  const phone = onlyText(rows, 'hotel_phone', (row) => row.phone);
  const address = onlyText(rows, 'hotel_address', (row) => row.address);
  const detail = phone ?? address;
  if (detail && !hotel) {
    throw new LineRefusal(
      detail.line,
      `${phone ? 'hotel_phone' : 'hotel_address'} ${quote(detail.text)} has no "hotel"`,
    );
  }
  return {
    stay: hotel && { hotel: hotel.text, phone: phone?.text, address: address?.text },
    note: [...new Set(rows.flatMap(({ note }) => note ?? []))].join('\n') || undefined,
  };
}

const isRepeat = (a: WrittenJob, b: WrittenJob) =>
  a.start.text === b.start.text &&
  a.from === b.from &&
  a.jobCode === b.jobCode &&
  flightNumberKey(a.flightNo ?? '') === flightNumberKey(b.flightNo ?? '');

function checkJobs(jobs: WrittenJob[], dutyLine: number) {
  const excess = jobs[MAX_JOBS_PER_DAY];
  if (excess) {
    throw new LineRefusal(excess.line, `the duty that starts on line ${dutyLine} has over ${MAX_JOBS_PER_DAY} jobs`);
  }
  for (const job of jobs) {
    const twin = jobs.find((other) => other.line < job.line && isRepeat(other, job));
    // After a long flight, the same clock times on the next day would pass for a second one.
    if (twin) throw new LineRefusal(job.line, `repeats the job on line ${twin.line}`);
  }
}

export const timesOf = (rows: DutyRows): DutyTimes => ({
  rowDate: rows[0].rowDate,
  airport: rows.find(({ airport }) => airport)?.airport,
  report: rows.find(({ report }) => report)?.report,
  release: rows.find(({ release }) => release)?.release,
  jobs: rows.map(({ job }) => job).filter((job) => job !== undefined),
});

export function joinRows(rows: DutyRows): WrittenDuty {
  const [{ line, hasOwnDate, dutyCode }] = rows;
  const times = timesOf(rows);
  checkJobs(times.jobs, line);
  return {
    line,
    hasOwnDate,
    dutyCode: onlyText(rows, 'duty', (row) => row.dutyCode)?.text ?? dutyCode,
    tripId: onlyText(rows, 'trip', (row) => row.tripId)?.text,
    pickup: onlyPickup(rows),
    passportRequired: rows.some((row) => row.passportRequired),
    mealProvided: rows.some((row) => row.mealProvided),
    ...times,
    ...joinInformation(rows),
  };
}
