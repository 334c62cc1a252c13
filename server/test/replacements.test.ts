// What a change inherits from those that it replaces: reasons, deadlines, and what the person last read.
import { MINUTE_MS, toInstant } from '@crewsched/core';
import { ScheduleChange } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { feb, flyingDay, flyingMonth, followSync, jst, ok, rosterDesk, startTestServer } from './support';

const noon = (day, minutes = 0) => jst(feb(day), '12:00', minutes);

let server;
let crew;
let desk;
let month;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(noon(2));
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  month = flyingMonth('2027-02');
  await desk.send(month);
});

/** Ten minutes on, sends the whole month again with these days leaving at these times. 10:00 is the approved one. */
async function retime(times, fields = {}) {
  server.clock.advance(10 * MINUTE_MS);
  for (const [day, time] of Object.entries(times)) month[Number(day) - 1] = flyingDay(feb(Number(day)), String(time));
  return (await desk.send(month, fields)).changeId;
}

describe('reasons', () => {
  const reasonsOf = async (id) => (await desk.change(id)).reasons.map(({ reason }) => reason);

  test('a replacement has every one that led to it, with its time and sender', async () => {
    await retime({ 10: '11:00' }, { reason: 'Diverted', issuedBy: 'Ito' });
    await retime({ 10: '12:00' });
    const id = await retime({ 10: '13:00' }, { reason: 'Hotel', issuedBy: 'Ono' });
    expect(ScheduleChange.parse(await desk.change(id)).reasons).toEqual([
      { issuedAt: noon(2, 10), issuedBy: 'Ito', reason: 'Diverted' },
      { issuedAt: noon(2, 20), issuedBy: 'Sato', reason: null },
      { issuedAt: noon(2, 30), issuedBy: 'Ono', reason: 'Hotel' },
    ]);
  });

  test('those of two changes that merge are in order of time', async () => {
    await retime({ 10: '11:00' }, { reason: 'a' });
    await retime({ 12: '11:00' }, { reason: 'b' });
    await retime({ 10: '12:00' }, { reason: 'c' });
    expect(await reasonsOf(await retime({ 9: '12:00', 13: '12:00' }, { reason: 'd' }))).toEqual([...'abcd']);
  });

  test('a new 22nd, then the original 22nd and a new 26th: the first is withdrawn, and passes nothing on', async () => {
    const first = await retime({ 22: '11:00' }, { reason: 'Snow', desk: 'Ops', respondBy: noon(3) });
    await desk.see(first);
    const socket = await crew.connect();
    const second = await retime({ 22: '10:00', 26: '11:00' }, { reason: 'Sickness' });

    expect(await desk.change(first)).toMatchObject({ status: 'SUPERSEDED', supersededBy: null });
    expect((await desk.approve(first)).body.message).toBe('Withdrawn by staff');
    expect(await desk.pending()).toMatchObject([{ fromDate: feb(26), desk: null, respondBy: null, lastRead: null }]);
    expect(await reasonsOf(second)).toEqual(['Sickness']);
    expect((await socket.drain()).map(({ alert }) => alert.targetId)).toEqual([first, second]);
  });
});

describe('deadlines', () => {
  // Every number is a day of February.
  test.each([
    ['due yesterday, then the same date due later', ['10 by 1', '10 by 28'], 28],
    ['the same date due sooner', ['10 by 8', '10 by 5'], 5],
    ['with none given, the old one stands', ['10 by 5', '10'], 5],
    ['a carried date keeps its earlier one', ['10 11 by 5', '11 by 8'], 5],
    ['a carried date with none does not undo the new one', ['10 11', '11 by 8'], 8],
    ['each date is sent anew in its turn', ['10 11 by 5', '11 by 8', '10 by 9'], 8],
    ['a date sent with none keeps its own, not the earliest', ['10 11 by 5', '11 by 8', '11', '10 by 9'], 8],
    ['two changes merge', ['10 by 6', '12 by 5', '9 13 by 8'], 5],
  ])('%s', async (_name, sends, expected) => {
    for (const [index, send] of sends.entries()) {
      const [days, dueDay] = send.split(' by ');
      const times = Object.fromEntries(days.split(' ').map((day) => [day, `1${index + 1}:00`]));
      await retime(times, { respondBy: dueDay && noon(Number(dueDay)) });
    }
    expect(await desk.pending()).toMatchObject([{ respondBy: noon(expected) }]);
  });

  test('a date that goes back to the approved day takes its deadline with it', async () => {
    await retime({ 10: '11:00', 11: '11:00' }, { respondBy: noon(5) });
    await retime({ 11: '12:00' }, { respondBy: noon(8) });
    expect(await desk.change(await retime({ 10: '10:00' }))).toMatchObject({ fromDate: feb(11), respondBy: noon(8) });
  });

  test('one that a reminder moved is the one that is carried', async () => {
    const first = await retime({ 10: '11:00', 11: '11:00' }, { respondBy: noon(5) });
    await ok(desk.remind(first, { respondBy: noon(7) }));
    expect(await desk.change(await retime({ 11: '12:00' }, { respondBy: noon(8) }))).toMatchObject({
      respondBy: noon(7),
    });
  });
});

