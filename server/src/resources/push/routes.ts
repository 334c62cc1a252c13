import { DeviceRegistration } from '@crewsched/core/contract';
import { z } from 'zod';
import type { Resource } from '../../platform/resource';
import { startDelivery } from './delivery';

export const push: Resource = {
  crew(api, { database }) {
    api.put(
      '/me/device',
      {
        schema: {
          summary: "Say where this session's pushes go",
          body: DeviceRegistration,
          response: { 204: z.undefined() },
        },
      },
      async ({ session, body: { token, platform = null, language = null } }, reply) => {
        await database.transact(async (trx) => {
          const sessions = trx.updateTable('sessions');
          // A phone that changes hands, or is activated again, must stop getting its earlier session's pushes.
          if (token) await sessions.set({ push_token: null }).where('push_token', '=', token).execute();
          await sessions
            .set({ push_token: token, push_platform: platform, push_language: language, push_registered_ms: trx.now })
            .where('id', '=', session.id)
            .execute();
        });
        return reply.code(204).send();
      },
    );
  },

  start: startDelivery,
};
