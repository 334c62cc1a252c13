import { PersonDays, PersonRange, PersonRosterInput, PersonRosterResult } from '@crewsched/core/contract';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import type { Resource } from '../../platform/resource';
import { previewRoster, publishRoster, readLastSent } from './publish';
import { checkRange } from './ranges';

export const DryRunQuery = z.strictObject({ dryRun: z.enum(['true', 'false']).optional() });

export const bulkRosters: Resource = {
  office(api, { database }) {
    api.put(
      '/rosters',
      {
        schema: {
          summary: "Send many people's rosters, each stored whole or not at all",
          querystring: DryRunQuery,
          body: z.array(PersonRosterInput),
          response: { 200: z.array(PersonRosterResult) },
        },
      },
      async ({ query, body }) => {
        const send = query.dryRun === 'true' ? previewRoster : publishRoster;
        const results: PersonRosterResult[] = [];
        for (const { accountId, ...roster } of body) {
          try {
            results.push({ accountId, ...(await database.transact((trx) => send(trx, accountId, roster))) });
          } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            results.push({ accountId, error: error.body });
          }
        }
        return results;
      },
    );

    api.post(
      '/rosters/read',
      {
        schema: {
          summary: 'What the office last sent for many people',
          body: z.array(PersonRange),
          response: { 200: z.array(PersonDays) },
        },
      },
      async ({ body }) => {
        const results: PersonDays[] = [];
        for (const { accountId, ...range } of body) {
          checkRange(range);
          results.push({ accountId, days: await database.transact((trx) => readLastSent(trx, accountId, range)) });
        }
        return results;
      },
    );
  },
};
