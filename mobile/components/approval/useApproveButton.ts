import { useState } from 'react';
import { useSession } from '@/hooks/useSession';
import { useSyncFailure } from '@/hooks/useSync';
import { failureKind } from '@/lib/apiError';
import { vibrateFor } from '@/services/haptics';
import { SYNC_KEY } from '@/services/queries/roster';
import { syncNow, syncSettled } from '@/services/queries/sync';
import type { Session } from '@/services/session/session';

async function isStillOffline(session: Session): Promise<boolean> {
  await syncNow(session);
  // The network's return starts a sync too, which takes the place of ours.
  await syncSettled(session);
  return failureKind(session.cache.getQueryState(SYNC_KEY)?.error) === 'unreachable';
}

/** Asks for a password only when there is a line. The last failure may be old, so the line is tried first. */
export function useApproveButton(openSheet: () => void) {
  const session = useSession();
  const offline = useSyncFailure() === 'unreachable';
  const [line, setLine] = useState<'trying' | 'down'>();
  if (line === 'down' && !offline) setLine(undefined);

  async function press() {
    if (!offline) return openSheet();
    setLine('trying');
    const isDown = await isStillOffline(session);
    setLine(isDown ? 'down' : undefined);
    return isDown ? vibrateFor('failure') : openSheet();
  }

  return { press, isTrying: line === 'trying', needsConnection: line === 'down' };
}
