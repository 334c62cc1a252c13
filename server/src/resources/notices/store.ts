import {
  addDays,
  foldForSearch,
  jstMidnight,
  toInstant,
  type Attachment,
  type Notice,
  type NoticeSearch,
} from '@crewsched/core';
import type { NoticeInput } from '@crewsched/core/contract';
import type { z } from 'zod';
import { nextNumber } from '../../platform/database/counters';
import type { Queries, Trx } from '../../platform/database/database';
import { SLICE_ROWS, contains, searchInSlices } from '../../platform/database/search';
import { invalidField, notFound } from '../../platform/errors';
import { claimUpload } from '../attachments/store';
import { raiseAlert } from '../push/alerts';

type StoredNotice = Omit<Notice, 'read'>;

const NUMBER_DIGITS = 12;
const FIRST_KEY = '0';
const LAST_KEY = '9999';

const noticesFor = (db: Queries, accountId: string) =>
  db
    .selectFrom('notices')
    .leftJoin('notice_reads', (join) => join.onRef('notice_id', '=', 'id').on('account_id', '=', accountId))
    .select(['json', 'account_id as reader']);

const toNotice = ({ json, reader }: { json: string; reader: string | null }): Notice => ({
  ...(JSON.parse(json) as StoredNotice),
  read: reader !== null,
});

const sortKeyOf = async (db: Queries, id: string) =>
  (await db.selectFrom('notices').select('sort_key').where('id', '=', id).executeTakeFirst())?.sort_key;

export async function getNotice(db: Queries, id: string, accountId: string): Promise<Notice> {
  const row = await noticesFor(db, accountId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Notice');
  return toNotice(row);
}

export async function markNoticeRead(db: Queries, id: string, accountId: string): Promise<Notice> {
  const notice = await getNotice(db, id, accountId);
  await db
    .insertInto('notice_reads')
    .values({ account_id: accountId, notice_id: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { ...notice, read: true };
}

/** Newest first. */
export async function searchNotices(db: Queries, accountId: string, search: NoticeSearch): Promise<Notice[]> {
  const { from, to, q, sender, before, limit } = search;
  const pageTop = before ? await sortKeyOf(db, before) : LAST_KEY;
  if (!pageTop) throw invalidField('before', 'is not a notice');
  const rangeTop = to ? toInstant(jstMidnight(addDays(to, 1))) : LAST_KEY;
  const bottom = from ? toInstant(jstMidnight(from)) : FIRST_KEY;

  const rows = await searchInSlices(pageTop < rangeTop ? pageTop : rangeTop, limit, async (below, wanted) => {
    const sliceEnd = await db
      .selectFrom('notices')
      .select('sort_key')
      .where('sort_key', '<', below)
      .where('sort_key', '>=', bottom)
      .orderBy('sort_key', 'desc')
      .limit(1)
      .offset(SLICE_ROWS - 1)
      .executeTakeFirst();
    const matches = noticesFor(db, accountId)
      .where('sort_key', '<', below)
      .where('sort_key', '>=', sliceEnd?.sort_key ?? bottom)
      .where(contains('folded_sender', sender))
      .where(contains('folded_text', q));
    return { rows: await matches.orderBy('sort_key', 'desc').limit(wanted).execute(), next: sliceEnd?.sort_key };
  });
  return rows.map(toNotice);
}

/** Sending an id again edits the notice in place, with no new alert, so that a back office can safely repeat a call. */
export async function saveNotice(trx: Trx, id: string, input: z.output<typeof NoticeInput>): Promise<StoredNotice> {
  // Taking the number first also makes two servers that are sent the same new notice take turns.
  const number = String(await nextNumber(trx, 'notices')).padStart(NUMBER_DIGITS, '0');
  const earlierKey = await sortKeyOf(trx, id);
  const givenTime = input.publishedAt && toInstant(Date.parse(input.publishedAt));
  const publishedAt = givenTime ?? earlierKey?.slice(0, -NUMBER_DIGITS) ?? toInstant(trx.now);

  const attachments: Attachment[] = [];
  for (const [index, file] of input.attachments.entries()) {
    if (attachments.some((attachment) => attachment.id === file.id)) continue;
    attachments.push(await claimUpload(trx, file.id, null, `attachments[${index}].id`));
  }

  const { senderName, title, body } = input;
  const notice = { id, senderName, title, body, publishedAt, attachments };
  const row = {
    sort_key: publishedAt + (earlierKey?.slice(-NUMBER_DIGITS) ?? number),
    folded_sender: foldForSearch(senderName),
    folded_text: foldForSearch(`${title}\n${body}`),
    json: JSON.stringify(notice),
  };
  await trx
    .insertInto('notices')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await trx.deleteFrom('notice_files').where('notice_id', '=', id).execute();
  for (const attachment of attachments) {
    await trx.insertInto('notice_files').values({ notice_id: id, attachment_id: attachment.id }).execute();
  }
  if (!earlierKey) raiseAlert(trx, 'everyone', { type: 'notice', targetId: id });
  return notice;
}