describe('seen', () => {
  test('the first time stands, and reaches a sync with no alert', async () => {
    const id = await retime({ 10: '11:00' });
    const nextSync = await followSync(crew);
    const socket = await crew.connect();
    server.clock.set(noon(3));
    const seen = await desk.see(id);
    expect(seen).toMatchObject({ status: 'PENDING', seenAt: noon(3) });
    server.clock.set(noon(4));
    expect([await desk.see(id), await desk.see(id, noon(2, 30))]).toEqual([seen, seen]);
    expect(await nextSync()).toEqual({ changes: [seen] });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
  });

  test.each([
    ['2027-02-02T13:00+09:00', noon(2, 60)],
    [noon(1), noon(2, 10)],
    [noon(20), noon(3)],
  ])('a look at %s is kept as %s', async (sent, seenAt) => {
    const id = await retime({ 10: '11:00' });
    server.clock.set(noon(3));
    expect(await desk.see(id, sent)).toMatchObject({ seenAt });
  });

  test('a time that is no instant is refused', async () => {
    const id = await retime({ 10: '11:00' });
    expect((await crew.post(`/changes/${id}/seen`, { seenAt: 'noon' })).body.message).toMatch(/^seenAt: must be/);
    expect(await desk.change(id)).toMatchObject({ seenAt: null });
  });
});

describe('what was last read', () => {
  const asRead = ({ seenAt, fromDate, toDate, after }) => ({
    seenAt,
    ranges: [{ from: fromDate, to: toDate }],
    days: after,
  });
  const lastRead = async () => (await desk.pending())[0].lastRead;

  test('it is carried through unread replacements, with dates that they dropped, until another is read', async () => {
    const first = await desk.see(await retime({ 10: '11:00', 11: '11:00' }));
    await retime({ 11: '10:00' });
    const third = await retime({ 10: '12:00' });
    expect(await desk.change(third)).toMatchObject({ toDate: feb(10), seenAt: null, lastRead: asRead(first) });

    const seen = await desk.see(third);
    expect(await lastRead()).toEqual(asRead(first));
    await retime({ 10: '13:00' });
    expect(await lastRead()).toEqual(asRead(seen));
  });

  test('of three changes that merge, it holds the two that were read', async () => {
    const tenth = await desk.see(await retime({ 10: '11:00' }));
    await retime({ 12: '11:00' });
    const fourteenth = await desk.see(await retime({ 14: '11:00' }));
    await retime({ 9: '11:00', 15: '11:00' });
    expect(await lastRead()).toEqual({
      seenAt: fourteenth.seenAt,
      ranges: [tenth, fourteenth].flatMap((change) => asRead(change).ranges),
      days: [...tenth.after, ...fourteenth.after],
    });
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('looks told after a flight, in the order %i, %i, reach the live change', async (...order) => {
    const ids = [];
    for (const time of ['11:00', '12:00', '13:00', '14:00']) ids.push(await retime({ 10: time }));
    await desk.see(ids[3]);
    expect(await lastRead()).toBeNull();
    const nextSync = await followSync(crew);
    for (const index of order) await desk.see(ids[index], noon(2, 15 + 10 * index));
    const [live] = (await nextSync()).changes;
    expect(live).toMatchObject({ id: ids[3], lastRead: asRead(await desk.change(ids[1])) });
  });

  test('a look back at history, after reading the live change, does not count', async () => {
    const first = await desk.see(await retime({ 10: '11:00' }));
    const skipped = await retime({ 10: '12:00' });
    await desk.see(await retime({ 10: '13:00' }));
    server.clock.advance(MINUTE_MS);
    await desk.see(skipped);
    expect(await lastRead()).toEqual(asRead(first));
  });

  test('it holds no flight status, which would go stale there', async () => {
    const status = { asOf: toInstant(server.clock.now()), cancelled: true };
    await ok(server.office.put('/flights/CS053-20270227-HND/status', status));
    const first = await desk.see(await retime({ 27: '11:00' }));
    await retime({ 27: '12:00' });
    expect(first.after[0].jobs[0].status).toMatchObject(status);
    expect((await lastRead()).days[0].jobs[0]).not.toHaveProperty('status');
  });
});
