import { addDays, datesIn } from '@crewsched/core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { checkOptions, listenHost } from '../src/options';
import { OFFICE_KEY, createStorage, dayOff, flyingDay, leg, ok, rosterDesk, startTestServer } from './support';
import { buildCommand } from './support/command';

let command, storage;
beforeAll(async () => {
  [command, storage] = await Promise.all([buildCommand(), createStorage()]);
});
afterAll(async () => {
  command.remove();
  await storage.remove();
});

async function serve(...settings) {
  const server = await command.serve(storage, ...settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test.each([
  ['Set CREWSCHED_OFFICE_KEY', [], { CREWSCHED_OFFICE_KEY: '' }],
  ['go together', ['--tls-cert', 'cert.pem'], {}],
  ['whole number', [], { CREWSCHED_RATE_LIMIT: 'lots' }],
])('serve refuses to start: %s', (message, args, env) => {
  const { status, stderr } = command.run(['serve', '--port', '0', '--data', storage.dataDir, ...args], env);
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
});

test.each([
  ['needs --tls-cert', { host: '0.0.0.0' }],
  ['needs --tls-cert', { host: '127.0.0.1.example.com' }],
  ['24 characters', { behindTlsProxy: true, officeKey: 'short' }],
  ['no spaces', { officeKey: '' }],
  ['https URL', { crewSystem: { url: 'http://crew.example.com/check' } }],
])('unsafe settings are refused: %s', (message, options) => {
  expect(() => checkOptions({ officeKey: OFFICE_KEY, ...options })).toThrow(message);
});

test('only TLS, or a proxy that ends it, takes the server off loopback', () => {
  expect([{}, { behindTlsProxy: true }].map(listenHost)).toEqual(['127.0.0.1', '0.0.0.0']);
});

test('it starts empty, logs JSON, and at SIGTERM closes sockets and exits cleanly', async () => {
  const server = await serve();
  expect(await ok(server.office.get('/crew'))).toEqual([]);
  const socket = await (await server.addCrew()).connect();
  expect([await server.stop(), await socket.closed]).toEqual([0, 1001]);
  expect(server.log.map((line) => JSON.parse(line).msg)).toContain('request');
});

test('a request under way at shutdown is finished', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { database } = server.services;
  const { transact } = database;
  let stopped;
  database.transact = async (work) => {
    stopped ??= server.stop();
    await new Promise((resolve) => setTimeout(resolve, 50));
    return transact(work);
  };
  await server.putCrew('LAST');
  await stopped;
  await server.restart();
  expect(await ok(server.office.get('/crew'))).toMatchObject([{ id: 'LAST' }]);
});

test('a database from a newer release is refused', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await server.services.database.db.insertInto('migrations').values({ name: 'from-the-future' }).execute();
  await expect(server.restart()).rejects.toThrow('newer release (it has from-the-future)');
});

test('under a memory cap, the largest roster is taken and input past each limit is refused', async () => {
  const server = await serve({}, ['--max-old-space-size=192']);
  const crew = await server.addCrew();
  const desk = rosterDesk(server.office, crew);
  const year = { from: '2090-01-01', to: addDays('2090-01-01', 365) };
  const fullDays = (time) =>
    datesIn(year).map((date) =>
      flyingDay(date, time, {
        jobs: Array.from({ length: 24 }, (_, index) => leg(date, time, { flightNo: `CS${index}` })),
      }),
    );
  await desk.send(fullDays('10:00'));
  await ok(desk.approve((await desk.send(fullDays('11:00'))).changeId));

  const putText = async (body) => {
    const headers = { authorization: `Bearer ${OFFICE_KEY}`, 'content-type': 'application/json' };
    return (await fetch(`${server.url}/api/office/crew/${crew.id}/roster`, { method: 'PUT', headers, body })).status;
  };
  const withDays = (days) => `{"from": "${year.from}", "to": "${year.to}", "issuedBy": "Sato", "days": ${days}}`;
  expect(await putText(withDays(`[${'{},'.repeat(1_300_000)}{}]`))).toBe(413);
  expect(await putText(withDays(`[${'{},'.repeat(9000)}{}]`))).toBe(400);
  expect(await putText(withDays('['.repeat(1_000_000) + ']'.repeat(1_000_000)))).toBe(413);
  expect(await putText(withDays(`${'{"a":'.repeat(600_000)}0${'}'.repeat(600_000)}`))).toBe(400);
  expect(await putText(withDays(`"${'x'.repeat(4_200_000)}"`))).toBe(413);
  expect((await desk.trySend([{ ...dayOff(year.from), jobs: Array(25).fill(leg(year.from)) }])).status).toBe(400);
  expect((await crew.get(`/changes?before=${'x'.repeat(20_000)}`)).status).toBe(431);

  const flooder = await crew.connect();
  for (let frame = 0; frame < 20_000; frame += 1) flooder.send({ type: 'ping' });
  expect(await flooder.closed).toBe(1008);

  expect(await desk.schedule(year)).toHaveLength(366);
});
