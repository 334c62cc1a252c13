import type { ScheduleChange } from '@crewsched/core';
import { useStore } from 'zustand';
import { approvalState, isDoubt } from '@/stores/attempts';
import { useSession } from './useSession';

/** True while an approval has been sent and its outcome is not known. The change must not read as plainly pending. */
export const useIsUnconfirmed = (change: ScheduleChange | undefined) =>
  useStore(useSession().lockout, (attempts) => change !== undefined && isDoubt(approvalState(attempts, change)));
