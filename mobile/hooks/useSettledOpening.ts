import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** FlashList goes on scrolling to its opening row for 100 ms. */
const SETTLE_MS = 250;

interface Opening {
  index: number;
  offset: number;
}

/**
 * While FlashList measures the rows above its opening one, it scrolls from timers to places that it worked out earlier.
 * On a busy device those are days out. `heldAt` gives the true place until the list is still or the person scrolls, and
 * `settled` is then that opening.
 */
export function useSettledOpening<Row>(list: RefObject<FlashListRef<Row> | null>, opening: Opening) {
  const settled = useRef<Opening>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), [opening]);

  function letGo() {
    settled.current = opening;
  }

  function heldAt() {
    const row = list.current?.getLayout(opening.index);
    if (settled.current === opening || !row) return undefined;
    clearTimeout(timer.current);
    timer.current = setTimeout(letGo, SETTLE_MS);
    return row.y + opening.offset;
  }

  return { settled, heldAt, onUserScroll: { onScrollBeginDrag: letGo, onTouchMove: letGo, onWheel: letGo } };
}
