import { useMemo, useState } from 'react';
import { PanResponder, type PanResponderGestureState } from 'react-native';
import { useMotion } from '@/hooks/useMotion';
import { vibrateFor } from '@/services/haptics';

const CLAIM_PX = 12;
const TURN_PX = 48;

const isSideways = (_: unknown, { dx, dy }: PanResponderGestureState) =>
  Math.abs(dx) > CLAIM_PX && Math.abs(dx) > 2 * Math.abs(dy);

/** Content follows a sideways drag. `onTurn` gets 1 for a swipe to the left, and −1 for one to the right. */
export function useSwipe(onTurn: (step: 1 | -1) => void) {
  const [offset, moveTo] = useMotion(0);
  const [dragging, setDragging] = useState(false);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: isSideways,
        onPanResponderTerminationRequest: () => false,
        onPanResponderGrant: () => setDragging(true),
        onPanResponderEnd: () => setDragging(false),
        onPanResponderMove: (_, { dx }) => offset.setValue(dx),
        onPanResponderTerminate: () => moveTo(0),
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > TURN_PX) {
            vibrateFor('choice');
            onTurn(dx < 0 ? 1 : -1);
            offset.setValue(-dx);
          }
          moveTo(0);
        },
      }),
    [offset, moveTo, onTurn],
  );
  return { panHandlers, offset, dragging };
}
