import {
  toInstant,
  type Message,
  type MessageSearch,
  type ReadingPlace,
  type StaffMessageInput,
} from '@crewsched/core';
import { randomUUID } from 'node:crypto';
import type { Queries, Trx } from '../../platform/database/database';
import { SLICE_ROWS, contains, searchInSlices } from '../../platform/database/search';
import { searchableMessage } from '../../platform/database/searchable';
import { invalidField } from '../../platform/errors';
import { sendFrame } from '../../platform/sockets/send-frame';
import { claimUpload } from '../attachments/store';
import { appendEvent } from '../events/feed';
import { raiseAlert } from '../push/alerts';
import {
  lockConversation,
  nextActivity,
  toMessage,
  toReadingPlace,
  topicOf,
  type ConversationRow,
  type CrewIdOrStaff,
} from './conversations';

const messagesIn = (db: Queries, { id }: ConversationRow) =>
  db.selectFrom('messages').where('conversation_id', '=', id);

async function getMessagePosition(db: Queries, conversation: ConversationRow, messageId: string, field: string) {
  const place = await messagesIn(db, conversation).select(['id', 'seq']).where('id', '=', messageId).executeTakeFirst();
  if (!place) throw invalidField(field, 'is not a message in this conversation');
  return place;
}

/** Newest first. */
export async function searchMessages(db: Queries, conversation: ConversationRow, search: MessageSearch) {
  const { q, before, beforeSeq = Infinity, limit } = search;
  const top = before ? (await getMessagePosition(db, conversation, before, 'before')).seq : conversation.last_seq + 1;
  const hasWords = contains('folded_text', q);
  const rows = await searchInSlices(Math.min(top, beforeSeq), limit, async (below, wanted) => {
    const lowest = below - SLICE_ROWS;
    const matches = messagesIn(db, conversation)
      .select('json')
      .where('seq', '<', below)
      .where('seq', '>=', lowest)
      .where(hasWords);
    return {
      rows: await matches.orderBy('seq', 'desc').limit(wanted).execute(),
      next: lowest > 1 ? lowest : undefined,
    };
  });
  return rows.map(({ json }) => toMessage(json, conversation));
}

async function announce(trx: Trx, row: ConversationRow, message: Message) {
  const { id, account_id: accountId } = row;
  sendFrame(trx, { accountId }, { type: 'message', message });
  if (message.fromCrew) {
    const { topicRef, category } = topicOf(row);
    const conversation = { id, contactDesk: row.desk, topicRef, category };
    return appendEvent(trx, { type: 'crew_message', accountId, conversation, message });
  }
  sendFrame(trx, { accountId }, { type: 'unread_count', ...toReadingPlace(row) });
  raiseAlert(trx, { accountId }, { type: 'chat', targetId: id });
}

export async function postMessage(trx: Trx, conversationId: string, sender: CrewIdOrStaff, input: StaffMessageInput) {
  const { text = null, attachmentId = null, clientId = null } = input;
  if (text === null && attachmentId === null) throw invalidField('text', 'or attachmentId is required');
  const fromCrew = sender !== null;
  const activity = await nextActivity(trx);
  const conversation = await lockConversation(trx, conversationId, sender);

  if (clientId !== null) {
    const ownMessages = messagesIn(trx, conversation).select('json').where('from_crew', '=', Number(fromCrew));
    const earlier = await ownMessages.where('client_id', '=', clientId).executeTakeFirst();
    if (earlier) return toMessage(earlier.json, conversation);
  }

  const message: Message = {
    id: randomUUID(),
    conversationId,
    seq: conversation.last_seq + 1,
    senderId: sender ?? input.senderId ?? conversation.desk,
    fromCrew,
    clientId,
    text,
    attachment: attachmentId === null ? null : await claimUpload(trx, attachmentId, sender, 'attachmentId'),
    sentAt: toInstant(trx.now),
    readByPeer: false,
  };
  await trx
    .insertInto('messages')
    .values({
      id: message.id,
      conversation_id: conversationId,
      seq: message.seq,
      from_crew: Number(fromCrew),
      client_id: clientId,
      attachment_id: attachmentId,
      ...searchableMessage(message),
      json: JSON.stringify(message),
    })
    .execute();
  const progress = { activity, last_seq: message.seq, unread_count: conversation.unread_count + Number(!fromCrew) };
  await trx.updateTable('conversations').set(progress).where('id', '=', conversationId).execute();
  await announce(trx, { ...conversation, ...progress }, message);
  return message;
}

/**
 * Reading never goes backwards, so a late or repeated receipt does nothing. Without `upTo`, all is read. It resolves to
 * the crew member's place.
 */
export async function markMessagesRead(
  trx: Trx,
  conversationId: string,
  reader: CrewIdOrStaff,
  upTo?: string,
): Promise<ReadingPlace> {
  const conversation = await lockConversation(trx, conversationId, reader);
  const messages = messagesIn(trx, conversation);
  const place = upTo
    ? await getMessagePosition(trx, conversation, upTo, 'upTo')
    : await messages.select(['id', 'seq']).where('seq', '=', conversation.last_seq).executeTakeFirst();
  const readSeq = reader === null ? conversation.staff_read_seq : conversation.crew_read_seq;
  if (!place || place.seq <= readSeq) return toReadingPlace(conversation);

  const to = { accountId: conversation.account_id };
  const update = trx.updateTable('conversations').where('id', '=', conversationId);
  if (reader === null) {
    await update.set({ staff_read_seq: place.seq }).execute();
    sendFrame(trx, to, { type: 'read_receipt', conversationId, upTo: place.id, upToSeq: place.seq });
    return toReadingPlace(conversation);
  }
  const { unreadCount } = await messages
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('seq', '>', place.seq)
    .where('from_crew', '=', 0)
    .executeTakeFirstOrThrow();
  await update.set({ crew_read_seq: place.seq, unread_count: unreadCount }).execute();
  const reached = { ...toReadingPlace(conversation), readSeq: place.seq, unreadCount };
  sendFrame(trx, to, { type: 'unread_count', ...reached });
  return reached;
}
