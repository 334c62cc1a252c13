import { addDays, datesIn } from '@crewsched/core';
import { MAX_ROSTERS_PER_CALL, PersonRosterResult } from '@crewsched/core/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  FEBRUARY,
  dayOff,
  flightDetails,
  flyingDay,
  flyingMonth,
  followSync,
  leg,
  ok,
  rosterDesk,
  startTestServer,
} from './support';

const DATE = '2027-02-10';

const log = [];

let server;
beforeAll(async () => void (server = await startTestServer({ log: { write: (line) => log.push(line) } })));
afterAll(() => server.close());

let added = 0;
/** People who have no phone. */
function addPeople(count) {
  const ids = Array.from({ length: count }, () => `P${(added += 1)}`);
  return Promise.all(ids.map(async (id) => (await server.putCrew(id, { password: undefined })).id));
}

const rosterOf = (accountId, days = [flyingDay(DATE)], range = FEBRUARY) => ({
  accountId,
  ...range,
  days,
  issuedBy: 'Sato',
});
const send = (rosters) => server.office.put('/rosters', rosters);
const preview = (rosters) => server.office.put('/rosters?dryRun=true', rosters);
const read = (ranges) => server.office.post('/rosters/read', ranges);
const dayCounts = async (ids) =>
  (await ok(read(ids.map((accountId) => ({ accountId, ...FEBRUARY }))))).map(({ days }) => days.length);

test('one call does all that a call for each roster does: replies, previews, alerts and syncs', async () => {
  const PEOPLE = 3;
  const VARIANTS = [
    () => [],
    dayOff,
    (date) => flyingDay(date),
    (date) => flyingDay(date, '07:00', { tripId: 'T1' }),
    (date) => flyingDay(date, '10:00', { note: 'Bring a coat' }),
  ];
  const sends = fc.record({
    person: fc.nat(PEOPLE - 1),
    part: fc.nat(2),
    variants: fc.array(fc.constantFrom(...VARIANTS), { minLength: 1, maxLength: 3 }),
    isFaulty: fc.nat(9).map((turn) => turn === 5),
    approves: fc.boolean(),
  });
  const calls = fc.uniqueArray(sends, { minLength: 3, selector: ({ person, part }) => `${person} ${part}` });

  await ok(server.office.put('/flights/CS053-20270302-HND', flightDetails('2027-03-02', { memo: 'VIP' })));
  await ok(server.office.put('/flights/CS058-20270304-CTS/status', { asOf: '2027-01-20T03:00Z', cancelled: true }));

  async function addSide(name) {
    const phones = [];
    for (let person = 0; person < PEOPLE; person += 1) {
      const crew = await server.addCrew(`${name}${person}`);
      phones.push({ socket: await crew.connect(), sync: await followSync(crew), ...rosterDesk(server.office, crew) });
    }
    const changeIds = [];
    const numbered = (id) => (changeIds.includes(id) ? changeIds.indexOf(id) + 1 : changeIds.push(id));
    return {
      phones,
      toRoster({ person, part, variants, isFaulty }) {
        const from = addDays('2027-03-01', part * 3);
        const days = variants.flatMap((variant, index) => variant(addDays(from, index)));
        const range = { from, to: addDays(from, variants.length - 1) };
        return rosterOf(`${name}${person}`, isFaulty ? [...days, dayOff(DATE)] : days, range);
      },
      heard: () => Promise.all(phones.map(async ({ socket, sync }) => [await socket.drain(), await sync()])),
      anonymous: (value) =>
        JSON.parse(
          JSON.stringify(value)
            .replace(/CHG-\w+/g, numbered)
            .replaceAll(name, ''),
        ),
    };
  }

  async function sendSingly(rosters, query = '') {
    const results = [];
    for (const { accountId, ...roster } of rosters) {
      const { status, body } = await server.office.put(`/crew/${accountId}/roster${query}`, roster);
      results.push({ accountId, ...(status === 200 ? body : { error: body }) });
    }
    return results;
  }

  const together = await addSide('TOGETHER');
  const singly = await addSide('SINGLY');
  const kinds = new Set();
  for (const call of fc.sample(calls, { seed: 15, numRuns: 8 })) {
    const many = call.map(together.toRoster);
    const each = call.map(singly.toRoster);
    const got = [await ok(preview(many)), await ok(send(many)), await together.heard()];
    const expected = [await sendSingly(each, '?dryRun=true'), await sendSingly(each), await singly.heard()];
    expect(together.anonymous(got)).toEqual(singly.anonymous(expected));

    const [previews, results] = got;
    expect(PersonRosterResult.array().parse([...previews, ...results])).toEqual([...previews, ...results]);
    for (const { superseded, ...result } of results) {
      for (const [kind, value] of Object.entries({ ...result, superseded: superseded?.length }))
        if (value) kinds.add(kind);
    }
    for (const { phones } of call[0].approves ? [together, singly] : []) {
      const phone = phones[call[0].person];
      for (const { id } of await phone.pending()) await ok(phone.approve(id));
    }
  }
  expect([...kinds].sort()).toEqual(['accountId', 'changeId', 'error', 'published', 'superseded']);
}, 180_000);

