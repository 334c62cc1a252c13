import type { ApiErrorBody } from '@crewsched/core';

const STATUS_BY_CODE = {
  INVALID_REQUEST: 400,
  UNAUTHORIZED: 401,
  ACTIVATION_FAILED: 401,
  WRONG_PASSWORD: 403,
  NOT_FOUND: 404,
  SUPERSEDED: 409,
  ALREADY_APPROVED: 409,
  NOT_OVER: 409,
  ATTEMPT_CLOSED: 410,
  TOO_LARGE: 413,
  UNSUPPORTED_TYPE: 415,
  LOCKED: 423,
  PASSWORD_REQUIRED: 428,
  RATE_LIMITED: 429,
  ALLOWANCE_USED: 429,
  INTERNAL: 500,
  CREW_SYSTEM_UNAVAILABLE: 503,
  BUSY: 503,
  UNAVAILABLE: 503,
} as const;

/** A refusal that the caller is told about, in a reply or in a socket's `error` frame. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(
    code: keyof typeof STATUS_BY_CODE,
    message: string,
    { cause, ...details }: Pick<ApiErrorBody, 'triesLeft' | 'retryAfterSec'> & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, ...details };
  }
}

export const invalidField = (field: string, problem: string, options?: ErrorOptions) =>
  new ApiError('INVALID_REQUEST', `${field}: ${problem}`, options);

/** Names a day of a roster in a refusal: by its date, and then by its turn among those sent for that date. */
export const dayKey = (date: string, earlierOnDate: number) => (earlierOnDate ? `${date}#${earlierOnDate + 1}` : date);

export const notFound = (what: string) => new ApiError('NOT_FOUND', `${what} not found`);

export const passwordRequired = () =>
  new ApiError('PASSWORD_REQUIRED', 'The server was restored from a backup. Confirm the account password');

export const internalError = () => new ApiError('INTERNAL', 'The server could not finish the request');
