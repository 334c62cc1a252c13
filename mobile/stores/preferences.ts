import type { ZoneMode } from '@crewsched/core';
import { weakMapMemoize } from 'reselect';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { i18n, type Language } from '@/lib/i18n';
import { systemLanguageCode } from '@/lib/systemLanguage';
import { rowStorage } from '@/services/disk';
import { announceAppearance } from '@/services/shell';
import type { Scheme } from '@/theme';

/** What the app keeps equal to the roster outside itself. Each is also the name of its switch. */
export type MirrorName = 'reminders' | 'phoneCalendar';

/** These are the person's. The others are the phone's, whoever holds it. */
interface PersonalPreferences extends Record<MirrorName, boolean> {
  timeZoneMode: ZoneMode;
  view: 'LIST' | 'CALENDAR';
  reminderLeadMin: number;
  /** The online account in which the person has agreed to keep the calendar, on an iPhone that keeps none itself. */
  calendarAccountId: string | null;
}

export interface Preferences extends PersonalPreferences {
  /** Whose session ended last. */
  lastUserId?: string;
  language: Language | 'system';
  appearance: Scheme | 'system';
  /** The server's clock minus the phone's. Kept, since a wrong phone clock stays wrong offline. */
  clockSkewMs: number;
  /** The latest notification taps, so that none opens its screen twice. */
  followedTaps: string[];
  /** Those that may hold something. A removal that was cut short or refused is tried again. */
  filledMirrors: MirrorName[];
  /** The calendar that the app has made on this phone, or has begun to make. */
  ownCalendar?: { title: string; id?: string };
}

const PERSONAL_DEFAULTS: PersonalPreferences = {
  timeZoneMode: 'JST',
  view: 'LIST',
  reminders: false,
  reminderLeadMin: 120,
  phoneCalendar: false,
  calendarAccountId: null,
};

const DEFAULTS: Preferences = {
  ...PERSONAL_DEFAULTS,
  language: 'system',
  appearance: 'system',
  clockSkewMs: 0,
  followedTaps: [],
  filledMirrors: [],
};

export const usePreferences = create(
  persist(() => DEFAULTS, { name: 'preferences', storage: rowStorage<Preferences>(), skipHydration: true }),
);

export const useZoneMode = () => usePreferences((preferences) => preferences.timeZoneMode);

const wordingIn = weakMapMemoize((language: string) => i18n.getFixedT(language));

/** For text made outside a screen. `i18n.t` will not do: what is memoised on it stays in the old language. */
export const currentWording = () => wordingIn(i18n.language);

function applyLanguage() {
  const { language } = usePreferences.getState();
  const systemLanguage = systemLanguageCode() === 'ja' ? 'ja' : 'en';
  void i18n.changeLanguage(language === 'system' ? systemLanguage : language);
}

export function chooseLanguage(language: Preferences['language']): void {
  usePreferences.setState({ language });
  applyLanguage();
}

export function chooseAppearance(appearance: Preferences['appearance']): void {
  announceAppearance(appearance);
  usePreferences.setState({ appearance });
}

/** Somebody who comes back finds their choices. Nobody else does, or they would misread their times. */
export function handPreferencesTo(userId: string): void {
  usePreferences.setState(({ lastUserId }) => ({
    ...(lastUserId !== userId && PERSONAL_DEFAULTS),
    lastUserId: undefined,
  }));
}

export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  announceAppearance(usePreferences.getState().appearance);
  applyLanguage();
}
