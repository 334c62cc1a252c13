// Offsets are stored with each time, so a new tz database has to reach the duties and flights that are still to come.
import { DAY_MS, jstDate, toInstant } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../platform/database/database';
import { readPlaces, type FindPlace } from '../../platform/places/directory';
import type { Resource, Services } from '../../platform/resource';
import { TZ_VERSION } from '../../platform/zones/offsets';
import { lockPerson } from '../accounts/crew';
import { transactOnFlight } from './flights/locks';
import { parseFlight, saveFlight, toFlight, withStoredStatus } from './flights/store';
import { refreshOffsets } from './refresh';
import { markOffsetsCurrent, offsetsAreCurrent } from './zone-version';

/** A rule may have taken effect a while before the update was installed. */
const LOOK_BACK_MS = 31 * DAY_MS;

/** The flight with its offsets as they should be, if they are not so already. */
async function correctedFlight(db: Queries, id: string, findPlace: FindPlace) {
  const row = await db.selectFrom('flights').select('json').where('id', '=', id).executeTakeFirst();
  const stored = row && parseFlight(row);
  // A closed airport leaves the data set, and takes its zone with it.
  if (!stored || !findPlace(stored.depAirport) || !findPlace(stored.arrAirport)) return undefined;
  const corrected = await withStoredStatus(db, toFlight(id, stored, findPlace), findPlace);
  return isDeepStrictEqual(corrected, stored) ? undefined : corrected;
}

async function updateOffsets({ database, now }: Services): Promise<void> {
  const since = now() - LOOK_BACK_MS;
  for (const { id } of await database.db.selectFrom('crew').select('id').execute()) {
    await database.transact(async (trx) => refreshOffsets(trx, await lockPerson(trx, id), jstDate(since)));
  }

  const coming = database.db.selectFrom('flights').select('id').where('arrives_at', '>=', toInstant(since));
  const findPlace = await readPlaces(database.db);
  for (const { id } of await coming.execute()) {
    if (!(await correctedFlight(database.db, id, findPlace))) continue;
    await transactOnFlight(database, id, async (trx, crew) => {
      // Another server may have replaced it since.
      const flight = await correctedFlight(trx, id, findPlace);
      if (flight) await saveFlight(trx, crew, flight, 'id', findPlace);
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
