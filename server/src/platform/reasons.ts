import { getSystemErrorMap } from 'node:util';

/**
 * Why a file, connection or certificate failed, without the library's codes and paths. OpenSSL's errors have a `reason`.
 * A connection that was tried at several addresses has a `code`, and no message.
 */
export function reasonOf(error: unknown): string | undefined {
  const { errno = 0, reason, message, code } = error as NodeJS.ErrnoException & { reason?: string };
  return getSystemErrorMap().get(errno)?.[1] ?? reason ?? (message || code);
}
