// Rosters go to one server and flight news to another. A transaction that is held open settles which of them is first.
import { datesIn, toInstant } from '@crewsched/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startServer } from '../src/commands/serve/server';
import { lockPeople } from '../src/resources/accounts/people';
import { flightLock, transactOnFlight } from '../src/resources/rosters/flights/locks';
import { publishRoster } from '../src/resources/rosters/publish';
import {
  clientsFor,
  dayOff,
  flightDetails,
  flyingDay,
  followSync,
  jst,
  leg,
  ok,
  rosterDesk,
  startTestServer,
} from './support';

const DATE = '2027-02-10';

let a;
let b;
let crew;
let desk;
let flightId;
beforeAll(async () => {
  a = await startTestServer();
  a.clock.set(jst(DATE, '06:00'));
  const other = await startServer(a.options);
  b = { ...other, ...clientsFor(other.url) };
});
afterAll(() => b.close().then(a.close));
beforeEach(async () => {
  crew = await a.addCrew();
  desk = rosterDesk(a.office, crew);
  flightId = `F-${crew.id}`;
});

const dayOn = (id, time = '10:00', fields = {}) =>
  flyingDay(DATE, time, { jobs: [leg(DATE, time, { flightId: id })], ...fields });

async function waitingForLocks() {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(a.services.database.db)).rows.length;
}

/** Begins each call once those before it are waiting for a lock, and then lets go of what `hold` took. */
async function race(hold, calls) {
  const begun = [];
  await a.services.database.transact(async (trx) => {
    await hold(trx);
    for (const call of calls) {
      begun.push(call());
      await vi.waitUntil(async () => (await waitingForLocks()) >= begun.length, { timeout: 30_000, interval: 10 });
    }
  });
  await Promise.all(begun);
}

/** Every write that a phone hears of waits for this, once it has done all its reading. */
const holdCommits = (trx) => sql`lock table alterations, flights, flight_statuses in share mode`.execute(trx);
/** PostgreSQL keeps waiters in order only while the row itself stays unwritten. */
const holdPerson = (trx) => lockPeople(trx, [{ accountId: crew.id }]);

async function newsAlerts() {
  const rows = await a.services.database.db
    .selectFrom('alerts')
    .select('alert')
    .where('account_id', '=', crew.id)
    .execute();
  return rows.map(({ alert }) => JSON.parse(alert)).filter(({ type }) => type !== 'schedule_change');
}

const NEWS = [
  {
    type: 'flight_memo',
    send: (id) => ok(b.office.put(`/flights/${id}`, flightDetails(DATE, { memo: 'VIP' }))),
    isShownOn: (day) => day.hasMemo,
  },
  {
    type: 'flight_status',
    send: (id) => ok(b.office.put(`/flights/${id}/status`, { asOf: toInstant(a.clock.now()), cancelled: true })),
    isShownOn: (day) => day.jobs[0].status?.cancelled === true,
  },
];

