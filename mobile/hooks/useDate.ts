import { monthOf } from '@crewsched/core';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { loadMonths } from '@/services/rosterSync';
import { useClock } from '@/stores/clock';
import { useRoster } from '@/stores/roster';
import { selectDate } from '@/stores/rosterViews';

export function useDate(date: string) {
  const view = useRoster(useShallow((state) => selectDate(state, date)));
  // Across a long gap, a date on screen can be years from the month in view.
  useEffect(() => {
    if (view.coverage === 'loading') loadMonths([monthOf(date)]);
  }, [date, view.coverage]);
  // Only a marker's words follow the clock, so other dates are not redrawn each minute.
  const now = useClock((clock) => (view.pendingChange || view.updates ? clock.now : 0));
  return { view, now };
}
