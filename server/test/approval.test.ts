import { MINUTE_MS } from '@crewsched/core';
import { OfficeEvent } from '@crewsched/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PASSWORD, dayOff, flyingDay, flyingMonth, ok, rosterDesk, startTestServer } from './support';

let server;
let crew;
let desk;
let changeId;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-20T03:00:00Z');
  crew = await server.addCrew();
  desk = rosterDesk(server.office, crew);
  await desk.send(flyingMonth('2027-02'));
  ({ changeId } = await desk.send([dayOff('2027-02-10')]));
});

const guess = (id = changeId) => desk.approve(id, 'wrong');
const ids = (changes) => changes.map(({ id }) => id);
const ownEvents = async () =>
  (await ok(server.office.get('/events?limit=1000'))).filter(({ accountId }) => accountId === crew.id);

test("approval reaches the person's other phones and the office's feed", async () => {
  const socket = await (await server.signIn(crew.id)).connect();
  const etag = await desk.etag();
  expect(await ok(desk.approve(changeId))).toMatchObject({ status: 'APPROVED', approvedAt: '2027-01-20T03:00:00Z' });
  await socket.next('roster_updated');
  expect(await desk.etag()).not.toBe(etag);
  expect(OfficeEvent.array().parse(await ownEvents())).toMatchObject([
    { type: 'change_approved', changeId, fromDate: '2027-02-10', toDate: '2027-02-10' },
  ]);
});

test('approving again gives the same answer, and never writes its days over newer ones', async () => {
  const first = await ok(desk.approve(changeId));
  await ok(desk.approve((await desk.send([flyingDay('2027-02-10', '12:00')])).changeId));
  const schedule = await desk.schedule();
  server.clock.advance(MINUTE_MS);
  expect(await ok(desk.approve(changeId))).toEqual(first);
  expect(await desk.schedule()).toEqual(schedule);
  expect(await ownEvents()).toHaveLength(2);
});

test('a superseded change gets 409, which costs no try', async () => {
  const newer = await desk.send([flyingDay('2027-02-10', '12:00')]);
  for (const password of ['a', 'b', 'c', PASSWORD]) {
    expect(await desk.approve(changeId, password)).toMatchObject({ status: 409, body: { code: 'SUPERSEDED' } });
  }
  expect((await guess(newer.changeId)).body.triesLeft).toBe(2);
});

test('a crew-system password, once set, is the only one that approves', async () => {
  await server.putCrew(crew.id, { crewPassword: 'another' });
  await server.putCrew(crew.id);
  expect((await desk.approve(changeId)).status).toBe(403);
  expect((await desk.approve(changeId, 'another')).status).toBe(200);
});

test('nobody else can read or approve a change', async () => {
  const other = rosterDesk(server.office, await server.addCrew());
  expect((await other.approve(changeId)).status).toBe(404);
  await expect(other.change(changeId)).rejects.toThrow('404');
  expect([await other.pending(), await other.schedule()]).toEqual([[], []]);
});

describe('the lockout', () => {
  test('begins with the third wrong password, and outlasts sign-out and restart', async () => {
    const replies = [await guess(), await guess(), await guess()];
    expect(replies).toMatchObject([
      { status: 403, body: { code: 'WRONG_PASSWORD', triesLeft: 2 } },
      { status: 403, body: { triesLeft: 1 } },
      { status: 403, body: { triesLeft: 0, retryAfterSec: 900 } },
    ]);
    await ok(crew.post('/auth/sign-out'));
    await server.restart();
    desk = rosterDesk(server.office, await server.signIn(crew.id));

    server.clock.advance(14 * MINUTE_MS);
    const locked = await desk.approve(changeId);
    expect(locked).toMatchObject({ status: 423, body: { code: 'LOCKED', retryAfterSec: 60 } });
    expect(locked.headers.get('retry-after')).toBe('60');

    server.clock.advance(MINUTE_MS);
    expect((await guess()).body.triesLeft).toBe(2);
    expect((await desk.approve(changeId)).status).toBe(200);
  });

  test("counts over all of a person's changes, and starts again after a success", async () => {
    const other = await desk.send([dayOff('2027-02-20')]);
    await guess();
    expect((await guess(other.changeId)).body.triesLeft).toBe(1);
    await ok(desk.approve(changeId));
    expect((await guess(other.changeId)).body.triesLeft).toBe(2);
  });

  test('is not reset by approving something that is already approved', async () => {
    await ok(desk.approve(changeId));
    const other = await desk.send([dayOff('2027-02-20')]);
    await guess(other.changeId);
    await guess();
    expect((await guess(other.changeId)).body.triesLeft).toBe(1);
  });
});

