// The phone's side of reminders and its calendar.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { clearMirrors, followMirrors } from '@/services/mirrors/followMirrors';
import '@/services/push/gateway';
import { createSession } from '@/services/session/session';
import { useClock } from '@/stores/clock';
import { chooseLanguage, usePreferences } from '@/stores/preferences';
import { hideToast } from '@/stores/toast';
import { CODES, PLACES } from '../../../core/test/irregular/world';
import { nativeCalls, nativeCallsDone } from './nativeCalls';

export const notifications = require('expo-notifications').system;
export const calendarApp = require('expo-calendar').system;

export const scheduled = (): any[] => [...notifications.scheduled.values()].sort((a, b) => a.at - b.at);

/** Every calendar but the person's own. */
export const madeCalendars = (): any[] => calendarApp.calendars.slice(1);

export const calendarEvents = (): any[] => madeCalendars().flatMap(({ events }) => events);

const appStateListeners = new Set<(state: string) => void>();

export async function moveApp(...states: string[]) {
  for (const state of states) {
    Object.assign(AppState, { currentState: state });
    appStateListeners.forEach((listener) => listener(state));
  }
  await nativeCallsDone();
}

/** Leaving the app ends its wait for a quiet moment. */
export const visitApp = () => moveApp('active', 'background');

export async function choose(choices: object) {
  usePreferences.setState(choices);
  await nativeCallsDone();
}

/** The app is in the background, where it acts at once. */
export async function resetPhone() {
  nativeCalls.left = Infinity;
  usePreferences.setState(usePreferences.getInitialState(), true);
  useClock.setState({ guessedSkewMs: null });
  chooseLanguage('en');
  await clearMirrors();
  await AsyncStorage.clear();
  hideToast();
  calendarApp.reset();
  jest.spyOn(require('expo-localization'), 'getCalendars').mockImplementation(() => [{ timeZone: calendarApp.zone }]);
  for (const held of [notifications.scheduled, notifications.shown, notifications.channels]) held.clear();
  Object.assign(notifications, { permission: { granted: true }, badge: 0, lastResponse: null });
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener: any) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await moveApp('background');
  nativeCalls.log = [];
}

const MONTHS = ['2027-01', '2027-02', '2027-03', '2027-04'];

/** A session that is handed its roster, for cases that need fixed dates. The test server's clock is the real one. */
export function offlineApp() {
  const session = createSession({ token: 'unused', userId: 'C1' }, () => undefined);
  const stop = followMirrors(session);
  return {
    async hold(days: any[], { changes = [], missing = [], person = {} }: any = {}) {
      const publishedRanges = [{ from: '2027-01-01', to: '2027-04-30' }];
      const documents = {
        me: { baseAirport: 'HND', formerBases: [], publishedRanges, ...person },
        codes: CODES,
        places: PLACES,
        extent: { keptFrom: '2026-01', filledMonths: MONTHS },
        changes,
        sync: { syncedAt: Date.now() + usePreferences.getState().clockSkewMs },
      };
      for (const month of MONTHS.filter((one) => !missing.includes(one))) {
        session.cache.setQueryData(
          ['months', month],
          days.filter(({ date }) => date.startsWith(month)),
        );
      }
      for (const [name, data] of Object.entries(documents)) session.cache.setQueryData([name], data);
      await nativeCallsDone();
    },
    async close() {
      stop();
      await Promise.all([session.dispose(), nativeCallsDone()]);
    },
  };
}

export const setPhoneClock = (epochMs: number) => void (Date.now = () => epochMs);
