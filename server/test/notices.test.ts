import { DAY_MS, NOTICE_NEWS_DAYS, jstDate, toInstant } from '@crewsched/core';
import { Notice } from '@crewsched/core/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { SLICE_ROWS } from '../src/platform/database/search';
import { saveNotice, showDueNotices } from '../src/resources/notices/publishing';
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

const unread = async (person = crew) => (await ok(person.get('/unread'))).notices;
const alertOf = (targetId) => ({ type: 'alert', alert: { type: 'notice', targetId } });

test('a notice reaches everybody once, with its files, and each person reads it for themselves', async () => {
  const other = await server.addCrew();
  const socket = await other.connect();
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { attachments: [file] });
  expect(Notice.parse(await ok(crew.get('/notices/N1')))).toMatchObject({ read: false, attachments: [file] });
  expect((await other.get(`/attachments/${file.id}`)).body).toEqual(pdfFile());

  await ok(crew.post('/notices/N1/read'));
  const read = await ok(crew.post('/notices/N1/read'));
  server.clock.advance(60_000);
  await publish('N1', { attachments: [file] });
  await publish('N1', read);
  expect(await ok(crew.get('/notices'))).toEqual([{ ...read, read: true }]);
  expect([await unread(), await unread(other)]).toEqual([[], [{ id: 'N1', revision: 0 }]]);
  expect(await socket.drain()).toEqual([alertOf('N1')]);
});

test('a correction is marked and unread again, and a late receipt for the old text leaves it so', async () => {
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { attachments: [file] });
  await ok(crew.post('/notices/N1/read'));
  const socket = await crew.connect();
  server.clock.advance(60_000);
  await publish('N1', { title: 'Corrected' });
  expect(await socket.drain()).toEqual([{ type: 'notice_revised', id: 'N1', revision: 1 }]);
  expect((await crew.get(`/attachments/${file.id}`)).status).toBe(404);

  expect(await ok(crew.post('/notices/N1/read', { revision: 0 }))).toMatchObject({
    title: 'Corrected',
    publishedAt: '2027-01-20T03:00:00Z',
    editedAt: '2027-01-20T03:01:00Z',
    read: false,
  });
  expect(await unread()).toEqual([{ id: 'N1', revision: 1 }]);
  await ok(crew.post('/notices/N1/read', { revision: 1 }));
  expect(await unread()).toEqual([]);
});

async function expectHidden(id, file) {
  expect([await found(), await found({ q: id }), await unread()]).toEqual([[], [], []]);
  const calls = [crew.get(`/notices/${id}`), crew.post(`/notices/${id}/read`), crew.get(`/attachments/${file.id}`)];
  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await ok(crew.post('/conversations', { desk: 'Any', topicRef: id }))).topic).toBeNull();
}

test('a notice dated ahead gives nothing away until its date, and then alerts once, even after a restart', async () => {
  let socket = await crew.connect();
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { publishedAt: '2027-04-01T09:00+09:00' });
  await publish('N1', { body: 'Redrafted', attachments: [file] });
  server.clock.set('2027-03-31T23:59:59Z');
  const check = () => showDueNotices(server.services.database, server.clock.now());
  await check();
  await expectHidden('N1', file);
  expect(await socket.drain()).toEqual([]);

  await server.restart();
  socket = await crew.connect();
  server.clock.advance(1000);
  expect(await socket.next('alert')).toEqual(alertOf('N1'));
  await Promise.all([check(), check()]);
  expect(await socket.drain()).toEqual([]);
  const [notice] = await ok(crew.get('/notices'));
  expect([notice.body, notice.editedAt, await unread()]).toEqual(['Redrafted', undefined, [{ id: 'N1', revision: 0 }]]);
});

test('a withdrawn notice goes with its files, and is news again if it comes back', async () => {
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { attachments: [file] });
  await publish('waiting', { publishedAt: '2027-01-21T00:00Z' });
  await ok(crew.post('/notices/N1/read'));
  const socket = await crew.connect();
  for (const id of ['N1', 'N1', 'waiting']) await ok(server.office.delete(`/notices/${id}`));
  expect((await server.office.delete('/notices/never')).status).toBe(404);
  server.clock.advance(DAY_MS);
  await showDueNotices(server.services.database, server.clock.now());
  await expectHidden('N1', file);
  expect(await found({ before: 'N1' })).toEqual([]);
  expect(await socket.drain()).toEqual([{ type: 'notice_withdrawn', id: 'N1' }]);

  await publish('N1');
  expect(await ok(crew.get('/notices'))).toMatchObject([{ read: false, publishedAt: '2027-01-21T03:00:00Z' }]);
  expect(await socket.next('alert')).toEqual(alertOf('N1'));
});

test('a shown notice that is dated ahead goes until then', async () => {
  const file = await ok(upload(server.office, pdfFile()));
  await publish('N1', { attachments: [file] });
  const socket = await crew.connect();
  await publish('N1', { attachments: [file], publishedAt: '2027-02-01T00:00Z' });
  await expectHidden('N1', file);
  expect(await socket.drain()).toEqual([{ type: 'notice_withdrawn', id: 'N1' }]);
});

test('an old notice raises no badge for a newcomer, until it is corrected', async () => {
  await publish('N1');
  server.clock.advance(NOTICE_NEWS_DAYS * DAY_MS);
  const newcomer = await server.addCrew();
  expect(await unread(newcomer)).toEqual([]);
  await publish('N1', { body: 'Corrected' });
  expect(await unread(newcomer)).toHaveLength(1);
});

test('every word must match, in any order and however it was typed', async () => {
  const attachments = [await ok(upload(server.office, pdfFile(), '日当一覧_Rates.pdf'))];
  await publish('storm', {
    senderName: '田中 美香',
    title: '羽田空港',
    body: '台風10号が接近。Haneda expects a typhoon.',
  });
  await publish('book', {
    senderName: '佐藤健',
    body: 'The Captain’s “log”, 10:00〜12:00, São Paulo–Tōkyō',
    attachments,
  });
  await publish('papers', { body: 'パスポートとクルー・バス。Davis and Lee' });
  for (const [search, ids] of [
    [{ q: '台風　羽田' }, ['storm']],
    [{ q: 'typhoon haneda' }, ['storm']],
    [{ q: '台風 成田' }, []],
    [{ q: '空港台風' }, []],
    [{ sender: '田中美香' }, ['storm']],
    [{ sender: '美香　田中' }, ['storm']],
    [{ sender: '佐藤 健' }, ['book']],
    [{ q: "captain's" }, ['book']],
    [{ q: '"log" 10:00～12:00' }, ['book']],
    [{ q: 'sao paulo-tokyo' }, ['book']],
    [{ q: 'rates.pdf 日当' }, ['book']],
    [{ q: 'ぱすぽーと' }, ['papers']],
    [{ q: 'はすほーと' }, []],
    [{ q: 'くるーばす' }, ['papers']],
    [{ q: 'visa' }, []],
  ]) {
    expect(await found(search), JSON.stringify(search)).toEqual(ids);
  }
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
  const holds = (text, part) => text.normalize('NFKC').includes(part.normalize('NFKC'));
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
