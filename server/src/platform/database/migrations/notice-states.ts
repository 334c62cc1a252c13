// Notices that wait, are edited or are withdrawn, a new searchable copy of all text, and no empty chat in a list.
import type { Message, Notice } from '@crewsched/core';
import { sql, type Kysely } from 'kysely';
import { searchableMessage, searchableNotice } from '../searchable';

/** The columns that it reads, as they stand while it runs. */
interface Columns {
  notices: { id: string; json: string };
  messages: { id: string; json: string };
  conversations: { activity: number; last_seq: number };
}
type Db = Kysely<Columns>;

const ROWS_AT_ONCE = 500;

/** `columnsOf` gives the same columns for every row. */
async function rewrite(db: Db, table: 'notices' | 'messages', columnsOf: (json: string) => object): Promise<void> {
  for (let last = ''; ;) {
    const page = db.selectFrom(table).select(['id', 'json']).where('id', '>', last).orderBy('id').limit(ROWS_AT_ONCE);
    const rows = (await page.execute()).map(({ id, json }) => ({ id, columns: columnsOf(json) }));
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    last = lastRow.id;
    const settings = Object.keys(lastRow.columns).map(
      (name, index) => sql`${sql.ref(name)} = ${sql.ref(`given.column${index + 2}`)}`,
    );
    const values = rows.map(({ id, columns }) => sql`(${sql.join([id, ...Object.values(columns)])})`);
    await sql`
      update ${sql.table(table)} set ${sql.join(settings)} from (values ${sql.join(values)}) as given
      where id = given.column1`.execute(db);
  }
}

export async function addNoticeStates(database: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  const db = database as Db;
  const { schema } = db;
  const statements = [
    schema.alterTable('notices').addColumn('shown_ms', 'bigint'),
    schema.alterTable('notices').addColumn('due_ms', 'bigint'),
    ...['notices', 'notice_reads'].map((table) =>
      schema.alterTable(table).addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0)),
    ),
    schema.createIndex('notices_by_shown').on('notices').columns(['shown_ms', 'id', 'revision']),
    schema.createIndex('notices_by_due').on('notices').column('due_ms'),
    schema.createIndex('all_conversations_by_activity').on('conversations').column('activity'),
  ];
  for (const statement of statements) await statement.execute();

  await rewrite(db, 'notices', (json) => {
    const notice = JSON.parse(json) as Notice;
    // Crew have had every one of them, even one that is dated ahead.
    return { ...searchableNotice(notice), shown_ms: sql.lit(Date.parse(notice.publishedAt)) };
  });
  await rewrite(db, 'messages', (json) => searchableMessage(JSON.parse(json) as Message));
  await db.updateTable('conversations').set({ activity: 0 }).where('last_seq', '=', 0).execute();
}
