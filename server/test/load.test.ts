// What the server does with more than it can take at once. Nothing here is timed: the writers are held still instead.
import { DAY_MS } from '@crewsched/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { OFFICE_WRITES_AT_ONCE } from '../src/platform/http/admission';
import { getPerson } from '../src/resources/accounts/crew';
import { isRightPassword } from '../src/resources/accounts/passwords';
import { startSession } from '../src/resources/accounts/sessions';
import { APPROVALS_AT_ONCE, createApprover } from '../src/resources/rosters/changes/approval';
import {
  PASSWORD,
  dayOff,
  flyingDay,
  flyingMonth,
  ok,
  openSocket,
  rosterDesk,
  startTestServer,
  syncSince,
} from './support';

const PATIENTLY = { timeout: 30_000 };
const TENTH = '2027-02-10';

let server;
let crew;
let desk;
let changeId;
let releaseWriters;
beforeEach(async () => {
  server = await startTestServer();
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  await desk.send(flyingMonth('2027-02'));
  ({ changeId } = await desk.send([dayOff(TENTH)]));
});
afterEach(async () => {
  releaseWriters?.();
  await server.close();
});

/** Locks every person and session until `releaseWriters`. Gives a way to wait until so many writes are held up. */
async function holdWriters() {
  const { database } = server.services;
  await new Promise((held) =>
    database.transact(async (trx) => {
      await trx.updateTable('crew').set({ active: 1 }).execute();
      await trx.updateTable('sessions').set({ push_token: null }).execute();
      await new Promise((release) => held((releaseWriters = release)));
    }),
  );
  const { mock } = vi.spyOn(database, 'transact');
  return (count) => vi.waitUntil(() => mock.calls.length >= count, PATIENTLY);
}

describe('approvals', () => {
  async function hangUpOn(password) {
    const heldUp = await holdWriters();
    const arrived = once(server.app.server, 'request');
    const call = request(`${server.url}/api/changes/${changeId}/approve`, {
      method: 'POST',
      headers: { authorization: `Bearer ${crew.token}`, 'content-type': 'application/json' },
    });
    call.on('error', () => {}).end(JSON.stringify({ password }));
    const [{ socket }] = await arrived;
    await heldUp(1);
    call.destroy();
    await once(socket, 'close');
    releaseWriters();
    // A person's calls take turns, so the other has ended once this one is answered.
    return ok(crew.post(`/changes/${changeId}/close-attempt`, { attemptId: 'another' }));
  }

  test('nothing is approved for a caller who has gone', async () => {
    const schedule = await desk.schedule();
    expect(await hangUpOn(PASSWORD)).toMatchObject({ change: { status: 'PENDING' }, triesLeft: 3 });
    expect([await desk.schedule(), await ok(server.office.get('/events'))]).toEqual([schedule, []]);
    expect((await desk.approve(changeId)).status).toBe(200);
  });

  test('hanging up does not take back a guess that has been checked', async () => {
    expect((await hangUpOn('wrong')).triesLeft).toBe(2);
  });

  test('one past the bound is told at once that the server is busy, which costs no try', async () => {
    const approver = createApprover(server.services);
    const guess = (accountId) =>
      approver.approve({ accountId, changeId }, { password: 'wrong', hasGone: () => false }).catch((error) => error);
    const others = Promise.all(Array.from({ length: APPROVALS_AT_ONCE }, (_, index) => guess(`NOBODY${index}`)));
    expect(await guess(crew.id)).toMatchObject({ status: 503, body: { code: 'BUSY', retryAfterSec: 5 } });
    expect(new Set((await others).map(({ status }) => status))).toEqual(new Set([404]));
    expect((await guess(crew.id)).body).toMatchObject({ code: 'WRONG_PASSWORD', triesLeft: 2 });
  });

  test("one person's burst takes one place, and a caller who went while it waited costs no try", async () => {
    const approver = createApprover(server.services);
    const guess = (id, hasGone) =>
      approver.approve({ accountId: crew.id, changeId: id }, { password: 'wrong', hasGone }).catch(({ body }) => body);
    const burst = Array.from({ length: APPROVALS_AT_ONCE }, () => guess('CHG-NONE', () => false));
    expect(await Promise.all([guess(changeId, () => true), guess(changeId, () => false)])).toMatchObject([
      { code: 'ATTEMPT_CLOSED' },
      { code: 'WRONG_PASSWORD', triesLeft: 2 },
    ]);
    await Promise.all(burst);
  });

  test('a queue of activations holds up neither a compressed read nor an approval', async () => {
    const queued = 2000;
    const person = await getPerson(server.services.database.db, crew.id);
    const givenUp = new AbortController();
    const checks = Array.from({ length: queued }, () =>
      isRightPassword(server.services, person, 'activation', PASSWORD, () => givenUp.signal.throwIfAborted()),
    );
    const { headers } = await crew.get('/schedule?from=2027-02-01&to=2027-02-28');
    await ok(desk.approve(changeId));
    givenUp.abort();
    const hashed = (await Promise.allSettled(checks)).filter(({ status }) => status === 'fulfilled');
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(hashed.length).toBeLessThan(queued / 2);
  });
});

