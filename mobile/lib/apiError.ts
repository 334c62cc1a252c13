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

export class ApiError extends Error {
  readonly status?: number;
  readonly body?: ApiErrorBody;

  constructor(
    readonly kind: ApiFailure,
    { status, body, cause }: { status?: number; body?: ApiErrorBody; cause?: unknown } = {},
  ) {
    super(body?.message ?? kind, { cause });
    this.status = status;
    this.body = body;
  }
}

export const failureKind = (error: unknown): FailureKind => (error instanceof ApiError ? error.kind : 'internal');

export const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown) =>
  error instanceof ApiError && (error.status === undefined || error.status === 429 || error.status >= 500);

export const failureKey = (error: unknown) => `failure.${hasStatus(error, 429) ? 'busy' : failureKind(error)}` as const;

export const failureText = (t: TFunction, error: unknown) => t(failureKey(error));