describe('an attempt with an id', () => {
  const send = (attemptId, password = PASSWORD) => crew.post(`/changes/${changeId}/approve`, { password, attemptId });
  const close = (attemptId) => ok(crew.post(`/changes/${changeId}/close-attempt`, { attemptId }));
  const CLOSED = { status: 410, body: { code: 'ATTEMPT_CLOSED' } };

  test('once closed can neither approve nor cost a try, even after a restart, and a new one approves', async () => {
    expect(await close('a')).toMatchObject({ change: { status: 'PENDING' }, wrongPassword: false, triesLeft: 3 });
    await server.restart();
    crew = await server.signIn(crew.id);
    expect([await send('a'), await send('a', 'wrong')]).toMatchObject([CLOSED, CLOSED]);
    expect(await close('a')).toMatchObject({ change: { status: 'PENDING' }, wrongPassword: false, triesLeft: 3 });
    expect((await send('b')).status).toBe(200);
  });

  test('that approved says so when it is closed or sent again', async () => {
    const approved = await ok(send('a'));
    expect((await close('a')).change).toEqual(approved);
    expect(await ok(send('a'))).toEqual(approved);
    expect(await ownEvents()).toHaveLength(1);
  });

  test('with a wrong password costs one try however often it arrives, and says so when it is closed', async () => {
    expect([await send('a', 'wrong'), await send('a', 'wrong')]).toMatchObject([{ status: 403 }, CLOSED]);
    expect(await close('a')).toMatchObject({ wrongPassword: true, triesLeft: 2 });
    await send('b', 'wrong');
    await send('c', 'wrong');
    server.clock.advance(MINUTE_MS);
    expect(await close('c')).toMatchObject({ wrongPassword: true, triesLeft: 0, retryAfterSec: 840 });
  });

  test("is not closed by another person's attempt of the same id", async () => {
    const other = await server.addCrew();
    const theirs = rosterDesk(server.office, other);
    await theirs.send([flyingDay('2027-02-10')]);
    const sent = await theirs.send([dayOff('2027-02-10')]);
    await ok(other.post(`/changes/${sent.changeId}/close-attempt`, { attemptId: 'a' }));
    expect((await send('a')).status).toBe(200);
  });

  test('that is closed while it arrives ends as the closing says', async () => {
    for (let round = 0; round < 10; round += 1) {
      ({ changeId } = await desk.send([flyingDay('2027-02-15', `06:${10 + round}`)]));
      const id = `attempt-${round}`;
      const early = round % 2 ? close(id) : undefined;
      const [sent, { change }] = await Promise.all([send(id), early ?? close(id)]);
      expect(sent.status).toBe(change.status === 'APPROVED' ? 200 : 410);
      expect(await desk.change(changeId)).toEqual(change);
    }
  });
});

