import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SIDES, ZONE_MODES, clockText, compareChange, glanceAt, rosterContext, type ZoneMode } from '../src';
import { A, B, bare, change, context, duty, epoch, feb, flight, ground, leave, off, standby, trip } from './builders';
import { CODES, PLACES, irregularChanges } from './irregular';

function glance(before, after, mode: ZoneMode = 'JST', day = 10) {
  const { dates } = compareChange(change(before, after), [], context);
  return glanceAt(
    dates.find(({ date }) => date === feb(day)),
    mode,
    context,
  );
}
const ticksOf = ({ axis }: ReturnType<typeof glance>) => axis.ticks.map(clockText);
const blocksOf = ({ blocks }) => blocks.map(({ work, verdict }) => `${verdict} ${work}`);

describe('the axis', () => {
  test.each([
    ['JST', ['09:00', '11:00', '13:00', '15:00']],
    ['UTC', ['00:00', '02:00', '04:00', '06:00']],
  ] as const)('follows %s', (mode, ticks) => {
    expect(ticksOf(glance([off(10)], [duty(10, [A, B])], mode))).toEqual(ticks);
  });

  test('marks hours past midnight', () => {
    const ticks = ticksOf(glance([off(10)], [duty(10, ['CS106 HND 22:55 LAX 32:55'])]));
    expect(ticks).toEqual(['21:00', '01:00 +1', '05:00 +1', '09:00 +1', '13:00 +1']);
  });

  test('in LCL is on whole hours of the place where the work begins', () => {
    const home = flight(10, 'CS838 HND 10:00 HND 12:00', { depAirport: 'DEL', startOffsetMin: 330 });
    const seen = glance([off(10)], [duty(10, [home])], 'LCL');
    expect(ticksOf(seen)).toEqual(['05:00', '06:00', '07:00', '08:00', '09:00']);
    expect(seen.axis).toMatchObject({ fromMs: epoch(10, '08:30'), clock: { airport: 'DEL' } });
  });

  test('is left out between two free days', () => {
    expect(glance([leave(10)], [off(10)]).axis).toBeUndefined();
  });
});

test('standby, deadheads and a second duty each have their block', () => {
  const called = bare(10, [ground(10, 'SBY HND 05:00 09:00'), flight(10, A, { deadhead: true }), B]);
  const { before, after } = glance(
    [standby(10, '05:00', '14:00')],
    [called, duty(10, [ground(10, 'SIM HND 21:00 22:00')])],
  );
  expect(blocksOf(before)).toEqual(['changed standby']);
  expect(blocksOf(after)).toEqual(['changed standby', 'added leg', 'added deadhead', 'added ground']);
  expect(after.duties).toHaveLength(2);
});

test("a date does not look free while yesterday's flight is still in the air", () => {
  const { after } = glance([off(10), off(11), off(12)], trip(10), 'JST', 11);
  expect(after.duties).toEqual([{ fromMs: epoch(11, '00:00'), untilMs: epoch(11, '09:25') }]);
});

test('the rest before a date is given where it differs and holds no day off', () => {
  const late = duty(10, [B]);
  const withDutyOn = (day: number) => glance([duty(day, [A, B]), duty(10, [A, B])], [duty(day, [A, B]), late]);
  expect(withDutyOn(9).rest).toEqual({ before: 18 * 60 + 20, after: 20 * 60 + 50 });
  expect(withDutyOn(7).rest).toBeUndefined();
});

test('on any change, each job is drawn once on its side, inside an axis of at most five whole hours', () => {
  const property = fc.property(irregularChanges, fc.constantFrom(...ZONE_MODES), (sample, mode) => {
    const rules = rosterContext(CODES, sample.person, PLACES);
    for (const compared of compareChange(sample.change, sample.days, rules).dates) {
      const { axis, ...bars } = glanceAt(compared, mode, rules);
      for (const side of SIDES) {
        const jobs = sample.change[side].flatMap((day) => (day.date === compared.date ? day.jobs : []));
        expect(bars[side].blocks.map(({ job }) => job.id).sort()).toEqual(jobs.map(({ id }) => id).sort());
        const drawn = [...bars[side].blocks, ...bars[side].duties];
        expect(drawn.filter(({ fromMs, untilMs }) => fromMs < axis.fromMs || untilMs > axis.untilMs)).toEqual([]);
      }
      if (axis) expect(axis.ticks.map(({ time }) => time).join()).toMatch(/^(\d\d:00,?){2,5}$/);
    }
  });
  fc.assert(property, { seed: 13, numRuns: 100 });
});
