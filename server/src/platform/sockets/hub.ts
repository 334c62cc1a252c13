import type { ClientFrame, ServerFrame } from '@crewsched/core';
import type { WebSocket } from '@fastify/websocket';
import type { Broadcast, BroadcastListener } from '../database/broadcasts';
import type { Session } from '../session';

export const CLOSE_UNAUTHORIZED = 4401;
export const CLOSE_TRY_AGAIN = 1013;

/** A phone that has stopped reading is dropped. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

type ChatFrame = Extract<ClientFrame, { type: 'send' | 'read' }>;

/** What it returns goes to the socket that sent the frame. So does an ApiError that it throws, as an `error` frame. */
type FrameHandler<Frame> = (frame: Frame, session: Session) => Promise<ServerFrame | void>;

export function deliver(socket: WebSocket, json: string | Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(json, { binary: false });
}

/** The signed-in sockets of this server. */
export class SocketHub implements BroadcastListener {
  readonly #sessionIdsByPerson = new Map<string, Map<WebSocket, string>>();
  readonly #handlers = new Map<string, FrameHandler<ChatFrame>>();

  onFrame<Type extends ChatFrame['type']>(type: Type, handler: FrameHandler<Extract<ChatFrame, { type: Type }>>): void {
    this.#handlers.set(type, handler as FrameHandler<ChatFrame>);
  }

  async handle(frame: ChatFrame, session: Session): Promise<ServerFrame | void> {
    return this.#handlers.get(frame.type)?.(frame, session);
  }

  join(socket: WebSocket, { id, accountId }: Session): void {
    const sockets = this.#sessionIdsByPerson.get(accountId) ?? new Map<WebSocket, string>();
    this.#sessionIdsByPerson.set(accountId, sockets.set(socket, id));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#sessionIdsByPerson.delete(accountId);
    });
  }

  receive(broadcast: Broadcast): void {
    if ('endedSession' in broadcast) {
      this.#sessionIdsByPerson.get(broadcast.to.accountId)?.forEach((sessionId, socket) => {
        if (sessionId === broadcast.endedSession) socket.close(CLOSE_UNAUTHORIZED);
      });
      return;
    }
    const json = Buffer.from(JSON.stringify(broadcast.frame));
    const send = (_sessionId: string, socket: WebSocket) => deliver(socket, json);
    if (broadcast.to === 'everyone') this.#sessionIdsByPerson.forEach((sockets) => sockets.forEach(send));
    else this.#sessionIdsByPerson.get(broadcast.to.accountId)?.forEach(send);
  }

  /** Apps catch up on what they missed when they reconnect, so make them. */
  interrupted(): void {
    for (const sockets of this.#sessionIdsByPerson.values()) {
      for (const socket of sockets.keys()) socket.close(CLOSE_TRY_AGAIN);
    }
  }
}
