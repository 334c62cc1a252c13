// The lists that the office replaces whole, and that every phone keeps.
import { randomToken } from '../secrets';
import { sendFrame } from '../sockets/send-frame';
import type { Queries, Trx } from './database';
import { readSetting, writeSetting } from './settings';
import type { Tables } from './tables';

export type DocumentVersions = Tables['document_versions'];
type DocumentName = keyof DocumentVersions;

const SETTING_NAMES: Record<DocumentName, string> = {
  codes: 'codes',
  places: 'places',
  contacts: 'contact categories',
  hour_limits: 'hour limits',
};

export const readDocumentJson = async (db: Queries, name: DocumentName) =>
  (await readSetting(db, SETTING_NAMES[name])) ?? '[]';

/** Tells every phone, unless the list is the one already stored. */
export async function saveDocument(trx: Trx, name: DocumentName, list: unknown[]): Promise<void> {
  const json = JSON.stringify(list);
  await trx.lock(`document ${name}`, 'exclusive');
  if (json === (await readDocumentJson(trx, name))) return;
  await writeSetting(trx, SETTING_NAMES[name], json);
  await trx.updateTable('document_versions').set(name, randomToken(6)).execute();
  sendFrame(trx, 'everyone', { type: 'roster_updated', shared: true });
}
