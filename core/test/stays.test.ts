import { describe, expect, test } from 'vitest';
import { buildTimeline, monthRange, totalsFor, whereaboutsOf } from '../src';
import { A, B, at, bare, context, contextFor, duty, epoch, feb, ground, off, publishedThrough } from './builders';

const nights = (days, rules = context, month = '2027-02') => totalsFor(monthRange(month), days, rules).nightsAway;
const timelineOf = (days, rules = context) =>
  buildTimeline(whereaboutsOf(days, rules), { from: feb(1), to: '2027-03-31' });
const stayDates = (days, rules = context) =>
  [...timelineOf(days, rules)].flatMap(([date, { stay }]) => (stay ? date : [])).sort();
const stayAirports = (days, rules = context) => whereaboutsOf(days, rules).stays.map(({ airport }) => airport);

const TO_NEW_YORK = 'CS110 HND 10:20 JFK 23:00';
const FROM_NEW_YORK = 'CS109 JFK 02:00 HND 16:00';

test('a stay lasts to the end of the published range', () => {
  const days = [duty(26, [TO_NEW_YORK])];
  expect(stayDates(days, publishedThrough(28))).toEqual([feb(27), feb(28)]);
  expect(['2027-02', '2027-03'].map((month) => nights(days, publishedThrough(28), month))).toEqual([3, 0]);
});

test('a stay does not cross a gap in the published range', () => {
  const gapped = contextFor({
    publishedRanges: [
      { from: feb(1), to: feb(3) },
      { from: feb(10), to: feb(28) },
    ],
  });
  const days = [duty(2, [TO_NEW_YORK]), duty(12, [FROM_NEW_YORK])];
  expect([stayDates(days, gapped), nights(days, gapped)]).toEqual([[feb(3)], 2]);
});

test.each([
  ['a day off', off(3)],
  ['a duty with no jobs', duty(3, [], { dutyCode: 'TRN', reportUtc: at(3, '20:00'), releaseUtc: at(3, '26:00') })],
])('%s during a stay leaves one trip, with no trip id', (_kind, middle) => {
  const days = [duty(2, [TO_NEW_YORK]), middle, duty(5, [FROM_NEW_YORK])];
  expect([2, 3, 4, 5].map((day) => timelineOf(days).get(feb(day)).trip)).toMatchObject(
    [1, 2, 3, 4].map((day) => ({ day, length: 4 })),
  );
  expect([stayAirports(days), nights(days)]).toEqual([['JFK'], 3]);
});

test.each([
  ['ITM', 'KIX', ['ITM'], 1],
  ['NRT', 'NRT', [], 0],
  ['ITM', 'FUK', [], 1],
  ['ITM', 'NRT', [], 0],
])('in to %s and out of %s next morning: stays %j, nights %i', (landing, departure, stays, count) => {
  const days = [duty(10, [`CS1 HND 19:00 ${landing} 20:10`]), duty(11, [`CS2 ${departure} 08:00 HND 09:10`])];
  expect([stayAirports(days), nights(days)]).toEqual([stays, count]);
});

test('one duty that is abroad at midnight is a night away, and no stay', () => {
  const days = [duty(10, ['CS71 HND 20:00 ICN 22:30', 'CS72 ICN 25:30 HND 27:50'])];
  expect([stayAirports(days), nights(days)]).toEqual([[], 1]);
});

test('a midnight between the report and the departure is no night away', () => {
  const out = duty(6, ['CS106 HND 24:05 LAX 34:00'], { reportUtc: at(6, '22:35') });
  expect(nights([out, duty(9, ['CS105 LAX 17:00 HND 29:00'])])).toBe(3);
});

test('standby left running under a flight does not bring the person back', () => {
  const { at: positionAt } = whereaboutsOf([bare(10, [ground(10, 'SBY HND 06:00 18:00'), A])], context);
  expect(['09:00', '10:30', '12:00', '19:00'].map((time) => positionAt(epoch(10, time)).airport)).toEqual([
    'HND',
    undefined,
    'CTS',
    'CTS',
  ]);
});

describe('a base transfer', () => {
  const movedAfter = (through: string) =>
    contextFor({ baseAirport: 'ITM', formerBases: [{ airport: 'HND', through }] });
  const OSAKA_DAY = ['CS3 ITM 01:00 FUK 02:10', 'CS4 FUK 03:00 ITM 04:10'];

  test('does not rewrite the past', () => {
    const days = [duty(-50, [A, B]), duty(-40, [A, B]), duty(-20, OSAKA_DAY)];
    expect(days.map(({ date }) => date)).toEqual(['2026-12-12', '2026-12-22', '2027-01-11']);
    expect(['2026-12', '2027-01'].map((month) => nights(days, movedAfter('2026-12-31'), month))).toEqual([0, 0]);
  });

  test('makes the new base home for the rest before a report at its first midnight', () => {
    const days = [duty(8, ['CS1 HND 19:00 ITM 20:10']), duty(10, OSAKA_DAY)];
    expect([stayAirports(days, movedAfter(feb(9))), nights(days, movedAfter(feb(9)))]).toEqual([[], 0]);
  });
});
