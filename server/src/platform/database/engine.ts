import type { CompiledQuery, Kysely, Transaction } from 'kysely';
import type { Broadcast } from './broadcasts';
import type { Tables } from './tables';

export type EngineName = 'sqlite' | 'postgres';
export type LockMode = 'shared' | 'exclusive';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: EngineName;
  db: Kysely<Tables>;
  /** Runs `work` in a transaction. What it adds to `broadcasts` reaches every server's listener once that commits. */
  transact<Result>(broadcasts: Broadcast[], work: (trx: Transaction<Tables>) => Promise<Result>): Promise<Result>;
  snapshot<Result>(read: (db: Kysely<Tables>) => Promise<Result>): Promise<Result>;
  lock(trx: Transaction<Tables>, name: string, mode: LockMode): Promise<void>;
  prepare<Row>(query: CompiledQuery<Row>): (parameters: unknown[]) => Promise<Row | undefined>;
  isListening(): boolean;
  close(): Promise<void>;
}
