import type { Alert } from '@crewsched/core';
import { create } from 'zustand';

/** `unavailable` is a place with no push at all, such as a browser, where no system setting would help. */
export type PushStatus = 'on' | 'off' | 'unavailable';

interface AlertState {
  banner: Alert | null;
  /** Undefined until the system has been asked. */
  pushStatus?: PushStatus;
  /** Whether the server could not be given this phone's token. */
  registrationFailed?: boolean;
}

export const useAlerts = create<AlertState>(() => ({ banner: null }));

export const dismissBanner = () => useAlerts.setState({ banner: null });
