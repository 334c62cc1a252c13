import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_FIELDS, JOB_FIELDS, compareRosters, dayContent, impactOf, type DutyDay } from '../src';
import { A, B, C, at, change, context, duty, feb, flight, off } from './builders';

const kinds = (before, after) => compareRosters(before, after).flatMap(({ rows }) => rows.map((row) => row.kind));
const marked = (before, after) =>
  compareRosters(before, after).flatMap(({ rows }) => rows.flatMap((row) => row.fields));
const impacts = (before, after, around: DutyDay[] = []) =>
  impactOf(change(before, after), compareRosters(before, after), around, context);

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
    expect([kinds(...sides), marked(...sides)]).toEqual([['changed'], ['startUtc', 'endUtc', 'flightNo', 'flightId']]);
    expect(impacts(...sides)[0]).toEqual({ kind: 'reportEarlier', date: feb(10), minutes: 90, byJob: false });
  });

  test('another route is removed and added', () => {
    expect(kinds([duty(10, [A])], [duty(10, ['CS255 HND 10:00 FUK 12:00'])])).toEqual(['removed', 'added']);
  });

  test('a flight that slips past midnight has moved, shows on both days, and is late rather than removed', () => {
    const sides = [
      [duty(10, ['CS106 HND 23:30 LAX 33:30'])],
      [duty(11, ['CS106 HND 00:40 LAX 10:40'], { reportUtc: at(11, '00:00') })],
    ] as const;
    expect(compareRosters(...sides).map(({ date, rows }) => [date, rows.map((row) => row.kind)])).toEqual([
      [feb(10), ['moved']],
      [feb(11), ['moved']],
    ]);
    expect(impacts(...sides)[0]).toMatchObject({ kind: 'reportLater', minutes: 90 });
    expect(impacts(...sides).map(({ kind }) => kind)).not.toContain('dutyRemoved');
  });

  test("the next day's flight of the same number is another flight", () => {
    expect(kinds([duty(10, [A])], [duty(11, [A])])).toEqual(['removed', 'added']);
  });

  test('becoming a deadhead is a change, and flight time falls', () => {
    const sides = [[duty(10, [A])], [duty(10, [flight(10, A, { deadhead: true })])]] as const;
    expect([kinds(...sides), marked(...sides)]).toEqual([['changed'], ['deadhead']]);
    expect(impacts(...sides)).toEqual([{ kind: 'flightTime', before: 95, after: 0 }]);
  });

  test('a day off that becomes a duty is lost', () => {
    const sides = [[off(10)], [duty(10, [A, B])]] as const;
    expect(kinds(...sides)).toEqual(['added', 'added']);
    expect(impacts(...sides)[0]).toEqual({ kind: 'dayOffLost', date: feb(10) });
  });

  test('a missing day is a duty removed', () => {
    expect(kinds([duty(10, [A, B])], [])).toEqual(['removed', 'removed']);
    expect(impacts([duty(10, [A, B])], [])[0]).toEqual({ kind: 'dutyRemoved', date: feb(10) });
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
    const value = field.endsWith('Utc') ? at(10, '10:30') : field === 'deadhead' ? true : 'other';
    expect(marked([duty(10, [job])], [duty(10, [{ ...job, [field]: value }])])).toEqual([field]);
  });

  test.each(DAY_FIELDS)("a day's %s alone is noticed", (field) => {
    const day = duty(10, [A]);
    const value = field.endsWith('Utc') ? at(10, '08:00') : day[field] === false ? true : 'other';
    expect(compareRosters([day], [{ ...day, [field]: value }])).toMatchObject([{ fields: [field], differs: true }]);
  });
});

