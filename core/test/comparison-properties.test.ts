import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SIDES, compareChange, datesAlteredBy, leadOf, reviewChange, type DutyDay } from '../src';
import { context, duty, epoch, feb, flight, off } from './builders';
import { irregularChanges } from './irregular';

// Few values, so that ties and near-matches are common.
const jobsAt = (...hours: number[]) =>
  fc.array(
    fc.tuple(
      fc.constantFrom('CS1', 'CS2', 'CS3'),
      fc.constantFrom('HND', 'CTS'),
      fc.constantFrom(...hours),
      fc.boolean(),
      fc.boolean(),
    ),
    { maxLength: 3 },
  );

const toJob = (day: number, [number, from, hour, deadhead, onGround]: any) =>
  flight(day, `${number} ${from} ${hour}:00 FUK ${hour + 1}:00`, {
    deadhead,
    ...(onGround && { flightId: null, flightNo: null }),
  });

function daysOn(day: number, duties: unknown[][]) {
  const worked = duties.filter((jobs) => jobs.length > 0);
  return worked.length
    ? worked.map((jobs) =>
        duty(
          day,
          jobs.map((job) => toJob(day, job)),
        ),
      )
    : [off(day)];
}

const oneDuty = fc.tuple(jobsAt(1, 9, 10, 11, 23));
const severalDuties = fc.tuple(jobsAt(1, 2), jobsAt(9, 10, 11), jobsAt(19, 23));
const crowdedRosters = fc
  .uniqueArray(fc.tuple(fc.integer({ min: 10, max: 13 }), fc.oneof(oneDuty, severalDuties)), {
    selector: ([day]) => day,
  })
  .map((dates) => dates.flatMap(([day, duties]) => daysOn(day, duties)));

function changeOf(before: DutyDay[], after: DutyDay[]) {
  const dates = [...before, ...after].map(({ date }) => date).sort();
  return { fromDate: dates[0] ?? feb(10), toDate: dates.at(-1) ?? feb(10), before, after };
}

const compared = (before, after) => compareChange(changeOf(before, after), [], context).dates;
const outline = (before, after, rename = {}) =>
  compared(before, after).flatMap(({ date, duties }) =>
    duties.flatMap(({ rows }) => rows.map((row) => `${date} ${rename[row.kind] ?? row.kind} ${row.fields}`)),
  );
const reversed = (days) => days.map((day) => ({ ...day, jobs: day.jobs.toReversed() })).toReversed();

describe.each([
  ['unrelated rosters full of ties', fc.tuple(crowdedRosters, crowdedRosters), 200],
  ['irregular changes', irregularChanges.map(({ change }) => [change.before, change.after]), 100],
])('%s', (_kind, sides, numRuns) => {
  const samples = fc.sample(sides, { seed: 4, numRuns });

  test('a roster against itself has no difference', () => {
    for (const [days] of samples) {
      const { dates, impacts } = reviewChange(changeOf(days, structuredClone(days).reverse()), [], [], context);
      expect([dates.filter((date) => date.differs), impacts]).toEqual([[], []]);
      expect(outline(days, reversed(days)).filter((row) => !row.endsWith('same '))).toEqual([]);
    }
  });

  test('swapping the sides swaps added and removed', () => {
    for (const [a, b] of samples)
      expect(outline(b, a, { added: 'removed', removed: 'added' }).sort()).toEqual(outline(a, b).sort());
  });

  test('every duty and every job appears exactly once on its side', () => {
    const idsOf = (items) => items.map(({ id }) => id).sort();
    for (const [before, after] of samples) {
      const lines = compared(before, after).flatMap(({ duties }) => duties);
      for (const side of SIDES) {
        const days = { before, after }[side];
        const jobs = lines.flatMap((line) =>
          line.rows.flatMap((row) => (row[side] && row[side].day === line[side] ? row[side].job : [])),
        );
        expect(idsOf(lines.flatMap((line) => line[side] ?? []))).toEqual(idsOf(days));
        expect(idsOf(jobs)).toEqual(idsOf(days.flatMap((day) => day.jobs)));
      }
    }
  });

  test('input order does not matter', () => {
    for (const [a, b] of samples) expect(outline(reversed(a), reversed(b))).toEqual(outline(a, b));
  });

  test('every content difference is shown, and yields an impact that names its date, and a lead', () => {
    for (const [before, after] of samples) {
      const change = changeOf(before, after);
      const { dates, impacts } = reviewChange(change, [], [], context);
      const altered = datesAlteredBy(change);
      expect(dates.filter(({ differs }) => differs).map(({ date }) => date)).toEqual(expect.arrayContaining(altered));
      expect(impacts.flatMap((impact) => impact.dates)).toEqual(expect.arrayContaining(altered));
      expect(leadOf(impacts, epoch(1, '12:00')) !== undefined).toBe(altered.length > 0);
    }
  });
});
