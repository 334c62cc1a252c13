import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
const partOf = (parent: string) => (column: ColumnDefinitionBuilder) => column.notNull().references(parent);

export async function createMessagingTables({ schema }: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  const tableWithId = (name: string) =>
    schema.createTable(name).addColumn('id', 'text', (column) => column.notNull().primaryKey());

  const statements = [
    tableWithId('attachments')
      .addColumn('uploader_id', 'text', (column) => column.references('crew.id'))
      .addColumn('name', 'text', required)
      .addColumn('mime_type', 'text', required)
      .addColumn('size_bytes', 'integer', required)
      .addColumn('discard_ms', 'bigint'),
    schema.createIndex('attachments_by_discard').on('attachments').column('discard_ms'),
    schema
      .createTable('attachment_chunks')
      .addColumn('attachment_id', 'text', (column) => partOf('attachments.id')(column).onDelete('cascade'))
      .addColumn('position', 'integer', required)
      .addColumn('bytes', 'bytea', required)
      .addPrimaryKeyConstraint('attachment_chunks_key', ['attachment_id', 'position']),

    tableWithId('notices')
      .addColumn('sort_key', 'text', (column) => column.notNull().unique())
      .addColumn('folded_sender', 'text', required)
      .addColumn('folded_text', 'text', required)
      .addColumn('json', 'text', required),
    schema
      .createTable('notice_files')
      .addColumn('notice_id', 'text', partOf('notices.id'))
      .addColumn('attachment_id', 'text', partOf('attachments.id'))
      .addPrimaryKeyConstraint('notice_files_key', ['notice_id', 'attachment_id']),
    schema.createIndex('notice_files_by_attachment').on('notice_files').column('attachment_id'),
    schema
      .createTable('notice_reads')
      .addColumn('account_id', 'text', partOf('crew.id'))
      .addColumn('notice_id', 'text', partOf('notices.id'))
      .addPrimaryKeyConstraint('notice_reads_key', ['account_id', 'notice_id']),

    tableWithId('conversations')
      .addColumn('account_id', 'text', partOf('crew.id'))
      .addColumn('desk', 'text', required)
      .addColumn('topic_ref', 'text', required)
      .addColumn('topic', 'text', required)
      .addColumn('started_at', 'text', required)
      .addColumn('activity', 'bigint', required)
      .addColumn('last_seq', 'integer', counter)
      .addColumn('crew_read_seq', 'integer', counter)
      .addColumn('staff_read_seq', 'integer', counter)
      .addColumn('unread_count', 'integer', counter)
      .addUniqueConstraint('conversations_by_topic', ['account_id', 'desk', 'topic_ref']),
    schema.createIndex('conversations_by_activity').on('conversations').columns(['account_id', 'activity']),
    tableWithId('messages')
      .addColumn('conversation_id', 'text', partOf('conversations.id'))
      .addColumn('seq', 'integer', required)
      .addColumn('from_crew', 'integer', required)
      .addColumn('client_id', 'text')
      .addColumn('attachment_id', 'text', (column) => column.references('attachments.id'))
      .addColumn('folded_text', 'text', required)
      .addColumn('json', 'text', required)
      .addUniqueConstraint('messages_in_order', ['conversation_id', 'seq'])
      .addUniqueConstraint('messages_sent_once', ['client_id', 'conversation_id', 'from_crew']),
    schema.createIndex('messages_by_attachment').on('messages').column('attachment_id'),

    tableWithId('alerts')
      .addColumn('account_id', 'text')
      .addColumn('alert', 'text', required)
      .addColumn('expires_ms', 'bigint', required),
    schema.createIndex('alerts_by_expiry').on('alerts').column('expires_ms'),
    tableWithId('pushes')
      .addColumn('alert_id', 'text', required)
      .addColumn('session_id', 'text', required)
      .addColumn('platform', 'text', required)
      .addColumn('alert', 'text', required)
      .addColumn('expires_ms', 'bigint', required)
      .addColumn('due_ms', 'bigint', required)
      .addColumn('tries', 'integer', counter),
    schema.createIndex('pushes_by_due').on('pushes').columns(['platform', 'due_ms']),
    schema.createIndex('sessions_by_push_token').on('sessions').column('push_token'),
  ];
  for (const statement of statements) await statement.execute();
}
