import {
  ATTACHMENT_TYPES,
  MAX_ATTACHMENT_BYTES,
  nameForType,
  type Attachment,
  type AttachmentType,
} from '@crewsched/core';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { randomUUID } from 'node:crypto';
import type { Database, Trx } from '../../platform/database/database';
import { ApiError, invalidField } from '../../platform/errors';
import type { Services } from '../../platform/resource';
import { checkAllowance } from './allowance';
import { writeContent } from './content';
import { UNUSED_UPLOAD_LIFE_MS, toAttachment } from './store';

const COMMIT_BYTES = 512 * 1024;
const FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_NAME_LENGTH = 200;

export const UPLOAD_LIMITS = { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 8, fieldSize: 4096 };

/** Other names that the sniffer has for the same formats. */
const ALIASES: Record<string, AttachmentType> = { 'image/heif': 'image/heic', 'image/apng': 'image/png' };

const tooLarge = () => new ApiError('TOO_LARGE', 'File too large (max 20 MB)');

/** The sniffer throws on some damaged files. That is the `cause` of their having no type. */
async function detectType(head: Buffer): Promise<{ type?: AttachmentType; cause?: unknown }> {
  try {
    const mime = (await fileTypeFromBuffer(head))?.mime ?? '';
    return { type: ALIASES[mime] ?? ATTACHMENT_TYPES.find((type) => type === mime) };
  } catch (cause) {
    return { cause };
  }
}

/** Composed, since Apple's file systems split が in two, and without folders or characters that disguise a name. */
function tidyName(sent: string): string {
  const base = sent.normalize('NFC').split(/[/\\]/).at(-1) ?? '';
  const visible = base.replace(/[\p{Cc}\p{Surrogate}\p{Bidi_Control}]/gu, '').trim();
  return [...visible].slice(0, MAX_NAME_LENGTH).join('') || 'file';
}

/** What the form parser throws is the sender's fault, such as a phone that lost its signal halfway. */
async function* refusingBrokenForm<Item>(parsed: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* parsed;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : invalidField('file', 'must be the one file of a complete form', { cause: error });
  }
}

async function* inCommits(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let pieces: Buffer[] = [];
  let length = 0;
  for await (const piece of stream) {
    pieces.push(piece);
    length += piece.length;
    if (length < COMMIT_BYTES) continue;
    yield Buffer.concat(pieces);
    pieces = [];
    length = 0;
  }
  if (length > 0) yield Buffer.concat(pieces);
}

/** A file of the wrong type is read to its end and not kept: a phone that is cut off mid-send never sees the reply. */
async function storeContent(database: Database, id: string, { file }: MultipartFile) {
  // The parser would cut the file at the limit and read on.
  file.once('limit', () => file.destroy(tooLarge()));
  let detected: Awaited<ReturnType<typeof detectType>> = {};
  let position = 0;
  for await (const bytes of inCommits(refusingBrokenForm(file))) {
    if (position === 0) detected = await detectType(bytes);
    if (detected.type) await database.transact((trx) => writeContent(trx, id, position, bytes));
    position += bytes.length;
  }
  if (file.truncated) throw tooLarge();
  const { type, cause } = detected;
  if (!type) throw new ApiError('UNSUPPORTED_TYPE', 'Only JPEG, PNG, HEIC and PDF files can be sent', { cause });
  return { type, sizeBytes: position };
}

async function readForm(database: Database, id: string, request: FastifyRequest) {
  let content: Awaited<ReturnType<typeof storeContent>> | undefined;
  let partName = '';
  let givenName = '';
  for await (const part of refusingBrokenForm(request.parts())) {
    if (part.type === 'field') {
      if (part.fieldname === 'name') givenName = String(part.value);
    } else if (part.fieldname === 'file') {
      partName = part.filename ?? '';
      content = await storeContent(database, id, part);
    } else {
      part.file.resume();
    }
  }
  if (!content) throw invalidField('file', 'is required');
  return { ...content, name: nameForType(tidyName(givenName || partName), content.type) };
}

/** Until it ends, an upload counts for the most that it could hold, so that many at once cannot pass the allowance. */
async function beginUpload(trx: Trx, uploaderId: string | null, mostBytes: number): Promise<string> {
  if (uploaderId !== null) await checkAllowance(trx, uploaderId, mostBytes);
  const id = randomUUID();
  const times = { uploaded_ms: trx.now, discard_ms: trx.now + UNUSED_UPLOAD_LIFE_MS };
  await trx
    .insertInto('attachments')
    .values({ id, uploader_id: uploaderId, name: '', mime_type: '', size_bytes: mostBytes, ...times })
    .execute();
  return id;
}

/** Nobody learns the id until the last chunk is in, so half an upload is never seen, and a crash's is discarded. */
export async function receiveUpload(
  { database }: Services,
  request: FastifyRequest,
  uploaderId: string | null,
): Promise<Attachment> {
  if (!request.isMultipart()) throw invalidField('file', 'must be sent as multipart/form-data');
  const formBytes = Number(request.headers['content-length'] ?? MAX_ATTACHMENT_BYTES);
  if (formBytes > MAX_ATTACHMENT_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();

  const id = await database.transact((trx) => beginUpload(trx, uploaderId, Math.min(formBytes, MAX_ATTACHMENT_BYTES)));
  try {
    const { name, type, sizeBytes } = await readForm(database, id, request);
    return await database.transact(async (trx) => {
      const finished = trx.updateTable('attachments').set({ name, mime_type: type, size_bytes: sizeBytes });
      return toAttachment(await finished.where('id', '=', id).returningAll().executeTakeFirstOrThrow());
    });
  } catch (error) {
    await database.transact((trx) => trx.deleteFrom('attachments').where('id', '=', id).execute());
    throw error;
  }
}
