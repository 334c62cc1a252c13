import { DAY_MS, SETTLED_CHANGES_KEPT, datesIn } from '@crewsched/core';
import { SyncReply } from '@crewsched/core/contract';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { REVISIONS_KEPT } from '../src/resources/sync/alterations';
import { formatCursor, parseCursor } from '../src/resources/sync/cursor';
import {
  FEBRUARY,
  dayOff,
  flightDetails,
  flyingDay,
  followSync,
  jst,
  leg,
  ok,
  openSocket,
  rosterDesk,
  startTestServer,
  syncSince,
} from './support';

// Today is 20 January 2027, so the flights kept are those of 18 January to 3 February.
const DATE = '2027-01-25';
const CODES = [{ code: 'FLT', kind: 'JOB', description: 'Flight' }];
const CONTACTS = [{ id: 'pay', label: 'Pay', desk: 'Payroll', hours: '9-17' }];
const PLACES = [{ code: 'HND', zone: 'Asia/Tokyo', name: 'Home' }];

const flightId = (date, flightNo = 'CS053') => `${flightNo}-${date.replaceAll('-', '')}-HND`;
const only = (date) => ({ from: date, to: date });
const idsOf = (list) => list.map(({ id }) => id);

async function setUp() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const crew = await server.addCrew();
  const desk = rosterDesk(server.office, crew);
  const putFlight = (date, fields = {}) =>
    ok(server.office.put(`/flights/${flightId(date, fields.flightNo)}`, flightDetails(date, fields)));
  await desk.send([flyingDay(DATE), flyingDay('2027-01-26'), flyingDay('2027-01-27')]);
  await putFlight(DATE);
  return { server, crew, desk, putFlight, sync: await followSync(crew), socket: await crew.connect() };
}

