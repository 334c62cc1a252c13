import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, sql } from 'kysely';
import PQueue from 'p-queue';
import pg from 'pg';
import { reasonOf } from '../reasons';
import { digest } from '../secrets';
import type { BroadcastListener } from './broadcasts';
import type { Engine } from './engine';
import { listenForBroadcasts, notify } from './postgres-broadcasts';
import type { Tables } from './tables';

/** A server that vanishes in a transaction would otherwise keep its locks from the others for hours. */
const ABANDONED_AFTER_MS = 60_000;
const CONNECTIONS = 10;
/** The rest are left for readers. Other writers wait outside the pool, whose time limit is meant for an outage. */
const WRITERS = 4;

export function cannotConnect(cause: unknown): never {
  throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reasonOf(cause)}`, { cause });
}

export async function openPostgres(url: string, listener: BroadcastListener, log: FastifyBaseLogger): Promise<Engine> {
  // Counts and millisecond columns are 64-bit, which the driver would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true, types };

  const pool = new pg.Pool({ ...config, max: CONNECTIONS, idle_in_transaction_session_timeout: ABANDONED_AFTER_MS });
  const clients = new Set<pg.PoolClient>();
  // Unheard, a dropped connection's error would end the process. The pool opens another when one is next needed.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    clients.add(client);
    client.on('error', ({ message }) => log.warn(`a database connection dropped: ${message}`));
    client.on('end', () => clients.delete(client));
  });
  function interrupted() {
    // After a failover the old address may just fall silent, and queries would wait on it for many minutes.
    for (const client of clients) client.connection.stream.destroy();
    listener.interrupted?.();
  }
  const subscription = await listenForBroadcasts(config, { ...listener, interrupted }, log).catch(cannotConnect);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const writers = new PQueue({ concurrency: WRITERS });

  return {
    name: 'postgres',
    db,
    async transact(broadcasts, work) {
      const committed = await writers.add(() =>
        db.transaction().execute(async (trx) => {
          const result = await work(trx);
          if (broadcasts.length > 0) await notify(trx, broadcasts);
          return result;
        }),
      );
      // As on SQLite, this server's sockets have the frames by the time the caller is answered.
      if (broadcasts.length > 0) await subscription.catchUp();
      return committed;
    },
    snapshot: (read) => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read),
    async lock(trx, name, mode) {
      const take = sql.raw(mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
      await sql`select ${take}(hashtext(${`crewsched ${name}`}))`.execute(trx);
    },
    prepare({ sql: text }) {
      const name = digest(text);
      return async (values) => (await pool.query({ name, text, values })).rows[0];
    },
    isListening: subscription.isListening,
    async close() {
      await subscription.stop();
      await db.destroy();
    },
  };
}
