import { QueryObserver } from '@tanstack/react-query';
import { i18n } from '@/lib/i18n';
import { PAGE_SIZE } from '@/lib/paging';
import { unbrokenRun } from '@/lib/thread';
import { standingOf } from '@/lib/unsent';
import { followEvents } from '@/services/events';
import { uploadAttachment } from '@/services/files/transfers';
import { loadMessagesBefore, threadQuery } from '@/services/queries/messages';
import { alterRecovery, heldRecovery } from '@/services/queries/recovery';
import { reloadMessaging } from '@/services/queries/reloadMessaging';
import { retrySending, sendToDesk } from '@/services/sending';
import { createSession, type Session } from '@/services/session/session';
import { useToast } from '@/stores/toast';
import { createFakeSocket } from './support/fakeSocket';

jest.mock('@/services/files/transfers');

let session: Session;
let socket: ReturnType<typeof createFakeSocket>;
let history: any[];
let stop: () => Promise<void>;
let launches = 0;

const unsent = () =>
  session.outbox.store.getState().unsent.map((entry) => ({
    ...entry,
    standing: standingOf(entry),
    failure: entry.failure && i18n.t(entry.failure),
  }));
const held = () => unbrokenRun(session.cache.getQueryData(threadQuery(session, 'c').queryKey)!.messages);
const shown = () => held().map(({ seq }) => seq);
/** Events that come within a second of each other are acted on together. */
const repliesIn = () => jest.advanceTimersByTimeAsync(1100);

function store(fields = {}) {
  const seq = history.length + 1;
  history.push({ id: `m${seq}`, conversationId: 'c', seq, fromCrew: false, readByPeer: false, ...fields });
  return history.at(-1);
}

async function request(path: string): Promise<any> {
  if (path.startsWith('/notices')) return [];
  if (path === '/conversations/c') return { unreadCount: history.length, readSeq: 0 };
  if (!path.includes('/messages')) return { cursor: '' };
  const query = new URLSearchParams(path.split('?')[1]);
  return history
    .filter(({ seq }) => seq < Number(query.get('beforeSeq') ?? Infinity))
    .slice(-Number(query.get('limit')))
    .reverse();
}

/** With one conversation on screen. */
async function launchAs(userId: string) {
  const real = createSession({ token: 'token', userId }, () => undefined);
  socket = createFakeSocket();
  session = { ...real, socket, api: { ...real.api, request } };
  await session.outbox.store.persist.rehydrate();
  const stops = [
    followEvents(session),
    new QueryObserver(session.cache, threadQuery(session, 'c')).subscribe(() => undefined),
    session.alerts.enterConversation('c'),
  ];
  stop = () => (stops.forEach((end) => end()), real.dispose());
  await repliesIn();
}

beforeEach(async () => {
  jest.useFakeTimers();
  history = [];
  await launchAs(`person ${++launches}`);
});

afterEach(async () => {
  await stop();
  jest.useRealTimers();
});

test('a send while the socket is down fails at once, keeps its text, and does not go by itself later', async () => {
  socket.emit({ type: 'dropped' });
  await sendToDesk(session, 'c', { text: 'Hello' });
  socket.emit({ type: 'ready' });
  await repliesIn();
  expect(unsent()).toMatchObject([{ text: 'Hello', failure: 'Connection required' }]);
  expect(socket.sent).toEqual([]);
});

test('with no acknowledgement it times out, and two presses of Retry send the same clientId once', async () => {
  const sending = sendToDesk(session, 'c', { text: 'Hello' });
  jest.advanceTimersByTime(15_000);
  await sending;
  const [{ clientId, failure }] = unsent();
  expect(failure).toBe('The server took too long to answer');

  const retries = Promise.all([retrySending(session, clientId), retrySending(session, clientId)]);
  socket.emit({ type: 'ack', clientId, message: store({ fromCrew: true, clientId }) });
  await retries;
  expect(socket.sent).toMatchObject([{ clientId }, { clientId }]);
  expect([unsent(), shown()]).toEqual([[], [1]]);
});

test('a message whose acknowledgement was lost stops showing as failed after the reconnect', async () => {
  const sending = sendToDesk(session, 'c', { text: 'Hello' });
  store({ fromCrew: true, clientId: unsent()[0].clientId });
  socket.emit({ type: 'dropped' });
  await sending;
  socket.emit({ type: 'ready' });
  await repliesIn();
  expect([unsent(), shown()]).toEqual([[], [1]]);
});

