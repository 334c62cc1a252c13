import { Flight } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { dayOff, flightDetails, flyingDay, leg, ok, rosterDesk, startTestServer } from './support';

const DATE = '2027-02-10';

let server;
let crew;
let desk;
let flightId;
let day;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  flightId = `便/${crew.id}`;
  day = flyingDay(DATE, '10:00', { jobs: [leg(DATE, '10:00', { flightId })] });
});

const path = () => `/flights/${encodeURIComponent(flightId)}`;
const putFlight = (fields) => server.office.put(path(), flightDetails(DATE, fields));
const listed = async () => (await ok(crew.get(`/flights?from=${DATE}&to=${DATE}`))).map(({ id }) => id);

test('crew read the details of a flight on their roster, and nobody else does', async () => {
  const details = {
    arrAirport: 'DEL',
    crew: [{ name: '田中 太郎', position: 'CAP', qualifications: ['CAT III'] }],
    jumpSeat: [{ name: 'Ito', affiliation: 'Dispatch' }],
    links: [{ label: 'Charts', url: 'https://example.com/charts' }],
    plannedLandings: 4,
    maxLandings: 4,
  };
  await desk.send([day]);
  expect((await crew.get(path())).status).toBe(404);
  await ok(putFlight(details));
  expect(Flight.parse(await ok(crew.get(path())))).toMatchObject({ ...details, stdOffsetMin: 540, staOffsetMin: 330 });
  expect(await listed()).toEqual([flightId]);
  expect(await ok(crew.get('/flights?from=2027-02-11&to=2027-02-28'))).toEqual([]);
  expect((await (await server.addCrew()).get(path())).status).toBe(404);
});

test('a new or altered memo alerts, and nothing else about a flight does', async () => {
  await desk.send([day]);
  const socket = await crew.connect();
  const memoAlert = { type: 'alert', alert: { type: 'flight_memo', targetId: flightId } };
  const updated = { type: 'roster_updated' };
  for (const [fields, frame, hasMemo] of [
    [{}, updated, false],
    [{ memo: 'Wheelchair' }, memoAlert, true],
    [{ memo: 'Wheelchair' }, undefined, true],
    [{ memo: 'Wheelchair', maxLandings: 5 }, updated, true],
    [{ memo: 'Two wheelchairs' }, memoAlert, true],
    [{ memo: ' ' }, updated, false],
  ]) {
    const etag = await desk.etag();
    await ok(putFlight(fields));
    expect(frame ? await socket.next(frame.type) : undefined).toEqual(frame);
    expect(await socket.drain()).toEqual([]);
    expect(await desk.schedule()).toMatchObject([{ hasMemo, version: 1 }]);
    expect((await desk.etag()) !== etag).toBe(frame !== undefined);
  }
  expect(await desk.pending()).toEqual([]);
});

test('a memo on a proposed flight alerts, and is marked once the change is approved', async () => {
  await desk.send([dayOff(DATE)]);
  const { changeId } = await desk.send([day]);
  const socket = await crew.connect();
  await ok(putFlight({ memo: 'VIP' }));
  await socket.next('alert');
  expect(await listed()).toEqual([flightId]);
  await ok(desk.approve(changeId));
  expect(await desk.schedule()).toMatchObject([{ hasMemo: true }]);
});

test('a flight that has left the roster still opens from the change, and alerts no more', async () => {
  await desk.send([day]);
  await ok(desk.approve((await desk.send([dayOff(DATE)])).changeId));
  const socket = await crew.connect();
  await ok(putFlight({ memo: 'VIP' }));
  expect([(await crew.get(path())).status, await listed(), await socket.drain()]).toEqual([200, [], []]);
});

test('a memo and a roster that arrive together never miss each other', async () => {
  for (let date = 10; date < 28; date += 1) {
    flightId = `${crew.id}-${date}`;
    const jobs = [leg(`2027-02-${date}`, '10:00', { flightId })];
    await Promise.all([ok(putFlight({ memo: 'VIP' })), desk.send([flyingDay(`2027-02-${date}`, '10:00', { jobs })])]);
  }
  expect((await desk.schedule()).map(({ hasMemo }) => hasMemo)).toEqual(Array(18).fill(true));
});

test.each([
  ['staUtc', { staUtc: '2027-02-09T00:00:00Z' }],
  ['depAirport', { depAirport: 'ZZZ' }],
  ['links[0].url', { links: [{ label: 'x', url: 'javascript:alert(1)' }] }],
])('a bad %s gets 400', async (field, fields) => {
  expect(await putFlight(fields)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(`${field}:`) },
  });
});
