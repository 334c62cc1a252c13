import { datesIn, monthRange } from '@crewsched/core';
import { DutyDay, RosterPreview, ScheduleChange } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { FEBRUARY, dayOff, feb, flyingDay, flyingMonth, jst, leg, ok, rosterDesk, startTestServer } from './support';

const MARCH = monthRange('2027-03');
const NOTHING = { published: 0, changeId: null, superseded: [] };

const febDays = (first, last, time, fields) =>
  datesIn({ from: feb(first), to: feb(last) }).map((date) => flyingDay(date, time, fields));
const departures = (days) => days.map((day) => [day.date, day.jobs[0]?.startUtc]);
const on = (days, date) => days.find((day) => day.date === date);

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

describe('with February published', () => {
  beforeEach(async () => {
    expect(await desk.send(flyingMonth('2027-02'))).toEqual({ ...NOTHING, published: 28 });
  });

  test('February again, with its jobs in another order, does nothing', async () => {
    const etag = await desk.etag();
    const socket = await crew.connect();
    const again = flyingMonth('2027-02').map((day) => ({ ...day, id: 'x', version: 9, jobs: day.jobs.toReversed() }));
    expect(await desk.send(again)).toEqual(NOTHING);
    expect(await desk.etag()).toBe(etag);
    expect(await socket.drain()).toEqual([]);
  });

  test('the same instants written with an offset are the same content', async () => {
    const day = flyingDay(feb(10), '10:00', { reportUtc: '2027-02-10T09:00+09:00' });
    expect(await desk.send([day])).toEqual(NOTHING);
  });

  test('what the schedule returns can be sent back unchanged', async () => {
    expect(await desk.send(await desk.schedule())).toEqual(NOTHING);
  });

  test('March is published with no change, and alerts the person', async () => {
    const socket = await crew.connect();
    expect(await desk.send(flyingMonth('2027-03'))).toEqual({ ...NOTHING, published: 31 });
    expect(await desk.schedule(MARCH)).toHaveLength(31);
    expect(await socket.drain()).toEqual([{ type: 'alert', alert: { type: 'schedule_change', targetId: null } }]);
    expect(await ok(crew.get('/me'))).toMatchObject({ publishedRanges: [{ from: FEBRUARY.from, to: MARCH.to }] });
  });

  test('a change waits for approval, and then replaces the day', async () => {
    const before = await desk.schedule();
    const socket = await crew.connect();
    const details = { desk: 'Scheduling', reason: 'Aircraft swap', respondBy: '2027-02-08T18:00:00+09:00' };
    const { changeId } = await desk.send([flyingDay(feb(10), '08:30')], details);
    expect((await socket.next('alert')).alert).toEqual({ type: 'schedule_change', targetId: changeId });
    expect(await desk.schedule()).toEqual(before);

    const change = ScheduleChange.parse(await desk.change(changeId));
    expect(change).toMatchObject({
      ...details,
      respondBy: '2027-02-08T09:00:00Z',
      userId: crew.id,
      issuedBy: 'Sato',
      issuedAt: '2027-01-20T03:00:00Z',
      status: 'PENDING',
      before: [on(before, feb(10))],
      after: [{ reportUtc: '2027-02-09T22:30:00Z', version: 2 }],
    });
    await ok(desk.approve(changeId));
    expect(await desk.schedule()).toEqual(before.with(9, change.after[0]));
  });

  test("a new 10th-12th and then a new 12th-14th leave one change, holding the first's 10th and 11th", async () => {
    const first = await desk.send(febDays(10, 12, '08:00'), { respondBy: '2027-02-05T00:00:00Z', desk: 'Ops' });
    const second = await desk.send(febDays(12, 14, '12:00'), { respondBy: '2027-02-07T00:00:00Z' });
    expect(second.superseded).toEqual([first.changeId]);
    expect(await desk.change(first.changeId)).toMatchObject({ status: 'SUPERSEDED', supersededBy: second.changeId });

    const [change, ...others] = await desk.pending();
    expect(others).toEqual([]);
    expect(change).toMatchObject({
      fromDate: feb(10),
      toDate: feb(14),
      respondBy: '2027-02-05T00:00:00Z',
      desk: 'Ops',
    });
    expect(departures(change.before)).toEqual(departures(febDays(10, 14)));
    expect(departures(change.after)).toEqual(departures([...febDays(10, 11, '08:00'), ...febDays(12, 14, '12:00')]));
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('a new 10th and a new 20th are two changes, approved in the order %i, %i', async (...order) => {
    const days = [flyingDay(feb(10), '08:00'), flyingDay(feb(20), '12:00')];
    const outcomes = [await desk.send([days[0]]), await desk.send([days[1]])];
    expect(await desk.pending()).toHaveLength(2);
    for (const index of order) await ok(desk.approve(outcomes[index].changeId));
    expect(departures(await desk.schedule())).toEqual(
      departures(flyingMonth('2027-02').with(9, days[0]).with(19, days[1])),
    );
  });

  test('a new 10th and then the original 10th withdraw the change', async () => {
    const { changeId } = await desk.send([flyingDay(feb(10), '08:00')]);
    const socket = await crew.connect();
    expect(await desk.send([flyingDay(feb(10))])).toEqual({ ...NOTHING, superseded: [changeId] });
    expect(await desk.change(changeId)).toMatchObject({ status: 'SUPERSEDED', supersededBy: null });
    expect(await desk.pending()).toEqual([]);
    expect(await socket.drain()).toEqual([{ type: 'alert', alert: { type: 'schedule_change', targetId: changeId } }]);
  });

  test('sending a pending change again does nothing', async () => {
    await desk.send([flyingDay(feb(10), '08:00')]);
    expect(await desk.send(flyingMonth('2027-02').with(9, flyingDay(feb(10), '08:00')))).toEqual(NOTHING);
  });

  test('taking back one end of a change shrinks it, and keeps its reason', async () => {
    await desk.send(febDays(10, 12, '08:00'), { reason: 'Snow' });
    const { changeId } = await desk.send([flyingDay(feb(10))]);
    expect(await desk.change(changeId)).toMatchObject({ fromDate: feb(11), toDate: feb(12), reason: 'Snow' });
  });

  test('an older reason is not shown beside new days', async () => {
    await desk.send(febDays(10, 12, '08:00'), { reason: 'Snow' });
    expect(await desk.change((await desk.send(febDays(12, 13, '12:00'))).changeId)).toMatchObject({ reason: null });
  });

  test('a change that reaches over a pending one takes it in', async () => {
    const inner = await desk.send([flyingDay(feb(15), '08:00')]);
    const days = flyingMonth('2027-02')
      .with(9, dayOff(feb(10)))
      .with(14, flyingDay(feb(15), '08:00'))
      .with(19, dayOff(feb(20)));
    const { changeId, superseded } = await desk.send(days);
    expect(superseded).toEqual([inner.changeId]);
    expect(departures((await desk.change(changeId)).after)).toEqual(departures(days.slice(9, 20)));
  });

  test('a day missing from the range is removed on approval', async () => {
    const { changeId } = await desk.send([], { from: feb(10), to: feb(10) });
    expect(await desk.change(changeId)).toMatchObject({ before: [{ date: feb(10) }], after: [] });
    await ok(desk.approve(changeId));
    expect(on(await desk.schedule(), feb(10))).toBeUndefined();
  });

  test('a corrected 11th reissues the change around it, and approval keeps the correction', async () => {
    const first = await desk.send(febDays(10, 14, '08:00'));
    server.clock.set(jst(feb(13), '06:00'));
    const second = await desk.send([flyingDay(feb(11), '10:20')]);
    expect(second).toMatchObject({ published: 1, superseded: [first.changeId] });
    const corrected = on(await desk.schedule(), feb(11));
    expect(corrected).toMatchObject({ reportUtc: jst(feb(11), '09:20'), version: 2 });

    await ok(desk.approve(second.changeId));
    const days = await desk.schedule({ from: feb(10), to: feb(14) });
    expect(departures(days)).toEqual(departures(febDays(10, 14, '08:00').with(1, corrected)));
  });

  test('a correction alone updates open apps and raises no alert', async () => {
    server.clock.set(jst(feb(13), '06:00'));
    const socket = await crew.connect();
    expect(await desk.send([], { from: feb(11), to: feb(11) })).toEqual({ ...NOTHING, published: 1 });
    expect(await socket.drain()).toEqual([{ type: 'roster_updated' }]);
    expect(on(await desk.schedule(), feb(11))).toBeUndefined();
  });

  test.each([
    ['is today, with every time past', jst(feb(10), '23:59'), flyingDay(feb(10), '10:20')],
    ['is yesterday, and would still be under way', jst(feb(11), '01:00'), flyingDay(feb(10), '22:00')],
  ])('a day that %s is not over, so it needs approval', async (_name, now, day) => {
    server.clock.set(now);
    expect(await desk.send([day])).toEqual({ ...NOTHING, changeId: expect.any(String) });
  });

  test('cutting short a duty that is still under way needs approval', async () => {
    await ok(desk.approve((await desk.send([flyingDay(feb(10), '22:00')])).changeId));
    server.clock.set(jst(feb(11), '01:00'));
    expect(await desk.send([flyingDay(feb(10))])).toEqual({ ...NOTHING, changeId: expect.any(String) });
  });

  test('a dry run gives the outcome and the days, and stores nothing', async () => {
    const old = await desk.send([flyingDay(feb(27), '08:00')]);
    server.clock.set(jst(feb(27), '05:00'));
    const etag = await desk.etag();
    const socket = await crew.connect();
    const days = [flyingDay(feb(26), '10:20'), flyingDay(feb(27), '12:00'), flyingDay(feb(28)), dayOff(MARCH.from)];

    const preview = RosterPreview.parse(await desk.preview(days));
    expect(preview).toMatchObject({
      published: 2,
      superseded: [old.changeId],
      publishedDays: [{ date: MARCH.from }],
      corrections: [{ before: { reportUtc: jst(feb(26), '09:00') }, after: { reportUtc: jst(feb(26), '09:20') } }],
    });
    expect([await desk.etag(), await socket.drain()]).toEqual([etag, []]);
    expect(await desk.change((await desk.send(days)).changeId)).toMatchObject(preview.change);
  });

  test('a misspelt dry run is refused, not run for real', async () => {
    const body = { from: feb(10), to: feb(10), days: [], issuedBy: 'Sato' };
    expect((await server.office.put(`/crew/${crew.id}/roster?dryrun=true`, body)).status).toBe(400);
    expect(await desk.pending()).toEqual([]);
  });
});

describe('with a trip from the 10th to the 13th', () => {
  const trip = (first, last, time) => febDays(first, last, time, { tripId: 'T1' });
  beforeEach(() => desk.send(trip(10, 13), FEBRUARY));

  test('a new 11th is a change for the 11th, and approval leaves the other days alone', async () => {
    const before = await desk.schedule();
    const { changeId } = await desk.send(trip(11, 11, '08:00'));
    const change = await ok(desk.approve(changeId));
    expect(change).toMatchObject({ fromDate: feb(11), toDate: feb(11) });
    expect(await desk.schedule()).toEqual(before.with(1, change.after[0]));
  });

  test('a new 10th and then a new 11th make one change for both', async () => {
    const first = await desk.send(trip(10, 10, '08:00'));
    expect((await desk.send(trip(11, 11, '08:00'))).superseded).toEqual([first.changeId]);
    expect(await desk.pending()).toMatchObject([{ fromDate: feb(10), toDate: feb(11) }]);
  });

  test('cancelling it in two sends makes one change', async () => {
    await desk.send([dayOff(feb(10)), dayOff(feb(11))]);
    await desk.send([dayOff(feb(12)), dayOff(feb(13))]);
    expect(await desk.pending()).toMatchObject([{ fromDate: feb(10), toDate: feb(13) }]);
  });

  test('a duty on a published date that was blank is a change', async () => {
    const { changeId, published } = await desk.send([flyingDay(feb(20))]);
    expect(published).toBe(0);
    expect(await desk.change(changeId)).toMatchObject({ before: [], after: [{ date: feb(20), version: 1 }] });
  });
});

describe('at the end of what is published', () => {
  const lateFlight = (date, time) => ({ date, dutyCode: 'INT', jobs: [leg(date, time, { flightNo: 'CS106' })] });
  const tripDay = (date, time) => flyingDay(date, time, { tripId: 'T9' });

  test('a flight delayed onto a new date joins the change, so it never shows twice', async () => {
    await desk.send([lateFlight(feb(28), '23:30')]);
    const outcome = await desk.send([dayOff(feb(28)), lateFlight('2027-03-01', '00:40'), dayOff('2027-03-02')]);
    expect(outcome.published).toBe(1);
    expect(await desk.schedule(MARCH)).toMatchObject([{ date: '2027-03-02' }]);
    expect(await desk.change(outcome.changeId)).toMatchObject({ fromDate: feb(28), toDate: '2027-03-01' });
  });

  test('it also joins a change that an earlier send made', async () => {
    await desk.send([lateFlight(feb(28), '23:30')]);
    const first = await desk.send([dayOff(feb(28))]);
    expect(await desk.send([lateFlight('2027-03-01', '00:40')])).toMatchObject({
      published: 0,
      superseded: [first.changeId],
    });
    expect(await desk.pending()).toMatchObject([{ fromDate: feb(28), toDate: '2027-03-01' }]);
  });

  test("the next day's flight of the same number is another flight", async () => {
    await desk.send([lateFlight(feb(28), '23:30')]);
    const { changeId, published } = await desk.send([dayOff(feb(28)), lateFlight('2027-03-01', '23:30')]);
    expect([published, (await desk.change(changeId)).toDate]).toEqual([1, feb(28)]);
  });

  test('the rest of a changed trip joins the change', async () => {
    await desk.send([dayOff(feb(28))]);
    const { changeId, published } = await desk.send([feb(28), '2027-03-01', '2027-03-02'].map((date) => tripDay(date)));
    expect([published, (await desk.change(changeId)).toDate]).toEqual([0, '2027-03-02']);
  });

  test('the rest of an unchanged trip goes straight in', async () => {
    await desk.send([tripDay(feb(28))]);
    expect(await desk.send([tripDay('2027-03-01')])).toEqual({ ...NOTHING, published: 1 });
  });

  test('filling a gap inside a pending range reissues the change, so approval cannot erase the new day', async () => {
    await desk.send([tripDay(feb(10))]);
    await desk.send([tripDay(feb(14))]);
    expect((await ok(crew.get('/me'))).publishedRanges).toHaveLength(2);
    await desk.send([tripDay(feb(10), '08:00')]);
    const wide = await desk.send([tripDay(feb(14), '08:00')]);

    const { changeId, superseded } = await desk.send([dayOff(feb(12))]);
    expect(superseded).toEqual([wide.changeId]);
    await ok(desk.approve(changeId));
    expect((await desk.schedule()).map(({ date }) => date)).toEqual([feb(10), feb(12), feb(14)]);
  });
});

describe('what the server fills in', () => {
  test('ids, zones, offsets, and a flight id by the local date of departure', async () => {
    const job = { jobCode: 'FLT', flightNo: 'CS105', depAirport: 'lax', arrAirport: 'HND' };
    const times = { startUtc: '2027-07-24T23:50-07:00', endUtc: '2027-07-25T18:30:00.000Z' };
    const edges = { reportUtc: '2027-07-25T05:20:00Z', releaseUtc: '2027-07-25T19:00:00Z' };
    await desk.send([{ date: '2027-07-25', dutyCode: 'INT', ...edges, jobs: [{ ...job, ...times }] }]);
    expect(DutyDay.parse((await desk.schedule(monthRange('2027-07')))[0])).toMatchObject({
      userId: crew.id,
      version: 1,
      hasMemo: false,
      reportOffsetMin: -420,
      releaseOffsetMin: 540,
      jobs: [
        {
          flightId: 'CS105-20270724-LAX',
          startUtc: '2027-07-25T06:50:00Z',
          endUtc: '2027-07-25T18:30:00Z',
          depTz: 'America/Los_Angeles',
          arrTz: 'Asia/Tokyo',
          startOffsetMin: -420,
          endOffsetMin: 540,
        },
      ],
    });
  });

  test.each([
    ['DEL', '2027-02-10', '2027-02-10T12:00:00Z', 330],
    ['JFK', '2027-03-14', '2027-03-14T06:59:00Z', -300],
    ['JFK', '2027-03-14', '2027-03-14T07:00:00Z', -240],
    ['YVR', '2027-01-16', '2027-01-15T17:00:00Z', -420],
    ['LHR', '2027-02-10', '2027-02-10T12:00:00Z', 0],
    ['KKM', '2027-02-10', '2027-02-10T12:00:00Z', 420],
  ])('the offset at %s on %s at %s is %i', async (depAirport, date, startUtc, offset) => {
    await desk.send([{ date, dutyCode: 'SBY', jobs: [{ jobCode: 'SBY', depAirport, startUtc, endUtc: startUtc }] }]);
    expect(await desk.schedule({ from: date, to: date })).toMatchObject([
      { reportUtc: null, releaseUtc: null, jobs: [{ arrAirport: depAirport, flightId: null, startOffsetMin: offset }] },
    ]);
  });

  test("a report with no job is at the base's local time, and follows a move to another base", async () => {
    await desk.send([{ date: feb(10), dutyCode: 'MED', reportUtc: jst(feb(10), '18:00'), jobs: [] }]);
    const before = await desk.schedule();
    const etag = await desk.etag();
    await server.putCrew(crew.id, { baseAirport: 'BKK' });
    expect([before, await desk.schedule()]).toMatchObject([[{ reportOffsetMin: 540 }], [{ reportOffsetMin: 420 }]]);
    expect(await desk.etag()).not.toBe(etag);
  });

  test('a zone that is given stands in for an airport that the server does not know', async () => {
    await desk.send([
      { date: feb(10), dutyCode: 'DOM', jobs: [leg(feb(10), '10:00', { arrAirport: 'ZZZ', arrTz: 'asia/kathmandu' })] },
    ]);
    expect((await desk.schedule())[0].jobs[0]).toMatchObject({ arrTz: 'Asia/Kathmandu', endOffsetMin: 345 });
  });
});

describe('a bad roster gets 400, naming the day and field, and stores nothing', () => {
  const withJob = (fields) => flyingDay(feb(11), '10:00', { jobs: [leg(feb(11), '10:00', fields)] });
  test.each([
    ['days[2027-03-01].date: is outside', flyingDay('2027-03-01')],
    ['days[2027-02-10].date: appears twice', dayOff(feb(10))],
    ['days[2027-02-11].jobs[0].endUtc: is before', withJob({ endUtc: jst(feb(11), '09:59') })],
    ['days[2027-02-11].jobs[0].arrAirport: ZZZ', withJob({ arrAirport: 'ZZZ' })],
    ['days[2027-02-11].jobs[0].depTz: Mars/Olympus', withJob({ depTz: 'Mars/Olympus' })],
    ['days[2027-02-11].jobs[0].depTz: constructor', withJob({ depTz: 'constructor' })],
    ['days[2027-02-11].jobs[0].startUtc: must be', withJob({ startUtc: '2027-02-11T01:00:00' })],
    ['days[2027-02-11].jobs[0].jobCode: holds', withJob({ jobCode: 'F\0' })],
    ['days[2027-02-11].releaseUtc: is before', flyingDay(feb(11), '10:00', { releaseUtc: jst(feb(11), '08:00') })],
    [
      'days[2027-02-11].date: must be the JST date of reportUtc, which is 2027-02-12',
      { ...flyingDay(feb(12)), date: feb(11) },
    ],
    ['days[2027-02-11].dutyCode', { date: feb(11), jobs: [] }],
    ['days[1].date: must be a date', dayOff('2027-02-30')],
  ])('%s', async (message, day) => {
    const { status, body } = await desk.trySend([flyingDay(feb(10)), day], FEBRUARY);
    expect([status, body]).toEqual([400, { code: 'INVALID_REQUEST', message: expect.stringContaining(message) }]);
    expect(await desk.schedule()).toEqual([]);
    expect((await ok(crew.get('/me'))).publishedThrough).toBeNull();
  });
});

test.each([
  ['2028-01-01', '2028-12-31', 200],
  ['2028-01-01', '2029-01-01', 400],
  ['2028-01-02', '2028-01-01', 400],
])('sending or reading %s to %s gets %i', async (from, to, status) => {
  expect((await desk.trySend([], { from, to })).status).toBe(status);
  expect((await crew.get(`/schedule?from=${from}&to=${to}`)).status).toBe(status);
  expect((await crew.get(`/flights?from=${from}&to=${to}`)).status).toBe(status);
});

test('a roster for an unknown account gets 404', async () => {
  expect((await rosterDesk(server.office, { id: 'nobody' }).trySend([dayOff(feb(1))])).status).toBe(404);
});
