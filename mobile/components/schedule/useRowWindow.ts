import { monthOf, monthRange } from '@crewsched/core';
import { useState } from 'react';
import { useRoster } from '@/hooks/useRoster';
import { useToday } from '@/stores/clock';
import { buildRows, type RowWindow, type ScheduleRow } from './listRows';
import { selectOutline } from './rosterOutline';

/** Few enough that FlashList measures them all, and has no height to guess above the opening date. */
const FIRST_ROWS_ABOVE = 10;
const SPARE_ROWS = 30;

/**
 * The rows begin at the opening date, which so is at the top with no scrolling, however long the roster is.
 * They then grow by a month at a time, ahead of the view.
 */
export function useRowWindow(openAt: string) {
  const roster = useRoster();
  const today = useToday();
  const [held, setHeld] = useState<RowWindow>({ from: openAt, to: openAt, rowsAbove: 0, rowsBelow: SPARE_ROWS });
  const rows = buildRows(selectOutline(roster, today), held, openAt);

  function addFirstRowsAbove() {
    setHeld((current) => (current.rowsAbove > 0 ? current : { ...current, rowsAbove: FIRST_ROWS_ABOVE }));
  }

  function growAround({ kind, key }: ScheduleRow) {
    if (kind === 'loading' || kind === 'loadingEarlier') return;
    const { from, to } = monthRange(monthOf(key));
    if (key < held.from) setHeld({ ...held, from, rowsAbove: SPARE_ROWS });
    else if (key > held.to) setHeld({ ...held, to });
  }

  return { rows, addFirstRowsAbove, growAround };
}
