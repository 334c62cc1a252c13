// Rosters shaped like real ones, sent to the real server.
import { dutiesIn, minutesBetween, restBetween, rosterContext, totalsFor, type DutyDay } from '@crewsched/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DEMO_CODES } from '../../src/commands/demo/codes';
import { FEBRUARY, jst, ok, rosterDesk, startTestServer, type TestServer } from '../support';
import { crewsched, sample, saved } from './support';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const irregular = (name: string) => sample(`irregular/${name}.csv`);
const run = (...args: string[]) => crewsched([...args, '--url', server.url]);

async function send(path: string, ...flags: string[]) {
  const result = await run('import', path, ...flags);
  expect(result.error).toBeUndefined();
  return result;
}

async function addPerson(id: string) {
  const crew = await server.addCrew(id);
  const desk = rosterDesk(server.office, crew);
  async function february() {
    const days: DutyDay[] = await desk.schedule();
    const context = rosterContext(DEMO_CODES, await ok(crew.get('/me')), await ok(crew.get('/places')));
    const jobs = days.flatMap((day) => day.jobs);
    return { days, jobs, duties: dutiesIn(days, context), totals: totalsFor(FEBRUARY, days, context) };
  }
  return { ...desk, february };
}

async function imported(id: string, path: string, ...flags: string[]) {
  const person = await addPerson(id);
  await send(path, ...flags);
  return person.february();
}

describe('the samples', () => {
  test('two-duties.csv is two duties, with 12:40 of rest and 13:25 of duty', async () => {
    const { days, duties, totals } = await imported('C1001', irregular('two-duties'));
    expect(days.map(({ date, dutyCode }) => `${date} ${dutyCode}`)).toEqual(['2027-02-10 DOM', '2027-02-10 INT']);
    expect(restBetween(duties[0]!, duties[1]!)).toBe(12 * 60 + 40);
    expect(totals.dutyMin).toBe(13 * 60 + 25);
  });

  test('call-out.csv is one duty of 9:55, from the standby at 06:00', async () => {
    const { duties, totals } = await imported('C1002', irregular('call-out'));
    expect(duties).toMatchObject([
      { ready: { utc: jst('2027-02-10', '06:00') }, day: { reportUtc: jst('2027-02-10', '10:00') } },
    ]);
    expect(totals.dutyMin).toBe(9 * 60 + 55);
  });

  test('return-to-ramp.csv has one landing, and the leg that goes on has the usual id', async () => {
    const { jobs, totals } = await imported('C1003', irregular('return-to-ramp'));
    expect(jobs.map(({ flightId }) => flightId)).toEqual(['CS053-20270210-HND-2', 'CS053-20270210-HND']);
    expect(totals.landings).toBe(1);
  });

  test('airport-zones.csv has legs of 140, 70, 90 and 60 minutes', async () => {
    const { jobs } = await imported('C1004', irregular('airport-zones'));
    expect(jobs.map(({ startUtc, endUtc }) => minutesBetween(startUtc, endUtc))).toEqual([140, 70, 90, 60]);
  });

  test("other-places.csv needs only the company's own place", async () => {
    const person = await addPerson('C1005');
    expect((await run('import', irregular('other-places'))).error).toMatch(
      /nothing was sent.\nline 2: to "XTC" is not a known airport or place.*"crewsched places load"$/,
    );
    await ok(server.office.put('/places', [{ code: 'XTC', zone: 'Asia/Tokyo', name: 'Training centre' }]));
    await send(irregular('other-places'));
    const { jobs, totals } = await person.february();
    expect(jobs).toMatchObject([
      { jobCode: 'TAXI', flightNo: null, flightId: null, arrAirport: 'XTC', deadhead: true },
      { jobCode: 'SIM', depAirport: 'XTC' },
      { jobCode: 'RAIL', flightNo: 'のぞみ21号', flightId: null },
      { flightId: 'CS053-20270214-HND', depAirport: 'HND', arrAirport: 'CTS' },
    ]);
    expect(totals.landings).toBe(1);
  });

  test('another spelling of a flight number is no change', async () => {
    await imported('C1006', irregular('flight-number-a'));
    expect((await send(irregular('flight-number-b'))).out).toMatch(/0 days published, 0 changes/);
  });

  test.each([
    ['loaded', DEMO_CODES],
    ['not loaded', []],
  ])('whole days are free days, with the codes %s', async (_, codes) => {
    await ok(server.office.put('/codes', codes));
    const person = await addPerson('C1007');
    const dayOff = { date: '2027-02-10', dutyCode: 'OFF', jobs: [] };
    await send(irregular('whole-day-utc'), '--times', 'utc');
    expect(await person.lastSent()).toMatchObject([dayOff]);
    await send(irregular('whole-day-local'));
    expect(await person.lastSent()).toMatchObject([dayOff, { date: '2027-02-11', dutyCode: 'AL', jobs: [] }]);
  });

  test('plural-heading.csv reports at 06:00', async () => {
    const { days } = await imported('C1005', irregular('plural-heading'));
    expect(days).toMatchObject([{ reportUtc: jst('2027-02-10', '06:00') }]);
  });

  test('workbooks.csv puts the flight home on its JST date', async () => {
    const person = await addPerson('C1030');
    await send(irregular('workbooks'));
    const days: DutyDay[] = await person.schedule({ from: '2030-02-01', to: '2030-02-28' });
    expect(days.map(({ date }) => date)).toEqual(['2030-02-04', '2030-02-05', '2030-02-13', '2030-02-16']);
  });
});

