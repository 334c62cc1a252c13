import { afterEach, beforeEach, expect, test } from 'vitest';
import { ok, startTestServer, syncSince, type TestServer } from '../support';
import { blocksOf, crewsched, saved, sheetXml, workbook } from './support';

const FLIGHT = { measure: 'FLIGHT', days: 28, maxMin: 6000 };
const DUTY = { measure: 'DUTY', months: 12, maxMin: 120_030 };
const PILOT_FLIGHT = { ...FLIGHT, role: 'Pilot', maxMin: 5400 };

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const run = (command: string, file: string | Uint8Array) =>
  crewsched([command, 'load', saved(file), '--url', server.url]);
const stored = () => ok(server.office.get('/hour-limits'));
const setRole = (id, role) =>
  ok(server.office.put(`/crew/${id}`, { employeeNo: '1', displayName: 'Sato', baseAirport: 'HND', role }));

test("a role's own maximum takes the place of everybody's, and a phone hears of a new limit or role", async () => {
  const crew = await server.addCrew();
  let { cursor } = await syncSince(crew);
  async function heard() {
    const reply = await syncSince(crew, cursor);
    cursor = reply.cursor;
    return reply.me?.hourLimits;
  }
  await ok(server.office.put('/hour-limits', [FLIGHT, DUTY, PILOT_FLIGHT]));
  expect(await heard()).toEqual([FLIGHT, DUTY]);
  await setRole(crew.id, 'ｐｉｌｏｔ');
  expect(await heard()).toEqual([DUTY, PILOT_FLIGHT]);
  await setRole(crew.id, undefined);
  expect(await heard()).toBeUndefined();
  await setRole(crew.id, null);
  expect(await heard()).toEqual([FLIGHT, DUTY]);
});

test.each([
  [[{ ...FLIGHT, months: 1 }], '[0].days: or months is required, and not both'],
  [[{ measure: 'DUTY', maxMin: 60 }], '[0].days: or months is required'],
  [[{ ...FLIGHT, days: 1 }], '[0].maxMin: is longer than its window'],
  [[{ ...DUTY, months: 13 }], '[0].months'],
  [[PILOT_FLIGHT, { ...FLIGHT, role: 'PILOT' }], '[1]: has the same role, measure and window as [0]'],
])('%j is refused', async (limits, cause) => {
  const { status, body } = await server.office.put('/hour-limits', limits);
  expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  expect(await stored()).toEqual([]);
});

test.each([
  ['English', 'role,measure,window,max\nPilot,flight,28 days,90\n,duty,12 months,2000:30'],
  ['Japanese', '乗務時間制限\n\n職種,区分,期間,上限\nPilot,乗務時間,２８日間,90時間\n,勤務,12暦月,2000:30:00'],
  ['loose typing', 'Role;Type;Period;Maximum (hours)\n Pilot ;BLOCK;28d;90.0\n-;Duty time;12 calendar months;2,000:30'],
  [
    'a workbook',
    workbook({
      Limits: sheetXml([
        ['role', 'measure', 'window', 'max'],
        ['Pilot', 'flight', '28 days', '90:00'],
        ['', 'duty', '12 months', '2000:30'],
      ]),
    }),
  ],
])('a file in %s gives the same limits', async (_title, file) => {
  expect((await run('hour-limits', file)).error).toBeUndefined();
  expect(await stored()).toEqual([PILOT_FLIGHT, DUTY]);
});

test("the manual's file prints what the manual shows", async () => {
  await Promise.all([setRole('C1', null), setRole('P1', 'Pilot')]);
  const [[file], [shown]] = ['csv', 'text'].map((language) => blocksOf('hours.md', language));
  expect(await run('hour-limits', file)).toEqual({ out: shown.trim(), remarks: '', error: undefined });
});

test('every doubtful line is named, and nothing is sent', async () => {
  const { error } = await run(
    'hour-limits',
    'measure,window,max\nflight,28 days,100\nflight,28d,90\nrest,7 days,30\nduty,1 year,2000\nduty,28,190\nduty,7 days,60.30\nduty,14 days,6600',
  );
  expect(error?.split('\n').slice(1)).toEqual(
    [
      'line 3: this role, measure and window is also on line 2',
      'line 4: measure "rest"',
      'line 5: window "1 year"',
      'line 6: window "28"',
      'line 7: max "60.30"',
      'line 8: max "6600" is longer than its window',
    ].map((cause) => expect.stringContaining(cause)),
  );
  expect(await stored()).toEqual([]);
});

test("the crew list's roles pick the limits, and the counts show a role that nobody has", async () => {
  const roles = async () => (await ok(server.office.get('/crew'))).map(({ role }) => role);
  await run('crew', 'account,employee no,name,base,職種\nC1,1,Sato,HND,Cabin\nP1,2,Ito,HND,Pilot');
  await run('crew', 'account,employee no,name,base\nC1,1,Sato,HND');
  expect(await roles()).toEqual(['Cabin', 'Pilot']);
  expect(await run('hour-limits', 'role,measure,window,max\npilot,flight,28 days,90\nCabn,duty,3 months,500')).toEqual({
    out: [
      'pilot: 90:00 of flight time in 28 days, for 1 person',
      'Cabn: 500:00 of duty time in 3 months, for 0 people',
      'Loaded 2 hour limits, in place of any before.',
    ].join('\n'),
    remarks: 'No limit holds for 1 person. Check the roles in the crew list.',
    error: undefined,
  });
  await run('crew', 'account,employee no,name,base,role\nC1,1,Sato,HND,');
  expect(await roles()).toEqual([null, 'Pilot']);
});
