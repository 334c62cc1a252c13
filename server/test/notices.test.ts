import { foldForSearch, jstDate, toInstant } from '@crewsched/core';
import { Notice } from '@crewsched/core/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { SLICE_ROWS } from '../src/platform/database/search';
import { saveNotice } from '../src/resources/notices/store';
import { ok, pdfFile, startTestServer, upload } from './support';

let server;
let crew;
beforeEach(async () => {
  server = await startTestServer();
  crew = await server.addCrew();
});
afterEach(() => server.close());

const publish = (id, fields = {}) =>
  ok(server.office.put(`/notices/${id}`, { senderName: 'Operations', title: id, body: '', ...fields }));
const found = async (search = {}) =>
  (await ok(crew.get(`/notices?${new URLSearchParams(search)}`))).map(({ id }) => id);

test('a notice reaches everybody once, with its files, and each person reads it for themselves', async () => {
  const other = await server.addCrew();
  const socket = await other.connect();
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { attachments: [file] });
  expect(Notice.parse(await ok(crew.get('/notices/N1')))).toMatchObject({ read: false, attachments: [file] });
  expect((await other.get(`/attachments/${file.id}`)).body).toEqual(pdfFile());

  await ok(crew.post('/notices/N1/read'));
  await ok(crew.post('/notices/N1/read'));
  server.clock.advance(60_000);
  await publish('N1', { body: 'Corrected' });
  expect(await ok(crew.get('/notices'))).toMatchObject([
    { read: true, body: 'Corrected', publishedAt: '2027-01-20T03:00:00Z' },
  ]);
  expect(await ok(other.get('/notices'))).toMatchObject([{ read: false }]);
  expect(await socket.drain()).toEqual([{ type: 'alert', alert: { type: 'notice', targetId: 'N1' } }]);
  expect((await other.get(`/attachments/${file.id}`)).status).toBe(404);
});

test('search is partial, and ignores case and character width', async () => {
  await publish('snow', { senderName: '運航管理 佐藤', body: '大雪のためﾀﾞｲﾔが乱れます' });
  await publish('visa', { senderName: 'Crew Ｄｏｃｕｍｅｎｔｓ', body: 'ESTA is 100% required' });
  await publish('file', { body: 'See form_b! C:\\forms' });
  for (const [search, ids] of [
    [{ q: '雪' }, ['snow']],
    [{ q: 'ダイヤ' }, ['snow']],
    [{ q: ' ｅｓｔａ　' }, ['visa']],
    [{ q: '%' }, ['visa']],
    [{ q: '_' }, ['file']],
    [{ q: '!' }, ['file']],
    [{ q: '\\' }, ['file']],
    [{ sender: '佐' }, ['snow']],
    [{ sender: 'DOCUMENT' }, ['visa']],
    [{ sender: '佐藤', q: 'ESTA' }, []],
    [{ q: '' }, ['file', 'visa', 'snow']],
  ]) {
    expect(await found(search), JSON.stringify(search)).toEqual(ids);
  }
});

test('dates are inclusive, and are days in Japan', async () => {
  await publish('before', { publishedAt: '2027-01-09T14:59:59Z' });
  await publish('first', { publishedAt: '2027-01-10T00:00:00+09:00' });
  await publish('last', { publishedAt: '2027-01-10T14:59:59Z' });
  await publish('after', { publishedAt: '2027-01-10T15:00:00Z' });
  expect(await found({ from: '2027-01-10', to: '2027-01-10' })).toEqual(['last', 'first']);
  expect(await found({ from: '2027-01-11' })).toEqual(['after']);
  expect(await found({ to: '2027-01-09' })).toEqual(['before']);
  expect((await crew.get('/notices?from=2027-01-11&to=2027-01-10')).body.message).toMatch(/from.*on or before/);
});

test('paging through any search gives what a plain filter gives', async () => {
  const words = ['雪', 'Visa', 'ﾒﾓ', 'rare'];
  const notices = Array.from({ length: SLICE_ROWS * 2 + 30 }, (_, index) => ({
    id: `N${index}`,
    senderName: `Desk ${index % 3}`,
    title: 'Notice',
    body: words[index % 97 ? index % 3 : 3],
    // Several in each second.
    publishedAt: toInstant(Date.parse('2027-01-01') + Math.floor(index / 4) * 3_600_000),
    attachments: [],
  }));
  await server.services.database.transact(async (trx) => {
    for (const notice of notices) await saveNotice(trx, notice.id, notice);
  });
  const searches = fc.record({
    q: fc.constantFrom('', 'メモ', 'none', ...words),
    sender: fc.constantFrom('', 'k 1'),
    from: fc.constantFrom('2027-01-01', '2027-01-03'),
    limit: fc.constantFrom(60, 200),
  });
  const holds = (text, part) => foldForSearch(text).includes(foldForSearch(part));
  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const ids = await found(search);
      for (let page = ids; page.length === search.limit; ids.push(...page)) {
        page = await found({ ...search, before: ids.at(-1) });
      }
      const matches = notices.filter(
        ({ body, senderName, publishedAt }) =>
          holds(body, search.q) && holds(senderName, search.sender) && jstDate(publishedAt) >= search.from,
      );
      expect(ids).toEqual(matches.map(({ id }) => id).reverse());
    }),
    { seed: 1, numRuns: 25 },
  );
});

test("a notice cannot publish a crew member's file, and then nothing is stored", async () => {
  const file = await ok(upload(crew, pdfFile()));
  const reply = await server.office.put('/notices/N1', { senderName: 'A', title: 'B', body: '', attachments: [file] });
  expect([reply.status, reply.body.message]).toEqual([400, expect.stringContaining('attachments[0].id')]);
  expect(await found()).toEqual([]);
});
