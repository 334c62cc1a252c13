import { DAY_MS, type Attachment } from '@crewsched/core';
import type { Selectable } from 'kysely';
import type { Database, Queries, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { invalidField, notFound } from '../../platform/errors';

export const UNUSED_UPLOAD_LIFE_MS = 7 * DAY_MS;

type AttachmentRow = Selectable<Tables['attachments']>;

export const toAttachment = ({ id, name, mime_type, size_bytes }: AttachmentRow): Attachment => ({
  id,
  name,
  mimeType: mime_type,
  sizeBytes: size_bytes,
  url: `/api/attachments/${id}`,
});

/**
 * Keeps an upload for good, for a message or notice to name. Only its uploader may do so (null is the office), which
 * is what keeps one person's file from being shown to another.
 */
export async function claimUpload(trx: Trx, id: string, uploaderId: string | null, field: string): Promise<Attachment> {
  const row = await trx
    .updateTable('attachments')
    .set({ discard_ms: null })
    .where('id', '=', id)
    .where('uploader_id', uploaderId === null ? 'is' : '=', uploaderId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw invalidField(field, 'is not a file that you uploaded');
  return toAttachment(row);
}

/** Crew may have their own uploads, the files in their conversations and those of shown notices. Null is the office. */
export async function getAttachment(db: Queries, id: string, readerId: string | null): Promise<Attachment> {
  let query = db.selectFrom('attachments').selectAll().where('id', '=', id);
  if (readerId !== null) {
    query = query.where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('uploader_id', '=', readerId),
        exists(
          selectFrom('notice_files')
            .innerJoin('notices', 'notices.id', 'notice_id')
            .select('notice_id')
            .where('attachment_id', '=', id)
            .where('shown_ms', 'is not', null),
        ),
        exists(
          selectFrom('messages')
            .innerJoin('conversations', 'conversations.id', 'conversation_id')
            .select('seq')
            .where('attachment_id', '=', id)
            .where('account_id', '=', readerId),
        ),
      ]),
    );
  }
  const row = await query.executeTakeFirst();
  if (!row) throw notFound('Attachment');
  return toAttachment(row);
}

/** One file at a time, since each can hold 20 MB. */
export async function discardUnusedUploads({ db, transact }: Database, now: number): Promise<void> {
  for (const { id } of await db.selectFrom('attachments').select('id').where('discard_ms', '<=', now).execute()) {
    await transact((trx) =>
      trx.deleteFrom('attachments').where('id', '=', id).where('discard_ms', '<=', now).execute(),
    );
  }
}
