// Headings, free text and the flight column.
import { describe, expect, test } from 'vitest';
import { daysIn } from './support';

const LEG = 'C1001,2030-02-04,DOM,HND,10:00,CTS,11:35';
const NEXT_LEG = ',,,CTS,12:30,FUK,15:00';
const DAY_OFF = 'C1001,2030-02-05,OFF,,,,';
const read = (headings: string, ...rows: string[]) =>
  daysIn([`account,date,duty,from,start,to,end,${headings}`, ...rows].join('\n'));

describe('free text', () => {
  test.each(['place,hotel,hotel_phone,hotel_address,note', '会場,宿泊先,ホテル電話番号,ホテル住所,連絡事項'])(
    'arrives as it was written under %s',
    async (headings) => {
      const place = '訓練センター　第２棟 ①';
      const stay = { hotel: 'Hôtel ｸﾞﾗﾝﾄﾞタワー Ⅱ', phone: '+81 (0)11-555-0100', address: '北１条西２−３' };
      const note = "'Gate 5' – ½ h early?\n㈱ルート";
      const [day] = await read(headings, `${LEG},${place},${Object.values(stay)},"${note}"`);
      expect(day).toMatchObject({ stay, note, jobs: [{ place }] });
    },
  );

  test.each(['\0', '\x01', '\v', '\x1b', '\x7f'])(
    'the control character %j is named, and garbles nothing',
    async (character) => {
      await expect(read('note', `${LEG},北${character}口`)).rejects.toThrow(
        'line 2: holds an invisible control character',
      );
    },
  );

  test.each(['0115550100', "'0115550100", '="0115550100"'])('the phone number %s keeps its zero', async (phone) => {
    expect(await read('hotel,hotel_phone', `${LEG},Inn,${phone}`)).toMatchObject([{ stay: { phone: '0115550100' } }]);
  });

  test("a duty's rows share one hotel, and their notes are joined", async () => {
    const rows = [`${LEG},Inn,,One`, ',,,,,,,,,One', `${NEXT_LEG},Inn,0115,Two`, `${DAY_OFF},〃,-,-`];
    expect(await read('hotel,hotel_phone,note', ...rows)).toMatchObject([
      { stay: { hotel: 'Inn', phone: '0115' }, note: 'One\nTwo' },
      { stay: { hotel: 'Inn', phone: undefined }, note: undefined },
    ]);
  });

  test('a duty abroad takes the note of the free row that it wins over', async () => {
    const days = await read('note', 'C1001,2030-02-04,SBY,LAX,12:00,,18:00,One', `${DAY_OFF},Two`);
    expect(days).toMatchObject([{ date: '2030-02-05', dutyCode: 'SBY', note: 'One\nTwo' }]);
  });

  test.each([
    ['place', [`${DAY_OFF},Room 2`], /line 2: "place" is for a job/],
    ['place', ['C1001,2030-02-05,OFF,,00:00,,24:00,Home'], /line 2: "place" is for a job/],
    ['hotel_phone', [`${LEG},0115`], /line 2: hotel_phone "0115" has no "hotel"/],
    ['hotel_address', [LEG, `${NEXT_LEG},Tenjin`], /line 3: hotel_address "Tenjin" has no "hotel"/],
    ['hotel', [`${LEG},North`, `${NEXT_LEG},South`], /line 3: hotel "South" differs from "North".* line 2/],
    ['hotel', [`${LEG},yes`], /is not a hotel's name/],
    ['hotel', [`${LEG},H?tel`], /lost characters/],
    ['hotel', [`${LEG},Inn`, NEXT_LEG, `${DAY_OFF},同上`], /nothing above it/],
    ['hotel,hotel_phone', [`${LEG},Inn,8.11156E+11`], /is a spreadsheet number/],
    ['note', [`${LEG},${'a'.repeat(600)}`, `${NEXT_LEG},${'b'.repeat(600)}`], /line 2: note is over 1000 characters/],
  ])('a faulty %s is refused (%#)', (headings, rows, cause) => expect(read(headings, ...rows)).rejects.toThrow(cause));
});

describe('headings', () => {
  test.each([
    'Notes',
    'Note (internal)',
    'Remarks',
    '備考',
    'メモ',
    'Workplace',
    'Plane',
    'Hotel code',
    'Pickup point',
    'Dates',
  ])('%s is ignored', async (heading) => expect(await read(heading, `${LEG},private`)).toEqual(await read('', LEG)));

  test.each(['pikcup', 'hotel adress'])('%s is a misspelling', (heading) =>
    expect(read(heading, LEG)).rejects.toThrow(/is not a column/),
  );

  test('a pick-up heading that names another clock is noticed', () =>
    expect(read('Pick-up (UTC)', `${LEG},09:00`)).rejects.toThrow(/needs --times utc/));
});

describe('the flight column', () => {
  const jobOf = async (cells: string) => (await read('flight,deadhead', `${LEG},${cells}`))[0]?.jobs[0];

  test.each([
    ['cs 053便,', { jobCode: 'FLT', flightNo: 'CS053', deadhead: false }],
    ['7G 21,ＤＨ', { jobCode: 'FLT', flightNo: '7G21', deadhead: true }],
    ['U2 8001,', { flightNo: 'U28001' }],
    ['Ferry 1,', { flightNo: 'FERRY1', deadhead: false }],
    ['のぞみ21号,', { jobCode: 'DH', flightNo: 'のぞみ21号', deadhead: true }],
    ['スカイライナー,yes', { jobCode: 'DH', flightNo: 'スカイライナー' }],
    ['Narita Express 5,yes', { flightNo: 'Narita Express 5' }],
  ])('%s', async (cells, job) => expect(await jobOf(cells)).toMatchObject(job));

  test.each(['CS053 CS054', 'CS053-054', 'CS1 CS2', 'のぞみ21号・ひかり5号', 'CS053欠航', '???', 'TBD'])(
    '%s is refused, even as a deadhead',
    (cell) => expect(jobOf(`${cell},yes`)).rejects.toThrow(/line 2: flight .* is not one flight number/),
  );

  test.each(['未定,', 'のぞみ21号,no'])('%s is not a flight to operate', (cells) =>
    expect(jobOf(cells)).rejects.toThrow(/set "deadhead" to yes/),
  );
});
