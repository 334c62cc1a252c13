import { JST_OFFSET_MIN, type DateRange } from '@crewsched/core';
import { tidy } from './cells';
import type { DateOrder } from './dates';
import { memoized } from './memoized';
import { toPersonRoster, type PersonRoster } from './person-roster';
import { Problems, Refusal, quote } from './problems';
import { TIME_COLUMNS, type RosterColumn } from './roster-columns';
import { readRows, type ServerLists } from './roster-rows';
import type { Table } from './table';
import { freeCodeTest } from './whole-day';

export type TimeBasis = 'local' | 'utc' | 'jst';

export interface RosterFileOptions extends Partial<DateRange> {
  times: TimeBasis;
  dateOrder?: DateOrder;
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

/** Each person's roster in turn. None may be used before the last, after which a faulty file's problems are thrown. */
export function* readRosters(
  table: Table<RosterColumn>,
  options: RosterFileOptions,
  airline: ServerLists,
): Generator<PersonRoster> {
  const problems = new Problems();
  checkStatedBasis(table, options.times, problems);
  const rules = {
    wanted: options,
    findPlace: memoized(airline.findPlace),
    fixedOffsetMin: FIXED_OFFSETS[options.times],
    isFreeCode: memoized(freeCodeTest(airline.codes)),
  };
  let hasDuties = false;
  for (const { person, rows } of readRows(table, airline, options.dateOrder, problems)) {
    const roster = toPersonRoster(person, rows, rules, problems);
    if (!roster) continue;
    hasDuties ||= roster.duties.length > 0;
    yield roster;
  }
  problems.throwIfAny();
  if (!hasDuties) throw new Refusal('The file has no duties between --from and --to.');
}
