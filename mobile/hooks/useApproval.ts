import { useEffect, useRef, useState } from 'react';
import { approveChange, type ApprovalOutcome } from '@/services/approval';
import { trueNow } from '@/stores/clock';
import { lockoutAt, useLockout } from '@/stores/lockout';

/** Counts down each second while approval is locked. */
function useLockoutCountdown() {
  const stored = useLockout();
  const [, setTicks] = useState(0);
  const now = trueNow();
  const { triesLeft, lockedUntil } = lockoutAt(stored, now);
  useEffect(() => {
    if (lockedUntil === null) return;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), 1000);
    return () => clearInterval(timer);
  }, [lockedUntil]);
  return { triesLeft, lockedForSec: lockedUntil === null ? 0 : Math.ceil((lockedUntil - now) / 1000) };
}

export function useApproval(changeId: string) {
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<ApprovalOutcome>();
  // State lags behind a double tap, and each request with a wrong password costs a try.
  const inFlight = useRef(false);

  async function approve(password: string): Promise<ApprovalOutcome | undefined> {
    if (inFlight.current) return undefined;
    inFlight.current = true;
    setBusy(true);
    setOutcome(undefined);
    const result = await approveChange(changeId, password);
    inFlight.current = false;
    setBusy(false);
    setOutcome(result);
    return result;
  }

  return { approve, busy, outcome, ...useLockoutCountdown() };
}
