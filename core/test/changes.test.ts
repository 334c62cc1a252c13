import { expect, test } from 'vitest';
import { datesAlteredBy, isOverdue, mostUrgentFirst, nextCallWith } from '../src';
import { A, C, at, change, context, duty, epoch, feb, off } from './builders';

const [tenth, twentieth] = [10, 20].map((day) => change([duty(day, [A])], [duty(day, [C])], { id: `day ${day}` }));

test('the most urgent is the one due first, by its deadline or its duty', () => {
  const order = (pending) => mostUrgentFirst(pending, epoch(1, '12:00'), context).map(({ id }) => id);
  expect(order([twentieth, tenth])).toEqual(['day 10', 'day 20']);
  expect(order([tenth, { ...twentieth, respondBy: at(5, '18:00') }])).toEqual(['day 20', 'day 10']);
  expect([isOverdue(tenth, epoch(10, '08:59'), context), isOverdue(tenth, epoch(10, '09:01'), context)]).toEqual([
    false,
    true,
  ]);
});

test('a date inside the range that stays as it is, is not marked', () => {
  const wide = change([off(10), duty(11, [A]), duty(12, [A])], [duty(10, [C]), duty(11, [A])]);
  expect(datesAlteredBy(wide)).toEqual([feb(10), feb(12)]);
  expect(nextCallWith([wide], epoch(9, '12:00'), wide.before, context).step.utc).toBe(at(10, '14:00'));
});
