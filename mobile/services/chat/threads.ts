import type { Message } from '@crewsched/core';
import { AppState } from 'react-native';
import { pagePath } from '@/lib/paging';
import { mergeMessages, unbrokenTail } from '@/lib/thread';
import { useChat, type Thread } from '@/stores/chat';
import { request } from '../api';
import { chatSocket } from '../chatSocket';
import { conversationPath, loadConversation } from './conversations';

const threadOf = (id: string) => useChat.getState().threads[id];

/** Only conversations that have been opened are followed. */
function updateThread(id: string, update: (thread: Thread) => Partial<Thread>) {
  const thread = threadOf(id);
  if (thread) useChat.setState(({ threads }) => ({ threads: { ...threads, [id]: { ...thread, ...update(thread) } } }));
}

export const noteStaffRead = (id: string, seq: number) =>
  updateThread(id, ({ staffReadSeq }) => ({ staffReadSeq: Math.max(staffReadSeq, seq) }));

/** Staff get a read tick only for what was really in front of the person. */
function markOnScreenRead() {
  const { onScreenId: conversationId } = useChat.getState();
  if (!conversationId || AppState.currentState === 'background') return;
  const newest = threadOf(conversationId)?.messages.findLast(({ fromCrew }) => !fromCrew);
  if (!newest || newest.readByPeer || !chatSocket.send({ type: 'read', conversationId, upTo: newest.id })) return;
  updateThread(conversationId, ({ messages }) => ({
    messages: mergeMessages(messages, [{ ...newest, readByPeer: true }]),
  }));
}

function keepMessages(id: string, incoming: Message[]) {
  const own = incoming.filter(({ fromCrew }) => fromCrew);
  updateThread(id, ({ messages }) => ({ messages: mergeMessages(messages, incoming) }));
  noteStaffRead(id, Math.max(0, ...own.filter(({ readByPeer }) => readByPeer).map(({ seq }) => seq)));
  // A send whose acknowledgement was lost turns up here, and so stops showing as failed.
  useChat.setState(({ unsent }) => ({
    unsent: unsent.filter(({ clientId }) => !own.some((message) => message.clientId === clientId)),
  }));
  markOnScreenRead();
}

export const messagesPath = (id: string) => `${conversationPath(id)}/messages`;

/** Reads the newest page, or the one before a message. */
export async function readThread(id: string, before?: string): Promise<void> {
  try {
    const isKnown = useChat.getState().conversations.some((conversation) => conversation.id === id);
    const [page] = await Promise.all([
      request<Message[]>(pagePath(messagesPath(id), { before })),
      isKnown || loadConversation(id),
    ]);
    keepMessages(id, page);
    updateThread(id, () => ({ loaded: true, error: undefined }));
  } catch (error) {
    updateThread(id, () => ({ error }));
  }
}

export async function loadOlderMessages(id: string): Promise<void> {
  const [oldest] = unbrokenTail(threadOf(id)?.messages ?? []);
  if (oldest && oldest.seq > 1) await readThread(id, oldest.id);
}

export function receiveMessage(message: Message) {
  const thread = threadOf(message.conversationId);
  const skipsSome = thread && message.seq > (thread.messages.at(-1)?.seq ?? 0) + 1;
  keepMessages(message.conversationId, [message]);
  if (skipsSome) void readThread(message.conversationId);
}

/** Marks a conversation as the one on screen. Returns the way to leave it. */
export function enterConversation(id: string): () => void {
  useChat.setState(({ threads }) => ({
    onScreenId: id,
    threads: { ...threads, [id]: threads[id] ?? { messages: [], staffReadSeq: 0, loaded: false } },
  }));
  void readThread(id);
  return () => useChat.setState(({ onScreenId }) => ({ onScreenId: onScreenId === id ? null : onScreenId }));
}
