import { DAY_MS, MINUTE_MS, toInstant } from '@crewsched/core';
import { DutyDay, Flight } from '@crewsched/core/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { deservesAlert } from '../src/resources/rosters/flights/status-alerts';
import { dayOff, flightDetails, flyingDay, followSync, jst, leg, ok, rosterDesk, startTestServer } from './support';

const DATE = '2027-02-10';
const departing = (lateMin) => jst(DATE, '10:00', lateMin);
const arriving = (lateMin) => jst(DATE, '11:35', lateMin);

let server;
let crew;
let desk;
let flightId;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(jst(DATE, '06:00'));
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  flightId = `F-${crew.id}`;
});

const dayAt = (time = '10:00', fields = {}) =>
  flyingDay(DATE, time, { jobs: [leg(DATE, time, { flightId, ...fields })] });

/** Each is a minute newer than the one before. */
function putStatus(fields, id = flightId) {
  server.clock.advance(MINUTE_MS);
  return server.office.put(`/flights/${id}/status`, { asOf: toInstant(server.clock.now()), ...fields });
}

const shownStatus = async () => (await desk.schedule())[0].jobs[0].status;

describe('a status is news', () => {
  test('it needs no record, reaches the schedule and a sync, and alters nothing else of the day', async () => {
    await desk.send([dayAt()]);
    const [day] = await desk.schedule();
    const nextSync = await followSync(crew);
    const report = await ok(putStatus({ etdUtc: '2027-02-10T10:30+09:00' }));
    expect(report).toEqual({
      asOf: jst(DATE, '06:01'),
      etdUtc: departing(30),
      etaUtc: null,
      atdUtc: null,
      ataUtc: null,
      cancelled: false,
      divertedTo: null,
    });

    const status = { ...report, departureOffsetMin: 540, arrivalOffsetMin: null };
    const days = [{ ...day, jobs: [{ ...day.jobs[0], status }] }];
    expect(DutyDay.array().parse(await desk.schedule())).toEqual(days);
    expect(await nextSync()).toEqual({ ranges: [{ from: DATE, to: DATE }], days });
    for (const again of [days, [dayAt()]]) {
      expect(await desk.send(again)).toEqual({ published: 0, changeId: null, superseded: [] });
    }
  });

  test('it shows on both sides of a pending change, which can still be approved and keeps it', async () => {
    await desk.send([dayAt()]);
    const { changeId } = await desk.send([dayAt('11:00')]);
    await ok(putStatus({ cancelled: true }));
    const cancelled = [{ jobs: [{ status: { cancelled: true } }] }];
    expect(await desk.pending()).toMatchObject([{ id: changeId, before: cancelled, after: cancelled }]);
    await ok(desk.approve(changeId));
    expect(await desk.schedule()).toMatchObject(cancelled);
  });

  test("it leaves the other duty of the date, and the duty's other flights, alone", async () => {
    await desk.send([flyingDay(DATE, '03:00'), dayAt()]);
    const [first] = await desk.schedule();
    await ok(putStatus({ cancelled: true }));
    expect(await desk.schedule()).toEqual([first, expect.objectContaining({ reportUtc: jst(DATE, '09:00') })]);
    expect((await desk.schedule())[1].jobs[0].status.cancelled).toBe(true);
  });

  test.each(['roster record status', 'status roster record', 'record status roster', 'roster status record'])(
    'a diversion reaches the job, the record and the places, sent in the order: %s',
    async (order) => {
      const nextSync = await followSync(crew);
      const sends = {
        roster: () => desk.send([dayAt()]),
        record: () => ok(server.office.put(`/flights/${flightId}`, flightDetails(DATE))),
        status: () => ok(putStatus({ atdUtc: departing(0), etaUtc: arriving(60), divertedTo: 'uhss' })),
      };
      let synced = {};
      for (const name of order.split(' ')) {
        await sends[name]();
        synced = { ...synced, ...(await nextSync()) };
      }
      const status = { divertedTo: 'UUS', departureOffsetMin: 540, arrivalOffsetMin: 660 };
      expect(Flight.parse(await ok(crew.get(`/flights/${flightId}`)))).toMatchObject({ arrAirport: 'CTS', status });
      expect(synced).toMatchObject({
        days: [{ jobs: [{ arrAirport: 'CTS', status }] }],
        flights: [{ status }],
        places: expect.arrayContaining([expect.objectContaining({ code: 'UUS' })]),
      });
    },
  );

  test("a delay across an airport's clock change has the new offset", async () => {
    const date = '2027-03-14';
    await desk.send([{ date, dutyCode: 'INT', jobs: [leg(date, '15:50', { flightId, depAirport: 'JFK' })] }]);
    await ok(putStatus({ etdUtc: jst(date, '16:10') }));
    expect(await desk.schedule({ from: date, to: date })).toMatchObject([
      { jobs: [{ startOffsetMin: -300, status: { departureOffsetMin: -240 } }] },
    ]);
  });

  test('each replaces the last whole, an older one is ignored, and a repeat alters nothing', async () => {
    await desk.send([dayAt()]);
    await ok(putStatus({ etdUtc: departing(30), divertedTo: 'HKD' }));
    const standing = await ok(putStatus({ etaUtc: arriving(5) }));
    expect(await shownStatus()).toMatchObject({ etdUtc: null, etaUtc: arriving(5), divertedTo: null });

    const socket = await crew.connect();
    expect(await ok(putStatus({ asOf: jst(DATE, '06:01'), cancelled: true }))).toEqual(standing);
    expect(await ok(putStatus(await shownStatus()))).toEqual(standing);
    expect(await socket.drain()).toEqual([]);
  });

  test('of many sent at once, beside a roster, the newest stands', async () => {
    const minutes = [3, 9, 1, 7, 5];
    const statuses = minutes.map((min) => ok(putStatus({ asOf: jst(DATE, '05:00', min), etdUtc: departing(min) })));
    await Promise.all([...statuses, desk.send([dayAt()])]);
    expect(await shownStatus()).toMatchObject({ etdUtc: departing(9) });
  });

  test.each([
    ['asOf: must be', { asOf: undefined }],
    ['asOf: is over an hour ahead', { asOf: '2027-02-10T06:00:00Z' }],
    ['etdUtc: must be', { etdUtc: '2027-02-10T10:30' }],
    ['etaUtc: is before etdUtc', { etdUtc: departing(100), etaUtc: arriving(0) }],
    ['ataUtc: is before atdUtc', { atdUtc: departing(100), ataUtc: arriving(0) }],
    ['divertedTo: ZZZ is not a known', { divertedTo: 'ZZZ' }],
    ['"canceled"', { canceled: true }],
  ])('a bad one gets 400 with %s, and stores nothing', async (message, fields) => {
    await desk.send([dayAt()]);
    expect(await putStatus(fields)).toMatchObject({ status: 400, body: { message: expect.stringContaining(message) } });
    expect(await shownStatus()).toBeUndefined();
  });
});

