import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useToday } from '@/stores/clock';
import { buildRows, type ScheduleRow } from '@/stores/listRows';
import { useRoster, type RosterState } from '@/stores/roster';

/** Gives back the same array until a row appears, goes or turns into a gap. */
function steadyRows(today: string) {
  let lastState: RosterState | undefined;
  let rows: ScheduleRow[] = [];
  return (state: RosterState) => {
    const fresh = state === lastState ? rows : buildRows(state, today);
    lastState = state;
    return (rows = isEqual(fresh, rows) ? rows : fresh);
  };
}

export function useListRows() {
  const today = useToday();
  return useRoster(useMemo(() => steadyRows(today), [today]));
}
