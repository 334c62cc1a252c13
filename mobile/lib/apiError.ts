import type { ApiErrorBody } from '@crewsched/core';
import { t } from './i18n';

/**
 * - unreachable: no reply, or one that did not come from the API, such as a hotel portal's page
 * - refused: the API answered with an error of its own
 * - misconfigured: this build has no server address that is safe to use
 */
export type FailureKind = 'unreachable' | 'timeout' | 'refused' | 'misconfigured';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status?: number,
    readonly body?: ApiErrorBody,
  ) {
    super(body?.message ?? kind);
  }
}

export const failureKind = (error: unknown): FailureKind => (error instanceof ApiError ? error.kind : 'refused');

export const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

export const failureText = (error: unknown) =>
  hasStatus(error, 429) ? t('failure.busy') : t(`failure.${failureKind(error)}`);
