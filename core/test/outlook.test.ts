import { describe, expect, test } from 'vitest';
import { nextCallWith, outlookAt } from '../src';
import { A, B, C, at, bare, change, context, duty, epoch, feb, off, standby } from './builders';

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
