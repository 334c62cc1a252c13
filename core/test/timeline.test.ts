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
  expect(timelineOf(days).get(feb(9)).duties[days[0].id].restAfter).toEqual({ minutes: 1100, exact: true });
  expect(timelineOf(days).get(feb(10)).duties[days[1].id].restAfter).toEqual({ minutes: 2600, exact: false });
});

test('a pick-up on the evening before shows on that date', () => {
  const early = duty(10, ['CS71 HND 01:30 ICN 03:30', 'CS72 ICN 04:30 HND 06:30'], { pickupUtc: at(9, '23:30') });
  expect(timelineOf([early]).get(feb(9)).beginsEarly.day).toBe(early);
});

test('a duty shows on the local date of its be-ready time, west or east of Japan', () => {
  const west = duty(10, ['CS005 JFK 02:25 HND 16:35']);
  const east = duty(20, ['CS880 CXI 24:30 HND 34:10']);
  const timeline = timelineOf([west, east]);
  const begins = [...timeline].flatMap(([date, { beginsLocally }]) =>
    beginsLocally ? [[date, beginsLocally.day]] : [],
  );
  expect(begins).toEqual([
    [feb(9), west],
    [feb(21), east],
  ]);
});

test('a homecoming follows a night away or at work, and no day out and back', () => {
  const days = [duty(2, [A, B]), ...trip(5), duty(12, ['CS71 HND 20:00 ICN 22:30', 'CS72 ICN 25:30 HND 27:50'])];
  const home = [...timelineOf(days)].flatMap(([date, { homecoming }]) => (homecoming ? [[date, homecoming.utc]] : []));
  expect(home).toEqual([
    [feb(8), at(8, '05:50')],
    [feb(13), at(13, '04:20')],
  ]);
});

test('free time on a stay ends at the next duty, even one with no jobs', () => {
  const [out, home] = trip(5);
  const briefing = duty(6, [], { dutyCode: 'TRN', reportUtc: at(6, '23:00') });
  expect(whereaboutsOf([out, home], context).stays[0].freeUntil.utc).toBe(at(7, '16:20'));
  expect(whereaboutsOf([out, briefing, home], context).stays[0].freeUntil.utc).toBe(at(6, '23:00'));
  expect(whereaboutsOf([out], publishedThrough(6)).stays[0].freeUntil).toBeUndefined();
});
