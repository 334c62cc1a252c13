import type { ApiErrorBody } from '@crewsched/core';
import { ApiError } from '@/lib/apiError';
import { apiUrl } from '@/lib/apiUrl';
import { noteServerTime } from '@/stores/clock';

const TIMEOUT_MS = 15_000;

interface Caller {
  token?: string;
  /** Once it aborts, every call under way fails, so that no reply outlives its session. */
  ended?: AbortSignal;
  onUnauthorized?(): void;
}

interface Call {
  method?: 'GET' | 'POST' | 'PUT';
  body?: unknown;
  cancelled?: AbortSignal;
  patienceMs?: number;
}

/** What one exchange with the server needs. */
interface Line {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Starts the wait afresh. */
  moved(): void;
  refusal(status: number, body: unknown): ApiError;
}

const isErrorBody = (body: unknown): body is ApiErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

export const jsonOf = async (response: Response): Promise<unknown> =>
  response.headers.get('Content-Type')?.startsWith('application/json') ? response.json() : undefined;

/** An error that a proxy or a portal gave in the API's place. */
function refusalOnTheWay(status: number, headers?: Headers): ApiError {
  if (status === 429)
    return new ApiError('refused', { status, retryAfterSec: Number(headers?.get('Retry-After')) || undefined });
  return new ApiError(status >= 500 ? 'refused' : 'unreachable', { cause: `HTTP ${status}` });
}

export function createApi({ token, ended, onUnauthorized }: Caller = {}) {
  const headers: Line['headers'] = token ? { Authorization: `Bearer ${token}` } : {};

  /** Only the API's own 401 ends the session. */
  function refusal(status: number, body: unknown, replyHeaders?: Headers): ApiError {
    if (!isErrorBody(body)) return refusalOnTheWay(status, replyHeaders);
    if (status === 401) onUnauthorized?.();
    return new ApiError('refused', { status, body });
  }

  /** Fails once nothing has moved for `patienceMs`. */
  async function exchange<Result>(
    patienceMs: number,
    run: (line: Line) => Promise<Result>,
    cancelled?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function moved() {
      clearTimeout(timer);
      timer = setTimeout(abort, patienceMs);
    }
    function checkSession() {
      if (ended?.aborted) throw new ApiError('unreachable', { cause: 'The session has ended' });
    }

    checkSession();
    moved();
    ended?.addEventListener('abort', abort);
    cancelled?.addEventListener('abort', abort);
    try {
      const result = await run({ headers, signal: controller.signal, moved, refusal });
      checkSession();
      return result;
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError(controller.signal.aborted && !ended?.aborted ? 'timeout' : 'unreachable', { cause });
    } finally {
      clearTimeout(timer);
      ended?.removeEventListener('abort', abort);
    }
  }

  async function request<Data>(
    path: string,
    { method = 'GET', body, cancelled, patienceMs = TIMEOUT_MS }: Call = {},
  ): Promise<Data> {
    const json = JSON.stringify(body);
    const sentAt = Date.now();
    const { response, data } = await exchange(
      patienceMs,
      async ({ signal }) => {
        const reply = await fetch(apiUrl(path), {
          method,
          signal,
          // A portal's redirect must not carry a password to another address.
          redirect: 'error',
          headers: { ...headers, ...(json && { 'Content-Type': 'application/json' }) },
          body: json,
        });
        return { response: reply, data: await jsonOf(reply) };
      },
      cancelled,
    );
    if (response.status >= 400) throw refusal(response.status, data, response.headers);
    if (data === undefined && response.status !== 204) throw new ApiError('unreachable', { cause: 'Not JSON' });
    // A reply that waited while the app was suspended tells nothing about the time.
    if (Math.abs(Date.now() - sentAt) < TIMEOUT_MS) noteServerTime(Date.parse(response.headers.get('Date') ?? ''));
    return data as Data;
  }

  return { request, exchange };
}

export type Api = ReturnType<typeof createApi>;
