import { useCallback, useState } from 'react';
import { refreshRoster } from '@/services/rosterSync';

/** Spins only for a refresh that the person asked for here, not for those in the background. */
export function usePullToRefresh() {
  const [running, setRunning] = useState(0);
  const onRefresh = useCallback(() => {
    setRunning((count) => count + 1);
    void refreshRoster().finally(() => setRunning((count) => count - 1));
  }, []);
  return { refreshing: running > 0, onRefresh };
}