describe.each(NEWS)('a $type', ({ type, send, isShownOn }) => {
  const sendNews = () => send(flightId);

  test.each([
    ['a new date', async () => {}],
    ['a change', () => desk.send([dayOff(DATE)])],
  ])('reaches somebody whom %s is just putting on the flight, and alerts them', async (_name, prepare) => {
    await prepare();
    await race(holdCommits, [() => desk.send([dayOn(flightId)]), sendNews]);
    expect((await desk.lastSent()).map(isShownOn)).toEqual([true]);
    expect(await newsAlerts()).toMatchObject([{ type, targetId: flightId }]);
  });

  test('that is being stored shows on a roster that comes just after it', async () => {
    await race(holdCommits, [sendNews, () => desk.send([dayOn(flightId)])]);
    expect([(await desk.schedule()).map(isShownOn), await newsAlerts()]).toEqual([[true], []]);
  });

  describe.each(['before', 'after'])('just %s', (order) => {
    const raceWith = (call) => race(holdPerson, order === 'before' ? [sendNews, call] : [call, sendNews]);

    test('an approval shows on the approved day, and reaches the phone', async () => {
      await desk.send([dayOff(DATE)]);
      const { changeId } = await desk.send([dayOn(flightId)]);
      const nextSync = await followSync(crew);
      await raceWith(() => ok(desk.approve(changeId)));
      expect((await nextSync()).days.map(isShownOn)).toEqual([true]);
      expect(await newsAlerts()).toMatchObject([{ type }]);
    });

    test('a correction keeps both', async () => {
      await desk.send([dayOn(flightId)]);
      await raceWith(() => desk.send([dayOn(flightId, '10:00', { note: 'Gate 5' })]));
      expect((await desk.schedule()).map((day) => [day.note, isShownOn(day)])).toEqual([['Gate 5', true]]);
      expect(await newsAlerts()).toMatchObject([{ type }]);
    });

    test('an approval that takes the person off the flight alerts them only if it came first', async () => {
      await desk.send([dayOn(flightId)]);
      const { changeId } = await desk.send([dayOff(DATE)]);
      await raceWith(() => ok(desk.approve(changeId)));
      expect(await desk.schedule()).toMatchObject([{ dutyCode: 'OFF', hasMemo: false }]);
      expect(await newsAlerts()).toHaveLength(order === 'before' ? 1 : 0);
    });
  });
});

test('a write to a flight holds up no change or approval of other people, and no news of their flights', async () => {
  const held = Array.from({ length: 100 }, (_, index) => `HELD-${index}`).find(
    (id) => flightLock(id) !== flightLock(flightId),
  );
  await transactOnFlight(b.services.database, held, async () => {
    await desk.send([dayOn(flightId)]);
    const { changeId } = await desk.send([dayOn(flightId, '11:00')]);
    await ok(desk.approve(changeId));
    for (const { send } of NEWS) await send(flightId);
  });
  expect(await desk.schedule()).toMatchObject([{ reportUtc: jst(DATE, '10:00'), hasMemo: true }]);
});

test("a year's roster stays within a transaction's share of PostgreSQL's lock table", async () => {
  const year = { from: '2027-03-01', to: '2028-02-29' };
  const { rows } = await a.services.database.transact(async (trx) => {
    await publishRoster(trx, crew.id, {
      ...year,
      days: datesIn(year).map((date) => flyingDay(date)),
      issuedBy: 'Sato',
    });
    return sql`
      select count(*) as held, current_setting('max_locks_per_transaction')::int as share
      from pg_locks where pid = pg_backend_pid()`.execute(trx);
  });
  expect(rows[0].held).toBeLessThan(rows[0].share);
});

test('calls for the same people in opposite orders, amid news of their flights, neither deadlock nor miss any', async () => {
  const ids = Array.from({ length: 24 }, (_, index) => `${crew.id}-${index}`);
  await Promise.all(ids.map((id) => a.putCrew(id, { password: undefined })));
  const ranges = ids.map((accountId) => ({ accountId, from: DATE, to: DATE }));

  for (let round = 0; round < 6; round += 1) {
    const flights = Array.from({ length: 5 }, (_, index) => `${flightId}-${round}-${index}`);
    const rostersFrom = (first) =>
      ranges.map((range, index) => ({ ...range, days: [dayOn(flights[(first + index) % 5])], issuedBy: 'Sato' }));
    const [onA, onB] = await Promise.all([
      ok(a.office.put('/rosters', rostersFrom(0))),
      ok(b.office.put('/rosters', rostersFrom(1).reverse())),
      ...NEWS.map(async ({ send }) => {
        for (const id of flights) await send(id);
      }),
    ]);
    expect([...onA, ...onB].filter(({ error }) => error)).toEqual([]);
    const days = (await ok(a.office.post('/rosters/read', ranges))).flatMap((person) => person.days);
    for (const { isShownOn } of NEWS) expect(days.map(isShownOn)).toEqual(ids.map(() => true));
  }
});
