import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { flightDetails, flyingDay, leg, ok, rosterDesk, startTestServer } from './support';

const fromVancouver = (date, time) =>
  flyingDay(date, time, { jobs: [leg(date, time, { depAirport: 'YVR', flightId: 'F1' })] });

async function setUp() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const crew = await server.addCrew();
  const desk = rosterDesk(server.office, crew);
  const setVersion = (value) =>
    server.services.database.db.updateTable('settings').set({ value }).where('name', '=', 'tz_version').execute();
  await desk.send([fromVancouver('2027-02-10', '10:00')]);
  return { server, crew, desk, setVersion };
}

test('stored duties, pending changes, flights and statuses follow a new tz database, with nothing to approve', async () => {
  const { server, crew, desk, setVersion } = await setUp();
  const { changeId } = await desk.send([fromVancouver('2027-02-10', '11:00')]);
  await desk.see(changeId);
  await desk.send([fromVancouver('2027-02-10', '12:00')]);
  const times = { asOf: '2027-01-20T03:00Z', etdUtc: '2027-02-10T04:00Z', etaUtc: '2027-02-10T05:00Z' };
  await ok(server.office.put('/flights/F1/status', { ...times, divertedTo: 'YYJ' }));
  await ok(server.office.put('/flights/F1', flightDetails('2027-02-10', { depAirport: 'YVR' })));
  const read = async () => [await desk.schedule(), await desk.pending(), await ok(crew.get('/flights/F1'))];
  const current = await read();

  // What a server with tz 2025c would have stored: Vancouver still went back an hour in winter.
  for (const table of ['days', 'changes', 'flights']) {
    await sql`update ${sql.table(table)} set json = replace(json, ':-420', ':-480')`.execute(
      server.services.database.db,
    );
  }
  await setVersion('2025c');
  const stale = await read();
  const etag = await desk.etag();
  stale.forEach((part, index) => expect(part).not.toEqual(current[index]));

  await server.restart();
  expect(await read()).toEqual(current);
  expect(await desk.etag()).not.toBe(etag);
});

test('a write by a server with an older tz database is noted, so that the next start goes over it', async () => {
  const { server, desk, setVersion } = await setUp();
  await setVersion('2999a');
  await desk.send([fromVancouver('2027-02-11', '10:00')]);
  const { tzVersion } = await ok(server.anonymous.get('/health'));
  expect(await server.services.database.db.selectFrom('settings').selectAll().execute()).toEqual([
    { name: 'tz_version', value: tzVersion },
  ]);
});