describe('races', () => {
  test('parallel wrong passwords get three guesses', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => guess()));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(3).fill(403), ...Array(17).fill(423)]);
  });

  test('many right passwords at once approve once, and lock nobody out', async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => desk.approve(changeId)));
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await ownEvents()).toHaveLength(1);
  });

  test('of an approval and a newer change, one wins', async () => {
    for (let round = 0; round < 30; round += 1) {
      const old = await desk.change((await desk.send([flyingDay('2027-02-15', `06:${10 + round}`)])).changeId);
      // The delay walks the send across the time that the password check takes.
      const send = new Promise((resolve) => setTimeout(resolve, round)).then(() =>
        desk.send([flyingDay('2027-02-15', `12:${10 + round}`)]),
      );
      const [approval, newer] = await Promise.all([desk.approve(old.id), send]);
      const approved = approval.status === 200;
      const standing = approved ? old.after : old.before;
      expect([approval.status, newer.superseded]).toEqual(approved ? [200, []] : [409, [old.id]]);
      expect(await desk.schedule({ from: '2027-02-15', to: '2027-02-15' })).toEqual(standing);
      expect((await desk.change(newer.changeId)).before).toEqual(standing);
    }
  });

  test('parallel sends for one date leave one pending change', async () => {
    await Promise.all(['06:00', '07:00', '08:00', '12:00'].map((time) => desk.send([flyingDay('2027-02-10', time)])));
    expect(await desk.pending()).toHaveLength(1);
  });

  test('an office that reads the feed during parallel approvals skips nothing', async () => {
    const work = [];
    for (let person = 0; person < 8; person += 1) {
      const theirs = rosterDesk(server.office, await server.addCrew());
      await theirs.send([flyingDay('2027-02-10')]);
      work.push({ theirs, id: (await theirs.send([dayOff('2027-02-10')])).changeId });
    }
    let finished = false;
    const approvals = Promise.all(work.map(({ theirs, id }) => ok(theirs.approve(id)))).finally(
      () => (finished = true),
    );
    const seen = [];
    for (let last = false; !last;) {
      const wasFinished = finished;
      const page = await ok(server.office.get(`/events?limit=3&after=${seen.at(-1)?.seq ?? 0}`));
      seen.push(...page);
      last = wasFinished && page.length === 0;
    }
    expect(seen.map((event) => event.changeId)).toEqual(expect.arrayContaining(ids(await approvals)));
    expect(seen).toEqual(await ok(server.office.get('/events?limit=1000')));
  });
});

describe('lists', () => {
  test('crew get every pending change, then settled ones by the page', async () => {
    const replaced = [];
    for (const time of ['06:00', '07:00', '08:00', '09:00']) {
      replaced.unshift((await desk.send([flyingDay('2027-02-20', time)])).changeId);
    }
    const [newest, ...settled] = replaced;
    expect(ids(await ok(crew.get('/changes?limit=2')))).toEqual([newest, changeId, settled[0], settled[1]]);
    expect(ids(await ok(crew.get(`/changes?limit=2&before=${settled[1]}`)))).toEqual([settled[2]]);
    expect((await crew.get('/changes?before=CHG-NONE')).status).toBe(404);
  });

  test('the office gets every match, however many, or a page', async () => {
    const sent = [changeId];
    for (let minute = 0; minute < 205; minute += 1) {
      sent.unshift((await desk.send([{ ...dayOff('2027-02-10'), dutyCode: `OFF${minute}` }])).changeId);
    }
    const own = async (query) =>
      ids((await ok(server.office.get(`/changes?${query}`))).filter(({ userId }) => userId === crew.id));
    expect(await own('status=PENDING')).toEqual(sent.slice(0, 1));
    expect(await own('status=SUPERSEDED')).toEqual(sent.slice(1));
    expect(await own(`limit=101&before=${sent[1]}`)).toEqual(sent.slice(2, 103));
  });

  test('schedule, changes and flights share one ETag, which only a write replaces', async () => {
    const paths = ['/schedule?from=2027-02-01&to=2027-02-28', '/changes', '/flights?from=2027-02-01&to=2027-02-28'];
    const etag = await desk.etag();
    const statuses = () =>
      Promise.all(paths.map(async (path) => (await crew.get(path, { 'if-none-match': etag })).status));
    await guess();
    expect(await statuses()).toEqual([304, 304, 304]);
    await desk.send([dayOff('2027-02-11')]);
    expect(await statuses()).toEqual([200, 200, 200]);
  });
});
