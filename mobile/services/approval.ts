import type { ScheduleChange } from '@crewsched/core';
import { ApiError, hasStatus } from '@/lib/apiError';
import { request } from './api';
import { currentLockout, recordLocked, recordRightPassword, recordWrongPassword } from './lockout';
import { applySettledChange, refreshRoster } from './rosterSync';

export type ApprovalOutcome =
  | { kind: 'approved' | 'superseded' | 'wrongPassword' | 'locked' }
  /** The server says that the change is still pending. */
  | { kind: 'failed'; error: unknown }
  /** Neither the approval nor the question after it was answered. */
  | { kind: 'unknown' };

const pathOf = (id: string) => `/changes/${encodeURIComponent(id)}`;

export const fetchChange = (id: string) => request<ScheduleChange>(pathOf(id));

async function settle(change: ScheduleChange): Promise<ApprovalOutcome> {
  if (change.status === 'APPROVED') await recordRightPassword();
  await applySettledChange(change);
  return { kind: change.status === 'APPROVED' ? 'approved' : 'superseded' };
}

/** A lost reply may hide an approval that went through, so the change is read again before anything is said. */
async function askWhatHappened(id: string, error: unknown): Promise<ApprovalOutcome> {
  try {
    const change = await fetchChange(id);
    return change.status === 'PENDING' ? { kind: 'failed', error } : await settle(change);
  } catch {
    void refreshRoster();
    return { kind: hasStatus(error, 409) ? 'superseded' : 'unknown' };
  }
}

/** Never optimistic and never queued. The password goes into the request and nowhere else. */
export async function approveChange(id: string, password: string): Promise<ApprovalOutcome> {
  if (currentLockout().lockedUntil !== null) return { kind: 'locked' };
  try {
    return await settle(await request<ScheduleChange>(`${pathOf(id)}/approve`, { method: 'POST', body: { password } }));
  } catch (error) {
    const body = error instanceof ApiError ? error.body : undefined;
    if (hasStatus(error, 403)) {
      await recordWrongPassword(body);
      return { kind: 'wrongPassword' };
    }
    if (hasStatus(error, 423)) {
      await recordLocked(body);
      return { kind: 'locked' };
    }
    return askWhatHappened(id, error);
  }
}
