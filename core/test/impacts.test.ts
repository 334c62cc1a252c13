import { describe, expect, test } from 'vitest';
import { headlinesFor, leadOf, reviewChange, weightOf } from '../src';
import {
  A,
  B,
  at,
  bare,
  change,
  context,
  duty,
  epoch,
  feb,
  flight,
  ground,
  impactsOf,
  kindsOf,
  leave,
  off,
} from './builders';

const NOW = epoch(1, '12:00');
const startShifts = (impacts) => impacts.filter(({ edge }) => edge === 'start');
const ofKind = (wanted: string, impacts) => impacts.filter(({ kind }) => kind === wanted);
const jobless = (day: number, report: string, release?: string) =>
  duty(day, [], { reportUtc: at(day, report), releaseUtc: release ? at(day, release) : null });

describe('when to turn up', () => {
  test.each([
    ['later', jobless(10, '06:00', '18:00'), '13:00', 7 * 60],
    ['earlier', jobless(10, '13:00'), '05:00', -8 * 60],
  ])('a report with no jobs that becomes a job with no report starts %s', (_way, before, start, minutes) => {
    const impacts = impactsOf([before], [bare(10, [ground(10, `SIM HND ${start} 17:00`)])]);
    expect(startShifts(headlinesFor(feb(10), impacts, NOW))).toMatchObject([
      { minutes, after: { kind: 'jobStart', utc: at(10, start) } },
    ]);
  });

  test('with no report given, the first job stands in and none is guessed', () => {
    const [found] = impactsOf([duty(10, [A], { reportUtc: null })], [duty(10, ['CS053 HND 09:30 CTS 11:35'])]);
    expect(found).toMatchObject({ minutes: -90, before: { kind: 'jobStart' }, after: { kind: 'report' } });
  });

  test.each([
    ['no jobs', [jobless(10, '23:30'), jobless(11, '20:00')], jobless(11, '00:30')],
    [
      'jobs',
      [duty(10, [ground(10, 'SIM HND 24:30 28:00')]), duty(11, [ground(11, 'MTG HND 21:00 22:00')])],
      duty(11, [ground(11, 'SIM HND 01:30 05:00')]),
    ],
    [
      'flights',
      [
        duty(10, ['CS71 HND 24:30 ICN 26:30', 'CS72 ICN 27:30 HND 29:30']),
        duty(11, ['CS73 HND 21:00 ICN 23:00', 'CS74 ICN 24:00 HND 26:00']),
      ],
      duty(11, ['CS71 HND 01:30 ICN 03:30', 'CS72 ICN 04:30 HND 06:30']),
    ],
  ])(
    "a duty with %s that slips past midnight, in place of that date's own, is followed there",
    (_kind, before, after) => {
      const impacts = impactsOf(before, [after]);
      const lead = leadOf(impacts, NOW);
      expect(lead).toMatchObject({
        before: { utc: at(10, '23:30') },
        after: { utc: at(11, '00:30') },
        dates: [feb(11), feb(10)],
      });
      expect(weightOf(lead)).toBe('earlierStart');
      expect(ofKind('dutyRemoved', impacts)).toMatchObject([{ duty: { start: { utc: at(11, '20:00') } } }]);
    },
  );

  test('a new pick-up is an earlier start, and a report that moves behind it is given as well', () => {
    const after = duty(10, [A, B], { pickupUtc: at(10, '08:00'), reportUtc: at(10, '09:20') });
    expect(impactsOf([duty(10, [A, B])], [after])).toMatchObject([
      { minutes: -60, after: { kind: 'pickup' } },
      { minutes: 20, after: { kind: 'report' } },
    ]);
  });

  test('the later half of a split duty is not the whole duty starting later', () => {
    const impacts = impactsOf([duty(10, [A, B])], [duty(10, [A]), duty(10, ['CS058 CTS 20:30 HND 22:10'])]);
    expect(startShifts(impacts)).toEqual([]);
    expect(ofKind('dutyAdded', impacts)).toMatchObject([{ ordinal: 2 }]);
  });

  test.each([
    ['a departure with no report', {}, 'CS053 HND 09:00 CTS 10:35', {}],
    ['a new pick-up', { reportUtc: at(10, '09:00') }, A, { pickupUtc: at(10, '08:00') }],
  ])('after standby, %s that needs the person sooner is an earlier start', (_kind, calls, leg, newCalls) => {
    const waiting = ground(10, 'SBY HND 05:00 07:00');
    const impacts = impactsOf(
      [bare(10, [waiting, A, B], calls)],
      [bare(10, [waiting, leg, B], { ...calls, ...newCalls })],
    );
    expect(leadOf(impacts, NOW)).toMatchObject({ kind: 'shift', edge: 'start', minutes: -60 });
  });
});

