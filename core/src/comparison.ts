import { differingDayFields, type DayField, type JobField } from './content';
import { inSameCity, type RosterContext } from './context';
import type { DutyDay } from './contract';
import { datesIn } from './dates';
import { changeCovers, daysByDate, rangeOf, withChanges, type ChangeContent } from './days';
import { boundsOf, restBetween, type Duty } from './duty';
import { groupBy } from './lists';
import { pairDuties, pairJobs, type DatedJob, type JobPair, type Sides } from './pairing';
import { buildTimeline, type DateFacts } from './timeline';
import { whereaboutsOf, type Stay, type Whereabouts } from './whereabouts';

export interface JobRow extends Partial<Sides<DatedJob>> {
  /** A job that moved has a row in both of its duties, each holding both sides. */
  kind: 'same' | 'changed' | 'added' | 'removed' | 'moved';
  fields: JobField[];
}

/** A duty or free day, beside what stands in its place on the same date. */
export interface DutyComparison extends Partial<Sides<DutyDay>> {
  /** The date on which `before` is carried on, and that from which `after` comes, where that is another. */
  movedTo?: string;
  movedFrom?: string;
  fields: DayField[];
  rows: JobRow[];
}

export interface DateComparison {
  date: string;
  /** Empty for a date that is blank on both sides, and differs only in where the person is. */
  duties: DutyComparison[];
  facts: Partial<Sides<DateFacts>>;
  /** The minutes before the date's first duty. */
  rest: Partial<Sides<number>>;
  differs: boolean;
}

export interface Comparison {
  change: ChangeContent;
  dates: DateComparison[];
  whereabouts: Sides<Whereabouts>;
  duties: { pairs: Sides<Duty>[]; removed: Duty[]; added: Duty[] };
  jobs: { pairs: JobPair[]; removed: DatedJob[]; added: DatedJob[] };
}

export const SIDES = ['before', 'after'] as const;
export type Side = (typeof SIDES)[number];

export const onBothSides = <Item>(make: (side: Side) => Item): Sides<Item> => ({
  before: make('before'),
  after: make('after'),
});

export const whereaboutsAround = (change: ChangeContent, roster: DutyDay[], context: RosterContext) =>
  onBothSides((side) => whereaboutsOf(withChanges(roster, [{ ...change, after: change[side] }]), context));

export const isAltered = ({ fields, rows }: DutyComparison) =>
  fields.length > 0 || rows.some(({ kind }) => kind !== 'same');

export const staysDiffer = (a: Stay | undefined, b: Stay | undefined, context: RosterContext) =>
  a && b ? !inSameCity(a.airport, b.airport, context) : a !== b;

/** In time order, except that between two rows on both sides, what goes comes before what replaces it. */
function inReadingOrder(rows: JobRow[], days: Partial<Sides<DutyDay>>): JobRow[] {
  const isHere = (row: JobRow, side: Side) => days[side] !== undefined && row[side]?.day === days[side];
  const startOf = (row: JobRow) => (isHere(row, 'after') ? row.after : row.before)?.startMs ?? 0;
  const ordered: JobRow[] = [];
  const arriving: JobRow[] = [];
  for (const row of rows.sort((a, b) => startOf(a) - startOf(b))) {
    if (!isHere(row, 'before')) arriving.push(row);
    else if (!isHere(row, 'after')) ordered.push(row);
    else ordered.push(...arriving.splice(0), row);
  }
  return ordered.concat(arriving);
}

