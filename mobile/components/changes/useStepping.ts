import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { space } from '@/theme';
import type { ComparisonItem } from './folding';

/** The day being read is the one that crosses a line this far down the list. Every differing day is taller. */
const READING_LINE = 2 * space.huge;

/** `stops` are the indexes of the differing days. The step follows the list however it was moved, and is -1 above them all. */
export function useStepping(list: RefObject<FlashListRef<ComparisonItem> | null>, stops: number[]) {
  const [step, setStep] = useState(-1);
  const jump = useRef<{ reached?: number }>(undefined);

  function onScrolledTo(offset: number) {
    const view = list.current;
    if (jump.current) jump.current.reached = offset;
    if (!view || jump.current) return;
    const line = offset + READING_LINE - view.getFirstItemOffset();
    setStep(stops.findLastIndex((index) => (view.getLayout(index)?.y ?? Infinity) <= line));
  }

  async function stepTo(wanted: number) {
    const target = Math.min(Math.max(wanted, -1), stops.length - 1);
    const index = stops[target];
    setStep(target);
    if (index === undefined) return list.current?.scrollToTop();
    // A second press must count from where this one is going, and not from wherever the list has got to.
    const own: typeof jump.current = {};
    jump.current = own;
    await list.current?.scrollToIndex({ index });
    if (jump.current !== own) return;
    jump.current = undefined;
    if (own.reached !== undefined) onScrolledTo(own.reached);
  }

  return { step, onScrolledTo, stepTo: (wanted: number) => void stepTo(wanted) };
}
