import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { randomToken } from '../../secrets';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function createSyncTables(database: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  const db = database as Kysely<unknown>;
  await db.schema
    .createTable('alterations')
    .addColumn('account_id', 'text', (column) => column.notNull().references('crew.id'))
    .addColumn('position', 'bigint', required)
    .addColumn('from_revision', 'text', required)
    .addColumn('to_revision', 'text', required)
    .addColumn('summary', 'text', required)
    .addPrimaryKeyConstraint('alterations_key', ['account_id', 'position'])
    .execute();
  await db.schema
    .createTable('document_versions')
    .addColumn('codes', 'text', required)
    .addColumn('places', 'text', required)
    .addColumn('contacts', 'text', required)
    .execute();
  const first = randomToken(6);
  await sql`insert into document_versions values (${first}, ${first}, ${first})`.execute(db);
}
