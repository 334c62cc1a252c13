import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import type { Resource } from '../../platform/resource';
import { TZ_VERSION } from '../../platform/zones/offsets';

const Health = z.object({ status: z.literal('ok'), tzVersion: z.string() });

const unreachable = () => new ApiError('UNAVAILABLE', 'The database cannot be reached');

export const status: Resource = {
  open(api, { database, log }) {
    api.get(
      '/health',
      { schema: { summary: 'Whether the server can reach its database', response: { 200: Health } } },
      async () => {
        await database.ping().catch((err: unknown) => {
          log.error({ err }, 'the health check could not reach the database');
          throw unreachable();
        });
        if (!database.isListening()) throw unreachable();
        return { status: 'ok' as const, tzVersion: TZ_VERSION };
      },
    );

    api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  },
};
