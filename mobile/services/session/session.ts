// All that belongs to one signed-in person is made here, and goes here.
import type { QueryClient } from '@tanstack/react-query';
import { createAlerts } from '@/stores/alerts';
import { createLockout } from '@/stores/lockout';
import { createOutbox } from '@/stores/outbox';
import { createApi, type Api } from '../api';
import { createChatSocket, type ChatSocket } from '../chatSocket';
import { createCache } from './cache';
import { createDiskCopy, type DiskCopy } from './diskCopy';

export interface Credentials {
  token: string;
  userId: string;
}

export interface Session extends Credentials {
  api: Api;
  cache: QueryClient;
  disk: DiskCopy;
  socket: ChatSocket;
  outbox: ReturnType<typeof createOutbox>;
  lockout: ReturnType<typeof createLockout>;
  alerts: ReturnType<typeof createAlerts>;
  /** Resolves once the session can write nothing more. */
  dispose(): Promise<void>;
}

export function createSession({ token, userId }: Credentials, onUnauthorized: () => void): Session {
  const ending = new AbortController();
  const disk = createDiskCopy(userId, ending.signal);
  const cache = createCache(disk);
  const socket = createChatSocket();
  return {
    token,
    userId,
    api: createApi({ token, ended: ending.signal, onUnauthorized }),
    cache,
    disk,
    socket,
    outbox: createOutbox(userId, ending.signal),
    lockout: createLockout(userId),
    alerts: createAlerts(),
    dispose() {
      ending.abort();
      socket.close();
      cache.clear();
      return disk.saved();
    },
  };
}
