import { daysByDate, type DateRange, type DutyDay } from '@crewsched/core';
import { sql } from 'kysely';
import { lockPerson, newRevision, placeCodes, publishedRanges, type Person } from '../accounts/crew';
import type { Database, Queries, Trx } from '../database/database';
import { inBatches } from '../database/batches';
import { APPROVED_ROSTER, linkFlights } from '../flights/links';
import { placeCodesOf } from './derived';
import { addRange } from './ranges';

/**
 * Begins every transaction on a roster. Flight records hold still meanwhile, so that a memo and a day naming its
 * flight cannot miss each other.
 */
export async function lockRoster(trx: Trx, accountId: string): Promise<Person> {
  await trx.lock('flights', 'shared');
  return lockPerson(trx, accountId);
}

/** Call it in every transaction that alters what /schedule, /changes or /flights would say. */
export async function replaceRevision(trx: Trx, accountId: string): Promise<void> {
  await trx.updateTable('crew').set({ revision: newRevision() }).where('id', '=', accountId).execute();
}

/** Notes the dates and places of a roster that the office has sent, and replaces the revision. */
export async function noteSent(trx: Trx, person: Person, range: DateRange, days: DutyDay[]): Promise<void> {
  await trx
    .updateTable('crew')
    .set({
      revision: newRevision(),
      published_ranges: JSON.stringify(addRange(publishedRanges(person), range)),
      place_codes: JSON.stringify([...new Set([...placeCodes(person), ...placeCodesOf(days)])]),
    })
    .where('id', '=', person.id)
    .execute();
}

const selectDays = (db: Queries, accountId: string, { from, to }: DateRange) =>
  db
    .selectFrom('days')
    .select('json')
    .where('account_id', '=', accountId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('position');

export async function readDays(db: Queries, accountId: string, range: DateRange): Promise<DutyDay[]> {
  return (await selectDays(db, accountId, range).execute()).map(({ json }) => JSON.parse(json) as DutyDay);
}

/** The database joins the days into the reply, so none is parsed. */
export function prepareScheduleRead({ db, prepare }: Database) {
  const list = sql<string>`concat('[', string_agg(json, ','), ']')`;
  const read = prepare(db.selectFrom(selectDays(db, '', { from: '', to: '' }).as('days')).select(list.as('json')));
  return async (accountId: string, { from, to }: DateRange) => (await read(accountId, from, to))?.json ?? '[]';
}

/** Empties the dates, then stores the days. */
export async function replaceDays(trx: Trx, accountId: string, dates: string[], days: DutyDay[]): Promise<void> {
  for (const batch of inBatches(dates)) {
    await trx.deleteFrom('days').where('account_id', '=', accountId).where('date', 'in', batch).execute();
    await trx
      .deleteFrom('flight_links')
      .where('account_id', '=', accountId)
      .where('date', 'in', batch)
      .where('change_id', '=', APPROVED_ROSTER)
      .execute();
  }
  const rows = [...daysByDate(days)].flatMap(([date, duties]) =>
    duties.map((day, position) => ({ account_id: accountId, date, position, json: JSON.stringify(day) })),
  );
  for (const batch of inBatches(rows)) await trx.insertInto('days').values(batch).execute();
  await linkFlights(trx, accountId, APPROVED_ROSTER, days);
}
