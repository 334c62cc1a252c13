import { ALERT_CHANNEL_ID } from '@crewsched/core';
import { isRunningInExpoGo } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/lib/i18n';
import { canNotify, openChannel } from './channels';
import { localDataOf } from './localNotifications';
import { alertFromPayload } from './payload';
import { onNotificationTap } from './taps';
import type { PushGateway } from './types';

// An open app shows its own banner for a push, but only for seconds, so the push stays in the system's list.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isReminder = localDataOf(request.content.data).dueMs !== undefined;
    return { shouldShowList: true, shouldShowBanner: isReminder, shouldPlaySound: isReminder, shouldSetBadge: false };
  },
});

let hasAsked = false;

export const pushGateway: PushGateway = {
  async register() {
    if (isRunningInExpoGo()) return null;
    await openChannel(ALERT_CHANNEL_ID, {
      name: i18n.t('alerts.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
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
    return (await canNotify(ALERT_CHANNEL_ID)) ? 'on' : 'off';
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const alert = alertFromPayload(request.content.data);
      if (alert) listener(alert);
    });
    return () => subscription.remove();
  },

  onTap: (listener) => onNotificationTap(alertFromPayload, listener),

  openSystemSettings: openSettings,

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
  },
};
