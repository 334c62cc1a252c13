import { expect, test } from 'vitest';
import {
  answerDueMs,
  areDaysOver,
  datesAlteredBy,
  isOverdue,
  mostUrgentFirst,
  nextCallWith,
  soonestFirst,
  toInstant,
} from '../src';
import { A, B, C, at, change, context, duty, epoch, feb, leave, off, standby } from './builders';

const [tenth, twentieth] = [10, 20].map((day) => change([duty(day, [A])], [duty(day, [C])], { id: `day ${day}` }));
const idsOf = (changes) => changes.map(({ id }) => id);

test('the most urgent is the one due first, by its deadline or its duty', () => {
  const order = (pending) => idsOf(mostUrgentFirst(pending, epoch(1, '12:00'), context));
  expect(order([twentieth, tenth])).toEqual(['day 10', 'day 20']);
  expect(order([tenth, { ...twentieth, respondBy: at(5, '18:00') }])).toEqual(['day 20', 'day 10']);
  expect(order([twentieth, { ...tenth, respondBy: at(28, '18:00') }])).toEqual(['day 10', 'day 20']);
});

test('one whose days are over comes last, except in the order that needs no clock', () => {
  expect(idsOf(mostUrgentFirst([tenth, twentieth], epoch(11, '12:00'), context))).toEqual(['day 20', 'day 10']);
  expect(idsOf(soonestFirst([twentieth, tenth], context))).toEqual(['day 10', 'day 20']);
});

const sapporo = duty(10, [A, B]);
const diverted = duty(10, ['CS053 HND 10:00 FUK 12:10']);

test('a change to a duty under way is overdue only after its deadline, and only while it is pending', () => {
  const urgent = change([sapporo], [diverted], { issuedAt: at(10, '10:30'), respondBy: at(10, '12:30') });
  const overdueAt = (time) => isOverdue(urgent, epoch(10, time), context);
  expect(['10:30', '12:30', '12:31'].map(overdueAt)).toEqual([false, false, true]);
  expect(isOverdue({ ...urgent, status: 'APPROVED' }, epoch(10, '12:31'), context)).toBe(false);
});

test.each([
  ['a later report: the old one', sapporo, duty(10, [C]), '-12:00', '09:00'],
  ['an earlier pick-up', sapporo, { ...sapporo, pickupUtc: at(10, '08:00') }, '-12:00', '08:00'],
  ['a passport: the whole duty', sapporo, { ...sapporo, passportRequired: true }, '-12:00', '09:00'],
  ['only the second leg', sapporo, duty(10, [A, 'CS060 CTS 13:30 HND 15:10']), '-12:00', '12:30'],
  ['a diversion in flight: the old arrival', sapporo, diverted, '10:30', '11:35'],
  ['a leg added under way: the old release', sapporo, duty(10, [A, B, C]), '10:30', '14:40'],
  ['a call-out during standby', standby(10, '06:00', '18:00'), duty(10, [C]), '10:30', '14:00'],
  ['a duty on a day off', off(10), sapporo, '-12:00', '09:00'],
  ['leave for a day off: its midnight', off(10), leave(10), '-12:00', '00:00'],
  ['the same, on the day: its end', off(10), leave(10), '10:30', '24:00'],
  ['only a leg already flown: the release', sapporo, duty(10, ['CS053 HND 10:00 CTS 11:50', B]), '12:00', '14:40'],
])('with no deadline, it is due at the first moment ahead that it alters: %s', (_name, before, after, issued, due) => {
  const pending = change([before], [after], { issuedAt: at(10, issued) });
  expect(toInstant(answerDueMs(pending, context))).toBe(at(10, due));
});

test("the first moment may be the next date's, and may follow dates that were over when it was issued", () => {
  const earlyPickup = duty(11, ['CS106 HND 01:30 LAX 11:30'], { pickupUtc: at(10, '23:00') });
  const pending = change([off(5), off(10), off(11), off(20)], [duty(5, [A]), leave(10), earlyPickup, duty(20, [A])], {
    issuedAt: at(10, '12:00'),
  });
  expect(toInstant(answerDueMs(pending, context))).toBe(at(10, '23:00'));
});

test.each([
  ['the later of the two releases', [sapporo], [diverted], '14:40'],
  ['a release after midnight', [off(10)], [duty(10, ['CS106 HND 22:55 LAX 32:55'])], '33:25'],
  ['the end of a last date with no duty', [sapporo, off(11)], [diverted], '48:00'],
])('its days are over at %s', (_name, before, after, time) => {
  const overAt = (epochMs) => areDaysOver(change(before, after), epochMs, context);
  expect([epoch(10, time) - 1, epoch(10, time)].map(overAt)).toEqual([false, true]);
});

test('a date inside the range that stays as it is, is not marked', () => {
  const wide = change([off(10), duty(11, [A]), duty(12, [A])], [duty(10, [C]), duty(11, [A])]);
  expect(datesAlteredBy(wide)).toEqual([feb(10), feb(12)]);
  expect(nextCallWith([wide], epoch(9, '12:00'), wide.before, context).step.utc).toBe(at(10, '14:00'));
});
