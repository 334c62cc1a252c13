import type { ApiErrorBody } from '@crewsched/core';
import { ApiError } from '@/lib/apiError';
import { apiUrl } from '@/lib/apiUrl';
import { noteServerTime } from '@/stores/clock';
import type { Tagged } from '@/stores/roster';
import { currentSession, useAccount } from '@/stores/session';

const TIMEOUT_MS = 15_000;

interface Call {
  method?: 'GET' | 'POST' | 'PUT';
  body?: unknown;
  etag?: string | null;
  /** The session's token unless given. Null sends none. */
  token?: string | null;
}

const isErrorBody = (body: unknown): body is ApiErrorBody =>
  typeof body === 'object' && body !== null && 'code' in body && 'message' in body;

/** Turns a reply with an error status into an error. Only the API's own 401 ends the session, and only the one that it was for. */
export function refusal(status: number, body: unknown, token: string | null | undefined): ApiError {
  if (!isErrorBody(body)) return new ApiError(status >= 500 ? 'refused' : 'unreachable');
  if (status === 401 && token && token === currentSession()?.token)
    useAccount.setState({ session: null, expired: true });
  return new ApiError('refused', status, body);
}

async function exchange(path: string, { method = 'GET', body, etag, token }: Call) {
  const url = apiUrl(path);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      signal: controller.signal,
      // A portal's redirect must not carry a password to another address.
      redirect: 'error',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(etag && { 'If-None-Match': etag }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json') && response.status !== 304;
    const text = await response.text();
    return { response, data: isJson ? (JSON.parse(text) as unknown) : undefined };
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function call<Data>(path: string, options: Call): Promise<Tagged<Data> | undefined> {
  const session = currentSession();
  const token = options.token === undefined ? session?.token : options.token;
  const sentAt = Date.now();
  const { response, data } = await exchange(path, { ...options, token });
  // A reply that outlives its session must not reach the next person's screens.
  if (options.token === undefined && currentSession() !== session) throw new ApiError('unreachable');
  if (response.status >= 400) throw refusal(response.status, data, token);
  if (data === undefined && response.status !== 304 && response.status !== 204) throw new ApiError('unreachable');
  // A reply that waited while the app was suspended tells nothing about the time.
  const isPrompt = Math.abs(Date.now() - sentAt) < TIMEOUT_MS;
  if (isPrompt) noteServerTime(Date.parse(response.headers.get('Date') ?? ''));
  return response.status === 304 ? undefined : { etag: response.headers.get('ETag'), data: data as Data };
}

export const request = async <Data>(path: string, options: Omit<Call, 'etag'> = {}) =>
  (await call<Data>(path, options))?.data as Data;

/** Resolves to undefined when the copy with that ETag is still current. */
export const requestIfChanged = <Data>(path: string, etag: string | null | undefined) => call<Data>(path, { etag });
