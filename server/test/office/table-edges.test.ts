// What stands above and below a table's rows.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CODE_TABLE } from '../../src/commands/office/readers/code-list';
import { CREW_TABLE } from '../../src/commands/office/readers/crew-list';
import { readCsv } from '../../src/commands/office/readers/csv';
import { HOUR_LIMIT_TABLE } from '../../src/commands/office/readers/hour-limit-list';
import { ROSTER_TABLE } from '../../src/commands/office/readers/roster-columns';
import { parseTable, type TableShape } from '../../src/commands/office/readers/table';
import { daysIn } from './support';

const HEADER = 'account,date,duty,from,start,to,end,note';
const ROW = 'C1001,2030-02-04,TAXI,HND,09:00,NRT,10:30';
const lines = (...rows: string[]) => Buffer.from(rows.join('\n'));

test('each row of a CSV file is read once, with its line, whatever the widths of those above it', () => {
  const cell = fc.constantFrom('', 'a', '勤務', 'a,b', 'a\nb', 'a,\nb,c\n,', 'a"b');
  const table = fc.array(fc.array(cell, { minLength: 1, maxLength: 4 }), { minLength: 1 });
  const quoted = (text) => (/[",\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
  fc.assert(
    fc.property(table, fc.constantFrom('', '\uFEFF'), fc.boolean(), (rows, mark, endsLastLine) => {
      const texts = rows.map((cells) => cells.map(quoted).join());
      const file = mark + texts.join('\n') + (endsLastLine || !texts.at(-1) ? '\n' : '');
      const lineOf = (index) => [...texts.slice(0, index), ''].join('\n').split('\n').length;
      expect(readCsv(Buffer.from(file), () => false).firstRows(Infinity)).toEqual(
        rows.map((cells, index) => ({ line: lineOf(index), cells })),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('a heading of two rows', () => {
  test.each([
    ['account,date,duty,Departure,,Arrival,', ',,,from,start,to,end'],
    ['Crew,Duty,,Departure,,Arrival,', 'ID,date,code,airport,time,airport,time'],
    ['アカウント,日付,勤務,出発,,到着,', ',,,空港,時刻,空港,時刻'],
    ['Who,When,What,Where,,,', HEADER],
    ['アカウント,日付,勤務,出発地,開始,到着地,終了', HEADER],
  ])('%s over %s', async (upper, lower) => {
    expect(await daysIn(lines(upper, lower, ROW))).toEqual(await daysIn(lines(HEADER, ROW)));
  });

  test.each([',,,,(UTC),,(UTC)', 'account,date,duty,from,UTC,to,UTC'])('names the clock in %s', async (lower) => {
    await expect(daysIn(lines(HEADER, lower, ROW))).rejects.toThrow(/"start \(?UTC\)?" needs --times utc/);
  });

  test('is refused if it gives a column twice', async () => {
    const content = lines('account,date,duty,report,', ',,,planned,actual', 'C1001,2030-02-04,SBY,09:00,09:30');
    await expect(daysIn(content)).rejects.toThrow(/"report planned" is not a column/);
  });

  test('keeps a private note private', async () => {
    const [day] = await daysIn(lines(HEADER, ',,,,,,,(internal)', `${ROW},Often late`));
    expect(day?.note).toBeUndefined();
  });
});

describe('under the table', () => {
  test.each([
    '※時刻は現地時間です',
    '* Subject to change',
    '(注) 変更の場合あり',
    'Note:,All times are local',
    'Printed 2030-01-25 10:00',
    '出力日,2030/1/25',
    'Page 1 of 1',
    'Ask the desk about any change.',
    '不明な点は連絡してください。',
    '以上',
    'Total,,1,,,,1:30',
    ',,合計,,,,1.5時間',
    'Total: 1 row',
  ])('%s is passed over', async (text) => {
    const { rows, footer } = await parseTable(lines(HEADER, ROW, '', text), ROSTER_TABLE);
    expect([[...rows].map(({ line }) => line), footer.map(({ line }) => line)]).toEqual([[2], [4]]);
  });

  const TABLES: Record<string, [TableShape<string>, string]> = {
    roster: [ROSTER_TABLE, HEADER],
    crew: [CREW_TABLE, 'name,account,employee_no,base'],
    code: [CODE_TABLE, 'description,code,kind'],
    limit: [HOUR_LIMIT_TABLE, 'role,measure,window,max'],
  };
  test.each([
    ['roster', 'C9999'],
    ['roster', 'Source'],
    ['roster', '*CA1001 2030-02-05 OFF'],
    ['roster', 'C1001 2030-02-05 OFF'],
    ['roster', 'C1001;2030-02-05;OFF'],
    ['roster', '*C1001,2030-02-05,OFF'],
    ['roster', '※C1001,2030-02-05'],
    ['roster', 'Total,2030-02-05,OFF'],
    ['roster', ',,※OFF'],
    ['roster', ',,,,,,12:30'],
    ['roster', ',,,,,,,※Bring your visa'],
    ['roster', ',,,,,,,Total 3 nights'],
    ['crew', 'Ann Marie Smith Jr.'],
    ['code', 'Standby at the airport hotel.'],
    ['limit', ',total,28 days,190'],
    ['limit', 'Total duty,,28 days,190'],
  ])("a %s file's %s stays a row", async (kind, text) => {
    const [shape, header] = TABLES[kind]!;
    const { rows, footer } = await parseTable(lines(header, '', text), shape);
    expect([rows.length, footer.length]).toEqual([1, 0]);
  });

  test('an error is no footnote', async () => {
    await expect(daysIn(lines(HEADER, ROW, '#REF!'))).rejects.toThrow('line 3: account holds the spreadsheet error');
  });

  test('a footnote that names another clock is heeded', async () => {
    await expect(daysIn(lines(HEADER, ROW, '※時刻はUTCです'))).rejects.toThrow(/line 3: .* needs --times utc/);
  });

  test('a note among the rows is refused, since it may bear on those below', async () => {
    await expect(daysIn(lines(HEADER, ROW, '※以下は案', 'C1002,2030-02-04,OFF'))).rejects.toThrow('line 3: account');
  });
});
