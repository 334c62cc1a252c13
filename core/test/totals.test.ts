import { expect, test } from 'vitest';
import { limitLevel, monthRange, totalsFor } from '../src';
import { A, B, C, context, duty, flight, ground, leave, off, trip } from './builders';

const february = (days) => totalsFor(monthRange('2027-02'), days, context);

test('three legs and a deadhead are three landings, and the deadhead adds only duty time', () => {
  const deadhead = flight(10, 'CS270 FUK 18:00 HND 19:30', { deadhead: true });
  expect(february([duty(10, [A, B, C])])).toMatchObject({ landings: 3, flightMin: 315, dutyMin: 510 });
  expect(february([duty(10, [A, B, C, deadhead])])).toMatchObject({ landings: 3, flightMin: 315, dutyMin: 660 });
});

test('Haneda 10:20 to New York 09:00 is 12:40 long', () => {
  expect(
    february([duty(1, [flight(1, 'CS110 HND 10:20 JFK 00:00', { endUtc: '2027-02-01T09:00:00-05:00' })])]).flightMin,
  ).toBe(760);
});

test('a simulator is no landing, and leave is no day off', () => {
  const simulator = ground(3, 'SIM HND 09:00 13:00');
  expect(february([off(1), leave(2), duty(3, [simulator])])).toMatchObject({
    daysOff: 1,
    landings: 0,
    dutyMin: 330,
  });
});

test("a trip's nights are shared between its months", () => {
  expect([february(trip(27)).nightsAway, totalsFor(monthRange('2027-03'), trip(27), context).nightsAway]).toEqual([
    2, 1,
  ]);
});

test.each([
  [701, 780, 'normal'],
  [702, 780, 'warning'],
  [780, 780, 'warning'],
  [781, 780, 'over'],
  [4, 0, 'none'],
])('%i against a maximum of %i is %s', (planned, maximum, level) => {
  expect(limitLevel(planned, maximum)).toBe(level);
});
