import type { ContactCategory } from '@crewsched/core';
import type { Queries, Trx } from '../../platform/database/database';
import { readDocumentJson, saveDocument } from '../../platform/database/documents';
import { invalidField } from '../../platform/errors';

export const readContactCategories = async (db: Queries) =>
  JSON.parse(await readDocumentJson(db, 'contacts')) as ContactCategory[];

export async function saveContactCategories(trx: Trx, categories: ContactCategory[]): Promise<ContactCategory[]> {
  const repeat = categories.findIndex(({ id }, index) => categories.findIndex((other) => other.id === id) < index);
  if (repeat >= 0) throw invalidField(`[${repeat}].id`, 'is used twice');
  await saveDocument(trx, 'contacts', categories);
  return categories;
}
