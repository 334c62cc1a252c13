import { datesIn } from '@crewsched/core';
import Encoding from 'encoding-japanese';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { connectOffice } from '../../src/commands/office/client';
import { ok, rosterDesk, startTestServer, type TestServer } from '../support';
import { crewsched, sample, saved } from './support';

const EXPECTED = JSON.parse(readFileSync(sample('expected.json'), 'utf8'));
const SPRING = { from: '2030-02-01', to: '2030-03-31' };
const HEADER = 'account,date,duty,report,flight,from,start,to,end';
const file = (...rows: string[]) => saved([HEADER, ...rows].join('\n'));

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const run = (...args: string[]) => crewsched([...args, '--url', server.url]);

async function standIn(listener: RequestListener): Promise<string> {
  const http = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void http.close().closeAllConnections());
  await once(http, 'listening');
  return `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
}

describe('import', () => {
  let desk: ReturnType<typeof rosterDesk>;
  beforeEach(async () => void (desk = rosterDesk(server.office, await server.addCrew('C1001'))));
  const dutiesSent = async () =>
    (await desk.lastSent(SPRING)).map(({ date, dutyCode }: Record<string, string>) => `${date} ${dutyCode}`);

  test('each sample gives the same roster, so one after another makes no change', async () => {
    const names = readdirSync(sample('')).filter((name) => /^(?!bad-).*\.(csv|xlsx)$/.test(name));
    expect(names).toHaveLength(6);
    for (const [index, name] of names.entries()) {
      const { out } = await run('import', sample(name));
      expect(out, name).toBe(`1 person: ${index === 0 ? 4 : 0} days published, 0 changes to approve, 0 superseded.`);
      expect(await desk.schedule(SPRING)).toMatchObject(EXPECTED);
    }
  });

  test.each([
    ['bad-airport.csv', /line 3: to "LA" is not a known airport/],
    ['bad-ambiguous-date.csv', /line 2: date "04\/02\/2030" is ambiguous.*--date-order dmy/],
    ['bad-missing-hour.csv', /line 2: start "02:30" does not exist at LAX on 2030-03-10/],
  ])('%s is refused, and stores nothing', async (name, cause) => {
    expect((await run('import', sample(name))).error).toMatch(cause);
    expect(await dutiesSent()).toEqual([]);
  });

  test('a dry run shows the change, and the real run issues it', async () => {
    await run('import', file('C1001,2030-02-04,DOM,09:00,CS053,HND,10:00,CTS,11:35'));
    const earlier = file('C1001,2030-02-04,DOM,07:30,CS051,HND,08:30,CTS,10:05', 'C1001,2030-02-05,OFF');

    const { out } = await run('import', earlier, '--dry-run');
    expect(out).toContain('Published at once:\n    2030-02-05  OFF');
    expect(out).toMatch(
      /was {2}DOM \| report 09:00 .*\n +now {2}DOM \| report 07:30 \| FLT CS051 HND 08:30 → CTS 10:05/,
    );
    expect(await dutiesSent()).toEqual(['2030-02-04 DOM']);
    expect(await desk.pending()).toEqual([]);

    await run('import', earlier, '--issued-by', 'Tanaka', '--reason', 'Swap', '--respond-by', '2030-02-01T18:00+09:00');
    expect(await desk.pending()).toMatchObject([
      { issuedBy: 'Tanaka', reason: 'Swap', respondBy: '2030-02-01T09:00:00Z', fromDate: '2030-02-04' },
    ]);
  });

  test('--from and --to blank the dates in range that the file leaves out', async () => {
    await run('import', file('C1001,2030-02-04,OFF', ',2030-02-05,OFF'));
    await run('import', file('C1001,2030-02-04,OFF'), '--from', '2030-02-01', '--to', '2030-02-28');
    expect(await desk.pending()).toMatchObject([{ fromDate: '2030-02-05', toDate: '2030-02-05', after: [] }]);
  });

  test('more than a year goes in whole', async () => {
    await run('import', file('C1001,2029-01-01,OFF', ',2029-08-01,OFF', ',2030-02-04,AL'));
    expect(await desk.lastSent({ from: '2029-01-01', to: '2029-12-31' })).toHaveLength(2);
    expect(await dutiesSent()).toEqual(['2030-02-04 AL']);
  });

  describe("a duty that falls beyond its file's rows", () => {
    const homeward = (report: string, start: string, end: string) =>
      `C1001,2030-02-28,INT,${report},CS105,LAX,${start},HND,${end}`;
    const morning = homeward('06:00', '07:30', '12:00');
    const evening = homeward('20:00', '21:30', '02:00');
    const march = () => file('C1001,2030-03-01,OFF', ',2030-03-02,OFF');

    test("survives the next month's file, in either order and when run again", async () => {
      for (const path of [march(), file(evening), march(), file(evening)]) await run('import', path);
      expect(await dutiesSent()).toEqual(['2030-03-01 INT', '2030-03-02 OFF']);
      expect(await desk.pending()).toHaveLength(1);
    });

    test("survives it on the UTC clock too, where Japan's mornings are the day before", async () => {
      await run('import', file('C1001,2030-02-28,DOM,22:00,CS051,HND,23:00,CTS,00:35'), '--times', 'utc');
      await run('import', march(), '--times', 'utc');
      expect(await dutiesSent()).toEqual(['2030-03-01 DOM', '2030-03-02 OFF']);
    });

    test.each([
      ['dropped', evening, 'C1001,2030-02-28,OFF', '2030-02-28 OFF'],
      ['moved earlier', evening, morning, '2030-02-28 INT'],
      ['moved later', morning, evening, '2030-03-01 INT'],
    ])('is not left behind when it is %s', async (_, before, after, left) => {
      await run('import', file(before));
      await run('import', file(after));
      expect(await dutiesSent()).toEqual([left]);
    });

    test('is not mistaken for the outbound flight of the same local date', async () => {
      await run('import', file('C1001,2030-02-28,INT,08:00,CS106,HND,09:30,LAX,02:30'));
      await run('import', file(evening));
      expect(await dutiesSent()).toEqual(['2030-02-28 INT', '2030-03-01 INT']);
    });

    test('stays with its own row where rows are dated by -1', async () => {
      const early = (date: string) => file(`C1001,${date},DOM,22:00-1,CS051,HND,23:00-1,CTS,00:35`);
      await run('import', early('2030-03-01'), '--times', 'utc');
      await run('import', early('2030-02-27'), '--times', 'utc', '--to', '2030-02-28');
      expect(await dutiesSent()).toEqual(['2030-02-27 DOM', '2030-03-01 DOM']);
    });
  });

  /** Passes calls on to the server, and lets `onWrite` see each write first. If it gives false, the reply is lost. */
  const relay = (onWrite: (rosters: any[]) => unknown) =>
    standIn(async (request, response) => {
      const body = request.method === 'GET' ? undefined : JSON.parse(Buffer.concat(await request.toArray()).toString());
      const isLost = request.method === 'PUT' && (await onWrite(body)) === false;
      const reply = await server.office.call(request.method!, request.url!.replace('/api/office', ''), body);
      if (isLost) response.destroy();
      else response.writeHead(reply.status).end(JSON.stringify(reply.body));
    });

  async function addPeople(count: number) {
    const ids = Array.from({ length: count }, (_, index) => `C${2000 + index}`);
    for (const id of ids) await server.putCrew(id, { password: undefined });
    return ids;
  }

  test('a run whose replies are lost part-way can be run again, and changes nothing twice', async () => {
    const ids = await addPeople(14);
    await run('import', file(...ids.map((id) => `${id},2030-02-04,OFF`)));

    const unreliable = await relay(([first]) => first.accountId === ids[0]);
    // So long a range puts only four people in a call.
    const args = [
      'import',
      file(...ids.map((id) => `${id},2030-02-04,AL`)),
      '--from',
      '2030-01-01',
      '--to',
      '2030-12-31',
    ];
    const { out, error } = await crewsched([...args, '--url', unreliable]);
    expect(out.match(/^\w+(?=: change)/gm)).toEqual(ids.slice(0, 4));
    expect(error).toMatch(/Stopped after 4 of 14 people. It is safe to run the same command again/);

    await run(...args);
    const changes = await ok(server.office.get('/changes'));
    expect(changes.map(({ status }: { status: string }) => status)).toEqual(ids.map(() => 'PENDING'));
  });

  test('a fault in the last row of many calls stores nothing', async () => {
    const rows = (await addPeople(9)).map((id) => `${id},2030-02-04,OFF`);
    const path = file('C1001,2030-02-04,OFF', ...rows, ',2030-02-05,SBY,9:99');
    expect((await run('import', path, '--from', '2030-01-01', '--to', '2030-12-31')).error).toMatch(/line 12: report/);
    expect(await dutiesSent()).toEqual([]);
  });

  test('a person whom the server refuses is named, and holds up nobody else', async () => {
    await server.putCrew('C1002', { displayName: 'Ono' });
    await ok(server.office.put('/places', [{ code: 'XTC1', zone: 'Asia/Tokyo', name: 'Centre' }]));
    const droppingPlace = await relay(() => ok(server.office.put('/places', [])));
    const path = file('C1002,2030-02-04,TRN,,,XTC1,09:00,,17:00', 'C1001,2030-02-04,OFF');
    expect(await crewsched(['import', path, '--url', droppingPlace])).toMatchObject({
      out: '1 person: 1 day published, 0 changes to approve, 0 superseded.',
      error: expect.stringMatching(/^The server refused the roster of C1002 Ono: .*XTC1 is not a known airport/),
    });
    expect(await dutiesSent()).toEqual(['2030-02-04 OFF']);
  });

  test.each([
    ['list items', 8, ''],
    ['bytes', 1, '連'.repeat(1000)],
  ])('rosters with more %s than the server takes in one body go in several', async (_, jobs, note) => {
    const dates = datesIn({ from: '2030-01-01', to: '2030-11-30' });
    const rows = (await addPeople(4)).flatMap((id) =>
      dates.flatMap((date) =>
        Array.from({ length: jobs }, (_, hour) => `${id},${date},TRN,1${hour}:00,1${hour}:30,${note}`),
      ),
    );
    const sizes: number[] = [];
    const url = await relay((rosters) => sizes.push(rosters.length));
    const { out } = await crewsched([
      'import',
      saved(['account,date,duty,start,end,note', ...rows].join('\n')),
      '--url',
      url,
    ]);
    expect(out).toMatch(/^4 people: 1336 days published/);
    expect(sizes).toEqual([3, 1]);
  });

  test.each([
    [['--from', '1 Feb'], /--from: must be a date as YYYY-MM-DD/],
    [['--from', '2030-03-01', '--to', '2030-02-01'], /--to is before --from/],
    [['--from', '2031-01-01'], /no duties between --from and --to/],
    [['--respond-by', '2030-02-01T18:00'], /--respond-by: .*with Z or an offset/],
  ])('%j is refused', async (flags, cause) => {
    expect((await run('import', sample('clean.csv'), ...flags)).error).toMatch(cause);
  });

  test('unapproved lists the most urgent first, as text that a spreadsheet will not run', async () => {
    await server.putCrew('C1002', { displayName: '=Ono, Hiroshi' });
    const soon = 'C1002,2030-02-04,';
    const late = 'C1001,2030-03-04,';
    await run('import', file(`${soon}OFF`, `${late}OFF`));
    for (const row of [soon, late]) await run('import', file(`${row}SBY`));

    const [, ...rows] = (await run('unapproved')).out.split('\n');
    expect(rows).toEqual([
      expect.stringMatching(/^C1002,"'=Ono, Hiroshi",[\w-]+,2030-02-04,2030-02-04,2027-01-20 12:00,Crew Scheduling,,/),
      expect.stringMatching(/^C1001,/),
    ]);
    await ok(desk.approve((await desk.pending())[0].id));
    expect((await run('unapproved')).out).not.toContain('C1001');
  });

  test('unapproved says who has seen a change, puts one that is over last, and leaves out leavers', async () => {
    server.clock.set('2020-01-20T03:00:00Z');
    await server.putCrew('C1002');
    for (const row of ['C1001,2020-02-04', 'C1001,2090-02-04', 'C1002,2090-02-04']) {
      for (const duty of ['OFF', 'SBY']) await run('import', file(`${row},${duty}`));
    }
    await desk.see((await desk.pending())[0].id);

    const rows = (await run('unapproved')).out.split('\n').map((row) => row.split(','));
    expect(rows.map((cells) => [cells[0], cells[3], ...cells.slice(8)])).toEqual([
      ['account', 'from', 'overdue', 'seen_jst', 'last_online_jst'],
      ['C1002', '2090-02-04', 'no', '', ''],
      ['C1001', '2090-02-04', 'no', '2020-01-20 12:00', '2020-01-20 12:00'],
      ['C1001', '2020-02-04', 'yes', '', '2020-01-20 12:00'],
    ]);
    await run('crew', 'deactivate', 'C1002');
    expect((await run('unapproved')).out).not.toContain('C1002');
  });

  test('remind and record do what they can, and name each change that is refused', async () => {
    for (const date of ['2027-02-04', '2027-03-04']) {
      for (const duty of ['OFF', 'SBY']) await run('import', file(`C1001,${date},${duty}`));
    }
    const [march, february] = (await desk.pending()).map(({ id }: { id: string }) => id);
    expect((await run('remind', march, february, '--respond-by', 'noon')).error).toMatch(/^--respond-by: .*offset$/);
    expect(await run('remind', 'CHG/none', march, '--respond-by', '2027-03-01T09:00Z')).toMatchObject({
      out: `Reminded C1001 of ${march}, due 2027-03-01 18:00 JST.`,
      error: 'CHG/none: Change not found',
    });
    server.clock.set('2027-02-05T00:00+09:00');
    expect(await run('record', march, february)).toMatchObject({
      out: `Recorded ${february} as flown by C1001.`,
      error: `${march}: Its days are not over. The last is 2027-03-04`,
    });
    expect(await desk.pending()).toMatchObject([{ id: march, respondBy: '2027-03-01T09:00:00Z' }]);
  });

  test('unapproved reads past its first page', async () => {
    const days = Array.from({ length: 205 }, (_, index) =>
      new Date(Date.UTC(2030, 0, index + 1)).toJSON().slice(0, 10),
    );
    await desk.send(days.map((date) => ({ date, dutyCode: 'OFF', jobs: [] })));
    for (const date of days) await desk.send([{ date, dutyCode: 'AL', jobs: [] }]);
    const [, ...rows] = (await run('unapproved')).out.split('\n');
    expect(rows.map((row) => row.split(',')[3])).toEqual(days);
  });
});

describe('crew', () => {
  const list = (...rows: string[]) => ['account,employee_no,name,base,password', ...rows].join('\n');
  const shiftJis = (text: string) =>
    Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
  const everybody = () => ok(server.office.get('/crew'));

  test('a loaded person signs in with an issued code, until they are deactivated', async () => {
    await run('crew', 'load', saved(list('C1001,004582,佐藤 結衣,hnd,ｓｅｃｒｅｔ-1', 'C1002,2,Ono,NRT,other')));
    const { out } = await run('crew', 'activation-codes', 'c1001');
    const code = out.split('\n')[1]?.split(',')[2];
    const { token, user } = await ok(
      server.anonymous.post('/auth/activate', { accountId: 'C1001', password: 'ｓｅｃｒｅｔ-1', code }),
    );
    expect(user).toMatchObject({ employeeNo: '004582', displayName: '佐藤 結衣', baseAirport: 'HND' });
    expect((await run('crew', 'activation-codes', '--not-activated')).out).toMatch(/expires\nC1002,Ono,\w{8},[^\n]+$/);

    await run('crew', 'deactivate', 'C1001');
    await run('crew', 'load', saved(list('C1001,004582,佐藤 結衣,HND,')));
    expect((await server.anonymous.get('/me', { authorization: `Bearer ${token}` })).status).toBe(401);
    expect(await everybody()).toMatchObject([{ active: false }, { active: true }]);
    expect((await run('crew', 'activation-codes', 'C1001')).error).toMatch(/C1001 is deactivated/);
  });

  test('reset shuts out the lost phone and any older code, and its own code lets the person back in', async () => {
    await run('crew', 'load', saved(list('C1001,1,Sato,HND,secret-1')));
    const codeFrom = async (command: string) => (await run('crew', command, 'c1001')).out.split('\n')[1]?.split(',')[2];
    const activate = (code?: string) =>
      server.anonymous.post('/auth/activate', { accountId: 'C1001', password: 'secret-1', code });
    const { token } = await ok(activate(await codeFrom('activation-codes')));
    const older = await codeFrom('activation-codes');

    const code = await codeFrom('reset');
    expect((await server.anonymous.get('/me', { authorization: `Bearer ${token}` })).status).toBe(401);
    expect((await activate(older)).status).toBe(401);
    expect((await activate(code)).status).toBe(200);

    expect((await run('crew', 'reset', 'C1010')).error).toMatch(/no account "C1010"/);
    await run('crew', 'deactivate', 'C1001');
    expect((await run('crew', 'reset', 'C1001')).error).toMatch(/C1001 is deactivated/);
  });

  test('one mistyped account stops the whole command', async () => {
    await server.putCrew('C1001');
    expect((await run('crew', 'deactivate', 'C1001', 'C1010')).error).toMatch(/no account "C1010"/);
    expect(await everybody()).toMatchObject([{ active: true }]);
  });

  test.each(['ｻﾄｳﾕｲｺ', '髙橋 﨑子'])('%s keeps its characters in Shift_JIS', async (name) => {
    await run('crew', 'load', saved(shiftJis(list(`C1001,1,${name},HND,`))));
    expect(await everybody()).toMatchObject([{ displayName: name }]);
  });

  test('what is passed over is named, and an employee number loses an export\'s ".0"', async () => {
    const content = `A1,1,Abe,HND,hunter22\r\n${list('C1001,104582.0,Sato,HND,', '合計,1名')}`;
    expect(await run('crew', 'load', saved(content))).toMatchObject({
      out: 'Loaded 1 person.',
      remarks:
        'Line 1 is passed over since it is above the header.\nLine 4 is passed over as a footnote or total: "合計 1名"',
    });
    expect(await everybody()).toMatchObject([{ employeeNo: '104582' }]);
  });

  test('a dry run prints no password, and stores nothing', async () => {
    const { out } = await run('crew', 'load', saved(list('C1001,1,Sato,HND,hunter22')), '--dry-run');
    expect(out).toMatch(/^C1001 \| 1 \| Sato \| HND \| password\n/);
    expect(await everybody()).toEqual([]);
  });

  test.each([
    [list('C1001,1,Sato,HND,', 'ｃ１００１,2,Ono,HND,'), /line 3: account "c1001" is also on line 2/],
    [list('C1001,1,Sato,HND,', 'C1002,2,Ono,Haneda,'), /line 3: base "Haneda" is not a known airport/],
    [list('C1001,1,Sato,HND,hunter22 '), /line 2: password starts or ends with a space(?!.*hunter)/],
    [list('C1001,1.05E+05,Sato,HND,'), /line 2: employee_no .* is a spreadsheet number/],
    [Buffer.from(list('C1001,1,René Roy,HND,'), 'latin1'), /line 2: name has lost characters/],
    [Buffer.from(list('C1001,1,Renée Roy,HND,'), 'latin1'), /line 2: name .* lost characters/],
  ])('a faulty list stores nobody (%#)', async (content, cause) => {
    expect((await run('crew', 'load', saved(content))).error).toMatch(cause);
    expect(await everybody()).toEqual([]);
  });
});

test("loaded codes explain a roster's codes, whatever case it types them in", async () => {
  const desk = rosterDesk(server.office, await server.addCrew('C1001'));
  await run('codes', 'load', saved('コード,種別,説明,分類\nOFF,勤務,"公休。\n予定なし",休日\nFLT,job,A flight,'));
  expect(await ok(server.office.get('/codes'))).toEqual(
    expect.arrayContaining([
      { code: 'OFF', kind: 'DUTY', description: '公休。\n予定なし', group: 'OFF' },
      { code: 'FLT', kind: 'JOB', description: 'A flight', group: 'OTHER' },
    ]),
  );
  await run('import', file('C1001,2030-02-04,off'));
  expect(await desk.schedule(SPRING)).toMatchObject([{ dutyCode: 'OFF' }]);
});

describe('reaching the server', () => {
  test('a missing or wrong key, a missing file and a stopped server are each named', async () => {
    const args = ['unapproved', '--url', server.url];
    expect((await crewsched(args, '')).error).toMatch(/Set CREWSCHED_OFFICE_KEY/);
    expect((await crewsched(args, 'wrong')).error).toMatch(/did not accept the key/);
    expect((await run('import', sample('none.csv'))).error).toMatch(/no such file/);
    await server.stop();
    expect((await crewsched(args)).error).toMatch(/No answer from http:\/\/127.0.0.1/);
  });

  test.each(['/', '/api', '/api/office/'])('the address may end in %s', async (path) => {
    expect((await crewsched(['unapproved', '--url', server.url + path])).remarks).toBe('0 changes not approved.');
  });

  test('the key follows no redirect, and needs https away from this machine', async () => {
    const url = await standIn((request, response) =>
      response.writeHead(307, { location: server.url + request.url }).end(),
    );
    expect((await crewsched(['unapproved', '--url', url])).error).toMatch(/did not answer as a crewsched server/);
    expect(() => connectOffice('http://crew.example', 'key')).toThrow(/must start with https/);
  });
});
