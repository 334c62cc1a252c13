import { monthOf } from '@crewsched/core';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { loadMonths } from '@/services/rosterSync';
import { useRoster } from '@/stores/roster';
import { selectDate } from '@/stores/rosterViews';

export function useDate(date: string) {
  const view = useRoster(useShallow((state) => selectDate(state, date)));
  // Across a long gap, a date on screen can be years from the month in view.
  useEffect(() => {
    if (view.coverage === 'loading') loadMonths([monthOf(date)]);
  }, [date, view.coverage]);
  return view;
}
