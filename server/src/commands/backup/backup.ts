import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { refuseNewerRelease } from '../../platform/database/migrate';
import {
  appliedMigrations,
  claimDataDir,
  databaseFile,
  requireDatabaseFile,
  withConnection,
} from '../../platform/database/sqlite';
import { reasonOf } from '../../platform/reasons';
import { afterRestore } from './after-restore';

function flush(path: string): void {
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Copies one consistent moment of a database, even a busy one. */
function copyDatabase(source: string, copy: string): void {
  closeSync(openSync(copy, 'w', 0o600));
  withConnection(new Sqlite(source, { readonly: true }), (db) => db.prepare('vacuum into ?').run(copy));
}

/** `target` appears only once it is whole. */
function putInPlace(copy: string, target: string): void {
  flush(copy);
  renameSync(copy, target);
  // Windows cannot open a directory.
  if (process.platform !== 'win32') flush(dirname(target));
}

export function backUp(dataDir: string, file: string): void {
  const source = requireDatabaseFile(dataDir);
  if (existsSync(file)) throw new Error(`${file} already exists. A backup never overwrites a file`);
  const copy = `${file}.partial`;
  try {
    copyDatabase(source, copy);
    putInPlace(copy, file);
  } catch (cause) {
    throw new Error(`Cannot copy ${source} to ${file}: ${reasonOf(cause)}`, { cause });
  } finally {
    rmSync(copy, { force: true });
  }
}

function checkBackup(file: string): void {
  let applied: string[];
  try {
    if (!statSync(file).isFile()) throw new Error('it is not a file');
    applied = withConnection(new Sqlite(file, { readonly: true }), (db) => {
      if (db.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('it is damaged');
      return appliedMigrations(db);
    });
  } catch (cause) {
    throw new Error(`${file} cannot be restored: ${reasonOf(cause)}`, { cause });
  }
  if (applied.length === 0) throw new Error(`${file} is not a crewsched backup`);
  refuseNewerRelease(applied);
}

/** `setAside` is where the database that was there before has been moved, if there was one. */
export async function restore(file: string, dataDir: string, replace: boolean, now = Date.now) {
  checkBackup(file);
  const release = claimDataDir(dataDir);
  // The copy is made safe here first, so that a restore that is cut short revives no access.
  const staging = join(dataDir, 'crewsched.restoring');
  const clearStaging = () => rmSync(staging, { recursive: true, force: true });
  try {
    const target = databaseFile(dataDir);
    const setAside = existsSync(target) ? `${target}.replaced-${Date.now()}` : undefined;
    if (setAside && !replace) throw new Error(`${dataDir} already holds a database. Add --replace to set it aside`);

    clearStaging();
    mkdirSync(staging, { mode: 0o700 });
    const copy = databaseFile(staging);
    copyDatabase(file, copy);
    const sessions = await afterRestore({ dataDir: staging }, now);
    // Takes the copy's log into its one file.
    withConnection(new Sqlite(copy), (db) => db.pragma('journal_mode = delete'));

    // A log left beside the restored file would be replayed into it.
    for (const suffix of ['', '-wal', '-shm']) {
      if (setAside && existsSync(target + suffix)) renameSync(target + suffix, setAside + suffix);
      else rmSync(target + suffix, { force: true });
    }
    putInPlace(copy, target);
    return { setAside, sessions };
  } finally {
    clearStaging();
    release();
  }
}
