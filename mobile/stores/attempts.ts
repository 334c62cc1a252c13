// What the phone knows of the approvals that it has sent.
import type { ScheduleChange } from '@crewsched/core';
import type { failureKey } from '@/lib/apiError';

type Failure = ReturnType<typeof failureKey> | 'approval.busy';

/** One password sent, whose outcome is not known. */
export interface Attempt {
  id: string;
  changeId: string;
  /** While the request waits for its reply. */
  request?: AbortController;
  cancelled?: boolean;
  /** Why the request gave no outcome. */
  failure?: Failure;
}

/** The change can no longer be approved. `superseded` is for when the server has not yet said how. */
export type Ending =
  | { kind: 'approved'; despiteCancel?: boolean }
  | { kind: 'replaced'; newerId: string }
  | { kind: 'withdrawn' | 'recorded' | 'superseded' };

/** The change still waits, and the attempt can no longer approve it. */
export type Refusal = { kind: 'wrongPassword' | 'locked' | 'cancelled' } | { kind: 'failed'; failure?: Failure };

export type Outcome = Ending | Refusal;

export interface Doubt extends Pick<Attempt, 'cancelled' | 'failure'> {
  kind: 'sending' | 'unconfirmed';
}

export interface Attempts {
  open: Attempt[];
  /** By change, until it is dismissed or the phone's copy of the change says as much. */
  outcomes: Record<string, Outcome | undefined>;
}

export const NO_ATTEMPTS: Attempts = { open: [], outcomes: {} };

const ENDINGS: string[] = ['approved', 'replaced', 'withdrawn', 'recorded', 'superseded'] satisfies Ending['kind'][];

export const isEnding = (state: Outcome | Doubt | undefined): state is Ending => ENDINGS.includes(state?.kind ?? '');

export const isDoubt = (state: Outcome | Doubt | undefined): state is Doubt =>
  state?.kind === 'sending' || state?.kind === 'unconfirmed';

export const wasCancelledTooLate = (state: Outcome | Doubt | undefined) =>
  state?.kind === 'approved' && state.despiteCancel === true;

export const attemptsOn = ({ open }: Attempts, changeId: string) =>
  open.filter((attempt) => attempt.changeId === changeId);

export function endingOf(attempts: Attempts, change: ScheduleChange): Ending | undefined {
  if (change.status === 'PENDING') return undefined;
  if (change.supersededBy) return { kind: 'replaced', newerId: change.supersededBy };
  if (change.status === 'SUPERSEDED') return { kind: change.recordedAt ? 'recorded' : 'withdrawn' };
  const cancelled = attemptsOn(attempts, change.id).at(-1)?.cancelled;
  return { kind: 'approved', despiteCancel: cancelled ?? wasCancelledTooLate(attempts.outcomes[change.id]) };
}

/** A refusal is not told while an earlier attempt could still approve the change. */
export function approvalState(attempts: Attempts, change: ScheduleChange): Outcome | Doubt | undefined {
  const outcome = endingOf(attempts, change) ?? attempts.outcomes[change.id];
  const latest = attemptsOn(attempts, change.id).at(-1);
  if (!latest || isEnding(outcome)) return outcome;
  return { kind: latest.request ? 'sending' : 'unconfirmed', cancelled: latest.cancelled, failure: latest.failure };
}

export const withOutcome = ({ outcomes }: Attempts, changeId: string, outcome: Outcome | undefined) => ({
  outcomes: { ...outcomes, [changeId]: outcome },
});

export const withAttemptAltered = ({ open }: Attempts, id: string, update: Partial<Attempt>) => ({
  open: open.map((attempt) => (attempt.id === id ? { ...attempt, ...update } : attempt)),
});
