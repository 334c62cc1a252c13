import { DAY_MS } from '@crewsched/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FEBRUARY, flyingMonth, ok, rosterDesk, startTestServer } from './support';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const log = [];

let server;
let crew;
let desk;
let schedule;
beforeAll(async () => {
  server = await startTestServer({ log: { write: (line) => log.push(line) } });
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  await desk.send(flyingMonth('2027-02'));
  schedule = await desk.schedule();
});
afterAll(() => server.close());

const pragma = (setting) => sql.raw(`pragma ${setting}`).execute(server.services.database.db);

test('a commit waits for the disk', async () => {
  expect((await pragma('synchronous')).rows).toEqual([{ synchronous: 2 }]);
});

test('readers neither wait for a write nor see it unfinished', async () => {
  const abandoned = server.services.database.transact(async (trx) => {
    await trx.deleteFrom('days').execute();
    expect([await desk.schedule(), await desk.pending()]).toEqual([schedule, []]);
    throw new Error('abandoned');
  });
  await expect(abandoned).rejects.toThrow('abandoned');
  expect(await desk.schedule()).toEqual(schedule);
});

test('on a full disk a write fails whole, with its cause in the log, and succeeds once there is room', async () => {
  const days = ['2027-02', '2027-03', '2027-04'].flatMap((month) => flyingMonth(month, '08:00'));
  await pragma('max_page_count = 1');
  expect((await desk.trySend(days)).status).toBe(500);
  expect(log.join()).toContain('SQLITE_FULL');
  expect([await desk.schedule(YEAR), await desk.pending()]).toEqual([schedule, []]);

  await pragma('max_page_count = 1000000');
  expect(await desk.send(days)).toMatchObject({ published: 61, changeId: expect.any(String) });
});

test('a session that is due for renewal still reads while nothing can be written', async () => {
  await pragma('query_only = on');
  server.clock.advance(2 * DAY_MS);
  expect(await desk.schedule(FEBRUARY)).toEqual(schedule);
  expect(await ok(crew.get('/me'))).toMatchObject({ id: crew.id });
  await expect.poll(() => log.join(), { timeout: 30_000 }).toContain('could not be renewed');
});
