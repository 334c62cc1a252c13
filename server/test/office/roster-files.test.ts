import Encoding from 'encoding-japanese';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { MAX_ROWS } from '../../src/commands/office/readers/grid';
import { daysIn, rostersIn, sample } from './support';

const HEADER = 'account,date,duty,report,flight,from,start,to,end,release';
const csv = (...rows: string[]) => [HEADER, ...rows].join('\n');
const CLEAN = readFileSync(sample('clean.csv'), 'utf8').replaceAll('\r', '');
const EXPECTED = JSON.parse(readFileSync(sample('expected.json'), 'utf8'));

describe('a file saved another way gives the same days', () => {
  const withHeader = (header: string) => CLEAN.replace(/.*/, header);
  const japanese = withHeader(
    'アカウント,日付,勤務,パターン,出頭,業務,便名,出発地,出発時刻,到着地,到着時刻,退勤,便乗,パスポート,食事',
  );
  test.each<[string, string | Uint8Array]>([
    ['tabs in UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    [
      'Japanese headings in Shift_JIS',
      Buffer.from(Encoding.convert(japanese, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    ],
    ['bars', CLEAN.replaceAll(',', '|')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['doubled Windows line ends', CLEAN.replaceAll('\n', '\r\r\n')],
    ['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
    ['full-width throughout', CLEAN.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0))],
    ['a title that says when it was printed', `sep=,\nRoster,Printed 2030-01-25 10:00 JST\n\n${CLEAN}`],
    ['the header again on each page', CLEAN.replace('C1001,2030-02-06', `${CLEAN.split('\n')[0]}\n$&`)],
    ['a column of remarks', CLEAN.replace(/^(?=account)/m, 'remarks,').replace(/^C1001/gm, '"a, b\nc",$&')],
    ['dashes in empty cells', CLEAN.replace(/(?<=,)(?=,)/g, '-')],
    ['ditto marks', CLEAN.replace('C1001,2030-02-04,DOM,,,', '〃,〃,〃,,,')],
    ['the latest date first', CLEAN.replace(/\n([^]*)\n(C1001,2030-02-08.*)/, '\n$2\n$1')],
    ['report and release on every row', CLEAN.replace('DOM,,,', 'DOM,,06:40,').replace('09:10,', '09:10,11:40')],
  ])('%s', async (_, content) => expect(await daysIn(content)).toMatchObject(EXPECTED));
});

describe('dates', () => {
  const datesOf = async (cells: string[], options = {}) =>
    (await daysIn(csv(...cells.map((cell) => `C1001,"${cell}",OFF`)), options)).map(({ date }) => date);

  test.each([
    '2030/2/4',
    '2030.02.04',
    '20300204',
    '2030年2月4日',
    '2030年2月4日(月)',
    '2030/02/04 月曜日',
    '令和12年2月4日',
    'R12.2.4',
    '04FEB30',
    '4-Feb-2030',
    'Mon 4th February 2030',
    'Feb 4, 2030',
    '2030-02-04 00:00:00',
  ])('%s', async (cell) => expect(await datesOf([cell])).toEqual(['2030-02-04']));

  test('one date settles the order for the file, and --date-order settles the rest', async () => {
    expect(await datesOf(['04/02/2030', '13/02/2030'])).toEqual(['2030-02-04', '2030-02-13']);
    expect(await datesOf(['04/02/2030', '04/13/2030'])).toEqual(['2030-04-02', '2030-04-13']);
    expect(await datesOf(['30/02/04'], { dateOrder: 'ymd' })).toEqual(['2030-02-04']);
  });

  test.each([
    [['27/02/04'], /line 2: .*dmy for 2004-02-27, or --date-order ymd for 2027-02-04/],
    [['13/02/2030', '02/14/2030'], /line 3: .*another order than "13\/02\/2030" on line 2/],
    [['2/4'], /has no year/],
    [['47518'], /is a spreadsheet number/],
    [['2030-02-30'], /is not a date/],
    [['2030-02-04 (火)'], /wrong weekday: 2030-02-04 is a Monday/],
    [['2030-02-04', '2031-02-05'], /line 3: .*366 days after.*Check the year/],
  ])('%j is refused', (cells, cause) => expect(datesOf(cells)).rejects.toThrow(cause));
});

describe('times', () => {
  const startOf = async (cell: string, options = {}) =>
    (await daysIn(csv(`C1001,2030-02-04,SBY,,,LAX,${cell},,2030-02-07 12:00`), options))[0]?.jobs[0]?.startUtc;

  test.each([
    ...['18:05', '1805', '18.05', '18h05', '18:05:00', '6:05 PM', '18時5分', '午後6:05', "'1805", '18:05L'].map(
      (cell) => [cell, '2030-02-05T02:05:00Z'],
    ),
    ...['25:30', '01:30+1', '1:30 (+1)', '翌1:30', '2030-02-05 01:30'].map((cell) => [cell, '2030-02-05T09:30:00Z']),
    ['12:10 AM', '2030-02-04T08:10:00Z'],
    ['23:00−1', '2030-02-04T07:00:00Z'],
    ['18:05Z', '2030-02-04T18:05:00Z'],
    ['18:05 JST', '2030-02-04T09:05:00Z'],
    ['18:05-08:00', '2030-02-05T02:05:00Z'],
  ])('%s at Los Angeles', async (cell, instant) => expect(await startOf(cell)).toBe(instant));

  test('--times sets the clock, except for a cell that names its own', async () => {
    expect(await startOf('18:05', { times: 'utc' })).toBe('2030-02-04T18:05:00Z');
    expect(await startOf('18:05', { times: 'jst' })).toBe('2030-02-04T09:05:00Z');
    expect(await startOf('18:05L', { times: 'utc' })).toBe('2030-02-05T02:05:00Z');
  });

  test.each([
    ['9', /could be hours or minutes/],
    ['0.75', /spreadsheet number/],
    ['18:60', /is not a time/],
    ['18:05:30', /has seconds/],
    ['午前12:30', /midnight or noon/],
    ['25:30+1', /its day in two ways/],
    ['10:00+9', /UTC offset is written as \+09:00/],
    ['09:00-10:00', /offset that is not in use at LAX/],
  ])('%s is refused', (cell, cause) => expect(startOf(cell)).rejects.toThrow(cause));

  test('5 is 00:05 only where a spreadsheet has made every time a number', async () => {
    const [day] = await daysIn(csv('C1001,2030-02-06,INT,2235,CS106,HND,5,LAX,1710,1740'));
    expect(day?.jobs[0]?.startUtc).toBe('2030-02-06T15:05:00Z');
    await expect(daysIn(csv('C1001,2030-02-06,SBY,,,,9,,1730', 'C1001,2030-02-07,SBY,,,,0900,,1730'))).rejects.toThrow(
      /line 2: start "9" could be hours or minutes/,
    );
  });

  test('0.25 is 00:25 only where the other times are written with a stop too', async () => {
    const night = (end: string) => daysIn(csv(`C1001,2030-02-06,SBY,,,,0.25,,${end}`));
    expect((await night('5.30'))[0]?.jobs[0]?.startUtc).toBe('2030-02-05T15:25:00Z');
    for (const end of ['0.50', '1.25', '5:30'])
      await expect(night(end)).rejects.toThrow(/start "0.25" is a spreadsheet number/);
  });

  test('an hour that occurs twice needs its offset', async () => {
    const night = (start: string) => daysIn(csv(`C1001,2030-11-03,INT,,CS105,LAX,${start},HND,06:00+1`));
    await expect(night('01:30')).rejects.toThrow(/occurs twice.*01:30-07:00 for the first, or 01:30-08:00 for the/);
    expect((await night('01:30-08:00'))[0]?.jobs[0]?.startUtc).toBe('2030-11-03T09:30:00Z');
  });

  test("Vancouver's rules are the current ones", async () => {
    const [day] = await daysIn(csv('C1001,2027-01-15,SBY,,,YVR,10:00,,12:00'));
    expect(day?.jobs[0]?.startUtc).toBe('2027-01-15T17:00:00Z');
  });

  test.each([
    ['a title', `All times are UTC\n${csv('C1001,2030-02-04,SBY,,,,09:00,,17:00')}`, 1],
    ['a heading', csv('C1001,2030-02-04,SBY,,,,09:00,,17:00').replace('start', 'Start (UTC)'), 1],
    ['a column', `${HEADER},tz\nC1001,2030-02-04,SBY,,,,09:00,,17:00,,UTC`, 2],
  ])('%s that says UTC is not read as local time', async (_, content, line) => {
    await expect(daysIn(content)).rejects.toThrow(new RegExp(`line ${line}: .*--times`));
    expect((await daysIn(content, { times: 'utc' }))[0]?.jobs[0]?.startUtc).toBe('2030-02-04T09:00:00Z');
  });
});

describe('duties', () => {
  const OUT = 'C1001,2030-02-04,DOM,09:00,CS053,HND,10:00,CTS,11:35,';
  const NEW_YORK = 'C1001,2030-02-04,INT,08:50,CS110,HND,10:20,JFK,09:00,';

  test.each([
    ['a start before the report', [OUT.replace('10:00', '08:00')], /line 2: start "08:00" would be 23 h 00 min after/],
    ['an end before the start', [OUT.replace('11:35', '09:35')], /line 2: .*no leg is over 20 hours/],
    ['a release before the end', [`${OUT}11:05`], /line 2: release "11:05" would be 23 h 30 min/],
    ['legs out of order', [OUT, ',,,,CS051,HND,07:00,CTS,08:35'], /line 3: .*rows out of order/],
    ['a long flight pasted twice', [NEW_YORK, NEW_YORK], /line 3: repeats the job on line 2/],
    ['a flight with no arrival', ['C1001,2030-02-04,DOM,09:00,CS053,HND,10:00'], /CS053 has no "to" or "end"/],
    ['two flights in one cell', [OUT.replace('CS053', 'CS053/054')], /is not one flight number/],
    ['a word after a flight', [OUT.replace('CS053', 'CS053 DH')], /is not one flight number/],
    ['a word before one', [OUT.replace('CS053', 'DH CS053')], /is not one flight number/],
    ['two duties on one date', [OUT, 'C1001,2030-02-04,OFF'], /line 3: this duty and the one on line 2/],
    [
      'overlapping duties',
      [NEW_YORK.replace('09:00', '11:00'), 'C1001,2030-02-05,SBY,,,HND,00:30,,08:00'],
      /before the last job/,
    ],
    ['a time abroad with no place', [NEW_YORK, 'C1001,2030-02-06,SBY,,,,09:00,,17:00'], /line 3: "from" is needed/],
    ['a stray full stop', [OUT.replace('DOM', 'DH.')], /line 2: duty "DH." ends with a stray full stop/],
    ['a Japanese one', ['C1001,2030-02-04,OFF。'], /line 2: duty "OFF。" ends with a stray full stop/],
    ['a stranger', ['C9999,2030-02-04,OFF'], /line 2: account "C9999" is not on the server/],
    ['a first row with no account', [',2030-02-04,OFF'], /no row above to continue/],
    ['a spreadsheet error', ['C1001,2030-02-04,#REF!'], /duty holds the spreadsheet error #REF!/],
    ['a stray separator', [`${OUT},,note`], /more cells than the header/],
    ['an open quotation mark', [OUT, 'C1001,"2030-02-05,OFF'], /line 3: has a quotation mark/],
  ])('%s is refused', (_, rows, cause) => expect(daysIn(csv(...rows))).rejects.toThrow(cause));

  test('a lost or misspelt column is noticed', async () => {
    await expect(daysIn(CLEAN.replace('report', 'reprot'))).rejects.toThrow(
      /"reprot" is not a column. Call it "report"/,
    );
    await expect(daysIn(CLEAN.replace('flight', 'service'))).rejects.toThrow(/line 2: job FLT has no "flight"/);
  });

  test('every faulty line is listed at once', async () => {
    const rows = [OUT.replace('CTS', 'XX'), 'C1001,2030-02-05,OFF', 'C1002,2030-02-05,SBY,,,,9:99,,17:00'];
    await expect(daysIn(csv(...rows))).rejects.toThrow(/line 2: to "XX".*\nline 4: start "9:99"[^\n]*$/);
  });

  test('a job coded DH is a deadhead without the column', async () => {
    const [day] = await daysIn(`${HEADER},job\n${OUT},DH`);
    expect(day?.jobs).toMatchObject([{ jobCode: 'DH', deadhead: true }]);
  });

  test('two duties on one UTC date stay two, or the file is refused', async () => {
    const first = 'C1001,2030-02-04,DOM,,CS053,HND,01:00,CTS,02:35';
    const datesWith = async (second: string) =>
      (await daysIn(csv(first, second), { times: 'utc' })).map(({ date }) => date);
    const both = ['2030-02-04', '2030-02-05'];
    expect(await datesWith(',,,21:00,CS050,CTS,22:00,HND,23:35')).toEqual(both);
    expect(await datesWith(',2030-02-05,,,CS050,CTS,22:00-1,HND,23:35')).toEqual(both);
    await expect(datesWith(',,,,CS050,CTS,22:00,HND,23:35')).rejects.toThrow(/line 3: .*is on 2030-02-05 in Japan/);
  });

  test('a duty abroad wins over the day off on its JST date', async () => {
    const rows = ['C1001,2030-02-08,INT,23:15,CS105,LAX,00:45,HND,05:00', 'C1001,2030-02-09,OFF'];
    for (const order of [rows, rows.toReversed()]) {
      expect(await daysIn(csv(...order))).toMatchObject([{ date: '2030-02-09', dutyCode: 'INT' }]);
    }
  });

  test('each person has their own range, unless --from and --to give one', async () => {
    const content = csv('C1001,2030-02-04,OFF', 'C1002,2030-02-10,OFF', ',2030-03-12,OFF');
    expect(await rostersIn(content)).toMatchObject([
      { from: '2030-02-04', to: '2030-02-04' },
      { from: '2030-02-10', to: '2030-03-12' },
    ]);
    const february = { from: '2030-02-01', to: '2030-02-28' };
    expect(await rostersIn(content, february)).toMatchObject([
      february,
      { ...february, days: [{ date: '2030-02-10' }] },
    ]);
  });

  test('a file past a limit is refused', async () => {
    await expect(daysIn(csv('x'.repeat(30_000)))).rejects.toThrow(/line 2: is over 20000 characters/);
    await expect(daysIn(csv('\n'.repeat(MAX_ROWS + 1)))).rejects.toThrow(/over 1048576 rows/);
  });
});
