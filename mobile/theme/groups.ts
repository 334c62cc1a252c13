import type { CodeGroup } from '@crewsched/core';
import type { ToneName } from './tokens';

/** Amber and red are left for pending changes and limits. */
export const groupTones: Record<CodeGroup, ToneName> = {
  FLIGHT: 'solid',
  STANDBY: 'info',
  GROUND: 'muted',
  OFF: 'accent',
  LEAVE: 'accent',
  OTHER: 'muted',
};
