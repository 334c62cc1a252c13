import { Place, PlaceInput } from '@crewsched/core/contract';
import { z } from 'zod';
import { readDocumentJson, saveDocument } from '../../platform/database/documents';
import { sendTagged } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';
import { checkBasesKept, checkPlaces } from './intake';
import { readOwnPlaces } from './own-places';

const CompanyPlaces = z.array(PlaceInput).max(1000);

export const places: Resource = {
  crew(api, { database: { db } }) {
    api.get(
      '/places',
      { schema: { summary: 'Your bases, and the places on your days and changes', response: { 200: z.array(Place) } } },
      async ({ session }, reply) => sendTagged(reply, JSON.stringify(await readOwnPlaces(db, session.accountId))),
    );
  },

  office(api, { database }) {
    api.get(
      '/places',
      {
        schema: {
          summary: "The company's own places, and its overrides of airports",
          response: { 200: CompanyPlaces },
        },
      },
      async (_request, reply) => sendTagged(reply, await readDocumentJson(database.db, 'places')),
    );
    api.put(
      '/places',
      { schema: { summary: "Replace the company's places", body: CompanyPlaces, response: { 200: CompanyPlaces } } },
      async ({ body }) => {
        const checked = checkPlaces(body);
        await database.transact(async (trx) => {
          await checkBasesKept(trx, checked);
          await saveDocument(trx, 'places', checked);
        });
        return checked;
      },
    );
  },
};
