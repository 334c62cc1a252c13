import { DAY_MS, HOUR_MS, MAX_ATTACHMENT_BYTES } from '@crewsched/core';
import { Attachment } from '@crewsched/core/contract';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { discardUnusedUploads } from '../src/resources/attachments/store';
import { MEGABYTE, ok, pdfFile, pngFile, startTestServer, upload } from './support';

const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
const heif = (brand) => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`);

let server;
let crew;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (crew = await server.addCrew()));

const stored = () =>
  server.services.database.db.selectFrom('attachments').select('id').where('uploader_id', '=', crew.id).execute();

test.each([
  ['scan.pdf', pdfFile(), 'application/pdf', 'scan.pdf'],
  ['photo.PNG', pngFile(), 'image/png', 'photo.PNG'],
  ['IMG_1.HEIC', heif('heic'), 'image/heic', 'IMG_1.HEIC'],
  ['IMG_2.heif', heif('mif1'), 'image/heic', 'IMG_2.heif'],
  ['IMG_3.HEIC', JPEG, 'image/jpeg', 'IMG_3.jpg'],
  ['page.html', pdfFile(), 'application/pdf', 'page.html.pdf'],
])('%s is typed by its content, whatever it is labelled', async (sentName, content, mimeType, name) => {
  const file = Attachment.parse(await ok(upload(crew, content, sentName, 'text/plain')));
  expect(file).toMatchObject({ name, mimeType, sizeBytes: content.length });
  const { headers, body } = await crew.get(`/attachments/${file.id}`);
  expect([headers.get('content-type'), body]).toEqual([mimeType, content]);
});

test.each([
  ['乗務割（２月）.pdf', '乗務割（２月）.pdf'],
  ['パスポート.pdf'.normalize('NFD'), 'パスポート.pdf'],
  ["it's 100%; (a).pdf", "it's 100%; (a).pdf"],
  ['../../scans\\a\u202e.pdf', 'a.pdf'],
])('the name %s comes back as %s', async (sentName, name) => {
  const file = await ok(upload(crew, pdfFile(), sentName));
  const disposition = (await crew.get(`/attachments/${file.id}`)).headers.get('content-disposition');
  expect(file.name).toBe(name);
  expect(decodeURIComponent(/^attachment; filename\*=UTF-8''([\w%.!~-]+)$/.exec(disposition)[1])).toBe(name);
});

test("a name field overrides the part's, before or after it", async () => {
  for (const fields of [
    ['name', 'file'],
    ['file', 'name'],
  ]) {
    const form = new FormData();
    for (const field of fields) form.append(field, field === 'name' ? '診断書.pdf' : new Blob([pdfFile()]));
    expect((await ok(crew.post('/attachments', form))).name).toBe('診断書.pdf');
  }
});

test('exactly 20 MB comes back whole', async () => {
  const content = pdfFile('Manual', MAX_ATTACHMENT_BYTES);
  const { id, sizeBytes } = await ok(upload(crew, content));
  expect(sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
  expect(content.equals((await crew.get(`/attachments/${id}`)).body)).toBe(true);
});

test.each([
  ['one byte too many', () => pdfFile('', MAX_ATTACHMENT_BYTES + 1), 413],
  ['25 MB', () => pdfFile('', 25 * MEGABYTE), 413],
  ['a web page named .pdf', () => Buffer.from('<html><script></script></html>'), 415],
  ['a GIF', () => Buffer.from('GIF89a'.padEnd(2 * MEGABYTE)), 415],
  ['an empty file', () => Buffer.alloc(0), 415],
])('%s is refused, and nothing is kept', async (_name, content, status) => {
  expect((await upload(crew, content())).status).toBe(status);
  expect(await stored()).toEqual([]);
});

test('a request with no file, or a broken form, is told so', async () => {
  expect((await crew.post('/attachments', {})).status).toBe(400);
  expect((await crew.post('/attachments', new FormData())).status).toBe(400);
  const cutShort = await fetch(`${server.url}/api/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${crew.token}`, 'content-type': 'multipart/form-data; boundary=x' },
    body: `--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${pdfFile()}`,
  });
  expect(cutShort.status).toBe(400);
  expect(await stored()).toEqual([]);
});

test('only the people in a conversation can fetch its files, or send them on', async () => {
  const other = await server.addCrew();
  const open = async (person) => (await ok(person.post('/conversations', { desk: 'Documents' }))).id;
  const own = await ok(upload(crew, pdfFile()));
  const staffs = await ok(upload(server.office, pdfFile()));
  const statusFor = async (client, { id }) => (await client.get(`/attachments/${id}`)).status;
  expect(await statusFor(crew, staffs)).toBe(404);
  await ok(server.office.post(`/conversations/${await open(crew)}/messages`, { attachmentId: staffs.id }));

  const socket = await other.connect();
  for (const file of [own, staffs]) {
    socket.send({ type: 'send', conversationId: await open(other), attachmentId: file.id });
    expect(await socket.next('error')).toMatchObject({ code: 'INVALID_REQUEST' });
    expect(await Promise.all([crew, server.office, other].map((client) => statusFor(client, file)))).toEqual([
      200, 200, 404,
    ]);
  }
});

test('an upload that no message uses is discarded after a week', async () => {
  const used = await ok(upload(crew, pdfFile()));
  await ok(upload(crew, pdfFile()));
  const socket = await crew.connect();
  const { id } = await ok(crew.post('/conversations', { desk: 'Documents' }));
  socket.send({ type: 'send', conversationId: id, attachmentId: used.id });
  await socket.next('ack');

  const { database } = server.services;
  await discardUnusedUploads(database, server.clock.now() + 6 * DAY_MS);
  expect(await stored()).toHaveLength(2);
  await discardUnusedUploads(database, server.clock.now() + 7 * DAY_MS);
  expect(await stored()).toEqual([{ id: used.id }]);
});

test('a file in the longer rows of earlier releases comes back whole, to several readers at once', async () => {
  const content = Buffer.concat([pdfFile(), randomBytes(1_200_000)]);
  const { id } = await ok(upload(crew, content));
  const rows = [0, 540_001, 1_100_000].map((position, index, starts) => ({
    attachment_id: id,
    position,
    bytes: content.subarray(position, starts[index + 1]),
  }));
  await server.services.database.transact(async (trx) => {
    await trx.deleteFrom('attachment_chunks').where('attachment_id', '=', id).execute();
    await trx.insertInto('attachment_chunks').values(rows).execute();
  });
  const other = await ok(upload(crew, pdfFile('Another')));
  expect(await ok(crew.get(`/attachments/${other.id}`))).toEqual(pdfFile('Another'));
  const copies = await Promise.all([1, 2, 3, 4].map(() => ok(crew.get(`/attachments/${id}`))));
  expect(copies.map((copy) => content.equals(copy))).toEqual([true, true, true, true]);
});

describe("a person's allowance of 500 MB in 24 hours", () => {
  async function useUp(megabytes, client = crew) {
    const { id } = await ok(upload(client, pdfFile()));
    await server.services.database.transact((trx) =>
      trx
        .updateTable('attachments')
        .set({ size_bytes: megabytes * MEGABYTE })
        .where('id', '=', id)
        .execute(),
    );
  }

  test('refuses a file that does not fit, even after a restart, and says when it will', async () => {
    const file = pdfFile('Manual', MAX_ATTACHMENT_BYTES);
    for (const megabytes of [5, 10, 475]) {
      await useUp(megabytes);
      server.clock.advance(HOUR_MS);
    }
    await server.restart();
    const refused = { status: 429, body: { code: 'ALLOWANCE_USED', retryAfterSec: 22 * 3600 } };
    expect(await upload(crew, file)).toMatchObject(refused);
    expect(await stored()).toHaveLength(3);
    server.clock.advance(22 * HOUR_MS);
    expect((await upload(crew, file)).status).toBe(200);
  });

  test('counts a small file as 1 MB and a refused one as nothing, over uploads at once from two phones', async () => {
    const phones = [crew, await server.signIn(crew.id)];
    await useUp(497);
    expect((await upload(crew, Buffer.from('GIF89a'))).status).toBe(415);
    const replies = await Promise.all(Array.from({ length: 8 }, (_, index) => upload(phones[index % 2], pdfFile())));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429, 429, 429]);
  });

  test('is their own, and the office has no such limit', async () => {
    await useUp(500);
    await useUp(500, server.office);
    const replies = [crew, await server.addCrew(), server.office].map((client) => upload(client, pdfFile()));
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([429, 200, 200]);
  });
});