describe('a whole sync', () => {
  test("holds what the other routes give, from a year back to the end of the roster's last month", async () => {
    const { server, crew, desk, putFlight } = await setUp();
    await ok(server.office.put('/codes', CODES));
    await ok(server.office.put('/contact-categories', CONTACTS));
    await desk.send([flyingDay('2025-12-31'), flyingDay('2026-01-01')]);
    await desk.send([flyingDay('2027-02-03'), flyingDay('2027-02-04')]);
    for (const date of ['2027-02-03', '2027-02-04']) await putFlight(date);
    await desk.send([dayOff(DATE)]);

    const reply = await syncSince(crew);
    expect(SyncReply.parse(reply)).toEqual({
      cursor: expect.any(String),
      whole: true,
      me: await ok(crew.get('/me')),
      codes: await ok(crew.get('/codes')),
      places: await ok(crew.get('/places')),
      holidays: await ok(crew.get('/holidays')),
      contacts: await ok(crew.get('/contact-categories')),
      ranges: [{ from: '2026-01-01', to: '2027-02-28' }],
      days: [
        ...(await desk.schedule({ from: '2026-01-01', to: '2026-12-31' })),
        ...(await desk.schedule({ from: '2027-01-01', to: '2027-02-28' })),
      ],
      changes: await desk.pending(),
      flights: await ok(crew.get('/flights?from=2027-01-18&to=2027-02-03')),
    });
    expect(idsOf(reply.flights)).toEqual([flightId(DATE), flightId('2027-02-03')]);
  });

  test('reaches the end of this month when nothing is published', async () => {
    const { server } = await setUp();
    expect(await syncSince(await server.addCrew())).toMatchObject({
      ranges: [{ from: '2026-01-01', to: '2027-01-31' }],
      days: [],
      changes: [],
      flights: [],
    });
  });

  test('holds every pending change and the newest settled ones, newest first', async () => {
    const { crew, desk } = await setUp();
    const oldest = (await desk.send([dayOff('2027-01-27')])).changeId;
    const later = [];
    for (let minute = 10; minute < 15 + SETTLED_CHANGES_KEPT; minute += 1) {
      later.unshift((await desk.send([flyingDay(DATE, `11:${minute}`)])).changeId);
    }
    expect(idsOf((await syncSince(crew)).changes)).toEqual([...later.slice(0, 1 + SETTLED_CHANGES_KEPT), oldest]);
  });

  test("answers garbage, another person's cursor, and one from a later date", async () => {
    const { server, crew } = await setUp();
    const whole = await syncSince(crew);
    const withDate = (today) => formatCursor({ ...parseCursor(whole.cursor), today });
    const theirs = (await syncSince(await server.addCrew())).cursor;
    const garbage = ['', 'x', '......', `\0${whole.cursor}`, `${whole.cursor}.x`, withDate('2027-00-40')];
    for (const cursor of [...garbage, theirs, withDate('2027-01-21')]) {
      expect(await syncSince(crew, cursor)).toEqual(whole);
    }
  });

  test('answers a cursor that the log no longer reaches', async () => {
    const { server, crew, putFlight } = await setUp();
    const { cursor } = await syncSince(crew);
    for (let count = 1; count <= REVISIONS_KEPT; count += 1) await putFlight(DATE, { plannedFdpMin: count });
    expect((await syncSince(crew, cursor)).whole).toBeUndefined();
    await putFlight(DATE);
    expect((await syncSince(crew, cursor)).whole).toBe(true);
    expect(await server.services.database.db.selectFrom('alterations').selectAll().execute()).toHaveLength(
      REVISIONS_KEPT,
    );
  });

  test('answers a cursor that is years of days behind', async () => {
    const { desk, sync } = await setUp();
    for (const year of [2024, 2025])
      await desk.send(datesIn({ from: `${year}-01-01`, to: `${year}-12-31` }).map(dayOff));
    expect((await sync()).whole).toBe(true);
  });

  test('follows a write by an older server, which keeps no log', async () => {
    const { server, desk, sync } = await setUp();
    await desk.send([dayOff(DATE)]);
    await server.services.database.db.updateTable('crew').set({ revision: 'unlogged' }).execute();
    await desk.send([dayOff('2027-01-27')]);
    expect((await sync()).whole).toBe(true);
  });

  test('answers a cursor from after a restored backup, also once as much has been written again', async () => {
    const { server, crew, desk } = await setUp();
    const { database } = server.services;
    const tables = (await database.db.introspection.getTables()).map(({ name }) => name);
    const crewFirst = [...new Set(['crew', ...tables])];
    const backup = await Promise.all(crewFirst.map((table) => database.db.selectFrom(table).selectAll().execute()));
    await desk.send([dayOff(DATE)]);
    const lost = (await syncSince(crew)).cursor;

    await database.transact(async (trx) => {
      for (const table of crewFirst.toReversed()) await trx.deleteFrom(table).execute();
      for (const [index, rows] of backup.entries()) {
        if (rows.length > 0) await trx.insertInto(crewFirst[index]).values(rows).execute();
      }
    });
    expect(await syncSince(crew, lost)).toMatchObject({ whole: true, changes: [] });
    const { changeId } = await desk.send([flyingDay(DATE, '12:00')]);
    expect(await syncSince(crew, lost)).toMatchObject({ whole: true, changes: [{ id: changeId }] });
  });
});

