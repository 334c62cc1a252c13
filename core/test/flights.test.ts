import { describe, expect, test } from 'vitest';
import {
  flightKey,
  flightNumberKey,
  givenFlightId,
  isDeadheadCode,
  isFlightNumber,
  isSameFlight,
  withOwnFlightIds,
} from '../src';
import { A, duty, flight } from './builders';

describe('flight numbers', () => {
  test.each([
    ['CS12', 'cs 012'],
    ['CS12', 'ＣＳ００１２'],
    ['CS12', 'CS12便'],
    ['7G21', '7g 021'],
    ['B012', 'B0 0012'],
    ['53', '053'],
  ])('%s is %s', (a, b) => {
    expect(flightNumberKey(a)).toBe(flightNumberKey(b));
  });

  test.each([
    ['CS12', 'CS120'],
    ['CS12', 'CS102'],
    ['CS12', 'CS12A'],
    ['CS12', 'JL12'],
    ['B012', 'B12'],
  ])('%s is not %s', (a, b) => {
    expect(flightNumberKey(a)).not.toBe(flightNumberKey(b));
  });

  test("a train's name is not one", () => {
    expect(['CS053', '7G21', 'Nozomi 21', 'のぞみ21号'].map(isFlightNumber)).toEqual([true, true, false, false]);
  });

  test("another spelling is the same flight, and the next day's is not", () => {
    const respelled = flight(10, 'cs53 HND 10:00 CTS 11:35');
    expect([respelled, flight(11, A)].map((other) => isSameFlight(flight(10, A), other))).toEqual([true, false]);
    expect(flightKey(respelled.flightId)).toBe(flightKey(flight(10, A).flightId));
  });
});

describe('own flight ids', () => {
  const toRamp = 'CS053 HND 08:00 HND 08:15';
  const onward = 'CS053 HND 09:40 CTS 11:15';
  const idsIn = (days) => withOwnFlightIds(days).flatMap(({ jobs }) => jobs.map((job) => job.flightId));

  test.each([
    ['one duty', [duty(10, [toRamp, onward])]],
    ['two duties', [duty(10, [toRamp], { releaseUtc: null }), duty(10, [onward])]],
    ['a duty that already has its ids', withOwnFlightIds([duty(10, [toRamp, onward])])],
  ])('in %s, a return to the ramp gives up the generated id to the leg that goes on', (_kind, days) => {
    expect(idsIn(days)).toEqual(['CS053-20270210-HND-2', 'CS053-20270210-HND']);
  });

  test('a return to the ramp keeps the id when no leg goes on', () => {
    expect(idsIn([duty(10, [toRamp])])).toEqual(['CS053-20270210-HND']);
  });

  test("the office's own id is left alone", () => {
    const given = flight(10, onward, { flightId: 'office-7' });
    expect(idsIn([duty(10, [toRamp, given])])).toEqual(['CS053-20270210-HND', 'office-7']);
    expect([given, flight(10, onward)].map(givenFlightId)).toEqual(['office-7', null]);
  });
});

test('deadhead codes are known in any case and width', () => {
  const deadheads = ['DH', 'dhd', 'Ｄ/Ｈ', '便乗'];
  expect([...deadheads, 'FLT', 'DHX'].filter(isDeadheadCode)).toEqual(deadheads);
});
