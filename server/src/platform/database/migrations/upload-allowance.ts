import type { Kysely } from 'kysely';

export async function timeUploads(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema
    .alterTable('attachments')
    .addColumn('uploaded_ms', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex('attachments_by_uploader')
    .on('attachments')
    .columns(['uploader_id', 'uploaded_ms'])
    .execute();
}
