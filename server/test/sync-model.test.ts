// A simple phone applies deltas at random moments of a random history, and must always equal a whole sync.
import {
  HOUR_MS,
  SETTLED_CHANGES_KEPT,
  addDays,
  datesIn,
  flightKey,
  inRange,
  jstDate,
  keptFlightDates,
  rangeOf,
  toInstant,
  type SyncReply,
} from '@crewsched/core';
import { expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../src/commands/demo/random';
import { dayOff, flightDetails, flyingDay, leg, ok, rosterDesk, startTestServer, syncSince } from './support';

const ROUNDS = 35;
const FLIGHT_NUMBERS = ['CS053', 'CS53', 'CS77', 'CS90'];
const DAYS_FROM_TODAY = [-130, -40, -3, -2, 0, 1, 2, 3, 4, 12, 14, 15, 16, 45];

const flightKeysOn = (days, dates) =>
  days
    .filter(({ date }) => inRange(date, dates))
    .flatMap(({ jobs }) => jobs.map(({ flightId }) => flightKey(flightId)));

function apply(held: SyncReply, reply: SyncReply): SyncReply {
  if (reply.whole) return reply;
  const { ranges = [], days = [], changes = [], flights = [], ...documents } = reply;
  const keptDays = held.days.filter(({ date }) => !ranges.some((range) => inRange(date, range)));
  const newChanges = changes.filter(({ id }) => !held.changes.some((change) => change.id === id));
  const sentKeys = flights.map(({ id }) => flightKey(id));
  return {
    ...held,
    ...documents,
    days: [...keptDays, ...days].sort((a, b) => a.date.localeCompare(b.date)),
    changes: [...newChanges, ...held.changes.map((old) => changes.find(({ id }) => id === old.id) ?? old)],
    flights: [...held.flights.filter(({ id }) => !sentKeys.includes(flightKey(id))), ...flights],
  };
}

const byId = (flights) => flights.toSorted((a, b) => a.id.localeCompare(b.id));

/** Drops what the phone has gathered beyond what a whole sync sends. */
function trimmed(held: SyncReply, ranges, today): SyncReply {
  const pending = held.changes.filter(({ status }) => status === 'PENDING');
  const tooOld = held.changes.filter(({ status }) => status !== 'PENDING').slice(SETTLED_CHANGES_KEPT);
  const everyDay = [...held.days, ...pending.flatMap(({ before, after }) => [...before, ...after])];
  const keys = flightKeysOn(everyDay, keptFlightDates(today));
  return {
    ...held,
    ranges,
    days: held.days.filter(({ date }) => inRange(date, ranges[0])),
    changes: held.changes.filter((change) => !tooOld.includes(change)),
    flights: byId(held.flights.filter(({ id }) => keys.includes(flightKey(id)))),
  };
}

/** A pending change is replaced when a day under it alters, so at any one moment its `before` is the roster. */
function expectOneMoment({ days, changes }: SyncReply) {
  for (const change of changes.filter(({ status }) => status === 'PENDING')) {
    expect(days.filter(({ date }) => inRange(date, rangeOf(change)))).toEqual(change.before);
  }
}

function randomWrites(server, crew, { pick, chance }) {
  const desk = rosterDesk(server.office, crew);
  const someDate = () => addDays(jstDate(server.clock.now()), pick(DAYS_FROM_TODAY));
  function someDay(date) {
    if (chance(0.3)) return chance(0.5) ? [] : dayOff(date);
    const time = pick(['10:00', '12:00']);
    const jobs = [leg(date, time, { flightNo: pick(FLIGHT_NUMBERS), arrAirport: pick(['CTS', 'FUK', 'OKA']) })];
    return flyingDay(date, time, { jobs, note: pick([null, null, 'Gate 5']) });
  }
  function sendRoster() {
    const from = someDate();
    const range = { from, to: addDays(from, pick([0, 0, 1, 4])) };
    return desk.send(datesIn(range).flatMap(someDay), range);
  }
  function sendFlights() {
    const date = someDate();
    return Promise.all(
      FLIGHT_NUMBERS.filter(() => chance(0.6)).map((flightNo) => {
        const details = flightDetails(date, { flightNo, memo: pick([null, 'VIP']), plannedFdpMin: pick([1, 2, 3]) });
        return ok(server.office.put(`/flights/${flightNo}-${date.replaceAll('-', '')}-HND`, details));
      }),
    );
  }
  async function approve() {
    const oldest = (await desk.pending()).at(-1);
    if (oldest) expect([200, 409]).toContain((await desk.approve(oldest.id)).status);
  }
  async function sendStatus() {
    const { days, changes } = await syncSince(crew);
    const jobs = [...days, ...changes.flatMap(({ after }) => after)].flatMap((day) => day.jobs);
    const status = {
      asOf: toInstant(server.clock.now()),
      cancelled: chance(0.3),
      divertedTo: pick([null, 'HKD', 'ICN']),
    };
    await ok(server.office.put(`/flights/${pick(jobs)?.flightId ?? 'NOBODYS'}/status`, status));
  }
  async function followUp() {
    const change = pick((await ok(crew.get('/changes'))).slice(0, 5));
    if (!change) return;
    await desk.see(change.id, change.issuedAt);
    const reminder = await desk.remind(change.id, { respondBy: toInstant(server.clock.now()) });
    for (const { status } of [reminder, await desk.record(change.id)]) expect([200, 409]).toContain(status);
  }
  const someName = () => pick(['Aoi', 'Ren']);
  const documents = [
    () => ok(server.office.put('/codes', [{ code: 'FLT', kind: 'JOB', description: someName() }])),
    () => ok(server.office.put('/places', [{ code: 'CTS', zone: 'Asia/Tokyo', name: someName() }])),
    () => ok(server.office.put('/contact-categories', [{ id: 'pay', label: someName(), desk: 'Pay', hours: '9-17' }])),
    () => server.putCrew(crew.id, { displayName: someName(), baseAirport: pick(['HND', 'SIN']), password: undefined }),
  ];
  const sendDocument = () => pick(documents)();
  return () =>
    pick([sendRoster, sendRoster, sendRoster, sendFlights, sendFlights, sendStatus, followUp, approve, sendDocument])();
}

test.each([1, 2, 3])('history %i', { timeout: 180_000 }, async (seed) => {
  const random = seededRandom(seed);
  const server = await startTestServer();
  onTestFinished(server.close);
  const crew = await server.addCrew();
  const writeOwn = randomWrites(server, crew, random);
  const writeOthers = randomWrites(server, await server.addCrew(), random);
  const partsSeen = new Set();

  async function syncOnto(held: SyncReply) {
    const reply = await syncSince(crew, held.cursor);
    for (const part of Object.keys(reply)) partsSeen.add(part);
    const next = apply(held, reply);
    expectOneMoment(next);
    expect(apply(next, reply)).toEqual(next);
    return next;
  }

  let eager = await syncSince(crew);
  let occasional = eager;
  for (let round = 0; round < ROUNDS; round += 1) {
    if (random.chance(0.3)) server.clock.advance(random.pick([5, 20, 50]) * HOUR_MS);
    let isWriting = true;
    const writes = Promise.all([writeOwn(), writeOwn(), writeOwn(), writeOthers()]).finally(() => (isWriting = false));
    while (isWriting) {
      eager = await syncOnto(eager);
      expectOneMoment(await syncSince(crew));
    }
    await writes;

    const whole = await syncSince(crew);
    const expectWhole = (held) =>
      expect(trimmed(held, whole.ranges, jstDate(server.clock.now()))).toEqual({
        ...whole,
        flights: byId(whole.flights),
      });
    eager = await syncOnto(eager);
    expectWhole(eager);
    if (random.chance(0.2)) {
      occasional = await syncOnto(occasional);
      expectWhole(occasional);
    }
  }
  expect(partsSeen).toEqual(
    new Set(['cursor', 'me', 'codes', 'places', 'contacts', 'ranges', 'days', 'changes', 'flights']),
  );
});
