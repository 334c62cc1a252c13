import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

const SETTLE_MS = 250;
const LARGEST_SLIP_PX = 300;

/**
 * Props for a list that opens at a row. On a busy device FlashList can lose one of the corrections that it makes while
 * it measures the rows above. This puts the row back, unless the person has begun to scroll.
 */
export function useSettledOpening<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  start: { index: number; offset: number },
) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancel = () => clearTimeout(timer.current);
  useEffect(() => cancel, [start]);

  function settle() {
    const row = list.current?.getLayout(start.index);
    if (!list.current || !row) return;
    const offset = row.y + start.offset;
    if (Math.abs(list.current.getAbsoluteLastScrollOffset() - offset) < LARGEST_SLIP_PX)
      list.current.scrollToOffset({ offset });
  }

  return {
    onLoad: () => void (timer.current = setTimeout(settle, SETTLE_MS)),
    onScrollBeginDrag: cancel,
    onTouchMove: cancel,
    onWheel: cancel,
  };
}
