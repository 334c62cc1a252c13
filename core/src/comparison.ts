import { DAY_FIELDS, differingFields, type DayField, type JobField } from './content';
import type { DutyDay } from './contract';
import { pairJobs, type DatedJob } from './pairing';

export interface JobRow {
  kind: 'same' | 'changed' | 'added' | 'removed' | 'moved';
  /** A moved job has a row on both of its dates, each holding both sides. */
  before?: DatedJob;
  after?: DatedJob;
  fields: JobField[];
}

export interface DayComparison {
  date: string;
  before?: DutyDay;
  after?: DutyDay;
  fields: DayField[];
  rows: JobRow[];
  differs: boolean;
}

const BLANK_DAY: Record<DayField, unknown> = {
  dutyCode: null,
  tripId: null,
  reportUtc: null,
  releaseUtc: null,
  passportRequired: false,
  mealProvided: false,
};

/** In time order, except that between two rows on both sides, what goes comes before what replaces it. */
function inReadingOrder(rows: JobRow[], date: string): JobRow[] {
  const startOf = (row: JobRow) => (row.after?.date === date ? row.after : row.before)?.startMs ?? 0;
  const ordered: JobRow[] = [];
  const arriving: JobRow[] = [];
  for (const row of rows.sort((a, b) => startOf(a) - startOf(b))) {
    if (row.before?.date !== date) arriving.push(row);
    else if (row.after?.date !== date) ordered.push(row);
    else ordered.push(...arriving.splice(0), row);
  }
  return ordered.concat(arriving);
}

/** One entry, in date order, for each date that either side has. Instants are compared, so zones play no part. */
export function compareRosters(beforeDays: DutyDay[], afterDays: DutyDay[]): DayComparison[] {
  const befores = new Map(beforeDays.map((day) => [day.date, day]));
  const afters = new Map(afterDays.map((day) => [day.date, day]));
  const dates = [...new Set([...befores.keys(), ...afters.keys()])].sort();
  const rowsByDate = new Map(dates.map((date) => [date, [] as JobRow[]]));
  const place = (date: string, row: JobRow) => rowsByDate.get(date)?.push(row);

  const { pairs, removed, added } = pairJobs(beforeDays, afterDays);
  for (const pair of pairs) {
    const moved = pair.before.date !== pair.after.date;
    const row: JobRow = { kind: moved ? 'moved' : pair.fields.length ? 'changed' : 'same', ...pair };
    place(pair.before.date, row);
    if (moved) place(pair.after.date, row);
  }
  for (const before of removed) place(before.date, { kind: 'removed', before, fields: [] });
  for (const after of added) place(after.date, { kind: 'added', after, fields: [] });

  return [...rowsByDate].map(([date, rows]) => {
    const [before, after] = [befores.get(date), afters.get(date)];
    const fields = differingFields(DAY_FIELDS, before ?? BLANK_DAY, after ?? BLANK_DAY);
    const differs = fields.length > 0 || rows.some((row) => row.kind !== 'same');
    return { date, before, after, fields, rows: inReadingOrder(rows, date), differs };
  });
}
