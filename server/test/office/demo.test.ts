import {
  DAY_MS,
  addDays,
  addMonths,
  datesIn,
  jstDate,
  minutesBetween,
  monthOf,
  monthRange,
  withChanges,
  type DutyDay,
  type ScheduleChange,
} from '@crewsched/core';
import { fileTypeFromBuffer } from 'file-type';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEMO_CODES } from '../../src/commands/demo/codes';
import { startDemo } from '../../src/commands/demo/demo';
import { flightsOf } from '../../src/commands/demo/flights';
import { generateDays } from '../../src/commands/demo/generate';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../src/commands/demo/people';
import { firstRoster } from '../../src/commands/demo/seed';
import { FIRST_CHANGED_DAY, delayed, sendDemoEvent } from '../../src/commands/demo/send';
import { connectOffice, readSentRoster } from '../../src/commands/office/client';
import { createClient, createClock, jst, ok, rosterDesk, startTestServer, syncSince } from '../support';
import { expectFlyable, routeOf, signIn, type Demo } from './demo-support';
import { crewsched } from './support';

const START_DATES = [
  ...Array.from({ length: 24 }, (_, months) => Object.values(monthRange(addMonths('2027-01', months)))).flat(),
  ...datesIn({ from: '2028-02-02', to: '2028-02-28' }),
];

describe.each(DEMO_PEOPLE)("whichever day the demo starts, $displayName's roster", (person) => {
  const rosters = START_DATES.map((today) => firstRoster(person, today));

  test('can be flown, and its codes are defined', () => {
    const defined = new Set(DEMO_CODES.map(({ kind, code }) => kind + code));
    for (const { days } of rosters) {
      expectFlyable(days);
      const used = days.flatMap(({ dutyCode, jobs }) => [`DUTY${dutyCode}`, ...jobs.map((job) => `JOB${job.jobCode}`)]);
      expect(used.filter((code) => !defined.has(code))).toEqual([]);
    }
  });

  test('gives training a venue and a note', () => {
    for (const { days } of rosters) {
      const training = days.filter(({ dutyCode }) => dutyCode === 'TRN');
      expect(training).not.toEqual([]);
      expect(training.filter(({ note, jobs }) => !note || jobs.some((job) => !job.place))).toEqual([]);
    }
  });

  test('ends on a trip whose return is not published', () => {
    for (const { days, to } of rosters) {
      expect(days.at(-1)).toMatchObject({ tripId: expect.any(String), stay: { hotel: expect.any(String) } });
      expect(datesIn({ from: addDays(to, -2), to })).toContain(days.at(-1)?.date);
    }
  });
});

test.each(['cabin', 'pilot'] as const)('a generated %s roster cuts no trip, wherever its range ends', (kind) => {
  for (const [seed, to] of datesIn({ from: '2028-02-20', to: '2028-05-31' }).entries()) {
    const days = generateDays(kind, { from: '2028-02-01', to }, seed);
    expectFlyable(days);
    expect(days.flatMap(({ jobs }) => jobs).findLast((job) => job.flightNo)?.arrAirport).toBe('HND');
    expect(days.filter(({ date, releaseUtc }) => (releaseUtc ? jstDate(releaseUtc) : date) > to)).toEqual([]);
  }
});

