import { ApiError } from './apiError';

/** Keeps a failure's cause in the device's log. Being offline is no fault, so the API's failures are only noted. */
export function logError(error: unknown): void {
  if (error instanceof ApiError) console.info(error);
  else console.error(error);
}
