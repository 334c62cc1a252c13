// An attempt is noted on the disk before it is sent, and stays open until the server has said how it ended.
import type { ClosedAttempt, ScheduleChange } from '@crewsched/core';
import { uuid } from 'expo-modules-core';
import { ApiError, asksForPassword, failureKey, hasStatus } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import {
  attemptsOn,
  endingOf,
  wasCancelledTooLate,
  withAttemptAltered,
  withOutcome,
  type Attempt,
  type Ending,
  type Refusal,
} from '@/stores/attempts';
import { trueNow } from '@/stores/clock';
import {
  NO_LOCKOUT,
  afterWrongPassword,
  hasTriesBack,
  latestApproval,
  lockedFrom,
  lockoutAt,
  type Lockout,
  type ServerCount,
} from '@/stores/lockout';
import { vibrateFor } from './haptics';
import { applySettledChange, changePath } from './queries/changes';
import { beginRecovery } from './queries/recovery';
import { documentKey } from './queries/roster';
import { syncNext, syncSettled } from './queries/sync';
import type { Session } from './session/session';

const keptChanges = ({ cache }: Session) => cache.getQueryData(documentKey('changes')) ?? [];

async function refuse({ lockout }: Session, { id, changeId }: Attempt, refusal: Refusal, tries?: Lockout) {
  const state = lockout.getState();
  const open = state.open.filter((attempt) => attempt.id !== id);
  if (open.length === state.open.length) return void (await lockout.setState({ ...tries }));
  vibrateFor(refusal.kind === 'cancelled' ? 'choice' : 'failure');
  await lockout.setState({ ...tries, open, ...withOutcome(state, changeId, refusal) });
}

const refuseWrongPassword = (session: Session, attempt: Attempt, count?: ServerCount) =>
  refuse(
    session,
    attempt,
    { kind: 'wrongPassword' },
    {
      ...afterWrongPassword(session.lockout.getState(), trueNow(), count),
      countedAfter: latestApproval(keptChanges(session)),
    },
  );

async function endAttempts({ lockout }: Session, changeId: string, ending: Ending) {
  const state = lockout.getState();
  const open = state.open.filter((attempt) => attempt.changeId !== changeId);
  if (open.length === state.open.length) return;
  vibrateFor(ending.kind === 'approved' && !ending.despiteCancel ? 'success' : 'failure');
  await lockout.setState({ open, ...withOutcome(state, changeId, ending) });
}

async function takeSettledChange(session: Session, change: ScheduleChange, ending: Ending) {
  // The days of a recorded change come with the sync, and until then it is all that marks them.
  const apply = async () => ending.kind !== 'recorded' && applySettledChange(session, change);
  await apply();
  // An open socket tells of an approval by itself. A sync that was read before it must not have the last word.
  const sync = ending.kind === 'approved' && session.socket.isReady() ? syncSettled(session) : syncNext(session);
  sync.then(apply).catch(logError);
  // A restart must find either the settled change or the open attempt.
  await session.disk.saved();
  await endAttempts(session, change.id, ending);
}

async function send(session: Session, attempt: Attempt, password: string) {
  const { api, lockout } = session;
  const change = await api.request<ScheduleChange>(`${changePath(attempt.changeId)}/approve`, {
    method: 'POST',
    body: { password, attemptId: attempt.id },
    cancelled: attempt.request?.signal,
  });
  const ending = change.status === 'APPROVED' && endingOf(lockout.getState(), change);
  if (!ending) throw new ApiError('unreachable', { cause: 'Not an approved change' });
  await lockout.setState(NO_LOCKOUT);
  await takeSettledChange(session, change, ending);
}

/** Never optimistic and never queued. The password goes into the request and nowhere else. */
export async function approveChange(session: Session, changeId: string, password: string): Promise<void> {
  const { lockout } = session;
  const before = lockout.getState();
  // A double tap with a wrong password would cost two tries.
  if (attemptsOn(before, changeId).some(({ request }) => request)) return;
  if (lockoutAt(before, trueNow()).lockedUntil !== null) {
    vibrateFor('failure');
    return void (await lockout.setState(withOutcome(before, changeId, { kind: 'locked' })));
  }

  const attempt: Attempt = { id: uuid.v4(), changeId, request: new AbortController() };
  await lockout.setState({ open: [...before.open, attempt], ...withOutcome(before, changeId, undefined) });
  try {
    await send(session, attempt, password);
  } catch (error) {
    const body = error instanceof ApiError ? error.body : undefined;
    if (hasStatus(error, 403)) return refuseWrongPassword(session, attempt, body);
    if (hasStatus(error, 423)) return refuse(session, attempt, { kind: 'locked' }, lockedFrom(trueNow(), body));
    // The attempt could not be closed either, until the account password has been given.
    if (asksForPassword(error)) {
      beginRecovery(session);
      void syncNext(session);
      return refuse(session, attempt, { kind: 'failed', failure: failureKey(error) });
    }
    logError(error);
    // Even "busy" leaves the attempt open, since the line may have delivered it twice.
    const failure = body?.code === 'BUSY' ? 'approval.busy' : failureKey(error);
    await lockout.setState((state) => ({
      ...withAttemptAltered(state, attempt.id, { request: undefined, failure }),
      ...(hasStatus(error, 409) && withOutcome(state, changeId, { kind: 'superseded' })),
    }));
    void syncNext(session);
  }
}

/** Stops waiting, so that the attempt is closed at once. It may have arrived already. */
export function cancelApproval({ lockout }: Session, changeId: string): void {
  const sending = attemptsOn(lockout.getState(), changeId).find(({ request }) => request);
  if (!sending) return;
  lockout.setState((state) => withAttemptAltered(state, sending.id, { request: undefined, cancelled: true }));
  sending.request?.abort();
}

export function dismissOutcome({ lockout }: Session, changeId: string): void {
  lockout.setState((state) => withOutcome(state, changeId, undefined));
}

/** Takes the server's last word on an attempt whose own request gave none. */
export function takeClosedAttempt(session: Session, attempt: Attempt, closed: ClosedAttempt): Promise<void> {
  const ending = endingOf(session.lockout.getState(), closed.change);
  if (ending) return takeSettledChange(session, closed.change, ending);
  if (closed.wrongPassword) return refuseWrongPassword(session, attempt, closed);
  if (closed.retryAfterSec) return refuse(session, attempt, { kind: 'locked' }, lockedFrom(trueNow(), closed));
  return refuse(
    session,
    attempt,
    attempt.cancelled ? { kind: 'cancelled' } : { kind: 'failed', failure: attempt.failure },
  );
}

/** For a change that neither the server nor the phone has any more, as after a restore. */
export function forgetOrphanedAttempt(session: Session, { id, changeId }: Attempt): void {
  if (keptChanges(session).some((change) => change.id === changeId)) return;
  session.lockout.setState(({ open }) => ({ open: open.filter((attempt) => attempt.id !== id) }));
}

/** Brings the attempts and the tries into line with the phone's copy of the changes. */
export async function matchKeptChanges(session: Session): Promise<void> {
  const { lockout } = session;
  const changes = keptChanges(session);
  if (hasTriesBack(lockout.getState(), changes)) await lockout.setState(NO_LOCKOUT);
  await session.disk.saved();
  for (const change of changes) {
    const ending = endingOf(lockout.getState(), change);
    if (!ending) continue;
    await endAttempts(session, change.id, ending);
    if (lockout.getState().outcomes[change.id] && !wasCancelledTooLate(ending)) dismissOutcome(session, change.id);
  }
}
