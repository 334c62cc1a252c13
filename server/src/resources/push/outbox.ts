import { HOUR_MS, MINUTE_MS, type PushAlert } from '@crewsched/core';
import { sql, type Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { savedAtCommit } from '../../platform/database/at-commit';
import { inBatches } from '../../platform/database/batches';
import type { Audience } from '../../platform/database/broadcasts';
import type { Database, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { PushPlatform } from '../../platform/push/sender';

/** Longer than any flight and the rest after it. */
const PUSH_LIFE_MS = 48 * HOUR_MS;
/** How long a server has to send what it took. If it dies, another takes over after this. */
export const LEASE_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 100;

export type PushRow = Selectable<Tables['pushes']>;

const addAlertRow = savedAtCommit<Tables['alerts']>(async (trx, rows) => {
  for (const batch of inBatches(rows)) await trx.insertInto('alerts').values(batch).execute();
});

/** One row whatever the audience, so that a notice to thousands of phones commits as quickly as any other event. */
export const queueAlert = (trx: Trx, to: Audience, alert: PushAlert) =>
  addAlertRow(trx, {
    id: randomUUID(),
    account_id: to === 'everyone' ? null : to.accountId,
    alert: JSON.stringify(alert),
    expires_ms: trx.now + PUSH_LIFE_MS,
  });

/** Servers take turns at the outbox, and never while they wait for a vendor. */
const withOutboxLock = <Result>(database: Database, work: (trx: Trx) => Promise<Result>) =>
  database.transact(async (trx) => {
    await trx.lock('push outbox', 'exclusive');
    return work(trx);
  });

/** Turns the oldest waiting alert into a push for each phone, and tells whether there was one. */
export const fanOut = (database: Database) =>
  withOutboxLock(database, async (trx) => {
    const oldest = trx.selectFrom('alerts').select('id').orderBy('expires_ms').limit(1);
    const taken = await trx.deleteFrom('alerts').where('id', 'in', oldest).returningAll().executeTakeFirst();
    if (!taken) return false;
    const { id, account_id, alert, expires_ms } = taken;
    const phones = trx
      .selectFrom('sessions')
      .select((eb) => [
        sql`${eb.cast(eb.val(id), 'text')} || id`.as('id'),
        eb.val(id).as('alert_id'),
        'id as session_id',
        'push_platform',
        eb.val(alert).as('alert'),
        eb.lit(expires_ms).as('expires_ms'),
        eb.lit(trx.now).as('due_ms'),
      ])
      .where('push_token', 'is not', null)
      .where('push_platform', 'is not', null);
    await trx
      .insertInto('pushes')
      .columns(['id', 'alert_id', 'session_id', 'platform', 'alert', 'expires_ms', 'due_ms'])
      .expression(account_id === null ? phones : phones.where('account_id', '=', account_id))
      .execute();
    return true;
  });

export const takeDuePushes = (database: Database, platform: PushPlatform) =>
  withOutboxLock(database, (trx) => {
    const due = trx.selectFrom('pushes').select('id').where('platform', '=', platform).where('due_ms', '<=', trx.now);
    return trx
      .updateTable('pushes')
      .set((eb) => ({ due_ms: trx.now + LEASE_MS, tries: eb('tries', '+', 1) }))
      .where('id', 'in', due.orderBy('due_ms').limit(BATCH_SIZE))
      .returningAll()
      .execute();
  });

/** A push with no `retryInMs` is finished with. */
export const settlePushes = (database: Database, results: { id: string; retryInMs?: number }[]) =>
  withOutboxLock(database, async (trx) => {
    for (const { id, retryInMs } of results) {
      await (retryInMs === undefined
        ? trx.deleteFrom('pushes').where('id', '=', id).execute()
        : trx
            .updateTable('pushes')
            .set({ due_ms: trx.now + retryInMs })
            .where('id', '=', id)
            .execute());
    }
  });

/** Also keeps the outbox small on a server that has no keys. */
export const dropExpired = (database: Database) =>
  withOutboxLock(database, async (trx) => {
    await trx.deleteFrom('alerts').where('expires_ms', '<=', trx.now).execute();
    await trx.deleteFrom('pushes').where('expires_ms', '<=', trx.now).execute();
  });
