import type { DateRange } from '@crewsched/core';
import type { DateOrder } from './dates';
import { toPersonRoster, type PersonRoster } from './person-roster';
import { Problems, Refusal, quote } from './problems';
import { TIME_COLUMNS, readDuties, type Airline, type RosterColumn } from './roster-rows';
import type { Table } from './table';

export type TimeBasis = 'local' | 'utc' | 'jst';

export interface RosterFileOptions extends Partial<DateRange> {
  times: TimeBasis;
  dateOrder?: DateOrder;
}

const FIXED_ZONES = { local: undefined, utc: 'UTC', jst: 'Asia/Tokyo' };
const BASIS_WORDS: Record<TimeBasis, RegExp> = {
  utc: /utc|gmt|zulu|\(z\)|世界時/i,
  jst: /jst|japan|日本時/i,
  local: /local|lcl|\(l\)|現地/i,
};

/** A heading such as "Start (UTC)" must not be read as local time. */
function checkHeadings({ headings, headerLine }: Table<RosterColumn>, times: TimeBasis, problems: Problems) {
  for (const heading of TIME_COLUMNS.map((column) => headings[column] ?? '')) {
    const [stated] = Object.entries(BASIS_WORDS).find(([, words]) => words.test(heading)) ?? [times];
    if (stated !== times)
      problems.add(
        headerLine,
        `the heading ${quote(heading)} needs --times ${stated}, but times are being read as ${times}`,
      );
  }
  problems.throwIfAny();
}

/** Every person's roster, or a refusal that lists every problem in the file. */
export function readRosters(table: Table<RosterColumn>, options: RosterFileOptions, airline: Airline): PersonRoster[] {
  const problems = new Problems();
  checkHeadings(table, options.times, problems);
  const rowOptions = { ...airline, dateOrder: options.dateOrder };
  const zoneAt = (airport: string) => FIXED_ZONES[options.times] ?? airline.zones.get(airport) ?? '';
  const rosters = readDuties(table, rowOptions, problems).flatMap(
    ({ person, duties }) => toPersonRoster(person, duties, options, zoneAt, problems) ?? [],
  );
  problems.throwIfAny();
  if (!rosters.some(({ days }) => days.length > 0))
    throw new Refusal('The file has no duties between --from and --to.');
  return rosters;
}
