import type { ClientFrame, ServerFrame } from '@crewsched/core';
import { apiUrl } from '@/lib/apiUrl';
import { logError } from '@/lib/logError';

/** `ready` comes after every connection and reconnection, `dropped` when a ready one is lost, and `blocked` when the first fails. */
export type SocketEvent = ServerFrame | { type: 'dropped' | 'blocked' };

export interface ChatSocket {
  open(token: string): void;
  close(): void;
  /** Reconnects at once if down, and checks the line if not. For when the network or the app has just come back. */
  nudge(): void;
  isReady(): boolean;
  /** False when the frame was not sent. */
  send(frame: ClientFrame): boolean;
  subscribe(listener: (event: SocketEvent) => void): () => void;
}

const HEARTBEAT_MS = 25_000;
const REPLY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

export function createChatSocket(): ChatSocket {
  const listeners = new Set<(event: SocketEvent) => void>();
  let token: string | undefined;
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  // One timer serves in turn as the retry, the heartbeat and the wait for a reply.
  let timer: ReturnType<typeof setTimeout> | undefined;

  const emit = (event: SocketEvent) => listeners.forEach((listener) => listener(event));

  function after(delayMs: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function hangUp() {
    clearTimeout(timer);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
    ready = false;
  }

  function retryLater() {
    const wasReady = ready;
    hangUp();
    // Jitter keeps a restarted server from meeting every phone at once.
    after(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2), connect);
    if (failures === 1) emit({ type: wasReady ? 'dropped' : 'blocked' });
  }

  // React Native's WebSocket exposes no pong, and a dead line can look open for minutes.
  function ping() {
    socket?.send(JSON.stringify({ type: 'ping' }));
    after(REPLY_TIMEOUT_MS, retryLater);
  }

  function connect() {
    hangUp();
    try {
      socket = new WebSocket(apiUrl('/socket').replace(/^http/, 'ws'));
    } catch (error) {
      logError(error);
      return retryLater();
    }
    after(REPLY_TIMEOUT_MS, retryLater);
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'hello', token }));
    socket.onclose = retryLater;
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      if (frame.type === 'ready') {
        ready = true;
        failures = 0;
      }
      after(HEARTBEAT_MS, ping);
      emit(frame);
    };
  }

  return {
    open(sessionToken) {
      token = sessionToken;
      failures = 0;
      connect();
    },
    close() {
      token = undefined;
      hangUp();
    },
    nudge() {
      if (ready) ping();
      else if (token) connect();
    },
    isReady: () => ready,
    send(frame) {
      if (ready) socket?.send(JSON.stringify(frame));
      return ready;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
