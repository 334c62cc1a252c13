import { IdParams, Notice, NoticeInput, NoticeSearch } from '@crewsched/core/contract';
import { z } from 'zod';
import type { Resource } from '../../platform/resource';
import { getNotice, markNoticeRead, saveNotice, searchNotices } from './store';

export const notices: Resource = {
  crew(api, { database }) {
    const { db } = database;
    api.get(
      '/notices',
      {
        schema: {
          summary: 'Notices, newest first. Dates are JST; text matches in part, whatever its case or width',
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
      { schema: { summary: 'Mark a notice read', params: IdParams, response: { 200: Notice } } },
      ({ session, params }) => database.transact((trx) => markNoticeRead(trx, params.id, session.accountId)),
    );
  },

  office(api, { database }) {
    api.put(
      '/notices/:id',
      {
        schema: {
          summary: 'Publish a notice to all crew at once. Sending the id again edits it, with no new alert',
          params: IdParams,
          body: NoticeInput,
          response: { 200: Notice.omit({ read: true }) },
        },
      },
      ({ params, body }) => database.transact((trx) => saveNotice(trx, params.id, body)),
    );
  },
};
