import type { ServerFrame } from '@crewsched/core';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise a Buffer. */
  body: any;
}

type HeaderValues = Record<string, string>;

/** Calls paths under `base`. A body is sent as JSON, unless it is FormData. A refusal is returned, not thrown. */
export function createClient(base: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers: HeaderValues = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(base + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('application/json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes.toString()) : bytes };
  }
  return {
    call,
    get: (path: string, headers?: HeaderValues) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

export type Client = ReturnType<typeof createClient>;

/** The body of a call that must succeed. */
export async function ok(pending: Promise<Reply>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A socket that has not said hello yet. */
export async function openSocket(origin: string) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/socket`);
  const unread: ServerFrame[] = [];
  const waiters = new Set<() => void>();
  const wake = () => [...waiters].forEach((waiter) => waiter());
  socket.on('message', (data) => {
    unread.push(JSON.parse(String(data)));
    wake();
  });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('close', wake).on('error', wake);
  await once(socket, 'open');

  const send = (frame: unknown) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Takes the oldest unread frame of this type, waiting for one if need be. */
  const next = <Type extends ServerFrame['type']>(type: Type) =>
    new Promise<Extract<ServerFrame, { type: Type }>>((resolve, reject) => {
      function look() {
        const index = unread.findIndex((frame) => frame.type === type);
        if (index < 0 && socket.readyState !== WebSocket.CLOSED) return;
        waiters.delete(look);
        if (index < 0) reject(new Error(`The socket closed before a ${type} frame came`));
        else resolve(unread.splice(index, 1)[0] as Extract<ServerFrame, { type: Type }>);
      }
      waiters.add(look);
      look();
    });

  return {
    send,
    next,
    /** What a phone's system answers to the server's ping, with no help from the app. */
    pong: () => socket.pong(),
    /** Takes every unread frame that the server sent before answering a ping. */
    async drain() {
      send({ type: 'ping' });
      await next('pong');
      return unread.splice(0);
    },
    /** Resolves to the close code. */
    closed,
    close: () => socket.close(),
  };
}

export function crewClient(origin: string, id: string, token: string) {
  const client = createClient(`${origin}/api`, token);
  return {
    ...client,
    id,
    token,
    /** Gives the account password, as a session must after a restore. */
    confirm: (password = PASSWORD) => client.post('/auth/confirm-password', { password }),
    /** A socket that is signed in and ready. */
    async connect() {
      const socket = await openSocket(origin);
      socket.send({ type: 'hello', token });
      await socket.next('ready');
      return socket;
    },
  };
}

export type CrewClient = ReturnType<typeof crewClient>;

export const OFFICE_KEY = 'an-office-key-for-tests-only';
export const PASSWORD = 'correct horse';

/** Ways to call the server at `url`. Paths leave out /api, and the office's leave out /api/office. */
export function clientsFor(url: string) {
  const office = createClient(`${url}/api/office`, OFFICE_KEY);
  const anonymous = createClient(`${url}/api`);
  const crewPath = (id: string) => `/crew/${encodeURIComponent(id)}`;
  const issueCode = async (id: string): Promise<string> =>
    (await ok(office.post(`${crewPath(id)}/activation-codes`, {}))).code;
  const putCrew = (id: string, fields: object = {}) =>
    ok(
      office.put(crewPath(id), {
        employeeNo: id,
        displayName: `Crew ${id}`,
        baseAirport: 'HND',
        password: PASSWORD,
        ...fields,
      }),
    );

  /** Signs an existing person in on one more phone. */
  async function signIn(id: string, password = PASSWORD) {
    const { token } = await ok(
      anonymous.post('/auth/activate', { accountId: id, password, code: await issueCode(id) }),
    );
    return crewClient(url, id, token);
  }

  /** Adds a person and signs them in. */
  async function addCrew(
    id = `C${crypto.randomUUID().slice(0, 8)}`,
    fields: { password?: string; [field: string]: unknown } = {},
  ) {
    await putCrew(id, fields);
    return signIn(id, fields.password);
  }

  return { url, office, anonymous, putCrew, issueCode, signIn, addCrew };
}
