// Reads the cells of a roster file, and gathers its rows into duties. Times are still as they were written.
import { foldForSearch, normalizeIdentifier, type CodeDefinition, type CrewRecord } from '@crewsched/core';
import { JobInput, DayInput } from '@crewsched/core/contract';
import { accountFinder } from './accounts';
import type { AirportZones } from '../zones/airports';
import { cellReader, readAirport, readWith, readYesNo, tidy } from './cells';
import { ACCOUNT_HEADINGS } from './crew-list';
import { readDate, settleDateOrder, type DateOrder } from './dates';
import { Refusal, inCell, quote, type Problems } from './problems';
import type { Table, TableRow, TableShape } from './table';
import { isBareDigits, readTime, type WrittenTime } from './times';

const COLUMNS = {
  account: ACCOUNT_HEADINGS,
  date: ['duty date', '日付', '年月日', '勤務日'],
  duty: ['duty code', '勤務', '勤務コード', '勤務区分'],
  trip: ['trip id', 'trip no', 'pairing', 'トリップ', 'パターン', 'パターン番号'],
  report: ['report time', 'show up', '出頭', '出頭時刻', '出頭時間', '出社', '出社時刻', 'ショーアップ'],
  job: ['job code', '業務', '業務コード', 'ジョブ', 'ジョブコード'],
  flight: ['flight no', 'flight number', '便', '便名', '便番号'],
  aircraft: ['aircraft type', '機種', '機材'],
  from: ['origin', 'dep airport', 'departure airport', '出発地', '出発空港', '発地'],
  start: ['start time', 'std', 'dep time', 'departure time', '開始', '開始時刻', '出発時刻', '出発時間'],
  to: ['destination', 'arr airport', 'arrival airport', '到着地', '到着空港', '着地'],
  end: ['end time', 'sta', 'arr time', 'arrival time', '終了', '終了時刻', '到着時刻', '到着時間'],
  release: ['release time', '解放', '解放時刻', '退勤', '退勤時刻', '退社', '退社時刻', '勤務終了'],
  deadhead: ['dh', '便乗', 'デッドヘッド'],
  passport: ['passport required', 'パスポート', '旅券'],
  meal: ['meal provided', 'meals', '食事', 'ミール', '機内食'],
};
export type RosterColumn = keyof typeof COLUMNS;
export const ROSTER_TABLE: TableShape<RosterColumn> = { columns: COLUMNS, required: ['account', 'date', 'duty'] };

export const TIME_COLUMNS = ['report', 'start', 'end', 'release'] as const;
const DITTO = /^(〃|′′|同上|")$/;

export interface TimeCell extends WrittenTime {
  line: number;
  column: string;
  text: string;
}

export interface WrittenJob {
  line: number;
  jobCode: string;
  flightNo?: string;
  aircraftType?: string;
  from?: string;
  to?: string;
  start: TimeCell;
  end: TimeCell;
  deadhead: boolean;
}

export interface WrittenDuty {
  line: number;
  rowDate: string;
  dutyCode: string;
  tripId?: string;
  /** Where a duty with no jobs takes place, if the row says. */
  airport?: string;
  report?: TimeCell;
  release?: TimeCell;
  passportRequired: boolean;
  mealProvided: boolean;
  jobs: WrittenJob[];
}

/** What the server knows, which a file's words are checked against. */
export interface Airline {
  crew: CrewRecord[];
  codes: CodeDefinition[];
  zones: AirportZones;
}

type RowOptions = Airline & { dateOrder?: DateOrder };

/** A month's file repeats the same few dates, times and codes many thousands of times. */
function remembered<Result>(read: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string) => results.get(text) ?? (results.set(text, read(text)).get(text) as Result);
}

function createReaders({ rows }: Table<RosterColumn>, options: RowOptions, problems: Problems) {
  const firstLines = new Map<string, number>();
  for (const row of rows) {
    const text = tidy(row.cell('date'));
    if (text && !DITTO.test(text) && !firstLines.has(text)) firstLines.set(text, row.line);
  }
  const order = options.dateOrder ?? settleDateOrder(firstLines, problems);
  const date = remembered((text) => readDate(text, order));
  const dropsZeros = rows.some((row) => TIME_COLUMNS.some((column) => isBareDigits(tidy(row.cell(column)))));
  const findPerson = accountFinder(options.crew);
  const definedCodes = new Map(options.codes.map(({ code }) => [foldForSearch(code), code]));
  const exactCodes = new Set(options.codes.map(({ code }) => code));

  return {
    date,
    person: remembered((text) => {
      const person = findPerson(text);
      if (!person) throw new Refusal('is not on the server. Add the person first, with "crewsched crew load"');
      return person;
    }),
    time: remembered((text) => readTime(text, { readDate: date, dropsZeros })),
    code: remembered(
      (text) =>
        (exactCodes.has(text) ? text : definedCodes.get(foldForSearch(text))) ?? readWith(JobInput.shape.jobCode, text),
    ),
    trip: remembered((text) => readWith(DayInput.shape.tripId.unwrap().unwrap(), text)),
    flight: remembered((text) =>
      readWith(JobInput.shape.flightNo.unwrap().unwrap(), normalizeIdentifier(text).replaceAll(' ', '')),
    ),
    aircraft: remembered((text) => readWith(JobInput.shape.aircraftType.unwrap().unwrap(), text)),
    airport: remembered((text) => readAirport(text, options.zones)),
  };
}
type Readers = ReturnType<typeof createReaders>;

