import { DAY_MS, MINUTE_MS } from '@crewsched/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { raiseAlert } from '../../src/resources/push/alerts';
import { LEASE_MS, fanOut, takeDuePushes } from '../../src/resources/push/outbox';
import { flightDetails, flyingDay, ok, rosterDesk, startTestServer } from '../support';
import { takeBackup } from '../support/backups';
import { startApns, startFcm } from './vendors';

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

async function setUp({ withKeys = true } = {}) {
  const apple = await startApns();
  const google = await startFcm();
  const push = { apns: apple.settings, fcm: google.settings };
  const server = await startTestServer(withKeys ? { push } : {});
  onTestFinished(() => server.close());

  const register = (phone, token, platform, language?) => ok(phone.put('/me/device', { token, platform, language }));
  const iphone = await server.addCrew();
  const android = await server.signIn(iphone.id);
  await register(iphone, 'apple-1', 'ios', 'ja');
  await register(android, 'google-1', 'android');

  const rows = (table) => server.services.database.db.selectFrom(table).selectAll().execute();
  /** Waits until all that is due has been tried, and gives the pushes that wait for another try. */
  const settled = () =>
    eventually(async () => {
      expect(await rows('alerts')).toEqual([]);
      const waiting = await rows('pushes');
      expect(waiting.filter(({ due_ms }) => [0, LEASE_MS].includes(Math.max(0, due_ms - server.clock.now())))).toEqual(
        [],
      );
      return waiting;
    });
  const publish = (id = 'N1') =>
    ok(server.office.put(`/notices/${id}`, { senderName: 'Safety', title: 'Secret title', body: 'Secret body' }));
  return { server, push, apple, google, iphone, android, register, settled, publish };
}

test("events of every kind reach both of a person's phones, and tell the lock screen nothing", async () => {
  const { server, apple, google, iphone, register, settled, publish } = await setUp();
  server.clock.set('2027-02-09T03:00:00Z');
  await register(await server.addCrew(), 'bystander', 'ios');
  const desk = rosterDesk(server.office, iphone);
  const flightId = 'CS053-20270210-HND';
  await desk.send([flyingDay('2027-02-10')]);
  await ok(server.office.put(`/flights/${flightId}`, flightDetails('2027-02-10', { memo: 'Secret memo' })));
  await ok(server.office.put(`/flights/${flightId}/status`, { asOf: '2027-02-09T03:00:00Z', cancelled: true }));
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:00')], { reason: 'Secret reason' });
  const { id } = await ok(iphone.post('/conversations', { desk: 'Secret desk' }));
  await ok(server.office.post(`/conversations/${id}/messages`, { text: 'Secret message' }));
  await publish();
  await settled();

  const alerts = [
    'schedule_change ',
    `flight_memo ${flightId}`,
    `flight_status ${flightId}`,
    `schedule_change ${changeId}`,
    `chat ${id}`,
    'notice N1',
  ].sort();
  const names = (sent) => sent.map(({ type, targetId }) => `${type} ${targetId ?? ''}`).sort();
  const applePayloads = (token) => apple.requests.filter((sent) => sent.token === token).map(({ payload }) => payload);
  expect(names(applePayloads('apple-1').map(({ body }) => body))).toEqual(alerts);
  expect(names(google.requests.map(({ data }) => data))).toEqual(alerts);
  expect(names(applePayloads('bystander').map(({ body }) => body))).toEqual(['notice N1']);

  const lockScreens = [
    ...applePayloads('apple-1').map(({ aps }) => aps.alert),
    ...google.requests.map((sent) => sent.notification),
  ];
  expect(lockScreens.map(({ title }) => title)).toEqual(expect.arrayContaining(['勤務変更', 'Schedule change']));
  expect(JSON.stringify(lockScreens)).not.toMatch(/Secret|\d/);
});

test('each push puts the pending count on the icon, and only a change breaks through Sleep Focus', async () => {
  const { server, apple, google, iphone, settled, publish } = await setUp();
  const desk = rosterDesk(server.office, iphone);
  for (const event of [
    () => desk.send([flyingDay('2027-02-10'), flyingDay('2027-02-20')]),
    () => desk.send([flyingDay('2027-02-10', '08:00')]),
    () => desk.send([flyingDay('2027-02-20', '08:00')]),
    () => publish(),
    () => desk.send([flyingDay('2027-02-10')]),
  ]) {
    await event();
    await settled();
  }
  expect(apple.requests.map(({ payload: { aps } }) => [aps.badge, aps['interruption-level']])).toEqual([
    [0, undefined],
    [1, 'time-sensitive'],
    [2, 'time-sensitive'],
    [2, undefined],
    [1, 'time-sensitive'],
  ]);
  const tray = new Map(google.requests.map(({ android: { notification } }) => [notification.tag, notification]));
  expect([...tray.values()].map((shown) => shown.notification_count)).toEqual([undefined, 1, undefined]);
});

