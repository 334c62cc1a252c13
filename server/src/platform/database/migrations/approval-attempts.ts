import type { Kysely } from 'kysely';

export async function createClosedAttempts(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema
    .createTable('closed_attempts')
    .addColumn('account_id', 'text', (column) => column.notNull().references('crew.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('wrong_password', 'integer', (column) => column.notNull())
    .addColumn('closed_ms', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('closed_attempts_key', ['account_id', 'id'])
    .execute();
}
