import { MINUTE_MS, PASSWORD_ALERT, concernsChange, type PushAlert } from '@crewsched/core';
import { setImmediate } from 'node:timers/promises';
import type { Trx } from '../../platform/database/database';
import type { PushPlatform, PushSender } from '../../platform/push/sender';
import { repeat } from '../../platform/repeat';
import type { Services } from '../../platform/resource';
import { dropExpired, fanOut, settlePushes, takeDuePushes, type PushRow } from './outbox';

const POLL_MS = 250;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

/** Jitter spreads out the phones of a notice that all failed together. */
const backoffMs = (tries: number) =>
  Math.round(Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS) * (1 + Math.random() / 4));

/** The app may have been installed again, with the same token, since the vendor found it gone. */
const dropToken = (trx: Trx, token: string, goneAtMs: number) =>
  trx
    .updateTable('sessions')
    .set({ push_token: null })
    .where('push_token', '=', token)
    .where('push_registered_ms', '<=', goneAtMs)
    .execute();

/** Sends one batch, and tells whether there was one. */
async function sendBatch({ database, now, log }: Services, platform: PushPlatform, sender: PushSender) {
  const pushes = await takeDuePushes(database, platform);
  if (pushes.length === 0) return false;

  // Read now, so that a phone signed out of since the event gets nothing.
  const sessionIds = pushes.map(({ session_id }) => session_id);
  const sessions = await database.db
    .selectFrom('sessions')
    .select(['id', 'push_token', 'push_language', 'needs_password'])
    .select((eb) =>
      eb
        .selectFrom('changes')
        .select(eb.fn.countAll().as('count'))
        .whereRef('changes.account_id', '=', 'sessions.account_id')
        .where('status', '=', 'PENDING')
        .as('pending'),
    )
    .where('id', 'in', sessionIds)
    .where('expires_ms', '>', now())
    .execute();
  const phones = new Map(sessions.map((session) => [session.id, session]));
  const failures = new Map<string, number>();

  async function send({ id, alert_id, session_id, alert, expires_ms, tries }: PushRow) {
    const { push_token: token, push_language: language, needs_password, pending } = phones.get(session_id) ?? {};
    if (!token || expires_ms <= now()) return { id };
    const raised = JSON.parse(alert) as PushAlert;
    if (raised.type === PASSWORD_ALERT.type && !needs_password) return { id };
    // After a restore the phone may be a lost one, so it hears only that the app must be opened.
    const content = needs_password
      ? { alert: PASSWORD_ALERT, standsForChange: concernsChange(raised), collapseId: PASSWORD_ALERT.type }
      : { alert: raised, pendingCount: Number(pending), collapseId: alert_id };
    const outcome = await sender.send({ token, language: language ?? 'en', expiresAt: expires_ms, ...content });
    if (outcome.kind === 'unregistered') {
      await database.transact((trx) => dropToken(trx, token, outcome.atMs ?? trx.now));
    }
    if ('reason' in outcome) failures.set(outcome.reason, (failures.get(outcome.reason) ?? 0) + 1);
    return outcome.kind === 'retry' ? { id, retryInMs: Math.max(backoffMs(tries), outcome.afterMs ?? 0) } : { id };
  }

  await settlePushes(database, await Promise.all(pushes.map(send)));
  failures.forEach((count, reason) => log.warn({ platform, reason, count }, 'pushes were not accepted'));
  return true;
}

/** The vendors' libraries load only where there are keys for them. */
async function createSenders({ options: { push: { apns, fcm } = {} }, now }: Services) {
  const senders = new Map<PushPlatform, PushSender>();
  if (apns) senders.set('ios', (await import('../../platform/push/apns')).createApnsSender(apns));
  if (fcm) senders.set('android', (await import('../../platform/push/fcm')).createFcmSender(fcm, now));
  return senders;
}

export async function startDelivery(services: Services): Promise<() => Promise<void>> {
  const { database, log } = services;
  const senders = await createSenders(services);
  let isStopping = false;

  const keepDoing = (step: () => Promise<boolean>) =>
    repeat(
      async () => {
        while (!isStopping && (await step())) await setImmediate();
      },
      POLL_MS,
      log,
    );

  // Each vendor has a loop of its own, so that one's outage does not hold up the other's pushes.
  const stops = [...senders].map(([platform, sender]) => keepDoing(() => sendBatch(services, platform, sender)));
  if (senders.size > 0) stops.push(keepDoing(() => fanOut(database)));
  stops.push(repeat(() => dropExpired(database), 10 * MINUTE_MS, log));

  return async () => {
    isStopping = true;
    await Promise.all(stops.map((stop) => stop()));
    await Promise.all([...senders.values()].map((sender) => sender.close()));
  };
}
