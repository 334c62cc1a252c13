// Which flights belong to whom: this decides who may read one, and who hears of its memo.
import type { DutyDay } from '@crewsched/core';
import { inBatches } from '../database/batches';
import type { Queries, Trx } from '../database/database';
import { flightIdsOf, type PlainDay } from '../rosters/derived';

/** Stands in for a change's id. */
export const APPROVED_ROSTER = '';

export async function linkFlights(trx: Trx, accountId: string, changeId: string, days: DutyDay[]): Promise<void> {
  const links = days.flatMap((day) =>
    flightIdsOf(day).map((id) => ({ account_id: accountId, date: day.date, change_id: changeId, flight_id: id })),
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

export async function flightsWithMemo(db: Queries, days: PlainDay[]): Promise<Set<string>> {
  const found = new Set<string>();
  for (const ids of inBatches(days.flatMap(flightIdsOf))) {
    const rows = await db.selectFrom('flights').select('id').where('id', 'in', ids).where('has_memo', '=', 1).execute();
    for (const { id } of rows) found.add(id);
  }
  return found;
}
