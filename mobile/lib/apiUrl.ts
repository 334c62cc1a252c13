import { isPrivateUrl } from '@crewsched/core';
import { ApiError } from './apiError';
import { configuredOrigin } from './serverOrigin';

/** Passwords and tokens travel only over TLS, or inside the device. */
export function apiUrl(path: string): string {
  const origin = configuredOrigin();
  const url = origin && URL.canParse(origin) ? new URL(origin) : undefined;
  if (!url || !isPrivateUrl(url)) throw new ApiError('misconfigured');
  return `${url.origin}/api${path}`;
}
