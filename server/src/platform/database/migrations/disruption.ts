// Flight statuses, when people were last online, and what a change keeps of those that it replaced.
import { compareText, upgradeChange, type ChangeReason } from '@crewsched/core';
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { randomToken } from '../../secrets';

/** The columns that it touches, as they stand while it runs. */
interface Columns {
  crew: { id: string; revision: string };
  changes: { id: string; seq: number; account_id: string; superseded_by: string | null; json: string };
}
type Db = Kysely<Columns>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

async function alterSchema({ schema }: Db): Promise<void> {
  const statements = [
    schema
      .createTable('flight_statuses')
      .addColumn('flight_key', 'text', primary)
      .addColumn('json', 'text', required)
      .addColumn('diversion_zone', 'text')
      .addColumn('alerted_json', 'text'),
    schema.createTable('presence').addColumn('account_id', 'text', primary).addColumn('online_ms', 'bigint', required),
    schema.alterTable('changes').addColumn('superseded_by', 'text'),
    schema.alterTable('changes').addColumn('deadlines', 'text'),
  ];
  for (const statement of statements) await statement.execute();
}

async function upgradeChangesOf(db: Db, accountId: string): Promise<void> {
  const rows = await db
    .selectFrom('changes')
    .select('json')
    .where('account_id', '=', accountId)
    .orderBy('seq')
    .execute();
  const inherited = new Map<string, ChangeReason[]>();
  for (const change of rows.map(({ json }) => upgradeChange(JSON.parse(json)))) {
    const { id, supersededBy } = change;
    const earlier = (inherited.get(id) ?? []).sort((a, b) => compareText(a.issuedAt, b.issuedAt));
    const reasons = [...earlier, ...change.reasons];
    if (supersededBy) inherited.set(supersededBy, [...(inherited.get(supersededBy) ?? []), ...reasons]);
    await db
      .updateTable('changes')
      .set({ superseded_by: supersededBy, json: JSON.stringify({ ...change, reasons }) })
      .where('id', '=', id)
      .execute();
  }
  await db
    .updateTable('crew')
    .set({ revision: randomToken(12) })
    .where('id', '=', accountId)
    .execute();
}

export async function prepareForDisruption(database: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  const db = database as Db;
  await alterSchema(db);
  const people = await db.selectFrom('changes').select('account_id').distinct().execute();
  for (const { account_id } of people) await upgradeChangesOf(db, account_id);
}
