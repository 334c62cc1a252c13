import type { ChangeStatus } from '@crewsched/core';
import type { Queries } from '../../../platform/database/database';
import { notFound } from '../../../platform/errors';
import { jsonList, withMember } from '../../../platform/http/replies';
import type { Presence } from '../../../platform/presence';
import { changesOf, getChangeRow } from './store';

const OFFICE_BATCH = 100;

interface Page {
  limit: number;
  before?: string;
}

const settledChanges = (db: Queries, accountId: string, limit: number) =>
  changesOf(db, accountId).where('status', '!=', 'PENDING').orderBy('seq', 'desc').limit(limit);

/** Every pending change and the newest settled ones. One query, so that none is missed as it settles. */
const latestChanges = (db: Queries, accountId: string, settledLimit: number) =>
  changesOf(db, accountId)
    .select('json')
    .where((eb) =>
      eb('seq', 'in', settledChanges(db, accountId, settledLimit).select('seq')).or('status', '=', 'PENDING'),
    );

/** Every pending change on the first page, and then settled ones. */
export async function listOwnChanges(db: Queries, accountId: string, { limit, before }: Page): Promise<string> {
  if (before) {
    const { seq } = await getChangeRow(db, accountId, before);
    return jsonList(await settledChanges(db, accountId, limit).select('json').where('seq', '<', seq).execute());
  }
  const pendingFirst = latestChanges(db, accountId, limit).orderBy((eb) => eb('status', '=', 'PENDING'), 'desc');
  return jsonList(await pendingFirst.orderBy('seq', 'desc').execute());
}

/** Newest first. */
export const listLatestChanges = async (db: Queries, accountId: string, settledLimit: number) =>
  jsonList(await latestChanges(db, accountId, settledLimit).orderBy('seq', 'desc').execute());

/** Newest first. */
export const listChangesById = async (db: Queries, accountId: string, ids: string[]) =>
  jsonList(await changesOf(db, accountId).select('json').where('id', 'in', ids).orderBy('seq', 'desc').execute());

/** Active crew's changes, newest first, as pieces of one JSON list. A whole airline's would not fit in memory. */
export async function listAllChanges(
  db: Queries,
  presence: Presence,
  query: Partial<Page> & { status?: ChangeStatus },
) {
  const { status, before, limit = Infinity } = query;
  const start = before
    ? await db.selectFrom('changes').select('seq').where('id', '=', before).executeTakeFirst()
    : { seq: Number.MAX_SAFE_INTEGER };
  if (!start) throw notFound('Change');

  const ofActiveCrew = db
    .selectFrom('changes')
    .leftJoin('presence', 'presence.account_id', 'changes.account_id')
    .select(['seq', 'json', 'changes.account_id as accountId', 'online_ms as savedMs'])
    .where('changes.account_id', 'not in', db.selectFrom('crew').select('id').where('active', '=', 0));

  async function* pieces(below: number) {
    yield '[';
    for (let sent = 0; sent < limit; sent += OFFICE_BATCH) {
      let batch = ofActiveCrew.where('seq', '<', below);
      if (status) batch = batch.where('status', '=', status);
      const rows = await batch
        .orderBy('seq', 'desc')
        .limit(Math.min(OFFICE_BATCH, limit - sent))
        .execute();
      const last = rows.at(-1);
      if (!last) break;
      const items = rows.map((row) =>
        withMember(row.json, 'lastOnlineAt', presence.lastOnlineAt(row.accountId, row.savedMs)),
      );
      yield (sent > 0 ? ',' : '') + items.join();
      below = last.seq;
    }
    yield ']';
  }
  return pieces(start.seq);
}
