import { monthRange, rosterContext, totalsFor } from '@crewsched/core';
import { DutyDay } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { FEBRUARY, dutyOn, feb, flightDetails, flyingDay, jst, ok, rosterDesk, startTestServer } from './support';

const NOTHING = { published: 0, changeId: null, superseded: [] };
const tenth = (line, fields?) => dutyOn(feb(10), line, fields);
const MORNING = 'DOM, report 05:30, CS011 HND 06:30 ITM 07:35, CS014 ITM 08:15 HND 09:25, release 09:55';
const NIGHT = 'INT, report 22:35, CS849 HND 24:05 BKK 31:05, release 31:35';

let server;
let crew;
let desk;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-20T03:00:00Z');
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
});

describe('several duties on a date', () => {
  test('they come back in order of start with ids of their own, in whatever order they were sent', async () => {
    expect(await desk.send([tenth(NIGHT), tenth(MORNING)])).toEqual({ ...NOTHING, published: 2 });
    const days = (await desk.schedule()).map((day) => DutyDay.strict().parse(day));
    expect(days.map(({ dutyCode }) => dutyCode)).toEqual(['DOM', 'INT']);
    expect(new Set(days.flatMap((day) => [day.id, ...day.jobs.map(({ id }) => id)])).size).toBe(5);
    expect(await desk.send([tenth(MORNING), tenth(NIGHT)])).toEqual(NOTHING);
    expect(await desk.send(days)).toEqual(NOTHING);
  });

  test('one is added and the other removed, each by a change', async () => {
    await desk.send([tenth(MORNING)]);
    for (const lines of [[MORNING, NIGHT], [NIGHT]]) {
      await ok(desk.approve((await desk.send(lines.map((line) => tenth(line)))).changeId));
      expect(await desk.schedule()).toMatchObject(lines.map((line) => tenth(line)));
    }
  });

  test("a memo for one duty's flight keeps the other duty", async () => {
    await desk.send([tenth(MORNING), tenth(NIGHT)]);
    await ok(server.office.put('/flights/CS849-20270211-HND', flightDetails(feb(11), { memo: 'Storm' })));
    expect((await desk.schedule()).map(({ hasMemo }) => hasMemo)).toEqual([false, true]);
  });

  test('one may start as the other ends', async () => {
    expect(await desk.send([tenth(MORNING), tenth('TRN, SIM HND 09:55 HND 12:00')])).toMatchObject({ published: 2 });
  });
});

test('a report after a taxi across a border is on the clock of the next job, and the pick-up on that of the first', async () => {
  await desk.send([
    tenth('INT, pickup 07:30, TAXI LAS 08:00 PHX 13:00, report 14:00, CS1 PHX 15:00 JFK 20:00, release 20:30'),
  ]);
  expect(await desk.schedule()).toMatchObject([
    { pickupOffsetMin: -480, reportOffsetMin: -420, releaseOffsetMin: -300 },
  ]);
});

