import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { refuseNewerRelease } from '../../platform/database/migrate';
import { appliedMigrations, claimDataDir, databaseFile, withConnection } from '../../platform/database/sqlite';

function flush(path: string): void {
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Copies one consistent moment of a database, even a busy one. `target` appears only once it is whole. */
function snapshot(source: string, target: string, beforeRename?: (copy: string) => void): void {
  const copy = `${target}.partial`;
  try {
    closeSync(openSync(copy, 'w', 0o600));
    withConnection(new Sqlite(source, { readonly: true }), (db) => db.prepare('vacuum into ?').run(copy));
    beforeRename?.(copy);
    flush(copy);
    renameSync(copy, target);
    // Windows cannot open a directory.
    if (process.platform !== 'win32') flush(dirname(target));
  } finally {
    rmSync(copy, { force: true });
  }
}

export function backUp(dataDir: string, file: string): void {
  if (!existsSync(databaseFile(dataDir))) throw new Error(`There is no database in ${dataDir}`);
  if (existsSync(file)) throw new Error(`${file} already exists. A backup never overwrites a file`);
  snapshot(databaseFile(dataDir), file);
}

function checkBackup(file: string): void {
  let applied: string[];
  try {
    applied = withConnection(new Sqlite(file, { readonly: true }), (db) => {
      if (db.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw new Error('it is damaged');
      return appliedMigrations(db);
    });
  } catch (cause) {
    throw new Error(`${file} cannot be restored: ${(cause as Error).message}`, { cause });
  }
  if (applied.length === 0) throw new Error(`${file} is not a crewsched backup`);
  refuseNewerRelease(applied);
}

/**
 * The office may have read events that are newer than the backup. If their numbers were used again, it would skip the
 * events that bore them. The time in milliseconds is beyond any number given out so far.
 */
const SKIP_USED_EVENT_NUMBERS = `
  insert into counters (name, value) values ('events', ?)
  on conflict (name) do update set value = max(value, excluded.value)`;

/** Returns where the database that was there before has been moved, if there was one. */
export function restore(file: string, dataDir: string, replace: boolean): string | undefined {
  checkBackup(file);
  const release = claimDataDir(dataDir);
  try {
    const target = databaseFile(dataDir);
    const setAside = existsSync(target) ? `${target}.replaced-${Date.now()}` : undefined;
    if (setAside && !replace) throw new Error(`${dataDir} already holds a database. Add --replace to set it aside`);
    snapshot(file, target, (copy) => {
      withConnection(new Sqlite(copy), (db) => db.prepare(SKIP_USED_EVENT_NUMBERS).run(Date.now()));
      // A log left beside the restored file would be replayed into it.
      for (const suffix of ['', '-wal', '-shm']) {
        if (setAside && existsSync(target + suffix)) renameSync(target + suffix, setAside + suffix);
        else rmSync(target + suffix, { force: true });
      }
    });
    return setAside;
  } finally {
    release();
  }
}
