import type { CodeGroup } from '@crewsched/core';
import type { ToneName } from './tokens';

/** Amber and red are left for pending changes and limits. */
export const groupTones: Record<CodeGroup, ToneName> = {
  FLIGHT: 'accent',
  STANDBY: 'info',
  GROUND: 'muted',
  OFF: 'good',
  LEAVE: 'calm',
  OTHER: 'muted',
};
