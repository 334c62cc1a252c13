import { flightKey } from '@crewsched/core';
import { DateRange, Flight, FlightInput, FlightStatusInput, IdParams, StatusReport } from '@crewsched/core/contract';
import { z } from 'zod';
import { notFound } from '../../../platform/errors';
import { sendJson, sendVersioned } from '../../../platform/http/replies';
import { readPlaces } from '../../../platform/places/directory';
import type { Resource } from '../../../platform/resource';
import { checkRange } from '../ranges';
import { listOwnFlights } from './lists';
import { transactOnFlight } from './locks';
import { saveStatus } from './status';
import { readStatus } from './status-intake';
import { toFlight, saveFlight } from './store';

export const flights: Resource = {
  crew(api, { database: { db } }) {
    api.get(
      '/flights',
      {
        schema: {
          summary: 'The flights on the roster or in a pending change in these dates, in order of arrival',
          querystring: DateRange,
          response: { 200: z.array(Flight) },
        },
      },
      ({ session, query }, reply) => {
        checkRange(query);
        return sendVersioned(reply, session.revision, () => listOwnFlights(db, session.accountId, query));
      },
    );

    api.get(
      '/flights/:id',
      {
        schema: { summary: 'A flight on the roster or in any change', params: IdParams, response: { 200: Flight } },
      },
      async ({ session, params }, reply) => {
        const flight = await db
          .selectFrom('flights')
          .innerJoin('flight_links', 'flight_links.flight_key', 'flights.flight_key')
          .select('json')
          .where('flights.flight_key', '=', flightKey(params.id))
          .where('account_id', '=', session.accountId)
          .orderBy((eb) => eb('id', '=', params.id), 'desc')
          .limit(1)
          .executeTakeFirst();
        if (!flight) throw notFound('Flight');
        return sendJson(reply, flight.json);
      },
    );
  },

  office(api, { database, now }) {
    api.put(
      '/flights/:id',
      {
        schema: {
          summary: "Add or replace a flight's details. A new or altered memo alerts its crew",
          params: IdParams,
          body: FlightInput,
          response: { 200: Flight },
        },
      },
      async ({ params, body }) => {
        const findPlace = await readPlaces(database.db);
        const flight = toFlight(params.id, body, findPlace);
        return transactOnFlight(database, params.id, (trx, crew) =>
          saveFlight(trx, crew, flight, 'flight_key', findPlace),
        );
      },
    );

    api.put(
      '/flights/:id/status',
      {
        schema: {
          summary: "Replace a flight's status: estimated and actual times, a cancellation or a diversion",
          description:
            'It needs no flight record and no approval. The reply is the status that now stands. Within two days of ' +
            'the flight, a cancellation, a diversion or a move of 15 minutes alerts its crew.',
          params: IdParams,
          body: FlightStatusInput,
          response: { 200: StatusReport },
        },
      },
      async ({ params, body }) => {
        const findPlace = await readPlaces(database.db);
        const status = readStatus(body, now(), findPlace);
        return transactOnFlight(database, params.id, (trx, crew) =>
          saveStatus(trx, crew, params.id, status, findPlace),
        );
      },
    );
  },
};
