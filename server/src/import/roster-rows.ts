// Reads the cells of a roster file, and gathers its rows into duties. Times are still as they were written.
import {
  MAX_JOBS_PER_DAY,
  foldForSearch,
  normalizeIdentifier,
  type CodeDefinition,
  type CrewRecord,
} from '@crewsched/core';
import { JobInput, DayInput } from '@crewsched/core/contract';
import { accountFinder } from './accounts';
import type { AirportZones } from '../zones/airports';
import { cellReader, readAirport, readWith, readYesNo, tidy } from './cells';
import { ACCOUNT_HEADINGS } from './crew-list';
import { readDate, settleDateOrder, type DateOrder } from './dates';
import { Refusal, inCell, quote, type Problems } from './problems';
import type { Table, TableRow, TableShape } from './table';
import { hasDroppedZeros, readTime, type WrittenTime } from './times';

const COLUMNS = {
  account: ACCOUNT_HEADINGS,
  date: ['duty date', '日付', '年月日', '勤務日'],
  duty: ['duty code', '勤務', '勤務コード', '勤務区分'],
  trip: ['trip id', 'trip no', 'pairing', 'トリップ', 'パターン', 'パターン番号'],
  report: [
    'report time',
    'rpt',
    'show up',
    'check in',
    'sign on',
    '出頭',
    '出頭時刻',
    '出頭時間',
    '出社',
    '出社時刻',
    'ショーアップ',
  ],
  job: ['job code', '業務', '業務コード', 'ジョブ', 'ジョブコード'],
  flight: ['flight no', 'flight number', 'flt', 'flt no', '便', '便名', '便番号'],
  aircraft: ['aircraft type', '機種', '機材'],
  from: ['origin', 'dep airport', 'departure airport', '出発地', '出発空港', '発地'],
  start: ['start time', 'std', 'dep time', 'departure time', '開始', '開始時刻', '出発時刻', '出発時間'],
  to: ['destination', 'arr airport', 'arrival airport', '到着地', '到着空港', '着地'],
  end: ['end time', 'sta', 'arr time', 'arrival time', '終了', '終了時刻', '到着時刻', '到着時間'],
  release: [
    'release time',
    'rls',
    'check out',
    'sign off',
    '解放',
    '解放時刻',
    '退勤',
    '退勤時刻',
    '退社',
    '退社時刻',
    '勤務終了',
  ],
  deadhead: ['dh', '便乗', 'デッドヘッド'],
  passport: ['passport required', 'パスポート', '旅券'],
  meal: ['meal provided', 'meals', '食事', 'ミール', '機内食'],
  zone: ['tz', 'time zone', 'タイムゾーン'],
};
export type RosterColumn = keyof typeof COLUMNS;
export const ROSTER_TABLE: TableShape<RosterColumn> = { columns: COLUMNS, required: ['account', 'date', 'duty'] };

export const TIME_COLUMNS = ['report', 'start', 'end', 'release'] as const;
const FLIGHT_JOB_CODE = 'FLT';
const DEADHEAD = /^(dhd?|d\/h|便乗)$/i;
const DITTO = /^(〃|′′|同上|")$/;

export interface TimeCell {
  time: WrittenTime;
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

/** A month's file repeats the same few dates, times and codes many thousands of times. */
function remembered<Result>(read: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string) => results.get(text) ?? (results.set(text, read(text)).get(text) as Result);
}

function readFlightNo(tidied: string): string {
  const flightNo = normalizeIdentifier(tidied).replace(/ |便$/g, '');
  if (!/^[A-Z0-9-]*\d[A-Z0-9-]*$/.test(flightNo)) throw new Refusal('is not one flight number, such as CS053');
  return readWith(JobInput.shape.flightNo.unwrap().unwrap(), flightNo);
}

function createReaders(
  { rows }: Table<RosterColumn>,
  airline: Airline,
  dateOrder: DateOrder | undefined,
  problems: Problems,
) {
  const firstLines = new Map<string, number>();
  const writtenTimes = new Set<string>();
  for (const row of rows) {
    for (const column of TIME_COLUMNS) writtenTimes.add(row.cell(column));
    const text = tidy(row.cell('date'));
    if (text && !DITTO.test(text) && !firstLines.has(text)) firstLines.set(text, row.line);
  }
  const order = dateOrder ?? settleDateOrder(firstLines, problems);
  const date = remembered((text) => readDate(text, order));
  const dropsZeros = hasDroppedZeros([...writtenTimes].map(tidy));
  const findPerson = accountFinder(airline.crew);
  const definedCodes = new Map(airline.codes.map(({ code }) => [foldForSearch(code), code]));
  const exactCodes = new Set(airline.codes.map(({ code }) => code));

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
    flight: remembered(readFlightNo),
    aircraft: remembered((text) => readWith(JobInput.shape.aircraftType.unwrap().unwrap(), text)),
    airport: remembered((text) => readAirport(text, airline.zones)),
  };
}
type Readers = ReturnType<typeof createReaders>;

