import type { Database, Queries } from './database';
import type { EngineName } from './engine';
import { prepareAccessChecks } from './migrations/access';
import { createClosedAttempts } from './migrations/approval-attempts';
import { prepareForDisruption } from './migrations/disruption';
import { allowSeveralDuties } from './migrations/duties';
import { addHourLimits } from './migrations/hour-limits';
import { createMessagingTables } from './migrations/messaging';
import { addNoticeStates } from './migrations/notice-states';
import { timePushRegistrations } from './migrations/push-registration';
import { createRosterTables } from './migrations/rosters';
import { createSyncTables } from './migrations/sync';
import { timeUploads } from './migrations/upload-allowance';

/** In the order they run. Once released, a migration is never edited, renamed or removed. */
const MIGRATIONS: Record<string, (db: Queries, engine: EngineName) => Promise<void>> = {
  rosters: createRosterTables,
  messaging: createMessagingTables,
  duties: allowSeveralDuties,
  sync: createSyncTables,
  disruption: prepareForDisruption,
  'approval-attempts': createClosedAttempts,
  'hour-limits': addHourLimits,
  'push-registration': timePushRegistrations,
  'upload-allowance': timeUploads,
  access: prepareAccessChecks,
  'notice-states': addNoticeStates,
};

export function refuseNewerRelease(applied: string[]): void {
  const unknown = applied.filter((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown.length > 0) {
    throw new Error(`This database comes from a newer release (it has ${unknown.join(', ')}). Nothing was changed`);
  }
}

/** One transaction, so a crash leaves the old schema whole. Kysely's own migrator uses none on SQLite. */
export function migrate(database: Database, engine: EngineName): Promise<void> {
  return database.transact(async (trx) => {
    await trx.lock('schema', 'exclusive');
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = (await trx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    refuseNewerRelease(applied);
    for (const [name, apply] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await apply(trx, engine);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
