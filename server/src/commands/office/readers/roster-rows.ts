// Reads the cells of a roster file, row by row. Times are still as they were written.
import { groupBy, isDeadheadCode, normalizeIdentifier, type CodeDefinition, type CrewRecord } from '@crewsched/core';
import { JobInput, DayInput } from '@crewsched/core/contract';
import type { FindPlace } from '../../../platform/places/directory';
import { accountFinder } from './accounts';
import { cellReader, isDitto, readPlace, readWith, readYesNo, tidy } from './cells';
import { CompactList } from './compact-list';
import { readDate, settleDateOrder, type DateOrder } from './dates';
import { flightNoOf, isTrain, readFlightOrTrain } from './flights';
import { createTextReaders } from './free-text';
import type { TableRow, TableRows } from './grid';
import { memoized } from './memoized';
import { Refusal, inCell, type Problems } from './problems';
import { TIME_COLUMNS, type RosterColumn, type TimeColumn } from './roster-columns';
import type { Table } from './table';
import { hasDottedTimes, hasDroppedZeros, readTime } from './times';
import type { TimeCell, WrittenJob, WrittenRow } from './written-duty';

const FLIGHT_JOB_CODE = 'FLT';
const RIDE_JOB_CODE = 'DH';

/** What the server knows, which a file's words are checked against. */
export interface ServerLists {
  crew: CrewRecord[];
  codes: CodeDefinition[];
  findPlace: FindPlace;
}

type Row = TableRow<RosterColumn>;

/** "DH." would be another code than "DH", and no deadhead. The stops of "A.L." are meant. */
const STRAY_STOP = /^[^.]+[.。,、]$/;

function readUndefinedCode(text: string): string {
  if (STRAY_STOP.test(text)) {
    throw new Refusal(
      'ends with a stray full stop or comma. Remove it, or define the code with "crewsched codes load"',
    );
  }
  return readWith(JobInput.shape.jobCode, text);
}

function createReaders(
  table: Table<RosterColumn>,
  airline: ServerLists,
  dateOrder: DateOrder | undefined,
  problems: Problems,
) {
  const firstLines = new Map<string, number>();
  const writtenTimes = new Set<string>();
  for (const row of table.rows) {
    for (const column of TIME_COLUMNS) writtenTimes.add(row.cell(column));
    const text = tidy(row.cell('date'));
    if (text && !isDitto(text) && !firstLines.has(text)) firstLines.set(text, row.line);
  }
  const order = dateOrder ?? settleDateOrder(firstLines, problems);
  const date = memoized((text) => readDate(text, order));
  const times = [...writtenTimes].map(tidy);
  const timeStyle = { readDate: date, dropsZeros: hasDroppedZeros(times), isDotted: hasDottedTimes(times) };
  const findPerson = accountFinder(airline.crew);
  const definedCodes = new Map(airline.codes.map(({ code }) => [normalizeIdentifier(code), code]));
  const exactCodes = new Set(airline.codes.map(({ code }) => code));

  return {
    ...createTextReaders(table),
    date,
    person: memoized((text) => {
      const person = findPerson(text);
      if (!person) throw new Refusal('is not on the server. Add the person first, with "crewsched crew load"');
      return person;
    }),
    time: memoized((text) => readTime(text, timeStyle)),
    code: memoized(
      (text) => (exactCodes.has(text) ? text : definedCodes.get(normalizeIdentifier(text))) ?? readUndefinedCode(text),
    ),
    trip: memoized((text) => readWith(DayInput.shape.tripId.unwrap().unwrap(), text)),
    service: memoized(readFlightOrTrain),
    aircraft: memoized((text) => readWith(JobInput.shape.aircraftType.unwrap().unwrap(), text)),
    airport: memoized((text) => readPlace(text, airline.findPlace).code),
    isDeadheadCode: memoized(isDeadheadCode),
  };
}
type Readers = ReturnType<typeof createReaders>;

const readTimeCell = (row: Row, column: TimeColumn, readers: Readers) =>
  cellReader(row)(column, (text): TimeCell => ({ time: readers.time(text), line: row.line, column, text }));