describe('whole days', () => {
  const file = (...rows: string[]) => saved(['account,date,duty,start,end', ...rows].join('\n'));

  test("the company's groups decide which are free", async () => {
    const code = (name: string, group: string) => ({ code: name, kind: 'DUTY', description: name, group });
    await ok(server.office.put('/codes', [code('Z9', 'LEAVE'), code('AL', 'STANDBY')]));
    const { days } = await imported('C1001', file('C1001,2027-02-10,Z9,00:00,24:00', ',2027-02-11,AL,00:00,24:00'));
    expect(days.map(({ jobs }) => jobs.length)).toEqual([0, 1]);
  });

  test('those stored with a job from midnight to midnight raise no change', async () => {
    const person = await addPerson('C1001');
    const withJob = (date: string) => ({
      date,
      dutyCode: 'OFF',
      jobs: [{ jobCode: 'OFF', depAirport: 'HND', startUtc: jst(date, '00:00'), endUtc: jst(date, '00:00', 1440) }],
    });
    await person.send([withJob('2027-02-10'), withJob('2027-02-11')]);
    await send(file('C1001,2027-02-10,OFF,00:00,24:00'));
    await send(file('C1001,2027-02-10,OFF,1500-1,1500'), '--times', 'utc');
    expect(await ok(server.office.get('/changes'))).toEqual([]);
  });
});

