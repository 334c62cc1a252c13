import { useState } from 'react';
import { useSession } from '@/hooks/useSession';
import { syncNow } from '@/services/queries/sync';

/** Spins only for a refresh that the person asked for here, not for those in the background. */
export function usePullToRefresh() {
  const session = useSession();
  const [running, setRunning] = useState(0);
  function onRefresh() {
    setRunning((count) => count + 1);
    void syncNow(session).finally(() => setRunning((count) => count - 1));
  }
  return { refreshing: running > 0, onRefresh };
}