function readJob(row: Row, readers: Readers, dutyCode: string): WrittenJob | undefined {
  const read = cellReader(row);
  const from = read('from', readers.airport);
  const to = read('to', readers.airport);
  const start = readTimeCell(row, 'start', readers);
  const end = readTimeCell(row, 'end', readers);
  const service = read('flight', readers.service) ?? {};
  const givenCode = read('job', readers.code) ?? (service.number && FLIGHT_JOB_CODE);
  const jobCode = givenCode ?? (service.name ? RIDE_JOB_CODE : dutyCode);
  const deadhead =
    read('deadhead', (text) => readers.isDeadheadCode(text) || readYesNo(text)) ??
    (readers.isDeadheadCode(givenCode ?? dutyCode) || isTrain(service));
  const flightNo = read('flight', () => flightNoOf(service, deadhead));
  const aircraftType = read('aircraft', readers.aircraft);
  const place = readers.place(row);

  if (jobCode === FLIGHT_JOB_CODE && !flightNo && to !== from) throw new Refusal(`job ${jobCode} has no "flight"`);
  if (!(flightNo || start || end || deadhead || jobCode !== dutyCode || (to && to !== from))) {
    if (place) throw new Refusal('"place" is for a job, and this row has none. Add "start" and "end", or use "note"');
    return undefined;
  }
  if (!start || !end || (flightNo && !(from && to))) {
    const missing = Object.entries({ ...(flightNo && { from, to }), start, end }).filter(([, value]) => !value);
    throw new Refusal(
      `${flightNo ? `flight ${flightNo}` : `job ${jobCode}`} has no ${missing.map(([name]) => `"${name}"`).join(' or ')}`,
    );
  }
  return { line: row.line, jobCode, flightNo, aircraftType, from, to, place, start, end, deadhead };
}

function readRow(row: Row, readers: Readers, rowDate: string, dutyCode: string): WrittenRow {
  const read = cellReader(row);
  return {
    line: row.line,
    rowDate,
    hasOwnDate: read('date', isDitto) === false,
    dutyCode,
    job: readJob(row, readers, dutyCode),
    tripId: read('trip', readers.trip),
    airport: read('from', readers.airport),
    pickup: readTimeCell(row, 'pickup', readers),
    report: readTimeCell(row, 'report', readers),
    release: readTimeCell(row, 'release', readers),
    passportRequired: read('passport', readYesNo) ?? false,
    mealProvided: read('meal', readYesNo) ?? false,
    hotel: readers.hotel(row),
    phone: readers.phone(row),
    address: readers.address(row),
    note: readers.note(row),
  };
}

/** Reads a column in which a blank continues the row above. It gives undefined while the cell above stands refused. */
function filledDown<Value>(
  rows: TableRows<RosterColumn>,
  column: RosterColumn,
  read: (text: string) => Value,
  problems: Problems,
) {
  const values = new CompactList<Value | undefined>(rows.length);
  let above: Value | undefined;
  for (const { line, cell } of rows) {
    const text = tidy(cell(column));
    if (text && !isDitto(text)) above = problems.attempt(line, () => inCell(line, column, text, read));
    else if (values.length === 0) problems.add(line, `${column} is blank, and there is no row above to continue`);
    values.push(above);
  }
  return values;
}

/** Each person's rows, in the file's order. They are read when asked for, since they take far more memory than cells. */
export function rowsByPerson(
  table: Table<RosterColumn>,
  airline: ServerLists,
  dateOrder: DateOrder | undefined,
  problems: Problems,
) {
  const readers = createReaders(table, airline, dateOrder, problems);
  const people = filledDown(table.rows, 'account', readers.person, problems);
  const dates = filledDown(table.rows, 'date', readers.date, problems);
  const dutyCodes = filledDown(table.rows, 'duty', readers.code, problems);

  function readAt(indexes: number[]): WrittenRow[] {
    const rows: WrittenRow[] = [];
    const refusedDates = new Set<string>();
    for (const index of indexes) {
      const row = table.rows.at(index);
      const date = dates.at(index);
      const dutyCode = dutyCodes.at(index);
      if (!date || !dutyCode) continue;
      const written = problems.attempt(row.line, () => readRow(row, readers, date, dutyCode));
      if (written) rows.push(written);
      else refusedDates.add(date);
    }
    // A duty that lacks a refused row would only give misleading problems of its own.
    return rows.filter(({ rowDate }) => !refusedDates.has(rowDate));
  }
  const byPerson = groupBy(Array(people.length).keys(), (index) => people.at(index));
  return [...byPerson].flatMap(([person, indexes]) => (person ? { person, read: () => readAt(indexes) } : []));
}
