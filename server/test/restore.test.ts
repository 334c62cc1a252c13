import { HOUR_MS, MINUTE_MS, toInstant } from '@crewsched/core';
import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { suspendAccess } from '../src/resources/accounts/restored-sessions';
import { PASSWORD, createStorage, dayOff, flyingDay, ok, openSocket, rosterDesk, startTestServer } from './support';
import { takeBackup } from './support/backups';
import { buildCommand } from './support/command';

const DATE = '2027-02-10';
const NEW_PASSWORD = 'changed since the backup';

let server;
const phones = {};
const activations = [];
let lastEventRead;

const activate = (request) => server.anonymous.post('/auth/activate', request);
const statusOf = async (phone) => (await phone.get('/sync')).status;
const guess = async (phone, password?) => (await phone.confirm(password)).status;

async function approveDayOff(phone) {
  const desk = rosterDesk(server.office, phone);
  const { changeId } = await desk.send([dayOff(DATE)]);
  await ok(desk.approve(changeId));
  return changeId;
}

beforeAll(async () => {
  server = await startTestServer();
  for (const id of ['lost', 'stolen', 'leaver', 'kept', 'guessed', 'idle', 'leaving', 'approver']) {
    phones[id] = await server.addCrew(id, id === 'kept' ? { crewPassword: 'for approvals' } : {});
    await rosterDesk(server.office, phones[id]).send([flyingDay(DATE)]);
  }
  phones.keptTablet = await server.signIn('kept');
  phones.guessedOwner = await server.signIn('guessed');
  for (const accountId of ['kept', 'guessed', 'leaving']) {
    const code = await server.issueCode(accountId);
    activations.push({ accountId, code, password: PASSWORD, retryKey: crypto.randomUUID() });
  }
  await ok(activate(activations[0]));
  await server.restart();
  const restore = await takeBackup(server);

  await ok(activate(activations[1]));
  await server.putCrew('lost', { active: false });
  await server.putCrew('lost', { active: true });
  await server.putCrew('stolen', { password: NEW_PASSWORD });
  await server.putCrew('leaver', { active: false });
  await approveDayOff(phones.approver);
  lastEventRead = (await ok(server.office.get('/events'))).at(-1).seq;
  await restore();
});
afterAll(() => server.close());

describe('after a restore', () => {
  test('a phone that was locked out since the backup learns nothing, by any route or by socket', async () => {
    const { lost } = phones;
    await server.putCrew('lost', { active: true });
    const { paths } = await ok(server.anonymous.get('/openapi.json'));
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods)
        .filter(([, { tags }]) => tags.includes('crew') && !path.startsWith('/api/auth/'))
        .map(([method]) => [method.toUpperCase(), path.replace('/api', '')]),
    );
    expect(routes.length).toBeGreaterThan(20);
    for (const [method, path] of routes) {
      const { status, body, headers } = await lost.call(method, path);
      expect([status, body.code, headers.get('etag')], path).toEqual([428, 'PASSWORD_REQUIRED', null]);
    }

    const socket = await openSocket(server.url);
    socket.send({ type: 'hello', token: lost.token });
    expect(await socket.next('error')).toMatchObject({ code: 'PASSWORD_REQUIRED' });
    await expect(socket.next('ready')).rejects.toThrow('closed before');
  });

  test('the account password lets that one phone in, for good and with no new code', async () => {
    const { kept, keptTablet } = phones;
    expect([await guess(kept, 'for approvals'), await statusOf(kept)]).toEqual([403, 428]);
    expect(await guess(kept)).toBe(204);
    await server.restart();
    await server.putCrew('kept');
    expect([await statusOf(kept), await statusOf(keptTablet)]).toEqual([200, 428]);
    expect(await (await kept.connect()).drain()).toEqual([]);
    expect(await guess(kept, 'no longer checked')).toBe(204);
  });

  test('no code in the backup works, whether it was used before it, since, or never', async () => {
    for (const request of activations) expect((await activate(request)).status).toBe(401);
  });

  test.each([
    ['stolen', { password: NEW_PASSWORD }],
    ['leaver', { active: false }],
  ])("the crew list ends the %s session, even if it has given the backup's password", async (id, fields) => {
    await ok(phones[id].confirm());
    const socket = await phones[id].connect();
    await server.putCrew(id, fields);
    expect([await socket.closed, await statusOf(phones[id]), await guess(phones[id])]).toEqual([4401, 401, 401]);
  });

  test("a phone gets five guesses in 15 minutes, even at once, and costs its owner's other phone none", async () => {
    const { guessed, guessedOwner } = phones;
    // The limiter reads the system's clock.
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const statuses = await Promise.all(Array.from({ length: 8 }, (_, index) => guess(guessed, `guess ${index}`)));
    expect(statuses.sort()).toEqual([403, 403, 403, 403, 403, 429, 429, 429]);
    expect(await guessed.confirm()).toMatchObject({ status: 429, body: { retryAfterSec: 15 * 60 } });
    expect(await guess(guessedOwner)).toBe(204);
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
    expect(await guess(guessed)).toBe(204);
  });

  test('staff are not told that a phone is online while it cannot get their change', async () => {
    const lastOnlineAt = toInstant(server.clock.now());
    server.clock.advance(HOUR_MS);
    const { changeId } = await rosterDesk(server.office, phones.idle).send([dayOff(DATE)]);
    expect(await statusOf(phones.idle)).toBe(428);
    expect(await ok(server.office.get('/changes?status=PENDING'))).toMatchObject([{ id: changeId, lastOnlineAt }]);
  });

  test('sign-out needs no password', async () => {
    await ok(phones.leaving.post('/auth/sign-out'));
    expect([await statusOf(phones.leaving), await guess(phones.leaving)]).toEqual([401, 401]);
  });

  test('an office that has read past the backup still hears what happens next', async () => {
    await ok(phones.approver.confirm());
    const changeId = await approveDayOff(phones.approver);
    expect(await ok(server.office.get(`/events?after=${lastEventRead}`))).toMatchObject([{ changeId }]);
  });
});

test('after-restore works on a database that other tools put back, and makes none where there is none', async () => {
  const [command, own, empty] = await Promise.all([buildCommand(), startTestServer(), createStorage()]);
  for (const cleanUp of [command.remove, own.close, empty.remove]) onTestFinished(cleanUp);
  const run = ({ dataDir, databaseUrl }) =>
    command.run(['after-restore', '--data', dataDir], { DATABASE_URL: databaseUrl });
  const phone = await own.addCrew();
  await own.stop();
  expect(run(own.options)).toMatchObject({ status: 0, stdout: expect.stringContaining('1 phone must give') });
  await own.restart();
  expect([await statusOf(phone), await guess(phone), await statusOf(phone)]).toEqual([428, 204, 200]);

  expect(run(empty)).toMatchObject({ status: 1, stderr: expect.stringMatching(/no (database|installation)/) });
  expect(readdirSync(empty.dataDir)).toEqual([]);
});

test('a server that kept running, as through a failover, closes its sockets', async () => {
  const socket = await (await server.addCrew()).connect();
  await server.services.database.transact(suspendAccess);
  expect(await socket.closed).toBe(4401);
});