describe.each([
  ['the last minute of a year', '2027-12-31T23:59:00+09:00'],
  ['the first minute of a leap day', '2028-02-29T00:00:00+09:00'],
  ["the week of America's clock change", '2027-03-11T12:00:00+09:00'],
  ['the day before a short month', '2027-01-31T05:17:23.456+09:00'],
  ['the month after the diversion', '2027-05-04T08:59:59+09:00'],
])('started in %s', (_, instant) => {
  const now = Date.parse(instant);
  const today = jstDate(now);
  const range = `from=${addDays(today, -14)}&to=${addDays(today, 55)}`;
  let demo: Demo;
  let seededDays: DutyDay[];
  let seededChanges: ScheduleChange[];
  const seededChangeOn = (date: string) => seededChanges.find(({ fromDate }) => fromDate === date)!;

  beforeAll(async () => {
    demo = await startDemo({ port: 0, now: () => now });
    const attendant = await signIn(demo);
    seededDays = await ok(attendant.get(`/schedule?${range}`));
    seededChanges = await ok(attendant.get('/changes'));
  });
  afterAll(() => demo.close());

  test('today has two duties', () => {
    expect(seededDays.filter(({ date }) => date === today).map(routeOf)).toEqual([
      'FLT HND-ITM, FLT ITM-HND',
      'FLT HND-KIX',
    ]);
  });

  test.each([
    [-5, 'APPROVED'],
    [2, 'PENDING'],
  ])('day %i has a call-out that is %s', (day, status) => {
    const date = addDays(today, day);
    expect(seededChangeOn(date)).toMatchObject({
      status,
      before: [{ reportUtc: null, jobs: [{ jobCode: 'HSB', endUtc: jst(date, '17:00') }] }],
      after: [
        {
          reportUtc: jst(date, '12:00'),
          jobs: [{ jobCode: 'HSB', endUtc: jst(date, '10:00') }, { flightNo: 'CS061' }, { flightNo: 'CS068' }],
        },
      ],
    });
  });

  test('a diversion was issued in flight, with a night away and a deadhead home', () => {
    const date = addDays(today, -4);
    const { before, after, issuedAt } = seededChangeOn(date);
    expect(issuedAt).toBe(jst(date, '18:00'));
    expect(before.map(routeOf)).toEqual(['FLT HND-CTS, FLT CTS-HND, FLT HND-HIJ, FLT HIJ-HND', 'MTG HND-HND']);
    expect(after.map(routeOf)).toEqual(['FLT HND-CTS, FLT CTS-HND, FLT HND-FUK', 'DH FUK-HND']);
    expect(after[0]).toMatchObject({ note: expect.any(String), stay: { address: expect.stringContaining('Fukuoka') } });
  });

  test("last week's flights have actual times, and of those to come only the next has news", () => {
    const flights = seededDays
      .filter(({ date }) => date > addDays(today, -7))
      .flatMap(({ jobs }) => jobs.filter((job) => job.flightId));
    const flown = flights.filter(({ endUtc }) => jstDate(endUtc) < today);
    expect(new Set(flown.map(({ status }) => typeof status?.ataUtc))).toEqual(new Set(['string']));
    const [next, ...later] = flights.filter(({ startUtc }) => Date.parse(startUtc) > now);
    expect(minutesBetween(next.startUtc, next.status.etdUtc)).toBe(20);
    expect(later.filter(({ status }) => status)).toEqual([]);
  });

  test('the roster can be flown with no pending change approved, or with any one', () => {
    expectFlyable(seededDays);
    for (const change of seededChanges.filter(({ status }) => status === 'PENDING')) {
      expectFlyable(withChanges(seededDays, [change]));
    }
  });

  test.each([0, 1])('person %i has history, changes of every kind and flight details', async (index) => {
    const crew = await signIn(demo, index);
    expect(await ok(crew.get('/me'))).toMatchObject({
      publishedFrom: monthRange(addMonths(monthOf(today), -24)).from,
      publishedThrough: monthRange(addMonths(monthOf(today), 2)).to,
    });
    const changes: { id: string; status: string; fromDate: string }[] = await ok(crew.get('/changes'));
    expect(new Set(changes.map(({ status }) => status))).toEqual(new Set(['PENDING', 'APPROVED', 'SUPERSEDED']));
    for (const { id, fromDate } of changes.filter(({ status }) => status === 'PENDING')) {
      expect(fromDate > today).toBe(true);
      await ok(crew.post(`/changes/${id}/approve`, { password: DEMO_PASSWORD }));
    }

    const days: DutyDay[] = await ok(crew.get(`/schedule?${range}`));
    expectFlyable(days);
    expect(days.find(({ date }) => date === today)).toMatchObject({ hasMemo: true });
    const flights: { id: string; stdUtc: string }[] = await ok(crew.get(`/flights?${range}`));
    expect(flights.map(({ id, stdUtc }) => [id, stdUtc])).toEqual(
      days.flatMap(({ jobs }) => jobs.filter((job) => job.flightId).map((job) => [job.flightId, job.startUtc])),
    );
  });
});

test("demo-send change keeps a date's other duty and its hotel, and moves a pick-up with its report", async () => {
  const now = Date.parse('2027-02-08T04:00:00+09:00');
  const demo = await startDemo({ port: 0, now: () => now });
  onTestFinished(demo.close);
  const office = connectOffice(demo.url, demo.officeKey);
  const readDuties = () => readSentRoster(office, 'C1001', { from: '2027-02-08', to: '2027-02-09' });
  const [morning, evening, homeward] = await readDuties();

  for (const day of [0, 1]) await sendDemoEvent(office, 'change', now + (day - FIRST_CHANGED_DAY) * DAY_MS);

  const retimed = await readDuties();
  expect(retimed).toMatchObject([
    { reportUtc: morning?.reportUtc, jobs: morning?.jobs, hasMemo: true },
    { reportUtc: jst('2027-02-08', '21:20'), stay: evening?.stay },
    { reportUtc: jst('2027-02-09', '12:50') },
  ]);
  expect(minutesBetween(homeward!.pickupUtc!, retimed[2]!.pickupUtc!)).toBe(20);
});

