import { Platform } from 'react-native';
import { clearMirrors } from '@/services/mirrors/followMirrors';
import { phoneCalendar } from '@/services/mirrors/phoneCalendar';
import { chooseLanguage, usePreferences } from '@/stores/preferences';
import { useToast } from '@/stores/toast';
import { A, B, change, duty, epoch, feb, off, trip } from '../../core/test/builders';
import { endMinute, modelOf, msAt, sampleRosters, startMinute, timedDuties } from '../../core/test/irregular';
import {
  calendarApp,
  calendarEvents,
  choose,
  madeCalendars,
  offlineApp,
  resetPhone,
  setPhoneClock,
  visitApp,
} from './support/mirrors';
import { nativeCalls, nativeCallsDone } from './support/nativeCalls';

const TENTH = duty(10, [A, B]);
const ROSTER = [off(9), TENTH];
const titles = () =>
  calendarEvents()
    .map(({ title }) => title)
    .sort();
const writes = () => nativeCalls.log.filter((name) => /create|update|delete/.test(name));
const titled = (text: string) => calendarEvents().find(({ title }) => title.includes(text));

let app: ReturnType<typeof offlineApp>;

async function relaunch() {
  await app.close();
  app = offlineApp();
}

beforeEach(async () => {
  setPhoneClock(epoch(8, '12:00'));
  await resetPhone();
  app = offlineApp();
  await choose({ phoneCalendar: true });
});

afterEach(async () => {
  await app.close();
  expect(calendarApp.calendars[0]).toMatchObject({ id: '1', events: [{ title: 'Dentist' }] });
});

test('duties, stays and days off go into a calendar of their own', async () => {
  const [out, back] = trip(10);
  await app.hold([{ ...out, stay: { hotel: 'Sea View', phone: null, address: '1 Ocean Ave' } }, off(11), back]);
  expect(calendarEvents()).toMatchObject([
    { title: 'DOM HND–LAX', startMs: epoch(10, '21:55'), endMs: epoch(11, '09:25'), availability: 'busy' },
    {
      title: 'Stay in Los Angeles',
      startMs: epoch(11, '09:25'),
      endMs: epoch(12, '16:20'),
      location: 'Sea View, 1 Ocean Ave',
    },
    { title: 'OFF', dates: [feb(11), feb(11)], availability: 'free' },
    { title: 'DOM LAX–HND', notes: expect.stringContaining('Report Thu 11 Feb, 23:20 LAX time') },
  ]);
  chooseLanguage('ja');
  await nativeCallsDone();
  expect(titles()).toEqual(['DOM HND–LAX', 'DOM LAX–HND', 'Los Angeles ステイ', 'OFF']);
});

test('on irregular rosters, duties and stays are where the minute-by-minute model has them', async () => {
  for (const roster of sampleRosters(60)) {
    await app.hold(roster.days, { person: roster.person });
    const timed = calendarEvents().filter(({ dates }) => !dates);
    const stays = timed.filter(({ title }) => title.startsWith('Stay in '));
    expect(timed.flatMap((event) => (stays.includes(event) ? [] : `${event.startMs} ${event.endMs}`)).sort()).toEqual(
      timedDuties(roster.days)
        .map((day) => `${msAt(startMinute(day))} ${msAt(endMinute(day))}`)
        .sort(),
    );
    const { stayCityAt } = modelOf(roster);
    const minutes = Array.from({ length: 14 * 288 }, (_, index) => index * 5);
    const citiesAt = (epochMs: number) =>
      stays
        .flatMap(({ startMs, endMs, title }) => (startMs <= epochMs && epochMs < endMs ? title.slice(8) : []))
        .join();
    expect(minutes.filter((minute) => citiesAt(msAt(minute)) !== (stayCityAt(minute) ?? ''))).toEqual([]);
  }
});

test('a pending day keeps its approved times and is marked, even where it was blank', async () => {
  const proposed = [duty(10, ['CS051 HND 08:30 CTS 10:05', B]), duty(11, [A, B])];
  await app.hold(ROSTER, { changes: [change([TENTH], proposed)] });
  expect(calendarEvents()).toMatchObject([
    { title: 'OFF' },
    {
      title: 'Change pending · DOM HND–CTS–HND',
      startMs: epoch(10, '09:00'),
      notes: expect.stringMatching(/^Waiting for your approval: report Wed 10 Feb, 07:30/),
    },
    { title: 'Change pending', dates: [feb(11), feb(11)] },
  ]);
  await app.hold(ROSTER);
  expect(titles()).toEqual(['DOM HND–CTS–HND', 'OFF']);
});

const ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

