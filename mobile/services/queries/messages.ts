import type { Message } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { pagePath } from '@/lib/paging';
import { EMPTY_THREAD, hasLost, unbrokenTail, withMessages, withStaffRead, type Thread } from '@/lib/thread';
import { NOT_KEPT } from '../session/cache';
import type { Session } from '../session/session';
import { conversationPath } from './conversations';
import { pagesQuery, readAfresh } from './pages';
import { heldRecovery } from './recovery';

export const THREADS_KEY = ['threads'];

export const threadKey = (id: string) => [...THREADS_KEY, id];

const messagesPath = (id: string) => `${conversationPath(id)}/messages`;

export const heldThread = ({ cache }: Session, id: string) => cache.getQueryData<Thread>(threadKey(id)) ?? EMPTY_THREAD;

/** Staff get a read tick only for what was really in front of the person. */
function markedRead({ alerts, socket }: Session, conversationId: string, thread: Thread): Thread {
  const isInFront = alerts.getState().conversationOnScreen === conversationId && AppState.currentState !== 'background';
  const newest = thread.messages.findLast(({ fromCrew }) => !fromCrew);
  const isMarked =
    isInFront && newest && !newest.readByPeer && socket.send({ type: 'read', conversationId, upTo: newest.id });
  return isMarked ? withMessages(thread, [{ ...newest, readByPeer: true }]) : thread;
}

function keepMessages(session: Session, id: string, incoming: Message[]): Thread {
  const thread = markedRead(session, id, withMessages(heldThread(session, id), incoming));
  session.cache.setQueryData(threadKey(id), thread);
  // A send whose acknowledgement was lost turns up here, and so stops showing as failed.
  for (const { fromCrew, clientId } of incoming) {
    if (fromCrew && clientId && session.outbox.find(clientId)) session.outbox.remove(clientId);
  }
  return thread;
}

const readPage = ({ api }: Session, id: string, before?: string) =>
  api.request<Message[]>(pagePath(messagesPath(id), { before }));

/**
 * A restored server has a conversation up to some message, and gives the numbers after it out again. So this reads back
 * to the last message that both have, and keeps nothing else that was held, ticks included.
 */
async function replaceThread(session: Session, id: string, held: Message[], newestPage: Message[]): Promise<Thread> {
  const heldIds = new Set(held.map((message) => message.id));
  const isHeld = (message: Message) => heldIds.has(message.id);
  const stored = [...newestPage];
  for (let page = newestPage; !page.some(isHeld) && (page.at(-1)?.seq ?? 0) > (held[0]?.seq ?? Infinity);) {
    page = await readPage(session, id, page.at(-1)?.id);
    stored.push(...page);
  }
  const lastSharedSeq = stored.find(isHeld)?.seq ?? 0;
  session.outbox.takeBack(held.filter(({ fromCrew, seq }) => fromCrew && seq > lastSharedSeq));
  const arrivedMeanwhile = heldThread(session, id).messages.filter((message) => !isHeld(message));
  session.cache.setQueryData(threadKey(id), EMPTY_THREAD);
  return keepMessages(session, id, [...arrivedMeanwhile, ...stored]);
}

export async function readNewest(session: Session, id: string): Promise<Thread> {
  const held = heldThread(session, id);
  const page = await readPage(session, id);
  const isInDoubt = heldRecovery(session).step !== null || hasLost(held, page);
  return isInDoubt ? replaceThread(session, id, held.messages, page) : keepMessages(session, id, page);
}

/** Each read adds the newest page to the messages that are held. */
export const threadQuery = (session: Session, id: string) =>
  queryOptions({ queryKey: threadKey(id), queryFn: () => readNewest(session, id) });

export const messageSearchQuery = (session: Session, id: string, q: string) => ({
  ...pagesQuery<Message>(session, ['messageSearch', id], messagesPath(id), { q }),
  ...NOT_KEPT,
});

export async function loadOlderMessages(session: Session, id: string): Promise<void> {
  const [oldest] = unbrokenTail(heldThread(session, id).messages);
  if (oldest && oldest.seq > 1) keepMessages(session, id, await readPage(session, id, oldest.id));
}

/** Only conversations that have been opened are followed. */
export function receiveMessage(session: Session, message: Message): void {
  const id = message.conversationId;
  if (!session.cache.getQueryState(threadKey(id))) return;
  // It could take the place of a lost message that had its number.
  if (heldRecovery(session).step) return void readAfresh(session, threadKey(id));
  const skipsSome = message.seq > (heldThread(session, id).messages.at(-1)?.seq ?? 0) + 1;
  keepMessages(session, id, [message]);
  if (skipsSome) void readAfresh(session, threadKey(id));
}

export function noteStaffRead({ cache }: Session, id: string, seq: number): void {
  cache.setQueryData<Thread>(threadKey(id), (thread) => thread && withStaffRead(thread, seq));
}

/** Marks a conversation as the one on screen. Returns the way to leave it. */
export function enterConversation({ alerts, cache }: Session, id: string): () => void {
  alerts.setState({ conversationOnScreen: id });
  void cache.invalidateQueries({ queryKey: threadKey(id) }, { cancelRefetch: false });
  return () => alerts.setState((state) => (state.conversationOnScreen === id ? { conversationOnScreen: null } : state));
}
