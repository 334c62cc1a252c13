import type { ChangeStatus } from '@crewsched/core';
import type { Queries } from '../database/database';
import { notFound } from '../errors';
import { jsonList } from '../http/replies';
import { changesOf, getChangeRow } from './store';

const OFFICE_BATCH = 100;

interface Page {
  limit: number;
  before?: string;
}

/** Every pending change on the first page, and then settled ones. One query, so that none is missed as it settles. */
export async function listOwnChanges(db: Queries, accountId: string, { limit, before }: Page): Promise<string> {
  const own = changesOf(db, accountId).select('seq');
  let settled = own.where('status', '!=', 'PENDING').orderBy('seq', 'desc').limit(limit);
  if (before) settled = settled.where('seq', '<', (await getChangeRow(db, accountId, before)).seq);
  const rows = await changesOf(db, accountId)
    .select('json')
    .where((eb) => eb.or([eb('seq', 'in', settled), ...(before ? [] : [eb('status', '=', 'PENDING')])]))
    .orderBy((eb) => eb('status', '=', 'PENDING'), 'desc')
    .orderBy('seq', 'desc')
    .execute();
  return jsonList(rows);
}

/** Everybody's changes, newest first, as pieces of one JSON list. A whole airline's would not fit in memory. */
export async function listAllChanges(db: Queries, query: Partial<Page> & { status?: ChangeStatus }) {
  const { status, before, limit = Infinity } = query;
  const start = before
    ? await db.selectFrom('changes').select('seq').where('id', '=', before).executeTakeFirst()
    : { seq: Number.MAX_SAFE_INTEGER };
  if (!start) throw notFound('Change');

  async function* pieces(below: number) {
    yield '[';
    for (let sent = 0; sent < limit; sent += OFFICE_BATCH) {
      let batch = db.selectFrom('changes').select(['seq', 'json']).where('seq', '<', below);
      if (status) batch = batch.where('status', '=', status);
      const rows = await batch
        .orderBy('seq', 'desc')
        .limit(Math.min(OFFICE_BATCH, limit - sent))
        .execute();
      const last = rows.at(-1);
      if (!last) break;
      yield (sent > 0 ? ',' : '') + rows.map(({ json }) => json).join();
      below = last.seq;
    }
    yield ']';
  }
  return pieces(start.seq);
}