/** Sets one date's days beside each other. A free day stands beside the first day that has nothing else beside it. */
function placeSideBySide(days: Sides<DutyDay[]>, counterparts: Sides<Map<DutyDay, DutyDay | undefined>>) {
  const isFree = (side: Side) => (day: DutyDay) => !counterparts[side].has(day);
  const lines: Omit<DutyComparison, 'fields' | 'rows'>[] = [];
  for (const before of days.before.filter((day) => counterparts.before.has(day))) {
    const after = counterparts.before.get(before);
    lines.push(after?.date === before.date ? { before, after } : { before, movedTo: after?.date });
  }
  for (const after of days.after.filter((day) => counterparts.after.has(day))) {
    const movedFrom = counterparts.after.get(after)?.date;
    if (movedFrom !== after.date) lines.push({ after, movedFrom });
  }
  const startOf = ({ before, after }: Partial<Sides<DutyDay>>) =>
    boundsOf(after ?? before ?? { jobs: [] })?.startMs ?? 0;
  // At one start, what goes comes before what takes its place.
  lines.sort((a, b) => startOf(a) - startOf(b) || Number(!b.after) - Number(!a.after));

  for (const side of SIDES) {
    for (const day of days[side].filter(isFree(side))) {
      const line = lines.find((candidate) => !candidate[side]);
      if (line) line[side] = day;
      else lines.push({ [side]: day });
    }
  }
  return lines;
}

function restsByDate({ duties }: Whereabouts): Map<string, number | undefined> {
  const rests = new Map<string, number | undefined>();
  for (const [index, duty] of duties.entries()) {
    const earlier = duties[index - 1];
    if (!rests.has(duty.day.date)) rests.set(duty.day.date, earlier && restBetween(earlier, duty));
  }
  return rests;
}

/** Instants are compared, so zones play no part. `roster` supplies the days around the change. */
export function compareChange(change: ChangeContent, roster: DutyDay[], context: RosterContext): Comparison {
  const whereabouts = whereaboutsAround(change, roster, context);
  const duties = onBothSides((side) => whereabouts[side].duties.filter(({ day }) => changeCovers(change, day.date)));
  const jobs = pairJobs(change);
  const pairs = pairDuties(duties, jobs.pairs);
  const counterparts = onBothSides(
    (side) => new Map<DutyDay, DutyDay | undefined>(duties[side].map(({ day }) => [day, undefined])),
  );
  for (const { before, after } of pairs) {
    counterparts.before.set(before.day, after.day);
    counterparts.after.set(after.day, before.day);
  }

  const allRows: JobRow[] = [
    ...jobs.pairs.map((pair): JobRow => ({ kind: pair.fields.length ? 'changed' : 'same', ...pair })),
    ...jobs.removed.map((before): JobRow => ({ kind: 'removed', before, fields: [] })),
    ...jobs.added.map((after): JobRow => ({ kind: 'added', after, fields: [] })),
  ];
  const rowsByDay = onBothSides((side) => groupBy(allRows, (row) => row[side]?.day));
  function rowsOf(line: Partial<Sides<DutyDay>>): JobRow[] {
    const rows = new Set(SIDES.flatMap((side) => (line[side] && rowsByDay[side].get(line[side])) ?? []));
    const hasMoved = (row: JobRow) => SIDES.some((side) => row[side] && row[side].day !== line[side]);
    return inReadingOrder(
      [...rows].map((row) => (hasMoved(row) ? { ...row, kind: 'moved' } : row)),
      line,
    );
  }

  const days = onBothSides((side) => daysByDate(change[side]));
  const timelines = onBothSides((side) => buildTimeline(whereabouts[side], rangeOf(change)));
  const rests = onBothSides((side) => restsByDate(whereabouts[side]));
  const dates = datesIn(rangeOf(change)).map((date): DateComparison => {
    const facts = onBothSides((side) => timelines[side].get(date));
    const compared = placeSideBySide(
      onBothSides((side) => days[side].get(date) ?? []),
      counterparts,
    ).map((line) => ({
      ...line,
      fields: differingDayFields(line.before, line.after),
      rows: rowsOf(line),
    }));
    const differs = compared.some(isAltered) || staysDiffer(facts.before?.stay, facts.after?.stay, context);
    return { date, duties: compared, facts, rest: onBothSides((side) => rests[side].get(date)), differs };
  });

  const unpaired = onBothSides((side) => duties[side].filter(({ day }) => !counterparts[side].get(day)));
  return {
    change,
    dates: dates.filter((date) => date.duties.length > 0 || date.differs),
    whereabouts,
    duties: { pairs, removed: unpaired.before, added: unpaired.after },
    jobs,
  };
}
