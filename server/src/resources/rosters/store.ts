import { daysByDate, type DateRange, type DutyDay } from '@crewsched/core';
import type { PersonRange } from '@crewsched/core/contract';
import { sql } from 'kysely';
import { inBatches } from '../../platform/database/batches';
import type { Database, Queries, Trx } from '../../platform/database/database';
import { jsonList } from '../../platform/http/replies';
import { placeCodes, publishedRanges, type Person } from '../accounts/crew';
import { updatePeople } from '../accounts/people';
import { noteAlteration } from '../sync/alterations';
import { placeCodesOf } from './derived';
import { APPROVED_ROSTER, linkFlights, noteNewFlights } from './flights/links';
import { addRange } from './ranges';
import { within } from './within';

/** Gives the list to store. If it has grown, the person's phones will fetch their places again. */
function addPlaces(trx: Trx, person: Person, codes: string[]): string {
  const known = placeCodes(person);
  const places = [...new Set([...known, ...codes])];
  if (places.length > known.length) noteAlteration(trx, person.id, { documents: ['places'] });
  return JSON.stringify(places);
}

export async function notePlaces(trx: Trx, person: Person, codes: string[]): Promise<void> {
  await updatePeople(trx, ['place_codes'], [{ id: person.id, place_codes: addPlaces(trx, person, codes) }]);
}

/** Notes the dates and places of rosters that the office has sent. */
export async function noteSent(
  trx: Trx,
  sends: { person: Person; roster: DateRange; days: DutyDay[] }[],
): Promise<void> {
  const people = sends.map(({ person, roster, days }) => {
    const ranges = JSON.stringify(addRange(publishedRanges(person), roster));
    if (ranges !== person.published_ranges) noteAlteration(trx, person.id, { documents: ['me'] });
    return { id: person.id, published_ranges: ranges, place_codes: addPlaces(trx, person, placeCodesOf(days)) };
  });
  await updatePeople(trx, ['published_ranges', 'place_codes'], people);
}

const selectDays = (db: Queries, ranges: PersonRange[]) =>
  db.selectFrom('days').select('json').where(within('days', ranges)).orderBy('date').orderBy('position');

export async function readDays(db: Queries, ranges: PersonRange[]): Promise<DutyDay[]> {
  return (await selectDays(db, ranges).execute()).map(({ json }) => JSON.parse(json) as DutyDay);
}

export async function listDays(db: Queries, accountId: string, ranges: DateRange[]): Promise<string> {
  const rows = [];
  for (const range of ranges) rows.push(await selectDays(db, [{ accountId, ...range }]).execute());
  return jsonList(rows.flat());
}

/** The database joins the days into the reply, so none is parsed. */
export function prepareScheduleRead({ db, prepare }: Database) {
  const list = sql<string>`concat('[', string_agg(json, ','), ']')`;
  const read = prepare(
    db.selectFrom(selectDays(db, [{ accountId: '', from: '', to: '' }]).as('days')).select(list.as('json')),
  );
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

async function removeDays(trx: Trx, accountId: string, dates: string[]): Promise<DayRow[]> {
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
  return removed;
}

/** For each person, empties the dates, then stores the days. */
export async function replaceDaysOfEach(
  trx: Trx,
  people: { accountId: string; dates: string[]; days: DutyDay[] }[],
): Promise<void> {
  const allDays = people.flatMap(({ days }) => days);
  await noteNewFlights(trx, allDays);
  const allRows = [];
  for (const { accountId, dates, days } of people) {
    const rows = [...daysByDate(days)].flatMap(([date, duties]) =>
      duties.map((day, position) => ({ account_id: accountId, date, position, json: JSON.stringify(day) })),
    );
    noteAlteration(trx, accountId, { dates: datesThatDiffer(await removeDays(trx, accountId, dates), rows) });
    allRows.push(...rows);
  }
  for (const batch of inBatches(allRows)) await trx.insertInto('days').values(batch).execute();
  await linkFlights(trx, APPROVED_ROSTER, allDays);
}

export const replaceDays = (trx: Trx, accountId: string, dates: string[], days: DutyDay[]) =>
  replaceDaysOfEach(trx, [{ accountId, dates, days }]);

/** For derived fields only: the date keeps its duties and its flights. Gives the days as amended. */
export async function amendDate(trx: Trx, accountId: string, date: string, amend: (day: DutyDay) => DutyDay) {
  const days = (await readDays(trx, [{ accountId, from: date, to: date }])).map(amend);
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
