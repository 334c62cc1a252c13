import type { ZoneMode } from '@crewsched/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { i18n, type Language } from '@/lib/i18n';
import { systemLanguageCode } from '@/lib/systemLanguage';
import { rowStorage } from '@/services/disk';
import type { Scheme } from '@/theme';

interface Preferences {
  timeZoneMode: ZoneMode;
  view: 'LIST' | 'CALENDAR';
  language: Language | 'system';
  appearance: Scheme | 'system';
  /** The server's clock minus the phone's. Kept, since a wrong phone clock stays wrong offline. */
  clockSkewMs: number;
}

const DEFAULTS: Preferences = {
  timeZoneMode: 'JST',
  view: 'LIST',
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

export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  applyLanguage();
}
