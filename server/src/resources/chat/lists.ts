import type { Conversation, OfficeConversation, OfficeConversationQuery, ReadingPlace } from '@crewsched/core';
import type { Queries } from '../../platform/database/database';
import { invalidField } from '../../platform/errors';
import { getPerson } from '../accounts/crew';
import { UNLISTED, conversationsOf, toConversation, toReadingPlace, type CrewIdOrStaff } from './conversations';

interface Page {
  limit: number;
  before?: string;
}

/** Latest first. */
async function readPage(db: Queries, owner: CrewIdOrStaff, { limit, before }: Page, desk?: string) {
  const all = conversationsOf(db, owner);
  let page = all.where('activity', '>', UNLISTED).orderBy('activity', 'desc').limit(limit);
  if (desk) page = page.where('desk', '=', desk);
  if (before) {
    const last = await all.where('conversations.id', '=', before).executeTakeFirst();
    if (!last) throw invalidField('before', 'is not a conversation of this list');
    page = page.where('activity', '<', last.activity);
  }
  return page.execute();
}

export const listConversations = async (db: Queries, accountId: string, page: Page): Promise<Conversation[]> =>
  (await readPage(db, accountId, page)).map(toConversation);

export async function listForOffice(db: Queries, query: OfficeConversationQuery): Promise<OfficeConversation[]> {
  const owner = query.accountId ? (await getPerson(db, query.accountId)).id : null;
  const rows = await readPage(db, owner, query, query.desk);
  return rows.map((row) => ({ ...toConversation(row), accountId: row.account_id }));
}

export async function listUnreadChats(db: Queries, accountId: string): Promise<ReadingPlace[]> {
  const own = db.selectFrom('conversations').selectAll().where('account_id', '=', accountId);
  return (await own.where('unread_count', '>', 0).orderBy('activity', 'desc').execute()).map(toReadingPlace);
}
