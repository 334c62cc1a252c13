import type { DateRange } from '@crewsched/core';
import type { Expression } from 'kysely';
import type { Queries } from '../../../platform/database/database';
import { jsonList } from '../../../platform/http/replies';
import { ownLinks } from './links';

/** In order of arrival. */
export async function listFlights(db: Queries, keys: string[] | Expression<string>): Promise<string> {
  const found = db.selectFrom('flights').select('json').where('flight_key', 'in', keys);
  return jsonList(await found.orderBy('arrives_at').orderBy('id').execute());
}

export const listOwnFlights = (db: Queries, accountId: string, range: DateRange) =>
  listFlights(db, ownLinks(db, accountId, range).select('flight_key').$asScalar());
