import type { Kysely } from 'kysely';

export async function prepareAccessChecks(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema
    .alterTable('sessions')
    .addColumn('needs_password', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('activation_codes').addColumn('spent_by', 'text').execute();
}
