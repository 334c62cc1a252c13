import { Place, PlaceInput } from '@crewsched/core/contract';
import { z } from 'zod';
import { getPerson, placeCodes } from '../accounts/crew';
import { sendTagged } from '../http/replies';
import type { Resource } from '../resource';
import { readPlaces } from './directory';
import { checkBasesKept, checkPlaces } from './intake';
import { readCompanyPlacesJson, writeCompanyPlaces } from './store';

const CompanyPlaces = z.array(PlaceInput).max(1000);

export const places: Resource = {
  crew(api, { database: { db } }) {
    api.get(
      '/places',
      { schema: { summary: 'Your bases, and the places on your days and changes', response: { 200: z.array(Place) } } },
      async ({ session }, reply) => {
        const findPlace = await readPlaces(db);
        const codes = placeCodes(await getPerson(db, session.accountId));
        return sendTagged(reply, JSON.stringify(codes.flatMap((code) => findPlace(code) ?? [])));
      },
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
      async (_request, reply) => sendTagged(reply, await readCompanyPlacesJson(database.db)),
    );
    api.put(
      '/places',
      { schema: { summary: "Replace the company's places", body: CompanyPlaces, response: { 200: CompanyPlaces } } },
      async ({ body }) => {
        const checked = checkPlaces(body);
        await database.transact(async (trx) => {
          await checkBasesKept(trx, checked);
          await writeCompanyPlaces(trx, checked);
        });
        return checked;
      },
    );
  },
};
