import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { checkOptions, listenHost } from '../src/platform/options';
import { OFFICE_KEY, createStorage, ok, startTestServer } from './support';
import { buildCommand } from './support/command';

let command;
let storage;
beforeAll(async () => {
  [command, storage] = await Promise.all([buildCommand(), createStorage()]);
});
afterAll(async () => {
  command.remove();
  await storage.remove();
});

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
  const server = await command.serve(storage);
  onTestFinished(() => server.stop('SIGKILL'));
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
