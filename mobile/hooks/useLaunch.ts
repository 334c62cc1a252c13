import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startLiveUpdates } from '@/services/liveUpdates';
import { onNetworkChange } from '@/services/network';
import { keepPreferences } from '@/services/preferences';
import { restoreSession, revokeOldTokens } from '@/services/session';
import { useAccount } from '@/stores/session';

/** Restores the session from the device, and keeps its data current for as long as it lasts. */
export function useLaunch() {
  const { restored, session } = useAccount();

  useEffect(() => {
    if (restored) return;
    // The keychain can refuse while the phone is locked. That is not a sign-out, so wait and read it again.
    const restore = () => void restoreSession().catch(() => undefined);
    restore();
    const foreground = AppState.addEventListener('change', restore);
    return () => foreground.remove();
  }, [restored]);

  useEffect(() => (restored ? keepPreferences() : undefined), [restored]);

  useEffect(() => {
    if (!restored) return;
    void revokeOldTokens();
    return onNetworkChange(() => void revokeOldTokens());
  }, [restored, session]);

  useEffect(() => (session ? startLiveUpdates(session.token) : undefined), [session]);

  return { restored, signedIn: session !== null };
}
