// Tells the server what was read. A receipt stays on the disk until the server shows that it has heard.
import type { Message, Notice, ReadingPlace } from '@crewsched/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { hasStatus } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import { NO_RECEIPTS, seqsRead, type ChatReceipt, type NoticeRevision, type Receipts } from '@/lib/receipts';
import type { Session } from '../session/session';
import { amendConversation, conversationPath } from './conversations';
import { noteCrewRead } from './messages';
import { keepNotice, noticePath } from './notices';
import { amendUnread } from './unread';

export const receiptsQuery = queryOptions<Receipts>({ queryKey: ['receipts'], queryFn: skipToken });

const heldReceipts = ({ cache }: Session) => cache.getQueryData(receiptsQuery.queryKey) ?? NO_RECEIPTS;

function alterReceipts(session: Session, alter: (held: Receipts) => Partial<Receipts>) {
  const held = heldReceipts(session);
  session.cache.setQueryData(receiptsQuery.queryKey, { ...held, ...alter(held) });
}

/** Takes the server's word for how far the person has read. */
export async function keepReadingPlace(session: Session, place: ReadingPlace): Promise<void> {
  const { conversationId, unreadCount, readSeq } = place;
  const isOther = (other: { conversationId: string }) => other.conversationId !== conversationId;
  await Promise.all([
    amendUnread(session, ({ chats }) => ({ chats: [place, ...chats.filter(isOther)] })),
    amendConversation(session, conversationId, { unreadCount, readSeq }),
    noteCrewRead(session, conversationId, readSeq),
  ]);
  alterReceipts(session, ({ chats }) => ({
    chats: chats.filter((receipt) => isOther(receipt) || receipt.seqs.some((seq) => seq > readSeq)),
  }));
}

/** Undefined if what was read is gone: withdrawn, or lost in a restore. */
const report = <Reply>({ api }: Session, path: string, body: object) =>
  api.request<Reply>(`${path}/read`, { method: 'POST', body }).catch((error: unknown) => {
    if (!hasStatus(error, 400) && !hasStatus(error, 404)) throw error;
  });

async function reportNotice(session: Session, { id, revision }: NoticeRevision) {
  const notice = await report<Notice>(session, noticePath(id), { revision });
  if (notice) await keepNotice(session, notice);
  alterReceipts(session, ({ notices }) => ({
    notices: notices.filter((receipt) => receipt.id !== id || receipt.revision !== revision),
  }));
}

async function reportChat(session: Session, { conversationId, upTo }: ChatReceipt) {
  const place = await report<ReadingPlace>(session, conversationPath(conversationId), { upTo });
  if (place) await keepReadingPlace(session, place);
  alterReceipts(session, ({ chats }) => ({ chats: chats.filter((receipt) => receipt.upTo !== upTo) }));
}

/** Twice does no harm. */
export async function reportReceipts(session: Session): Promise<void> {
  const { notices, chats } = heldReceipts(session);
  await Promise.all([
    ...notices.map((receipt) => reportNotice(session, receipt)),
    ...chats.map((receipt) => reportChat(session, receipt)),
  ]);
}

export function noteNoticeRead(session: Session, receipt: NoticeRevision): void {
  alterReceipts(session, ({ notices }) => ({ notices: [...notices.filter(({ id }) => id !== receipt.id), receipt] }));
  reportNotice(session, receipt).catch(logError);
}

/** `shown` are staff's messages, oldest first, with no unread one before them. */
export function noteMessagesRead(session: Session, shown: Message[]): void {
  const last = shown.at(-1);
  if (!last) return;
  const { conversationId, id: upTo } = last;
  const seqs = [...new Set([...seqsRead(heldReceipts(session), conversationId), ...shown.map(({ seq }) => seq)])];
  const receipt = { conversationId, upTo, seqs };
  alterReceipts(session, ({ chats }) => ({
    chats: [...chats.filter((other) => other.conversationId !== conversationId), receipt],
  }));
  if (!session.socket.send({ type: 'read', conversationId, upTo })) reportChat(session, receipt).catch(logError);
}
