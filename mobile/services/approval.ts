import type { ScheduleChange } from '@crewsched/core';
import { ApiError, hasStatus } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import { trueNow } from '@/stores/clock';
import { NO_LOCKOUT, afterWrongPassword, lockedFrom, lockoutAt } from '@/stores/lockout';
import { applySettledChange, changePath } from './queries/changes';
import { syncNext, syncSettled } from './queries/sync';
import type { Session } from './session/session';

export type ApprovalOutcome =
  | { kind: 'approved' | 'superseded' | 'wrongPassword' | 'locked' }
  /** The server says that the change is still pending. */
  | { kind: 'failed'; error: unknown }
  /** Neither the approval nor the question after it was answered. */
  | { kind: 'unknown' };

async function settle(session: Session, change: ScheduleChange): Promise<ApprovalOutcome> {
  const isApproved = change.status === 'APPROVED';
  if (isApproved) await session.lockout.setState(NO_LOCKOUT);
  await applySettledChange(session, change);
  // An open socket tells of an approval by itself. A sync that was read before it must not have the last word.
  const sync = isApproved && session.socket.isReady() ? syncSettled(session) : syncNext(session);
  sync.then(() => applySettledChange(session, change)).catch(logError);
  await session.disk.saved();
  return { kind: isApproved ? 'approved' : 'superseded' };
}

/** A lost reply may hide an approval that went through, so the change is read again before anything is said. */
async function askWhatHappened(session: Session, id: string, error: unknown): Promise<ApprovalOutcome> {
  try {
    const change = await session.api.request<ScheduleChange>(changePath(id));
    return change.status === 'PENDING' ? { kind: 'failed', error } : await settle(session, change);
  } catch (secondError) {
    [error, secondError].forEach(logError);
    void syncNext(session);
    return { kind: hasStatus(error, 409) ? 'superseded' : 'unknown' };
  }
}

/** Never optimistic and never queued. The password goes into the request and nowhere else. */
export async function approveChange(session: Session, id: string, password: string): Promise<ApprovalOutcome> {
  const { api, lockout } = session;
  if (lockoutAt(lockout.getState(), trueNow()).lockedUntil !== null) return { kind: 'locked' };
  try {
    const approval = api.request<ScheduleChange>(`${changePath(id)}/approve`, { method: 'POST', body: { password } });
    return await settle(session, await approval);
  } catch (error) {
    const body = error instanceof ApiError ? error.body : undefined;
    if (hasStatus(error, 403)) {
      await lockout.setState(afterWrongPassword(lockout.getState(), trueNow(), body));
      return { kind: 'wrongPassword' };
    }
    if (hasStatus(error, 423)) {
      await lockout.setState(lockedFrom(trueNow(), body));
      return { kind: 'locked' };
    }
    return askWhatHappened(session, id, error);
  }
}
