import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { checkOptions, listenHost } from '../src/platform/options';
import { reasonOf } from '../src/platform/reasons';
import { OFFICE_KEY, createStorage, ok, startTestServer } from './support';
import { buildCommand } from './support/command';

const SOME_FILE = import.meta.filename;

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
  ['Cannot read none.pem: no such file', ['--tls-cert', SOME_FILE, '--tls-key', 'none.pem'], {}],
  ['--tls-cert must be a certificate', ['--tls-cert', SOME_FILE, '--tls-key', SOME_FILE], {}],
  ['--data must be a directory', ['--data', SOME_FILE], {}],
  ['whole number from 0 to 65535', ['--port', '65536'], {}],
  ['whole number from 1 up', [], { CREWSCHED_RATE_LIMIT: '0' }],
  ['whole number', [], { CREWSCHED_RATE_LIMIT: 'lots' }],
])('serve refuses to start: %s', (message, args, env) => {
  const { status, stderr } = command.run(['serve', '--port', '0', '--data', storage.dataDir, ...args], env);
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
});

test('a port that is taken, and a database that is not there, are each named', async () => {
  const other = await startTestServer();
  onTestFinished(other.close);
  const { port } = new URL(other.url);
  const serve = (env) => command.run(['serve', '--port', port, '--data', storage.dataDir], env).stderr;
  expect(serve()).toContain(`port ${port}: address already in use. Check --port`);

  const env = { DATABASE_URL: `postgres:///crewsched?host=${storage.dataDir}` };
  const refusal = 'error: Cannot connect to PostgreSQL at DATABASE_URL: no such file or directory\n';
  expect([serve(env), command.run(['after-restore'], env).stderr]).toEqual([refusal, refusal]);
});

test('a connection that failed at both of the addresses of localhost still has a reason', () => {
  expect(reasonOf(Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' }))).toBe('ECONNREFUSED');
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
