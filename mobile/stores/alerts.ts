import type { Alert } from '@crewsched/core';
import { create } from 'zustand';

/** `unavailable` is a place with no push at all, such as a browser, where no system setting would help. */
export type PushStatus = 'on' | 'off' | 'unavailable';

interface AlertState {
  banner: Alert | null;
  /** Undefined until the system has been asked. */
  pushStatus?: PushStatus;
  /** Whether the server has taken this phone's token since launch. */
  isRegistered: boolean;
}

export const useAlerts = create<AlertState>(() => ({ banner: null, isRegistered: false }));

export const dismissBanner = () => useAlerts.setState({ banner: null });
