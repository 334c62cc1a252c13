// A file's bytes, kept as rows by their position in it.
import type { Attachment } from '@crewsched/core';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Database, Trx } from '../../platform/database/database';
import { notFound } from '../../platform/errors';

/** A download holds two of these in memory, however slow its reader. */
const CHUNK_BYTES = 64 * 1024;
const CHUNKS_READ_AT_ONCE = 2;

export async function writeContent(trx: Trx, id: string, position: number, bytes: Buffer): Promise<void> {
  const rows = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    rows.push({ attachment_id: id, position: position + start, bytes: bytes.subarray(start, start + CHUNK_BYTES) });
  }
  await trx.insertInto('attachment_chunks').values(rows).execute();
}

/** Downloads take turns a chunk at a time, with other requests served in between. */
export function createContentReader({ db, prepare }: Database) {
  const turns = new PQueue({ concurrency: CHUNKS_READ_AT_ONCE });
  // Releases up to 0.3.0 stored longer rows, so a chunk may be a part of one.
  const chunkAt = prepare(
    db
      .selectFrom('attachment_chunks')
      .select(sql<Buffer>`substr(bytes, ${0} - position + 1, ${sql.lit(CHUNK_BYTES)})`.as('bytes'))
      .where('attachment_id', '=', '')
      .where('position', '<=', 0)
      .orderBy('position', 'desc')
      .limit(sql.lit(1)),
  );

  return async function* ({ id, sizeBytes }: Attachment): AsyncGenerator<Buffer> {
    for (let position = 0; position < sizeBytes;) {
      const chunk = await turns.add(() => setImmediate().then(() => chunkAt(position, id, position)));
      if (!chunk?.bytes.length) throw notFound('Attachment');
      position += chunk.bytes.length;
      yield chunk.bytes;
    }
  };
}
