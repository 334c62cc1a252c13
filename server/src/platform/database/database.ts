import type { Compilable, Kysely, Transaction } from 'kysely';
import type { Broadcast, BroadcastListener } from './broadcasts';
import type { LockMode } from './engine';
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
  /** For reads. Never use it inside `transact`: it cannot see that transaction's work, and may wait for it to end. */
  db: Queries;
  /** Waits its turn among the writers, who never take every connection from readers. */
  transact<Result>(work: (trx: Trx) => Promise<Result>): Promise<Result>;
  /** Every query of `read` sees the same moment. It waits for no writer, and none waits for it. */
  snapshot<Result>(read: (db: Queries) => Promise<Result>): Promise<Result>;
  /** For a one-row read that most requests make. Arguments take the place of the query's values, in order. */
  prepare<Row>(query: Compilable<Row>): (...values: (string | number)[]) => Promise<Row | undefined>;
  /** The smallest read. */
  ping(): Promise<unknown>;
  /** For what is noted in memory so that no reader waits for it. `save` runs at intervals, and before closing. */
  keepSaving(save: () => Promise<void>, everyMs: number): void;
  /** Hears what any server on this database broadcasts. */
  subscribe(listener: BroadcastListener): void;
  isListening(): boolean;
  close(): Promise<void>;
}
