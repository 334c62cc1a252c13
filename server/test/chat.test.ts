import { MAX_MESSAGE_LENGTH } from '@crewsched/core';
import { Conversation, Message } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SLICE_ROWS } from '../src/platform/database/search';
import { postMessage } from '../src/resources/chat/messages';
import { flyingDay, ok, rosterDesk, startTestServer } from './support';

const GUIDE = [{ id: 'pay', label: '手当', desk: 'Payroll', hours: '09:00–17:00' }];

let server;
let crew;
let socket;
let id;
beforeAll(async () => {
  server = await startTestServer();
  await ok(server.office.put('/contact-categories', GUIDE));
});
afterAll(() => server.close());
beforeEach(async () => {
  crew = await server.addCrew();
  socket = await crew.connect();
  ({ id } = await ok(crew.post('/conversations', { categoryId: 'pay' })));
});

async function say(text, clientId?) {
  socket.send({ type: 'send', conversationId: id, text, clientId });
  return (await socket.next('ack')).message;
}
const reply = (text, fields = {}) => ok(server.office.post(`/conversations/${id}/messages`, { text, ...fields }));
const history = (search = {}) => ok(crew.get(`/conversations/${id}/messages?${new URLSearchParams(search)}`));

test('the Contact Guide leads to one conversation with each desk', async () => {
  expect(await ok(crew.get('/contact-categories'))).toEqual(GUIDE);
  const again = await Promise.all([1, 2, 3].map(() => ok(crew.post('/conversations', { desk: 'Payroll' }))));
  expect(again.map((conversation) => Conversation.parse(conversation).id)).toEqual([id, id, id]);
  expect((await crew.post('/conversations', { categoryId: 'gone' })).status).toBe(400);
  expect((await crew.post('/conversations', {})).status).toBe(400);
  expect((await server.office.put('/contact-categories', [...GUIDE, ...GUIDE])).status).toBe(400);
});

test("a conversation quotes a notice or the person's own change, and the office learns which", async () => {
  const desk = rosterDesk(server.office, crew);
  await desk.send([flyingDay('2027-02-10')]);
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:00')]);
  await ok(server.office.put('/notices/N1', { senderName: 'Safety', title: 'De-icing', body: '' }));
  const about = (person, topicRef) => ok(person.post('/conversations', { desk: 'Scheduling', topicRef }));

  expect((await about(crew, 'N1')).topic).toEqual({ kind: 'notice', title: 'De-icing' });
  expect((await about(await server.addCrew(), changeId)).topic).toBeNull();
  const conversation = await about(crew, changeId);
  expect(conversation.topic).toEqual({ kind: 'change', fromDate: '2027-02-10', toDate: '2027-02-10' });

  ({ id } = conversation);
  const message = await say('Why?');
  expect((await ok(server.office.get('/events?after=0'))).at(-1)).toMatchObject({
    type: 'crew_message',
    accountId: crew.id,
    conversation: { id, contactDesk: 'Scheduling', topicRef: changeId },
    message,
  });
});

test('unread counts and read ticks follow what each side has read, and never go back', async () => {
  const first = await say('one');
  const second = await say('two');
  const third = await reply('three');
  const fourth = await reply('four', { senderId: '佐藤' });
  expect(Message.parse(fourth)).toMatchObject({ seq: 4, senderId: '佐藤', fromCrew: false });
  expect(await ok(crew.get('/conversations'))).toMatchObject([{ unreadCount: 2, lastMessage: { text: 'four' } }]);
  await socket.drain();

  await ok(server.office.post(`/conversations/${id}/read`, { upTo: first.id }));
  for (const { id: upTo } of [third, second]) socket.send({ type: 'read', conversationId: id, upTo });
  expect(await socket.drain()).toEqual([
    { type: 'read_receipt', conversationId: id, upTo: first.id, upToSeq: 1 },
    { type: 'unread_count', conversationId: id, unreadCount: 1 },
  ]);
  expect((await history()).map(({ readByPeer }) => readByPeer)).toEqual([false, true, false, true]);
});

test('a retry stores nothing new, from another socket, in parallel or after a restart', async () => {
  const other = await crew.connect();
  other.send({ type: 'send', conversationId: id, text: 'Hello', clientId: 'k' });
  const sent = await say('Hello', 'k');
  expect((await other.next('ack')).message).toEqual(sent);
  await server.restart();
  socket = await crew.connect();
  expect(await say('Hello', 'k')).toEqual(sent);

  await Promise.all([reply('Hi', { clientId: 'k' }), reply('Hi', { clientId: 'k' })]);
  expect((await history()).map(({ text }) => text)).toEqual(['Hi', 'Hello']);
});

test('messages from both sides at once are numbered with no gaps', async () => {
  await Promise.all(Array.from({ length: 20 }, (_, index) => (index % 2 ? say : reply)(`m${index}`)));
  expect((await history()).map(({ seq }) => seq)).toEqual(Array.from({ length: 20 }, (_, index) => 20 - index));
  expect((await ok(crew.get(`/conversations/${id}`))).unreadCount).toBe(10);
});

test('history pages and searches to its very first message', async () => {
  const count = SLICE_ROWS * 2 + 1;
  await server.services.database.transact(async (trx) => {
    for (let seq = 1; seq <= count; seq += 1) {
      await postMessage(trx, id, crew.id, { text: seq % SLICE_ROWS === 1 ? 'ﾊﾟｽﾎﾟｰﾄ ＯＫ' : `m${seq}` });
    }
  });
  const seqs = async (search) => (await history(search)).map(({ seq }) => seq);
  expect(await seqs({ q: 'パスポート ok' })).toEqual([count, SLICE_ROWS + 1, 1]);
  expect(await seqs({ q: '%' })).toEqual([]);
  const [, second] = await history({ q: 'ポ', limit: 2 });
  expect(await seqs({ q: 'ポ', before: second.id })).toEqual([1]);
  expect(await seqs({ before: second.id, limit: 2 })).toEqual([SLICE_ROWS, SLICE_ROWS - 1]);
});

test('conversations are listed by their latest message, a page at a time', async () => {
  const later = await ok(crew.post('/conversations', { desk: 'Training' }));
  await reply('Back on top');
  expect(await ok(crew.get('/conversations?limit=1'))).toMatchObject([{ id }]);
  expect(await ok(crew.get(`/conversations?before=${id}`))).toMatchObject([{ id: later.id }]);
});

test('the longest message goes through, and an empty or longer one is refused by its clientId', async () => {
  expect((await say('あ'.repeat(MAX_MESSAGE_LENGTH))).text).toHaveLength(MAX_MESSAGE_LENGTH);
  for (const text of [undefined, '  ', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), 'a\0']) {
    socket.send({ type: 'send', conversationId: id, text, clientId: 'bad' });
    expect(await socket.next('error')).toMatchObject({ code: 'INVALID_REQUEST', clientId: 'bad' });
  }
  expect(await history()).toHaveLength(1);
});

test("another person's socket can neither write, read nor overhear", async () => {
  const stranger = await (await server.addCrew()).connect();
  const message = await reply('Private');
  stranger.send({ type: 'send', conversationId: id, text: 'Hello' });
  stranger.send({ type: 'read', conversationId: id, upTo: message.id });
  expect(await stranger.drain()).toMatchObject([{ code: 'NOT_FOUND' }, { code: 'NOT_FOUND' }]);
  expect(await history()).toEqual([message]);
});
