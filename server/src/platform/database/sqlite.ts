import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type CompiledQuery } from 'kysely';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { reasonOf } from '../reasons';
import type { BroadcastListener } from './broadcasts';
import type { Engine } from './engine';
import { refuseNewerRelease } from './migrate';
import { sqliteDialect } from './sqlite-dialect';
import { startWriter } from './sqlite-writer';
import type { Tables } from './tables';

/** Each page is read with a call of its own, and one of this size holds about three weeks of a roster. */
const PAGE_BYTES = 16 * 1024;

export const databaseFile = (dataDir: string) => join(dataDir, 'crewsched.db');

export function requireDatabaseFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database in ${resolve(dataDir)}. Check --data`);
  return file;
}

/** SQLite gives its side files the mode of the main one. Closing a file lifts its locks, so only a new one is touched. */
function openPrivately(file: string): Sqlite.Database {
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  return new Sqlite(file);
}

function openLock(dataDir: string): Sqlite.Database {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openPrivately(join(dataDir, 'crewsched.lock'));
  } catch (cause) {
    const wanted = '--data must be a directory whose files this user owns';
    throw new Error(`Cannot use ${resolve(dataDir)}: ${reasonOf(cause)}. ${wanted}`, { cause });
  }
}

/** Keeps a second server, or a restore, out of the directory. The system lifts the lock when the process ends. */
export function claimDataDir(dataDir: string): () => void {
  const lock = openLock(dataDir);
  try {
    lock.exec('pragma busy_timeout = 0; pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    lock.close();
    throw new Error(`A running server is using ${resolve(dataDir)}. Stop it first`, { cause });
  }
  return () => lock.close();
}

export function appliedMigrations(connection: Sqlite.Database): string[] {
  if (!connection.prepare("select 1 from sqlite_schema where name = 'migrations'").get()) return [];
  return connection.prepare<[], string>('select name from migrations').pluck().all();
}

export function withConnection<Result>(connection: Sqlite.Database, work: (db: Sqlite.Database) => Result): Result {
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export function openSqlite(dataDir: string, listener: BroadcastListener): Engine {
  const release = claimDataDir(dataDir);
  const file = databaseFile(dataDir);
  try {
    withConnection(openPrivately(file), (connection) => {
      // Before the journal mode is set, since that writes to the file.
      refuseNewerRelease(appliedMigrations(connection));
      connection.exec(`pragma page_size = ${PAGE_BYTES}; pragma journal_mode = wal`);
    });
  } catch (cause) {
    release();
    throw new Error(`Cannot open ${resolve(file)}: ${reasonOf(cause)}`, { cause });
  }
  const reader = new Sqlite(file, { readonly: true });
  const db = new Kysely<Tables>({ dialect: sqliteDialect(reader, startWriter(file)) });
  // A connection of their own, since a transaction on the reader would hold every other read in the past.
  const snapshots = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: async () => new Sqlite(file, { readonly: true }) }),
  });

  return {
    name: 'sqlite',
    db,
    async transact(broadcasts, work) {
      const result = await db.transaction().execute(work);
      broadcasts.forEach(listener.receive);
      return result;
    },
    snapshot: (read) => snapshots.transaction().execute(read),
    // Transactions already run one at a time.
    lock: async () => {},
    prepare<Row>({ sql }: CompiledQuery<Row>) {
      const statement = reader.prepare<unknown[], Row>(sql);
      return async (parameters) => statement.get(parameters);
    },
    isListening: () => true,
    async close() {
      await snapshots.destroy();
      await db.destroy();
      release();
    },
  };
}
