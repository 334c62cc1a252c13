import { Holiday } from '@crewsched/core/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, startTestServer } from './support';

let server;
let crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await server.addCrew();
});
afterAll(() => server.close());

test('the office replaces the code definitions as a whole', async () => {
  const empty = await crew.get('/codes');
  const codes = [
    { code: 'SBY', kind: 'DUTY', description: 'スタンバイ', group: 'STANDBY' },
    { code: 'SBY', kind: 'JOB', description: 'At the airport' },
  ];
  await ok(server.office.put('/codes', codes));
  expect((await server.office.put('/codes', [codes[0], codes[0]])).body.message).toContain('[1].code');
  const filled = await crew.get('/codes', { 'if-none-match': empty.headers.get('etag') });
  expect([empty.body, filled.body]).toEqual([[], [codes[0], { ...codes[1], group: 'OTHER' }]]);
});

test('holidays run from 15 years back to 5 ahead', async () => {
  const holidays = Holiday.array().parse(await ok(crew.get('/holidays')));
  expect([holidays[0].date, holidays.at(-1).date]).toEqual(['2012-01-01', '2032-11-23']);
  expect(holidays).toContainEqual({ date: '2027-02-11', en: 'National Foundation Day', ja: '建国記念の日' });
});

test.each(['/me', '/codes', '/holidays'])(
  '%s answers its own ETag with 304, also once a proxy has weakened it',
  async (path) => {
    const etag = (await crew.get(path)).headers.get('etag');
    for (const sent of [etag, `W/${etag}`]) expect((await crew.get(path, { 'if-none-match': sent })).status).toBe(304);
  },
);
