// Which rows make a duty, and where its report and pick-up fall.
import { describe, expect, test } from 'vitest';
import { jst } from '../support';
import { daysIn } from './support';

const HEADER = 'date,duty,pickup,report,job,flight,from,start,to,end,release';
const read = (rows: string[], options = {}) =>
  daysIn([`account,${HEADER}`, ...rows.map((row) => `C1001,${row}`)].join('\n'), options);
const at = (time: string) => jst('2030-02-04', time);

const MORNING = '2030-02-04,DOM,,05:30,,CS011,HND,06:30,ITM,07:35,08:05';
const EVENING = '2030-02-04,DOM,,19:00,,CS040,ITM,20:00,HND,21:10,21:40';

describe('several duties on a date', () => {
  test.each([
    ['another report', [MORNING, EVENING]],
    ['the later one first', [EVENING, MORNING]],
    ['another code alone', [MORNING, ',SBY,,,,,ITM,19:00,,22:00']],
    ['a report after a flight that has none', ['2030-02-04,DOM,,,,CS011,HND,16:30,ITM,17:35', EVENING]],
    ['a report long after standby', ['2030-02-04,DOM,,,HSB,,ITM,05:00,,09:00', EVENING]],
    ['a report after a release', ['2030-02-04,DOM,,,HSB,,ITM,12:00,,15:00,15:00', EVENING.replace('21:40', '')]],
  ])('%s', async (_, rows) => {
    const duty = { date: '2030-02-04', jobs: [{}] };
    expect(await read(rows)).toMatchObject([duty, duty]);
  });

  test('standby under a release belongs to the report that follows it', async () => {
    expect(await read([MORNING, ',,,,HSB,,ITM,16:00,,18:00', EVENING])).toMatchObject([
      { releaseUtc: at('08:05'), jobs: [{ flightNo: 'CS011' }] },
      { reportUtc: at('19:00'), jobs: [{ jobCode: 'HSB' }, { flightNo: 'CS040' }] },
    ]);
  });

  test('the same report time on both sides of the date line is two reports', async () => {
    const rows = [
      '2030-02-04,INT,,20:00,,CS186,HND,21:30,HNL,09:30',
      '2030-02-04,INT,,20:00,,CS185,HNL,21:30,HND,01:30',
    ];
    expect(await read(rows)).toMatchObject([{ reportUtc: at('20:00') }, { reportUtc: jst('2030-02-05', '15:00') }]);
  });

  test('a job with no airport is at the base of its date', async () => {
    const days = await read(['2020-03-31,TRN,,,SIM,,,09:00,,12:00', '2020-04-01,OFF']);
    expect(days[0].jobs).toMatchObject([{ depAirport: 'ITM' }]);
  });

  test('a release on the first row still follows the last job', async () => {
    const rows = ['2030-02-04,INT,,07:00,DH,CS001,ITM,08:00,NRT,09:10,10:00', ',,,,,CS110,NRT,11:00,JFK,09:30'];
    expect(await read(rows)).toMatchObject([{ releaseUtc: '2030-02-04T15:00:00Z' }]);
  });

  test('a duty abroad is kept beside a bare report on its JST date', async () => {
    const rows = ['2030-02-03,INT,,08:00,,CS183,HNL,09:00,HND,12:30', '2030-02-04,SBY,,22:00'];
    expect(await read(rows)).toMatchObject([{ date: '2030-02-04' }, { date: '2030-02-04', reportUtc: at('22:00') }]);
  });

  test.each([
    [[MORNING, '2030-02-04,SBY,,08:00'], /line 3: report overlaps the duty on line 2/],
    [['2030-02-04,SBY,,,,,ITM,07:00,,12:00', MORNING], /line 2: this duty overlaps the duty on line 3/],
    [[EVENING, MORNING.replace('2030-02-04', '')], /line 3: report "05:30" .*before the one on line 2/],
    [[EVENING, '2030-02-04,GND,,,,,HND,00:30,,01:30'], /line 3: start "00:30" .*before the one on line 2/],
    [[MORNING.replace('08:05', ''), ',dom,,,,CS014,ITM,08:15,HND,09:25'], /line 3: duty "dom" differs from "DOM"/],
    [[...'012345678'].map((hour) => `2030-02-04,SBY,,0${hour}:00`), /line 2: 2030-02-04 in Japan has over 8 duties/],
  ])('%j is refused', (rows, cause) => expect(read(rows)).rejects.toThrow(cause));
});

