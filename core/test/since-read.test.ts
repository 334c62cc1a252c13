import { describe, expect, test } from 'vitest';
import {
  impactsSinceRead,
  rangeOf,
  readingsBehind,
  rosterContext,
  successionOf,
  summarizeSinceRead,
  type ScheduleChange,
} from '../src';
import { A, B, at, change, context, duty, epoch, feb, flight, kindsOf, off } from './builders';
import { CODES, PLACES, sampleChanges } from './irregular';

const roster = [duty(10, [A, B]), off(11)];
const home = (day: number) => flight(day, 'CS070 CTS 18:00 HND 19:40', { deadhead: true, jobCode: 'DH' });
const readingOf = (read: ScheduleChange, seenAt = at(10, '07:00')) => ({
  seenAt,
  ranges: [rangeOf(read)],
  days: read.after,
});
const replacedBy = (id: string, supersededBy: string | null, fields: Partial<ScheduleChange> = {}) =>
  change([roster[0]], [duty(10, [A, home(10)])], { id, status: 'SUPERSEDED', supersededBy, ...fields });

const since = (read: ScheduleChange, live: ScheduleChange, others: ScheduleChange[] = []) =>
  impactsSinceRead(live, [readingOf(read)], roster, [live, ...others], context);

describe('what was read', () => {
  const first = replacedBy('1', '2');
  const second = replacedBy('2', 'X');
  const live = change([roster[0]], [duty(10, [A])]);

  test('is nothing for someone who looked at none of the line', () => {
    expect(successionOf(first, [live, second, first])).toEqual([first, second, live]);
    expect(readingsBehind(live, [live, second, first], { X: at(10, '08:00'), other: at(10, '06:00') })).toEqual([]);
  });

  test("takes a look that the server has not heard of after the server's own", () => {
    const told = { ...live, lastRead: readingOf(first) };
    expect(readingsBehind(told, [told, second, first], { 2: at(10, '07:30') })).toEqual([
      readingOf(first),
      readingOf(second, at(10, '07:30')),
    ]);
  });

  test('is the change itself once it is withdrawn, but not once it is recorded', () => {
    const withdrawn = replacedBy('1', null, { seenAt: at(10, '07:00') });
    expect(readingsBehind(withdrawn, [], {})).toEqual([readingOf(withdrawn)]);
    expect(readingsBehind({ ...withdrawn, recordedAt: at(11, '07:00') }, [], {})).toEqual([]);
  });
});

describe('what differs from it', () => {
  const overnight = change(roster, [duty(10, [A]), duty(11, [home(11)])]);
  const sameDay = change([roster[0]], [duty(10, [A, home(10)])]);

  test('reaches a date that the replacement leaves out', () => {
    expect(since(overnight, sameDay)).toContainEqual(
      expect.objectContaining({ kind: 'dutyRemoved', dates: [feb(11)] }),
    );
  });

  test('calls nothing gone that another pending change still asks for', () => {
    const other = change([roster[1]], [duty(11, [home(11)])], { id: 'Y' });
    expect(kindsOf(since(overnight, sameDay, [other]))).not.toContain('dutyRemoved');
  });

  test('includes a hotel or note that has been dropped', () => {
    const instructed = duty(10, [A], {
      stay: { hotel: 'Chitose Inn', phone: null, address: null },
      note: 'Take a taxi',
    });
    const read = change(roster, [instructed, overnight.after[1]]);
    expect(kindsOf(since(read, overnight))).toEqual(['hotelRemoved', 'noteRemoved']);
  });

  test("leads with what has vanished where the change's own summary gives the weightiest, and folds neither", () => {
    const impacts = since(sameDay, overnight);
    const summaryWith = (told: string) =>
      summarizeSinceRead(impacts, epoch(10, '08:00'), (line: any) => line.kind === told);
    expect(summaryWith('stayAdded').lead.kind).toBe('jobsRemoved');
    expect(kindsOf(summaryWith('stayAdded').neverFolded.flat())).toContain('stayAdded');
    expect(summaryWith('nothing').lead.kind).toBe('stayAdded');
    expect(kindsOf(summaryWith('nothing').neverFolded.flat())).toContain('jobsRemoved');
  });

  test('on any change, is nothing when it is sent again, and has a lead and loses no line when it is withdrawn', () => {
    for (const { person, days, change: read } of sampleChanges(60)) {
      const rules = rosterContext(CODES, person, PLACES);
      expect(impactsSinceRead(read, [readingOf(read)], days, [read], rules)).toEqual([]);
      const impacts = impactsSinceRead(read, [readingOf(read)], days, [], rules);
      const isTold = (line) => impacts.indexOf(line) % 2 === 0;
      const { lead, lines, neverFolded, foldable } = summarizeSinceRead(impacts, Date.parse(read.issuedAt), isTold);
      const indexesOf = (items) =>
        items
          .flat()
          .map((impact) => impacts.indexOf(impact))
          .sort();
      expect(indexesOf([lead, ...lines])).toEqual(indexesOf(impacts));
      expect(indexesOf([...neverFolded, ...foldable])).toEqual(indexesOf(lines));
    }
  });
});
