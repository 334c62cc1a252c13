import type { Message } from '@crewsched/core';

export interface Thread {
  /** Oldest first. There may be a gap after a long time offline. */
  messages: Message[];
  /** Staff have read every message up to this one. */
  staffReadSeq: number;
}

export const EMPTY_THREAD: Thread = { messages: [], staffReadSeq: 0 };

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

/** The newest messages with none missing between them. What lies behind a gap waits until paging has closed it. */
export function unbrokenTail(messages: Message[]): Message[] {
  const start = messages.findLastIndex((message, index) => messages[index - 1]?.seq !== message.seq - 1);
  return start > 0 ? messages.slice(start) : messages;
}
