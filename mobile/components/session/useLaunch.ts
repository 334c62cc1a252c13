import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { logError } from '@/lib/logError';
import { onNetworkEvent } from '@/services/network';
import { askServerTime, openSavedSession, revokeOldTokens, useAccount } from '@/services/session/account';
import { keepShellOffline } from '@/services/shell';
import { onClockDoubt } from '@/stores/clock';
import { fontFiles } from '@/theme/fonts';

/** The keychain can refuse while the phone is locked. That is not a sign-out, so it is read again once unlocked. */
function restoreWhenUnlocked(onFault: (error: unknown) => void) {
  openSavedSession().catch((error: unknown) => {
    if (AppState.currentState === 'active') return onFault(error);
    logError(error);
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      restoreWhenUnlocked(onFault);
    });
  });
}

/** Reads the device, and says when the first screen can be drawn. */
export function useLaunch(): boolean {
  const restored = useAccount((account) => account.restored);
  const [fault, setFault] = useState<unknown>();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps a font in when it arrives. A phone cannot, but has its fonts at hand.
  const isReady = restored && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!restored) restoreWhenUnlocked(setFault);
  }, [restored]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    keepShellOffline();
    void revokeOldTokens();
    return onNetworkEvent(() => void revokeOldTokens());
  }, [isReady]);

  useEffect(() => onClockDoubt(askServerTime), []);

  if (fault) throw fault;
  return isReady;
}
