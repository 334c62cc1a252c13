import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PAGE_SIZE } from '@/lib/paging';
import { unbrokenTail } from '@/lib/thread';
import { request } from '@/services/api';
import { retrySending, sendToDesk } from '@/services/chat/sending';
import { startChatSync } from '@/services/chat/sync';
import { enterConversation, loadOlderMessages } from '@/services/chat/threads';
import { chatSocket } from '@/services/chatSocket';
import { uploadAttachment } from '@/services/files/transfers';
import { setDraft, useChat } from '@/stores/chat';
import { useToast } from '@/stores/toast';
import type { createFakeSocket } from './support/fakeSocket';

jest.mock('@/services/chatSocket', () => ({ chatSocket: require('./support/fakeSocket').createFakeSocket() }));
jest.mock('@/services/api');
jest.mock('@/services/files/transfers');

const socket = chatSocket as ReturnType<typeof createFakeSocket>;
const unsent = () => useChat.getState().unsent;
const shown = () => unbrokenTail(useChat.getState().threads.c!.messages).map(({ seq }) => seq);
const repliesIn = () => new Promise(setImmediate);

let history: any[], stop: () => void;
let launches = 0;

function store(fields = {}) {
  const seq = history.length + 1;
  history.push({ id: `m${seq}`, conversationId: 'c', seq, fromCrew: false, readByPeer: false, ...fields });
  return history.at(-1);
}

beforeEach(async () => {
  history = [];
  socket.sent.length = 0;
  jest.mocked(request).mockImplementation(async (path) => {
    if (!path.includes('/messages')) return { id: 'c', lastMessageAt: '' };
    const before = new URLSearchParams(path.split('?')[1]).get('before');
    return history
      .slice(0, before ? Number(before.slice(1)) - 1 : undefined)
      .slice(-PAGE_SIZE)
      .reverse();
  });
  stop = startChatSync(`person ${++launches}`);
  socket.open('token');
  enterConversation('c');
  await repliesIn();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a send while the socket is down fails at once, keeps its text, and does not go by itself later', async () => {
  socket.emit({ type: 'dropped' });
  await sendToDesk('c', { text: 'Hello' });
  socket.emit({ type: 'ready' });
  await repliesIn();
  expect(unsent()).toMatchObject([{ text: 'Hello', failure: 'Connection required' }]);
  expect(socket.sent).toEqual([]);
});

test('with no acknowledgement it times out, and two presses of Retry send the same clientId once', async () => {
  jest.useFakeTimers();
  const sending = sendToDesk('c', { text: 'Hello' });
  jest.advanceTimersByTime(15_000);
  await sending;
  const [{ clientId, failure }] = unsent();
  expect(failure).toBe('The server took too long to answer');

  const retries = Promise.all([retrySending(clientId), retrySending(clientId)]);
  socket.emit({ type: 'ack', clientId, message: store({ fromCrew: true, clientId }) });
  await retries;
  expect(socket.sent).toMatchObject([{ clientId }, { clientId }]);
  expect([unsent(), shown()]).toEqual([[], [1]]);
});

test('a message whose acknowledgement was lost stops showing as failed after the reconnect', async () => {
  const sending = sendToDesk('c', { text: 'Hello' });
  store({ fromCrew: true, clientId: unsent()[0].clientId });
  socket.emit({ type: 'dropped' });
  await sending;
  socket.emit({ type: 'ready' });
  await repliesIn();
  expect([unsent(), shown()]).toEqual([[], [1]]);
});

test('a send that fails after its screen was left says so', async () => {
  const sending = sendToDesk('c', { text: 'Hello' });
  enterConversation('c')();
  socket.emit({ type: 'dropped' });
  await sending;
  expect(useToast.getState().toast).toEqual({ text: 'A chat message was not sent' });
});

test('a retry does not upload its file again', async () => {
  jest.mocked(uploadAttachment).mockResolvedValue({ id: 'a1' } as any);
  socket.emit({ type: 'dropped' });
  await sendToDesk('c', { file: { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 9 } });
  socket.emit({ type: 'ready' });
  void retrySending(unsent()[0].clientId);
  expect(socket.sent).toMatchObject([{ attachmentId: 'a1' }]);
  expect(uploadAttachment).toHaveBeenCalledTimes(1);
  socket.emit({ type: 'dropped' });
});

test('after missing more than a page, no gap is shown, and paging back closes it', async () => {
  socket.emit({ type: 'message', message: store() });
  for (let missed = 0; missed < PAGE_SIZE + 10; missed += 1) store();
  socket.emit({ type: 'message', message: store() });
  await repliesIn();
  const all = history.map(({ seq }) => seq);
  expect(shown()).toEqual(all.slice(-PAGE_SIZE));
  await loadOlderMessages('c');
  expect(shown()).toEqual(all);
});

test('staff get no read tick while the app is in the background', async () => {
  AppState.currentState = 'background';
  socket.emit({ type: 'message', message: store() });
  expect(socket.sent).toEqual([]);
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await repliesIn();
  expect(socket.sent).toEqual([{ type: 'read', conversationId: 'c', upTo: 'm1' }]);
});

test('drafts and unsent messages outlive the app being closed, for that person only', async () => {
  socket.emit({ type: 'dropped' });
  await sendToDesk('c', { text: 'Unsent' });
  setDraft('c', 'Draft');
  stop();

  stop = startChatSync('somebody else');
  await repliesIn();
  expect(useChat.getState()).toMatchObject({ unsent: [] });
  stop();

  stop = startChatSync(`person ${launches}`);
  await waitFor(() => expect(unsent()).toMatchObject([{ text: 'Unsent', failure: 'The app was closed first' }]));
  expect(useChat.getState().drafts).toEqual({ c: 'Draft' });
});
