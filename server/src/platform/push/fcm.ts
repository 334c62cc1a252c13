import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { ALERT_CHANNEL_ID, concernsChange, lockScreenText } from '@crewsched/core';
import { SEND_TIMEOUT_MS, outcomeOfFailure, type Push, type PushOutcome, type PushSender } from './sender';

export interface FcmSettings {
  projectId: string;
  clientEmail: string;
  privateKey: string;
  /** Carries every request, the token exchange included. */
  fetch?: typeof fetch;
}

const FcmError = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function messageFor({ token, language, alert, pendingCount, expiresAt, collapseId }: Push, now: number) {
  // A launcher adds up the counts of an app's notifications, so each change's takes the place of the last.
  const standing = concernsChange(alert) ? { tag: alert.type, notification_count: pendingCount } : { tag: collapseId };
  return {
    token,
    notification: lockScreenText(alert, language),
    // FCM takes only strings here.
    data: { type: alert.type, targetId: alert.targetId ?? '' },
    android: {
      priority: 'HIGH',
      ttl: `${Math.max(0, Math.floor((expiresAt - now) / 1000))}s`,
      notification: { channel_id: ALERT_CHANNEL_ID, ...standing },
    },
  };
}

/** The header holds either seconds or an HTTP date. */
function retryAfterMs(header: string | null, now: number): number | undefined {
  if (!header) return undefined;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now) || undefined;
}

export function createFcmSender(settings: FcmSettings, now: () => number): PushSender {
  // JWT signs with the key that it is given. GoogleAuth would also look for credentials on a metadata server.
  const client = new JWT({
    email: settings.clientEmail,
    key: settings.privateKey,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: { fetchImplementation: settings.fetch ?? fetch, timeout: SEND_TIMEOUT_MS },
  });
  const url = `https://fcm.googleapis.com/v1/projects/${encodeURIComponent(settings.projectId)}/messages:send`;

  async function post(push: Push): Promise<PushOutcome> {
    const reply = await client.request({
      url,
      method: 'POST',
      data: { message: messageFor(push, now()) },
      retry: false,
      validateStatus: () => true,
    });
    if (reply.status === 200) return { kind: 'sent' };

    const error = FcmError.safeParse(reply.data).data?.error;
    const reason = error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status;
    if (reason === 'UNREGISTERED') return { kind: 'unregistered' };
    if (reason === 'SENDER_ID_MISMATCH') return { kind: 'refused', reason };

    const outcome = outcomeOfFailure(reply.status, reason ?? `HTTP ${reply.status}`);
    return outcome.kind === 'retry'
      ? { ...outcome, afterMs: retryAfterMs(reply.headers.get('retry-after'), now()) }
      : outcome;
  }

  return {
    // Only the message is kept: the library's errors also hold the signed request.
    send: (push) => post(push).catch((error: Error) => ({ kind: 'retry', reason: error.message })),
    close: async () => {},
  };
}
