// Offsets are stored with each time, so a new tz database has to reach the duties and flights that are still to come.
import { DAY_MS, jstDate, toInstant } from '@crewsched/core';
import { inBatches } from '../../platform/database/batches';
import { readPlaces } from '../../platform/places/directory';
import type { Resource, Services } from '../../platform/resource';
import { TZ_VERSION } from '../../platform/zones/offsets';
import { lockFlights, parseFlight, toFlight, saveFlight } from './flights/store';
import { refreshOffsets } from './refresh';
import { lockRoster } from './store';
import { markOffsetsCurrent, offsetsAreCurrent } from './zone-version';

/** A rule may have taken effect a while before the update was installed. */
const LOOK_BACK_MS = 31 * DAY_MS;

async function updateOffsets({ database, now }: Services): Promise<void> {
  const since = now() - LOOK_BACK_MS;
  for (const { id } of await database.db.selectFrom('crew').select('id').execute()) {
    await database.transact(async (trx) => refreshOffsets(trx, await lockRoster(trx, id), jstDate(since)));
  }

  const coming = database.db.selectFrom('flights').select('id').where('arrives_at', '>=', toInstant(since));
  for (const ids of inBatches((await coming.execute()).map(({ id }) => id))) {
    const findPlace = await readPlaces(database.db);
    await database.transact(async (trx) => {
      await lockFlights(trx);
      const stored = await trx.selectFrom('flights').select('json').where('id', 'in', ids).execute();
      for (const flight of stored.map(parseFlight)) {
        // A closed airport leaves the data set, and takes its zone with it.
        if (!findPlace(flight.depAirport) || !findPlace(flight.arrAirport)) continue;
        await saveFlight(trx, toFlight(flight.id, flight, findPlace), 'id', findPlace);
      }
    });
  }
}

export const zoneUpdates: Resource = {
  async start(services) {
    const { db } = services.database;
    if (await offsetsAreCurrent(db)) return;
    services.log.info(`bringing stored times up to tz ${TZ_VERSION}`);
    await updateOffsets(services);
    await markOffsetsCurrent(db);
  },
};
