import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { space } from '@/theme';
import type { ComparisonItem } from './folding';

/** The day being read is the one that crosses a line this far down the list. Every differing day is taller. */
const READING_LINE = 2 * space.huge;

interface Jump {
  index: number;
  /** Where its day began at the last layout. */
  top?: number;
  /** The last offset that the list reported meanwhile. */
  reached?: number;
}

/** `stops` are the indexes of the differing days. The step follows the list however it was moved, and is -1 above them all. */
export function useStepping(list: RefObject<FlashListRef<ComparisonItem> | null>, stops: number[]) {
  const [step, setStep] = useState(-1);
  const jump = useRef<Jump>(undefined);

  function onScrolledTo(offset: number) {
    const view = list.current;
    if (jump.current) jump.current.reached = offset;
    if (!view || jump.current) return;
    const line = offset + READING_LINE - view.getFirstItemOffset();
    setStep(stops.findLastIndex((index) => (view.getLayout(index)?.y ?? Infinity) <= line));
  }

  /** FlashList jumps by guessed heights, and makes up for none that it measures on arriving. */
  function onLaidOut() {
    const view = list.current;
    const top = jump.current && view?.getLayout(jump.current.index)?.y;
    if (!jump.current || top === undefined || top === jump.current.top) return;
    jump.current.top = top;
    view?.scrollToOffset({ offset: top, skipFirstItemOffset: false, animated: false });
  }

  async function stepTo(wanted: number) {
    const target = Math.min(Math.max(wanted, -1), stops.length - 1);
    const index = stops[target];
    setStep(target);
    if (index === undefined) return list.current?.scrollToTop();
    // A second press must count from where this one is going, and not from wherever the list has got to.
    const own: Jump = { index };
    jump.current = own;
    await list.current?.scrollToIndex({ index });
    if (jump.current !== own) return;
    jump.current = undefined;
    if (own.reached !== undefined) onScrolledTo(own.reached);
  }

  return { step, onScrolledTo, onLaidOut, stepTo: (wanted: number) => void stepTo(wanted) };
}
