import { ApiError } from './apiError';
import { configuredOrigin } from './serverOrigin';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Passwords and tokens travel only over TLS, or inside the device. */
export function apiUrl(path: string): string {
  const origin = configuredOrigin();
  const url = origin && URL.canParse(origin) ? new URL(origin) : undefined;
  const isSafe = url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.test(url.hostname));
  if (!url || !isSafe) throw new ApiError('misconfigured');
  return `${url.origin}/api${path}`;
}