describe('a lost call is said as such, and is no later start', () => {
  test('a pick-up', () => {
    expect(impactsOf([duty(10, [A, B], { pickupUtc: at(10, '08:00') })], [duty(10, [A, B])])).toMatchObject([
      { kind: 'pickupRemoved', step: { kind: 'report', utc: at(10, '09:00') } },
    ]);
  });

  test.each([
    ['before a flight', duty(10, [A, B])],
    ['between a pick-up and a flight', duty(10, [A, B], { pickupUtc: at(10, '08:00') })],
    [
      'between standby and a flight',
      duty(10, [ground(10, 'SBY HND 05:00 07:00'), A, B], { reportUtc: at(10, '09:00') }),
    ],
  ])('a report %s', (_kind, before) => {
    expect(impactsOf([before], [{ ...before, reportUtc: null }])).toMatchObject([
      { kind: 'reportRemoved', step: { kind: 'jobStart', utc: at(10, '10:00') } },
    ]);
  });

  test('a report with no jobs, whose flights arrive without it', () => {
    const impacts = impactsOf([jobless(10, '09:00')], [bare(10, [A, B])]);
    expect([impacts[0].kind, startShifts(impacts)]).toEqual(['reportRemoved', []]);
  });
});

describe('where', () => {
  test('the same report at the other airport of the city leads, and is on the marker', () => {
    const impacts = impactsOf([duty(10, [A, B])], [duty(10, ['CS053 NRT 10:00 CTS 11:35', B])]);
    const atNarita = { kind: 'startPlace', before: 'HND', after: 'NRT', step: { utc: at(10, '09:00') } };
    expect([leadOf(impacts, NOW), ...headlinesFor(feb(10), impacts, NOW)]).toMatchObject([atNarita, atNarita]);
  });

  test('ending at the other airport of the city is said, and is no stay', () => {
    expect(impactsOf([duty(10, [A, B])], [duty(10, [A, 'CS058 CTS 12:30 NRT 14:10'])])).toMatchObject([
      { kind: 'endPlace', before: 'HND', after: 'NRT' },
      { kind: 'rerouted' },
    ]);
  });

  test('where a taxi and the report after it both move, the place to begin comes first', () => {
    const byTaxi = (from: string, to: string) => {
      const taxi = flight(10, `TAXI ${from} 07:00 ${to} 08:30`, { jobCode: 'TAXI', flightNo: null, flightId: null });
      return duty(10, [taxi, `CS053 ${to} 10:00 CTS 11:35`, B], { reportUtc: at(10, '09:00') });
    };
    expect(headlinesFor(feb(10), impactsOf([byTaxi('HND', 'NRT')], [byTaxi('NRT', 'HND')]), NOW)).toMatchObject([
      { after: 'NRT', step: { utc: at(10, '07:00') } },
      { after: 'HND', step: { kind: 'report' } },
    ]);
  });

  test('a duty with no jobs during a stay is not put at the base', () => {
    const around = [duty(9, [A]), duty(11, [B])];
    const meeting = duty(10, [ground(10, 'MTG CTS 10:00 12:00')]);
    const placeless = jobless(10, '09:00', '12:30');
    const impacts = [...impactsOf([meeting], [placeless], around), ...impactsOf([placeless], [meeting], around)];
    expect(kindsOf(impacts).filter((kind) => kind.endsWith('Place'))).toEqual([]);
  });

  test('a night away, and a new place to report', () => {
    const impacts = impactsOf([duty(10, [A, B]), duty(11, [A, B])], [duty(10, [A]), duty(11, [B])]);
    expect(ofKind('nightsAway', impacts)).toMatchObject([{ more: 1 }]);
    expect(ofKind('startPlace', impacts)).toMatchObject([{ dates: [feb(11)], before: 'HND', after: 'CTS' }]);
  });

  test.each([
    ['days off', [off(13), off(14)]],
    ['blank dates', []],
  ])('%s that become a stay show it, beside the old days and on their markers', (_kind, free) => {
    const london = [duty(12, ['CS41 HND 09:00 LHR 23:00']), duty(15, ['CS42 LHR 04:00 HND 18:00'])];
    const { dates, impacts } = reviewChange(change([duty(12, [A, B]), ...free], london), [], [], context);
    const inLondon = { stay: { airport: 'LHR' } };
    expect(leadOf(impacts, NOW)).toMatchObject({ kind: 'stayAdded', ...inLondon });
    for (const date of [feb(13), feb(14)]) {
      expect(dates.find((compared) => compared.date === date)).toMatchObject({
        differs: true,
        facts: { after: inLondon },
      });
      expect(headlinesFor(date, impacts, NOW)).toMatchObject([inLondon]);
    }
  });

  test('a passport is now needed', () => {
    expect(impactsOf([duty(10, [A])], [duty(10, [A], { passportRequired: true })])).toMatchObject([
      { kind: 'passportNeeded', dates: [feb(10)] },
    ]);
  });
});

