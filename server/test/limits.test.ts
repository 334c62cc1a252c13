// Input at and past each stated limit, against a process whose heap is capped. It must refuse, and carry on.
import { MAX_JOBS_PER_DAY, addDays, datesIn } from '@crewsched/core';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import {
  MEGABYTE,
  OFFICE_KEY,
  createStorage,
  dayOff,
  flyingDay,
  leg,
  ok,
  pdfFile,
  rosterDesk,
  upload,
} from './support';
import { buildCommand } from './support/command';

const HEAP_MB = 192;
const YEAR = { from: '2090-01-01', to: addDays('2090-01-01', 365) };

let command;
let storage;
let server;
let crew;
let desk;
beforeAll(async () => {
  [command, storage] = await Promise.all([buildCommand(), createStorage()]);
  server = await command.serve(storage, {}, [`--max-old-space-size=${HEAP_MB}`]);
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
});
afterEach(() => ok(crew.get('/me')));
afterAll(async () => {
  await server.stop('SIGKILL');
  command.remove();
  await storage.remove();
});

test('the largest roster is published, changed, approved and read', async () => {
  const fullDays = (time) =>
    datesIn(YEAR).map((date) =>
      flyingDay(date, time, {
        jobs: Array.from({ length: MAX_JOBS_PER_DAY }, (_, index) => leg(date, time, { flightNo: `CS${index}` })),
      }),
    );
  await desk.send(fullDays('10:00'));
  await ok(desk.approve((await desk.send(fullDays('11:00'))).changeId));
  expect(await desk.schedule(YEAR)).toHaveLength(366);
});

test.each([
  ['a million days', 413, () => `[${'{},'.repeat(1_300_000)}{}]`],
  ['9,000 empty days', 400, () => `[${'{},'.repeat(9000)}{}]`],
  ['lists a million deep', 413, () => '['.repeat(1_000_000) + ']'.repeat(1_000_000)],
  ['objects 600,000 deep', 400, () => `${'{"a":'.repeat(600_000)}0${'}'.repeat(600_000)}`],
  ['a day of 25 jobs', 400, () => JSON.stringify([{ ...dayOff(YEAR.from), jobs: Array(25).fill(leg(YEAR.from)) }])],
])('a roster of %s gets %i', async (_name, status, days) => {
  const response = await fetch(`${server.url}/api/office/crew/${crew.id}/roster`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${OFFICE_KEY}`, 'content-type': 'application/json' },
    body: `{"from": "${YEAR.from}", "to": "${YEAR.to}", "issuedBy": "Sato", "days": ${days()}}`,
  });
  expect(response.status).toBe(status);
});

const FORM = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n';

test.each([
  ['PUT', '/office/codes', 'application/json', '"'],
  ['POST', '/auth/activate', 'application/json', '"'],
  ['POST', '/conversations', 'application/json', '"'],
  ['POST', '/attachments', FORM, FILE_PART],
])('%s %s with a body that never ends is cut off', async (method, path, type, opening) => {
  const token = path.startsWith('/office') ? OFFICE_KEY : crew.token;
  const call = request(`${server.url}/api${path}`, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
  });
  let megabytesSent = 0;
  function* endless() {
    yield opening;
    for (; ; megabytesSent += 1) yield Buffer.alloc(MEGABYTE, 'x');
  }
  const body = Readable.from(endless(), { objectMode: false });
  body.pipe(call);
  // A caller that is still sending may meet the closed connection before it reads the reply.
  const outcome = await once(call, 'response').then(
    ([{ statusCode }]) => statusCode,
    ({ code }) => code,
  );
  body.destroy();
  call.on('error', () => {}).destroy();
  expect([413, 'EPIPE', 'ECONNRESET']).toContain(outcome);
  expect(megabytesSent).toBeLessThan(HEAP_MB);
});

test('the largest files go in and out side by side', async () => {
  const file = pdfFile('Manual', 20 * MEGABYTE);
  async function roundTrip() {
    const { id } = await ok(upload(crew, file));
    return file.equals(await ok(crew.get(`/attachments/${id}`)));
  }
  expect(await Promise.all([roundTrip(), roundTrip()])).toEqual([true, true]);
});

test.each([
  [431, `/changes?before=${'x'.repeat(20_000)}`],
  [400, '/changes?limit=201'],
  [400, '/schedule?from=1970-01-01&to=2099-12-31'],
  [400, `/notices?q=${'x'.repeat(201)}`],
])('a query past its limit gets %i', async (status, path) => {
  expect((await crew.get(path)).status).toBe(status);
});

test('a socket that sends too large a frame, or a flood of them, is closed', async () => {
  const large = await crew.connect();
  const flooder = await crew.connect();
  large.send('x'.repeat(MEGABYTE));
  const { id } = await ok(crew.post('/conversations', { desk: 'Scheduling' }));
  for (let frame = 0; frame < 5000; frame += 1) flooder.send({ type: 'send', conversationId: id, text: 'Hello' });
  expect([await large.closed, await flooder.closed]).toEqual([1009, 1008]);
});