describe('what changes for you', () => {
  test('a passport is now needed', () => {
    expect(impacts([duty(10, [A])], [duty(10, [A], { passportRequired: true })])).toEqual([
      { kind: 'passportNeeded', date: feb(10) },
    ]);
  });

  test('shorter rest counts the days outside the change', () => {
    const longer = duty(10, ['CS051 HND 08:30 CTS 10:05', 'CS060 CTS 15:30 HND 17:10']);
    const found = impacts([duty(10, [A, B])], [longer], [duty(9, [A, B]), duty(11, [A, B])]);
    expect(found.map(({ kind }) => kind)).toEqual(['reportEarlier', 'releaseLater', 'restBefore', 'restAfter']);
    expect(found.slice(2)).toMatchObject([
      { before: 1100, after: 1010 },
      { before: 1100, after: 920 },
    ]);
  });

  test('a night away, and a new place to report', () => {
    const found = impacts([duty(10, [A, B]), duty(11, [A, B])], [duty(10, [A]), duty(11, [B])]);
    expect(found).toContainEqual({ kind: 'moreNightsAway', count: 1 });
    expect(found).toContainEqual({ kind: 'reportPlace', date: feb(11), before: 'HND', after: 'CTS' });
  });

  test('a day off gained', () => {
    expect(impacts([duty(10, [A, B])], [off(10)]).map(({ kind }) => kind)).toEqual([
      'dayOffGained',
      'dutyRemoved',
      'flightTime',
    ]);
  });

  test('with no report time given, the first jobs are compared and none is guessed', () => {
    const [found] = impacts([duty(10, [A], { reportUtc: null })], [duty(10, ['CS053 HND 09:30 CTS 11:35'])]);
    expect(found).toEqual({ kind: 'reportEarlier', date: feb(10), minutes: 30, byJob: true });
  });
});

describe('properties', () => {
  // Few values, so that ties and near-matches are common.
  const job = fc.tuple(
    fc.constantFrom('CS1', 'CS2', 'CS3'),
    fc.constantFrom('HND', 'CTS'),
    fc.constantFrom(1, 9, 10, 11, 23),
    fc.boolean(),
    fc.boolean(),
  );
  const roster = fc
    .uniqueArray(fc.tuple(fc.integer({ min: 10, max: 13 }), fc.array(job, { maxLength: 4 })), {
      selector: ([day]) => day,
    })
    .map((days) =>
      days.map(([day, jobs]) =>
        duty(
          day,
          jobs.map(([number, from, hour, deadhead, onGround]) =>
            flight(day, `${number} ${from} ${hour}:00 FUK ${hour + 1}:00`, {
              deadhead,
              ...(onGround && { flightId: null, flightNo: null }),
            }),
          ),
        ),
      ),
    );
  const holds = (check) => fc.assert(fc.property(roster, roster, check), { seed: 4, numRuns: 500 });
  const outline = (before, after, rename = {}) =>
    compareRosters(before, after).flatMap(({ date, rows }) =>
      rows.map((row) => `${date} ${rename[row.kind] ?? row.kind} ${row.fields}`),
    );
  const reversed = (days) => days.map((day) => ({ ...day, jobs: day.jobs.toReversed() })).toReversed();

  test('a roster against itself has no difference', () => {
    holds((days) => void expect(compareRosters(days, reversed(days)).filter((day) => day.differs)).toEqual([]));
  });

  test('swapping the sides swaps added and removed', () => {
    holds(
      (a, b) => void expect(outline(b, a, { added: 'removed', removed: 'added' }).sort()).toEqual(outline(a, b).sort()),
    );
  });

  test('every job appears exactly once on its side', () => {
    holds((before, after) => {
      for (const [side, days] of Object.entries({ before, after })) {
        const shown = compareRosters(before, after).flatMap(({ date, rows }) =>
          rows.flatMap((row) => (row[side]?.date === date ? row[side].job.id : [])),
        );
        expect(shown.sort()).toEqual(days.flatMap((day) => day.jobs.map(({ id }) => id)).sort());
      }
    });
  });

  test('input order does not matter', () => {
    holds((a, b) => void expect(outline(reversed(a), reversed(b))).toEqual(outline(a, b)));
  });

  test('no difference in content goes unshown', () => {
    holds((a, b) => {
      for (const day of compareRosters(a, b))
        if (!day.differs) expect(dayContent(day.after)).toBe(dayContent(day.before));
    });
  });
});
