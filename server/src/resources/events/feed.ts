import { toInstant, type OfficeEvent } from '@crewsched/core';
import { EventQuery, OfficeEvent as EventSchema } from '@crewsched/core/contract';
import { z } from 'zod';
import { nextNumber } from '../../platform/database/counters';
import type { Trx } from '../../platform/database/database';
import { jsonList, sendJson } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';

type Unnumbered<Event> = Event extends unknown ? Omit<Event, 'seq' | 'at'> : never;

/** Call it last in the transaction: every other writer to the feed waits from here until the commit. */
export async function appendEvent(trx: Trx, event: Unnumbered<OfficeEvent>): Promise<void> {
  const seq = await nextNumber(trx, 'events');
  const json = JSON.stringify({ seq, at: toInstant(trx.now), ...event });
  await trx.insertInto('events').values({ seq, json }).execute();
}

/**
 * The office may have read events that are newer than a restored backup. If their numbers were used again, it would skip
 * the events that bore them. The time in milliseconds is beyond any number given out so far.
 */
export async function skipUsedEventNumbers(trx: Trx): Promise<void> {
  const value = Math.max(await nextNumber(trx, 'events'), trx.now);
  await trx.updateTable('counters').set({ value }).where('name', '=', 'events').execute();
}

export const events: Resource = {
  office(api, { database: { db } }) {
    api.get(
      '/events',
      {
        schema: {
          summary: 'Approvals and crew messages, oldest first. Ask again until the reply is empty',
          querystring: EventQuery,
          response: { 200: z.array(EventSchema) },
        },
      },
      async ({ query: { after, limit } }, reply) => {
        const page = db.selectFrom('events').select('json').where('seq', '>', after).orderBy('seq').limit(limit);
        return sendJson(reply, jsonList(await page.execute()));
      },
    );
  },
};
