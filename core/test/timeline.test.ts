import { expect, test } from 'vitest';
import { buildTimeline, isNightAway, whereaboutsOf } from '../src';
import { A, B, at, context, duty, feb, off, publishedThrough, trip } from './builders';

const timelineOf = (days, rules = context) =>
  buildTimeline(whereaboutsOf(days, rules), { from: feb(1), to: '2027-03-31' });
const tripDays = (days, rules = context) =>
  [...timelineOf(days, rules)].flatMap(([date, { trip }]) => (trip ? `${date} ${trip.day}/${trip.length}` : [])).sort();

test.each(['T1', null])('stay and arrival days are filled in across a month end, with trip id %s', (tripId) => {
  const days = trip(27, tripId);
  expect(tripDays(days)).toEqual(['2027-02-27 1/4', '2027-02-28 2/4', '2027-03-01 3/4', '2027-03-02 4/4']);
  const timeline = timelineOf(days);
  expect(timeline.get('2027-02-28')).toMatchObject({ stay: { airport: 'LAX' }, carriedOver: { day: days[0] } });
  const { stay, carriedOver } = timeline.get('2027-03-02');
  expect([stay, carriedOver.day]).toEqual([undefined, days[1]]);
  expect(isNightAway(whereaboutsOf(days, context), '2027-03-02')).toBe(false);
});

test('a trip number used again after a break at home is another trip', () => {
  expect(tripDays([...trip(1), ...trip(10)]).filter((day) => day.endsWith('1/4'))).toHaveLength(2);
});

test('a trip whose end is not published has no length', () => {
  expect(tripDays(trip(10).slice(0, 1), publishedThrough(11))).toEqual([`${feb(10)} 1/null`, `${feb(11)} 2/null`]);
});

test('days out and back are no trip, and have the rest between them', () => {
  const days = [duty(9, [A, B]), duty(10, [A, B]), off(11), duty(12, [A, B], { reportUtc: null })];
  expect(tripDays(days)).toEqual([]);
  expect(timelineOf(days).get(feb(10)).duties[days[1].id].restBefore).toEqual({ minutes: 1100, exact: true });
  expect(timelineOf(days).get(feb(12)).duties[days[3].id].restBefore).toEqual({ minutes: 2600, exact: false });
});

test('a pick-up on the evening before shows on that date', () => {
  const early = duty(10, ['CS71 HND 01:30 ICN 03:30', 'CS72 ICN 04:30 HND 06:30'], { pickupUtc: at(9, '23:30') });
  expect(timelineOf([early]).get(feb(9)).beginsEarly.day).toBe(early);
});
