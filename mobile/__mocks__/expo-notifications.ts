// Stands in for the native module behind push, written from its types.
import { jest } from '@jest/globals';

const system = {
  permission: { granted: false, canAskAgain: false },
  lastResponse: null,
  receivers: new Set(),
  tapListeners: new Set(),
};
const subscribeTo = (listeners: Set<unknown>) => (listener: unknown) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
module.exports = {
  system,
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: 6 })),
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(async () => system.permission),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: `token-${process.pid}` })),
  addNotificationReceivedListener: subscribeTo(system.receivers),
  addNotificationResponseReceivedListener: subscribeTo(system.tapListeners),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
};
