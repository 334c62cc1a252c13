import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ok, rosterDesk, startTestServer, type TestServer } from '../support';
import { crewsched, saved, sheetXml, workbook } from './support';

const CENTRE = { code: 'XTC', zone: 'Asia/Tokyo', name: 'Training Centre', nameJa: '訓練センター', city: '東京' };
const CENTRE_CELLS = Object.values(CENTRE);

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const run = (command: string[], file: string | Uint8Array) => crewsched([...command, saved(file), '--url', server.url]);
const load = (file: string | Uint8Array) => run(['places', 'load'], file);
const stored = () => ok(server.office.get('/places'));

test("the manual's file prints what the manual shows", async () => {
  const manual = readFileSync(new URL('../../../docs/places.md', import.meta.url), 'utf8');
  const block = (language: string) => manual.split(`\`\`\`${language}\n`)[1].split('\n```')[0];
  expect(await load(block('csv'))).toEqual({ out: block('text'), remarks: '', error: undefined });
});

test.each([
  ['English headings', `Code,Time zone,Name,Japanese name,City\n${CENTRE_CELLS}`],
  ['Japanese headings', `コード,タイムゾーン,英語名,日本語名,都市\n${CENTRE_CELLS}`],
  ['typed cells', 'code;zone;name;nameJa;city\n ｘｔｃ ;asia / tokyo;Training  Centre;訓練ｾﾝﾀｰ;東京'],
  ['a workbook', workbook({ Places: sheetXml([Object.keys(CENTRE), CENTRE_CELLS]) })],
])('%s give the same place', async (_title, file) => {
  expect((await load(file)).error).toBeUndefined();
  expect(await stored()).toEqual([CENTRE]);
});

test('every bad line is named, and nothing is sent', async () => {
  const { error } = await load(`code,zone,name,city
HND,Asia/Tokyo,Haneda
RJTT,Asia/Tokyo,Haneda
X01,JST,Office
X02,Etc/GMT+9,Office
X03,EST,Office
X,Asia/Tokyo,Office
X04,Asia/Tokyo,
X05,America/New York,Office,Columbus`);
  expect(error?.split('\n').slice(1)).toEqual(
    [
      'line 3: HND is also on line 2',
      'line 4: zone "JST" is not',
      'line 5: zone "Etc/GMT+9" is not',
      'line 6: zone "EST" is not',
      'line 7: code "X" must be',
      'line 8: name is blank',
      'line 9: city "Columbus" names several cities',
    ].map((cause) => expect.stringContaining(cause)),
  );
  expect(await stored()).toEqual([]);
});

test("a roster file's local times are read in the zone of a loaded place", async () => {
  const desk = rosterDesk(server.office, await server.addCrew('C1001'));
  const roster = 'account,date,duty,flight,from,start,to,end\nC1001,2027-02-10,INT,CS901,RJTT,10:00,XSIM,15:00';
  expect((await run(['import'], roster)).error).toContain('"XSIM"');
  await load('code,zone,name\nXSIM,Asia/Bangkok,Simulator');
  expect((await run(['import'], roster)).error).toBeUndefined();
  const [{ jobs }] = await desk.schedule();
  expect(jobs).toMatchObject([{ depAirport: 'HND', arrAirport: 'XSIM', endUtc: '2027-02-10T08:00:00Z' }]);
});
