import {
  IdParams,
  OfficeChange,
  OfficeChangeQuery,
  Paging,
  ReminderRequest,
  ScheduleChange,
  SeenRequest,
} from '@crewsched/core/contract';
import { z } from 'zod';
import { streamOf } from '../../../platform/http/long-lists';
import { sendJson, sendVersioned } from '../../../platform/http/replies';
import type { Resource } from '../../../platform/resource';
import { toUtcOrNull } from '../intake';
import { recordAsFlown, remindOfChange } from './follow-up';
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

  office(api, { database, presence }) {
    api.get(
      '/changes',
      {
        schema: {
          summary: "Every active person's changes, newest first. With status=PENDING, who has not approved yet",
          querystring: OfficeChangeQuery,
          response: { 200: z.array(OfficeChange) },
        },
      },
      async ({ query }, reply) => sendJson(reply, streamOf(reply, await listAllChanges(database.db, presence, query))),
    );

    api.post(
      '/changes/:id/remind',
      {
        schema: {
          summary: 'Alert the person to a pending change again, and move its deadline if one is given',
          description: '409 if it is no longer pending.',
          params: IdParams,
          body: ReminderRequest.nullish(),
          response: { 200: ScheduleChange },
        },
      },
      ({ params, body }) => database.transact((trx) => remindOfChange(trx, params.id, toUtcOrNull(body?.respondBy))),
    );

    api.post(
      '/changes/:id/record',
      {
        schema: {
          summary: 'Record a pending change as flown: its days go onto the roster, with no approval',
          description: '409 while any of its days is not over, or if it was approved, replaced or withdrawn.',
          params: IdParams,
          body: z.strictObject({}).nullish(),
          response: { 200: ScheduleChange },
        },
      },
      ({ params }) => database.transact((trx) => recordAsFlown(trx, params.id)),
    );
  },
};
