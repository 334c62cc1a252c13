import { useMemo, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBar } from '@/stores/tabBar';
import { size, space } from '@/theme';

/** Steps outside this range are a resting finger, or the list moving itself to a date. */
const FINGER_STEP = { min: 6, max: 400 };

/** Props for a tab's list: its end clears the floating bar, and the bar shrinks while it scrolls down. */
export function useUnderTabBar() {
  const { bottom } = useSafeAreaInsets();
  const lastOffset = useRef(0);
  return useMemo(
    () => ({
      contentContainerStyle: { paddingHorizontal: space.lg, paddingBottom: bottom + size.tabBar + space.xxl },
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const step = nativeEvent.contentOffset.y - lastOffset.current;
        lastOffset.current = nativeEvent.contentOffset.y;
        const isFinger = Math.abs(step) > FINGER_STEP.min && Math.abs(step) < FINGER_STEP.max;
        if (isFinger) useTabBar.setState({ shrunk: step > 0 && lastOffset.current > 0 });
      },
    }),
    [bottom],
  );
}
