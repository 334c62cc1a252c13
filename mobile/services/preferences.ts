import { getLocales } from 'expo-localization';
import { i18n } from '@/lib/i18n';
import { tickClock } from '@/stores/clock';
import { usePreferences, type Preferences } from '@/stores/preferences';
import { readRow, writeRow } from './disk';

const KEY = 'preferences';

function applyLanguage({ language }: Preferences) {
  const systemLanguage = getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en';
  const wanted = language === 'system' ? systemLanguage : language;
  if (i18n.language !== wanted) void i18n.changeLanguage(wanted);
}

export async function restorePreferences(): Promise<void> {
  usePreferences.setState((await readRow<Preferences>(KEY)) ?? {});
  applyLanguage(usePreferences.getState());
  tickClock();
}

/** Returns the way to stop. */
export const keepPreferences = () =>
  usePreferences.subscribe((preferences) => {
    applyLanguage(preferences);
    // On a full phone the choice still holds until the app closes, and the roster's own save reports the cause.
    writeRow(KEY, preferences).catch(() => undefined);
  });
