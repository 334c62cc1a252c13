import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import type { ServerOptions } from '../options';
import { repeat } from '../repeat';
import type { Broadcast, BroadcastListener } from './broadcasts';
import type { Database, Trx } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export async function openDatabase(
  { dataDir, databaseUrl }: Pick<ServerOptions, 'dataDir' | 'databaseUrl'>,
  now: () => number,
  log: FastifyBaseLogger,
): Promise<Database> {
  const listeners: BroadcastListener[] = [];
  const everyListener: BroadcastListener = {
    receive: (broadcast) => listeners.forEach((listener) => listener.receive(broadcast)),
    interrupted: () => listeners.forEach((listener) => listener.interrupted?.()),
  };
  const engine = databaseUrl ? await openPostgres(databaseUrl, everyListener, log) : openSqlite(dataDir, everyListener);

  const selectOne = engine.prepare(CompiledQuery.raw('select 1'));
  const lastSaves: (() => Promise<void>)[] = [];
  const database: Database = {
    db: engine.db,
    transact(work) {
      const broadcasts: Broadcast[] = [];
      return engine.transact(broadcasts, async (trx) => {
        const lock: Trx['lock'] = (name, mode) => engine.lock(trx, name, mode);
        const beforeCommit: Trx['beforeCommit'] = [];
        const result = await work(Object.assign(trx, { now: now(), broadcasts, beforeCommit, lock }));
        for (const step of beforeCommit) await step();
        return result;
      });
    },
    snapshot: engine.snapshot,
    prepare(query) {
      const read = engine.prepare(query.compile());
      return (...values) => read(values);
    },
    ping: () => selectOne([]),
    keepSaving(save, everyMs) {
      const stop = repeat(save, everyMs, log);
      lastSaves.push(() => stop().then(save));
    },
    subscribe: (listener) => void listeners.push(listener),
    isListening: engine.isListening,
    async close() {
      for (const save of lastSaves) await save().catch((err: unknown) => log.error({ err }, 'a last save failed'));
      await engine.close();
    },
  };
  try {
    await migrate(database, engine.name);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
