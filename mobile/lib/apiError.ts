import type { ApiErrorBody } from '@crewsched/core';
import type { TFunction } from 'i18next';

/**
 * - unreachable: no reply, or one that did not come from the API, such as a hotel portal's page
 * - refused: the API answered with an error of its own
 * - misconfigured: this build has no server address that is safe to use
 */
type ApiFailure = 'unreachable' | 'timeout' | 'refused' | 'misconfigured';

/** `internal` is a fault of the app's own, for which neither the server nor the line is to blame. */
type FailureKind = ApiFailure | 'internal';

interface FailureDetails {
  status?: number;
  body?: ApiErrorBody;
  retryAfterSec?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly status?: number;
  readonly body?: ApiErrorBody;
  readonly retryAfterSec?: number;

  constructor(
    readonly kind: ApiFailure,
    { status, body, retryAfterSec = body?.retryAfterSec, cause }: FailureDetails = {},
  ) {
    super(body?.message ?? kind, { cause });
    this.status = status;
    this.body = body;
    this.retryAfterSec = retryAfterSec;
  }
}

export const failureKind = (error: unknown): FailureKind => (error instanceof ApiError ? error.kind : 'internal');

export const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

/** The server was restored, and tells this session nothing until it has given the account password. */
export const asksForPassword = (error: unknown) => hasStatus(error, 428);

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown) =>
  error instanceof ApiError && (error.status === undefined || error.status === 429 || error.status >= 500);

/** How long a 429 asks for, if it says. Rounded up, so that a try at that time is let in. */
const minutesToWait = (error: unknown) =>
  error instanceof ApiError && error.status === 429 && error.retryAfterSec
    ? Math.ceil(error.retryAfterSec / 60)
    : undefined;

/** Words with no blank to fill, so the key can be stored. */
export function failureKey(error: unknown) {
  if (asksForPassword(error)) return 'restored.failure';
  if (!hasStatus(error, 429)) return `failure.${failureKind(error)}` as const;
  return minutesToWait(error) === 1 ? 'failure.busy' : 'failure.busyUntilLater';
}

export function failureText(t: TFunction, error: unknown): string {
  const value = minutesToWait(error) ?? 0;
  return value > 1 ? t('failure.busyForMinutes', { value }) : t(failureKey(error));
}
