import { MAX_PAGE_SIZE, type Conversation, type Message } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { PAGE_SIZE, pagePath } from '@/lib/paging';
import {
  EMPTY_THREAD,
  hasLost,
  isReadByCrew,
  unbrokenRun,
  withCrewRead,
  withMessages,
  withStaffRead,
  type Thread,
} from '@/lib/thread';
import type { Unsent } from '@/lib/unsent';
import { restoreQueries } from '../session/cache';
import type { Session } from '../session/session';
import { conversationPath, listedConversation } from './conversations';
import { amend, pagesQuery, readAfresh } from './pages';
import { heldRecovery } from './recovery';

export const THREADS_KEY = ['threads'];

/** Above the message at which a chat opens. With under a screenful it would page back at once, and lose its place. */
const ROWS_ABOVE = 25;

export const threadKey = (id: string) => [...THREADS_KEY, id];

const messagesPath = (id: string) => `${conversationPath(id)}/messages`;

export const heldThread = ({ cache }: Session, id: string) => cache.getQueryData<Thread>(threadKey(id)) ?? EMPTY_THREAD;

const lastHeldSeq = (session: Session, id: string) => heldThread(session, id).messages.at(-1)?.seq ?? 0;

export const holdsOwnMessage = (session: Session, { conversationId, clientId }: Unsent) =>
  heldThread(session, conversationId).messages.some((message) => message.fromCrew && message.clientId === clientId);

/** A send whose acknowledgement was lost turns up among the server's messages. */
function confirmSent({ outbox }: Session, stored: Message[]) {
  for (const { fromCrew, clientId } of stored)
    if (fromCrew && clientId && outbox.find(clientId)) outbox.remove(clientId);
}

function keepMessages(session: Session, id: string, incoming: Message[]): Thread {
  const thread = withMessages(heldThread(session, id), incoming);
  session.cache.setQueryData(threadKey(id), thread);
  confirmSent(session, incoming);
  return thread;
}

const readPage = ({ api }: Session, id: string, beforeSeq?: number, limit = PAGE_SIZE) =>
  api.request<Message[]>(pagePath(messagesPath(id), { beforeSeq, limit }));

/**
 * A restored server has a conversation up to some message, and gives the numbers after it out again. So this reads back
 * to the last message that both have, and keeps nothing else that was held, ticks included.
 */
async function replaceThread(session: Session, id: string, held: Message[], newestPage: Message[]): Promise<void> {
  const heldIds = new Set(held.map((message) => message.id));
  const isHeld = (message: Message) => heldIds.has(message.id);
  const stored = [...newestPage];
  for (let page = newestPage; !page.some(isHeld) && (page.at(-1)?.seq ?? 0) > (held[0]?.seq ?? Infinity);) {
    page = await readPage(session, id, page.at(-1)?.seq);
    stored.push(...page);
  }
  const lastSharedSeq = stored.find(isHeld)?.seq ?? 0;
  session.outbox.takeBack(held.filter(({ fromCrew, seq }) => fromCrew && seq > lastSharedSeq));
  const arrivedMeanwhile = heldThread(session, id).messages.filter((message) => !isHeld(message));
  session.cache.setQueryData(threadKey(id), EMPTY_THREAD);
  keepMessages(session, id, [...arrivedMeanwhile, ...stored]);
}

/** Reads back to the first unread message, since a receipt for any later one would cover it unseen. */
async function withAllUnread(session: Session, id: string, newestPage: Message[]): Promise<Message[]> {
  const fetched = [...newestPage];
  let conversation: Conversation | undefined;
  for (let page = newestPage; page.length > 0; fetched.push(...page)) {
    const run = unbrokenRun(withMessages(heldThread(session, id), fetched).messages);
    const oldestSeq = run[0]?.seq ?? 1;
    if (oldestSeq === 1 || run.slice(ROWS_ABOVE).some(isReadByCrew)) break;
    conversation ??= await session.api.request<Conversation>(conversationPath(id));
    if (conversation.unreadCount === 0 || oldestSeq + ROWS_ABOVE <= conversation.readSeq) break;
    page = await readPage(session, id, oldestSeq, MAX_PAGE_SIZE);
  }
  return fetched;
}

/** By the list, an ordinary page would not reach the first unread message, and would cost two more round trips. */
function isFarBehind(session: Session, id: string) {
  const { lastMessage, unreadCount = 0 } = listedConversation(session, id) ?? {};
  return Math.min(unreadCount, (lastMessage?.seq ?? 0) - lastHeldSeq(session, id)) >= PAGE_SIZE - ROWS_ABOVE;
}

export async function readNewest(session: Session, id: string): Promise<Thread> {
  await restoreQueries(session, [threadKey(id)]);
  const held = heldThread(session, id);
  const page = await readPage(session, id, undefined, isFarBehind(session, id) ? MAX_PAGE_SIZE : PAGE_SIZE);
  if (heldRecovery(session).step !== null || hasLost(held, page)) await replaceThread(session, id, held.messages, page);
  return keepMessages(session, id, await withAllUnread(session, id, page));
}

/** Each read adds the newest page to the messages that are held. */
export const threadQuery = (session: Session, id: string) =>
  queryOptions({ queryKey: threadKey(id), queryFn: () => readNewest(session, id) });

export const messageSearchQuery = (session: Session, id: string, q: string) =>
  pagesQuery<Message>(session, ['messageSearch', id], messagesPath(id), { q });

/** Only `readNewest` and a frame add to a thread's end. */
export async function loadMessagesBefore(session: Session, id: string, seq: number): Promise<void> {
  keepMessages(session, id, await readPage(session, id, Math.min(seq, lastHeldSeq(session, id) + 1)));
}

export async function loadMessagesAround(session: Session, { conversationId: id, seq }: Message): Promise<void> {
  if (seq > lastHeldSeq(session, id)) await readNewest(session, id);
  await loadMessagesBefore(session, id, seq - ROWS_ABOVE + PAGE_SIZE);
}

/** Only conversations that have been opened are followed. */
export function receiveMessage(session: Session, message: Message): void {
  const id = message.conversationId;
  if (!session.cache.getQueryState(threadKey(id))) return confirmSent(session, [message]);
  // After a restore, it could take the place of a lost message that had its number.
  if (heldRecovery(session).step || message.seq > lastHeldSeq(session, id) + 1) void readAfresh(session, threadKey(id));
  else keepMessages(session, id, [message]);
}

export const noteStaffRead = (session: Session, id: string, seq: number) =>
  amend<Thread>(session, threadKey(id), (thread) => withStaffRead(thread, seq));

export const noteCrewRead = (session: Session, id: string, seq: number) =>
  amend<Thread>(session, threadKey(id), (thread) => withCrewRead(thread, seq));