describe('content and information', () => {
  const bangkok = (fields = {}) => tenth(NIGHT, { stay: { hotel: 'Riverside' }, ...fields });
  const atAirport = { stay: { hotel: 'Airport Inn', phone: '+66 2 000 0000' } };
  const pickup = { pickupUtc: jst(feb(10), '21:35') };
  beforeEach(() => desk.send([bangkok()]));

  test.each([atAirport, { stay: null }, { note: 'Bring your visa' }])('only %j goes in at once', async (fields) => {
    const socket = await crew.connect();
    expect(await desk.send([bangkok(fields)])).toEqual({ ...NOTHING, published: 1 });
    expect(await desk.schedule()).toMatchObject([{ ...fields, version: 2 }]);
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
  });

  test.each([pickup, { jobs: [{ ...bangkok().jobs[0], place: 'Gate 110' }] }])(
    'only %j is a change',
    async (fields) => {
      const before = await desk.schedule();
      expect(await desk.change((await desk.send([bangkok(fields)])).changeId)).toMatchObject({ after: [fields] });
      expect(await desk.schedule()).toEqual(before);
    },
  );

  test('blank words are none', async () => {
    expect(await desk.send([bangkok({ note: ' ', stay: { hotel: ' Riverside ', phone: '' } })])).toEqual(NOTHING);
  });

  test('a hotel that comes with new content waits for the approval', async () => {
    const { changeId } = await desk.send([bangkok({ ...pickup, ...atAirport })]);
    expect(await desk.schedule()).toMatchObject([{ stay: { hotel: 'Riverside' } }]);
    await ok(desk.approve(changeId));
    expect(await desk.schedule()).toMatchObject([atAirport]);
  });

  test('another hotel for a proposed day reissues the change, with its reason', async () => {
    const first = await desk.send([bangkok(pickup)], { reason: 'Rail strike' });
    const second = await desk.send([bangkok({ ...pickup, ...atAirport })]);
    expect(second).toMatchObject({ published: 0, superseded: [first.changeId] });
    expect(await desk.change(second.changeId)).toMatchObject({ reason: 'Rail strike', after: [atAirport] });
  });

  test('the approved day with another hotel withdraws the change, and the hotel goes in', async () => {
    const { changeId } = await desk.send([bangkok(pickup)]);
    expect(await desk.send([bangkok(atAirport)])).toEqual({ published: 1, changeId: null, superseded: [changeId] });
    expect(await desk.schedule()).toMatchObject([{ ...atAirport, pickupUtc: null }]);
  });

  test("another name for a job's zone is no change, and another clock is", async () => {
    const inZone = (arrTz) => bangkok({ jobs: [{ ...bangkok().jobs[0], arrTz }] });
    expect(await desk.send([inZone('Asia/Jakarta')])).toEqual(NOTHING);
    expect((await desk.send([inZone('Asia/Singapore')])).changeId).not.toBeNull();
  });
});

describe('flights', () => {
  const numbered = (flightNo) => {
    const day = tenth('DOM, CS12 HND 08:00 CTS 09:35');
    return { ...day, jobs: [{ ...day.jobs[0], flightNo }] };
  };

  test.each(['cs12', 'CS 0012', 'ＣＳ０１２'])('%s is CS12, and its details reach the crew', async (flightNo) => {
    await desk.send([numbered('CS12')]);
    expect(await desk.send([numbered(flightNo)])).toEqual(NOTHING);
    const memo = `Sent as ${flightNo}`;
    await ok(
      server.office.put(`/flights/${encodeURIComponent(flightNo)}-20270210-HND`, flightDetails(feb(10), { memo })),
    );
    expect(await desk.schedule()).toMatchObject([{ hasMemo: true }]);
    expect(await ok(crew.get('/flights/CS12-20270210-HND'))).toMatchObject({ memo });
    expect(await ok(crew.get(`/flights?from=${feb(10)}&to=${feb(10)}`))).toMatchObject([{ memo }]);
  });

  test('a return to the ramp gives up the generated id to the leg that goes on, even in the next duty', async () => {
    await desk.send([tenth('DOM, CS053 HND 08:00 HND 08:15'), tenth('DOM, CS053 HND 19:40 CTS 21:15')]);
    expect((await desk.schedule()).map(({ jobs }) => jobs[0].flightId)).toEqual([
      'CS053-20270210-HND-2',
      'CS053-20270210-HND',
    ]);
    expect(await desk.send(await desk.schedule())).toEqual(NOTHING);
  });

  test.each([
    ['DH', undefined, true],
    ['d/h', undefined, true],
    ['便乗', undefined, true],
    ['DH', false, false],
    ['FLT', undefined, false],
  ])('job code %s with deadhead %s is a deadhead: %s', async (jobCode, given, deadhead) => {
    const day = numbered('CS12');
    await desk.send([{ ...day, jobs: [{ ...day.jobs[0], jobCode, deadhead: given }] }]);
    expect(await desk.schedule()).toMatchObject([{ jobs: [{ deadhead }] }]);
  });

  test('a train has its name and no flight', async () => {
    const day = numbered('のぞみ21号');
    await desk.send([{ ...day, jobs: [{ ...day.jobs[0], jobCode: 'RAIL', deadhead: true }] }]);
    expect(await desk.schedule()).toMatchObject([{ jobs: [{ flightNo: 'のぞみ21号', flightId: null }] }]);
  });
});

