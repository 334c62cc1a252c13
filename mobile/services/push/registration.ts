import type { DeviceRegistration } from '@crewsched/core';
import { AppState, Platform } from 'react-native';
import { currentLanguage, i18n } from '@/lib/i18n';
import { useAlerts } from '@/stores/alerts';
import { request } from '../api';
import { chatSocket } from '../chatSocket';
import { pushGateway } from './gateway';

async function showStatus() {
  const pushStatus = await pushGateway.status();
  useAlerts.setState({ pushStatus });
  return pushStatus;
}

/** Keeps the server's record of this phone true while a session lasts. Returns the way to stop. */
export function startPushRegistration(): () => void {
  let isStopped = false;
  let sent: string | undefined;

  async function register() {
    if ((await showStatus()) === 'unavailable') return;
    const token = await pushGateway.register();
    await showStatus();
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : undefined;
    const body: DeviceRegistration = { token, platform, language: currentLanguage() };
    if (isStopped || JSON.stringify(body) === sent) return;
    await request('/me/device', { method: 'PUT', body });
    sent = JSON.stringify(body);
    useAlerts.setState({ isRegistered: token !== null });
  }
  // With no network there is neither a token nor a server. The next of the events below tries again.
  const tryToRegister = () => void register().catch(() => undefined);

  // The permission, and the token too, can change while the app is in the background.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tryToRegister());
  const stopSocketEvents = chatSocket.subscribe(({ type }) => type === 'ready' && tryToRegister());
  i18n.on('languageChanged', tryToRegister);
  tryToRegister();

  return () => {
    isStopped = true;
    useAlerts.setState({ isRegistered: false });
    foreground.remove();
    stopSocketEvents();
    i18n.off('languageChanged', tryToRegister);
  };
}
