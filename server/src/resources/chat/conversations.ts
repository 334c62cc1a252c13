import {
  toInstant,
  type Conversation,
  type ConversationRequest,
  type Message,
  type Notice,
  type ScheduleChange,
  type Topic,
} from '@crewsched/core';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { nextNumber } from '../../platform/database/counters';
import type { Queries, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { invalidField, notFound } from '../../platform/errors';
import { readContactCategories } from './contacts';

export type ConversationRow = Selectable<Tables['conversations']>;

/** Take it before locking a conversation: every writer takes the two in that order. */
export const nextActivity = (trx: Trx) => nextNumber(trx, 'chat');

/** A stored message never changes. Whether it has been read comes from its conversation. */
export function toMessage(json: string, conversation: ConversationRow): Message {
  const message = JSON.parse(json) as Message;
  const readSeq = message.fromCrew ? conversation.staff_read_seq : conversation.crew_read_seq;
  return { ...message, readByPeer: message.seq <= readSeq };
}

const conversationsOf = (db: Queries, accountId: string) =>
  db
    .selectFrom('conversations')
    .leftJoin('messages', (join) =>
      join.onRef('conversation_id', '=', 'conversations.id').onRef('seq', '=', 'last_seq'),
    )
    .selectAll('conversations')
    .select('messages.json as last_message')
    .where('account_id', '=', accountId);

export function toConversation(row: ConversationRow & { last_message: string | null }): Conversation {
  const lastMessage = row.last_message === null ? null : toMessage(row.last_message, row);
  return {
    id: row.id,
    contactDesk: row.desk,
    topicRef: row.topic_ref || null,
    topic: JSON.parse(row.topic) as Topic | null,
    unreadCount: row.unread_count,
    lastMessageAt: lastMessage?.sentAt ?? row.started_at,
    lastMessage,
  };
}

const findConversation = (db: Queries, id: string, accountId: string) =>
  conversationsOf(db, accountId).where('conversations.id', '=', id).executeTakeFirst();

export async function getConversation(db: Queries, id: string, accountId: string) {
  const row = await findConversation(db, id, accountId);
  if (!row) throw notFound('Conversation');
  return row;
}

/** Holds the row until the transaction ends. Null is the office, which may write in any conversation. */
export async function lockConversation(trx: Trx, id: string, accountId: string | null): Promise<ConversationRow> {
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

/** Latest first. */
export async function listConversations(
  db: Queries,
  accountId: string,
  { limit, before }: { limit: number; before?: string },
): Promise<Conversation[]> {
  let page = conversationsOf(db, accountId).orderBy('activity', 'desc').limit(limit);
  if (before) {
    const last = await findConversation(db, before, accountId);
    if (!last) throw invalidField('before', 'is not one of your conversations');
    page = page.where('activity', '<', last.activity);
  }
  return (await page.execute()).map(toConversation);
}

async function topicNamed(db: Queries, id: string, accountId: string): Promise<Topic | null> {
  const ownChanges = db.selectFrom('changes').select('json').where('account_id', '=', accountId);
  const change = await ownChanges.where('id', '=', id).executeTakeFirst();
  if (change) {
    const { fromDate, toDate } = JSON.parse(change.json) as ScheduleChange;
    return { kind: 'change', fromDate, toDate };
  }
  const notice = await db.selectFrom('notices').select('json').where('id', '=', id).executeTakeFirst();
  return notice ? { kind: 'notice', title: (JSON.parse(notice.json) as Notice).title } : null;
}

/** A person has one conversation with a desk on a topic, so asking twice leads to the same place. */
export async function openConversation(trx: Trx, accountId: string, about: ConversationRequest): Promise<Conversation> {
  const desk = about.categoryId
    ? (await readContactCategories(trx)).find(({ id }) => id === about.categoryId)?.desk
    : about.desk;
  if (!desk) throw invalidField('categoryId', 'is not a contact category');
  const topicRef = about.topicRef ?? '';

  await trx
    .insertInto('conversations')
    .values({
      id: randomUUID(),
      account_id: accountId,
      desk,
      topic_ref: topicRef,
      topic: JSON.stringify(await topicNamed(trx, topicRef, accountId)),
      started_at: toInstant(trx.now),
      activity: await nextActivity(trx),
    })
    .onConflict((conflict) => conflict.columns(['account_id', 'desk', 'topic_ref']).doNothing())
    .execute();
  const opened = conversationsOf(trx, accountId).where('desk', '=', desk).where('topic_ref', '=', topicRef);
  return toConversation(await opened.executeTakeFirstOrThrow());
}
