import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import type { Resource } from '../../platform/resource';
import { TZ_VERSION } from '../../platform/zones/offsets';

const Health = z.object({ status: z.literal('ok'), tzVersion: z.string() });

export const status: Resource = {
  open(api, { database }) {
    api.get(
      '/health',
      { schema: { summary: 'Whether the server can reach its database', response: { 200: Health } } },
      async () => {
        const answered = await sql`select 1`.execute(database.db).catch(() => undefined);
        if (!answered || !database.isListening()) throw new ApiError('UNAVAILABLE', 'The database cannot be reached');
        return { status: 'ok' as const, tzVersion: TZ_VERSION };
      },
    );

    api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  },
};
