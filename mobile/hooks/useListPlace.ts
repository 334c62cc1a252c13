import { monthOf } from '@crewsched/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useRoster } from '@/hooks/useRoster';
import { daysOfMonth } from '@/lib/roster';
import { firstDateOf, lastDateOf, type ScheduleRow } from '@/stores/listRows';
import { useListRows } from './useListRows';
import { useSettledOpening } from './useSettledOpening';

const SCREENFUL_OF_ROWS = 7;

function indexOfDate(rows: ScheduleRow[], date: string) {
  const index = rows.findIndex((row) => lastDateOf(row) >= date);
  return index < 0 ? rows.length - 1 : index;
}

/**
 * The list's rows, and where it opens. FlashList loses its place when rows above the view come or go, or when all in
 * view change height. Then `start` changes, and the list must be mounted again there.
 */
export function useListPlace(openAt: string) {
  const latest = useListRows();
  const isFilled = daysOfMonth(useRoster(), monthOf(openAt)) !== undefined;
  const list = useRef<FlashListRef<ScheduleRow>>(null);
  const [shown, setShown] = useState(() => ({
    rows: latest,
    isFilled,
    start: { count: 0, date: openAt, index: indexOfDate(latest, openAt), offset: 0 },
  }));

  const { settled, ...hold } = useSettledOpening(list, shown.start);

  const placeInView = useCallback(() => {
    const { rows, start } = shown;
    if (!list.current || settled.current !== start) return start;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The top row may be only a sliver, so the one after it speaks for the view.
    const index = Math.min(startIndex + 1, endIndex);
    const row = rows[index];
    // The end of the list can keep its opening row from reaching the top.
    const isAtStart = startIndex <= start.index && (start.index <= index || endIndex === rows.length - 1);
    if (isAtStart || !row) return start;
    const offset = list.current.getAbsoluteLastScrollOffset() - (list.current.getLayout(index)?.y ?? 0);
    return { date: firstDateOf(row), index, offset };
  }, [shown, settled]);

  useLayoutEffect(() => {
    if (latest === shown.rows && isFilled === shown.isFilled) return;
    const hasJustFilled = isFilled && !shown.isFilled;
    const inView = placeInView();
    // Placeholders move as they are measured, so near its opening row the date that was asked for still stands.
    const isFirstSight = hasJustFilled && Math.abs(inView.index - shown.start.index) <= SCREENFUL_OF_ROWS;
    const place = isFirstSight ? shown.start : inView;
    const index = indexOfDate(latest, place.date);
    const staysPut = index === place.index && !isFirstSight;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the place is read from the list as it was laid out.
    setShown({
      rows: latest,
      isFilled,
      start: staysPut ? shown.start : { ...place, index, count: shown.start.count + 1 },
    });
  }, [latest, isFilled, shown, placeInView]);

  return { list, ...hold, rows: shown.rows, start: shown.start, dateInView: () => placeInView().date };
}
