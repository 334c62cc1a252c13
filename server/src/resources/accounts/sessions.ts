import type { FastifyBaseLogger } from 'fastify';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { passwordRequired } from '../../platform/errors';
import type { Presence } from '../../platform/presence';
import { digest, randomToken } from '../../platform/secrets';
import type { Session, Sessions } from '../../platform/session';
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

export function closeSockets(trx: Trx, sessions: { id: string; account_id: string }[]): void {
  for (const { id, account_id } of sessions) trx.broadcasts.push({ to: { accountId: account_id }, endedSession: id });
}

/** A session's push token goes with its row. */
export async function endSessions(trx: Trx, which: ExpressionOrFactory<Tables, 'sessions', SqlBool>): Promise<void> {
  closeSockets(trx, await trx.deleteFrom('sessions').where(which).returning(['id', 'account_id']).execute());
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
      .select(['sessions.id', 'account_id as accountId', 'expires_ms', 'needs_password', 'revision'])
      .selectAll('document_versions')
      .where('token_hash', '=', ''),
  );

  const { hasExpired, renew } = createRenewal(database, now, log);

  async function identify(token: string): Promise<Session | undefined> {
    const session = await findByHash(digest(token));
    if (!session || hasExpired(session)) return undefined;
    const { id, accountId, revision } = session;
    const needsPassword = session.needs_password === 1;
    // Staff take a phone that is online to have had their change, and one that waits for its password has not.
    if (!needsPassword) {
      await renew(session);
      presence.note(accountId);
    }
    return { id, accountId, revision, needsPassword, cursor: formatCursor(cursorAt(now(), session)) };
  }

  return {
    identify,
    async find(token) {
      const session = await identify(token);
      if (session?.needsPassword) throw passwordRequired();
      return session;
    },
  };
}
