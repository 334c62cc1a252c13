import type { PlaceInput } from '@crewsched/core/contract';
import type { Queries } from '../database/database';
import { readSetting, writeSetting } from '../database/settings';

const SETTING = 'places';

export const readCompanyPlacesJson = async (db: Queries) => (await readSetting(db, SETTING)) ?? '[]';

export const writeCompanyPlaces = (db: Queries, places: PlaceInput[]) =>
  writeSetting(db, SETTING, JSON.stringify(places));
