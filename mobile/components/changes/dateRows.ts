// The rows of one date's two columns, in order.
import {
  SIDES,
  onBothSides,
  staysDiffer,
  type DateComparison,
  type DayField,
  type DutyComparison,
  type JobRow,
  type RosterContext,
  type Sides,
  type Stay,
} from '@crewsched/core';
import type { TextField } from './fieldText';

export type DateRow = { duty: DutyComparison; differs: boolean } & (
  | { kind: 'head'; fields: TextField[] }
  | { kind: 'fields'; fields: TextField[] }
  | { kind: 'job'; row: JobRow }
  | { kind: 'stay'; stays: Sides<Stay | undefined>; cityDiffers: boolean }
);

/** How many jobs stand above a pick-up or report, since standby or a taxi can come first. */
const jobsAbove = ({ rows, ...days }: DutyComparison, field: 'pickupUtc' | 'reportUtc') =>
  1 +
  rows.findLastIndex((row) =>
    SIDES.some(
      (side) => row[side] && row[side].day === days[side] && row[side].startMs < Date.parse(row[side].day[field] ?? ''),
    ),
  );

function rowsOfDuty(duty: DutyComparison, { facts }: DateComparison, context: RosterContext): DateRow[] {
  const differs = (field: DayField) => duty.fields.includes(field);
  const callsUnder = (jobs: number) =>
    (['pickupUtc', 'reportUtc'] as const).filter((field) => jobsAbove(duty, field) === jobs);
  const fieldRow = (fields: TextField[]): DateRow[] =>
    fields.some((field) => SIDES.some((side) => duty[side]?.[field]))
      ? [{ kind: 'fields', duty, fields, differs: fields.some(differs) }]
      : [];
  const stays = onBothSides((side) => facts[side]?.duties?.[duty[side]?.id ?? '']?.stayAfter);
  const cityDiffers = staysDiffer(stays.before, stays.after, context);
  const stayRow: DateRow = { kind: 'stay', duty, stays, cityDiffers, differs: cityDiffers || differs('stay') };
  return [
    { kind: 'head', duty, fields: callsUnder(0), differs: differs('dutyCode') || callsUnder(0).some(differs) },
    ...duty.rows.flatMap((row, index): DateRow[] => [
      { kind: 'job', duty, row, differs: row.kind !== 'same' },
      ...fieldRow(callsUnder(index + 1)),
    ]),
    ...fieldRow(['releaseUtc', ...(['passportRequired', 'mealProvided', 'tripId'] as const).filter(differs)]),
    ...(stays.before || stayRow.differs ? [stayRow] : []),
    ...fieldRow(['note']),
  ];
}

export const rowsOf = (day: DateComparison, context: RosterContext) =>
  day.duties.flatMap((duty) => rowsOfDuty(duty, day, context));

/** How many unchanged rows come before the first that differs, and the jobs among them. */
export function leadInOf(dateRows: DateRow[]) {
  const rows = Math.max(
    dateRows.findIndex(({ differs }) => differs),
    0,
  );
  const jobs = dateRows.slice(0, rows).flatMap((item) => (item.kind === 'job' && item.row.after?.job) || []);
  return { rows, jobs };
}
