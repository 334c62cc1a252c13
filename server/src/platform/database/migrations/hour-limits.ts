import type { Kysely } from 'kysely';

export async function addHourLimits(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema.alterTable('crew').addColumn('role', 'text').execute();
  await db.schema
    .alterTable('document_versions')
    .addColumn('hour_limits', 'text', (column) => column.notNull().defaultTo('none'))
    .execute();
}