test('a send that fails after its screen was left says so', async () => {
  const sending = sendToDesk(session, 'c', { text: 'Hello' });
  session.alerts.enterConversation('c')();
  socket.emit({ type: 'dropped' });
  await sending;
  expect(useToast.getState().toast).toEqual({ text: 'A chat message may not have reached staff' });
  socket.emit({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(useToast.getState().toast).toEqual({ text: 'A chat message was not sent' });
  expect(socket.sent).toHaveLength(1);
});

test('a retry does not upload its file again', async () => {
  jest.mocked(uploadAttachment).mockResolvedValue({ id: 'a1' } as any);
  socket.emit({ type: 'dropped' });
  await sendToDesk(session, 'c', {
    file: { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 9 },
  });
  socket.emit({ type: 'ready' });
  void retrySending(session, unsent()[0].clientId);
  expect(socket.sent).toMatchObject([{ attachmentId: 'a1' }]);
  expect(uploadAttachment).toHaveBeenCalledTimes(1);
  socket.emit({ type: 'dropped' });
});

test('after more than a page was read on another phone, no gap is shown, and paging back closes it', async () => {
  socket.emit({ type: 'message', message: store() });
  for (let missed = 0; missed < PAGE_SIZE + 10; missed += 1) store({ readByPeer: true });
  socket.emit({ type: 'message', message: store() });
  await repliesIn();
  const all = history.map(({ seq }) => seq);
  expect(shown()).toEqual(all.slice(-PAGE_SIZE));
  await loadMessagesBefore(session, 'c', shown()[0]);
  expect(shown()).toEqual(all);
});

test('a frame is never shown ahead of unread messages that the phone has missed', async () => {
  socket.emit({ type: 'message', message: store() });
  for (let missed = 0; missed < 6 * PAGE_SIZE; missed += 1) store();
  socket.emit({ type: 'message', message: store() });
  expect(shown()).toEqual([1]);
  await repliesIn();
  expect(shown()).toHaveLength(history.length);
});

test.each([
  ['INVALID_REQUEST', 'notSent'],
  ['INTERNAL', 'unconfirmed'],
])('a message that gets %s is %s, and still so after a retry that never leaves', async (code, standing) => {
  const sending = sendToDesk(session, 'c', { text: 'Hello' });
  const [{ clientId }] = unsent();
  socket.emit({ type: 'error', code, message: '', clientId });
  await sending;
  expect(unsent()).toMatchObject([{ standing }]);
  socket.emit({ type: 'dropped' });
  await retrySending(session, clientId);
  expect(unsent()).toMatchObject([{ standing }]);
});

test('drafts and unsent messages outlive the app being closed, for that person only', async () => {
  socket.emit({ type: 'dropped' });
  await sendToDesk(session, 'c', { text: 'Unsent' });
  socket.emit({ type: 'ready' });
  void sendToDesk(session, 'c', { text: 'On its way' });
  session.outbox.setDraft('c', 'Draft');
  await stop();

  await launchAs('somebody else');
  expect(session.outbox.store.getState()).toEqual({ unsent: [], drafts: {} });
  await stop();

  await launchAs(`person ${launches}`);
  expect(unsent()).toMatchObject([
    { text: 'Unsent', standing: 'notSent' },
    { text: 'On its way', standing: 'unconfirmed' },
  ]);
  expect(session.outbox.store.getState().drafts).toEqual({ c: 'Draft' });
});

test('messages that a restored server has lost do not live on from the disk', async () => {
  for (let count = 0; count < 3; count++) socket.emit({ type: 'message', message: store() });
  await repliesIn();
  await stop();
  history.length = 1;
  store({ id: 'after the restore' });
  await launchAs(`person ${launches}`);
  expect(held().map(({ id }) => id)).toEqual(['m1', 'after the restore']);
});

test.each([0, 1, 2 * PAGE_SIZE])(
  'after a restore and %i new messages, only the lost one is unsent, and a lost tick is gone',
  async (count) => {
    for (const text of ['Kept', 'Lost']) {
      socket.emit({ type: 'message', message: store({ fromCrew: true, clientId: text, text }) });
    }
    socket.emit({ type: 'read_receipt', conversationId: 'c', upTo: 'm2', upToSeq: 2 });
    history.length = 1;
    alterRecovery(session, { step: 'messaging' });
    for (let added = 0; added < count; added++) socket.emit({ type: 'message', message: store({ id: `new${added}` }) });
    await Promise.all([reloadMessaging(session), repliesIn()]);

    expect(unsent()).toMatchObject([{ text: 'Lost', failure: 'The server lost it' }]);
    expect(held().map(({ id }) => id)).toEqual(history.map(({ id }) => id));
    expect(session.cache.getQueryData(threadQuery(session, 'c').queryKey)!.staffReadSeq).toBe(0);
    expect(heldRecovery(session).step).toBeNull();
  },
);