describe('a JST date that two files share', () => {
  const file = (...rows: string[]) =>
    saved(['account,date,duty,report,flight,from,start,to,end,note', ...rows].join('\n'));
  const MORNING = 'C1001,2027-02-28,DOM,21:00,CS011,HND,22:00,ITM,23:05,Early';
  const EVENING = 'C1001,2027-03-01,DOM,10:00,CS040,ITM,11:00,HND,12:10';
  const inUtc = (...rows: string[]) => send(file(...rows), '--times', 'utc');
  let person: Awaited<ReturnType<typeof addPerson>>;
  beforeEach(async () => void (person = await addPerson('C1001')));
  async function sent() {
    const days: DutyDay[] = await person.lastSent({ from: '2027-02-27', to: '2027-03-03' });
    return days.map(({ date, dutyCode, jobs }) => `${date.slice(5)} ${jobs[0]?.flightNo ?? dutyCode}`);
  }

  test.each([
    [MORNING, EVENING],
    [EVENING, MORNING],
  ])('holds the duty of each, and sending them again alters nothing (%#)', async (first, second) => {
    await inUtc(first);
    expect((await inUtc(second)).remarks).toMatch(/keeps the duty on 2027-03-01/);
    for (const row of [first, second])
      expect((await inUtc(row)).out).toMatch(/0 days published, 0 changes.* 0 superseded/);
    expect(await sent()).toEqual(['03-01 CS011', '03-01 CS040']);
  });

  test.each([
    ["February's is dropped", 'C1001,2027-02-28,OFF', ['02-28 OFF', '03-01 CS040']],
    ["March's is dropped", 'C1001,2027-03-01,OFF', ['03-01 CS011']],
    ["February's is another flight", MORNING.replace('CS011', 'CS013'), ['03-01 CS013', '03-01 CS040']],
    [
      "February's leaves the date",
      'C1001,2027-02-28,DOM,05:00,CS11,HND,06:00,ITM,07:05',
      ['02-28 CS11', '03-01 CS040'],
    ],
    [
      "February's slips into March's file",
      `C1001,2027-03-01,DOM,00:30,CS11,HND,01:30,ITM,02:35\n${EVENING}`,
      ['03-01 CS11', '03-01 CS040'],
    ],
    ['the whole JST day is given off', 'C1001,2027-03-01,OFF,,,HND,15:00-1,HND,15:00', ['03-01 OFF']],
  ])('loses and doubles nothing when %s', async (_, rows, left) => {
    await inUtc(MORNING, EVENING);
    await inUtc(rows);
    expect(await sent()).toEqual(left);
  });

  test('says so when the note of a free row cannot go in', async () => {
    await inUtc(MORNING);
    expect((await inUtc('C1001,2027-03-01,OFF,,,,,,,Call the desk')).remarks).toMatch(/note on line 2 is not sent/);
  });

  test('is not shared where rows are dated by -1', async () => {
    await inUtc('C1001,2027-03-01,DOM,16:00-1,CS011,HND,17:00-1,ITM,18:05-1');
    const { remarks } = await inUtc('C1001,2027-03-01,DOM,22:00-1,CS013,HND,23:00-1,ITM,00:05');
    expect(remarks).toMatch(/in place of the one that starts on 2027-02-28/);
    expect(await sent()).toEqual(['03-01 CS013']);
  });
});

test('a dry run shows each duty of a date in order of time, and a new hotel as a correction', async () => {
  const person = await addPerson('C1001');
  const file = (hotel: string) =>
    saved(`account,date,duty,pickup,report,job,flight,from,start,to,end,release,place,hotel,hotel_phone,note
C1001,2027-02-10,TRN,,,SIM,,HND,06:00,,08:00,,Bay 2
C1001,2027-02-10,DOM,18:15,19:00,HSB,,HND,16:00,,18:00,,,,,Called out
,,,,,,CS079,HND,20:00,CTS,21:35,22:05,,${hotel},011-555-0100,Snow`);
  const training = 'TRN | SIM HND 06:00 → HND 08:00 at Bay 2';
  const flying = (hotel: string) =>
    `DOM | HSB HND 16:00 → HND 18:00 | pick-up 18:15 | report 19:00 | FLT CS079 HND 20:00 → CTS 21:35 | release 22:05 | hotel ${hotel}, 011-555-0100 | note Called out / Snow`;

  expect((await send(file('North Inn'), '--dry-run')).out).toContain(`  Published at once:
    2027-02-10  ${training}
                ${flying('North Inn')}\n`);
  await send(file('North Inn'));
  expect((await send(file('South Inn'), '--dry-run')).out).toContain(`only a hotel or note differs:
    2027-02-10  was  ${training}
                     ${flying('North Inn')}
                now  ${training}
                     ${flying('South Inn')}\n`);
  await send(file('South Inn'));
  expect(await person.schedule()).toMatchObject([{ stay: null }, { stay: { hotel: 'South Inn' } }]);
});

test('a crew list dates a transfer with base_from', async () => {
  const crew = await server.addCrew('C1001');
  const load = (date: string, ...flags: string[]) =>
    run('crew', 'load', saved(`account,employee_no,name,base,base_from\nC1001,1,Sato,RJOO,${date}`), ...flags);
  expect((await load('01/04/2027')).error).toMatch(/line 2: base_from .* could be 2027-04-01 or 2027-01-04/);
  expect((await load('2027/4/1', '--dry-run')).out).toContain('ITM from 2027-04-01');
  await load('2027/4/1');
  expect(await ok(crew.get('/me'))).toMatchObject({
    baseAirport: 'ITM',
    formerBases: [{ airport: 'HND', through: '2027-03-31' }],
  });
});
