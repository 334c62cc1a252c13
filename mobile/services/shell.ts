// What lies around the app's own views: the system's parts on a phone, and the page in a browser.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { logError } from '@/lib/logError';
import type { Scheme } from '@/theme';

/** A phone's app is installed whole. */
export const keepShellOffline: () => void = () => undefined;

/** A phone's screen reader tells the language by itself. */
export const announceLanguage: (language: string) => void = () => undefined;

/** The keyboard, pickers, share sheet and blur all follow this. */
export function announceAppearance(appearance: Scheme | 'system'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

/** Shows behind the screens while one slides in or the phone turns. */
export function paintGround(color: string): void {
  setBackgroundColorAsync(color).catch(logError);
}
