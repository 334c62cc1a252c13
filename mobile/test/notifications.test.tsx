// The whole app against the real server: Settings' switches, the icon's count and taps.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { followMirrors } from '@/services/mirrors/followMirrors';
import { applySettledChange } from '@/services/queries/changes';
import { DEVICE_KEY, registerDevice } from '@/services/queries/device';
import { signOut } from '@/services/session/account';
import { chooseLanguage, usePreferences } from '@/stores/preferences';
import { activateAs, currentSession, flyingDay, inDays, launchApp, newCrew, ok, server, syncAndSave } from './support';
import {
  calendarApp,
  calendarEvents,
  madeCalendars,
  moveApp,
  notifications,
  resetPhone,
  scheduled,
} from './support/mirrors';
import { nativeCallsDone } from './support/nativeCalls';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

const PATIENT = { timeout: 30_000 };
const eventually = (check: () => unknown) => waitFor(check, PATIENT);
const shows = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENT);
const press = async (role: string, name: string) => fireEvent.press(await screen.findByRole(role, { name }, PATIENT));
const CALENDAR_SWITCH = 'Show in the calendar app';

async function signedIn() {
  const person = await newCrew();
  await person.desk.send([flyingDay(inDays(3)), flyingDay(inDays(100))]);
  await activateAs(person.crew);
  await syncAndSave();
  return person;
}

beforeEach(async () => {
  await resetPhone();
  await moveApp('active');
});

afterEach(() => act(signOut));

test('reminders are switched on in Settings, follow the server, and go when it ends the session', async () => {
  const { crew, desk } = await signedIn();
  launchApp('/settings');
  await shows('This is not an alarm clock');
  await press('switch', 'Remind me before each duty');
  await press('button', '1 h');
  await shows(/^Next reminder: .*08:00 JST$/);
  await desk.send([flyingDay(inDays(3), '08:30')]);
  await shows(/^Next reminder: .*06:30 JST$/);

  const [reminder] = scheduled().slice(-1);
  await notifications.deliver(reminder);
  notifications.tap(reminder.identifier);
  await screen.findByTestId(`day-${inDays(100)}`, {}, PATIENT);

  await ok(server.office.post(`/crew/${crew.id}/sign-out`, {}));
  await screen.findByRole('button', { name: 'Activate' }, PATIENT);
  await eventually(() => expect([scheduled(), notifications.iconCount()]).toEqual([[], 0]));
  await signedIn();
  expect(usePreferences.getState()).toMatchObject({ reminders: false, reminderLeadMin: 120 });
});

test('a refused calendar leads to system settings, and once allowed says where the events are', async () => {
  await signedIn();
  calendarApp.reset({ usesICloud: true });
  calendarApp.grants = false;
  launchApp('/settings');
  await press('switch', CALENDAR_SWITCH);
  await shows(/full access to calendars in system settings/);
  fireEvent.press(within(screen.getByTestId('settings-phoneCalendar')).getByText('Open system settings'));
  expect(openSettings).toHaveBeenCalled();

  calendarApp.isGranted = true;
  await moveApp('background', 'active');
  if (Platform.OS === 'ios') await press('button', 'Store in iCloud');
  await shows(Platform.OS === 'ios' ? /^Stored in your iCloud account/ : /^Stored on this phone only/);
  expect(calendarEvents()).toHaveLength(2);
  await press('switch', CALENDAR_SWITCH);
  await eventually(() => expect(madeCalendars()).toEqual([]));
});

test('a calendar that cannot be removed is owned up to, until the person says that it has gone', async () => {
  await signedIn();
  launchApp('/settings');
  await press('switch', CALENDAR_SWITCH);
  await shows(/^Stored on this phone only/);
  calendarApp.isGranted = false;
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await press('switch', CALENDAR_SWITCH);
  await shows(/delete “Crew Schedule.*” in your calendar app/);
  await press('button', 'I have deleted it myself');
  await eventually(() => expect(screen.queryAllByText(/could not be removed/).length).toBe(0));
  logged.mockRestore();
});

test("a push's count stays on the icon until the server has spoken, and clearing it spares other notifications", async () => {
  const { desk } = await signedIn();
  const { changeId } = await desk.send([flyingDay(inDays(3), '08:30')]);
  await notifications.deliver({ identifier: 'schedule_change', content: { badge: 1 } }, { isOpen: false });
  const stop = followMirrors(currentSession());
  await moveApp('active');
  expect(notifications.iconCount()).toBe(1);

  const push = notifications.shown.get('schedule_change');
  await moveApp('background');
  await syncAndSave();
  await nativeCallsDone();
  expect(notifications.shown.get('schedule_change')).toBe(push);

  await moveApp('active');
  await notifications.deliver({ identifier: 'chat', content: { data: { type: 'chat', targetId: 'c' } } });
  await notifications.deliver({
    identifier: 'again',
    content: { data: { type: 'schedule_change', targetId: changeId } },
  });
  // The approval's reply is enough, since no sync may get through after it.
  await applySettledChange(currentSession(), await ok(desk.approve(changeId)));
  await nativeCallsDone();
  stop();
  expect(notifications.shown.delete('chat')).toBe(true);
  expect(notifications.iconCount()).toBe(0);
});

test("a push that comes with the app open stays in the system's list, with no second banner", async () => {
  const behaviour = await notifications.deliver({ identifier: 'p', content: { data: { type: 'notice' } } });
  expect(behaviour).toMatchObject({ shouldShowList: true, shouldShowBanner: false });
});

test('pushes follow a change of language', async () => {
  await signedIn();
  for (const language of ['en', 'ja'] as const) {
    chooseLanguage(language);
    await registerDevice(currentSession());
    expect(currentSession().cache.getQueryData(DEVICE_KEY)?.language).toBe(language);
  }
});
