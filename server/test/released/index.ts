// Loads what commit 0526dfa wrote. Browser tests use this too, so it imports no test runner.
import type { RosterInput } from '@crewsched/core';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import type { ServerOptions } from '../../src/commands/serve/server';
import { databaseFile } from '../../src/platform/database/sqlite';
import { createStorage, crewClient, startTestServer, type Storage } from '../support';

export type AccountId = 'C1001' | 'P2001';

interface Accounts {
  writtenAt: string;
  tokens: Record<AccountId, string>;
  pendingChanges: Record<AccountId, string>;
  pilot: { unspentCode: string; crewPassword: string };
}

export interface ReleasedReply {
  caller: AccountId | 'office';
  path: string;
  etag: string | null;
  /** A file's is base64. */
  body: unknown;
}

const read = (name: string) => readFileSync(new URL(name, import.meta.url));
const readJson = (name: string) => JSON.parse(read(name).toString());

export const RELEASED: Accounts = readJson('accounts.json');
export const RELEASED_REPLIES: ReleasedReply[] = readJson('replies.json');
export const RELEASED_ROSTERS: Record<AccountId, RosterInput> = readJson('rosters.json');

export const writeReleasedBackup = (file: string, name = 'backup.db.gz') => writeFileSync(file, gunzipSync(read(name)));

async function fill({ dataDir, databaseUrl }: Storage) {
  if (!databaseUrl) return writeReleasedBackup(databaseFile(dataDir));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(read('postgres.sql').toString()).finally(() => client.end());
}

/** The present server on the released data, with a client for each session that the data holds. */
export async function startUpgradedServer(
  overrides: Partial<ServerOptions> = {},
  prepare: (storage: Storage) => unknown = fill,
) {
  const storage = await createStorage();
  await prepare(storage);
  const { dataDir, databaseUrl } = storage;
  const server = await startTestServer({
    dataDir,
    databaseUrl,
    now: () => Date.parse(RELEASED.writtenAt),
    ...overrides,
  });
  const { url, office, anonymous, restart } = server;
  return {
    url,
    office,
    anonymous,
    restart,
    queries: () => server.services.database.db,
    C1001: crewClient(url, 'C1001', RELEASED.tokens.C1001),
    P2001: crewClient(url, 'P2001', RELEASED.tokens.P2001),
    close: () => server.close().finally(storage.remove),
  };
}

export type UpgradedServer = Awaited<ReturnType<typeof startUpgradedServer>>;
