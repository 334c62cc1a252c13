import type { Kysely } from 'kysely';

export async function timePushRegistrations(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema
    .alterTable('sessions')
    .addColumn('push_registered_ms', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