describe('days off', () => {
  test('annual leave that becomes a day off is said', () => {
    expect(impactsOf([leave(10)], [off(10)])).toMatchObject([{ kind: 'code', before: 'AL', after: 'OFF' }]);
  });

  test.each([
    ['a release', 11, { releaseUtc: at(11, '01:05') }],
    ['a pick-up', 9, { pickupUtc: at(9, '23:30') }],
  ])('%s that runs into a day off outside the change leads', (_kind, freeDay, times) => {
    const before = duty(10, [A, B], { releaseUtc: at(10, '17:05') });
    expect(leadOf(impactsOf([before], [{ ...before, ...times }], [off(freeDay)]), NOW)).toMatchObject({
      kind: 'intoDayOff',
      dates: [feb(freeDay), feb(10)],
      step: { utc: Object.values(times)[0] },
    });
  });

  test('a day off gained', () => {
    expect(kindsOf(impactsOf([duty(10, [A, B])], [off(10)]))).toEqual(['dutyRemoved', 'dayOffGained', 'flightTime']);
  });
});

describe('rest', () => {
  test('shorter rest counts the days outside the change', () => {
    const longer = duty(10, ['CS051 HND 08:30 CTS 10:05', 'CS060 CTS 15:30 HND 17:10']);
    const impacts = impactsOf([duty(10, [A, B])], [longer], [duty(9, [A, B]), duty(11, [A, B])]);
    expect(ofKind('shift', impacts)).toMatchObject([
      { edge: 'start', minutes: -90 },
      { edge: 'end', minutes: 180 },
    ]);
    expect(ofKind('rest', impacts)).toMatchObject([
      { before: 1100, after: 1010 },
      { before: 1100, after: 920 },
    ]);
  });

  test('each of two pending changes gives the rest that is left if both are approved', () => {
    const roster = [duty(2, [A, B]), duty(3, [A, B])];
    const late = change([roster[0]], [duty(2, [A, B], { releaseUtc: at(2, '22:45') })]);
    const early = change([roster[1]], [duty(3, [A, B], { reportUtc: at(3, '05:30') })]);
    for (const [own, other] of [
      [late, early],
      [early, late],
    ]) {
      const { impacts } = reviewChange(own, roster, [other], context);
      expect(impacts.filter(({ needsOthers }) => needsOthers)).toMatchObject([
        { kind: 'rest', after: 6 * 60 + 45, hasOneOther: true },
      ]);
    }
    const third = change([], [duty(20, [A, B])]);
    const { impacts } = reviewChange(late, roster, [early, third], context);
    expect(impacts.filter(({ needsOthers }) => needsOthers)).toMatchObject([{ hasOneOther: false }]);
  });
});
