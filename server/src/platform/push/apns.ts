import apn from '@parse/node-apn';
import { concernsChange, lockScreenText } from '@crewsched/core';
import { SEND_TIMEOUT_MS, outcomeOfFailure, type PushSender } from './sender';

export interface ApnsSettings {
  /** The text of the .p8 signing key. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  sandbox: boolean;
  /** Stands in for Apple's address. */
  endpoint?: { address: string; port: number; ca: string[]; requestTimeout?: number };
}

export function createApnsSender({ key, keyId, teamId, bundleId, sandbox, endpoint }: ApnsSettings): PushSender {
  const connect = () =>
    new apn.Provider({
      token: { key: Buffer.from(key), keyId, teamId },
      production: !sandbox,
      requestTimeout: SEND_TIMEOUT_MS,
      // The library retries with no pause. The outbox backs off instead.
      connectionRetryLimit: 0,
      ...endpoint,
    });
  let current = connect();

  return {
    async send({ token, language, alert, standsForChange, pendingCount, expiresAt, collapseId }) {
      const aps = {
        alert: lockScreenText(alert, language),
        sound: 'default',
        badge: pendingCount,
        // Only a change may wake somebody whose phone is in Sleep Focus.
        ...((concernsChange(alert) || standsForChange) && { 'interruption-level': 'time-sensitive' }),
      };
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor(expiresAt / 1000),
        collapseId,
        // expo-notifications hands the app only what is under the top-level `body`.
        rawPayload: { aps, body: alert },
      });
      const provider = current;
      const [failure] = (await provider.send(notification, encodeURIComponent(token))).failed;
      if (!failure) return { kind: 'sent' };

      const status = Number(failure.status);
      if (status === 410) return { kind: 'unregistered', atMs: Number(failure.response?.timestamp) || undefined };
      // With no answer the connection may be dead, and the library would go on using it.
      if (!status && provider === current) {
        current = connect();
        void provider.shutdown();
      }
      return outcomeOfFailure(status, failure.response?.reason ?? failure.error?.message ?? `HTTP ${status}`);
    },
    // Not waited for, since a dead connection never answers a close.
    close: async () => void current.shutdown(),
  };
}