describe('a delta', () => {
  test('with nothing new is the same cursor, also after a restart or the same lists again', async () => {
    const { server, crew, desk, putFlight, socket } = await setUp();
    async function sendEverything() {
      await ok(server.office.put('/codes', CODES));
      await ok(server.office.put('/contact-categories', CONTACTS));
      await ok(server.office.put('/places', PLACES));
      await server.putCrew(crew.id);
      await desk.send([flyingDay(DATE)]);
      await putFlight(DATE);
    }
    await sendEverything();
    const { cursor } = await syncSince(crew);
    await socket.drain();

    await sendEverything();
    await desk.preview([dayOff(DATE)]);
    expect(await socket.drain()).toEqual([]);
    await server.restart();
    expect(await syncSince(crew, cursor)).toEqual({ cursor });
  });

  test('for a change holds only the change, and for its approval only the dates that differ', async () => {
    const { desk, sync, socket } = await setUp();
    const { changeId } = await desk.send([flyingDay(DATE, '12:00'), flyingDay('2027-01-26')], { to: '2027-01-27' });
    expect(await sync()).toEqual({ changes: [await desk.change(changeId)] });
    expect(await socket.drain()).toEqual([{ type: 'alert', alert: { type: 'schedule_change', targetId: changeId } }]);

    await ok(desk.approve(changeId));
    expect(await sync()).toEqual({
      ranges: [only(DATE), only('2027-01-27')],
      days: await desk.schedule(only(DATE)),
      changes: [await desk.change(changeId)],
    });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
  });

  test('holds a replacement with the change that it replaces, and then its withdrawal', async () => {
    const { desk, sync } = await setUp();
    const first = await desk.send([flyingDay(DATE, '12:00')]);
    await sync();
    const second = await desk.send([flyingDay(DATE, '13:00')]);
    expect(await sync()).toEqual({ changes: [await desk.change(second.changeId), await desk.change(first.changeId)] });
    await desk.send([flyingDay(DATE)]);
    expect(await sync()).toEqual({ changes: [expect.objectContaining({ id: second.changeId, status: 'SUPERSEDED' })] });
  });

  test('holds a first publication, with the new range and any new place', async () => {
    const { crew, desk, sync } = await setUp();
    await desk.send([dayOff('2027-02-01'), dayOff('2027-02-02')], FEBRUARY);
    expect(await sync()).toEqual({
      me: await ok(crew.get('/me')),
      ranges: [{ from: '2027-02-01', to: '2027-02-02' }],
      days: await desk.schedule(),
    });
    await desk.send([flyingDay('2027-03-01', '10:00', { jobs: [leg('2027-03-01', '10:00', { arrAirport: 'FUK' })] })]);
    expect((await sync()).places.map(({ code }) => code)).toEqual(['HND', 'CTS', 'FUK']);
  });

  test('holds a correction to a month that phones do not keep', async () => {
    const { desk, sync } = await setUp();
    await desk.send([flyingDay('2025-05-05')]);
    await sync();
    await desk.send([dayOff('2025-05-05')]);
    expect(await sync()).toEqual({ ranges: [only('2025-05-05')], days: await desk.schedule(only('2025-05-05')) });
  });

  test('holds an altered flight, and the day and pending change that gain its memo mark', async () => {
    const { desk, putFlight, sync, socket } = await setUp();
    const altered = await putFlight(DATE, { aircraftType: 'A350' });
    expect(await sync()).toEqual({ flights: [altered] });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);

    await desk.send([flyingDay(DATE, '12:00')]);
    await sync();
    const withMemo = await putFlight(DATE, { memo: 'VIP' });
    expect(await sync()).toEqual({
      ranges: [only(DATE)],
      days: [expect.objectContaining({ hasMemo: true })],
      changes: await desk.pending(),
      flights: [withMemo],
    });
  });

  test('holds a flight once when a change or a publication first names it', async () => {
    const { desk, putFlight, sync } = await setUp();
    const proposed = await putFlight(DATE, { flightNo: 'CS77' });
    const published = await putFlight('2027-01-30');
    expect(await sync()).toEqual({});

    const { changeId } = await desk.send([
      flyingDay(DATE, '10:00', { jobs: [leg(DATE, '10:00', { flightNo: 'CS77' })] }),
    ]);
    expect((await sync()).flights).toEqual([proposed]);
    await ok(desk.approve(changeId));
    await desk.send([flyingDay('2027-01-30')]);
    expect((await sync()).flights).toEqual([published]);
  });

  test('holds a flight from the JST midnight that brings it within a fortnight', async () => {
    const { server, desk, putFlight, sync } = await setUp();
    await desk.send([flyingDay('2027-02-04')]);
    const flight = await putFlight('2027-02-04');
    server.clock.set(jst('2027-01-20', '23:59'));
    expect((await sync()).flights).toBeUndefined();
    server.clock.set(jst('2027-01-21', '00:00'));
    expect(await sync()).toEqual({ flights: [flight] });
    server.clock.advance(DAY_MS);
    expect(await sync()).toEqual({});
  });

  test('holds a new name, and a new base with the offsets that follow it, each after one frame', async () => {
    const { server, crew, desk, sync, socket } = await setUp();
    await server.putCrew(crew.id, { displayName: 'Aoi' });
    expect(await sync()).toEqual({ me: expect.objectContaining({ displayName: 'Aoi' }) });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);

    await desk.send([{ ...dayOff('2027-02-10'), dutyCode: 'GND', reportUtc: jst('2027-02-10', '09:00') }]);
    await Promise.all([sync(), socket.drain()]);
    await server.putCrew(crew.id, { baseAirport: 'SIN' });
    expect(await sync()).toEqual({
      me: await ok(crew.get('/me')),
      places: await ok(crew.get('/places')),
      ranges: [only('2027-02-10')],
      days: [expect.objectContaining({ reportOffsetMin: 480 })],
    });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
  });

  test.each([
    ['codes', '/codes', CODES],
    ['contacts', '/contact-categories', CONTACTS],
    ['places', '/places', PLACES],
  ])('holds new %s alone, after a frame to everybody', async (part, path, list) => {
    const { server, crew, sync, socket } = await setUp();
    await ok(server.office.put(path, list));
    expect(await socket.drain()).toEqual([{ type: 'roster_updated', shared: true }]);
    expect(await sync()).toEqual({ [part]: await ok(crew.get(path)) });
  });

  test.each([
    ['holidays', 'holidays'],
    ['airports', 'places'],
  ])('after a build with other %s holds the %s', async (table, part) => {
    const { crew } = await setUp();
    const whole = await syncSince(crew);
    const older = formatCursor({ ...parseCursor(whole.cursor), [table]: 'older' });
    expect(await syncSince(crew, older)).toEqual({ cursor: whole.cursor, [part]: whole[part] });
  });

  test('holds the holidays in a new year', async () => {
    const { server, crew } = await setUp();
    server.clock.set(jst('2026-12-31', '23:59'));
    const sync = await followSync(crew);
    server.clock.set(jst('2027-01-01', '00:00'));
    expect((await sync()).holidays.at(-1).date).toMatch(/^2032/);
  });

  test("holds nothing of another person's", async () => {
    const { server, putFlight, sync, socket } = await setUp();
    const other = await server.addCrew();
    const theirDesk = rosterDesk(server.office, other);
    await theirDesk.send([flyingDay('2027-01-28')]);
    await theirDesk.send([flyingDay('2027-01-28', '12:00')]);
    await putFlight('2027-01-28', { memo: 'VIP' });
    expect(await sync()).toEqual({});
    expect(await socket.drain()).toEqual([]);
    expect(await syncSince(other)).toMatchObject({
      days: [{ date: '2027-01-28' }],
      changes: [{ userId: other.id }],
      flights: [{ id: flightId('2027-01-28') }],
    });
  });
});

test("a socket's ready frame has the present cursor", async () => {
  const { server, crew, desk } = await setUp();
  await desk.send([dayOff(DATE)]);
  const socket = await openSocket(server.url);
  socket.send({ type: 'hello', token: crew.token });
  expect(await socket.next('ready')).toEqual({ type: 'ready', cursor: (await syncSince(crew)).cursor });
});

test('a sync waits for no writer, and sees none of its work', async () => {
  const { server, crew } = await setUp();
  const before = await syncSince(crew);
  await server.services.database.transact(async (trx) => {
    await sql`update crew set display_name = 'Uncommitted'`.execute(trx);
    await trx.deleteFrom('days').execute();
    expect(await syncSince(crew)).toEqual(before);
  });
});

test('a snapshot stays at its moment, while writers and other readers go on', async () => {
  const { server, desk } = await setUp();
  await server.services.database.snapshot(async (db) => {
    const readDates = () => db.selectFrom('days').select('date').orderBy('date').execute();
    const before = await readDates();
    await desk.send([dayOff('2027-02-10')]);
    expect(await desk.schedule()).toHaveLength(1);
    expect(await readDates()).toEqual(before);
  });
});
