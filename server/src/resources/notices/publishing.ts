import { toInstant, type Attachment } from '@crewsched/core';
import type { NoticeInput } from '@crewsched/core/contract';
import type { z } from 'zod';
import { nextNumber } from '../../platform/database/counters';
import type { Database, Queries, Trx } from '../../platform/database/database';
import { searchableNotice } from '../../platform/database/searchable';
import { notFound } from '../../platform/errors';
import { sendFrame } from '../../platform/sockets/send-frame';
import { claimUpload } from '../attachments/store';
import { raiseAlert } from '../push/alerts';
import type { StoredNotice } from './reading';

const NUMBER_DIGITS = 12;

/** Every writer takes a number first, which also makes the writers of all servers take turns. */
const takeTurn = async (trx: Trx) => String(await nextNumber(trx, 'notices')).padStart(NUMBER_DIGITS, '0');

const findNotice = (trx: Trx, id: string) =>
  trx
    .selectFrom('notices')
    .select(['json', 'sort_key', 'revision', 'shown_ms', 'due_ms'])
    .where('id', '=', id)
    .executeTakeFirst();

const contentOf = ({ senderName, title, body, attachments }: StoredNotice) =>
  JSON.stringify([senderName, title, body, attachments]);

function announce(trx: Trx, id: string, revision: number) {
  if (revision > 0) sendFrame(trx, 'everyone', { type: 'notice_revised', id, revision });
  raiseAlert(trx, 'everyone', { type: 'notice', targetId: id });
}

async function claimFiles(trx: Trx, files: { id: string }[]): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const [index, file] of files.entries()) {
    if (attachments.some((attachment) => attachment.id === file.id)) continue;
    attachments.push(await claimUpload(trx, file.id, null, `attachments[${index}].id`));
  }
  return attachments;
}

/** Sending the same notice again alters nothing, so a back office can safely repeat a call. */
export async function saveNotice(trx: Trx, id: string, input: z.output<typeof NoticeInput>): Promise<StoredNotice> {
  const number = await takeTurn(trx);
  const stored = await findNotice(trx, id);
  const standing = stored && (stored.shown_ms ?? stored.due_ms) !== null ? stored : undefined;
  const earlier = standing && (JSON.parse(standing.json) as StoredNotice);
  const shownMs = standing?.shown_ms ?? null;

  const { senderName, title, body } = input;
  const givenTime = input.publishedAt && toInstant(Date.parse(input.publishedAt));
  const publishedAt = givenTime ?? earlier?.publishedAt ?? toInstant(trx.now);
  const sent = { id, senderName, title, body, publishedAt, attachments: await claimFiles(trx, input.attachments) };
  const isEdit = shownMs !== null && earlier !== undefined && contentOf(earlier) !== contentOf(sent);
  const waits = Date.parse(publishedAt) > trx.now;
  const goesAway = waits && shownMs !== null;
  const revision = (stored?.revision ?? 0) + Number(isEdit || goesAway);
  const notice = { ...sent, editedAt: isEdit ? toInstant(trx.now) : earlier?.editedAt };

  const row = {
    ...searchableNotice(notice),
    sort_key: publishedAt + (standing?.sort_key.slice(-NUMBER_DIGITS) ?? number),
    revision,
    shown_ms: waits ? null : isEdit ? trx.now : (shownMs ?? trx.now),
    due_ms: waits ? Date.parse(publishedAt) : null,
    json: JSON.stringify(notice),
  };
  await trx
    .insertInto('notices')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await trx.deleteFrom('notice_files').where('notice_id', '=', id).execute();
  for (const attachment of notice.attachments) {
    await trx.insertInto('notice_files').values({ notice_id: id, attachment_id: attachment.id }).execute();
  }

  if (goesAway) sendFrame(trx, 'everyone', { type: 'notice_withdrawn', id });
  else if (isEdit) sendFrame(trx, 'everyone', { type: 'notice_revised', id, revision });
  else if (!waits && shownMs === null) announce(trx, id, revision);
  return notice;
}

/** Its row stays, so that a phone can page on from it. Should it come back, it is unread again. */
export async function withdrawNotice(trx: Trx, id: string): Promise<void> {
  await takeTurn(trx);
  const stored = await findNotice(trx, id);
  if (!stored) throw notFound('Notice');
  const wasShown = stored.shown_ms !== null;
  const gone = { shown_ms: null, due_ms: null, revision: stored.revision + Number(wasShown) };
  await trx.updateTable('notices').set(gone).where('id', '=', id).execute();
  if (wasShown) sendFrame(trx, 'everyone', { type: 'notice_withdrawn', id });
}

const dueBy = (db: Queries, now: number) => db.selectFrom('notices').select('id').where('due_ms', '<=', now);

export async function showDueNotices({ db, transact }: Database, now: number): Promise<void> {
  if (!(await dueBy(db, now).limit(1).executeTakeFirst())) return;
  await transact(async (trx) => {
    await takeTurn(trx);
    const shown = await trx
      .updateTable('notices')
      .set({ shown_ms: trx.now, due_ms: null })
      .where('id', 'in', dueBy(trx, trx.now))
      .returning(['id', 'revision'])
      .execute();
    for (const { id, revision } of shown) announce(trx, id, revision);
  });
}
