import type { Place } from '@crewsched/core';
import { getPerson, placeCodes } from '../accounts/crew';
import type { Queries } from '../database/database';
import { readPlaces } from './directory';

export async function readOwnPlaces(db: Queries, accountId: string): Promise<Place[]> {
  const findPlace = await readPlaces(db);
  return placeCodes(await getPerson(db, accountId)).flatMap((code) => findPlace(code) ?? []);
}
