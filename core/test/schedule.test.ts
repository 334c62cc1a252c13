import { describe, expect, test } from 'vitest';
import {
  buildTimeline,
  firstNewDuty,
  isOverdue,
  limitLevel,
  monthRange,
  mostUrgentFirst,
  outlookAt,
  proposalsByDate,
  totalsFor,
} from '../src';
import { A, B, C, at, change, context, duty, feb, flight, off } from './builders';

const trip = (day: number, tripId: string | null = 'T1') => [
  duty(day, ['CS106 HND 22:55 LAX 32:55'], { tripId }),
  duty(day + 2, ['CS105 LAX 17:20 HND 29:20'], { tripId }),
];
const now = (day: number, time: string) => Date.parse(at(day, time));

describe('trips', () => {
  const tripDays = (days) =>
    [...buildTimeline(days, context)]
      .flatMap(([date, { trip }]) => (trip ? `${date} ${trip.day}/${trip.length}` : []))
      .sort();

  test.each(['T1', null])('stay and arrival days are filled in across a month end, with trip id %s', (tripId) => {
    const days = trip(27, tripId);
    expect(tripDays(days)).toEqual(['2027-02-27 1/4', '2027-02-28 2/4', '2027-03-01 3/4', '2027-03-02 4/4']);
    const timeline = buildTimeline(days, context);
    expect(timeline.get('2027-02-28')).toMatchObject({ stayAt: 'LAX', carriedOver: days[0] });
    expect(timeline.get('2027-03-02')).toMatchObject({ stayAt: undefined, carriedOver: days[1], nightAway: false });
  });

  test('a trip number used again after a break at home is another trip', () => {
    expect(tripDays([...trip(1), ...trip(10)]).filter((day) => day.endsWith('1/4'))).toHaveLength(2);
  });

  test('a trip whose end is not published has no length', () => {
    expect(tripDays(trip(10).slice(0, 1))).toEqual([`${feb(10)} 1/null`, `${feb(11)} 2/null`]);
  });

  test('days out and back are no trip, and have the rest between them', () => {
    const days = [duty(9, [A, B]), duty(10, [A, B]), off(11), duty(12, [A, B], { reportUtc: null })];
    expect(tripDays(days)).toEqual([]);
    expect(buildTimeline(days, context).get(feb(10)).restBefore).toEqual({ minutes: 1100, exact: true });
    expect(buildTimeline(days, context).get(feb(12)).restBefore).toEqual({ minutes: 2600, exact: false });
  });
});

describe('totals', () => {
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
    const simulator = flight(3, 'SIM HND 09:00 HND 13:00', { jobCode: 'SIM', flightId: null });
    expect(february([off(1), duty(2, [], { dutyCode: 'AL' }), duty(3, [simulator])])).toMatchObject({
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

describe('the next report', () => {
  const days = [off(9), duty(10, [A, B]), duty(12, [A, B])];

  test.each([
    ['08:59', 10, false, undefined],
    ['09:00', 10, true, 'CS053'],
    ['11:35', 10, true, 'CS058'],
    ['14:20', 10, true, undefined],
    ['14:40', 12, false, undefined],
  ])('at %s', (time, day, onDuty, flightNo) => {
    const { approved } = outlookAt(now(10, time), days, [], context);
    expect([approved.day.date, approved.onDuty, approved.job?.flightNo]).toEqual([feb(day), onDuty, flightNo]);
  });

  test('a pending change shows only when it alters what comes next', () => {
    const proposed = (pending) => outlookAt(now(8, '12:00'), days, [pending], context).proposed;
    expect(proposed(change([days[0]], [duty(9, [C])])).upcoming.start.utc).toBe(at(9, '14:00'));
    expect(proposed(change([days[1]], [])).upcoming.day.date).toBe(feb(12));
    expect(proposed(change([days[2]], [off(12)]))).toBeUndefined();
  });
});

describe('pending changes', () => {
  const [tenth, twentieth] = [10, 20].map((day) => change([duty(day, [A])], [duty(day, [C])], { id: `day ${day}` }));

  test('the most urgent is the one due first, by its deadline or its duty', () => {
    const order = (pending) => mostUrgentFirst(pending, context).map(({ id }) => id);
    expect(order([twentieth, tenth])).toEqual(['day 10', 'day 20']);
    expect(order([tenth, { ...twentieth, respondBy: at(5, '18:00') }])).toEqual(['day 20', 'day 10']);
    expect([isOverdue(tenth, now(10, '08:59'), context), isOverdue(tenth, now(10, '09:01'), context)]).toEqual([
      false,
      true,
    ]);
  });

  test('a date inside the range that stays as it is, is not marked', () => {
    const wide = change([off(10), duty(11, [A]), duty(12, [A])], [duty(10, [C]), duty(11, [A])]);
    expect([...proposalsByDate([wide]).values()].map(({ differs }) => differs)).toEqual([true, false, true]);
    expect(firstNewDuty(wide, now(9, '12:00'), context).start.utc).toBe(at(10, '14:00'));
  });
});
