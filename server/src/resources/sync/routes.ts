import { SyncQuery, SyncReply } from '@crewsched/core/contract';
import { sendJson } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';
import { readSyncReply } from './reply';

export const sync: Resource = {
  crew(api, { database, now }) {
    api.get(
      '/sync',
      {
        schema: {
          summary: 'What has altered since a cursor, of all that a phone keeps, read at one moment',
          querystring: SyncQuery,
          response: { 200: SyncReply },
        },
      },
      async ({ session, query: { since = '' } }, reply) => {
        if (since === session.cursor) return { cursor: since };
        return sendJson(reply, await database.snapshot((db) => readSyncReply(db, session, since, now())));
      },
    );
  },
};
