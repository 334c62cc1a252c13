import { DAY_MS, MINUTE_MS } from '@crewsched/core';
import { ActivationReply, CrewRecord } from '@crewsched/core/contract';
import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { OFFICE_KEY, PASSWORD, createClient, ok, openSocket, startTestServer } from './support';

const REFUSED = { status: 401, body: { code: 'ACTIVATION_FAILED', message: 'Activation code invalid or expired' } };

let server;
const log = [];
beforeAll(async () => void (server = await startTestServer({ log: { write: (line) => log.push(line) } })));
afterAll(() => server.close());

const activate = (request) => server.anonymous.post('/auth/activate', request);
async function invite(accountId, fields) {
  await server.putCrew(accountId, fields);
  return { accountId, password: PASSWORD, code: await server.issueCode(accountId) };
}
const statusesOf = (...phones) => Promise.all(phones.map(async (phone) => (await phone.get('/me')).status));
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

describe('activation', () => {
  test('ignores letter case and width in the account ID and the code', async () => {
    const { code } = await invite('Ab100');
    const reply = await ok(
      activate({ accountId: fullWidth('aB100'), password: PASSWORD, code: fullWidth(code.toLowerCase()) }),
    );
    expect(ActivationReply.parse(reply).user).toMatchObject({ id: 'Ab100', pushToken: null, publishedFrom: null });
    expect(await ok(createClient(`${server.url}/api`, reply.token).get('/me'))).toEqual(reply.user);
  });

  test('answers every failure alike, and spends the code only on success', async () => {
    const request = await invite('A200');
    const other = await invite('A201');
    for (const wrong of [{ accountId: 'nobody' }, { password: 'wrong' }, { code: 'AAAAAAAA' }, { code: other.code }]) {
      expect(await activate({ ...request, ...wrong })).toMatchObject(REFUSED);
    }
    const replies = await Promise.all([1, 2, 3, 4].map(() => activate(request)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('can be tried again by the phone whose reply was lost, and by no other', async () => {
    const request = { ...(await invite('A250')), retryKey: crypto.randomUUID() };
    const phoneOf = ({ token }) => createClient(`${server.url}/api`, token);
    // The first try may be the last to arrive, and must not end the session of the second.
    const phones = (await Promise.all([ok(activate(request)), ok(activate(request))])).map(phoneOf);
    for (const other of [{ retryKey: crypto.randomUUID() }, { retryKey: undefined }, { password: 'wrong' }]) {
      expect(await activate({ ...request, ...other })).toMatchObject(REFUSED);
    }
    expect(await statusesOf(phoneOf(await ok(activate(request))), ...phones)).toEqual([200, 200, 200]);
  });

  test('goes to one of two phones that try a code at once', async () => {
    const request = await invite('A260');
    const replies = await Promise.all([1, 2].map(() => activate({ ...request, retryKey: crypto.randomUUID() })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    ['a new code', (id) => server.issueCode(id)],
    ["the office's sign-out", (id) => ok(server.office.post(`/crew/${id}/sign-out`))],
    ["the code's expiry", () => server.clock.advance(14 * DAY_MS)],
  ])('cannot be tried again after %s', async (_name, end) => {
    const request = { ...(await invite('A270')), retryKey: crypto.randomUUID() };
    await ok(activate(request));
    await end('A270');
    expect(await activate(request)).toMatchObject(REFUSED);
  });

  test('refuses an expired code, and a person with no password', async () => {
    expect(await activate(await invite('A300', { password: undefined }))).toMatchObject(REFUSED);
    const request = await invite('A301');
    server.clock.advance(14 * DAY_MS);
    expect(await activate(request)).toMatchObject(REFUSED);
  });

  test("a new code voids the person's older one, and nobody else's", async () => {
    const older = await invite('A310');
    const colleague = await invite('A311');
    const code = await server.issueCode('A310');
    expect(await activate(older)).toMatchObject(REFUSED);
    expect([(await activate({ ...older, code })).status, (await activate(colleague)).status]).toEqual([200, 200]);
  });

  test('names a malformed field', async () => {
    expect(await activate({ accountId: 'A1', password: PASSWORD, code: 'SHORT' })).toMatchObject({
      status: 400,
      body: { message: 'code: must be 8 letters or digits' },
    });
  });

  test('throttles guessing at one account, and nobody else at that address', async () => {
    const target = await invite('A400');
    const colleague = await invite('A401');
    for (let guess = 0; guess < 10; guess += 1) {
      expect((await activate({ ...target, code: `AAAAAAA${guess}` })).status).toBe(401);
    }
    const throttled = await activate({ ...target, accountId: 'a400' });
    expect([throttled.body.code, throttled.headers.has('retry-after')]).toEqual(['RATE_LIMITED', true]);
    expect((await activate(colleague)).status).toBe(200);
  });

  test('gives the real wait, and tries made meanwhile do not add to it', async () => {
    const target = await invite('A410');
    const fail = async (times, mistake) => {
      for (let guess = 0; guess < times; guess += 1) await activate({ ...target, ...mistake });
    };
    // The limiter reads the system's clock.
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const wait = (minutes) => vi.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await fail(1, { code: 'AAAAAAAA' });
    wait(14);
    await fail(9, { password: 'mistyped' });
    wait(6);
    await fail(20, { password: 'mistyped' });
    expect((await activate(target)).body).toMatchObject({ code: 'RATE_LIMITED', retryAfterSec: 9 * 60 });
    wait(9);
    expect((await activate(target)).status).toBe(200);
  });

  test("accepts the demo's codes again and again", async () => {
    const request = await invite('A500');
    await server.restart({ reusableCodes: true });
    for (let use = 0; use < 12; use += 1) expect((await activate(request)).status).toBe(200);
    await server.restart();
  });
});

describe('a session', () => {
  test('renews with use, and ends after 90 idle days', async () => {
    const crew = await server.addCrew();
    for (const [idleDays, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advance(idleDays * DAY_MS);
      expect((await crew.get('/me')).status).toBe(status);
    }
  });

  test('takes its socket with it when it expires', async () => {
    const socket = await (await server.addCrew()).connect();
    server.clock.advance(90 * DAY_MS);
    socket.send({ type: 'ping' });
    expect(await socket.closed).toBe(4401);
  });

  test("ends at sign-out, which leaves the person's other phone alone", async () => {
    const phone = await server.addCrew();
    const tablet = await server.signIn(phone.id);
    const phoneSocket = await phone.connect();
    const tabletSocket = await tablet.connect();
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phoneSocket.closed).toBe(4401);
    expect(await phone.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHORIZED' } });
    expect([(await tablet.get('/me')).status, await tabletSocket.drain()]).toEqual([200, []]);
  });

  test('ends on every phone when the office signs the person out, which voids their code too', async () => {
    const phone = await server.addCrew('D100');
    const colleague = await server.addCrew();
    const tablet = await server.signIn('D100');
    const socket = await phone.connect();
    const code = await server.issueCode('D100');
    expect(await ok(server.office.post('/crew/d100/sign-out', {}))).toMatchObject({ id: 'D100', active: true });
    expect(await socket.closed).toBe(4401);
    expect(await statusesOf(phone, tablet, colleague)).toEqual([401, 401, 200]);
    expect(await activate({ accountId: 'D100', password: PASSWORD, code })).toMatchObject(REFUSED);
    expect(await statusesOf(await server.signIn('D100'))).toEqual([200]);
    expect((await server.office.post('/crew/nobody/sign-out')).status).toBe(404);
  });

  test('ends when the account password really changes, and at no other sending of the person', async () => {
    const crew = await server.addCrew();
    const colleague = await server.addCrew();
    const socket = await crew.connect();
    const resent = [{}, {}, { password: undefined }, { crewPassword: 'for approvals' }];
    await Promise.all(resent.map((fields) => server.putCrew(crew.id, fields)));
    expect([await statusesOf(crew), await socket.drain()]).toEqual([[200], []]);

    await server.putCrew(crew.id, { password: 'reset' });
    expect([await socket.closed, await statusesOf(crew, colleague)]).toEqual([4401, [401, 200]]);
    const newPhone = await server.signIn(crew.id, 'reset');
    await server.putCrew(crew.id, { password: 'reset' });
    expect(await statusesOf(newPhone)).toEqual([200]);
  });

  test('that begins with the old password while it is being changed does not outlast it', async () => {
    for (const headStartMs of [0, 10, 20, 40]) {
      const request = await invite(`D2-${headStartMs}`);
      const [{ body }] = await Promise.all([
        setTimeout(headStartMs).then(() => activate(request)),
        server.putCrew(request.accountId, { password: 'reset' }),
      ]);
      expect(await statusesOf(createClient(`${server.url}/api`, body.token))).toEqual([401]);
    }
  });

  test('ends for good when the office deactivates the person', async () => {
    const crew = await server.addCrew();
    const socket = await crew.connect();
    const code = await server.issueCode(crew.id);
    await server.putCrew(crew.id, { active: false });
    expect(await socket.closed).toBe(4401);
    expect(await server.putCrew(crew.id)).toMatchObject({ active: false });
    await expect(server.issueCode(crew.id)).rejects.toThrow('deactivated');

    await server.putCrew(crew.id, { active: true });
    expect((await crew.get('/me')).status).toBe(401);
    expect(await activate({ accountId: crew.id, password: PASSWORD, code })).toMatchObject(REFUSED);
  });
});

describe('the socket', () => {
  test.each([
    [4401, { type: 'hello', token: 'wrong' }],
    [1008, { type: 'ping' }],
    [1008, 'not JSON'],
    [1009, 'x'.repeat(40_000)],
  ])('closes with %i on a bad first frame', async (code, frame) => {
    const socket = await openSocket(server.url);
    socket.send(frame);
    expect(await socket.closed).toBe(code);
  });

  test('answers a later bad frame with an error, and stays open', async () => {
    const socket = await (await server.addCrew()).connect();
    socket.send({ type: 'send', clientId: 'c1' });
    socket.send('null');
    expect(await socket.drain()).toMatchObject([
      { type: 'error', code: 'INVALID_REQUEST', clientId: 'c1', message: expect.stringContaining('conversationId') },
      { type: 'error', code: 'INVALID_REQUEST' },
    ]);
  });
});

describe("the office's crew list", () => {
  test('holds one person however their ID is spelt, even when added twice at once', async () => {
    await Promise.all(['B100', 'B100', 'B100'].map((id) => server.putCrew(id, { password: undefined })));
    await server.putCrew('ｂ100', { displayName: '山田 花子' });
    const record = { id: 'B100', displayName: '山田 花子', active: true, activatedAt: null };
    expect(await ok(server.office.get('/crew/b100'))).toMatchObject(record);
    const list = CrewRecord.strict()
      .array()
      .parse(await ok(server.office.get('/crew')));
    expect(list.filter(({ id }) => /^[bBｂ]100$/.test(id))).toMatchObject([record]);
  });

  test('refuses an unknown base', async () => {
    await expect(server.putCrew('B200', { baseAirport: 'ZZZ' })).rejects.toThrow('baseAirport: ZZZ');
    expect((await server.office.get('/crew/B200')).status).toBe(404);
  });
});

test('no password, code, token or key is in the database or the log', async () => {
  const crew = await server.addCrew();
  const code = await server.issueCode(crew.id);
  await activate({ accountId: crew.id, password: `${PASSWORD}!`, code });
  await fetch(`${server.url}/api/auth/activate?token=${crew.token}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}`,
  });

  const { db } = server.services.database;
  const tables = await db.introspection.getTables();
  const stored = JSON.stringify(
    await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db))),
  );
  expect(stored).toContain('$argon2id$');
  expect(log.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining({ msg: 'request', status: 400 }));
  for (const secret of [PASSWORD, code, crew.token, OFFICE_KEY]) expect(stored + log.join()).not.toContain(secret);
});
