import type { Alert } from '@crewsched/core';
import { createStore } from 'zustand';

/** `unavailable` is a place with no push at all, such as a browser, where no system setting would help. */
export type PushStatus = 'on' | 'off' | 'unavailable';

interface AlertState {
  banner: Alert | null;
  /** Its messages need no banner, and count as read. */
  conversationOnScreen: string | null;
  /** Undefined until the system has been asked. */
  pushStatus?: PushStatus;
}

export const createAlerts = () => createStore<AlertState>(() => ({ banner: null, conversationOnScreen: null }));
