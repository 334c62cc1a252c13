import { useCallback, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { MOTION_MS } from '@/theme';

/** An animated value and the way to move it. It jumps when the person has asked for reduced motion. */
export function useMotion(initial: number) {
  const [value] = useState(() => new Animated.Value(initial));
  const moveTo = useCallback(
    (toValue: number) => {
      void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
        Animated.timing(value, {
          toValue,
          duration: reduced ? 0 : MOTION_MS,
          easing: Easing.out(Easing.cubic),
          useNativeDriver: Platform.OS !== 'web',
        }).start(),
      );
    },
    [value],
  );
  return [value, moveTo] as const;
}
