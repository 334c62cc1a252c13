import type { Place } from '@crewsched/core';
import type { Queries } from '../../platform/database/database';
import { readPlaces } from '../../platform/places/directory';
import { getPerson, placeCodes } from '../accounts/crew';

export async function readOwnPlaces(db: Queries, accountId: string): Promise<Place[]> {
  const findPlace = await readPlaces(db);
  return placeCodes(await getPerson(db, accountId)).flatMap((code) => findPlace(code) ?? []);
}
