// Which flights belong to whom: this decides who may read one, and who hears of its memo and status.
import { groupBy, spanOf, type DateRange, type DutyDay } from '@crewsched/core';
import { inBatches } from '../../../platform/database/batches';
import type { Queries, Trx } from '../../../platform/database/database';
import { noteAlteration } from '../../sync/alterations';
import { flightKeysOf } from '../derived';
import { within } from '../within';

/** Stands in for a change's id. */
export const APPROVED_ROSTER = '';

export async function linkFlights(trx: Trx, changeId: string, days: DutyDay[]): Promise<void> {
  const links = days.flatMap((day) =>
    flightKeysOf(day).map((key) => ({ account_id: day.userId, date: day.date, change_id: changeId, flight_key: key })),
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

export const ownLinks = (db: Queries, accountId: string, range: DateRange) =>
  currentLinks(db).where(within('flight_links', [{ accountId, ...range }]));

/** Call it before the days are stored. People's phones already have the flights that were on those dates. */
export async function noteNewFlights(trx: Trx, days: DutyDay[]): Promise<void> {
  const spans = [...groupBy(days, ({ userId }) => userId)].flatMap(([accountId, own]) => {
    const span = spanOf(own.map(({ date }) => date));
    return span ? { accountId, own, ...span } : [];
  });
  if (spans.length === 0) return;
  const links = await currentLinks(trx)
    .select(['flight_links.account_id', 'date', 'flight_key'])
    .where(within('flight_links', spans))
    .execute();
  const known = new Set(links.map((link) => `${link.account_id} ${link.date} ${link.flight_key}`));
  const newOn = (day: DutyDay) => flightKeysOf(day).filter((key) => !known.has(`${day.userId} ${day.date} ${key}`));
  for (const { accountId, own } of spans) noteAlteration(trx, accountId, { flightKeys: own.flatMap(newOn) });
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
