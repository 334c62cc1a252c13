// The count is kept for each person outside the cache, so that it outlives a restart and a sign-out.
import { APPROVAL_LOCK_MS, type ApiErrorBody } from '@crewsched/core';
import { trueNow } from '@/stores/clock';
import { NO_LOCKOUT, lockoutAt, useLockout, type Lockout } from '@/stores/lockout';
import { currentSession } from '@/stores/session';
import { readRow, writeRow } from './disk';

const keyOf = (userId: string) => `lockout/${encodeURIComponent(userId)}`;

export const currentLockout = () => lockoutAt(useLockout.getState(), trueNow());

export async function restoreLockout(userId: string): Promise<void> {
  useLockout.setState((await readRow<Lockout>(keyOf(userId))) ?? NO_LOCKOUT);
}

async function keep(lockout: Lockout) {
  const session = currentSession();
  useLockout.setState(lockout);
  // If the disk is full, the server still holds the count.
  if (session) await writeRow(keyOf(session.userId), lockout).catch(() => undefined);
}

export const recordLocked = (body?: ApiErrorBody) =>
  keep({ triesLeft: 0, lockedUntil: trueNow() + (body?.retryAfterSec ? body.retryAfterSec * 1000 : APPROVAL_LOCK_MS) });

/** The server's count wins, since it includes tries on other phones. */
export function recordWrongPassword(body?: ApiErrorBody): Promise<void> {
  const triesLeft = body?.triesLeft ?? currentLockout().triesLeft - 1;
  return triesLeft > 0 ? keep({ triesLeft, lockedUntil: null }) : recordLocked(body);
}

export async function recordRightPassword(): Promise<void> {
  if (useLockout.getState().triesLeft !== NO_LOCKOUT.triesLeft) await keep(NO_LOCKOUT);
}