describe('a running demo', () => {
  let demo: Demo;
  beforeAll(async () => void (demo = await startDemo({ port: 0 })));
  afterAll(() => demo.close());

  test('has read and unread notices, with files that are what they say', async () => {
    const crew = await signIn(demo);
    const notices: { read: boolean; attachments: { url: string }[] }[] = await ok(crew.get('/notices'));
    expect(notices.map(({ read }) => read)).toEqual([false, false, true, true, true, true]);
    const types = [];
    for (const { url } of notices.flatMap(({ attachments }) => attachments)) {
      types.push((await fileTypeFromBuffer(await ok(crew.get(url.replace('/api', '')))))?.ext);
    }
    expect(types).toEqual(['pdf', 'png', 'pdf']);
  });

  test('has a desk that reads a message and then answers it, and leaves the seeded chat alone', async () => {
    const crew = await signIn(demo);
    const socket = await crew.connect();
    const [category] = await ok(crew.get('/contact-categories'));
    const { id } = await ok(crew.post('/conversations', { categoryId: category.id }));
    socket.send({ type: 'send', conversationId: id, text: '明日の出頭時刻を教えてください' });

    expect(await socket.next('read_receipt')).toMatchObject({ conversationId: id, upToSeq: 1 });
    expect(await socket.next('alert')).toMatchObject({ alert: { type: 'chat', targetId: id } });
    expect(await ok(crew.get('/conversations'))).toMatchObject([
      { id, lastMessage: { senderId: category.desk, text: expect.stringContaining('ご連絡') } },
      { unreadCount: 1, lastMessage: { seq: 4 } },
    ]);
  });

  test.each([
    ['change', 'schedule_change', '/changes'],
    ['memo', 'flight_memo', '/flights'],
    ['message', 'chat', '/conversations'],
    ['notice', 'notice', '/notices'],
  ])('demo-send %s alerts both people, every time', async (what, type, path) => {
    const people = [await signIn(demo, 0), await signIn(demo, 1)];
    const sockets = await Promise.all(people.map((crew) => crew.connect()));
    expect((await crewsched(['demo-send', what, '--url', demo.url, '--key', demo.officeKey])).out).toMatch(/^Sent /);
    await sendDemoEvent(connectOffice(demo.url, demo.officeKey), what, Date.now() + 1000);

    for (const [index, socket] of sockets.entries()) {
      const alerts = (await socket.drain()).flatMap((frame) => (frame.type === 'alert' ? frame.alert : []));
      expect(alerts.map((alert) => alert.type)).toEqual([type, type]);
      await ok(people[index]!.get(`${path}/${alerts[1]?.targetId}`));
    }
  });

  test('demo-send typhoon prints each step, and refuses a pause that is no number', async () => {
    const run = (pause: string) =>
      crewsched(['demo-send', 'typhoon', '--pause', pause, '--url', demo.url, '--key', demo.officeKey]);
    expect((await run('soon')).error).toMatch(/--pause <seconds>.* whole number from 0 to 9999/);
    expect((await run('0')).out).toMatch(/^Sent Yui Sato a 30-minute delay.*(\nSent Yui Sato change CHG-.*){5}$/);
  });
});

test('a real installation has no demo accounts, and demo-send leaves it alone', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  expect(await ok(server.office.get('/crew'))).toEqual([]);
  const crew = await server.addCrew('C1001');
  for (const what of ['notice', 'typhoon']) {
    const { error } = await crewsched(['demo-send', what, '--url', server.url, '--key', server.options.officeKey]);
    expect(error).toMatch(/not the demo/);
  }
  expect(await ok(crew.get('/notices'))).toEqual([]);
});

test('the sync of a change to a four-leg day is at most 10 KB, with its retimed flights', async () => {
  const clock = createClock();
  const demo = await startDemo({ port: 0, now: clock.now });
  onTestFinished(demo.close);
  const office = createClient(`${demo.url}/api/office`, demo.officeKey);
  const attendant = await signIn(demo);
  const desk = rosterDesk(office, attendant);
  const { days } = await syncSince(attendant);
  const fourLegs = days.findLast(({ jobs }) => jobs.filter((job) => job.flightNo).length === 4);
  clock.set(jst(addDays(fourLegs.date, -2), '12:00'));
  const { cursor } = await syncSince(attendant);

  const { changeId } = await desk.send([delayed(fourLegs)]);
  const { after } = await desk.change(changeId);
  for (const { id, flight } of flightsOf(after[0], DEMO_PEOPLE[0])) await ok(office.put(`/flights/${id}`, flight));

  const delta = await syncSince(attendant, cursor);
  expect(delta.changes).toMatchObject([{ id: changeId }]);
  expect(delta.flights).toHaveLength(4);
  expect(Buffer.byteLength(JSON.stringify(delta))).toBeLessThanOrEqual(10_000);
});
