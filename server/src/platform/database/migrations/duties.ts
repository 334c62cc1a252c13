// Format 2: several duties on a date, the fields that they gained, a person's places and former bases, and flight keys.
import { flightKey, placeOfStep, upgradeChange, upgradeDay, type DutyDay } from '@crewsched/core';
import { sql, type Kysely } from 'kysely';
import { randomToken } from '../../secrets';
import { offsetAt } from '../../zones/offsets';
import { inBatches } from '../batches';
import type { EngineName } from '../engine';

/** The columns that it touches, as they stand while it runs. */
interface Columns {
  crew: { id: string; revision: string; place_codes: string };
  days: { account_id: string; json: string };
  duties: { account_id: string; date: string; position: number; json: string };
  changes: { id: string; account_id: string; json: string };
  flights: { id: string; flight_key: string; has_memo: number };
  flight_links: { account_id: string; date: string; change_id: string; flight_key: string };
}
type Db = Kysely<Columns>;
type OpensMemo = (flightId: string) => boolean;

const FLIGHTS_AT_ONCE = 1000;

async function alterSchema({ schema }: Db, engine: EngineName): Promise<void> {
  const addText = (table: string, name: string, value: string) =>
    schema.alterTable(table).addColumn(name, 'text', (column) => column.notNull().defaultTo(value));
  const statements = [
    schema
      .createTable('duties')
      .addColumn('account_id', 'text', (column) => column.notNull().references('crew.id'))
      .addColumn('date', 'text', (column) => column.notNull())
      .addColumn('position', 'integer', (column) => column.notNull())
      .addColumn('json', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('duties_key', ['account_id', 'date', 'position'])
      .modifyEnd(sql.raw(engine === 'sqlite' ? 'without rowid' : '')),
    addText('crew', 'former_bases', '[]'),
    addText('crew', 'place_codes', '[]'),
    addText('flights', 'flight_key', ''),
    schema.alterTable('flight_links').renameColumn('flight_id', 'flight_key'),
  ];
  for (const statement of statements) await statement.execute();
}

async function keyFlights(db: Db): Promise<void> {
  for (let last: string | undefined = ''; last !== undefined;) {
    const page = db.selectFrom('flights').select('id').where('id', '>', last).orderBy('id').limit(FLIGHTS_AT_ONCE);
    const ids: string[] = (await page.execute()).map(({ id }) => id);
    last = ids.at(-1);
    if (last === undefined) break;
    const keys = sql.join(ids.map((id) => sql`(${id}, ${flightKey(id)})`));
    await sql`update flights set flight_key = keys.column2 from (values ${keys}) as keys where id = keys.column1`.execute(
      db,
    );
  }
  await db.schema.createIndex('flights_by_key').on('flights').column('flight_key').execute();
}

/** A job now also opens a record that spells its number another way, unless one spells it the same way. */
async function findMemos(db: Db): Promise<OpensMemo> {
  const withMemo = db.selectFrom('flights').select('flight_key').where('has_memo', '=', 1);
  const namesakes = db.selectFrom('flights').select('id').where('has_memo', '=', 0).where('flight_key', 'in', withMemo);
  const keysWithMemo = new Set((await withMemo.execute()).map((row) => row.flight_key));
  const idsWithout = new Set((await namesakes.execute()).map(({ id }) => id));
  return (flightId) => keysWithMemo.has(flightKey(flightId)) && !idsWithout.has(flightId);
}

/** What `upgradeDay` cannot know, since a phone has neither the zone rules nor every flight's record. */
function withDerivedFields(day: DutyDay, opensMemo: OpensMemo): DutyDay {
  function offsetOf(kind: 'report' | 'release') {
    const utc = day[`${kind}Utc`];
    const place = utc && placeOfStep(kind, utc, day.jobs);
    return place ? offsetAt(place.zone, utc) : day[`${kind}OffsetMin`];
  }
  return {
    ...day,
    reportOffsetMin: offsetOf('report'),
    releaseOffsetMin: offsetOf('release'),
    hasMemo: day.jobs.some(({ flightId }) => flightId !== null && opensMemo(flightId)),
  };
}

async function upgradePerson(db: Db, accountId: string, opensMemo: OpensMemo): Promise<void> {
  const read = (table: 'days' | 'changes') =>
    db.selectFrom(table).select('json').where('account_id', '=', accountId).execute();
  const derive = (day: DutyDay) => withDerivedFields(day, opensMemo);
  const approved = (await read('days')).map(({ json }) => derive(upgradeDay(JSON.parse(json))));
  const changes = (await read('changes'))
    .map(({ json }) => upgradeChange(JSON.parse(json)))
    .map((change) => ({ ...change, before: change.before.map(derive), after: change.after.map(derive) }));

  for (const batch of inBatches(approved)) {
    const rows = batch.map((day) => ({
      account_id: accountId,
      date: day.date,
      position: 0,
      json: JSON.stringify(day),
    }));
    await db.insertInto('duties').values(rows).execute();
  }
  // At once, so that the next person's rows take the room of these.
  await db.deleteFrom('days').where('account_id', '=', accountId).execute();
  for (const change of changes) {
    await db
      .updateTable('changes')
      .set({ json: JSON.stringify(change) })
      .where('id', '=', change.id)
      .execute();
  }

  const jobsOf = (changeId: string, days: DutyDay[]) =>
    days.flatMap(({ date, jobs }) => jobs.map((job) => ({ changeId, date, job })));
  const jobs = [
    ...jobsOf('', approved),
    ...changes.flatMap(({ id, before, after }) => jobsOf(id, [...before, ...after])),
  ];
  const links = jobs.flatMap(({ changeId, date, job: { flightId } }) =>
    flightId ? { account_id: accountId, date, change_id: changeId, flight_key: flightKey(flightId) } : [],
  );
  for (const batch of inBatches(links)) {
    await db
      .insertInto('flight_links')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const places = new Set(jobs.flatMap(({ job }) => [job.depAirport, job.arrAirport]));
  await db
    .updateTable('crew')
    .set({ revision: randomToken(12), place_codes: JSON.stringify([...places]) })
    .where('id', '=', accountId)
    .execute();
}

export async function allowSeveralDuties(database: Pick<Kysely<unknown>, 'schema'>, engine: EngineName): Promise<void> {
  const db = database as Db;
  await alterSchema(db, engine);
  await keyFlights(db);
  await db.deleteFrom('flight_links').execute();
  const opensMemo = await findMemos(db);
  const people = await db.selectFrom('crew').select('id').orderBy('id').execute();
  for (const { id } of people) await upgradePerson(db, id, opensMemo);
  await db.schema.dropTable('days').execute();
  await db.schema.alterTable('duties').renameTo('days').execute();
}
