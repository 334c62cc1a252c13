import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsCovered } from '@/stores/overlays';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function useIsAppInSight() {
  const isActive = useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
  return !useIsCovered() && isActive;
}

/** Staff stop chasing what was read, so a screen that is under another, under a sheet or in a pocket does not count. */
export function useIsInSight() {
  const isFocused = useIsFocused();
  return useIsAppInSight() && isFocused;
}

/** For words that go by themselves, which they must not do while nobody can see them. */
export function useExpiry(afterMs: number, onExpiry: () => void) {
  const isInSight = useIsAppInSight();
  const expire = useEffectEvent(onExpiry);
  useEffect(() => {
    if (!isInSight) return;
    const timer = setTimeout(() => expire(), afterMs);
    return () => clearTimeout(timer);
  }, [isInSight, afterMs]);
}
