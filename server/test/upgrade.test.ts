import type { DutyDay, Flight } from '@crewsched/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { writeSetting } from '../src/platform/database/settings';
import {
  RELEASED,
  RELEASED_REPLIES,
  RELEASED_ROSTERS,
  startUpgradedServer,
  type AccountId,
  type UpgradedServer,
} from './released';
import { EXPECTED_REPLIES, isFlightList, readReplies } from './released/expected';
import { PASSWORD, flightDetails, flyingDay, jst, ok, rosterDesk } from './support';

const ACCOUNTS: AccountId[] = ['C1001', 'P2001'];

let server: UpgradedServer;
beforeEach(async () => void (server = await startUpgradedServer()));
afterEach(() => server.close());

const deskOf = (accountId: AccountId) => rosterDesk(server.office, server[accountId]);
const dutiesOn = (date: string): Promise<DutyDay[]> => deskOf('C1001').schedule({ from: date, to: date });

test('the released sessions get every released reply, with the new fields', async () => {
  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
});

test.each([
  ['C1001', ['CS13-20270224-HND', 'CS13-20270226-HND']],
  ['P2001', ['CS013-20270224-HND']],
] as const)('%s keeps every flight record, and gains those that are spelt another way', async (accountId, gained) => {
  const { path, body } = RELEASED_REPLIES.filter(isFlightList).find(({ caller }) => caller === accountId)!;
  const flights: Flight[] = await ok(server[accountId].get(path));
  const isGained = ({ id }: Flight) => gained.some((gainedId) => gainedId === id);
  expect(flights.filter((flight) => !isGained(flight))).toEqual(body);
  expect(flights.filter(isGained)).toHaveLength(gained.length);
});

test('a released ETag gets a fresh reply wherever the reply has altered', async () => {
  const altered = RELEASED_REPLIES.filter(
    ({ caller, path }) => caller !== 'office' && /^\/(me|schedule|changes|flights)(\?|$)/.test(path),
  );
  expect(altered.filter(({ etag }) => etag)).toHaveLength(8);
  for (const { caller, path, etag } of altered) {
    expect((await server[caller].get(path, { 'if-none-match': etag! })).status, path).toBe(200);
  }
});

test("a person's places are those of their released roster", async () => {
  const places: { code: string }[] = await ok(server.C1001.get('/places'));
  expect(places.map(({ code }) => code).sort()).toEqual(['CTS', 'HND', 'ITM', 'LAX', 'NRT', 'SHA']);
});

test('sending the same rosters again alters nothing', async () => {
  for (const accountId of ACCOUNTS) {
    const outcome = await ok(server.office.put(`/crew/${accountId}/roster`, RELEASED_ROSTERS[accountId]));
    expect(outcome).toEqual({ published: 0, changeId: null, superseded: [] });
  }
  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
});

test.each([
  ['on two rosters', 'CS053-20270209-HND', ['C1001', 'P2001']],
  ['only in a pending change', 'CS051-20270210-HND', ['C1001']],
  ['that two rosters spell differently', 'CS013-20270224-HND', ['C1001', 'P2001']],
  ['that went on after a return to the ramp', 'CS053-20270222-HND', ['C1001']],
  ['that returned to the ramp', 'CS053-20270222-HND-2', ['C1001']],
  ["with the office's own id", 'ops-88213', ['P2001']],
])('a memo on a flight %s reaches its crew and nobody else', async (_, flightId, crew) => {
  const sockets = await Promise.all(ACCOUNTS.map((accountId) => server[accountId].connect()));
  await ok(server.office.put(`/flights/${flightId}`, flightDetails('2027-02-09', { memo: 'New gate' })));

  for (const [index, accountId] of ACCOUNTS.entries()) {
    const alerts = (await sockets[index]!.drain()).flatMap((frame) => (frame.type === 'alert' ? frame.alert : []));
    expect({ alerts, reply: await server[accountId].get(`/flights/${flightId}`) }).toMatchObject(
      crew.includes(accountId)
        ? { alerts: [{ type: 'flight_memo', targetId: flightId }], reply: { body: { memo: 'New gate' } } }
        : { alerts: [], reply: { status: 404 } },
    );
  }
});

