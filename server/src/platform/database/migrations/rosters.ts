import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import type { EngineName } from '../engine';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const person = (column: ColumnDefinitionBuilder) => column.notNull().references('crew.id');

export async function createRosterTables(
  { schema }: Pick<Kysely<unknown>, 'schema'>,
  engine: EngineName,
): Promise<void> {
  // Keeps a person's rows side by side in the file, in whatever order they were written.
  const inKeyOrder = sql.raw(engine === 'sqlite' ? 'without rowid' : '');
  const statements = [
    schema.createTable('settings').addColumn('name', 'text', primary).addColumn('value', 'text', required),
    schema.createTable('counters').addColumn('name', 'text', primary).addColumn('value', 'bigint', required),
    schema
      .createTable('crew')
      .addColumn('id', 'text', primary)
      .addColumn('folded_id', 'text', unique)
      .addColumn('employee_no', 'text', required)
      .addColumn('display_name', 'text', required)
      .addColumn('base_airport', 'text', required)
      .addColumn('active', 'integer', (column) => column.notNull().defaultTo(1))
      .addColumn('password_hash', 'text')
      .addColumn('crew_password_hash', 'text')
      .addColumn('activated_at', 'text')
      .addColumn('revision', 'text', required)
      .addColumn('published_ranges', 'text', (column) => column.notNull().defaultTo('[]'))
      .addColumn('wrong_passwords', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('locked_until_ms', 'bigint', (column) => column.notNull().defaultTo(0)),
    schema
      .createTable('activation_codes')
      .addColumn('account_id', 'text', person)
      .addColumn('code_hash', 'text', required)
      .addColumn('expires_ms', 'bigint', required)
      .addPrimaryKeyConstraint('activation_codes_key', ['account_id', 'code_hash']),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', primary)
      .addColumn('token_hash', 'text', unique)
      .addColumn('account_id', 'text', person)
      .addColumn('expires_ms', 'bigint', required)
      .addColumn('push_token', 'text')
      .addColumn('push_platform', 'text')
      .addColumn('push_language', 'text'),
    schema.createIndex('sessions_by_person').on('sessions').column('account_id'),
    schema.createIndex('sessions_by_expiry').on('sessions').column('expires_ms'),
    schema
      .createTable('days')
      .addColumn('account_id', 'text', person)
      .addColumn('date', 'text', required)
      .addColumn('json', 'text', required)
      .addPrimaryKeyConstraint('days_key', ['account_id', 'date'])
      .modifyEnd(inKeyOrder),
    schema
      .createTable('changes')
      .addColumn('id', 'text', primary)
      .addColumn('seq', 'bigint', unique)
      .addColumn('account_id', 'text', person)
      .addColumn('status', 'text', required)
      .addColumn('json', 'text', required),
    schema.createIndex('changes_by_person').on('changes').columns(['account_id', 'status', 'seq']),
    schema.createIndex('changes_by_status').on('changes').columns(['status', 'seq']),
    schema
      .createTable('flights')
      .addColumn('id', 'text', primary)
      .addColumn('has_memo', 'integer', required)
      .addColumn('arrives_at', 'text', required)
      .addColumn('json', 'text', required),
    schema
      .createTable('flight_links')
      .addColumn('account_id', 'text', person)
      .addColumn('date', 'text', required)
      .addColumn('change_id', 'text', required)
      .addColumn('flight_id', 'text', required)
      .addPrimaryKeyConstraint('flight_links_key', ['account_id', 'date', 'change_id', 'flight_id'])
      .modifyEnd(inKeyOrder),
    schema.createIndex('flight_links_by_flight').on('flight_links').columns(['flight_id', 'account_id']),
    schema.createTable('events').addColumn('seq', 'bigint', primary).addColumn('json', 'text', required),
  ];
  for (const statement of statements) await statement.execute();
}