describe('a backlog from the office', () => {
  const sendMany = (count) =>
    Promise.all(Array.from({ length: count }, (_, index) => desk.send([flyingDay('2027-02-15', `06:${10 + index}`)])));

  test('leaves reads, sockets and the health check their connections, and is all stored', async () => {
    const heldUp = await holdWriters();
    const sent = sendMany(30);
    const looks = Promise.all(Array.from({ length: 30 }, () => desk.see(changeId)));
    await heldUp(OFFICE_WRITES_AT_ONCE + 30);
    expect((await server.anonymous.get('/health')).status).toBe(200);
    expect(await desk.schedule()).toHaveLength(28);
    expect((await syncSince(crew)).changes).toHaveLength(1);
    expect(await (await crew.connect()).drain()).toEqual([]);
    expect(await ok(server.office.get('/changes'))).toHaveLength(1);

    releaseWriters();
    await Promise.all([sent, looks]);
    expect(await ok(server.office.get('/changes'))).toHaveLength(31);
  });

  test("lets a phone's write go ahead of it", async () => {
    const backlog = 40;
    const heldUp = await holdWriters();
    let arrived = 0;
    server.app.server.on('request', (incoming) => incoming.once('end', () => (arrived += 1)));
    const sent = sendMany(backlog);
    await vi.waitUntil(() => arrived === backlog, PATIENTLY);
    const frames = [];
    server.services.database.subscribe({ receive: ({ frame }) => frames.push(frame.type) });
    const look = desk.see(changeId);
    await heldUp(OFFICE_WRITES_AT_ONCE + 1);

    releaseWriters();
    await Promise.all([sent, look]);
    // Each change sends an alert, and only the look sends this frame.
    expect(frames.slice(0, backlog - OFFICE_WRITES_AT_ONCE)).toContain('roster_updated');
  });
});

describe("a session's renewal", () => {
  const idleDaysLeft = async () => {
    const session = await server.services.database.db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
    return (session.expires_ms - server.clock.now()) / DAY_MS;
  };
  beforeEach(() => server.clock.advance(2 * DAY_MS));

  test('holds up neither a read nor a socket, and is saved once the writers are free', async () => {
    const heldUp = await holdWriters();
    await desk.schedule();
    await heldUp(1);
    await crew.connect();
    expect(await idleDaysLeft()).toBe(88);
    releaseWriters();
    await expect.poll(idleDaysLeft, PATIENTLY).toBe(90);
  });

  test('is saved at shutdown', async () => {
    await desk.schedule();
    await server.restart();
    expect(await idleDaysLeft()).toBe(90);
  });

  test('is tried again after a failed write', async () => {
    vi.spyOn(server.services.database, 'transact').mockRejectedValueOnce(new Error('The disk is full'));
    await desk.schedule();
    await expect.poll(idleDaysLeft, PATIENTLY).toBe(90);
  });
});

describe('sockets from one address', () => {
  const LIMIT = 3;
  const openSockets = (count) => Promise.all(Array.from({ length: count }, () => openSocket(server.url)));

  test('all get through after a restart, however many have yet to say hello', async () => {
    const crowd = [];
    await server.services.database.transact(async (trx) => {
      while (crowd.length < 10 * LIMIT) crowd.push(await startSession(trx, crew.id));
    });
    await server.restart({ rateLimit: LIMIT });
    const sockets = await openSockets(crowd.length);
    sockets.forEach((socket, index) => socket.send({ type: 'hello', token: crowd[index].token }));
    await Promise.all(sockets.map((socket) => socket.next('ready')));
    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  test('are turned away past the limit unless they sign in', async () => {
    await server.restart({ rateLimit: LIMIT });
    for (const socket of await openSockets(LIMIT)) {
      socket.send({ type: 'hello', token: 'a-guess' });
      expect(await socket.closed).toBe(4401);
    }
    const [guessing, silent] = await openSockets(2);
    guessing.send({ type: 'hello', token: 'a-guess' });
    const phone = await crew.connect();
    for (const stranger of [guessing, silent]) {
      expect([(await stranger.next('error')).code, await stranger.closed]).toEqual(['RATE_LIMITED', 1013]);
    }
    expect((await server.anonymous.get('/socket')).status).toBe(429);
    expect(await phone.drain()).toEqual([]);
  });
});
