import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(clusterUrl: string, statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const temporaryDir = () => mkdtempSync(join(tmpdir(), 'crewsched-test-'));

/** An empty data directory, and an empty PostgreSQL database if a cluster is named. */
export async function createStorage(clusterUrl: string | null | undefined = process.env.TEST_DATABASE_URL) {
  const dataDir = temporaryDir();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) await administer(clusterUrl, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: clusterUrl ? Object.assign(new URL(clusterUrl), { pathname: name }).href : undefined,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (clusterUrl) await administer(clusterUrl, `drop database ${name} with (force)`);
    },
  };
}

export type Storage = Awaited<ReturnType<typeof createStorage>>;
