// When each person was last online. It is noted in memory and saved in batches, so that a read stays a read.
import { compareText, toInstant } from '@crewsched/core';
import { inBatches } from './database/batches';
import type { Database } from './database/database';

const SAVE_EVERY_MS = 30_000;

export function trackPresence(database: Database, now: () => number) {
  const unsaved = new Map<string, number>();

  async function save() {
    // In one order, so that two servers cannot each hold a row that the other waits for.
    const rows = [...unsaved]
      .sort(([a], [b]) => compareText(a, b))
      .map(([accountId, onlineMs]) => ({ account_id: accountId, online_ms: onlineMs }));
    for (const batch of inBatches(rows)) {
      await database.transact((trx) =>
        trx
          .insertInto('presence')
          .values(batch)
          .onConflict((conflict) =>
            conflict
              .column('account_id')
              .doUpdateSet((eb) => ({ online_ms: eb.ref('excluded.online_ms') }))
              .whereRef('presence.online_ms', '<', 'excluded.online_ms'),
          )
          .execute(),
      );
      for (const row of batch) if (unsaved.get(row.account_id) === row.online_ms) unsaved.delete(row.account_id);
    }
  }
  database.keepSaving(save, SAVE_EVERY_MS);

  return {
    note: (accountId: string) => void unsaved.set(accountId, now()),
    /** `savedMs` is the person's row of `presence`, which any server may have written. */
    lastOnlineAt(accountId: string, savedMs: number | null): string | null {
      const onlineMs = Math.max(savedMs ?? 0, unsaved.get(accountId) ?? 0);
      return onlineMs > 0 ? toInstant(onlineMs) : null;
    },
  };
}

export type Presence = ReturnType<typeof trackPresence>;
