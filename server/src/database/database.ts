import type { FastifyBaseLogger } from 'fastify';
import type { Compilable, Kysely, Transaction } from 'kysely';
import type { ServerOptions } from '../options';
import type { Broadcast } from '../realtime/broadcasts';
import type { BroadcastListener, LockMode } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

export type Trx = Transaction<Tables> & {
  /** When the transaction began, by the server's clock. */
  now: number;
  /** Sent once the transaction commits, and never if it does not. */
  broadcasts: Broadcast[];
  /** Run in order once the transaction's work is done, as part of it. */
  beforeCommit: (() => Promise<void>)[];
  /** Held until the transaction ends. */
  lock(name: string, mode: LockMode): Promise<void>;
};

export interface Database {
  /** Never use this inside `transact`: it cannot see that transaction's work, and may wait for it to end. */
  db: Queries;
  transact<Result>(work: (trx: Trx) => Promise<Result>): Promise<Result>;
  /** Every query of `read` sees the same moment. It waits for no writer, and none waits for it. */
  snapshot<Result>(read: (db: Queries) => Promise<Result>): Promise<Result>;
  /** For a one-row read that most requests make. Arguments take the place of the query's values, in order. */
  prepare<Row>(query: Compilable<Row>): (...values: string[]) => Promise<Row | undefined>;
  /** Hears what any server on this database broadcasts. */
  subscribe(listener: BroadcastListener): void;
  isListening(): boolean;
  close(): Promise<void>;
}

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
    subscribe: (listener) => void listeners.push(listener),
    isListening: engine.isListening,
    close: engine.close,
  };
  try {
    await migrate(database, engine.name);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
