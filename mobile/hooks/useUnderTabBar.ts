import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBar } from '@/stores/tabBar';
import { size, space } from '@/theme';

/** A finger sends a stream of steps. A lone one is the list keeping its own place. */
const STREAM = { steps: 3, gapMs: 100 };

/** Props for a tab's list: its end clears the floating bar, and the bar shrinks while it scrolls down. */
export function useUnderTabBar() {
  const { bottom } = useSafeAreaInsets();
  const last = useRef({ offset: 0, atMs: 0, down: false, steps: 0 });
  return {
    contentContainerStyle: { paddingHorizontal: space.lg, paddingBottom: bottom + size.tabBar + space.xxl },
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const offset = nativeEvent.contentOffset.y;
      const atMs = Date.now();
      const before = last.current;
      const down = offset > before.offset;
      const steps = down === before.down && atMs - before.atMs < STREAM.gapMs ? before.steps + 1 : 1;
      last.current = { offset, atMs, down, steps };
      if (steps >= STREAM.steps) useTabBar.setState({ shrunk: down && offset > 0 });
    },
  };
}
