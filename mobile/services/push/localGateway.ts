import type { Alert } from '@crewsched/core';
import type { PushStatus } from '@/stores/alerts';
import { alertFromPayload } from './payload';
import type { AlertListener, PushGateway } from './types';

export interface PushScript {
  status?: PushStatus;
  token?: string;
}

export interface LocalPushGateway extends PushGateway {
  receive(payload: unknown): void;
  tap(payload: unknown): void;
}

/** A gateway with no vendor behind it. It emits the `{type, targetId}` payloads that it is handed. */
export function createLocalPushGateway({ status = 'unavailable', token }: PushScript = {}): LocalPushGateway {
  const receivers = new Set<AlertListener>();
  const tapListeners = new Set<AlertListener>();
  let heldTap: Alert | null = null;

  function releaseTap() {
    const alert = heldTap;
    if (!alert || tapListeners.size === 0) return;
    heldTap = null;
    tapListeners.forEach((listener) => listener(alert));
  }

  return {
    register: async () => (status === 'on' ? (token ?? null) : null),
    status: async () => status,
    onReceive(listener) {
      receivers.add(listener);
      return () => receivers.delete(listener);
    },
    onTap(listener) {
      tapListeners.add(listener);
      releaseTap();
      return () => tapListeners.delete(listener);
    },
    openSystemSettings: async () => {},
    async unregister() {
      heldTap = null;
    },
    receive(payload) {
      const alert = alertFromPayload(payload);
      if (alert) receivers.forEach((listener) => listener(alert));
    },
    tap(payload) {
      heldTap = alertFromPayload(payload);
      releaseTap();
    },
  };
}
