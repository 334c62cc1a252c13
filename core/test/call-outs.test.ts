import { expect, test } from 'vitest';
import { leadOf, minutesBetween } from '../src';
import { A, B, at, bare, duty, epoch, feb, ground, impactsOf, kindsOf, standby } from './builders';

const startShifts = (impacts) => impacts.filter(({ edge }) => edge === 'start');

test('a call-out for before the standby would have begun is earlier, and not later', () => {
  const called = duty(10, ['CS053 HND 09:30 CTS 11:05', B], { reportUtc: at(10, '08:00') });
  const impacts = impactsOf([standby(10, '09:00', '17:00')], [called]);
  const lead: any = leadOf(impacts, epoch(9, '20:00'));
  expect(lead).toMatchObject({ kind: 'callOut', calls: [{ kind: 'report', utc: at(10, '08:00') }] });
  expect(minutesBetween(lead.standby.ready.utc, lead.calls[0].utc)).toBe(-60);
  expect(startShifts(impacts)).toEqual([]);
});

test.each([
  ['a job', standby(10, '05:00', '14:00')],
  [
    'a report and a release',
    duty(10, [], { dutyCode: 'SBY', reportUtc: at(10, '05:00'), releaseUtc: at(10, '14:00') }),
  ],
])('a call-out during a standby given as %s is no later start', (_kind, waiting) => {
  const impacts = impactsOf([waiting], [duty(10, ['CS053 HND 09:00 CTS 10:35', B], { reportUtc: at(10, '07:50') })]);
  expect(leadOf(impacts, epoch(10, '06:00'))).toMatchObject({
    kind: 'callOut',
    calls: [{ kind: 'report', utc: at(10, '07:50'), airport: 'HND' }],
  });
  expect(startShifts(impacts)).toEqual([]);
});

const reporting = { reportUtc: at(10, '08:50') };

test.each([
  ['after the standby, cut short', [duty(10, [ground(10, 'SBY HND 06:00 07:00'), A, B], reporting)]],
  ['under the standby, left running', [duty(10, [ground(10, 'SBY HND 06:00 15:00'), A, B], reporting)]],
  ['as a second duty', [standby(10, '06:00', '07:00'), duty(10, [A, B], reporting)]],
])('a call-out sent %s leads with its report', (_kind, after) => {
  const impacts = impactsOf([standby(10, '06:00', '15:00')], after);
  expect(leadOf(impacts, epoch(10, '07:00'))).toMatchObject({ kind: 'callOut', calls: [{ utc: at(10, '08:50') }] });
  expect(startShifts(impacts)).toEqual([]);
  expect(kindsOf(impacts)).not.toContain('dutyAdded');
});

test('a call-out gives its pick-up before its report, and its departure where it has neither', () => {
  const callsFor = (called) => kindsOf(impactsOf([standby(10, '06:00', '15:00')], [called])[0]['calls']);
  expect(callsFor(duty(10, [A, B], { pickupUtc: at(10, '08:00') }))).toEqual(['pickup', 'report']);
  expect(callsFor(bare(10, [A, B]))).toEqual(['jobStart']);
});

test('a call-out from an evening standby to the next date names both', () => {
  const called = duty(11, ['CS71 HND 01:30 ICN 03:30', 'CS72 ICN 04:30 HND 06:30']);
  const impacts = impactsOf([standby(10, '16:00', '24:00')], [standby(10, '16:00', '23:00'), called]);
  expect(leadOf(impacts, epoch(10, '23:00'))).toMatchObject({ kind: 'callOut', dates: [feb(11), feb(10)] });
});

test('a call-out sent as a second duty does not hide work before its report', () => {
  const called = duty(10, [ground(10, 'MTG HND 08:00 08:30'), A, B], reporting);
  const impacts = impactsOf([standby(10, '06:00', '07:00')], [standby(10, '06:00', '07:00'), called]);
  expect(impacts.slice(0, 2)).toMatchObject([
    { kind: 'callOut' },
    { kind: 'dutyAdded', duty: { ready: { utc: at(10, '08:00') } } },
  ]);
});

test('a standby that only moves, or a duty added long after one, is no call-out', () => {
  const waiting = standby(10, '01:00', '04:00');
  expect(kindsOf(impactsOf([waiting], [standby(10, '02:00', '05:00')]))).toEqual(['shift', 'shift']);
  expect(leadOf(impactsOf([waiting], [{ ...waiting }, duty(10, [A, B])]), epoch(9, '20:00')).kind).toBe('dutyAdded');
});
