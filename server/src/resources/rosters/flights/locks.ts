// Keeps a flight's news and the days that name it from missing each other. Locks go in one order: people, then flights.
import { flightKey, groupBy } from '@crewsched/core';
import { crc32 } from 'node:zlib';
import type { Database, Trx } from '../../../platform/database/database';
import { lockPeople, type WithPerson } from '../../accounts/people';
import { currentLinks } from './links';

/** Flights share these, since a lock for each flight of a year's roster would overflow PostgreSQL's lock table. */
const FLIGHT_LOCKS = 16;

export const flightLock = (key: string) => `flights ${crc32(key) % FLIGHT_LOCKS}`;

/** Somebody who has the flight, and where on their roster and pending changes. */
export type OnFlight = WithPerson<{ links: { date: string; changeId: string }[] }>;

/**
 * Call it before reading the news of flights that people are about to be given. For those that they already have, their
 * own lock is enough.
 */
export async function lockNewFlights(trx: Trx, keys: string[]): Promise<void> {
  for (const name of [...new Set(keys.map(flightLock))].sort()) await trx.lock(name, 'shared');
}

async function linksByPerson(trx: Trx, key: string) {
  const links = await currentLinks(trx)
    .select(['flight_links.account_id as accountId', 'date', 'change_id as changeId'])
    .where('flight_key', '=', key)
    .execute();
  return groupBy(links, (link) => link.accountId);
}

/** Gives nothing if somebody joined the flight meanwhile, since to lock them now could deadlock. */
async function lockWithCrew(trx: Trx, key: string): Promise<OnFlight[] | undefined> {
  const expected = [...(await linksByPerson(trx, key)).keys()].map((accountId) => ({ accountId }));
  const locked = await lockPeople(trx, expected);
  await trx.lock(flightLock(key), 'exclusive');
  const present = await linksByPerson(trx, key);
  const crew = locked.flatMap(({ person }) => {
    const links = present.get(person.id);
    return links ? { person, links } : [];
  });
  return crew.length === present.size ? crew : undefined;
}

/** Every write to a flight runs in this. Its crew's rosters hold still meanwhile, and nobody joins them. */
export async function transactOnFlight<Result>(
  database: Database,
  flightId: string,
  work: (trx: Trx, crew: OnFlight[]) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const done = await database.transact(async (trx) => {
      const crew = await lockWithCrew(trx, flightKey(flightId));
      return crew && { result: await work(trx, crew) };
    });
    if (done) return done.result;
  }
}
