import type { ServerFrame } from '@crewsched/core';
import { ClientFrame } from '@crewsched/core/contract';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyRequest } from 'fastify';
import { ApiError, internalError, invalidField } from '../errors';
import type { Limits } from '../http/limits';
import { repeat } from '../repeat';
import type { Api, Services } from '../resource';
import { CLOSE_TRY_AGAIN, CLOSE_UNAUTHORIZED, deliver } from './hub';

const MAX_FRAME_BYTES = 32 * 1024;
const MAX_WAITING_FRAMES = 200;
const HELLO_TIMEOUT_MS = 15_000;
/** For an address that is past its limit. A phone says hello as soon as its socket opens. */
const SHORT_HELLO_TIMEOUT_MS = 2000;
const CLOSE_TIMEOUT_MS = 3000;
const PING_EVERY_MS = 60_000;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_POLICY = 1008;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // What is not JSON is refused like any other frame of the wrong shape.
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function serveSocket(socket: WebSocket, request: FastifyRequest, services: Services, limits: Limits): void {
  const { database, sessions, presence, hub, log } = services;
  const reply = (frame: ServerFrame) => deliver(socket, JSON.stringify(frame));
  let token: string | undefined;
  let pastLimit: ApiError | undefined;

  function turnAway(closeCode: number) {
    if (pastLimit) reply({ type: 'error', code: pastLimit.body.code, message: pastLimit.message });
    socket.close(pastLimit ? CLOSE_TRY_AGAIN : closeCode);
  }
  // Only a refused token closes with 4401, so that a client may sign out on it.
  let helloTimer = setTimeout(turnAway, HELLO_TIMEOUT_MS, CLOSE_POLICY);
  socket.once('close', () => clearTimeout(helloTimer));

  // Until its hello, a phone cannot be told from the strangers at its address, so their limit must not keep it out.
  const counted = limits.stranger(request).catch((refusal: ApiError) => {
    pastLimit = refusal;
    clearTimeout(helloTimer);
    helloTimer = setTimeout(turnAway, SHORT_HELLO_TIMEOUT_MS, CLOSE_POLICY);
  });

  async function greet(offered: string) {
    if (socket.readyState !== socket.OPEN) return;
    const session = await sessions.find(offered);
    if (!session) return turnAway(CLOSE_UNAUTHORIZED);
    if (!database.isListening()) return socket.close(CLOSE_TRY_AGAIN);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(helloTimer);
    token = offered;
    request.session = session;
    hub.join(socket, session);
    socket.on('pong', () => presence.note(session.accountId));
    await limits.refundStranger(request);
    await limits.crew(request);
    // A sign-out or an alteration during the first look-up found no socket to tell.
    const subscribed = await sessions.find(offered);
    if (!subscribed) return socket.close(CLOSE_UNAUTHORIZED);
    reply({ type: 'ready', cursor: subscribed.cursor });
  }

  async function answer(json: unknown) {
    const { data: frame, error } = ClientFrame.safeParse(json);
    if (token === undefined) return frame?.type === 'hello' ? greet(frame.token) : turnAway(CLOSE_POLICY);
    await limits.crew(request);
    if (!frame) throw invalidField(error.issues[0]?.path.join('.') || 'frame', error.issues[0]?.message ?? '');
    if (frame.type === 'hello') throw invalidField('type', 'hello comes once');
    const session = await sessions.find(token);
    if (!session) return socket.close(CLOSE_UNAUTHORIZED);
    const response = frame.type === 'ping' ? ({ type: 'pong' } as const) : await hub.handle(frame, session);
    if (response) reply(response);
  }

  async function answerOrRefuse(text: string) {
    const json = parseJson(text);
    try {
      await answer(json);
    } catch (err) {
      if (!(err instanceof ApiError)) log.error({ err }, 'a socket frame failed');
      const { code, message } = (err instanceof ApiError ? err : internalError()).body;
      const { clientId, type } = Object(json) as Record<string, unknown>;
      reply({ type: 'error', code, message, clientId: typeof clientId === 'string' ? clientId : undefined });
      if (type === 'hello') socket.close(CLOSE_TRY_AGAIN);
    }
  }

  // One frame at a time, so that messages are stored in the order they were sent.
  let queue = counted;
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    if (waiting >= MAX_WAITING_FRAMES) return socket.close(CLOSE_POLICY);
    waiting += 1;
    queue = queue.then(() => answerOrRefuse(data.toString())).then(() => void (waiting -= 1));
  });
}

export async function addSocket(api: Api, services: Services, limits: Limits): Promise<void> {
  // A phone out of coverage never answers a close, and shutdown waits for it.
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await api.register(websocket, {
    options,
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      await stopPinging();
      for (const socket of api.websocketServer.clients) socket.close(CLOSE_GOING_AWAY);
    },
  });

  const unanswered = new WeakSet<WebSocket>();
  function dropSilentSockets() {
    for (const socket of api.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }
  const stopPinging = repeat(dropSilentSockets, PING_EVERY_MS, services.log);

  const onRequest = async (request: FastifyRequest) => (request.ws ? undefined : limits.stranger(request));
  api.get('/socket', { websocket: true, onRequest }, (socket, request) => {
    socket.on('pong', () => unanswered.delete(socket));
    serveSocket(socket, request, services, limits);
  });
}
