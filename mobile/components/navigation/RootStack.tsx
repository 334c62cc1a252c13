import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { ToastHost } from '@/components/ui';
import { useLaunch } from '@/hooks/useLaunch';
import { useLanguage } from '@/hooks/useText';
import { announceLanguage, keepShellOffline } from '@/services/shell';
import { PaletteContext, palettes } from '@/theme';
import { fontFiles } from '@/theme/fonts';
import { deferred, loadDeferredParts } from './deferred';

void SplashScreen.preventAutoHideAsync();

const SIGNED_IN_SCREENS = [
  '(tabs)',
  'changes/[id]',
  'flights/[id]',
  'notices/[id]',
  'chat/[id]',
  'contacts',
  'settings',
];

const AlertHost = deferred('AlertHost', null);

/** Long enough for the schedule to be drawn first. */
const DEFER_MS = 300;

export function RootStack() {
  const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const language = useLanguage();
  const { restored, signedIn } = useLaunch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps a font in when it arrives. A phone cannot, but has its fonts at hand.
  const ready = restored && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => announceLanguage(language), [language]);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    const timer = setTimeout(() => void loadDeferredParts().then(keepShellOffline), DEFER_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  if (!ready) return null;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
        <Stack.Protected guard={signedIn}>
          {SIGNED_IN_SCREENS.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="activate" />
        </Stack.Protected>
        <Stack.Protected guard={__DEV__}>
          <Stack.Screen name="dev/gallery" />
        </Stack.Protected>
      </Stack>
      <AlertHost />
      <ToastHost />
    </PaletteContext>
  );
}
