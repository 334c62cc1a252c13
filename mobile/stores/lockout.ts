import { APPROVAL_TRIES } from '@crewsched/core';
import { create } from 'zustand';

export interface Lockout {
  triesLeft: number;
  lockedUntil: number | null;
}

export const NO_LOCKOUT: Lockout = { triesLeft: APPROVAL_TRIES, lockedUntil: null };

export const useLockout = create<Lockout>(() => NO_LOCKOUT);

export const lockoutAt = (lockout: Lockout, now: number) =>
  lockout.lockedUntil !== null && lockout.lockedUntil <= now ? NO_LOCKOUT : lockout;
