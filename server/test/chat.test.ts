import { MAX_MESSAGE_LENGTH } from '@crewsched/core';
import { Conversation, Message, OfficeConversation } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SLICE_ROWS } from '../src/platform/database/search';
import { postMessage } from '../src/resources/chat/messages';
import { flyingDay, ok, pdfFile, rosterDesk, startTestServer, upload } from './support';

const GUIDE = [
  { id: 'pay', label: '手当', desk: 'Payroll', hours: '09:00–17:00' },
  { id: 'visa', label: 'Visas', desk: 'Documents', hours: '' },
  { id: 'licence', label: 'Licences', desk: 'Documents', hours: '' },
];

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
    { type: 'unread_count', conversationId: id, unreadCount: 1, readSeq: 3, lastSeq: 4 },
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
  expect(await seqs({ beforeSeq: 3 })).toEqual([2, 1]);
  expect(await seqs({ beforeSeq: Number.MAX_SAFE_INTEGER, limit: 1 })).toEqual([count]);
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

test('a search finds words in any order, and a file by its name', async () => {
  const { id: attachmentId } = await ok(upload(server.office, pdfFile(), 'パスポート申請書.pdf'));
  await reply(undefined, { attachmentId });
  await reply('Haneda is closed by the typhoon');
  expect(await history({ q: '申請　ぱすぽーと' })).toMatchObject([{ seq: 1 }]);
  expect(await history({ q: 'typhoon haneda' })).toMatchObject([{ seq: 2 }]);
  expect(await history({ q: 'typhoon narita' })).toEqual([]);
});

test('two subjects of one desk are two conversations, and the office learns which a message is about', async () => {
  for (const { id: categoryId, label } of GUIDE.slice(1)) {
    ({ id } = await ok(crew.post('/conversations', { categoryId })));
    expect(await say('When does mine expire?')).toMatchObject({ seq: 1 });
    const about = { id, contactDesk: 'Documents', topicRef: null, category: { id: categoryId, label } };
    expect((await ok(server.office.get('/events?limit=1000'))).at(-1).conversation).toEqual(about);
    expect(await ok(server.office.get('/conversations?limit=1'))).toMatchObject([about]);
  }
});

test('a draft is in no list until it has a message, or staff start it too', async () => {
  const draft = (desk) => ok(crew.post('/conversations', { desk, draft: true }));
  async function expectListed(...desks) {
    for (const list of [crew.get('/conversations'), server.office.get(`/conversations?accountId=${crew.id}`)]) {
      expect((await ok(list)).map(({ contactDesk }) => contactDesk)).toEqual(desks);
    }
  }
  await draft('Payroll');
  await draft('Training');
  ({ id } = await draft('Safety'));
  await expectListed('Payroll');
  await say('Hello');
  await ok(server.office.post('/conversations', { accountId: crew.id, desk: 'Training' }));
  await expectListed('Training', 'Safety', 'Payroll');
});

test('staff start a conversation, list it, and see when their message was read', async () => {
  const started = await ok(server.office.post('/conversations', { accountId: crew.id.toLowerCase(), desk: 'Ops' }));
  expect(OfficeConversation.parse(started)).toMatchObject({ accountId: crew.id, contactDesk: 'Ops' });
  expect(await ok(server.office.post('/conversations', { ...started, desk: 'Ops' }))).toEqual(started);
  const earlierId = id;
  ({ id } = started);
  const message = await reply('Report moved to 05:00');
  expect((await socket.next('alert')).alert).toEqual({ type: 'chat', targetId: id });
  const list = (query) => ok(server.office.get(`/conversations?${query}`));
  expect(await list('desk=Ops')).toMatchObject([{ id, accountId: crew.id, unreadCount: 1, lastMessage: message }]);
  expect(await list(`before=${id}&limit=1`)).toMatchObject([{ id: earlierId }]);

  const place = { conversationId: id, unreadCount: 0, readSeq: 1, lastSeq: 1 };
  for (const time of [1, 2]) {
    expect(await ok(crew.post(`/conversations/${id}/read`, { upTo: message.id })), `time ${time}`).toEqual(place);
  }
  expect(await ok(server.office.get(`/conversations/${id}/messages`))).toEqual([{ ...message, readByPeer: true }]);

  const refused = await Promise.all([
    server.office.post('/conversations', { accountId: 'nobody', desk: 'Ops' }),
    server.office.get('/conversations?accountId=nobody'),
    server.office.post('/conversations', { accountId: crew.id }),
    server.office.post('/conversations', { accountId: crew.id, desk: 'Ops', text: 'Never sent' }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 400, 400]);
});