test.each(ZONES)('a day off written in %s is on its date, and travel rewrites nothing', async (zone) => {
  // The clocks change on 14 March in Los Angeles, and on 28 March in London.
  const days = [off(9), off(42), off(56), off(70)];
  calendarApp.zone = zone;
  await app.hold([...days, TENTH]);
  expect(calendarEvents().flatMap(({ dates = [] }) => dates)).toEqual(days.flatMap(({ date }) => [date, date]));
  nativeCalls.log = [];
  for (calendarApp.zone of ZONES) await visitApp();
  expect(writes()).toEqual([]);
});

test('what the person deletes, moves or copies is put right', async () => {
  await app.hold(ROSTER);
  const written = structuredClone(calendarEvents());
  const tamperings = [
    () => calendarApp.calendars.pop(),
    () => madeCalendars()[0].events.pop(),
    () => madeCalendars()[0].events.push({ ...titled('DOM') }),
    () => (titled('DOM').startMs -= 60_000),
    () => (titled('OFF').dates = [feb(8), feb(9)]),
    () => calendarApp.calendars.push({ ...madeCalendars()[0], id: '9' }),
  ];
  for (const tamper of tamperings) {
    tamper();
    await visitApp();
    expect(calendarEvents()).toEqual(written);
  }
});

test('what the person adds to it is never removed', async () => {
  await app.hold([{ ...TENTH, note: 'See [crewsched 2027-02-09]' }]);
  madeCalendars()[0].events.push({ title: 'Haircut', startMs: epoch(9, '10:00'), endMs: epoch(9, '11:00') });
  nativeCalls.log = [];
  await visitApp();
  expect(writes()).toEqual([]);
  await choose({ phoneCalendar: false });
  expect(titles()).toEqual(['Haircut']);
});

test('a renamed calendar is still found, and one that takes the place of ours is left alone', async () => {
  await app.hold(ROSTER);
  madeCalendars()[0].title = 'Work';
  await visitApp();
  expect(madeCalendars()).toHaveLength(1);
  const family = { ...calendarApp.calendars[0], id: '2', title: 'Family', events: [] };
  calendarApp.calendars[1] = family;
  await visitApp();
  await choose({ phoneCalendar: false });
  expect(madeCalendars()).toEqual([{ ...family, events: [] }]);
});

test('after a reinstall the old calendar is taken up again', async () => {
  await app.hold(ROSTER);
  await app.close();
  usePreferences.setState(usePreferences.getInitialState(), true);
  calendarApp.isGranted = false;
  app = offlineApp();
  await app.hold([TENTH]);
  await choose({ phoneCalendar: true });
  expect([madeCalendars().length, titles()]).toEqual([1, ['DOM HND–CTS–HND']]);
});

test('a hidden calendar, in which Android lists nothing, gets no second copy', async () => {
  await app.hold(ROSTER);
  madeCalendars()[0].isVisible = false;
  await visitApp();
  expect([titles().length, phoneCalendar.status.getState()?.kind]).toEqual([2, 'hidden']);
});

test('a month that is not loaded keeps its events, and so does a stay that runs into it', async () => {
  const days = [...trip(27), off(35), duty(65, [A, B])];
  await app.hold(days);
  const written = structuredClone(calendarEvents());
  await relaunch();
  await app.hold([off(9), ...days], { missing: ['2027-03'] });
  expect(calendarEvents()).toEqual([...written, expect.objectContaining({ dates: [feb(9), feb(9)] })]);
  expect(titled('Stay').endMs).toBe(epoch(29, '16:20'));
});

test('events leave after three whole months', async () => {
  await app.hold([off(-5), TENTH]);
  setPhoneClock(Date.parse('2027-05-01T00:00+09:00'));
  await visitApp();
  expect(titles()).toEqual(['DOM HND–CTS–HND']);
});

test('with permission withdrawn the person is told, and a removal is made up for once it is back', async () => {
  await app.hold(ROSTER);
  calendarApp.isGranted = false;
  await visitApp();
  expect(useToast.getState().toast?.text).toBe("Your phone's calendar is not being updated");

  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await app.close();
  await clearMirrors();
  expect([titles().length, logged.mock.lastCall?.[0].message]).toEqual([2, 'No permission to remove the calendar']);
  expect(useToast.getState().toast?.text).toMatch(/could not be removed/);
  calendarApp.isGranted = true;
  await clearMirrors();
  expect(madeCalendars()).toEqual([]);
});

test("the roster goes to an online account only with the person's word, which Android never needs", async () => {
  calendarApp.reset({ usesICloud: true });
  calendarApp.isGranted = true;
  await app.hold(ROSTER);
  const homes = () => madeCalendars().map(({ source }) => source.type);
  expect(homes()).toEqual(Platform.OS === 'ios' ? [] : ['LOCAL']);
  await choose({ calendarAccountId: 'source-icloud' });
  expect(homes()).toEqual(Platform.OS === 'ios' ? ['caldav'] : ['LOCAL']);
});
