import { monthOf } from '@crewsched/core';
import { selectDate } from '@/lib/rosterViews';
import { useClock } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useMonthsAround, useRoster } from './useRoster';

export function useDate(date: string) {
  const view = selectDate(useRoster(), date, useZoneMode());
  // Across a long gap, a date on screen can be years from the month in view.
  useMonthsAround(view.coverage === 'loading' ? monthOf(date) : undefined);
  // Only a marker's words follow the clock, so other dates are not redrawn each minute.
  const now = useClock((clock) => (view.pendingChange || view.updates ? clock.now : 0));
  return { view, now };
}
