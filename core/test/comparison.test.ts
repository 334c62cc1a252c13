import { describe, expect, test } from 'vitest';
import { DAY_FIELDS, JOB_FIELDS, compareChange } from '../src';
import { A, B, C, at, change, context, duty, feb, flight, impactsOf, kindsOf, off } from './builders';
import { DAY_EDITS, JOB_EDITS } from './field-edits';

const compared = (before, after) => compareChange(change(before, after), [], context).dates;
const rowsOf = ({ duties }) => duties.flatMap(({ rows }) => rows);
const kinds = (before, after) => kindsOf(compared(before, after).flatMap(rowsOf));
const marked = (before, after) =>
  compared(before, after)
    .flatMap(rowsOf)
    .flatMap((row) => row.fields);

describe('rows', () => {
  test('jobs in another order, with new ids, are the same', () => {
    expect(kinds([duty(10, [A, B])], [duty(10, [B, A])])).toEqual(['same', 'same']);
  });

  test('a job added in front does not shift the others', () => {
    expect(kinds([duty(10, [B, C])], [duty(10, [A, B, C])])).toEqual(['added', 'same', 'same']);
  });

  test('a later end marks only the end', () => {
    const sides = [[duty(10, [A])], [duty(10, ['CS053 HND 10:00 CTS 11:50'])]] as const;
    expect([kinds(...sides), marked(...sides)]).toEqual([['changed'], ['endUtc']]);
  });

  test('an earlier flight on the same route changes number and times', () => {
    const sides = [[duty(10, [A])], [duty(10, ['CS051 HND 08:30 CTS 10:05'])]] as const;
    expect([kinds(...sides), marked(...sides)]).toEqual([['changed'], ['startUtc', 'endUtc', 'flightNo']]);
    expect(impactsOf(...sides)[0]).toMatchObject({
      kind: 'shift',
      dates: [feb(10)],
      minutes: -90,
      after: { kind: 'report' },
    });
  });

  test('another route is removed and added', () => {
    expect(kinds([duty(10, [A])], [duty(10, ['CS255 HND 10:00 FUK 12:00'])])).toEqual(['removed', 'added']);
  });

  test('a flight that slips past midnight has moved, shows on both days, and is late rather than removed', () => {
    const sides = [
      [duty(10, ['CS106 HND 23:30 LAX 33:30'])],
      [duty(11, ['CS106 HND 00:40 LAX 10:40'], { reportUtc: at(11, '00:00') })],
    ] as const;
    expect(compared(...sides).map((day) => [day.date, kindsOf(rowsOf(day))])).toEqual([
      [feb(10), ['moved']],
      [feb(11), ['moved']],
    ]);
    expect(impactsOf(...sides)[0]).toMatchObject({ kind: 'shift', minutes: 90, after: { kind: 'report' } });
    expect(kindsOf(impactsOf(...sides))).not.toContain('dutyRemoved');
  });

  test("the next day's flight of the same number is another flight", () => {
    expect(kinds([duty(10, [A])], [duty(11, [A])])).toEqual(['removed', 'added']);
  });

  test('becoming a deadhead is a change, and flight time falls', () => {
    const sides = [[duty(10, [A])], [duty(10, [flight(10, A, { deadhead: true })])]] as const;
    expect([kinds(...sides), marked(...sides)]).toEqual([['changed'], ['deadhead']]);
    expect(impactsOf(...sides)).toMatchObject([{ kind: 'deadhead' }, { kind: 'flightTime', before: 95, after: 0 }]);
  });

  test('a day off that becomes a duty is lost', () => {
    const sides = [[off(10)], [duty(10, [A, B])]] as const;
    expect(kinds(...sides)).toEqual(['added', 'added']);
    expect(impactsOf(...sides)[0]).toMatchObject({ kind: 'dutyAdded', replaces: 'OFF', dates: [feb(10)] });
  });

  test('a missing day is a duty removed', () => {
    expect(kinds([duty(10, [A, B])], [])).toEqual(['removed', 'removed']);
    expect(impactsOf([duty(10, [A, B])], [])[0]).toMatchObject({ kind: 'dutyRemoved', dates: [feb(10)] });
  });

  test('of two legs on one route, the nearest start is the pair', () => {
    const before = [duty(10, ['CS1 HND 07:00 CTS 08:30', 'CS3 HND 15:00 CTS 16:30'])];
    expect(kinds(before, [duty(10, ['CS5 HND 14:00 CTS 15:30'])])).toEqual(['removed', 'changed']);
  });

  test('one instant spelled two ways is no difference', () => {
    const respelled = flight(10, A, { startUtc: '2027-02-10T10:00:00+09:00' });
    expect(kinds([duty(10, [A])], [duty(10, [respelled])])).toEqual(['same']);
  });

  test.each(JOB_FIELDS)("a job's %s alone is noticed", (field) => {
    const job = flight(10, A);
    expect(marked([duty(10, [job])], [duty(10, [{ ...job, ...JOB_EDITS[field] }])])).toEqual([field]);
  });

  test.each(DAY_FIELDS)("a day's %s alone is noticed", (field) => {
    const day = duty(10, [A]);
    const edit = DAY_EDITS.content[field] ?? DAY_EDITS.information[field];
    expect(compared([day], [{ ...day, ...edit }])).toMatchObject([{ duties: [{ fields: [field] }], differs: true }]);
  });
});

describe('several duties on a date', () => {
  const morning = duty(10, [A, B]);
  const night = duty(10, ['CS71 HND 21:00 ICN 23:00', 'CS72 ICN 24:00 HND 26:00']);

  test('a duty added in front does not shift the other', () => {
    expect(compared([night], [morning, { ...night }])[0].duties).toMatchObject([
      { after: morning, rows: [{ kind: 'added' }, { kind: 'added' }] },
      { before: night, after: night, fields: [], rows: [{ kind: 'same' }, { kind: 'same' }] },
    ]);
  });

  test('duties pair by the jobs that they share before the nearest start', () => {
    const delayed = duty(10, ['CS053 HND 18:00 CTS 19:35', 'CS058 CTS 20:30 HND 22:10']);
    expect(compareChange(change([morning, night], [delayed]), [], context).duties).toMatchObject({
      pairs: [{ before: { day: morning }, after: { day: delayed } }],
      removed: [{ day: night }],
    });
  });

  test('a removed duty comes before the one that takes its start, in whichever order they are sent', () => {
    const delayed = duty(10, ['CS053 HND 21:00 CTS 22:35', 'CS058 CTS 23:30 HND 25:10']);
    for (const before of [
      [morning, night],
      [night, morning],
    ]) {
      expect(compared(before, [delayed])[0].duties.map((line) => line.before)).toEqual([night, morning]);
    }
  });

  test('a flight pairs with the leg that goes on, and not with its return to the ramp', () => {
    const before = duty(10, ['CS053 HND 08:00 CTS 09:35']);
    const after = duty(10, ['CS053 HND 08:00 HND 08:15', 'CS053 HND 09:40 CTS 11:15']);
    expect(compared([before], [after]).flatMap(rowsOf)).toMatchObject([
      { kind: 'added', after: { job: after.jobs[0] } },
      { kind: 'changed', before: { job: before.jobs[0] }, after: { job: after.jobs[1] } },
    ]);
  });
});
