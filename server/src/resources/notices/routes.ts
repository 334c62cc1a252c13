import { IdParams, Notice, NoticeInput, NoticeReceipt, NoticeSearch } from '@crewsched/core/contract';
import { z } from 'zod';
import { repeat } from '../../platform/repeat';
import type { Resource } from '../../platform/resource';
import { saveNotice, showDueNotices, withdrawNotice } from './publishing';
import { getNotice, markNoticeRead, searchNotices } from './reading';

const DUE_CHECK_MS = 1000;

export const notices: Resource = {
  crew(api, { database }) {
    const { db } = database;
    api.get(
      '/notices',
      {
        schema: {
          summary: 'Notices, newest first. Dates are JST; every word must match, in part and in any order',
          querystring: NoticeSearch,
          response: { 200: z.array(Notice) },
        },
      },
      ({ session, query }) => searchNotices(db, session.accountId, query),
    );

    api.get(
      '/notices/:id',
      { schema: { summary: 'One notice', params: IdParams, response: { 200: Notice } } },
      ({ session, params }) => getNotice(db, params.id, session.accountId),
    );

    api.post(
      '/notices/:id/read',
      {
        schema: {
          summary: 'Mark a notice read',
          params: IdParams,
          body: NoticeReceipt.nullish(),
          response: { 200: Notice },
        },
      },
      ({ session, params, body }) =>
        database.transact((trx) => markNoticeRead(trx, params.id, session.accountId, body?.revision)),
    );
  },

  office(api, { database }) {
    api.put(
      '/notices/:id',
      {
        schema: {
          summary: 'Publish a notice to all crew. An edit under the same id makes it unread again, with no new alert',
          params: IdParams,
          body: NoticeInput,
          response: { 200: Notice.omit({ revision: true, read: true }) },
        },
      },
      ({ params, body }) => database.transact((trx) => saveNotice(trx, params.id, body)),
    );

    api.delete(
      '/notices/:id',
      { schema: { summary: 'Withdraw a notice and its files', params: IdParams, response: { 204: z.undefined() } } },
      async ({ params }, reply) => {
        await database.transact((trx) => withdrawNotice(trx, params.id));
        return reply.code(204).send();
      },
    );
  },

  start: ({ database, now, log }) => repeat(() => showDueNotices(database, now()), DUE_CHECK_MS, log),
};
