import { router } from 'expo-router';
import { Platform } from 'react-native';
import { clearMirrors } from '@/services/mirrors/followMirrors';
import { useClock } from '@/stores/clock';
import { chooseLanguage } from '@/stores/preferences';
import { useToast } from '@/stores/toast';
import { A, B, at, change, duty, epoch, feb, ground, off, standby, trip } from '../../core/test/builders';
import { msAt, readyMinute, sampleChanges, timedDuties } from '../../core/test/irregular';
import {
  choose,
  moveApp,
  notifications,
  offlineApp,
  resetPhone,
  scheduled,
  setPhoneClock,
  visitApp,
} from './support/mirrors';
import { nativeCalls, nativeCallsDone } from './support/nativeCalls';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const HOUR_MS = 3_600_000;
const TENTH = duty(10, [A, B]);
const EARLIER = duty(10, ['CS051 HND 08:30 CTS 10:05', B]);
const everyDay = (count: number) => Array.from({ length: count }, (_, index) => duty(9 + index, [A, B]));

const times = () => scheduled().map((reminder) => reminder.at);
const linesOf = ({ content }: any) => [content.title, ...content.body.split('\n')];
const texts = () => scheduled().map((reminder) => linesOf(reminder).filter((line) => !line.includes('as of')));

let app: ReturnType<typeof offlineApp>;

async function relaunch() {
  await app.close();
  app = offlineApp();
}

beforeEach(async () => {
  setPhoneClock(epoch(8, '21:14'));
  await resetPhone();
  app = offlineApp();
  await choose({ reminders: true });
});

afterEach(() => app.close());

test('a reminder comes the chosen time before the report, and says how old its information is', async () => {
  await app.hold([duty(7, [A, B]), off(9), TENTH]);
  expect(times()).toEqual([epoch(10, '07:00')]);
  expect(linesOf(scheduled()[0])).toEqual([
    'Report 09:00 JST',
    'Wed 10 Feb · Tokyo HND (HND) · DOM',
    'Roster as of Mon 8 Feb, 21:14 JST (33 h 46 min before this reminder)',
  ]);
  expect(scheduled()[0].content.interruptionLevel).toBe('timeSensitive');

  setPhoneClock(epoch(9, '22:30'));
  await app.hold([TENTH]);
  await choose({ reminderLeadMin: 30 });
  chooseLanguage('ja');
  await nativeCallsDone();
  expect(times()).toEqual([epoch(10, '08:30')]);
  expect(linesOf(scheduled()[0])).toEqual([
    '出頭 09:00 JST',
    '2月10日(水) · Tokyo HND（HND） · DOM',
    '2月9日(火) 22:30 JST 時点の情報（この通知の10時間前）',
  ]);
});

test("abroad it goes by the pick-up, on the place's own clock and weekday, and names no hotel", async () => {
  const [out, back] = trip(7);
  await choose({ timeZoneMode: 'UTC' });
  await app.hold([
    { ...out, stay: { hotel: 'Sea View', phone: null, address: null } },
    { ...back, pickupUtc: at(9, '15:05'), pickupOffsetMin: -480 },
  ]);
  expect(times()).toEqual([epoch(9, '13:05')]);
  expect(texts()).toEqual([
    ['Pick-up 22:05 Los Angeles time', 'Mon 8 Feb · DOM', 'Then report 23:20 local time at LAX'],
  ]);
});

test('each duty of a date has its own, and standby counts from its start', async () => {
  await app.hold([
    standby(10, '05:00', '08:00'),
    duty(10, ['CS255 HND 21:00 FUK 23:00']),
    duty(11, [ground(11, 'SBY HND 06:00 08:00'), A], { reportUtc: at(11, '09:00') }),
  ]);
  expect(times()).toEqual([epoch(10, '03:00'), epoch(10, '18:00'), epoch(11, '04:00')]);
  expect(texts().map(([title]) => title)).toEqual(['SBY from 05:00 JST', 'Report 20:00 JST', 'SBY from 06:00 JST']);
  expect(texts()[2]).toContain('Then report 09:00 JST at HND');
});

