import type { ScheduleChange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNeedsPassword } from '@/hooks/useRecovery';
import { useSession } from '@/hooks/useSession';
import { useSyncFailure } from '@/hooks/useSync';
import { approvalState } from '@/stores/attempts';
import { useTries } from './useTries';
import { verdictOn } from './verdicts';

/** How the approval of a change stands, and the words for it. Both are undefined while the change simply waits. */
export function useVerdict(change: ScheduleChange) {
  const { t } = useTranslation();
  const state = approvalState(useStore(useSession().lockout), change);
  const tries = useTries();
  const offline = useSyncFailure() === 'unreachable';
  const needsPassword = useNeedsPassword();
  return { state, tries, verdict: state && verdictOn(t, state, { tries, offline, needsPassword }) };
}
