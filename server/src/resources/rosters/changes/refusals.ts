import type { ScheduleChange } from '@crewsched/core';
import { ApiError } from '../../../platform/errors';

/** Says what became of a superseded change. */
export function supersededRefusal({ supersededBy, recordedAt }: ScheduleChange): ApiError {
  if (supersededBy) return new ApiError('SUPERSEDED', 'Replaced by newer change');
  return new ApiError('SUPERSEDED', recordedAt ? 'Recorded as flown by staff' : 'Withdrawn by staff');
}
