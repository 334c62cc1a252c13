import {
  ContactCategory,
  Conversation,
  ConversationRequest,
  IdParams,
  Message,
  MessageReceipt,
  MessageSearch,
  OfficeConversation,
  OfficeConversationQuery,
  OfficeConversationRequest,
  Paging,
  ReadingPlace,
  StaffMessageInput,
  StaffReadInput,
} from '@crewsched/core/contract';
import { z } from 'zod';
import type { Resource } from '../../platform/resource';
import { getPerson } from '../accounts/crew';
import { readContactCategories, saveContactCategories } from './contacts';
import { getConversation, toConversation } from './conversations';
import { listConversations, listForOffice } from './lists';
import { markMessagesRead, postMessage, searchMessages } from './messages';
import { openConversation } from './opening';

const ContactCategories = z.array(ContactCategory).max(200);

const HISTORY = {
  summary: 'History, newest first. With q, only messages that hold every word of it, in any order',
  params: IdParams,
  querystring: MessageSearch,
  response: { 200: z.array(Message) },
};

export const chat: Resource = {
  crew(api, { database }) {
    const { db } = database;

    api.get(
      '/contact-categories',
      { schema: { summary: 'Which desk handles each kind of inquiry', response: { 200: ContactCategories } } },
      () => readContactCategories(db),
    );

    api.get(
      '/conversations',
      {
        schema: {
          summary: "The person's conversations, latest first",
          querystring: Paging,
          response: { 200: z.array(Conversation) },
        },
      },
      ({ session, query }) => listConversations(db, session.accountId, query),
    );

    api.post(
      '/conversations',
      {
        schema: {
          summary: 'Start a conversation, or find the one with that desk on that topic',
          body: ConversationRequest,
          response: { 200: Conversation },
        },
      },
      ({ session, body }) => database.transact((trx) => openConversation(trx, session.accountId, body)),
    );

    api.get(
      '/conversations/:id',
      { schema: { summary: 'One conversation', params: IdParams, response: { 200: Conversation } } },
      async ({ session, params }) => toConversation(await getConversation(db, params.id, session.accountId)),
    );

    api.get('/conversations/:id/messages', { schema: HISTORY }, async ({ session, params, query }) =>
      searchMessages(db, await getConversation(db, params.id, session.accountId), query),
    );

    api.post(
      '/conversations/:id/read',
      {
        schema: {
          summary: "As the socket's `read`, for a phone that has no socket or must know that it was heard",
          params: IdParams,
          body: MessageReceipt,
          response: { 200: ReadingPlace },
        },
      },
      ({ session, params, body }) =>
        database.transact((trx) => markMessagesRead(trx, params.id, session.accountId, body.upTo)),
    );
  },

  office(api, { database }) {
    const { db } = database;

    api.put(
      '/contact-categories',
      {
        schema: { summary: 'Replace the Contact Guide', body: ContactCategories, response: { 200: ContactCategories } },
      },
      ({ body }) => database.transact((trx) => saveContactCategories(trx, body)),
    );

    api.get(
      '/conversations',
      {
        schema: {
          summary: 'Conversations with crew, latest first',
          querystring: OfficeConversationQuery,
          response: { 200: z.array(OfficeConversation) },
        },
      },
      ({ query }) => listForOffice(db, query),
    );

    api.post(
      '/conversations',
      {
        schema: {
          summary: "Start a conversation, or find the person's one with that desk on that topic",
          body: OfficeConversationRequest,
          response: { 200: OfficeConversation },
        },
      },
      ({ body }) =>
        database.transact(async (trx) => {
          const { id: accountId } = await getPerson(trx, body.accountId);
          return { ...(await openConversation(trx, accountId, body)), accountId };
        }),
    );

    api.get('/conversations/:id/messages', { schema: HISTORY }, async ({ params, query }) =>
      searchMessages(db, await getConversation(db, params.id, null), query),
    );

    api.post(
      '/conversations/:id/messages',
      {
        schema: {
          summary: 'Send a message to the crew member',
          params: IdParams,
          body: StaffMessageInput,
          response: { 200: Message },
        },
      },
      ({ params, body }) => database.transact((trx) => postMessage(trx, params.id, null, body)),
    );

    api.post(
      '/conversations/:id/read',
      {
        schema: {
          summary: "Put read ticks on the crew member's messages",
          params: IdParams,
          body: StaffReadInput.nullish(),
          response: { 204: z.undefined() },
        },
      },
      async ({ params, body }, reply) => {
        await database.transact((trx) => markMessagesRead(trx, params.id, null, body?.upTo));
        return reply.code(204).send();
      },
    );
  },

  start({ database, hub }) {
    hub.onFrame('send', async (frame, { accountId }) => ({
      type: 'ack',
      clientId: frame.clientId ?? null,
      message: await database.transact((trx) => postMessage(trx, frame.conversationId, accountId, frame)),
    }));
    hub.onFrame('read', async ({ conversationId, upTo }, { accountId }) => {
      await database.transact((trx) => markMessagesRead(trx, conversationId, accountId, upTo));
    });
  },
};
