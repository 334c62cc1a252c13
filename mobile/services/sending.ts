import type { ClientFrame } from '@crewsched/core';
import { uuid } from 'expo-modules-core';
import { ApiError, failureKey, hasStatus } from '@/lib/apiError';
import type { PickedFile } from '@/lib/files';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { canRetry, standingOf, type Unsent } from '@/lib/unsent';
import { showToast } from '@/stores/toast';
import { uploadAttachment } from './files/transfers';
import { vibrateFor } from './haptics';
import { holdsOwnMessage, readNewest } from './queries/messages';
import { heldRecovery, needsPassword } from './queries/recovery';
import type { Session } from './session/session';

const ACK_TIMEOUT_MS = 15_000;
const PROGRESS_STEPS = 20;

type SendFrame = Extract<ClientFrame, { type: 'send' }> & { clientId: string };

function acknowledged({ socket, outbox }: Session, frame: SendFrame) {
  const { clientId } = frame;
  return new Promise<void>((resolve, reject) => {
    function finish(error?: ApiError) {
      clearTimeout(timer);
      stopListening();
      if (error) reject(error);
      else resolve();
    }
    const timer = setTimeout(() => {
      finish(new ApiError('timeout'));
      socket.nudge();
    }, ACK_TIMEOUT_MS);
    const stopListening = socket.subscribe((event) => {
      if (event.type === 'dropped') finish(new ApiError('unreachable'));
      if (event.type === 'ack' && event.clientId === clientId) finish();
      if (event.type === 'error' && event.clientId === clientId) finish(new ApiError('refused', { body: event }));
    });
    if (socket.send(frame)) return outbox.update(clientId, { mayBeStored: true });
    finish(new ApiError('unreachable'));
    socket.nudge();
  });
}

function explain(error: unknown, code: string | undefined): Unsent['failure'] {
  if (code === 'TOO_LARGE') return 'files.tooLarge';
  if (code === 'UNSUPPORTED_TYPE') return 'files.wrongType';
  if (code === 'ALLOWANCE_USED') return 'files.allowanceUsed';
  // A socket's refusal gives no wait, but its limit is counted by the minute.
  return code === 'RATE_LIMITED' ? 'failure.busy' : failureKey(error);
}

function fail({ outbox, alerts }: Session, clientId: string, outcome: Partial<Unsent>) {
  outbox.update(clientId, outcome);
  const entry = outbox.find(clientId);
  if (!entry) return;
  vibrateFor('failure');
  if (alerts.getState().conversationOnScreen === entry.conversationId) return;
  showToast(i18n.t(entry.mayBeStored ? 'chat.unconfirmedElsewhere' : 'chat.failedElsewhere'));
}

/** It stops if its message leaves the outbox. */
async function upload({ api, outbox }: Session, clientId: string, file: PickedFile) {
  // In steps, since each update is written to the disk.
  function showProgress(fraction: number) {
    const progress = Math.round(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress !== outbox.find(clientId)?.progress) outbox.update(clientId, { progress });
  }
  const cancelling = new AbortController();
  const stopWatching = outbox.store.subscribe(() => outbox.find(clientId) ?? cancelling.abort());
  const { id } = await uploadAttachment(api, file, showProgress, cancelling.signal).finally(stopWatching);
  outbox.update(clientId, { attachmentId: id });
}

const nextAlteration = ({ outbox }: Session) =>
  new Promise<void>((resolve) => {
    const stopWatching = outbox.store.subscribe(() => resolve(stopWatching()));
  });

async function deliver(session: Session, before: Unsent) {
  const { outbox } = session;
  const { clientId, conversationId, text, file } = before;
  outbox.update(clientId, { failure: undefined, progress: undefined });
  try {
    if (file && !before.attachmentId) await upload(session, clientId, file);
    while (outbox.isBehindAnother(clientId)) await nextAlteration(session);
    const entry = outbox.find(clientId);
    if (!entry) return;
    await acknowledged(session, { type: 'send', conversationId, clientId, text, attachmentId: entry.attachmentId });
    // Behind messages that the phone has missed, it would be nowhere on screen until they have come.
    if (!holdsOwnMessage(session, before)) await readNewest(session, conversationId).catch(logError);
    outbox.remove(clientId);
    vibrateFor('success');
  } catch (error) {
    logError(error);
    const code = error instanceof ApiError ? error.body?.code : undefined;
    const failure = needsPassword(session) ? 'restored.failure' : explain(error, code);
    // A fault of the server's may have come after it stored the message.
    const isRefusal = code !== undefined && code !== 'INTERNAL';
    // The server drops an upload that waits too long for its message, so after a refusal the file goes up again.
    fail(session, clientId, {
      failure,
      ...(isRefusal && { attachmentId: undefined, mayBeStored: before.mayBeStored }),
    });
  }
}

export function sendToDesk(
  session: Session,
  conversationId: string,
  content: Pick<Unsent, 'text' | 'file'>,
): Promise<void> {
  const entry = { clientId: uuid.v4(), conversationId, ...content };
  session.outbox.add(entry);
  return deliver(session, entry);
}

/** A retry keeps its clientId, by which the server knows a message that it already has. */
export async function retrySending(session: Session, clientId: string): Promise<void> {
  const entry = session.outbox.find(clientId);
  if (entry && canRetry(entry)) await deliver(session, entry);
}

/** Asks the server what became of each unconfirmed message. None is sent again unasked, since it may be stale by now. */
export async function settleUnconfirmed(session: Session): Promise<void> {
  const { outbox } = session;
  if (heldRecovery(session).step) return;
  for (const entry of outbox.store.getState().unsent.filter((held) => standingOf(held) === 'unconfirmed')) {
    // This takes whatever the server has out of the outbox.
    await readNewest(session, entry.conversationId).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
    });
    if (outbox.find(entry.clientId) !== entry) continue;
    fail(session, entry.clientId, { mayBeStored: false, failure: 'chat.neverArrived' });
  }
}
