// What the person has read, until the server says that it knows. Screens take it off what the server last counted.
import { sum, type Notice, type ReadingPlace, type Unread } from '@crewsched/core';

export type NoticeRevision = Pick<Notice, 'id' | 'revision'>;

export interface ChatReceipt {
  conversationId: string;
  /** The id of the last message read. */
  upTo: string;
  /** Of staff's messages that it covers, in order. */
  seqs: number[];
}

export interface Receipts {
  notices: NoticeRevision[];
  chats: ChatReceipt[];
}

export const NO_RECEIPTS: Receipts = { notices: [], chats: [] };

export const hasReceipt = ({ notices }: Receipts, { id, revision }: NoticeRevision) =>
  notices.some((receipt) => receipt.id === id && receipt.revision === revision);

export const seqsRead = ({ chats }: Receipts, conversationId: string) =>
  chats.find((receipt) => receipt.conversationId === conversationId)?.seqs ?? [];

export const unreadInChat = (
  receipts: Receipts,
  { conversationId, unreadCount, readSeq }: Omit<ReadingPlace, 'lastSeq'>,
) => Math.max(0, unreadCount - seqsRead(receipts, conversationId).filter((seq) => seq > readSeq).length);

export const countUnread = (receipts: Receipts, { notices, chats }: Unread) => ({
  notices: notices.filter((notice) => !hasReceipt(receipts, notice)).length,
  chat: sum(chats.map((place) => unreadInChat(receipts, place))),
});
