import { DAY_MS, addDays } from '@crewsched/core';
import fc from 'fast-check';
import { Zip, ZipPassThrough } from 'fflate';
import { readFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { CODE_TABLE, readCodeList } from '../../src/commands/office/readers/code-list';
import { CREW_TABLE, readCrewList } from '../../src/commands/office/readers/crew-list';
import { MAX_UNPACKED_BYTES, MEGABYTE } from '../../src/commands/office/readers/grid';
import { HOUR_LIMIT_TABLE, readHourLimitList } from '../../src/commands/office/readers/hour-limit-list';
import { parseTable } from '../../src/commands/office/readers/table';
import { readSheets } from '../../src/commands/office/readers/xlsx';
import { placeFinder } from '../../src/platform/places/directory';
import { daysIn, sample, sheetXml, workbook, type SheetCell } from './support';

const FEBRUARY_4 = 47_518;
const irregular = (name: string) => readFileSync(sample(`irregular/${name}`));
const sheet = (...rows: SheetCell[][]) => sheetXml([['account', 'date', 'duty', 'start', 'end'], ...rows]);
const merges = (...ranges: string[]) =>
  `<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells>`;
const textsOf = (cells: SheetCell[], options = {}) =>
  readSheets(workbook({ Sheet: sheetXml([cells]) }, options))[0]?.grid.row(0).cells;

describe('the samples', () => {
  test.each(['1904', 'merged-trip', 'dotted-times', 'era-dates', 'footnote', 'two-row-header'])(
    '%s.xlsx gives the same days as workbooks.csv',
    async (name) => {
      const days = await daysIn(irregular(`${name}.xlsx`));
      expect(days).toEqual(await daysIn(irregular('workbooks.csv')));
      expect(days.at(-1)).toMatchObject({ reportUtc: '2030-02-16T07:15:00Z', tripId: 'T12', passportRequired: true });
    },
  );

  test('yyyymmdd.xlsx and hhmm.xlsx hold a date and times', async () => {
    expect(await daysIn(irregular('yyyymmdd.xlsx'))).toMatchObject([{ date: '2030-02-04' }]);
    expect(await daysIn(irregular('hhmm.xlsx'))).toMatchObject([
      { reportUtc: '2030-02-03T21:00:00Z', releaseUtc: '2030-02-04T09:00:00Z' },
    ]);
  });

  test('a merged base holds for everybody, and a padded number keeps its zeros', async () => {
    const crewIn = async (name: string) =>
      readCrewList(await parseTable(irregular(name), CREW_TABLE), placeFinder([])).map(({ input }) => input);
    expect((await crewIn('crew-merged-base.xlsx')).map((input) => input.baseAirport)).toEqual(['HND', 'HND', 'HND']);
    expect((await crewIn('crew-padded-number.xlsx')).map((input) => input.employeeNo)).toEqual([
      '004582',
      '104583',
      '000071',
    ]);
  });

  test('a merged group holds for each code', async () => {
    const codes = readCodeList(await parseTable(irregular('codes-merged-group.xlsx'), CODE_TABLE));
    expect(codes[1]).toMatchObject({ code: 'INT', group: 'FLIGHT' });
  });
});

describe('cells', () => {
  test.each<[string, SheetCell, SheetCell]>([
    ['times, one past 24 hours', { serial: 0.9444444444444444 }, { serial: 1.0625 }],
    ['dates with times', { serial: FEBRUARY_4 + 0.94444444444 }, { serial: FEBRUARY_4 + 1.0625 }],
    ['ISO dates', { xml: ' t="d"><v>22:40:00</v>' }, { xml: ' t="d" s="1"><v>2030-02-05T01:30:00.000Z</v>' }],
    ['numbers', 2240, 130],
    ['a formula with its result', '22:40', { xml: ' s="1"><f>D2+TIME(2,50,0)</f><v>1.0625</v>' }],
  ])('that hold %s', async (_, start, end) => {
    const [day] = await daysIn(workbook({ Roster: sheet(['C1001', { serial: FEBRUARY_4 }, 'SBY', start, end]) }));
    expect(day?.jobs).toMatchObject([{ startUtc: '2030-02-04T13:40:00Z', endUtc: '2030-02-04T16:30:00Z' }]);
  });

  test.each<[SheetCell, string]>([
    // Japanese Excel's own formats, which a file names only by number.
    [{ serial: FEBRUARY_4, format: 31 }, '2030-02-04'],
    [{ serial: FEBRUARY_4, format: 57 }, '2030-02-04'],
    [{ serial: 0.25, format: 32 }, '6:00'],
    [{ serial: 0, format: 20 }, '0:00'],
    [{ serial: FEBRUARY_4 + 0.625, format: 14 }, '2030-02-04 15:00'],
    [{ xml: ' t="d"><v>2030-02-04</v>' }, '2030-02-04'],
    [{ serial: 5, format: '0000' }, '0005'],
    [{ serial: 640, format: '00\\:00' }, '06:40'],
    [{ serial: 92.5, format: '0' }, '92.5'],
    [{ serial: 0.2778, format: '0.00' }, '0.2778'],
    [{ serial: 104_582, format: '#,##0' }, '104582'],
    [{ serial: 104_582, format: '0.00' }, '104582'],
    [{ serial: 0, format: ';;;' }, '0'],
    [819_055_550_100, '819055550100'],
    [{ xml: ' t="b"><v>0</v>' }, 'false'],
    [{ xml: ' t="inlineStr"><is><t>佐藤</t><rPh sb="0" eb="2"><t>サトウ</t></rPh></is>' }, '佐藤'],
  ])('%j reads as %j', (cell, text) => expect(textsOf([cell])).toEqual([text]));

  test('any date, time or duration comes back, in either date system', () => {
    const durations = fc.oneof(
      fc.nat(8784 * 60),
      fc.integer({ min: 58 * 24, max: 62 * 24 }).map((hours) => hours * 60),
    );
    const clock = (minutes: number) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    const comesBack = fc.property(fc.boolean(), fc.nat(30_000), durations, (date1904, days, minutes) => {
      const date = addDays('2000-01-01', days);
      const serial = (Date.parse(date) - Date.parse(date1904 ? '1904-01-01' : '1899-12-30')) / DAY_MS;
      const cells: SheetCell[] = [
        { serial, format: 14 },
        { serial: serial + (minutes % 1440) / 1440 },
        { serial: minutes / 1440, format: '[h]:mm' },
      ];
      expect(textsOf(cells, { date1904 })).toEqual([date, `${date} ${clock(minutes % 1440)}`, clock(minutes)]);
    });
    fc.assert(comesBack, { seed: 1904, numRuns: 200, examples: [[false, 0, 1440 * 60]] });
  });

  test('an hour limit may be a duration', async () => {
    const rows: SheetCell[][] = [
      ['measure', 'window', 'max'],
      ['flight', '28 days', { serial: 100 / 24, format: '[h]:mm' }],
      ['duty', '12 months', { serial: 2000.5 / 24, format: '[h]:mm' }],
    ];
    const table = await parseTable(Buffer.from(workbook({ Limits: sheetXml(rows) })), HOUR_LIMIT_TABLE);
    expect(readHourLimitList(table).map(({ maxMin }) => maxMin)).toEqual([6000, 120_030]);
  });

  test.each([
    [' t="e"><v>#N/A</v>', 'the spreadsheet error #N/A'],
    [' t="e"><v>#SPILL!</v>', 'the spreadsheet error #SPILL!'],
    [' t="e"><v>#GETTING_DATA</v>', 'the spreadsheet error #ERROR!'],
    ['><f>B2+1</f>', 'the spreadsheet error #FORMULA!'],
    ['><f>B2+1</f><v></v>', 'the spreadsheet error #FORMULA!'],
    [' s="1" t="n"><f>B2+1</f><v/>', 'the spreadsheet error #FORMULA!'],
    [' t="str"><f>B2+1</f>', 'the spreadsheet error #FORMULA!'],
    [' s="1"><v>-0.25</v>', 'the spreadsheet error ########'],
    [' t="str"><v>_x000B_</v>', 'an invisible control character (U+000B)'],
  ])('<c%s</c> is not taken for a blank that continues the row above', async (xml, cause) => {
    const rows = sheet(['C1001', '2030-02-04', 'OFF'], ['C1001', { xml }, 'OFF']);
    await expect(daysIn(workbook({ Roster: rows }))).rejects.toThrow(`line 3: date holds ${cause}`);
  });

  test('a formula whose result is empty is a blank', () => {
    expect(textsOf([{ xml: ' t="str"><f>""</f><v></v>' }, 'next'])).toEqual(['', 'next']);
  });
});

describe('a merged cell', () => {
  const HEADER = ['account', 'date', 'duty', 'trip', 'start', 'end', 'deadhead', 'passport', 'meal'];
  const read = (rows: SheetCell[][], ...ranges: string[]) =>
    daysIn(workbook({ Roster: sheetXml([HEADER, ...rows], merges(...ranges)) }));
  const FIRST = ['C1001', '2030-02-04', 'TAXI', '', '09:00', '10:00', 'yes', 'yes'];

  test('counts on each of its rows, whatever lies hidden under it', async () => {
    const [day] = await read([FIRST, ['', '', '', '', '11:00', '12:00', 'no']], 'G2:G3');
    expect(day?.jobs.map(({ deadhead }) => deadhead)).toEqual([true, true]);
  });

  test('counts in each of its columns if it is a tick, and only in the first if it is a word', async () => {
    expect(await read([FIRST, ['', '2030-02-05', 'OFF']], 'H2:I2', 'C3:I3')).toMatchObject([
      { passportRequired: true, mealProvided: true },
      { dutyCode: 'OFF', tripId: null },
    ]);
  });

  test('makes no row of its own', async () => {
    const days = await read([FIRST], 'A2:A1048576', ...[...'BCDEFGH'].map((column) => `${column}2:${column}3`));
    expect(days).toEqual(await read([FIRST]));
  });
});

test('the sheet with the table is found, and two need a choice', async () => {
  const sheets = { Notes: sheetXml([['Read me']]), Draft: sheet(['C1001', '2030-02-04', 'OFF']) };
  expect(await daysIn(workbook(sheets))).toMatchObject([{ dutyCode: 'OFF' }]);
  const both = workbook({ ...sheets, Final: sheet(['C1001', '2030-02-04', 'AL']) });
  await expect(daysIn(both)).rejects.toThrow(/"Draft", "Final" each hold a table/);
  expect(await daysIn(both, {}, 'Final')).toMatchObject([{ dutyCode: 'AL' }]);
});

/** Each of its parts unpacks to a megabyte, and says that it is far smaller. */
function overlargeZip(): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const megabyte = deflateRawSync(Buffer.alloc(MEGABYTE));
  for (let count = 0; count <= MAX_UNPACKED_BYTES / MEGABYTE; count++) {
    const part = Object.assign(new ZipPassThrough(`xl/${count}.xml`), { compression: 8 });
    zip.add(part);
    part.push(megabyte, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

const withSheet = (xml: string) => workbook({ Roster: xml });

test.each([
  ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  ['a cut file', readFileSync(sample('workbook.xlsx')).subarray(0, 900), /damaged/],
  [
    'a sheet that cannot be read',
    workbook({ Draft: sheet(['C1001', '2030-02-04', 'OFF']), Final: sheet([{ xml: ' t="s"><v>9</v>' }]) }),
    /damaged/,
  ],
  ['a date cell with an offset', withSheet(sheet([{ xml: ' t="d"><v>2030-02-04T06:40:00+09:00</v>' }])), /UTC offset/],
  ['too much to unpack', overlargeZip(), /unpacks to over 256 MB/],
  ['a far stray cell', withSheet('<sheetData><row><c r="XFD900000"><v>1</v></c></row></sheetData>'), /stray cell/],
  ['a merge of the whole sheet', withSheet(sheet() + merges('A2:XFD1048576')), /merges or links over/],
  ['a link on the whole sheet', withSheet(`${sheet()}<hyperlink ref="A1:XFD1048576"/>`), /merges or links over/],
])('%s is refused', (_, bytes, cause) => expect(daysIn(bytes)).rejects.toThrow(cause));