/** One row as a duty of at most one job. */
function readRow(row: TableRow<RosterColumn>, readers: Readers, rowDate: string, dutyCode: string): WrittenDuty {
  const { line } = row;
  const read = cellReader(row);
  const time = (column: RosterColumn) =>
    read(column, (text): TimeCell => ({ ...readers.time(text), line, column, text }));
  const [from, to] = [read('from', readers.airport), read('to', readers.airport)];
  const [start, end] = [time('start'), time('end')];
  const flightNo = read('flight', readers.flight);
  const jobCode = read('job', readers.code) ?? (flightNo ? 'FLT' : dutyCode);
  const aircraftType = read('aircraft', readers.aircraft);
  const deadhead = read('deadhead', (text) => /^(dhd?|d\/h|便乗)$/i.test(text) || readYesNo(text)) ?? false;

  const jobs: WrittenJob[] = [];
  if (flightNo || start || end || deadhead || jobCode !== dutyCode || (to && to !== from)) {
    const missing = Object.entries({ ...(flightNo && { from, to }), start, end }).filter(([, value]) => !value);
    if (!start || !end || missing.length > 0) {
      throw new Refusal(
        `${flightNo ? `flight ${flightNo}` : `job ${jobCode}`} has no ${missing.map(([name]) => `"${name}"`).join(' or ')}`,
      );
    }
    jobs.push({ line, jobCode, flightNo, aircraftType, from, to, start, end, deadhead });
  }
  return {
    line,
    rowDate,
    dutyCode,
    tripId: read('trip', readers.trip),
    airport: from,
    report: time('report'),
    release: time('release'),
    passportRequired: read('passport', readYesNo) ?? false,
    mealProvided: read('meal', readYesNo) ?? false,
    jobs,
  };
}

const differ = (a?: TimeCell, b?: TimeCell) => a && b && a.minutes !== b.minutes;

/** Abroad, two duties can share a local date and still fall on two JST dates. A new report or code starts the second. */
const continues = (duty: WrittenDuty, row: WrittenDuty) =>
  duty.dutyCode === row.dutyCode && !differ(duty.report, row.report);

function extend(duty: WrittenDuty, row: WrittenDuty) {
  if (duty.tripId && row.tripId && duty.tripId !== row.tripId) {
    throw new Refusal(
      `trip ${quote(row.tripId)} differs from ${quote(duty.tripId)}, given for the same duty on line ${duty.line}`,
    );
  }
  if (differ(duty.release, row.release)) {
    throw new Refusal(`release differs from the one given for the same duty on line ${duty.release?.line}`);
  }
  duty.tripId ??= row.tripId;
  duty.report ??= row.report;
  duty.release ??= row.release;
  duty.passportRequired ||= row.passportRequired;
  duty.mealProvided ||= row.mealProvided;
  duty.jobs.push(...row.jobs);
}

/** Reads a column in which a blank continues the row above. It gives undefined while the cell above stands refused. */
function continuing<Value>(column: RosterColumn, read: (text: string) => Value, problems: Problems) {
  let above: { value?: Value } | undefined;
  return ({ line, cell }: TableRow<RosterColumn>) => {
    const text = tidy(cell(column));
    if (text && !DITTO.test(text)) above = { value: problems.attempt(line, () => inCell(line, column, text, read)) };
    else if (!above) problems.add(line, `${column} is blank, and there is no row above to continue`);
    return (above ??= {}).value;
  };
}

export function readDuties(table: Table<RosterColumn>, options: RowOptions, problems: Problems) {
  const readers = createReaders(table, options, problems);
  const personOf = continuing('account', readers.person, problems);
  const dateOf = continuing('date', readers.date, problems);
  const dutyCodeOf = continuing('duty', readers.code, problems);
  const byPerson = new Map<CrewRecord, WrittenDuty[]>();
  const latestOnDate = new Map<string, WrittenDuty>();
  const refusedDates = new Set<string>();

  for (const row of table.rows) {
    const [person, date, dutyCode] = [personOf(row), dateOf(row), dutyCodeOf(row)];
    if (!person || !date || !dutyCode) continue;
    const read = problems.attempt(row.line, () => readRow(row, readers, date, dutyCode));
    const earlier = latestOnDate.get(date + person.id);
    if (!read) {
      refusedDates.add(date + person.id);
    } else if (earlier && continues(earlier, read)) {
      problems.attempt(row.line, () => extend(earlier, read));
    } else {
      latestOnDate.set(date + person.id, read);
      const duties = byPerson.get(person) ?? [];
      byPerson.set(person, duties);
      duties.push(read);
    }
  }
  // A duty that lacks a refused row would only give misleading problems of its own.
  return [...byPerson].map(([person, duties]) => ({
    person,
    duties: duties.filter(({ rowDate }) => !refusedDates.has(rowDate + person.id)),
  }));
}
