// Stands in for expo-notifications, as its Swift and Kotlin source behaves. Tests play the phone through `system`.
import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import { nativeCall } from '../test/support/nativeCalls';

const isAndroid = Platform.OS === 'android';
const IOS_MOST_SCHEDULED = 64;

const system = {
  permission: { granted: false, canAskAgain: false },
  lastResponse: null as any,
  receivers: new Set<any>(),
  tapListeners: new Set<any>(),
  handler: null as any,
  channels: new Map<string, any>(),
  /** By identifier: `{identifier, content, at, channelId}`, where `at` is by the phone's clock. */
  scheduled: new Map<string, any>(),
  /** The notification list, by identifier. */
  shown: new Map<string, any>(),
  badge: 0,

  /** iOS shows the app's badge. An Android launcher adds up the notifications, on the channels that let it. */
  iconCount: () =>
    isAndroid
      ? [...system.shown.values()]
          .filter(({ channelId }) => system.channels.get(channelId)?.showBadge !== false)
          .reduce((count, { request }) => count + (request.content.badge || 1), 0)
      : system.badge,

  /** A push comes, or a reminder falls due. An open app decides how it shows, and its decision is returned. */
  async deliver({ identifier, content, channelId }: any, { isOpen = true } = {}) {
    system.scheduled.delete(identifier);
    const notification = { date: Date.now(), channelId, request: { identifier, content } };
    if (isOpen) system.receivers.forEach((listener) => listener(notification));
    const behaviour = isOpen
      ? await system.handler.handleNotification(notification)
      : { shouldShowList: true, shouldSetBadge: true };
    if (behaviour.shouldShowList && system.permission.granted) system.shown.set(identifier, notification);
    if (behaviour.shouldSetBadge) system.badge = content.badge ?? system.badge;
    return behaviour;
  },

  tap(identifier: string) {
    system.lastResponse = { notification: system.shown.get(identifier) };
    system.tapListeners.forEach((listener) => listener(system.lastResponse));
  },
};

function schedule({ identifier = `made-${Math.random()}`, content, trigger: { date, channelId } }: any) {
  const request = { identifier, content: JSON.parse(JSON.stringify(content)), at: Number(date), channelId };
  if (date === undefined) return system.deliver(request);
  if (request.at <= Date.now()) {
    if (isAndroid) return system.scheduled.delete(identifier);
    throw new Error('Failed to schedule notification, time interval must be greater than 0');
  }
  system.scheduled.set(identifier, request);
  // Apple does not say which it drops, so this takes the worst case for reminders that are set soonest first.
  if (!isAndroid && system.scheduled.size > IOS_MOST_SCHEDULED)
    system.scheduled.delete([...system.scheduled.keys()][0]!);
}

function setBadgeCount(count: number) {
  if (isAndroid && count === 0) system.shown.clear();
  if (!isAndroid && system.permission.granted) system.badge = count;
}

/** Once a channel exists, its importance is the person's. */
const setChannel = (id: string, channel: any) =>
  system.channels.set(id, { ...channel, ...system.channels.get(id), name: channel.name });

const subscribeTo = (listeners: Set<unknown>) => (listener: unknown) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

module.exports = {
  system,
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler: unknown) => void (system.handler = handler),
  setNotificationChannelAsync: jest.fn(async (id: string, channel: object) => void setChannel(id, channel)),
  getNotificationChannelAsync: jest.fn(async (id: string) => system.channels.get(id) ?? null),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(async () => system.permission),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: `token-${process.pid}` })),
  addNotificationReceivedListener: subscribeTo(system.receivers),
  addNotificationResponseReceivedListener: subscribeTo(system.tapListeners),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  scheduleNotificationAsync: nativeCall('schedule', schedule),
  // iOS gives a trigger back as an interval with no start, so the app cannot read a time from it.
  getAllScheduledNotificationsAsync: nativeCall('getScheduled', () =>
    [...system.scheduled.values()].map(({ identifier, content }) => ({ identifier, content })),
  ),
  cancelScheduledNotificationAsync: nativeCall('cancel', (identifier) => void system.scheduled.delete(identifier)),
  getPresentedNotificationsAsync: nativeCall('getShown', () => [...system.shown.values()]),
  dismissNotificationAsync: nativeCall('dismiss', (identifier) => void system.shown.delete(identifier)),
  dismissAllNotificationsAsync: jest.fn(async () => system.shown.clear()),
  setBadgeCountAsync: nativeCall('setBadge', setBadgeCount),
  unregisterForNotificationsAsync: jest.fn(),
};
