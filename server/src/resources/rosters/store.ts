import { daysByDate, type DateRange, type DutyDay } from '@crewsched/core';
import { sql } from 'kysely';
import { inBatches } from '../../platform/database/batches';
import type { Database, Queries, Trx } from '../../platform/database/database';
import { jsonList } from '../../platform/http/replies';
import { lockPerson, placeCodes, publishedRanges, type Person } from '../accounts/crew';
import { noteAlteration } from '../sync/alterations';
import { placeCodesOf } from './derived';
import { APPROVED_ROSTER, linkFlights, noteNewFlights } from './flights/links';
import { addRange } from './ranges';

/**
 * Begins every transaction on a roster. Flight records hold still meanwhile, so that a memo and a day naming its
 * flight cannot miss each other.
 */
export async function lockRoster(trx: Trx, accountId: string): Promise<Person> {
  await trx.lock('flights', 'shared');
  return lockPerson(trx, accountId);
}

/** Gives the list to store. If it has grown, the person's phones will fetch their places again. */
function addPlaces(trx: Trx, person: Person, codes: string[]): string {
  const known = placeCodes(person);
  const places = [...new Set([...known, ...codes])];
  if (places.length > known.length) noteAlteration(trx, person.id, { documents: ['places'] });
  return JSON.stringify(places);
}

export async function notePlaces(trx: Trx, person: Person, codes: string[]): Promise<void> {
  await trx
    .updateTable('crew')
    .set({ place_codes: addPlaces(trx, person, codes) })
    .where('id', '=', person.id)
    .execute();
}

/** Notes the dates and places of a roster that the office has sent. */
export async function noteSent(trx: Trx, person: Person, range: DateRange, days: DutyDay[]): Promise<void> {
  const ranges = JSON.stringify(addRange(publishedRanges(person), range));
  if (ranges !== person.published_ranges) noteAlteration(trx, person.id, { documents: ['me'] });
  await trx
    .updateTable('crew')
    .set({ published_ranges: ranges, place_codes: addPlaces(trx, person, placeCodesOf(days)) })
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

export async function listDays(db: Queries, accountId: string, ranges: DateRange[]): Promise<string> {
  const rows = [];
  for (const range of ranges) rows.push(await selectDays(db, accountId, range).execute());
  return jsonList(rows.flat());
}

/** The database joins the days into the reply, so none is parsed. */
export function prepareScheduleRead({ db, prepare }: Database) {
  const list = sql<string>`concat('[', string_agg(json, ','), ']')`;
  const read = prepare(db.selectFrom(selectDays(db, '', { from: '', to: '' }).as('days')).select(list.as('json')));
  return async (accountId: string, { from, to }: DateRange) => (await read(accountId, from, to))?.json ?? '[]';
}

interface DayRow {
  date: string;
  position: number;
  json: string;
}

function datesThatDiffer(before: DayRow[], after: DayRow[]): string[] {
  function missingFrom(others: DayRow[], rows: DayRow[]) {
    const jsonByKey = new Map(others.map(({ date, position, json }) => [`${date} ${position}`, json]));
    return rows.filter(({ date, position, json }) => jsonByKey.get(`${date} ${position}`) !== json);
  }
  return [...missingFrom(before, after), ...missingFrom(after, before)].map(({ date }) => date);
}

/** Empties the dates, then stores the days. */
export async function replaceDays(trx: Trx, accountId: string, dates: string[], days: DutyDay[]): Promise<void> {
  await noteNewFlights(trx, accountId, days);
  const removed: DayRow[] = [];
  for (const batch of inBatches(dates)) {
    const removal = trx.deleteFrom('days').where('account_id', '=', accountId).where('date', 'in', batch);
    removed.push(...(await removal.returning(['date', 'position', 'json']).execute()));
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
  noteAlteration(trx, accountId, { dates: datesThatDiffer(removed, rows) });
}

/** For derived fields only: the date keeps its duties and its flights. Gives the days as amended. */
export async function amendDate(trx: Trx, accountId: string, date: string, amend: (day: DutyDay) => DutyDay) {
  const days = (await readDays(trx, accountId, { from: date, to: date })).map(amend);
  for (const [position, day] of days.entries()) {
    await trx
      .updateTable('days')
      .set({ json: JSON.stringify(day) })
      .where((eb) => eb.and({ account_id: accountId, date, position }))
      .execute();
  }
  noteAlteration(trx, accountId, { dates: [date] });
  return days;
}
