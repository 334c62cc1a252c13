import { describe, expect, test } from 'vitest';
import { headlinesFor, leadOf, limitLevel, nextCallWith, summarize } from '../src';
import { A, B, at, change, context, duty, epoch, feb, impactsOf, kindsOf, off, standby } from './builders';

const NOW = epoch(1, '00:00');
const usual = (day: number, fields = {}) => duty(day, [A, B], fields);
const reportingAt = (day: number, time: string) => usual(day, { reportUtc: at(day, time) });

describe('the lead', () => {
  test('of a diversion under way is the night away, and nothing is said of the report that is past', () => {
    const before = [duty(10, [A, B, 'CS31 HND 15:00 ITM 16:10', 'CS32 ITM 17:00 HND 18:10']), usual(11)];
    const after = [duty(10, [A, B, 'CS31 HND 15:00 FUK 17:00']), duty(11, ['CS250 FUK 10:15 HND 11:45'])];
    const impacts = impactsOf(before, after);
    expect(leadOf(impacts, epoch(10, '15:30'))).toMatchObject({ kind: 'stayAdded', stay: { airport: 'FUK' } });
    expect(impacts.filter((impact) => impact['edge'] === 'start')).toMatchObject([{ dates: [feb(11)], minutes: 15 }]);
    expect(kindsOf(impacts)).toEqual(expect.arrayContaining(['rerouted', 'jobsRemoved']));
  });

  test("of a diversion is where it ends, when tomorrow's duty still begins at the base", () => {
    const before = [duty(10, [A, B, 'CS31 HND 15:00 ITM 16:10', 'CS32 ITM 17:00 HND 18:10']), usual(11)];
    const after = [duty(10, [A, B, 'CS31 HND 15:00 FUK 17:00']), reportingAt(11, '09:15')];
    expect(leadOf(impactsOf(before, after), epoch(10, '15:30'))).toMatchObject({ kind: 'endPlace', after: 'FUK' });
  });

  test('goes by weight, and not by date', () => {
    const lightestFirst = [
      ['jobsAdded', [usual(4)], [duty(4, [A, B, 'CS31 HND 15:00 ITM 16:10', 'CS32 ITM 17:00 HND 18:10'])]],
      ['passportNeeded', [usual(6)], [usual(6, { passportRequired: true })]],
      ['startPlace', [usual(8)], [duty(8, ['CS053 NRT 10:00 CTS 11:35', B])]],
      ['shift', [usual(10)], [reportingAt(10, '08:00')]],
      ['dutyAdded', [off(12)], [usual(12)]],
      ['stayAdded', [usual(14), usual(15)], [duty(14, [A]), duty(15, [B])]],
      ['callOut', [standby(17, '06:00', '15:00')], [usual(17)]],
    ] as const;
    lightestFirst.forEach(([kind], index) => {
      const parts = lightestFirst.slice(0, index + 1);
      expect(
        leadOf(
          impactsOf(
            parts.flatMap(([, before]) => before),
            parts.flatMap(([, , after]) => after),
          ),
          NOW,
        ).kind,
      ).toBe(kind);
    });
  });

  test.each([
    ['the weightiest ahead', epoch(1, '12:00'), 5],
    ['a lighter one in the next 24 hours', epoch(9, '12:00'), 10],
    ['the weightiest still ahead', epoch(6, '12:00'), 20],
    ['the weightiest, once all are past', epoch(25, '12:00'), 5],
  ])('is %s', (_kind, now, day) => {
    const impacts = impactsOf(
      [off(5), usual(10), usual(20)],
      [usual(5), reportingAt(10, '09:30'), reportingAt(20, '08:00')],
    );
    expect(leadOf(impacts, now).dates).toEqual([feb(day)]);
  });

  test('is not a line whose dates only lie on either side of the next 24 hours', () => {
    const after = [usual(5, { mealProvided: true }), reportingAt(12, '06:00'), usual(20, { mealProvided: true })];
    const impacts = impactsOf([usual(5), usual(12), usual(20)], after);
    expect(leadOf(impacts, epoch(10, '12:00'))).toMatchObject({ kind: 'shift', minutes: -180 });
  });
});

test("a month's small shifts share a line, and hide neither the trip, the days off nor the passport", () => {
  const shifted = [2, 3, 4, 5, 6, 7];
  const abroad = { passportRequired: true };
  const london = [duty(12, ['CS41 HND 09:00 LHR 23:00'], abroad), duty(14, ['CS42 LHR 04:00 HND 18:00'], abroad)];
  const impacts = impactsOf(
    [...shifted.map((day) => usual(day)), off(12), off(13), off(14)],
    [...shifted.map((day) => reportingAt(day, '08:55')), ...london],
  );
  const { lead, lines, neverFolded } = summarize(impacts, NOW);
  const single: any[] = lines.filter((line) => !Array.isArray(line));
  const lost = single.filter(({ kind, replaces }) => kind === 'dayOffLost' || replaces === 'OFF');
  expect(lead).toMatchObject({ kind: 'stayAdded', stay: { airport: 'LHR' } });
  expect(lost.flatMap(({ dates }) => dates)).toEqual([feb(12), feb(13), feb(14)]);
  expect(kindsOf(neverFolded.flat())).toEqual(expect.arrayContaining(['dutyAdded', 'dayOffLost', 'passportNeeded']));
  expect(lines.filter(Array.isArray)).toMatchObject([shifted.map((day) => ({ dates: [feb(day)], minutes: -5 }))]);
});

test('only the tightest window of hours never folds, alone and with other changes, and others that are over get room first', () => {
  const hours = (after: number, maxMin: number, needsOthers = false): any => ({
    kind: 'hours',
    after,
    limit: { maxMin },
    level: limitLevel(after, maxMin),
    needsOthers,
    dates: [],
    fromMs: NOW,
    untilMs: Infinity,
  });
  const near = hours(950, 1000);
  const over = hours(510, 500);
  const furthestOver = hours(105, 100);
  const together = hours(120, 100, true);
  const impacts = [...impactsOf([usual(10)], [duty(10, [A])]), near, over, furthestOver, together];
  const { neverFolded, foldable } = summarize(impacts, NOW);
  expect(neverFolded).toEqual([furthestOver, together]);
  expect(foldable[0]).toBe(over);
  expect(foldable).toContain(near);
});

test('the approval sheet gives the true next report, which the change may leave as it is', () => {
  const roster = [25, 26, 27, 28, 29].map((day) => usual(day));
  const pending = change(roster, [off(25), usual(26), usual(27), usual(28), reportingAt(29, '07:00')]);
  expect(nextCallWith([pending], epoch(24, '12:00'), roster, context).step.utc).toBe(at(26, '09:00'));
});

describe("a date's marker", () => {
  const markerFor = (before, after) => headlinesFor(feb(10), impactsOf([before], [after]), NOW);

  test.each(['08:00', '08:50'])('gives both a report brought forward to %s and its new place', (time) => {
    const moved = duty(10, ['CS053 NRT 10:00 CTS 11:35', B], { reportUtc: at(10, time) });
    expect(kindsOf(markerFor(usual(10), moved)).sort()).toEqual(['shift', 'startPlace']);
  });

  test('gives a pick-up that is a little earlier beside a report that is much earlier', () => {
    const calling = (pickup: string, report: string) =>
      usual(10, { pickupUtc: at(10, pickup), reportUtc: at(10, report) });
    expect(markerFor(calling('07:30', '09:00'), calling('07:20', '08:15'))).toMatchObject([
      { after: { kind: 'report' } },
      { after: { kind: 'pickup' } },
    ]);
  });
});
