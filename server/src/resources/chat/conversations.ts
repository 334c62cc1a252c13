import type { Conversation, Message, ReadingPlace, Topic } from '@crewsched/core';
import type { Selectable } from 'kysely';
import { nextNumber } from '../../platform/database/counters';
import type { Queries, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { notFound } from '../../platform/errors';

export type ConversationRow = Selectable<Tables['conversations']>;

/** A crew member's account ID, or null for staff, who may read and write in any conversation. */
export type CrewIdOrStaff = string | null;

/** The `activity` of a draft. */
export const UNLISTED = 0;

/** Begins the `topic_ref` of a subject from the Contact Guide. Ids are trimmed, so no change's or notice's begins so. */
export const SUBJECT_PREFIX = ' ';

/** Take it before locking a conversation: every writer takes the two in that order. */
export const nextActivity = (trx: Trx) => nextNumber(trx, 'chat');

/** A stored message never changes. Whether it has been read comes from its conversation. */
export function toMessage(json: string, conversation: ConversationRow): Message {
  const message = JSON.parse(json) as Message;
  const readSeq = message.fromCrew ? conversation.staff_read_seq : conversation.crew_read_seq;
  return { ...message, readByPeer: message.seq <= readSeq };
}

export function conversationsOf(db: Queries, owner: CrewIdOrStaff) {
  const all = db
    .selectFrom('conversations')
    .leftJoin('messages', (join) =>
      join.onRef('conversation_id', '=', 'conversations.id').onRef('seq', '=', 'last_seq'),
    )
    .selectAll('conversations')
    .select('messages.json as last_message');
  return owner === null ? all : all.where('account_id', '=', owner);
}

export const topicOf = ({
  topic_ref,
  topic,
}: ConversationRow): Pick<Conversation, 'topicRef' | 'topic' | 'category'> =>
  topic_ref.startsWith(SUBJECT_PREFIX)
    ? { topicRef: null, topic: null, category: JSON.parse(topic) as Conversation['category'] }
    : { topicRef: topic_ref || null, topic: JSON.parse(topic) as Topic | null };

export const toReadingPlace = (row: ConversationRow): ReadingPlace => ({
  conversationId: row.id,
  unreadCount: row.unread_count,
  readSeq: row.crew_read_seq,
  lastSeq: row.last_seq,
});

export function toConversation(row: ConversationRow & { last_message: string | null }): Conversation {
  const lastMessage = row.last_message === null ? null : toMessage(row.last_message, row);
  return {
    id: row.id,
    contactDesk: row.desk,
    ...topicOf(row),
    unreadCount: row.unread_count,
    readSeq: row.crew_read_seq,
    lastMessageAt: lastMessage?.sentAt ?? row.started_at,
    lastMessage,
  };
}

export async function getConversation(db: Queries, id: string, reader: CrewIdOrStaff) {
  const row = await conversationsOf(db, reader).where('conversations.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Conversation');
  return row;
}

/** Holds the row until the transaction ends. */
export async function lockConversation(trx: Trx, id: string, accountId: CrewIdOrStaff): Promise<ConversationRow> {
  const touch = trx
    .updateTable('conversations')
    .set((eb) => ({ last_seq: eb.ref('last_seq') }))
    .where('id', '=', id);
  const row = await (accountId === null ? touch : touch.where('account_id', '=', accountId))
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound('Conversation');
  return row;
}
