// How staff close the loop on a change that goes unanswered.
import { OfficeChange } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { dayOff, feb, flyingDay, followSync, jst, ok, rosterDesk, startTestServer } from './support';

const noon = (day) => jst(feb(day), '12:00');

let server;
let crew;
let desk;
let changeId;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(noon(2));
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  await desk.send([flyingDay(feb(10))]);
  ({ changeId } = await desk.send([flyingDay(feb(10), '22:00')], { respondBy: noon(5) }));
});

const listed = async (accountId = crew.id) =>
  (await ok(server.office.get('/changes?status=PENDING'))).find(({ userId }) => userId === accountId);

describe("the office's list", () => {
  test('gives when a change was seen, and when the person was last online', async () => {
    expect(OfficeChange.parse(await listed())).toMatchObject({ seenAt: null, lastOnlineAt: noon(2) });
    server.clock.set(noon(3));
    await desk.see(changeId);
    server.clock.set(noon(4));
    await desk.schedule();
    server.clock.set(noon(5));
    expect(await listed()).toMatchObject({ seenAt: noon(3), lastOnlineAt: noon(4) });
  });

  test('a read writes nothing, and the time is kept through a sign-out and a restart', async () => {
    await server.restart();
    server.clock.set(noon(3));
    await desk.schedule();
    const saved = server.services.database.db.selectFrom('presence').select('online_ms');
    expect(await saved.where('account_id', '=', crew.id).execute()).toEqual([{ online_ms: Date.parse(noon(2)) }]);
    await ok(crew.post('/auth/sign-out'));
    await server.restart();
    expect(await listed()).toMatchObject({ lastOnlineAt: noon(3) });
  });

  test('a phone that only holds a socket is online for as long as it answers', async () => {
    const socket = await crew.connect();
    server.clock.set(noon(3));
    expect(await listed()).toMatchObject({ lastOnlineAt: noon(2) });
    socket.pong();
    await vi.waitFor(async () => expect(await listed()).toMatchObject({ lastOnlineAt: noon(3) }), 10_000);
  });

  test('somebody who never signed in has no time, and somebody who has left is left out', async () => {
    await server.putCrew('NEW');
    const theirDesk = rosterDesk(server.office, { ...crew, id: 'NEW' });
    for (const day of [dayOff(feb(10)), flyingDay(feb(10))]) await theirDesk.send([day]);
    expect(await listed('NEW')).toMatchObject({ lastOnlineAt: null });

    await server.putCrew('NEW', { active: false });
    expect(await ok(server.office.get('/changes?limit=1'))).toMatchObject([{ id: changeId }]);
    await server.putCrew('NEW', { active: true });
    expect(await listed('NEW')).toBeDefined();
  });
});

describe('a reminder', () => {
  test('alerts again, and moves the deadline only if it gives one', async () => {
    const change = await desk.see(changeId);
    const socket = await crew.connect();
    const nextSync = await followSync(crew);
    for (const body of [undefined, {}]) expect(await ok(desk.remind(changeId, body))).toEqual(change);
    const moved = await ok(desk.remind(changeId, { respondBy: '2027-02-07T12:00+09:00' }));
    expect(moved).toEqual({ ...change, respondBy: noon(7) });
    expect(await nextSync()).toEqual({ changes: [moved] });
    const alert = { type: 'alert', alert: { type: 'schedule_change', targetId: changeId } };
    expect(await socket.drain()).toEqual([alert, alert, alert]);
  });

  test.each([
    [/^respondBy: must be/, { respondBy: 'soon' }],
    [/"respond_by"/, { respond_by: noon(7) }],
  ])('with a bad body gets %s, and alerts nobody', async (message, body) => {
    const socket = await crew.connect();
    expect(await desk.remind(changeId, body)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    });
    expect(await socket.drain()).toEqual([]);
  });
});

describe('recording as flown', () => {
  test.each([noon(2), jst(feb(10), '15:00'), jst(feb(11), '02:29')])(
    'is refused at %s, before the release',
    async (now) => {
      server.clock.set(now);
      expect(await desk.record(changeId)).toMatchObject({ status: 409, body: { code: 'NOT_OVER' } });
      expect(await desk.pending()).toHaveLength(1);
    },
  );

  test('applies the days, wakes nobody, and is never an approval', async () => {
    const now = jst(feb(11), '02:30');
    server.clock.set(now);
    const change = await desk.change(changeId);
    const socket = await crew.connect();
    const nextSync = await followSync(crew);
    const recorded = await ok(desk.record(changeId));
    expect(recorded).toEqual({
      ...change,
      status: 'SUPERSEDED',
      recordedAt: now,
      approvedAt: null,
      supersededBy: null,
    });
    expect(await nextSync()).toMatchObject({ days: change.after, changes: [recorded] });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
    expect(await desk.approve(changeId)).toMatchObject({
      status: 409,
      body: { message: 'Recorded as flown by staff' },
    });
    expect(JSON.stringify(await ok(server.office.get('/events')))).not.toContain(changeId);
  });

  test('a second time undoes no correction made since', async () => {
    server.clock.set(noon(12));
    const recorded = await ok(desk.record(changeId));
    await desk.send([dayOff(feb(10))]);
    server.clock.set(noon(13));
    expect(await ok(desk.record(changeId))).toEqual(recorded);
    expect(await desk.schedule()).toMatchObject([{ dutyCode: 'OFF' }]);
  });

  test('against an approval at the same moment, just one succeeds', async () => {
    server.clock.set(noon(12));
    const replies = await Promise.all([desk.approve(changeId), desk.record(changeId)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await desk.change(changeId)).toEqual(replies.find(({ status }) => status === 200).body);
  });
});

test.each([
  ['Already approved', () => desk.approve(changeId)],
  ['Replaced by newer change', () => desk.send([dayOff(feb(10))])],
  ['Withdrawn by staff', () => desk.send([flyingDay(feb(10))])],
])('a settled change gets 409 from both: %s', async (message, settle) => {
  await settle();
  server.clock.set(noon(12));
  for (const act of [desk.remind, desk.record]) {
    expect(await act(changeId)).toMatchObject({ status: 409, body: { message } });
  }
});

test('an unknown change gets 404 from both', async () => {
  for (const act of [desk.remind, desk.record]) expect((await act('CHG-NONE')).status).toBe(404);
});
