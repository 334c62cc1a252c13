import { describe, expect, test } from 'vitest';
import { nextCallWith, outlookAt } from '../src';
import { A, B, C, at, bare, change, context, duty, epoch, feb, flight, off, standby } from './builders';

const days = [off(9), duty(10, [A, B]), duty(12, [A, B])];

test.each([
  ['08:59', 10, false, 'report', undefined],
  ['09:00', 10, true, 'jobStart', 'CS053'],
  ['11:35', 10, true, 'jobStart', 'CS058'],
  ['14:20', 10, true, 'release', undefined],
  ['14:40', 12, false, 'report', undefined],
])('what is next at %s', (time, day, onDuty, kind, flightNo) => {
  const { approved } = outlookAt(epoch(10, time), days, [], context);
  expect([approved.duty.day.date, approved.onDuty]).toEqual([feb(day), onDuty]);
  expect([approved.step.kind, approved.step.job?.flightNo]).toEqual([kind, flightNo]);
});

describe('a pending change', () => {
  const proposed = (...pending) => outlookAt(epoch(8, '12:00'), days, pending, context).proposed;

  test('shows only when it alters what comes next', () => {
    expect(proposed(change([days[0]], [duty(9, [C])])).upcoming.step.utc).toBe(at(9, '14:00'));
    expect(proposed(change([days[1]], [])).upcoming.duty.day.date).toBe(feb(12));
    expect(proposed(change([days[2]], [off(12)]))).toBeUndefined();
  });

  test('is, of two, the one that asks for the time shown', () => {
    const removal = change([days[1]], [], { id: 'removal' });
    const addition = change([days[0]], [duty(9, [C])], { id: 'addition' });
    expect(proposed(removal, addition)).toMatchObject({
      changeId: 'addition',
      upcoming: { step: { utc: at(9, '14:00') } },
    });
  });

  test('still shows an earlier report once it has passed', () => {
    const earlier = change([days[1]], [duty(10, [A, B], { reportUtc: at(10, '08:00') })]);
    expect(outlookAt(epoch(10, '08:30'), days, [earlier], context)).toMatchObject({
      approved: { step: { utc: at(10, '09:00') } },
      proposed: { upcoming: { step: { utc: at(10, '08:00') }, onDuty: false } },
    });
  });
});

describe('a call-out', () => {
  const waiting = [standby(10, '06:00', '08:30'), duty(12, [A, B])];
  const withNoReport = change([waiting[0]], [bare(10, [...waiting[0].jobs, A, B])]);

  test('with no report makes its departure the next call', () => {
    expect(nextCallWith([withNoReport], epoch(10, '07:00'), waiting, context).step.utc).toBe(at(10, '10:00'));
  });

  test('with no report shows before the standby has begun', () => {
    const { proposed } = outlookAt(epoch(10, '05:00'), waiting, [withNoReport], context);
    expect(proposed?.upcoming.laterCalls).toMatchObject([{ kind: 'jobStart', utc: at(10, '10:00') }]);
  });

  test.each(['07:00', '08:30'])('sent as a second duty shows its report during a standby that ends at %s', (end) => {
    const called = change([waiting[0]], [standby(10, '06:00', end), duty(10, [A, B])]);
    expect(outlookAt(epoch(10, '06:30'), waiting, [called], context).proposed?.upcoming).toMatchObject({
      step: { kind: 'jobEnd', utc: at(10, end) },
      laterCalls: [{ kind: 'report', utc: at(10, '09:00') }],
    });
  });
});

describe('flight status', () => {
  const NONE = { etdUtc: null, etaUtc: null, atdUtc: null, ataUtc: null, cancelled: false, divertedTo: null };
  const told = (line: string, news: object) =>
    flight(10, line, {
      status: { asOf: at(10, '08:00'), departureOffsetMin: null, arrivalOffsetMin: null, ...NONE, ...news },
    });
  function next(time: string, roster) {
    const { step, live } = outlookAt(epoch(10, time), roster, [], context).approved;
    return [step.kind, step.job?.flightNo, live?.utc];
  }

  test('a delay moves no report, and keeps its flight next until it goes', () => {
    const roster = [duty(10, [told(A, { etdUtc: at(10, '13:00') }), B])];
    expect(next('08:30', roster)).toEqual(['report', undefined, undefined]);
    expect(next('12:45', roster)).toEqual(['jobStart', 'CS053', at(10, '13:00')]);
    expect(next('13:30', roster)).toEqual(['jobEnd', 'CS053', undefined]);
  });

  test('with no report, the scheduled departure is still the time to be ready', () => {
    const roster = [bare(10, [told(A, { etdUtc: at(10, '10:30') })])];
    expect(next('09:00', roster)).toEqual(['jobStart', 'CS053', undefined]);
    expect(next('10:10', roster)).toEqual(['jobStart', 'CS053', at(10, '10:30')]);
  });

  test('a late arrival keeps the duty going past its release', () => {
    const roster = [duty(10, [told(A, { etaUtc: at(10, '13:00') })]), duty(11, [B])];
    expect(next('12:30', roster)).toEqual(['jobEnd', 'CS053', at(10, '13:00')]);
  });

  test("a long delay does not hide the next duty's report", () => {
    const roster = [duty(10, [told(A, { etdUtc: at(10, '16:00') })]), duty(10, [C])];
    expect(next('12:30', roster)).toEqual(['report', undefined, undefined]);
  });

  test('a flight that has landed early, or is cancelled, does not arrive', () => {
    for (const news of [{ ataUtc: at(10, '11:10') }, { cancelled: true }])
      expect(next('11:20', [duty(10, [told(A, news), B])])).toEqual(['jobStart', 'CS058', undefined]);
  });

  test('news alone does not make a pending change the next thing', () => {
    const late = duty(10, [told(A, { etdUtc: at(10, '10:30') }), B]);
    const pending = change([late], [{ ...late, releaseUtc: at(10, '16:00') }]);
    expect(outlookAt(epoch(10, '10:10'), [late], [pending], context).proposed).toBeUndefined();
  });
});
