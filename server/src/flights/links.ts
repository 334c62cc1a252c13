// Which flights belong to whom: this decides who may read one, and who hears of its memo.
import type { DutyDay } from '@crewsched/core';
import { inBatches } from '../database/batches';
import type { Queries, Trx } from '../database/database';
import { flightKeysOf, type PlainDay } from '../rosters/derived';

/** Stands in for a change's id. */
export const APPROVED_ROSTER = '';

export async function linkFlights(trx: Trx, accountId: string, changeId: string, days: DutyDay[]): Promise<void> {
  const links = days.flatMap((day) =>
    flightKeysOf(day).map((key) => ({ account_id: accountId, date: day.date, change_id: changeId, flight_key: key })),
  );
  for (const batch of inBatches(links)) {
    await trx
      .insertInto('flight_links')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Links from approved rosters and pending changes, leaving out history. */
export const currentLinks = (db: Queries) =>
  db
    .selectFrom('flight_links')
    .leftJoin('changes', 'changes.id', 'flight_links.change_id')
    .where((eb) => eb('change_id', '=', APPROVED_ROSTER).or('changes.status', '=', 'PENDING'));

/** Gives their keys. */
export async function flightsWithMemo(db: Queries, days: PlainDay[]): Promise<Set<string>> {
  const found = new Set<string>();
  const withMemo = db.selectFrom('flights').select('flight_key').where('has_memo', '=', 1);
  for (const keys of inBatches(days.flatMap(flightKeysOf))) {
    for (const row of await withMemo.where('flight_key', 'in', keys).execute()) found.add(row.flight_key);
  }
  return found;
}
