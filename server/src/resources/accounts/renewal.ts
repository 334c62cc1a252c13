import { DAY_MS } from '@crewsched/core';
import type { FastifyBaseLogger } from 'fastify';
import { inBatches } from '../../platform/database/batches';
import type { Database } from '../../platform/database/database';

export const IDLE_LIMIT_MS = 90 * DAY_MS;
/** Renewing on every request would turn each read into a write. */
const RENEW_AFTER_MS = DAY_MS;
const SAVE_EVERY_MS = 1000;

interface StoredSession {
  id: string;
  expires_ms: number;
}

/** Renewals are noted in memory and saved together, so that a phone's first read of the day waits for no writer. */
export function createRenewal(database: Database, now: () => number, log: FastifyBaseLogger) {
  const unsaved = new Map<string, number>();

  async function save() {
    try {
      for (const batch of inBatches([...unsaved])) {
        const ids = batch.map(([id]) => id);
        const latest = { expires_ms: Math.max(...batch.map(([, expiresMs]) => expiresMs)) };
        await database.transact(async (trx) => {
          // Two servers could otherwise each hold a row that the other waits for.
          await trx.lock('renewals', 'exclusive');
          await trx.updateTable('sessions').set(latest).where('id', 'in', ids).execute();
        });
        for (const [id, expiresMs] of batch) if (unsaved.get(id) === expiresMs) unsaved.delete(id);
      }
    } catch (err) {
      // Crew can still read their schedule on a server whose disk is full.
      log.error({ err }, 'sessions could not be renewed');
    }
  }
  database.keepSaving(save, SAVE_EVERY_MS);

  const leftMsOf = ({ id, expires_ms }: StoredSession) => (unsaved.get(id) ?? expires_ms) - now();

  return {
    hasExpired: (session: StoredSession) => leftMsOf(session) <= 0,
    async renew(session: StoredSession) {
      if (IDLE_LIMIT_MS - leftMsOf(session) < RENEW_AFTER_MS) return;
      unsaved.set(session.id, now() + IDLE_LIMIT_MS);
      // On a session's last day, a renewal that a crash lost would sign the person out.
      if (session.expires_ms - now() <= DAY_MS) await save();
    },
  };
}