/** One row as a duty of at most one job. */
function readRow(row: TableRow<RosterColumn>, readers: Readers, rowDate: string, dutyCode: string): WrittenDuty {
  const { line } = row;
  const read = cellReader(row);
  const time = (column: RosterColumn) =>
    read(column, (text): TimeCell => ({ time: readers.time(text), line, column, text }));
  const [from, to] = [read('from', readers.airport), read('to', readers.airport)];
  const [start, end] = [time('start'), time('end')];
  const flightNo = read('flight', readers.flight);
  const jobCode = read('job', readers.code) ?? (flightNo ? FLIGHT_JOB_CODE : dutyCode);
  const aircraftType = read('aircraft', readers.aircraft);
  const deadhead = read('deadhead', (text) => DEADHEAD.test(text) || readYesNo(text)) ?? DEADHEAD.test(jobCode);

  if (jobCode === FLIGHT_JOB_CODE && !flightNo && to !== from) throw new Refusal(`job ${jobCode} has no "flight"`);

  let jobs: WrittenJob[] = [];
  if (flightNo || start || end || deadhead || jobCode !== dutyCode || (to && to !== from)) {
    if (!start || !end || (flightNo && !(from && to))) {
      const missing = Object.entries({ ...(flightNo && { from, to }), start, end }).filter(([, value]) => !value);
      throw new Refusal(
        `${flightNo ? `flight ${flightNo}` : `job ${jobCode}`} has no ${missing.map(([name]) => `"${name}"`).join(' or ')}`,
      );
    }
    jobs = [{ line, jobCode, flightNo, aircraftType, from, to, start, end, deadhead }];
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

const differ = (a?: TimeCell, b?: TimeCell) =>
  a !== undefined && b !== undefined && (a.time.minutes !== b.time.minutes || a.time.dayShift !== b.time.dayShift);

/** Two duties can share a local or UTC date, and fall on two JST dates. A new code, report or release starts the second. */
function continues(duty: WrittenDuty, row: WrittenDuty): boolean {
  const reportsAfterJobs = row.report && !duty.report && duty.jobs.length > 0;
  const hasOwnTimes = differ(duty.report, row.report) || differ(duty.release, row.release) || reportsAfterJobs;
  return duty.dutyCode === row.dutyCode && !hasOwnTimes;
}

const isRepeat = (a: WrittenJob, b: WrittenJob) =>
  a.start.text === b.start.text && a.from === b.from && a.flightNo === b.flightNo && a.jobCode === b.jobCode;

function extend(duty: WrittenDuty, row: WrittenDuty) {
  if (duty.tripId && row.tripId && duty.tripId !== row.tripId) {
    throw new Refusal(
      `trip ${quote(row.tripId)} differs from ${quote(duty.tripId)}, given for the same duty on line ${duty.line}`,
    );
  }
  const twin = duty.jobs.find((job) => row.jobs.some((added) => isRepeat(job, added)));
  // After a long flight, the same clock times on the next day would pass for a second one.
  if (twin) throw new Refusal(`repeats the job on line ${twin.line}`);
  if (duty.jobs.length + row.jobs.length > MAX_JOBS_PER_DAY) {
    throw new Refusal(`the duty that starts on line ${duty.line} has over ${MAX_JOBS_PER_DAY} jobs`);
  }
  duty.tripId ??= row.tripId;
  duty.report ??= row.report;
  duty.release ??= row.release;
  duty.passportRequired ||= row.passportRequired;
  duty.mealProvided ||= row.mealProvided;
  duty.jobs = duty.jobs.concat(row.jobs);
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

export function readDuties(
  table: Table<RosterColumn>,
  airline: Airline,
  dateOrder: DateOrder | undefined,
  problems: Problems,
) {
  const readers = createReaders(table, airline, dateOrder, problems);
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
