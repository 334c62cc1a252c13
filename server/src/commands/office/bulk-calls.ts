// Many people's rosters, in as few calls as the server's limits on a body allow.
import { MAX_LIST_ITEMS, groupBy, sum, type DutyDay } from '@crewsched/core';
import {
  MAX_ROSTERS_PER_CALL,
  type PersonDays,
  type PersonRange,
  type PersonRosterInput,
  type PersonRosterResult,
} from '@crewsched/core/contract';
import { batchesWithin } from '../../platform/batching';
import type { Client } from './client';

export const ENTRIES = { most: MAX_ROSTERS_PER_CALL };
const LIST_ITEMS = {
  most: MAX_LIST_ITEMS,
  sizeOf: ({ days }: PersonRosterInput) => 1 + days.length + sum(days.map(({ jobs }) => jobs.length)),
};
const BYTES = { most: 4_000_000, sizeOf: (roster: PersonRosterInput) => Buffer.byteLength(JSON.stringify(roster)) };

function byAccount<Reply extends { accountId: string }>(replies: Reply[]) {
  const grouped = groupBy(replies, ({ accountId }) => accountId);
  return (accountId: string) => {
    const own = grouped.get(accountId);
    if (!own) throw new Error(`The server's reply leaves out ${accountId}.`);
    return own;
  };
}

/** Each person's approved roster, with the pending changes applied. */
export async function readSentRosters(office: Client, ranges: PersonRange[]) {
  const replies: PersonDays[] = [];
  for (const body of batchesWithin(ranges, [ENTRIES])) {
    replies.push(...(await office.post<PersonDays[]>('/rosters/read', body)));
  }
  const repliesFor = byAccount(replies);
  return (accountId: string): DutyDay[] => repliesFor(accountId).flatMap(({ days }) => days);
}

export async function sendRosters(office: Client, rosters: PersonRosterInput[], dryRun = false) {
  const results: PersonRosterResult[] = [];
  for (const body of batchesWithin(rosters, [ENTRIES, LIST_ITEMS, BYTES])) {
    results.push(...(await office.put<PersonRosterResult[]>(`/rosters?dryRun=${dryRun}`, body)));
  }
  return byAccount(results);
}
