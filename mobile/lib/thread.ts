import type { Message } from '@crewsched/core';

/** In order and without repeats. Where both lists hold a message, the incoming copy wins. */
export const mergeMessages = (known: Message[], incoming: Message[]) =>
  [...new Map([...known, ...incoming].map((message) => [message.seq, message])).values()].sort((a, b) => a.seq - b.seq);

/** The newest messages with none missing between them. What lies behind a gap waits until paging has closed it. */
export function unbrokenTail(messages: Message[]): Message[] {
  const start = messages.findLastIndex((message, index) => messages[index - 1]?.seq !== message.seq - 1);
  return start > 0 ? messages.slice(start) : messages;
}
