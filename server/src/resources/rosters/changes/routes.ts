import { IdParams, OfficeChangeQuery, Paging, ScheduleChange, SeenRequest } from '@crewsched/core/contract';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { sendJson, sendVersioned } from '../../../platform/http/replies';
import type { Resource } from '../../../platform/resource';
import { listAllChanges, listOwnChanges } from './lists';
import { markSeen } from './seen';
import { getChangeRow } from './store';

const Changes = z.array(ScheduleChange);

export const changes: Resource = {
  crew(api, { database }) {
    const { db } = database;

    api.get(
      '/changes',
      {
        schema: {
          summary: 'Every pending change, then the newest settled ones. With `before`, older settled ones',
          querystring: Paging,
          response: { 200: Changes },
        },
      },
      ({ session, query }, reply) =>
        sendVersioned(reply, session.revision, () => listOwnChanges(db, session.accountId, query)),
    );

    api.get(
      '/changes/:id',
      { schema: { summary: 'One change', params: IdParams, response: { 200: ScheduleChange } } },
      async ({ session, params }, reply) =>
        sendJson(reply, (await getChangeRow(db, session.accountId, params.id)).json),
    );

    api.post(
      '/changes/:id/seen',
      {
        schema: {
          summary: 'Say that the person has had a change on screen. The first time stands',
          params: IdParams,
          body: SeenRequest.nullish(),
          response: { 200: ScheduleChange },
        },
      },
      ({ session, params, body }) =>
        database.transact((trx) => markSeen(trx, session.accountId, params.id, body?.seenAt)),
    );
  },

  office(api, { database: { db } }) {
    api.get(
      '/changes',
      {
        schema: {
          summary: "Everybody's changes, newest first. With status=PENDING, who has not approved yet",
          querystring: OfficeChangeQuery,
          response: { 200: Changes },
        },
      },
      async ({ query }, reply) =>
        sendJson(reply, Readable.from(await listAllChanges(db, query), { objectMode: false })),
    );
  },
};