describe('a roster that breaks a rule is refused alone', () => {
  test.each([
    [
      'an unknown airport',
      { days: [flyingDay(DATE, '10:00', { jobs: [leg(DATE, '10:00', { arrAirport: 'ZZ9' })] })] },
      `days[${DATE}].jobs[0].arrAirport: ZZ9`,
    ],
    ['a day outside its range', { days: [dayOff(DATE), dayOff('2027-03-01')] }, 'days[2027-03-01].date: is outside'],
    ['a range that runs backwards', { to: '2027-01-01' }, 'to: is before from'],
    ['a range of over a year', { to: '2028-02-02' }, 'to: makes a range of over 366 days'],
    ['an unknown account', { accountId: 'NOBODY' }, 'Account NOBODY not found'],
  ])('%s', async (_name, fault, message) => {
    const ids = await addPeople(3);
    const rosters = ids.map((id, index) => ({ ...rosterOf(id), ...(index === 1 && fault) }));
    const expected = [
      { accountId: ids[0], published: 1 },
      { accountId: rosters[1].accountId, error: { message: expect.stringContaining(message) } },
      { accountId: ids[2], published: 1 },
    ];
    expect(await ok(preview(rosters))).toMatchObject(expected);
    expect(await dayCounts(ids)).toEqual([0, 0, 0]);
    expect(await ok(send(rosters))).toMatchObject(expected);
    expect(await dayCounts(ids)).toEqual([1, 0, 1]);
  });
});

describe('a call of the wrong form stores nothing, and names the person', () => {
  const withFields = (fields) => ({ days: [flyingDay(DATE, '10:00', fields)] });
  test.each([
    [
      `[2].days[${DATE}].reportUtc: must be an ISO 8601 instant with Z or an offset`,
      withFields({ reportUtc: '09:00' }),
    ],
    [`[2].days[${DATE}].reportUTC: no field is named "reportUTC"`, withFields({ reportUTC: null })],
    ['[2].issuedBy: is required', { issuedBy: ' ' }],
    ['[2].issuedBy: is required', { issuedBy: undefined }],
    ['[2].days: is required', { days: undefined }],
    ['[2]: overlaps the roster for 2027-02-01 to 2027-02-28', { from: '2027-02-28', to: '2027-03-31', days: [] }],
  ])('%s', async (message, fault) => {
    const ids = await addPeople(2);
    const spelt = ids[0].toLowerCase();
    expect(await send([...ids.map((id) => rosterOf(id)), { ...rosterOf(spelt), ...fault }])).toMatchObject({
      status: 400,
      body: { message: `${message} (account ${spelt})` },
    });
    expect(await dayCounts(ids)).toEqual([0, 0]);
  });

  test.each([[undefined], [{}], [[null]], [[[]]], [[{ accountId: 7 }]]])('%j has no person to name', async (body) => {
    for (const call of [send, read]) {
      expect(await call(body)).toMatchObject({
        status: 400,
        body: { message: expect.not.stringContaining('(account') },
      });
    }
  });

  test('a misspelt dry run is not taken for the real thing', async () => {
    const ids = await addPeople(1);
    expect((await server.office.put('/rosters?dryrun=true', [rosterOf(ids[0])])).status).toBe(400);
    expect(await dayCounts(ids)).toEqual([0]);
  });
});

test('a call takes from no roster up to its limit', async () => {
  const [id] = await addPeople(1);
  const dates = datesIn({ from: DATE, to: addDays(DATE, MAX_ROSTERS_PER_CALL) });
  const ranges = dates.map((date) => ({ accountId: id, from: date, to: date }));
  const rosters = ranges.map((range) => rosterOf(id, [], range));
  for (const [call, list] of [
    [preview, rosters],
    [read, ranges],
  ]) {
    expect(await ok(call([]))).toEqual([]);
    expect(await ok(call(list.slice(1)))).toHaveLength(MAX_ROSTERS_PER_CALL);
    expect(await call(list)).toMatchObject({ status: 400, body: { message: 'body: has over 200 rosters' } });
  }
  expect([await ok(send([])), (await send(rosters)).status]).toEqual([[], 400]);
});

