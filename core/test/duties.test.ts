import { expect, test } from 'vitest';
import {
  asDuty,
  buildTimeline,
  dutiesIn,
  monthRange,
  outlookAt,
  restBetween,
  stepOf,
  totalsFor,
  whereaboutsOf,
} from '../src';
import { A, at, bare, context, duty, epoch, feb, flight, ground, off, standby } from './builders';

const FEBRUARY = monthRange('2027-02');
const totals = (days) => totalsFor(FEBRUARY, days, context);
const nextAt = (time: string, days) => outlookAt(epoch(10, time), days, [], context).approved;

test('two duties on a date have their own times, and the rest between them', () => {
  const morning = duty(10, ['CS1 HND 06:30 ITM 07:35', 'CS2 ITM 08:15 HND 09:25']);
  const night = duty(10, ['CS71 HND 23:35 ICN 26:00', 'CS72 ICN 28:45 HND 31:05']);
  const [first, second] = dutiesIn([night, morning], context);
  expect([first.day, second.day]).toEqual([morning, night]);
  expect(restBetween(first, second)).toBe(12 * 60 + 40);
  expect(totals([morning, night]).dutyMin).toBe(13 * 60 + 25);
  expect(nextAt('10:00', [morning, night]).step).toMatchObject({ kind: 'report', utc: at(10, '22:35') });
});

test.each([
  ['standby', ground(10, 'SBY HND 06:00 08:30')],
  ['a taxi', flight(10, 'TAXI HND 06:00 NRT 08:30', { jobCode: 'TAXI', flightNo: null, flightId: null })],
])('%s before the report begins the duty, and the report is where the next job begins', (_kind, job) => {
  const day = duty(10, [job, 'CS1 NRT 11:00 CTS 12:35', 'CS2 CTS 13:45 HND 15:25'], { reportUtc: at(10, '10:00') });
  expect(nextAt('05:00', [day])).toMatchObject({
    step: { job, utc: at(10, '06:00') },
    laterCalls: [{ kind: 'report' }],
  });
  expect(totals([day])).toMatchObject({ dutyMin: 9 * 60 + 55, landings: 2 });
  expect(stepOf(day, 'report').airport).toBe('NRT');
});

test('a meeting inside a standby does not end it', () => {
  const day = bare(10, [ground(10, 'SBY HND 06:00 18:00'), ground(10, 'MTG HND 09:00 10:00')]);
  expect(asDuty(day, context).end.utc).toBe(at(10, '18:00'));
  expect(nextAt('11:00', [day])).toMatchObject({ onDuty: true, step: { kind: 'jobEnd', job: day.jobs[0] } });
});

test('a return to the ramp has its own times, and counts flight time but no landing', () => {
  const day = duty(10, ['CS053 HND 08:00 HND 08:15', 'CS053 HND 09:40 CTS 11:15']);
  expect(['07:30', '08:30'].map((time) => nextAt(time, [day]).step.job)).toEqual(day.jobs);
  expect(totals([day])).toMatchObject({ landings: 1, flightMin: 15 + 95 });
});

test('a duty that ends at midnight has nothing on the next date, and one a minute longer does', () => {
  const nextDate = (end: string) =>
    buildTimeline(whereaboutsOf([standby(10, '16:00', end)], context), FEBRUARY).get(feb(11));
  expect(nextDate('24:00')).toBeUndefined();
  expect(nextDate('24:01').carriedOver.day.date).toBe(feb(10));
});

test('the person is ready at the earlier of the pick-up and the start, and a pick-up is no duty time', () => {
  const pickedUp = duty(10, [A], { pickupUtc: at(10, '08:00') });
  const afterStandby = { ...pickedUp, jobs: [ground(10, 'SBY HND 06:00 07:30'), ...pickedUp.jobs] };
  expect([pickedUp, afterStandby].map((day) => asDuty(day, context).ready.utc)).toEqual([
    at(10, '08:00'),
    at(10, '06:00'),
  ]);
  expect(totals([pickedUp]).dutyMin).toBe(185);
});

test('a day off that carries a job is no duty', () => {
  expect(totals([{ ...off(10), jobs: [ground(10, 'OFF HND 00:00 24:00')] }])).toMatchObject({ daysOff: 1, dutyMin: 0 });
});
