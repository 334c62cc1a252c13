import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import type { Scheme } from '@/theme';

/** Light or dark: as chosen in Settings, or else as the phone is. */
export function useScheme(): Scheme {
  const ofPhone = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences((preferences) => preferences.appearance);
  return chosen === 'system' ? ofPhone : chosen;
}