describe('a transfer to another base', () => {
  const medical = (date) => dutyOn(date, 'MED, report 09:00');
  const formerBases = async () => (await ok(crew.get('/me'))).formerBases;

  test('December keeps its nights away, and its local times', async () => {
    const december = monthRange('2026-12');
    await desk.send([flyingDay('2026-12-01'), medical('2026-12-10'), flyingDay('2026-12-20'), medical(feb(10))]);
    await server.putCrew(crew.id, { baseAirport: 'BKK' });
    const days = await desk.schedule({ from: december.from, to: feb(10) });
    const context = rosterContext([], await ok(crew.get('/me')), await ok(crew.get('/places')));
    expect(totalsFor(december, days, context).nightsAway).toBe(0);
    expect(days.map(({ reportOffsetMin }) => reportOffsetMin)).toEqual([540, 540, 540, 420]);
  });

  test('baseFrom dates it, and can put that date right', async () => {
    await desk.send([flyingDay('2026-12-01')]);
    await server.putCrew(crew.id, { baseAirport: 'ITM' });
    await server.putCrew(crew.id, { baseAirport: 'ITM' });
    expect(await formerBases()).toEqual([{ airport: 'HND', through: '2027-01-19' }]);
    await server.putCrew(crew.id, { baseAirport: 'ITM', baseFrom: '2027-01-01' });
    await server.putCrew(crew.id, { baseAirport: 'FUK', baseFrom: '2027-04-01' });
    expect(await formerBases()).toEqual([
      { airport: 'HND', through: '2026-12-31' },
      { airport: 'ITM', through: '2027-03-31' },
    ]);
  });

  test('a base that is put right before any roster leaves no trace', async () => {
    await server.putCrew(crew.id, { baseAirport: 'ITM' });
    expect(await formerBases()).toEqual([]);
  });
});

test.each([
  ['days[2027-02-10#2].reportUtc: overlaps days[2027-02-10]', [MORNING, 'TRN, report 09:54']],
  ['days[2027-02-10].reportUtc: overlaps days[2027-02-10#2]', [MORNING, 'SBY, HSB HND 03:00 HND 06:00']],
  ['days[2027-02-10#2].jobs: overlaps', [MORNING, 'DOM, HSB HND 09:00 HND 10:00, report 12:00']],
  ['days[2027-02-10#2].reportUtc: overlaps', ['MED, report 09:00', 'MTG, report 09:00']],
  ['days[2027-02-10].date: appears twice', [MORNING, 'OFF']],
  ['days[2027-02-10].date: has over 8 duties', Array.from({ length: 9 }, (_, hour) => `MTG, report 0${hour}:00`)],
  ['days[2027-02-10#2].jobs[0].arrAirport: ZZZ', [MORNING, 'DOM, CS1 HND 20:00 ZZZ 21:00']],
  ['days[2027-02-10#2].jobs[0].arrAirport: must be', [MORNING, 'DOM, CS1 HND 20:00 ? 21:00']],
  ['days[2027-02-10].pickupUtc: is after reportUtc', [`${MORNING}, pickup 05:31`]],
  ['days[2027-02-10].pickupUtc: is after every job', ['TRN, pickup 10:01, SIM HND 10:00 HND 12:00']],
  ['days[2027-02-10].pickupUtc: is over 12 hours before', [`${NIGHT}, pickup 09:35`]],
  ['days[2027-02-10].pickupUtc: needs a report or a job', ['OFF, pickup 09:00']],
])('400 for %s, and nothing is stored', async (message, lines) => {
  const { status, body } = await desk.trySend([flyingDay(feb(9)), ...lines.map((line) => tenth(line))], FEBRUARY);
  expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
  expect(await desk.schedule()).toEqual([]);
});
