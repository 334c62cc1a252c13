import apn from '@parse/node-apn';
import { lockScreenText } from '@crewsched/core';
import { SEND_TIMEOUT_MS, outcomeOfFailure, type PushSender } from './sender';

export interface ApnsSettings {
  /** The text of the .p8 signing key. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  sandbox: boolean;
  /** Stands in for Apple's address. */
  endpoint?: { address: string; port: number; ca: string[] };
}

export function createApnsSender({ key, keyId, teamId, bundleId, sandbox, endpoint }: ApnsSettings): PushSender {
  const provider = new apn.Provider({
    token: { key: Buffer.from(key), keyId, teamId },
    production: !sandbox,
    requestTimeout: SEND_TIMEOUT_MS,
    // The library retries with no pause. The outbox backs off instead.
    connectionRetryLimit: 0,
    ...endpoint,
  });

  return {
    async send({ token, language, alert, expiresAt, collapseId }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor(expiresAt / 1000),
        collapseId,
        // expo-notifications hands the app only what is under the top-level `body`.
        rawPayload: { aps: { alert: lockScreenText(alert, language), sound: 'default' }, body: alert },
      });
      const [failure] = (await provider.send(notification, encodeURIComponent(token))).failed;
      if (!failure) return { kind: 'sent' };

      const status = Number(failure.status);
      if (status === 410) return { kind: 'unregistered' };
      return outcomeOfFailure(status, failure.response?.reason ?? failure.error?.message ?? `HTTP ${status}`);
    },
    close: () => new Promise((resolve) => void provider.shutdown(resolve)),
  };
}
