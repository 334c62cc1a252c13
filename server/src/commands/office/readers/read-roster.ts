import { JST_OFFSET_MIN, type DateRange } from '@crewsched/core';
import { setImmediate } from 'node:timers/promises';
import { apiChecker } from './api-rules';
import { tidy } from './cells';
import type { DateOrder } from './dates';
import { memoized } from './memoized';
import { isTimed, leavesRowDate, toPersonRoster, type PersonRoster } from './person-roster';
import { Problems, Refusal, quote } from './problems';
import { TIME_COLUMNS, type RosterColumn } from './roster-columns';
import { rowsByPerson, type ServerLists } from './roster-rows';
import type { Table } from './table';
import { freeCodeTest } from './whole-day';

export type TimeBasis = 'local' | 'utc' | 'jst';

export interface RosterFileOptions extends Partial<DateRange> {
  times: TimeBasis;
  dateOrder?: DateOrder;
}

/** How a file dates its rows. */
export interface RowDating {
  times: TimeBasis;
  /** Some duty reports on the day before its row's date, so a stored duty's row date cannot be told for sure. */
  countsBack: boolean;
  /** Some duty's JST date is not its row's. */
  leavesRowDates: boolean;
}

/** It is read again when it is sent, since everybody's at once would take hundreds of megabytes. */
export interface CheckedRoster extends DateRange {
  read(): PersonRoster | undefined;
}

export const FIXED_OFFSETS = { local: undefined, utc: 0, jst: JST_OFFSET_MIN };

const BASIS_WORDS: Record<TimeBasis, RegExp> = {
  utc: /utc|gmt|zulu|\(z\)|世界時/i,
  jst: /jst|japan (standard )?time|日本時/i,
  local: /local|lcl|\(l\)|現地/i,
};
/** In "Printed 10:00 JST", the zone is that of the printing. */
const STAMP = /\d:\d\d ?\(?(utc|gmt|jst)/gi;

/** A file that says it is in UTC, in its title, a heading, a footnote or a zone column, must not be read as local time. */
function checkStatedBasis(table: Table<RosterColumn>, times: TimeBasis, problems: Problems) {
  function check(line: number, written: string) {
    const text = tidy(written);
    const stated = Object.entries(BASIS_WORDS).flatMap(([basis, words]) =>
      words.test(text.replace(STAMP, '')) ? basis : [],
    );
    if (stated.length > 0 && !stated.includes(times)) {
      problems.add(line, `${quote(text)} needs --times ${stated[0]}, but times are being read as ${times}`);
    }
  }
  for (const { line, cells } of [...table.preamble, ...table.footer]) check(line, cells.join(' '));
  for (const column of TIME_COLUMNS) check(table.headerLine, table.headings[column] ?? '');
  for (const { line, cell } of table.headings.zone ? table.rows : []) {
    const zone = tidy(cell('zone'));
    if (zone && !BASIS_WORDS[times].test(zone)) {
      problems.add(line, `zone ${quote(zone)} is not ${times}. Set --times to local, utc or jst for the whole file`);
      break;
    }
  }
  problems.throwIfAny();
}

/** Checks the whole file, and lists every problem in it. */
export async function checkRosters(table: Table<RosterColumn>, options: RosterFileOptions, airline: ServerLists) {
  const problems = new Problems();
  checkStatedBasis(table, options.times, problems);
  const rules = {
    wanted: options,
    findPlace: memoized(airline.findPlace),
    fixedOffsetMin: FIXED_OFFSETS[options.times],
    isFreeCode: memoized(freeCodeTest(airline.codes)),
  };
  const checkAsApi = apiChecker(rules.findPlace, problems);
  const rosters: CheckedRoster[] = [];
  const dating: RowDating = { times: options.times, countsBack: false, leavesRowDates: false };
  let hasDuties = false;
  for (const rows of rowsByPerson(table, airline, options.dateOrder, problems)) {
    const read = () => toPersonRoster(rows.person, rows.read(), rules, problems);
    const roster = read();
    // Or a connection that the server closes meanwhile would go unnoticed, and be used for the next call.
    await setImmediate();
    if (!roster) continue;
    const { duties, from, to } = roster;
    checkAsApi(duties);
    hasDuties ||= duties.length > 0;
    dating.countsBack ||= duties.some((duty) => duty.countsBack && isTimed(duty));
    dating.leavesRowDates ||= duties.some(leavesRowDate);
    rosters.push({ from, to, read });
  }
  problems.throwIfAny();
  if (!hasDuties) throw new Refusal('The file has no duties between --from and --to.');
  return { rosters, dating };
}
