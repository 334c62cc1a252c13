import type { ContactCategory } from '@crewsched/core';
import type { Queries } from '../database/database';
import { readSetting, writeSetting } from '../database/settings';
import { invalidField } from '../errors';

const SETTING = 'contact categories';

export const readContactCategories = async (db: Queries) =>
  JSON.parse((await readSetting(db, SETTING)) ?? '[]') as ContactCategory[];

export async function saveContactCategories(db: Queries, categories: ContactCategory[]): Promise<ContactCategory[]> {
  const repeat = categories.findIndex(({ id }, index) => categories.findIndex((other) => other.id === id) < index);
  if (repeat >= 0) throw invalidField(`[${repeat}].id`, 'is used twice');
  await writeSetting(db, SETTING, JSON.stringify(categories));
  return categories;
}
