// Attempts at approval that ended without one. Each is written under the person's lock, so every server honours it.
import { DAY_MS } from '@crewsched/core';
import type { Queries, Trx } from '../../../platform/database/database';

/** Far longer than any request can be on its way. */
const KEPT_MS = 30 * DAY_MS;

export const findClosedAttempt = (db: Queries, accountId: string, id: string) =>
  db
    .selectFrom('closed_attempts')
    .select('wrong_password')
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();

export async function saveClosedAttempt(
  trx: Trx,
  accountId: string,
  id: string,
  { wrongPassword }: { wrongPassword: boolean },
): Promise<void> {
  await trx
    .deleteFrom('closed_attempts')
    .where('account_id', '=', accountId)
    .where('closed_ms', '<', trx.now - KEPT_MS)
    .execute();
  await trx
    .insertInto('closed_attempts')
    .values({ account_id: accountId, id, wrong_password: Number(wrongPassword), closed_ms: trx.now })
    .execute();
}
