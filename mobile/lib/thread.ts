import type { Message } from '@crewsched/core';

export interface Thread {
  /** Oldest first. There may be gaps, but never after an unread message. */
  messages: Message[];
  /** Staff have read every message up to this one. */
  staffReadSeq: number;
}

export const EMPTY_THREAD: Thread = { messages: [], staffReadSeq: 0 };

const markRead = (messages: Message[], fromCrew: boolean, upToSeq: number) =>
  messages.map((message) =>
    message.fromCrew === fromCrew && message.seq <= upToSeq && !message.readByPeer
      ? { ...message, readByPeer: true }
      : message,
  );

export const withStaffRead = (thread: Thread, seq: number): Thread => ({
  ...thread,
  staffReadSeq: Math.max(thread.staffReadSeq, seq),
});

/** In order and without repeats. Where both hold a message, the incoming copy wins. */
export function withMessages(thread: Thread, incoming: Message[]): Thread {
  const bySeq = new Map([...thread.messages, ...incoming].map((message) => [message.seq, message]));
  const readSeqs = incoming.filter(({ fromCrew, readByPeer }) => fromCrew && readByPeer).map(({ seq }) => seq);
  return withStaffRead(
    { ...thread, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) },
    Math.max(0, ...readSeqs),
  );
}

/** Whether the server, as after a restore, no longer has the last message that was held when it was asked. */
export function hasLost({ messages }: Thread, newestPage: Message[]): boolean {
  const last = messages.at(-1);
  const isCovered = last !== undefined && last.seq >= (newestPage.at(-1)?.seq ?? 0);
  return isCovered && !newestPage.some(({ id }) => id === last.id);
}

/**
 * The messages around one, or else the newest, with none missing between them. What lies beyond a gap waits until paging
 * has closed it.
 */
export function unbrokenRun(messages: Message[], aroundSeq = Infinity): Message[] {
  const anchor = messages.findLastIndex(({ seq }) => seq <= aroundSeq);
  const missingBefore = (messages[anchor]?.seq ?? 0) - anchor;
  return messages.filter(({ seq }, index) => seq - index === missingBefore);
}

export const withTicks = ({ messages, staffReadSeq }: Thread) => markRead(messages, true, staffReadSeq);

export const withCrewRead = (thread: Thread, seq: number): Thread => ({
  ...thread,
  messages: markRead(thread.messages, false, seq),
});

export const isReadByCrew = ({ fromCrew, readByPeer }: Message) => !fromCrew && readByPeer;

/** Staff's messages after the last that was read, as far as the server or a receipt says. */
export function unreadOf({ messages }: Thread, receiptSeq = 0): Message[] {
  const readSeq = Math.max(messages.findLast(isReadByCrew)?.seq ?? 0, receiptSeq);
  return unbrokenRun(messages).filter(({ fromCrew, seq }) => !fromCrew && seq > readSeq);
}
