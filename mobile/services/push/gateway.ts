import { ALERT_CHANNEL_ID } from '@crewsched/core';
import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import { alertFromPayload } from './payload';
import type { PushGateway } from './types';

// An open app shows its own banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** The tap that launches the app can be reported twice: as the last response, and as an event. */
const seenTaps = new Set<string>();
let hasAsked = false;

async function isChannelMuted() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const pushGateway: PushGateway = {
  async register() {
    if (isRunningInExpoGo()) return null;
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
        name: i18n.t('alerts.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    let permission = await Notifications.getPermissionsAsync();
    // Android reports "denied" before it has ever asked, so the status cannot tell a first run.
    if (!permission.granted && permission.canAskAgain && !hasAsked) {
      hasAsked = true;
      permission = await Notifications.requestPermissionsAsync();
    }
    return permission.granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
  },

  async status() {
    if (isRunningInExpoGo()) return 'unavailable';
    return (await Notifications.getPermissionsAsync()).granted && !(await isChannelMuted()) ? 'on' : 'off';
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const alert = alertFromPayload(request.content.data);
      if (alert) listener(alert);
    });
    return () => subscription.remove();
  },

  onTap(listener) {
    function deliver({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const alert = alertFromPayload(notification.request.content.data);
      if (!alert || seenTaps.has(notification.request.identifier)) return;
      seenTaps.add(notification.request.identifier);
      listener(alert);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) deliver(launchTap);
    return () => subscription.remove();
  },

  openSystemSettings: openSettings,

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
  },
};
