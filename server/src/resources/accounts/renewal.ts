import { DAY_MS } from '@crewsched/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../platform/database/database';

export const IDLE_LIMIT_MS = 90 * DAY_MS;
/** Renewing on every request would turn each read into a write. */
const RENEW_AFTER_MS = DAY_MS;

export function createRenewal(database: Database, now: () => number, log: FastifyBaseLogger) {
  return async (session: { id: string; expires_ms: number }) => {
    const renewed = now() + IDLE_LIMIT_MS;
    if (renewed - session.expires_ms < RENEW_AFTER_MS) return;
    const renewal = database.db.updateTable('sessions').set({ expires_ms: renewed }).where('id', '=', session.id);
    // Crew can still read their schedule on a server whose disk is full.
    await renewal.execute().catch((err: unknown) => log.error({ err }, 'a session could not be renewed'));
  };
}
