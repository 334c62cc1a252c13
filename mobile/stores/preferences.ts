import type { ZoneMode } from '@crewsched/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { i18n, type Language } from '@/lib/i18n';
import { systemLanguageCode } from '@/lib/systemLanguage';
import { rowStorage } from '@/services/disk';
import { announceAppearance } from '@/services/shell';
import type { Scheme } from '@/theme';

/** These are the person's. The others are the phone's, whoever holds it. */
interface PersonalPreferences {
  timeZoneMode: ZoneMode;
  view: 'LIST' | 'CALENDAR';
}

interface Preferences extends PersonalPreferences {
  /** Whose session ended last. */
  lastUserId?: string;
  language: Language | 'system';
  appearance: Scheme | 'system';
  /** The server's clock minus the phone's. Kept, since a wrong phone clock stays wrong offline. */
  clockSkewMs: number;
}

const PERSONAL_DEFAULTS: PersonalPreferences = { timeZoneMode: 'JST', view: 'LIST' };

const DEFAULTS: Preferences = {
  ...PERSONAL_DEFAULTS,
  language: 'system',
  appearance: 'system',
  clockSkewMs: 0,
};

export const usePreferences = create(
  persist(() => DEFAULTS, { name: 'preferences', storage: rowStorage<Preferences>(), skipHydration: true }),
);

export const useZoneMode = () => usePreferences((preferences) => preferences.timeZoneMode);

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
