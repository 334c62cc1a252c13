// A file's bytes, kept as rows by their position in it.
import type { Attachment } from '@crewsched/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Database, Trx } from '../../platform/database/database';
import { notFound } from '../../platform/errors';
import { getAttachment } from './store';

/** A download holds two of these in memory, however slow its reader. */
const CHUNK_BYTES = 64 * 1024;
/** Room for the largest file, so that a notice which everybody opens is read once. Content never alters. */
const CHUNKS_KEPT = 400;
const READS_AT_ONCE = 2;

export async function writeContent(trx: Trx, id: string, position: number, bytes: Buffer): Promise<void> {
  const rows = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    rows.push({ attachment_id: id, position: position + start, bytes: bytes.subarray(start, start + CHUNK_BYTES) });
  }
  await trx.insertInto('attachment_chunks').values(rows).execute();
}

/** Downloads take turns a chunk at a time, with other requests served in between. */
export function createDownloads({ db, prepare }: Database) {
  const turns = new PQueue({ concurrency: READS_AT_ONCE });
  const inTurn = <Result>(read: () => Promise<Result>) => turns.add(() => setImmediate().then(read));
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

  const latest = new Map<string, Buffer>();
  async function readChunk(id: string, position: number): Promise<Buffer> {
    const key = `${id} ${position}`;
    const bytes = latest.get(key) ?? (await chunkAt(position, id, position))?.bytes;
    if (!bytes?.length) throw notFound('Attachment');
    const [oldest = key] = latest.set(key, bytes).keys();
    if (latest.size > CHUNKS_KEPT) latest.delete(oldest);
    return bytes;
  }

  async function* readChunks({ id, sizeBytes }: Attachment): AsyncGenerator<Buffer> {
    for (let position = 0; position < sizeBytes;) {
      const bytes = await inTurn(() => readChunk(id, position));
      position += bytes.length;
      yield bytes;
    }
  }

  return async (id: string, readerId: string | null) => {
    const attachment = await inTurn(() => getAttachment(db, id, readerId));
    return { attachment, content: Readable.from(readChunks(attachment), { objectMode: false }) };
  };
}
