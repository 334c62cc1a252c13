import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../src/commands/serve/server';
import { startFcm } from './push/vendors';
import {
  OFFICE_KEY,
  PASSWORD,
  clientsFor,
  createClock,
  crewClient,
  dayOff,
  flyingDay,
  ok,
  rosterDesk,
} from './support';
import { startCluster } from './support/cluster';

const PATIENTLY = { timeout: 30_000 };

// These tests stop PostgreSQL, so they have a cluster to themselves.
let cluster;
let a;
let b;
let crewOnA;
let crewOnB;
let desk;
let changeId;
const running = [];

async function start(options) {
  const { now } = createClock();
  const server = await startServer({
    dataDir: '',
    databaseUrl: cluster.url,
    officeKey: OFFICE_KEY,
    port: 0,
    now,
    ...options,
  });
  running.push(server);
  return { ...clientsFor(server.url), close: server.close };
}

beforeAll(async () => {
  cluster = await startCluster();
  // Together, so that both meet an empty database.
  [a, b] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all(running.map((server) => server.close()));
  await cluster.remove();
});
beforeEach(async () => {
  crewOnA = await a.addCrew();
  crewOnB = crewClient(b.url, crewOnA.id, crewOnA.token);
  desk = rosterDesk(a.office, crewOnB);
  await desk.send([flyingDay('2027-02-10')]);
  ({ changeId } = await desk.send([dayOff('2027-02-10')]));
  // Lets B hear of all that before a test opens a socket there.
  await ok((await b.signIn(crewOnA.id)).post('/auth/sign-out'));
});

test('a change sent to one server appears on an app connected to the other', async () => {
  const socket = await crewOnB.connect();
  const newer = await desk.send([flyingDay('2027-02-10', '12:00')]);
  expect((await socket.next('alert')).alert).toEqual({ type: 'schedule_change', targetId: newer.changeId });
  expect(await desk.pending()).toMatchObject([{ id: newer.changeId }]);
});

test('the office gets the latest time online, whichever server saved its own last', async () => {
  const times = ['2027-01-22T03:00:00Z', '2027-01-21T03:00:00Z'];
  for (const time of times) {
    const other = await start({ now: () => Date.parse(time) });
    await ok(crewClient(other.url, crewOnA.id, crewOnA.token).get('/me'));
    await other.close();
  }
  expect(await ok(a.office.get('/changes?limit=1'))).toMatchObject([{ id: changeId, lastOnlineAt: times[0] }]);
});

test('messages far over the size of a notification cross whole, and in order', async () => {
  const socket = await crewOnB.connect();
  const { id } = await ok(crewOnB.post('/conversations', { desk: 'Scheduling' }));
  const texts = ['あ', '𠮷', 'あ', '便'].map((character) => character.repeat(4000 / character.length));
  const sent = await Promise.all(texts.map((text) => ok(a.office.post(`/conversations/${id}/messages`, { text }))));
  for (const message of sent.sort((x, y) => x.seq - y.seq))
    expect((await socket.next('message')).message).toEqual(message);
});

test('signing out on one server closes the socket on the other', async () => {
  const socket = await crewOnB.connect();
  await ok(crewOnA.post('/auth/sign-out'));
  expect(await socket.closed).toBe(4401);
});

test('guesses spread over both servers get three tries in all', async () => {
  const guesses = Array.from({ length: 12 }, (_, index) =>
    (index % 2 ? crewOnA : crewOnB).post(`/changes/${changeId}/approve`, { password: 'wrong' }),
  );
  expect((await Promise.all(guesses)).map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill(403),
    ...Array(9).fill(423),
  ]);
});

test('an attempt that is closed on one server while the other checks it ends as the closing says', async () => {
  for (let round = 0; round < 10; round += 1) {
    const id = (await desk.send([flyingDay('2027-02-10', `06:${10 + round}`)])).changeId;
    const attemptId = `attempt-${round}`;
    const [sent, { change }] = await Promise.all([
      crewOnA.post(`/changes/${id}/approve`, { password: PASSWORD, attemptId }),
      ok(crewOnB.post(`/changes/${id}/close-attempt`, { attemptId })),
    ]);
    expect(sent.status).toBe(change.status === 'APPROVED' ? 200 : 410);
    expect(await desk.change(id)).toEqual(change);
  }
});

test('two servers with push keys send each push once', async () => {
  const fcm = await startFcm();
  const senders = await Promise.all([1, 2].map(() => start({ push: { fcm: fcm.settings } })));
  const stopSenders = () => Promise.all(senders.map((sender) => sender.close()));
  onTestFinished(stopSenders);
  await ok(crewOnA.put('/me/device', { token: 'phone', platform: 'android' }));
  const issued = [];
  for (const time of ['06:00', '07:00', '08:00', '09:00'])
    issued.push((await desk.send([flyingDay('2027-02-10', time)])).changeId);

  const pushed = () => fcm.requests.map(({ data }) => data.targetId).filter((id) => issued.includes(id));
  await vi.waitUntil(() => pushed().length >= issued.length, PATIENTLY);
  await stopSenders();
  expect(pushed().sort()).toEqual(issued.sort());
});

test('both recover when PostgreSQL restarts, and nobody is signed out meanwhile', async () => {
  const socket = await crewOnB.connect();
  const health = () => Promise.all([a, b].map(async ({ anonymous }) => (await anonymous.get('/health')).status));
  const busy = Promise.allSettled(
    ['06:00', '07:00', '08:00'].map((time) => desk.send([flyingDay('2027-02-10', time)])),
  );
  await cluster.stop();
  await busy;
  expect(await socket.closed).toBe(1013);
  expect(await health()).toEqual([503, 503]);
  expect((await crewOnB.get('/me')).status).toBe(500);
  await expect(crewOnB.connect()).rejects.toThrow('closed');

  await cluster.start();
  await vi.waitFor(async () => expect(await health()).toEqual([200, 200]), PATIENTLY);
  const reconnected = await crewOnB.connect();
  const newer = await desk.send([flyingDay('2027-02-10', '12:00')]);
  expect((await reconnected.next('alert')).alert.targetId).toBe(newer.changeId);
  expect((await desk.approve(newer.changeId)).status).toBe(200);
});

/** A way to the cluster whose open connections can be made to fall silent, with no reset. */
async function startRelay() {
  const url = new URL(cluster.url);
  const port = Number(url.port);
  const pipes = [];
  const relay = createServer((near) => {
    const far = connect(port, url.hostname);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) pipes.push(end.on('error', () => {}));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = relay.address().port;
  return {
    url: url.href,
    fallSilent: () => pipes.forEach((end) => end.unpipe()),
    close() {
      relay.close();
      pipes.forEach((end) => end.destroy());
    },
  };
}

test('a server whose database connections fall silent gives them up, and opens new ones', async () => {
  const relay = await startRelay();
  const server = await start({ databaseUrl: relay.url });
  onTestFinished(() => server.close().finally(relay.close));
  const phone = crewClient(server.url, crewOnA.id, crewOnA.token);
  const socket = await phone.connect();

  relay.fallSilent();
  expect([(await phone.get('/me')).status, await socket.closed]).toEqual([500, 1013]);
  await vi.waitFor(() => ok(server.anonymous.get('/health')), PATIENTLY);
  expect((await rosterDesk(server.office, phone).approve(changeId)).status).toBe(200);
});
