import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvRow, hourImpacts, keptAsText, minutesIn, rollingTotals, statementOf, summarize, totalsFor } from '../src';
import { A, at, change, context, duty, feb, flight, ground, impactsOf, off } from './builders';

const clock = (minute) => `${Math.floor(minute / 60)}:${minute % 60}`;

const jobPlans = fc.record({
  kind: fc.constantFrom('FLIGHT', 'FLIGHT', 'FLIGHT', 'DEADHEAD', 'STANDBY', 'SIM'),
  wait: fc.integer({ min: 0, max: 90 }),
  length: fc.integer({ min: 20, max: 800 }),
  news: fc.constantFrom('none', 'none', 'cancelled', 'departed', 'arrived'),
  delay: fc.integer({ min: 0, max: 240 }),
  flown: fc.integer({ min: 20, max: 800 }),
});

/** A duty, and the minutes that it must count for. They are added up from the plan, with none of the product's code. */
function build(day, report, plans) {
  const minutes = { FLIGHT: 0, DUTY: 0, DEADHEAD: 0, STANDBY: 0, SIM: 0 };
  let free = report;
  let lastArrival = 0;
  const jobs = plans.map(({ kind, wait, length, news, delay, flown }) => {
    const start = free + wait;
    free = start + length;
    if (kind === 'STANDBY' || kind === 'SIM') {
      minutes[kind] += length;
      return ground(day, `${kind === 'SIM' ? kind : 'SBY'} HND ${clock(start)} ${clock(free)}`);
    }
    minutes[kind] += { cancelled: 0, arrived: flown }[news] ?? length;
    if (news === 'arrived') lastArrival = Math.max(lastArrival, start + delay + flown);
    const status = {
      cancelled: { cancelled: true },
      departed: { atdUtc: at(day, clock(start + delay)), etaUtc: at(day, clock(start + delay + flown)) },
      arrived: { atdUtc: at(day, clock(start + delay)), ataUtc: at(day, clock(start + delay + flown)) },
    }[news];
    return flight(day, `CS1 HND ${clock(start)} JFK ${clock(free)}`, { deadhead: kind === 'DEADHEAD', status });
  });
  minutes.DUTY = Math.max(free + 30, lastArrival) - report;
  return { minutes, day: duty(day, jobs, { reportUtc: at(day, clock(report)) }) };
}

const dutiesBetween = (min, max, maxLength) =>
  fc.array(
    fc
      .tuple(fc.noBias(fc.integer({ min, max })), fc.nat(1439), fc.array(jobPlans, { minLength: 1, maxLength: 3 }))
      .map((parts) => build(...parts)),
    { maxLength, size: 'max' },
  );

// The rosters cross two new years and 29 February 2028.
const rosters = dutiesBetween(-60, 430, 60);
const windows = fc.oneof(
  fc.record({ days: fc.constantFrom(1, 7, 28, 90, 365, 366) }),
  fc.record({ months: fc.integer({ min: 1, max: 12 }) }),
);
const measures = fc.constantFrom('FLIGHT', 'DUTY');

const ordinal = (date, { days }) =>
  days ? Date.parse(date) / 86_400_000 : Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

function bruteForce(duties, measure, window, lastDate) {
  let total = 0;
  for (const { day, minutes } of duties) {
    const age = ordinal(lastDate, window) - ordinal(day.date, window);
    if (age >= 0 && age < (window.days ?? window.months)) total += minutes[measure];
  }
  return total;
}

/** Every date, or every month's last, from one day of February's count to another. */
const lastDates = (from, to, { days }) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index)
    .filter((day) => days || feb(day + 1).endsWith('-01'))
    .map(feb);

const daysOf = (duties) => duties.map(({ day }) => day);

test('rolling totals agree with a brute-force count', () => {
  fc.assert(
    fc.property(rosters, measures, windows, fc.integer({ min: -70, max: 420 }), (duties, measure, window, first) => {
      const ends = { from: feb(first), to: '2028-03-31' };
      const totals = rollingTotals(statementOf(daysOf(duties), context), measure, window, ends);
      expect(totals.map(({ to, minutes }) => [to, minutes])).toEqual(
        lastDates(first, 425, window).map((to) => [to, bruteForce(duties, measure, window, to)]),
      );
    }),
    { seed: 14, numRuns: 80 },
  );
});

