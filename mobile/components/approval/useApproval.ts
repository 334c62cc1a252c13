import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { approveChange, type ApprovalOutcome } from '@/services/approval';
import { trueNow } from '@/stores/clock';
import { lockoutAt } from '@/stores/lockout';

/** Counts down each second while approval is locked. */
function useLockoutCountdown() {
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

export function useApproval(changeId: string) {
  const session = useSession();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<ApprovalOutcome>();
  // State lags behind a double tap, and each request with a wrong password costs a try.
  const inFlight = useRef(false);

  async function approve(password: string): Promise<ApprovalOutcome | undefined> {
    if (inFlight.current) return undefined;
    inFlight.current = true;
    setBusy(true);
    setOutcome(undefined);
    const result = await approveChange(session, changeId, password);
    inFlight.current = false;
    setBusy(false);
    setOutcome(result);
    return result;
  }

  return { approve, busy, outcome, ...useLockoutCountdown() };
}
