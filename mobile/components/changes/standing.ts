import { isWithdrawn, type ScheduleChange } from '@crewsched/core';

export function standingOf(change: ScheduleChange) {
  if (change.status !== 'SUPERSEDED') return change.status === 'PENDING' ? 'pending' : 'approved';
  if (isWithdrawn(change)) return 'withdrawn';
  return change.recordedAt ? 'recorded' : 'replaced';
}

/** Its days never reached the schedule and never will, so nothing that it says may read as an instruction. */
export const isVoid = ({ status, recordedAt }: ScheduleChange) => status === 'SUPERSEDED' && !recordedAt;
