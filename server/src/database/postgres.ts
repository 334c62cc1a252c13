import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { digest } from '../secrets';
import type { BroadcastListener, Engine } from './engine';
import { listenForBroadcasts, notify } from './postgres-broadcasts';
import type { Tables } from './tables';

export async function openPostgres(url: string, listener: BroadcastListener, log: FastifyBaseLogger): Promise<Engine> {
  // Counts and millisecond columns are 64-bit, which the driver would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true, types };

  const subscription = await listenForBroadcasts(config, listener, log);
  const pool = new pg.Pool(config);
  // Unheard, a dropped connection's error would end the process. The pool opens another when one is next needed.
  const noteDrop = ({ message }: Error) => log.warn(`a database connection dropped: ${message}`);
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', noteDrop));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    name: 'postgres',
    db,
    async transact(broadcasts, work) {
      const committed = await db.transaction().execute(async (trx) => {
        const result = await work(trx);
        if (broadcasts.length > 0) await notify(trx, broadcasts);
        return result;
      });
      // As on SQLite, this server's sockets have the frames by the time the caller is answered.
      if (broadcasts.length > 0) await subscription.catchUp();
      return committed;
    },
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
