import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { firstDateOf, lastDateOf, type ScheduleRow } from '@/stores/listRows';
import { useListRows } from './useListRows';

function indexOfDate(rows: ScheduleRow[], date: string) {
  const index = rows.findIndex((row) => lastDateOf(row) >= date);
  return index < 0 ? rows.length - 1 : index;
}

/**
 * The list's rows, and where it opens. FlashList loses its place when rows above the view come or go, so then `start`
 * changes, and the list must be mounted again at the same date and pixel.
 */
export function useListPlace(openAt: string) {
  const latest = useListRows();
  const list = useRef<FlashListRef<ScheduleRow>>(null);
  const [shown, setShown] = useState(() => ({
    rows: latest,
    start: { count: 0, date: openAt, index: indexOfDate(latest, openAt), offset: 0 },
  }));

  const placeInView = useCallback(() => {
    const { rows, start } = shown;
    if (!list.current?.getLayout(0)) return start;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The end of the list can keep its opening row from reaching the top.
    if (endIndex === rows.length - 1 && startIndex <= start.index) return start;
    // The top row may be only a sliver, so the one after it speaks for the view.
    const index = startIndex === start.index ? startIndex : Math.min(startIndex + 1, endIndex);
    const row = rows[index];
    const offset = list.current.getAbsoluteLastScrollOffset() - (list.current.getLayout(index)?.y ?? 0);
    return { date: index === start.index || !row ? start.date : firstDateOf(row), index, offset };
  }, [shown]);

  useLayoutEffect(() => {
    if (latest === shown.rows) return;
    const place = placeInView();
    const index = indexOfDate(latest, place.date);
    const start = index === place.index ? shown.start : { ...place, index, count: shown.start.count + 1 };
    setShown({ rows: latest, start });
  }, [latest, shown, placeInView]);

  return { list, ...shown, dateInView: () => placeInView().date };
}