describe('work before the report', () => {
  test.each([
    ['its own row', '', '10:00'],
    ['the first row', '10:00', ''],
    ['every row', '10:00', '10:00'],
  ])('with the report on %s, it is on the clock of the job after it', async (_, first, second) => {
    const flight = `,,,${second},,CS850,BKK,11:00,HND,19:00`;
    for (const opening of ['DH,CS849,HND,03:00,BKK,08:00', 'HSB,,BKK,06:00,,08:30', 'HSB,,BKK,06:00,,18:00']) {
      expect(await read([`2030-02-04,INT,,${first},${opening}`, flight]), opening).toMatchObject([
        { reportUtc: at('12:00'), jobs: [{}, { startUtc: at('13:00') }] },
      ]);
    }
  });

  test.each([
    ['', '00:30'],
    ['00:30', ''],
  ])('across midnight, the start needs its day (%#)', async (first, second) => {
    const from = (start: string) =>
      read([`2030-02-04,INT,,${first},HSB,,HND,${start},,23:30`, `,,,${second},,CS849,HND,01:30,BKK,06:30`]);
    await expect(from('22:00')).rejects.toThrow(/report "00:30" would be on the day after start "22:00" on line 2/);
    expect(await from('22:00-1')).toMatchObject([
      { date: '2030-02-04', reportUtc: at('00:30'), jobs: [{ startUtc: jst('2030-02-03', '22:00') }, {}] },
    ]);
  });

  test.each([
    [['2030-02-04,TRN,,10:00,SIM,,HND,09:00,,13:00'], /start "09:00" would be 23 h 00 min after report/],
    [['2030-02-04,DOM,,09:00,,CS011,HND,06:30,ITM,07:35', ',,,,,CS014,ITM,10:00,HND,11:10'], /line 2: start "06:30"/],
    [['2030-02-04,INT,,12:00,DH,CS106,HND,17:00,LAX,10:00', ',,,,,CS900,LAX,13:00,SFO,14:30'], /fits both.* line 3/],
  ])('%j is refused', (rows, cause) => expect(read(rows)).rejects.toThrow(cause));
});

describe('a pick-up', () => {
  test.each([
    ['on the date before', ['2030-02-04,INT,23:30,00:30,,CS849,HND,01:30,BKK,06:30'], jst('2030-02-03', '23:30')],
    ['abroad', ['2030-02-04,INT,22:15,23:15,,CS105,LAX,00:45,HND,05:00'], '2030-02-05T06:15:00Z'],
    ['on the day that clocks go forward', ['2030-03-10,SBY,19:45,20:25,,,LAX'], '2030-03-11T02:45:00Z'],
    ['with no report', ['2030-02-04,TRN,08:00,,SIM,,HND,09:00,,13:00'], at('08:00')],
    ['with no job', ['2030-02-04,SBY,08:00,09:00'], at('08:00')],
    ['long before, with its day', ['2030-02-04,SBY,04:00+0,09:00'], at('04:00')],
    ['after standby', ['2030-02-04,DOM,,,HSB,,HND,06:00,,08:30', ',,09:00,,,CS251,HND,11:00,FUK,13:00'], at('09:00')],
  ])('%s', async (_, rows, pickupUtc) => expect(await read(rows)).toMatchObject([{ pickupUtc }]));

  test.each([
    [['2030-02-04,SBY,09:30,09:00'], /line 2: pickup "09:30" would be 23 h 30 min before report "09:00"/],
    [['2030-02-04,SBY,09:30+0,09:00'], /line 2: pickup "09:30\+0" is after report/],
    [['2030-02-03,OFF', '2030-02-04,SBY,08:00-1,09:00'], /line 3: pickup is over 12 hours before/],
    [['2030-02-04,OFF,08:00'], /line 2: pickup "08:00" needs a report or a job/],
    [['2030-02-04,SBY,08:00,09:00', ',,08:10'], /line 3: pickup "08:10" differs from "08:00".* line 2/],
  ])('%j is refused', (rows, cause) => expect(read(rows)).rejects.toThrow(cause));
});

describe('a row that spans the whole day', () => {
  test.each([
    ['2030-02-04,OFF,,,,,,00:00,,24:00', 'local', '2030-02-04'],
    ['2030-02-04,公休,,,,,,00:00,,00:00', 'local', '2030-02-04'],
    ['2030-02-04,OFF,,00:00,,,,,,,23:59', 'local', '2030-02-04'],
    ['2030-02-04,OFF,,,,,SYD,00:00,,23:59', 'local', '2030-02-04'],
    ['2030-03-10,OFF,,,,,LAX,00:00,,23:59', 'local', '2030-03-10'],
    ['2030-02-04,OFF,,,,,,00:00,,23:59', 'utc', '2030-02-04'],
    ['2030-02-04,OFF,,,,,,15:00,,14:59+1', 'utc', '2030-02-05'],
  ])('%s in %s is a free day on %s', async (row, times, date) => {
    expect(await read([row], { times })).toMatchObject([{ date, reportUtc: null, releaseUtc: null, jobs: [] }]);
  });

  test.each([
    ['standby', '2030-02-04,SBY,,,,,,00:00,,24:00'],
    ['standby on a day off', '2030-02-04,OFF,,,HSB,,,00:00,,24:00'],
    ["half a day's leave", '2030-02-04,AL,,,,,,00:00,,12:00'],
    ["two days' leave", '2030-02-04,AL,,,,,,00:00,,23:59+1'],
  ])('%s keeps its job', async (_, row) => {
    expect(await read([row])).toMatchObject([{ jobs: [{ startUtc: at('00:00') }] }]);
  });
});