test("a month's statement adds up to its totals, with deadhead and standby apart", () => {
  fc.assert(
    fc.property(dutiesBetween(1, 28, 20), (duties) => {
      const entries = statementOf(daysOf(duties), context);
      const expected = (category) => bruteForce(duties, category, { months: 1 }, feb(28));
      for (const category of ['FLIGHT', 'DUTY', 'DEADHEAD', 'STANDBY'] as const) {
        expect(minutesIn(entries, category)).toBe(expected(category));
      }
      expect(totalsFor({ from: feb(1), to: feb(28) }, daysOf(duties), context)).toMatchObject({
        flightMin: expected('FLIGHT'),
        dutyMin: expected('DUTY'),
      });
    }),
    { seed: 14 },
  );
});

const impactsOn = (limit, roster, proposed, others = []) =>
  hourImpacts(
    proposed,
    { entries: statementOf(roster, context), limits: [limit], isCounted: () => true },
    others,
    context,
  );

test('a change speaks of the highest window that it raises, exactly when that is at 90% or more', () => {
  const outcomes = new Set();
  const maximums = fc.integer({ min: 1000, max: 12_000 });
  fc.assert(
    fc.property(
      rosters,
      dutiesBetween(20, 40, 4),
      measures,
      windows,
      maximums,
      (held, sent, measure, window, maxMin) => {
        const kept = held.filter(({ day }) => day.date < feb(20) || day.date > feb(40));
        const raised = lastDates(1, 430, window)
          .map((to) => ({
            range: { to },
            before: bruteForce(held, measure, window, to),
            after: bruteForce([...kept, ...sent], measure, window, to),
          }))
          .filter(({ before, after }) => after > before && after * 10 >= maxMin * 9)
          .sort((a, b) => b.after - a.after);
        const proposed = change([], daysOf(sent), { fromDate: feb(20), toDate: feb(40) });
        expect(impactsOn({ measure, ...window, maxMin }, daysOf(held), proposed)).toMatchObject(raised.slice(0, 1));
        outcomes.add(raised.length > 0);
      },
    ),
    { seed: 14, numRuns: 60 },
  );
  expect(outcomes.size).toBe(2);
});

test('two pending changes that only together reach 90% say so, in a line that never leads or folds', () => {
  const [first, second] = [10, 12].map((day) => change([off(day)], [duty(day, [A])]));
  const impacts = impactsOn({ measure: 'FLIGHT', days: 7, maxMin: 200 }, [], first, [second]);
  expect(impacts).toMatchObject([{ before: 95, after: 190, level: 'warning', needsOthers: true }]);

  const [over] = impactsOn({ measure: 'FLIGHT', days: 7, maxMin: 94 }, [], first);
  expect(over).toMatchObject({ level: 'over' });
  expect(summarize([over], 0).lead).toBeUndefined();
  expect(summarize([...impactsOf(first.before, first.after), over], 0).neverFolded).toContain(over);
});

test('a standby with only a report and a release counts as standby', () => {
  const day = duty(3, [], { dutyCode: 'SBY', reportUtc: at(3, '06:00'), releaseUtc: at(3, '14:00') });
  expect(statementOf([day], context).map(({ category, minutes }) => [category, minutes])).toEqual([
    ['DUTY', 480],
    ['STANDBY', 480],
  ]);
});

test('a spreadsheet takes no text for a formula, a number or a date', () => {
  const cell = (text) => csvRow([keptAsText(text)]);
  for (const text of ['=A1', '+1', '-1', '@x', '＝1', '0012', '6E123', '1-2', '3/4', '10:30', 'MAR1', 'TRUE', '１２']) {
    expect(cell(text)).toBe(`'${text}`);
  }
  for (const text of ['CS053', '7G21', 'のぞみ12', 'HND', '']) expect(cell(text)).toBe(text);
  expect(cell('a\r=b')).toBe('"a\r=b"');
});
