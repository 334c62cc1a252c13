import type { SyncReply } from '@crewsched/core';
import { ok, type Client } from './clients';

export const syncSince = (crew: Client, cursor?: string): Promise<SyncReply> =>
  ok(crew.get(cursor === undefined ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`));

/** Syncs once. Each call of the function returned gives the parts that have altered since the one before. */
export async function followSync(crew: Client) {
  let held = (await syncSince(crew)).cursor;
  return async () => {
    const { cursor, ...parts } = await syncSince(crew, held);
    held = cursor;
    return parts;
  };
}