test('over a year goes as two rosters of one person, however the account and codes are spelt, and is safe to repeat', async () => {
  const crew = await server.addCrew('Split1');
  const ranges = [
    { accountId: 'split1', from: '2027-02-01', to: '2028-02-01' },
    { accountId: 'ＳＰＬＩＴ１', from: '2028-02-02', to: '2028-02-05' },
  ];
  const dayOn = (date) => flyingDay(date, '10:00', { jobs: [leg(date, '10:00', { depAirport: ' hnd ' })] });
  const rosters = ranges.map((range) => rosterOf(range.accountId, datesIn(range).map(dayOn), range));
  const outcomes = (...counts) =>
    counts.map((published, index) => ({
      accountId: ranges[index].accountId,
      published,
      changeId: null,
      superseded: [],
    }));
  expect(await ok(send(rosters))).toEqual(outcomes(366, 4));
  expect((await ok(crew.get('/me'))).publishedRanges).toEqual([{ from: '2027-02-01', to: '2028-02-05' }]);

  const socket = await crew.connect();
  expect(await ok(send(rosters))).toEqual(outcomes(0, 0));
  expect(await socket.drain()).toEqual([]);
});

test('a fault in the middle gives 500, leaves each roster whole or untouched, and the same call finishes it', async () => {
  const last = await server.addCrew();
  const ids = [...(await addPeople(20)), last.id];
  const rosters = ids.map((id) => rosterOf(id, flyingMonth('2027-02')));
  const socket = await last.connect();
  // This column is read only after the days have been written.
  const setPlaces = (place_codes) =>
    server.services.database.transact((trx) =>
      trx.updateTable('crew').set({ place_codes }).where('id', '=', last.id).execute(),
    );

  await setPlaces('damaged');
  expect((await send(rosters)).status).toBe(500);
  const survived = await dayCounts(ids);
  expect([[...new Set(survived)], await socket.drain()]).toEqual([[28, 0], []]);

  await setPlaces('[]');
  expect((await ok(send(rosters))).map(({ published }) => published)).toEqual(survived.map((days) => 28 - days));
  expect(await socket.drain()).toEqual([{ type: 'alert', alert: { type: 'schedule_change', targetId: null } }]);
});

test('another writer has its turn while a call is under way', async () => {
  const first = await server.addCrew();
  const ids = [first.id, ...(await addPeople(59))];
  const { database } = server.services;
  const storedMeanwhile = new Promise((resolve) => {
    const countStored = (trx) => trx.selectFrom('days').select('account_id').where('account_id', 'in', ids).execute();
    database.subscribe({ receive: ({ to }) => to.accountId === first.id && resolve(database.transact(countStored)) });
  });
  await ok(send(ids.map((id) => rosterOf(id))));
  expect((await storedMeanwhile).length).toBeLessThan(ids.length);
});

describe('reading many', () => {
  test('gives what each read alone gives, in the order asked, and waits for no writer', async () => {
    const people = [await server.addCrew(), await server.addCrew()];
    const desks = people.map((crew) => rosterDesk(server.office, crew));
    await desks[0].send(flyingMonth('2027-02'));
    await desks[0].send([dayOff('2027-02-09'), dayOff(DATE)]);
    await desks[1].send([flyingDay(DATE, '07:00')]);
    const asked = [
      [1, FEBRUARY],
      [0, { from: DATE, to: '2027-02-11' }],
      [0, FEBRUARY],
      [1, { from: '2027-05-01', to: '2027-05-01' }],
    ];

    const reply = await server.services.database.transact(async (trx) => {
      await trx.updateTable('crew').set({ wrong_passwords: 0 }).execute();
      return ok(read(asked.map(([who, range]) => ({ accountId: people[who].id, ...range }))));
    });
    const alone = asked.map(async ([who, range]) => ({
      accountId: people[who].id,
      days: await desks[who].lastSent(range),
    }));
    expect(reply).toEqual(await Promise.all(alone));
    expect(reply[1].days.map(({ dutyCode }) => dutyCode)).toEqual(['OFF', 'DOM']);
  });

  test.each(['gzip', 'identity'])('a fault cuts the connection, with its cause in the log (%s)', async (encoding) => {
    const ids = await addPeople(2);
    await ok(send(ids.map((id) => rosterOf(id))));
    await server.services.database.transact((trx) =>
      trx
        .updateTable('days')
        .set({ json: `damaged ${ids[1]}` })
        .where('account_id', '=', ids[1])
        .execute(),
    );
    const ranges = ids.map((accountId) => ({ accountId, ...FEBRUARY }));
    const reading = server.office.call('POST', '/rosters/read', ranges, { 'accept-encoding': encoding });
    await expect(reading).rejects.toMatchObject({ cause: { code: 'UND_ERR_SOCKET' } });
    expect(log.join()).toContain(`damaged ${ids[1]}`);
  });

  test('refuses the whole call for an unknown account or a bad range', async () => {
    const [accountId] = await addPeople(1);
    const good = { accountId, ...FEBRUARY };
    expect(await read([good, { ...good, accountId: 'NOBODY' }])).toMatchObject({
      status: 404,
      body: { message: 'Account NOBODY not found' },
    });
    expect(await read([good, { ...good, to: '2028-02-02' }])).toMatchObject({
      status: 400,
      body: { message: `[1].to: makes a range of over 366 days (account ${accountId})` },
    });
  });
});
