import { expect, test } from 'vitest';
import { ownClockAt, readClock, rosterContext, whereaboutsOf } from '../src';
import { context, duty, flight } from './builders';
import { CODES, PLACES } from './irregular';

// Day 40 is 12 March. New York's clocks go forward at 07:00 UTC on the 14th.
const out = duty(40, ['CS006 HND 11:00 JFK 24:00']);
const home = duty(44, [flight(44, 'CS005 JFK 02:00 HND 16:00', { startOffsetMin: -240 })]);

function clockAt(utc: string, days, rules = context) {
  const clock = ownClockAt(Date.parse(utc), whereaboutsOf(days, rules), rules);
  const { date, time } = readClock(clock, 'LCL');
  return `${date} ${time} ${clock.airport}`;
}

test.each([
  ['before the trip', '2027-03-11T00:00Z', '2027-03-11 09:00 HND'],
  ['under way', '2027-03-12T06:00Z', '2027-03-12 01:00 JFK'],
  ['just before the clocks change', '2027-03-14T06:59Z', '2027-03-14 01:59 JFK'],
  ['just after', '2027-03-14T07:00Z', '2027-03-14 03:00 JFK'],
  ['home again', '2027-03-17T00:00Z', '2027-03-17 09:00 HND'],
])("the person's own clock %s", (_, utc, shown) => expect(clockAt(utc, [out, home])).toBe(shown));

test('the clocks change on a stay whose end is not published', () => {
  expect(clockAt('2027-03-14T07:00Z', [out])).toBe('2027-03-14 03:00 JFK');
});

test("a zone that the phone refuses keeps the server's last offset", () => {
  const person = { baseAirport: 'HND', formerBases: [], publishedRanges: context.published };
  const places = PLACES.map((place) => ({ ...place, zone: place.code === 'JFK' ? 'America/Newer' : place.zone }));
  expect(clockAt('2027-03-13T07:00Z', [out], rosterContext(CODES, person, places))).toBe('2027-03-13 02:00 JFK');
});