test('a 410 drops no token that was registered after the time that it gives', async () => {
  const { server, apple, iphone, settled, publish } = await setUp();
  const tokenAfter410 = async (id, timestamp) => {
    apple.refusals.push({ status: 410, reason: 'Unregistered', timestamp });
    await publish(id);
    await settled();
    return (await ok(iphone.get('/me'))).pushToken;
  };
  expect(await tokenAfter410('N1', server.clock.now() - 1)).toBe('apple-1');
  expect(await tokenAfter410('N2', server.clock.now() + 1)).toBeNull();
});

test('an event that is rolled back pushes nothing', async () => {
  const { server, apple, settled } = await setUp();
  const failing = server.services.database.transact(async (trx) => {
    raiseAlert(trx, 'everyone', { type: 'notice', targetId: 'N1' });
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await settled();
  expect(apple.requests).toEqual([]);
});

test('an outage is retried after a restart, no sooner than Retry-After, and does not hold up the other vendor', async () => {
  const { server, apple, google, settled, publish } = await setUp();
  google.refusals.push({ status: 429, reason: 'QUOTA_EXCEEDED', headers: { 'retry-after': '300' } });
  await publish();
  expect(await settled()).toMatchObject([{ platform: 'android', due_ms: server.clock.now() + 5 * MINUTE_MS }]);

  await server.restart();
  server.clock.advance(5 * MINUTE_MS);
  expect(await settled()).toEqual([]);
  expect(apple.requests).toHaveLength(1);
  const [first, second] = google.requests.map(({ android }) => android.notification.tag);
  expect(second).toBe(first);
});

test('the wait between tries grows, and a push is given up after two days', async () => {
  const { server, apple, settled, publish } = await setUp();
  apple.refusals.push(...Array(5).fill({ status: 503, reason: 'ServiceUnavailable' }));
  await publish();
  const wait = async () => (await settled())[0].due_ms - server.clock.now();
  const first = await wait();
  server.clock.advance(first);
  expect(await wait()).toBeGreaterThan(first * 1.5);
  server.clock.advance(2 * DAY_MS);
  expect(await settled()).toEqual([]);
  expect(apple.requests).toHaveLength(2);
});

test('a push that a server took and died with is sent once its lease is over', async () => {
  const { server, push, apple, settled, publish } = await setUp({ withKeys: false });
  await publish();
  await fanOut(server.services.database);
  expect(await takeDuePushes(server.services.database, 'ios')).toHaveLength(1);
  await server.restart({ push });
  server.clock.advance(LEASE_MS);
  await settled();
  expect(apple.requests).toHaveLength(1);
});

test('a token is dropped when its app is gone, and kept when the fault may be in the set-up', async () => {
  const { apple, google, iphone, android, settled, publish } = await setUp();
  apple.refusals.push({ status: 400, reason: 'BadDeviceToken' });
  google.refusals.push({ status: 404, reason: 'UNREGISTERED' });
  await publish();
  expect(await settled()).toEqual([]);
  expect((await ok(iphone.get('/me'))).pushToken).toBe('apple-1');
  expect((await ok(android.get('/me'))).pushToken).toBeNull();
});

test('sign-out stops pushes to that phone alone, a waiting retry included', async () => {
  const { server, apple, google, iphone, settled, publish } = await setUp();
  apple.refusals.push({ status: 503, reason: 'ServiceUnavailable' });
  await publish('N1');
  await settled();
  await ok(iphone.post('/auth/sign-out'));
  server.clock.advance(MINUTE_MS);
  await publish('N2');
  expect(await settled()).toEqual([]);
  expect([apple.requests.length, google.requests.length]).toEqual([1, 2]);
});

test("a phone that changes hands no longer gets its last owner's pushes", async () => {
  const { server, apple, google, iphone, register, settled } = await setUp();
  await register(await server.addCrew(), 'apple-1', 'ios');
  await rosterDesk(server.office, iphone).send([flyingDay('2027-02-10')]);
  await settled();
  expect([apple.requests.length, google.requests.length]).toEqual([0, 1]);
});

test('after a restore a phone is told only to open the app, at once and at each event, until it gives the password', async () => {
  const { server, apple, google, iphone, settled, publish } = await setUp();
  const desk = rosterDesk(server.office, iphone);
  await desk.send([flyingDay('2027-02-10')]);
  await settled();
  for (const vendor of [apple, google]) vendor.requests.length = 0;
  const restore = await takeBackup(server);
  await restore();
  await settled();
  await desk.send([flyingDay('2027-02-10', '06:00')]);
  await settled();
  await ok(iphone.confirm());
  await publish();
  await settled();

  expect(apple.requests.map(({ payload: { body, aps } }) => [body, aps.badge, aps['interruption-level']])).toEqual([
    [{ type: 'password_needed', targetId: null }, undefined, undefined],
    [{ type: 'password_needed', targetId: null }, undefined, 'time-sensitive'],
    [{ type: 'notice', targetId: 'N1' }, 1, undefined],
  ]);
  expect(google.requests.map(({ data, notification }) => [data, notification.title])).toEqual(
    Array(3).fill([{ type: 'password_needed', targetId: '' }, 'Your schedule is not updating']),
  );
});
