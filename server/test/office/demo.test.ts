import {
  HOUR_MS,
  addDays,
  addMonths,
  jstDate,
  monthOf,
  monthRange,
  type DayInput,
  type DutyDay,
} from '@crewsched/core';
import { fileTypeFromBuffer } from 'file-type';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEMO_CODES } from '../../src/demo/codes';
import { startDemo } from '../../src/demo/demo';
import { DEMO_PASSWORD, DEMO_PEOPLE } from '../../src/demo/people';
import { firstRoster } from '../../src/demo/seed';
import { sendDemoEvent } from '../../src/demo/send';
import { connectOffice } from '../../src/office-cli/client';
import { createClient, crewClient, ok, startTestServer } from '../support';
import { crewsched } from './support';

type Demo = Awaited<ReturnType<typeof startDemo>>;

async function signIn({ url, accounts }: Demo, index = 0) {
  const { accountId, code } = accounts[index]!;
  const activation = { accountId, code, password: DEMO_PASSWORD };
  const { token } = await ok(createClient(`${url}/api`).post('/auth/activate', activation));
  return crewClient(url, accountId, token);
}

/** The person is always where the job starts, has time to turn round, and rests between duties. */
function expectFlyable(days: DayInput[]) {
  const faults = [];
  let [airport, freeAt] = [days.flatMap(({ jobs }) => jobs)[0]?.depAirport, -Infinity];
  for (const { date, reportUtc, releaseUtc, jobs } of days) {
    if (jobs.length === 0 && airport !== 'HND') faults.push(`${date}: a day off at ${airport}`);
    if (jobs[0] && Date.parse(reportUtc ?? jobs[0].startUtc) - freeAt < 10 * HOUR_MS)
      faults.push(`${date}: short rest`);
    for (const job of jobs) {
      if (job.depAirport !== airport) faults.push(`${date}: is at ${airport}, not ${job.depAirport}`);
      if (Date.parse(job.startUtc) - freeAt < HOUR_MS / 2) faults.push(`${date}: no time to turn round`);
      [airport, freeAt] = [job.arrAirport ?? job.depAirport, Date.parse(job.endUtc)];
    }
    if (releaseUtc) freeAt = Date.parse(releaseUtc);
  }
  expect(faults).toEqual([]);
}

test.each(DEMO_PEOPLE)("$displayName's roster can be flown, whichever day the demo starts", (person) => {
  const defined = new Set(DEMO_CODES.map(({ kind, code }) => kind + code));
  for (let step = 0; step < 31; step++) {
    const { days } = firstRoster(person, addDays('2027-01-01', step * 47));
    expectFlyable(days);
    const used = days.flatMap(({ dutyCode, jobs }) => [`DUTY${dutyCode}`, ...jobs.map((job) => `JOB${job.jobCode}`)]);
    expect(used.filter((code) => !defined.has(code))).toEqual([]);
  }
});

test.each([
  ['the last minute of a year', '2027-12-31T23:59:00+09:00'],
  ['the first minute of a leap day', '2028-02-29T00:00:00+09:00'],
  ["the week of America's clock change", '2027-03-11T12:00:00+09:00'],
])('started in %s, it has history, changes of every kind and flight details', async (_, instant) => {
  const now = Date.parse(instant);
  const demo = await startDemo({ port: 0, now: () => now });
  onTestFinished(demo.close);
  const today = jstDate(now);
  const range = `from=${addDays(today, -14)}&to=${addDays(today, 55)}`;

  for (const index of [0, 1]) {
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
  }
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
});

test('a real installation has no demo accounts, and demo-send leaves it alone', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  expect(await ok(server.office.get('/crew'))).toEqual([]);
  const crew = await server.addCrew('C1001');
  const { error } = await crewsched(['demo-send', 'notice', '--url', server.url, '--key', server.options.officeKey]);
  expect(error).toMatch(/not the demo/);
  expect(await ok(crew.get('/notices'))).toEqual([]);
});
