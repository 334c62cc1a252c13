import type { ClientFrame } from '@crewsched/core';
import type { ChatSocket, SocketEvent } from '@/services/chatSocket';

/** An in-memory ChatSocket. The test plays the server: it reads `sent`, and answers with `emit`. */
export function createFakeSocket() {
  const listeners = new Set<(event: SocketEvent) => void>();
  const sent: ClientFrame[] = [];
  let ready = false;
  const socket: ChatSocket = {
    open: () => emit({ type: 'ready', cursor: '' }),
    close: () => void (ready = false),
    nudge() {},
    isReady: () => ready,
    send: (frame) => ready && sent.push(frame) > 0,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  function emit(event: SocketEvent) {
    if (event.type === 'ready' || event.type === 'dropped') ready = event.type === 'ready';
    listeners.forEach((listener) => listener(event));
  }
  return { ...socket, sent, emit };
}
