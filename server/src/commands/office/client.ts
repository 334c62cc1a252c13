import { isPrivateUrl, type ApiErrorBody, type DateRange, type DutyDay } from '@crewsched/core';
import { setTimeout } from 'node:timers/promises';
import { reasonOf } from '../../platform/reasons';
import { Refusal } from './readers/problems';

const TIMEOUT_MS = 60_000;
const MAX_RATE_WAITS = 5;
const MAX_RATE_WAIT_SEC = 120;

/** The server understood the call and said no. */
export class ServerRefusal extends Refusal {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export type Transport = (request: Request) => Promise<Response>;

async function overNetwork(request: Request): Promise<Response> {
  try {
    // Following a redirect could carry the key to another address, or onto plain HTTP.
    const response = await fetch(request, { redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
    return new Response(response.body && (await response.arrayBuffer()), response);
  } catch (error) {
    const failure = `No answer from ${new URL(request.url).origin}: ${reasonOf((error as Error).cause ?? error)}`;
    throw new Refusal(`${failure}. Check --url, and that the server is running.`, { cause: error });
  }
}

const notOurServer = (base: string, { status }: Response, options?: ErrorOptions) =>
  new Refusal(
    `${new URL(base).origin} did not answer as a crewsched server does (HTTP ${status}). Check --url.`,
    options,
  );

/** Calls paths under `base`. A body goes as JSON unless it is FormData. */
export function createClient(base: string, token: string | undefined, transport: Transport = overNetwork) {
  async function call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    for (let waits = 0; ; waits++) {
      const response = await transport(
        new Request(base + path, {
          method,
          headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(isJson && { 'content-type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        }),
      );
      if (response.status === 204) return undefined as Reply;
      const reply: unknown = await response.json().catch((cause: unknown) => {
        throw notOurServer(base, response, { cause });
      });
      if (response.ok) return reply as Reply;

      const { code, message, retryAfterSec = 1 } = (reply ?? {}) as Partial<ApiErrorBody>;
      if (!code || !message) throw notOurServer(base, response);
      if (code === 'UNAUTHORIZED')
        throw new Refusal('The server did not accept the key. Check CREWSCHED_OFFICE_KEY, or for demo-send, --key.');
      if (!['RATE_LIMITED', 'BUSY'].includes(code) || waits === MAX_RATE_WAITS) throw new ServerRefusal(code, message);
      await setTimeout(Math.min(retryAfterSec, MAX_RATE_WAIT_SEC) * 1000);
    }
  }
  return {
    get: <Reply>(path: string) => call<Reply>('GET', path),
    put: <Reply>(path: string, body: unknown) => call<Reply>('PUT', path, body),
    post: <Reply>(path: string, body: unknown = {}) => call<Reply>('POST', path, body),
  };
}

export type Client = ReturnType<typeof createClient>;

export function connectOffice(origin: string, officeKey = process.env.CREWSCHED_OFFICE_KEY): Client {
  if (!officeKey || !/^[!-~]+$/.test(officeKey)) {
    throw new Refusal("Set CREWSCHED_OFFICE_KEY to the server's office key, with no spaces around it.");
  }
  const url = URL.parse(origin);
  if (!url || !isPrivateUrl(url)) {
    throw new Refusal(
      '--url or CREWSCHED_URL must start with https://, or with http:// if the server is on this machine.',
    );
  }
  return createClient(`${url.origin}${url.pathname.replace(/(\/api(\/office)?)?\/?$/, '')}/api/office`, officeKey);
}

export const crewPath = (accountId: string) => `/crew/${encodeURIComponent(accountId)}`;

/** The approved roster with the pending changes applied. */
export const readSentRoster = (office: Client, accountId: string, { from, to }: DateRange) =>
  office.get<DutyDay[]>(`${crewPath(accountId)}/roster?from=${from}&to=${to}`);
