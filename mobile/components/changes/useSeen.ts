import { areDaysOver, isWithdrawn, readingsBehind, type ScheduleChange } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInSight } from '@/hooks/useIsInSight';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/lib/logError';
import { selectContext } from '@/lib/rosterViews';
import { NOTHING_SEEN, noteLook, noteWithdrawalSeen, seenQuery } from '@/services/queries/looks';
import { useNow } from '@/stores/clock';

export const useSeen = () => useQuery(seenQuery).data ?? NOTHING_SEEN;

/** A withdrawal is news only to someone who had read what it takes back, and only until its days are over. */
export function useIsUnread() {
  const roster = useRoster();
  const now = useNow();
  const { looks, withdrawals } = useSeen();
  return (change: ScheduleChange) =>
    change.status === 'PENDING'
      ? !change.seenAt && !looks[change.id]
      : isWithdrawn(change) &&
        !withdrawals.includes(change.id) &&
        readingsBehind(change, roster.changes ?? [], looks).length > 0 &&
        !areDaysOver(change, now, selectContext(roster));
}

export function useMarkSeen(change: ScheduleChange) {
  const session = useSession();
  const isUnread = useIsUnread();
  const isNewlySeen = useIsInSight() && isUnread(change);
  const { id, status } = change;
  useEffect(() => {
    if (!isNewlySeen) return undefined;
    const note = status === 'PENDING' ? noteLook : noteWithdrawalSeen;
    // Only once it is painted, which also keeps the request and the list's redraw out of the first frame.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => void note(session, id).catch(logError));
    });
    return () => cancelAnimationFrame(frame);
  }, [isNewlySeen, session, id, status]);
}
