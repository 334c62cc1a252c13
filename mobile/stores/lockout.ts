import { APPROVAL_LOCK_MS, APPROVAL_TRIES, type ApiErrorBody } from '@crewsched/core';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { rowStorage } from '@/services/disk';

interface Lockout {
  triesLeft: number;
  lockedUntil: number | null;
}

export const NO_LOCKOUT: Lockout = { triesLeft: APPROVAL_TRIES, lockedUntil: null };

/** It is kept for each person outside the cache, so that it outlives a restart and a sign-out. */
export const createLockout = (userId: string) =>
  createStore(
    persist(() => NO_LOCKOUT, {
      name: `lockout/${encodeURIComponent(userId)}`,
      storage: rowStorage<Lockout>(),
      skipHydration: true,
    }),
  );

export const lockoutAt = (lockout: Lockout, now: number) =>
  lockout.lockedUntil !== null && lockout.lockedUntil <= now ? NO_LOCKOUT : lockout;

export const lockedFrom = (now: number, refusal?: ApiErrorBody): Lockout => ({
  triesLeft: 0,
  lockedUntil: now + (refusal?.retryAfterSec ? refusal.retryAfterSec * 1000 : APPROVAL_LOCK_MS),
});

/** The server's count wins, since it includes tries on other phones. */
export function afterWrongPassword(lockout: Lockout, now: number, refusal?: ApiErrorBody): Lockout {
  const triesLeft = refusal?.triesLeft ?? lockoutAt(lockout, now).triesLeft - 1;
  return triesLeft > 0 ? { triesLeft, lockedUntil: null } : lockedFrom(now, refusal);
}
