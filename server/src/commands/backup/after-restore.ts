import Fastify from 'fastify';
import pg from 'pg';
import { openDatabase } from '../../platform/database/open';
import { cannotConnect } from '../../platform/database/postgres';
import { requireDatabaseFile } from '../../platform/database/sqlite';
import type { ServerOptions } from '../../platform/options';
import { suspendAccess } from '../../resources/accounts/restored-sessions';
import { skipUsedEventNumbers } from '../../resources/events/feed';

type Storage = Pick<ServerOptions, 'dataDir' | 'databaseUrl'>;

/** Opening would make a new installation there, and leave the restored one as it is. */
async function refuseEmpty({ dataDir, databaseUrl }: Storage): Promise<void> {
  if (databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect().catch(cannotConnect);
    const found = await client.query("select 1 where to_regclass('sessions') is not null").finally(() => client.end());
    if (!found.rowCount) throw new Error('The database at DATABASE_URL holds no installation. Run pg_restore first');
  } else requireDatabaseFile(dataDir);
}

/** Makes a database that has gone back in time safe to serve. Returns how many sessions now need the password. */
export async function afterRestore(storage: Storage, now = Date.now): Promise<number> {
  await refuseEmpty(storage);
  const database = await openDatabase(storage, now, Fastify().log);
  try {
    return await database.transact(async (trx) => {
      const sessions = await suspendAccess(trx);
      await skipUsedEventNumbers(trx);
      return sessions;
    });
  } finally {
    await database.close();
  }
}
