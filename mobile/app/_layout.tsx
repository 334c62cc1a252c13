import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertHost } from '@/components/alerts/AlertHost';
import { FaultScreen } from '@/components/session/FaultScreen';
import { SessionProvider } from '@/components/session/SessionProvider';
import { useLaunch } from '@/components/session/useLaunch';
import { KeyboardHost, ToastHost } from '@/components/ui';
import { useScheme } from '@/hooks/useScheme';
import { languageOf } from '@/lib/i18n';
import { useAccount } from '@/services/session/account';
import { announceLanguage, paintGround } from '@/services/shell';
import { PaletteProvider, usePalette } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export const ErrorBoundary = FaultScreen;

const SIGNED_IN_SCREENS = [
  '(tabs)',
  'changes/[id]',
  'flights/[id]',
  'notices/[id]',
  'chat/[id]',
  'contacts',
  'hours',
  'settings',
];

function Screens({ signedIn }: { signedIn: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  useEffect(() => announceLanguage(languageOf(t)), [t]);
  useEffect(() => paintGround(palette.page), [palette]);
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      unstable_screenErrorBoundary={FaultScreen}
    >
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
  );
}

export default function RootLayout() {
  const isReady = useLaunch();
  const session = useAccount((account) => account.session);
  const scheme = useScheme();
  if (!isReady) return null;
  return (
    <PaletteProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardHost>
        <SessionProvider key={session?.userId} session={session}>
          {session ? (
            <AlertHost>
              <Screens signedIn />
            </AlertHost>
          ) : (
            <Screens signedIn={false} />
          )}
        </SessionProvider>
        <ToastHost />
      </KeyboardHost>
    </PaletteProvider>
  );
}
