import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

const SETTLE_MS = 250;
const LARGEST_SLIP_PX = 300;

interface Opening {
  index: number;
  offset: number;
}

/**
 * While FlashList measures the rows above its opening one, what it reports of its place is wrong, and on a busy device
 * it can end a row out. `props` put it back, unless the person has begun to scroll. `settled` is then that opening.
 */
export function useSettledOpening<Row>(list: RefObject<FlashListRef<Row> | null>, opening: Opening) {
  const settled = useRef<Opening>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), [opening]);

  function letGo() {
    settled.current = opening;
  }

  function putBack() {
    const row = list.current?.getLayout(opening.index);
    if (settled.current === opening || !list.current || !row) return;
    letGo();
    const offset = row.y + opening.offset;
    if (Math.abs(list.current.getAbsoluteLastScrollOffset() - offset) < LARGEST_SLIP_PX)
      list.current.scrollToOffset({ offset });
  }

  const onLoad = () => void (timer.current = setTimeout(putBack, SETTLE_MS));
  return { settled, props: { onLoad, onScrollBeginDrag: letGo, onTouchMove: letGo, onWheel: letGo } };
}
