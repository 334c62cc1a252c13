import { limitKey } from '@crewsched/core';
import { HourLimits } from '@crewsched/core/contract';
import { readDocumentJson, saveDocument } from '../../platform/database/documents';
import { invalidField } from '../../platform/errors';
import { sendTagged } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';

export const hourLimits: Resource = {
  office(api, { database }) {
    api.get(
      '/hour-limits',
      { schema: { summary: "The company's maximums of flight and duty time", response: { 200: HourLimits } } },
      async (_request, reply) => sendTagged(reply, await readDocumentJson(database.db, 'hour_limits')),
    );

    api.put(
      '/hour-limits',
      { schema: { summary: 'Replace every maximum', body: HourLimits, response: { 200: HourLimits } } },
      async ({ body }) => {
        const keys = body.map(limitKey);
        for (const [index, key] of keys.entries()) {
          const first = keys.indexOf(key);
          if (first < index) throw invalidField(`[${index}]`, `has the same role, measure and window as [${first}]`);
        }
        await database.transact((trx) => saveDocument(trx, 'hour_limits', body));
        return body;
      },
    );
  },
};
