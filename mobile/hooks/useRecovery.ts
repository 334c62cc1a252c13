import { compareText } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { NO_RECOVERY, recoveryQuery } from '@/services/queries/recovery';

const useRecovery = () => useQuery(recoveryQuery).data ?? NO_RECOVERY;

export const useNeedsPassword = () => useRecovery().step === 'password';

/** The dates that a restore may have put wrong, in order, until the person has checked them. */
export function useUncheckedDoubts() {
  const { doubts, areDoubtsChecked } = useRecovery();
  return Object.entries(areDoubtsChecked ? {} : doubts)
    .map(([date, doubt]) => ({ date, ...doubt }))
    .filter(({ asked, restored }) => asked.length > 0 || restored !== null)
    .sort((a, b) => compareText(a.date, b.date));
}