test.each([
  [
    'earlier',
    [TENTH],
    [EARLIER],
    '05:30',
    'Report 07:30 JST (awaits approval)',
    'Approved so far: report 09:00 JST at HND',
  ],
  ['later', [EARLIER], [TENTH], '05:30', 'Report 07:30 JST', 'Waiting for your approval: report 09:00 JST at HND'],
  [
    'new',
    [off(10)],
    [TENTH],
    '07:00',
    'Report 09:00 JST (awaits approval)',
    'This new duty is waiting for your approval',
  ],
  ['gone', [TENTH], [off(10)], '07:00', 'Report 09:00 JST', 'Its removal is waiting for your approval'],
  [
    'shorter',
    [TENTH],
    [duty(10, [A])],
    '07:00',
    'Report 09:00 JST',
    'A change to this duty is waiting for your approval',
  ],
  [
    'begin elsewhere',
    [TENTH],
    [duty(10, ['CS053 NRT 10:00 CTS 11:35', B])],
    '07:00',
    'Report 09:00 JST (awaits approval)',
    'Approved so far: report 09:00 JST at HND',
  ],
  [
    'begin the evening before',
    [duty(11, ['CS106 HND 01:30 ICN 04:00'])],
    [duty(10, ['CS106 HND 23:30 ICN 26:00'])],
    '20:30',
    'Report 22:30 JST (awaits approval)',
    'Approved so far: report Thu 11 Feb, 00:30 JST at HND',
  ],
])('a pending change that makes a duty %s', async (_name, before, after, due, title, line) => {
  await app.hold(before, { changes: [change(before, after)] });
  expect(times()).toEqual([epoch(10, due)]);
  expect(texts()).toEqual([[title, expect.stringContaining('Wed 10 Feb'), line]]);
});

test('a change that comes too late for its own reminder is told at the time of the approved one', async () => {
  setPhoneClock(epoch(10, '06:00'));
  await app.hold([TENTH], { changes: [change([TENTH], [EARLIER])] });
  expect(times()).toEqual([epoch(10, '07:00')]);
  expect(texts()[0][0]).toBe('Report 07:30 JST (awaits approval)');
  await app.hold([EARLIER]);
  expect(times()).toEqual([]);
});

test('on irregular changes, every approved or proposed duty is named by a reminder that is early enough', async () => {
  const wallTime = (day: any) => {
    const calls = [
      [day.pickupUtc, day.pickupOffsetMin],
      [day.reportUtc, day.reportOffsetMin],
      ...day.jobs.map((job) => [job.startUtc, job.startOffsetMin]),
    ];
    const [, offsetMin] = calls.find(([utc]) => Date.parse(utc) === msAt(readyMinute(day)));
    return new Date(msAt(readyMinute(day) + offsetMin)).toISOString().slice(11, 16);
  };
  for (const { person, days, proposed, change: pending } of sampleChanges(80)) {
    await app.hold(days, { person, changes: [pending] });
    const duties = timedDuties([...days, ...proposed]);
    const dueMsOf = (day: any) => msAt(readyMinute(day)) - 2 * HOUR_MS;
    const isTold = (day: any) =>
      texts().some((lines, index) => times()[index] <= dueMsOf(day) && lines.join().includes(wallTime(day)));
    expect(duties.filter((day) => !isTold(day))).toEqual([]);
    expect(duties.map(dueMsOf)).toEqual(expect.arrayContaining(times()));
  }
});

