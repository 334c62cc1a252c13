import type { FastifyBaseLogger } from 'fastify';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import type { Presence } from '../../platform/presence';
import { digest, randomToken } from '../../platform/secrets';
import type { Sessions } from '../../platform/session';
import { cursorAt, formatCursor } from '../sync/cursor';
import { IDLE_LIMIT_MS, createRenewal } from './renewal';

export async function startSession(trx: Trx, accountId: string): Promise<{ id: string; token: string }> {
  const session = { id: randomUUID(), token: randomToken(32) };
  await trx
    .insertInto('sessions')
    .values({
      id: session.id,
      token_hash: digest(session.token),
      account_id: accountId,
      expires_ms: trx.now + IDLE_LIMIT_MS,
    })
    .execute();
  return session;
}

/** Closes their sockets too. A session's push token goes with its row. */
export async function endSessions(trx: Trx, which: ExpressionOrFactory<Tables, 'sessions', SqlBool>): Promise<void> {
  const ended = await trx.deleteFrom('sessions').where(which).returning(['id', 'account_id']).execute();
  for (const { id, account_id } of ended) trx.broadcasts.push({ to: { accountId: account_id }, endedSession: id });
}

export function createSessions(
  database: Database,
  presence: Presence,
  now: () => number,
  log: FastifyBaseLogger,
): Sessions {
  const findByHash = database.prepare(
    database.db
      .selectFrom('sessions')
      .innerJoin('crew', 'crew.id', 'sessions.account_id')
      .crossJoin('document_versions')
      .select(['sessions.id', 'account_id as accountId', 'expires_ms', 'revision'])
      .selectAll('document_versions')
      .where('token_hash', '=', ''),
  );

  const renew = createRenewal(database, now, log);

  return {
    async find(token) {
      const session = await findByHash(digest(token));
      if (!session || session.expires_ms <= now()) return undefined;
      await renew(session);
      const { id, accountId, revision } = session;
      presence.note(accountId);
      return { id, accountId, revision, cursor: formatCursor(cursorAt(now(), session)) };
    },
  };
}
