// Browser and app tests use this too, so it imports no test runner.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterRestore } from '../../src/commands/backup/after-restore';
import { backUp, restore } from '../../src/commands/backup/backup';
import type { TestServer } from '.';

const run = promisify(execFile);

/** Backs up a running server as the manual says for its database. What it returns restores that, and starts it again. */
export async function takeBackup(server: TestServer): Promise<() => Promise<void>> {
  const { dataDir, databaseUrl, now } = server.options;
  const file = join(dataDir, `backup-${randomUUID()}`);
  if (databaseUrl) await run('pg_dump', ['--format=custom', `--file=${file}`, databaseUrl]);
  else backUp(dataDir, file);

  return async () => {
    await server.stop();
    if (databaseUrl) {
      await run('psql', [databaseUrl, '--command=drop schema public cascade; create schema public']);
      await run('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, file]);
      await afterRestore(server.options, now);
    } else await restore(file, dataDir, true, now);
    await server.restart();
  };
}
