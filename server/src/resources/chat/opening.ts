import {
  toInstant,
  type Conversation,
  type ConversationRequest,
  type ScheduleChange,
  type Topic,
} from '@crewsched/core';
import { randomUUID } from 'node:crypto';
import type { Queries, Trx } from '../../platform/database/database';
import { invalidField } from '../../platform/errors';
import { findShownNotice } from '../notices/reading';
import { readContactCategories } from './contacts';
import { SUBJECT_PREFIX, UNLISTED, conversationsOf, nextActivity, toConversation } from './conversations';

async function topicNamed(db: Queries, id: string, accountId: string): Promise<Topic | null> {
  const ownChanges = db.selectFrom('changes').select('json').where('account_id', '=', accountId);
  const change = await ownChanges.where('id', '=', id).executeTakeFirst();
  if (change) {
    const { fromDate, toDate } = JSON.parse(change.json) as ScheduleChange;
    return { kind: 'change', fromDate, toDate };
  }
  const notice = await findShownNotice(db, id, accountId);
  return notice ? { kind: 'notice', title: notice.title } : null;
}

/** A desk with one subject needs no telling what a message is about. */
async function deskAndTopic(
  db: Queries,
  accountId: string,
  { categoryId, desk: named, topicRef }: ConversationRequest,
) {
  const guide = categoryId ? await readContactCategories(db) : [];
  const category = guide.find(({ id }) => id === categoryId);
  const desk = category?.desk ?? named;
  if (!desk) throw invalidField('categoryId', 'is not a contact category');
  if (topicRef) return { desk, key: topicRef, topic: await topicNamed(db, topicRef, accountId) };
  return category && guide.some((other) => other !== category && other.desk === desk)
    ? { desk, key: SUBJECT_PREFIX + category.id, topic: { id: category.id, label: category.label } }
    : { desk, key: '', topic: null };
}

/** A person has one conversation with a desk on a topic, so asking twice leads to the same place. */
export async function openConversation(trx: Trx, accountId: string, about: ConversationRequest): Promise<Conversation> {
  const { desk, key, topic } = await deskAndTopic(trx, accountId, about);
  const activity = about.draft ? UNLISTED : await nextActivity(trx);
  await trx
    .insertInto('conversations')
    .values({
      id: randomUUID(),
      account_id: accountId,
      desk,
      topic_ref: key,
      topic: JSON.stringify(topic),
      started_at: toInstant(trx.now),
      activity,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'desk', 'topic_ref'])
        .doUpdateSet({ activity })
        .where('conversations.activity', '=', UNLISTED),
    )
    .execute();
  const opened = conversationsOf(trx, accountId).where('desk', '=', desk).where('topic_ref', '=', key);
  return toConversation(await opened.executeTakeFirstOrThrow());
}