describe('alerts', () => {
  const etd = (lateMin) => ({ etdUtc: departing(lateMin) });
  const airborne = (lateMin) => ({ atdUtc: departing(0), etaUtc: arriving(lateMin) });
  const CANCELLED = { cancelled: true };

  /** For each status, "!" if it alerts and "." if it only reaches open phones. */
  async function alertsFor(statuses) {
    const socket = await crew.connect();
    const marks = {
      [JSON.stringify([{ type: 'alert', alert: { type: 'flight_status', targetId: flightId } }])]: '!',
      [JSON.stringify([{ type: 'roster_updated' }])]: '.',
    };
    let heard = '';
    for (const fields of statuses) {
      await ok(putStatus(fields));
      const frames = JSON.stringify(await socket.drain());
      heard += marks[frames] ?? frames;
    }
    return heard;
  }

  test.each([
    ['14 minutes, then 15', '06:00', [etd(14), etd(15)], '.!'],
    ['15 minutes early', '06:00', [etd(-15)], '!'],
    ['a creeping delay, and a repeat', '06:00', [5, 10, 15, 15, 20, 25, 30].map(etd), '..!...!'],
    ['a delay that is taken back', '06:00', [etd(30), etd(20), {}], '!.!'],
    ['an arrival that follows a delay already told', '06:00', [etd(30), { ...etd(30), etaUtc: arriving(30) }], '!.'],
    ['a cancellation and its reversal', '06:00', [CANCELLED, { ...CANCELLED, ...etd(60) }, {}, {}], '!.!.'],
    ['diversions', '10:30', ['HKD', 'HKD', 'SDJ', null].map((divertedTo) => ({ divertedTo })), '!.!!'],
    ['a later arrival, in flight', '10:30', [airborne(10), airborne(20)], '.!'],
    ['a delay announced after the scheduled time', '10:10', [etd(40)], '!'],
    ['a late actual departure', '10:45', [{ atdUtc: departing(40) }], '.'],
    ['actual times of a flight that is flown', '12:20', [{ atdUtc: departing(40), ataUtc: arriving(40) }], '.'],
    ['an estimate that is long past', '23:00', [etd(40)], '.'],
  ])('%s', async (_name, time, statuses, expected) => {
    await desk.send([dayAt()]);
    server.clock.set(jst(DATE, time));
    expect(await alertsFor(statuses)).toBe(expected);
  });

  test('news over two days ahead alerts with the first status inside them, and none does two days after', async () => {
    server.clock.set(jst('2027-02-08', '09:57'));
    await desk.send([dayAt()]);
    expect(await alertsFor([CANCELLED, CANCELLED, CANCELLED, CANCELLED])).toBe('..!.');
    server.clock.advance(5 * DAY_MS);
    expect(await alertsFor([{}])).toBe('.');
  });

  test('they go to the roster and to pending changes, under the id that each has, and not to old changes', async () => {
    const spelt = (flightNo) => dayAt('10:00', { flightNo, flightId: null });
    const off = dayOff(DATE);
    const people = [
      { sends: [spelt('CS077')], hears: ['CS077-20270210-HND'] },
      { sends: [off, spelt('CS77')], hears: ['CS77-20270210-HND'] },
      { sends: [spelt('CS77'), off], hears: ['CS77-20270210-HND'] },
      { sends: [off, spelt('CS77'), off], hears: [] },
      { sends: [spelt('CS78')], hears: [] },
    ];
    const sockets = [];
    for (const { sends } of people) {
      const person = await server.addCrew();
      for (const day of sends) await rosterDesk(server.office, person).send([day]);
      sockets.push(await person.connect());
    }
    await ok(putStatus(CANCELLED, 'cs0077-20270210-HND'));
    expect(await Promise.all(sockets.map((socket) => socket.drain()))).toEqual(
      people.map(({ hears }) =>
        hears.map((targetId) => ({ type: 'alert', alert: { type: 'flight_status', targetId } })),
      ),
    );
  });

  test('however a delay wanders, crew are never 15 minutes out, and are never woken for less', () => {
    const schedule = { startUtc: departing(0), endUtc: arriving(0) };
    const now = Date.parse(jst('2027-02-09', '12:00'));
    const nothing = {
      asOf: toInstant(now),
      etaUtc: null,
      atdUtc: null,
      ataUtc: null,
      cancelled: false,
      divertedTo: null,
    };
    const property = fc.property(fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 30 }), (moves) => {
      let lateMin = 0;
      let toldMin = 0;
      let alerted;
      for (const move of moves) {
        lateMin += move;
        const report = { ...nothing, ...etd(lateMin) };
        const alerts = deservesAlert(schedule, report, alerted, now);
        expect(alerts).toBe(Math.abs(lateMin - toldMin) >= 15);
        if (!alerts) continue;
        alerted = report;
        toldMin = lateMin;
      }
    });
    fc.assert(property, { seed: 15 });
  });
});