test('the pending change is approved, and its event follows the released ones', async () => {
  const changeId = RELEASED.pendingChanges.C1001;
  const { seq } = (await ok(server.office.get('/events'))).at(-1);
  const { status, after } = await ok(deskOf('C1001').approve(changeId));
  expect(status).toBe('APPROVED');
  expect(after).toMatchObject([{ reportUtc: jst('2027-02-10', '07:30'), hasMemo: true }]);
  expect(await dutiesOn('2027-02-10')).toEqual(after);
  expect(await ok(server.office.get(`/events?after=${seq}`))).toMatchObject([{ type: 'change_approved', changeId }]);
});

test('a replacement of the pending change carries its deadline and reasons, and a late look at the one before', async () => {
  const desk = deskOf('C1001');
  const { changeId } = await desk.send([flyingDay('2027-02-10', '15:00')], { reason: 'Crew swap' });
  const { after } = await desk.see('CHG-9CW29K7B2J');
  expect(await desk.change(changeId)).toMatchObject({
    respondBy: '2027-02-09T09:00:00Z',
    reasons: [{ reason: 'Snow' }, { reason: 'Aircraft rotation' }, { reason: 'Crew swap' }],
    lastRead: { days: after },
  });
});

test('a crew-system password still approves', async () => {
  const reply = await deskOf('P2001').approve(RELEASED.pendingChanges.P2001, RELEASED.pilot.crewPassword);
  expect(reply.body).toMatchObject({ status: 'APPROVED' });
});

test('two wrong passwords still count towards the lockout', async () => {
  const approve = async (password: string) =>
    (await deskOf('P2001').approve(RELEASED.pendingChanges.P2001, password)).body;
  expect(await approve('a third wrong one')).toMatchObject({ code: 'WRONG_PASSWORD', triesLeft: 0 });
  expect(await approve(RELEASED.pilot.crewPassword)).toMatchObject({ code: 'LOCKED' });
});

test('the unspent code activates a phone', async () => {
  const activation = { accountId: 'P2001', password: PASSWORD, code: RELEASED.pilot.unspentCode };
  expect(await ok(server.anonymous.post('/auth/activate', activation))).toMatchObject({ user: { id: 'P2001' } });
});

test('a released date takes a second duty, and the first keeps its ids', async () => {
  const date = '2027-02-09';
  const desk = deskOf('C1001');
  const [first] = await dutiesOn(date);
  await ok(desk.approve((await desk.send([flyingDay(date), flyingDay(date, '19:00')])).changeId));
  expect(await dutiesOn(date)).toMatchObject([{ id: first?.id, jobs: first?.jobs }, { reportUtc: jst(date, '18:00') }]);
});

test("released notices and messages are found by their files' names, and count as unread as they did", async () => {
  const { notices, chats } = await ok(server.C1001.get('/unread'));
  expect([notices, chats]).toMatchObject([[{ id: 'winter' }], [{ unreadCount: 1 }]]);
  expect(await ok(server.P2001.get('/unread'))).toEqual({ notices: [], chats: [] });
  expect(await ok(server.C1001.get('/notices?q=乗務割 ニツイテ'))).toMatchObject([{ id: 'winter' }]);
  expect(await ok(server.C1001.get(`/conversations/${chats[0].conversationId}/messages?q=receipt`))).toHaveLength(1);
});

test('restarting twice alters nothing', async () => {
  const etag = await deskOf('C1001').etag();
  await server.restart();
  await server.restart();
  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
  expect(await deskOf('C1001').etag()).toBe(etag);
});

test('a newer tz database finds nothing to put right, and loses no flight record', async () => {
  await writeSetting(server.queries(), 'tz_version', '2020a');
  await server.restart();
  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
});
