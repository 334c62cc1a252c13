import type { ZoneMode } from '@crewsched/core';
import { create } from 'zustand';
import type { Language } from '@/lib/i18n';

export interface Preferences {
  timeZoneMode: ZoneMode;
  view: 'LIST' | 'CALENDAR';
  language: Language | 'system';
  /** The server's clock minus the phone's. Kept, since a wrong phone clock stays wrong offline. */
  clockSkewMs: number;
}

export const usePreferences = create<Preferences>(() => ({
  timeZoneMode: 'JST',
  view: 'LIST',
  language: 'system',
  clockSkewMs: 0,
}));

export const useZoneMode = () => usePreferences((preferences) => preferences.timeZoneMode);
