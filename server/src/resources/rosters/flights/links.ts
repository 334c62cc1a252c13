// Which flights belong to whom: this decides who may read one, and who hears of its memo and status.
import type { DateRange, DutyDay } from '@crewsched/core';
import { inBatches } from '../../../platform/database/batches';
import type { Queries, Trx } from '../../../platform/database/database';
import { noteAlteration } from '../../sync/alterations';
import { flightKeysOf } from '../derived';
import { spanOf } from '../ranges';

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

export const ownLinks = (db: Queries, accountId: string, { from, to }: DateRange) =>
  currentLinks(db).where('flight_links.account_id', '=', accountId).where('date', '>=', from).where('date', '<=', to);

/** Call it before the days are stored. The person's phones already have the flights that were on those dates. */
export async function noteNewFlights(trx: Trx, accountId: string, days: DutyDay[]): Promise<void> {
  const span = spanOf(days.map(({ date }) => date));
  if (!span) return;
  const links = await ownLinks(trx, accountId, span).select(['date', 'flight_key']).execute();
  const known = new Set(links.map((link) => `${link.date} ${link.flight_key}`));
  const flightKeys = days.flatMap((day) => flightKeysOf(day).filter((key) => !known.has(`${day.date} ${key}`)));
  noteAlteration(trx, accountId, { flightKeys });
}

/** Gives their keys. */
export async function flightsWithMemo(db: Queries, keys: string[]): Promise<Set<string>> {
  const found = new Set<string>();
  const withMemo = db.selectFrom('flights').select('flight_key').where('has_memo', '=', 1);
  for (const batch of inBatches(keys)) {
    for (const row of await withMemo.where('flight_key', 'in', batch).execute()) found.add(row.flight_key);
  }
  return found;
}
