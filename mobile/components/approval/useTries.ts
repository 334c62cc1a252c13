import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { trueNow } from '@/stores/clock';
import { lockoutAt } from '@/stores/lockout';

export interface Tries {
  triesLeft: number;
  lockedForSec: number;
}

/** Counts down each second while approval is locked. */
export function useTries(): Tries {
  const { lockout } = useSession();
  const [now, setNow] = useState(trueNow);
  const { triesLeft, lockedUntil } = lockoutAt(useStore(lockout), now);
  useEffect(() => lockout.subscribe(() => setNow(trueNow())), [lockout]);
  useEffect(() => {
    if (lockedUntil === null) return;
    const timer = setInterval(() => setNow(trueNow()), 1000);
    return () => clearInterval(timer);
  }, [lockedUntil]);
  return { triesLeft, lockedForSec: lockedUntil === null ? 0 : Math.ceil((lockedUntil - now) / 1000) };
}