test('past 60 the last one says so, and the next duty gets one as the first goes by', async () => {
  const warned = () =>
    scheduled().flatMap(({ at: due, content }) => (content.body.includes('last reminder') ? due : []));
  await app.hold(everyDay(75));
  expect([times().length, times()[0], ...warned()]).toEqual([60, epoch(9, '07:00'), epoch(68, '07:00')]);
  setPhoneClock(epoch(9, '12:00'));
  await visitApp();
  expect([times().length, times()[0], ...warned()]).toEqual([60, epoch(10, '07:00'), epoch(69, '07:00')]);
  await app.hold(everyDay(75).flatMap((day, index) => [day, standby(9 + index, '20:00', '22:00')]));
  expect([times().length, times()[0], ...warned()]).toEqual([60, epoch(9, '18:00'), epoch(39, '07:00')]);
});

test('a month that is not loaded keeps its reminders, and a lost document keeps them all', async () => {
  await app.hold([TENTH, duty(31, [A, B])]);
  await relaunch();
  await app.hold([EARLIER], { missing: ['2027-03'] });
  expect(times()).toEqual([epoch(10, '05:30'), epoch(31, '07:00')]);
  await relaunch();
  await app.hold([], { changes: null });
  expect(times()).toHaveLength(2);
});

test('a wrong phone clock is allowed for, and a guess at the time moves nothing', async () => {
  await app.hold([TENTH]);
  await choose({ clockSkewMs: HOUR_MS });
  expect(times()).toEqual([epoch(10, '06:00')]);
  useClock.setState({ guessedSkewMs: 0 });
  await visitApp();
  expect(times()).toEqual([epoch(10, '06:00')]);
});

test.each([-3000, 60_000])('one that is %d ms past due is left for the system to deliver', async (lateMs) => {
  await app.hold([TENTH]);
  setPhoneClock(epoch(10, '07:00') + lateMs);
  await app.hold([TENTH]);
  expect(times()).toEqual([epoch(10, '07:00')]);
});

test('with the app open it still sounds, a tap opens its date, and it leaves the list once it is untrue', async () => {
  await app.hold([TENTH]);
  const [reminder] = scheduled();
  setPhoneClock(reminder.at);
  expect(await notifications.deliver(reminder)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  notifications.tap(reminder.identifier);
  await app.hold([TENTH]);
  expect(jest.mocked(router.navigate).mock.calls).toEqual([[{ pathname: '/', params: { date: feb(10) } }]]);
  expect([times(), notifications.shown.size]).toEqual([[], 1]);
  await app.hold([off(10)]);
  expect(notifications.shown.size).toBe(0);
});

test('with permission withdrawn the person is told, and no old time waits for its return', async () => {
  await app.hold([TENTH]);
  if (Platform.OS === 'android') notifications.channels.get('reminders').importance = 2;
  else notifications.permission = { granted: false };
  await app.hold([EARLIER]);
  expect([times(), useToast.getState().toast]).toEqual([[], { text: 'No reminder will come' }]);
  notifications.channels.clear();
  notifications.permission = { granted: true };
  await visitApp();
  expect(times()).toEqual([epoch(10, '05:30')]);
});

test.each([
  ['active', []],
  ['background', ['Reminders have stopped']],
])('a session that ends while the app is %s leaves %j', async (state, titles) => {
  await app.hold([TENTH]);
  await moveApp(state);
  await app.close();
  await clearMirrors();
  expect([times(), useToast.getState().toast]).toEqual([[], { text: 'Reminders have stopped' }]);
  expect([...notifications.shown.values()].map(({ request }) => request.content.title)).toEqual(titles);
});

test('an open app waits for a quiet moment, and with both switches off it calls nothing', async () => {
  const ownCalls = () => nativeCalls.log.filter((name) => /schedule|cancel|calendar/i.test(name));
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'], now: Date.now() });
  await moveApp('active');
  await relaunch();
  await app.hold([TENTH]);
  expect(ownCalls()).toEqual([]);
  jest.advanceTimersByTime(1000);
  await nativeCallsDone();
  jest.useRealTimers();
  expect(times()).toHaveLength(1);

  await choose({ reminders: false });
  nativeCalls.log = [];
  await relaunch();
  await app.hold([EARLIER]);
  await visitApp();
  expect([times(), ownCalls()]).toEqual([[], []]);
});
