import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useRoster } from '@/hooks/useRoster';
import { type Roster } from '@/lib/roster';
import { useToday } from '@/stores/clock';
import { buildRows, type ScheduleRow } from '@/stores/listRows';

/** Gives back the same array until a row appears, goes or turns into a gap. */
function steadyRows(today: string) {
  let lastState: Roster | undefined;
  let rows: ScheduleRow[] = [];
  return (state: Roster) => {
    const fresh = state === lastState ? rows : buildRows(state, today);
    lastState = state;
    return (rows = isEqual(fresh, rows) ? rows : fresh);
  };
}

export function useListRows() {
  const today = useToday();
  return useMemo(() => steadyRows(today), [today])(useRoster());
}
