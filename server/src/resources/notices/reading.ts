import {
  DAY_MS,
  MAX_UNREAD_NOTICES,
  NOTICE_NEWS_DAYS,
  addDays,
  jstMidnight,
  toInstant,
  type Notice,
  type NoticeSearch,
  type Unread,
} from '@crewsched/core';
import type { Queries, Trx } from '../../platform/database/database';
import { SLICE_ROWS, contains, searchInSlices } from '../../platform/database/search';
import { invalidField, notFound } from '../../platform/errors';

export type StoredNotice = Omit<Notice, 'revision' | 'read'>;

const FIRST_KEY = '0';
const LAST_KEY = '9999';

const withReads = (db: Queries, accountId: string) =>
  db
    .selectFrom('notices')
    .leftJoin('notice_reads', (join) =>
      join
        .onRef('notice_id', '=', 'id')
        .onRef('notice_reads.revision', '=', 'notices.revision')
        .on('account_id', '=', accountId),
    );

const noticesFor = (db: Queries, accountId: string) =>
  withReads(db, accountId)
    .select(['json', 'notices.revision', 'account_id as reader'])
    .where('shown_ms', 'is not', null);

const toNotice = ({ json, revision, reader }: { json: string; revision: number; reader: string | null }): Notice => ({
  ...(JSON.parse(json) as StoredNotice),
  revision,
  read: reader !== null,
});

const sortKeyOf = async (db: Queries, id: string) =>
  (await db.selectFrom('notices').select('sort_key').where('id', '=', id).executeTakeFirst())?.sort_key;

export async function findShownNotice(db: Queries, id: string, accountId: string): Promise<Notice | undefined> {
  const row = await noticesFor(db, accountId).where('id', '=', id).executeTakeFirst();
  return row && toNotice(row);
}

export async function getNotice(db: Queries, id: string, accountId: string): Promise<Notice> {
  const notice = await findShownNotice(db, id, accountId);
  if (!notice) throw notFound('Notice');
  return notice;
}

/** A receipt may come long after the reading, and must not count for a correction that was made in between. */
export async function markNoticeRead(trx: Trx, id: string, accountId: string, seen?: number): Promise<Notice> {
  const notice = await getNotice(trx, id, accountId);
  const { revision } = notice;
  if (seen !== undefined && seen !== revision) return notice;
  await trx
    .insertInto('notice_reads')
    .values({ account_id: accountId, notice_id: id, revision })
    .onConflict((conflict) =>
      conflict
        .columns(['account_id', 'notice_id'])
        .doUpdateSet({ revision })
        .where('notice_reads.revision', '<', revision),
    )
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
  const matches = noticesFor(db, accountId).where(contains('folded_sender', sender)).where(contains('folded_text', q));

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
    const slice = matches.where('sort_key', '<', below).where('sort_key', '>=', sliceEnd?.sort_key ?? bottom);
    return { rows: await slice.orderBy('sort_key', 'desc').limit(wanted).execute(), next: sliceEnd?.sort_key };
  });
  return rows.map(toNotice);
}

/** Latest first. */
export function listUnreadNotices(db: Queries, accountId: string, now: number): Promise<Unread['notices']> {
  return withReads(db, accountId)
    .select(['id', 'notices.revision'])
    .where('shown_ms', '>', now - NOTICE_NEWS_DAYS * DAY_MS)
    .where('account_id', 'is', null)
    .orderBy('shown_ms', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_UNREAD_NOTICES)
    .execute();
}
