import { APPROVAL_LOCK_MS, APPROVAL_TRIES, type ApiErrorBody, type ScheduleChange } from '@crewsched/core';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { rowStorage } from '@/services/disk';
import { NO_ATTEMPTS, type Attempts } from './attempts';

export interface Lockout {
  triesLeft: number;
  lockedUntil: number | null;
  /** The latest approval that the phone knew of when it counted a wrong password. */
  countedAfter?: string;
}

export type ServerCount = Pick<ApiErrorBody, 'triesLeft' | 'retryAfterSec'>;

export const NO_LOCKOUT: Lockout = { triesLeft: APPROVAL_TRIES, lockedUntil: null };

/**
 * The tries that a person has left, and those that may yet approve or count. It is kept outside the cache, so that it
 * outlives a restart and a sign-out.
 */
export const createLockout = (userId: string) =>
  createStore(
    persist((): Lockout & Attempts => ({ ...NO_LOCKOUT, ...NO_ATTEMPTS }), {
      name: `lockout/${encodeURIComponent(userId)}`,
      storage: rowStorage<Lockout & Attempts>(),
      partialize: (state) => ({ ...state, open: state.open.map((attempt) => ({ ...attempt, request: undefined })) }),
      skipHydration: true,
    }),
  );

export const lockoutAt = (lockout: Lockout, now: number) =>
  lockout.lockedUntil !== null && lockout.lockedUntil <= now ? NO_LOCKOUT : lockout;

export const lockedFrom = (now: number, count?: ServerCount): Lockout => ({
  triesLeft: 0,
  lockedUntil: now + (count?.retryAfterSec ? count.retryAfterSec * 1000 : APPROVAL_LOCK_MS),
});

/** The server's count wins, since it includes tries on other phones. */
export function afterWrongPassword(lockout: Lockout, now: number, count?: ServerCount): Lockout {
  const triesLeft = count?.triesLeft ?? lockoutAt(lockout, now).triesLeft - 1;
  return triesLeft > 0 ? { triesLeft, lockedUntil: null } : lockedFrom(now, count);
}

/** By the server's clock. Empty if there is none. */
export const latestApproval = (changes: ScheduleChange[]) =>
  changes.reduce((latest, { approvedAt }) => (approvedAt && approvedAt > latest ? approvedAt : latest), '');

/** An approval on any phone gives the tries back. One that is heard of during a lockout came before it. */
export const hasTriesBack = ({ triesLeft, lockedUntil, countedAfter = '' }: Lockout, changes: ScheduleChange[]) =>
  triesLeft < APPROVAL_TRIES && lockedUntil === null && latestApproval(changes) > countedAfter;
