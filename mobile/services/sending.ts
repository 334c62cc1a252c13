import type { ClientFrame } from '@crewsched/core';
import { ApiError, failureKey } from '@/lib/apiError';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import type { Unsent } from '@/stores/outbox';
import { showToast } from '@/stores/toast';
import type { ChatSocket } from './chatSocket';
import { uploadAttachment } from './files/transfers';
import { vibrateFor } from './haptics';
import { needsPassword } from './queries/recovery';
import type { Session } from './session/session';

const ACK_TIMEOUT_MS = 15_000;
const PROGRESS_STEPS = 20;

type SendFrame = Extract<ClientFrame, { type: 'send' }>;

function acknowledged(socket: ChatSocket, frame: SendFrame) {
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
      if (event.type === 'ack' && event.clientId === frame.clientId) finish();
      if (event.type === 'error' && event.clientId === frame.clientId) finish(new ApiError('refused', { body: event }));
    });
    if (!socket.send(frame)) {
      finish(new ApiError('unreachable'));
      socket.nudge();
    }
  });
}

function explain(error: unknown): Unsent['failure'] {
  const code = error instanceof ApiError ? error.body?.code : undefined;
  if (code === 'TOO_LARGE') return 'files.tooLarge';
  if (code === 'UNSUPPORTED_TYPE') return 'files.wrongType';
  if (code === 'ALLOWANCE_USED') return 'files.allowanceUsed';
  // A socket's refusal gives no wait, but its limit is counted by the minute.
  return code === 'RATE_LIMITED' ? 'failure.busy' : failureKey(error);
}

async function deliver(session: Session, { clientId, conversationId, text, file, attachmentId }: Unsent) {
  const { api, socket, outbox, alerts } = session;
  // In steps, since each update is written to the disk.
  function showProgress(fraction: number) {
    const progress = Math.round(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress !== outbox.find(clientId)?.progress) outbox.update(clientId, { progress });
  }
  outbox.update(clientId, { failure: undefined, progress: undefined });
  try {
    if (file && !attachmentId) {
      ({ id: attachmentId } = await uploadAttachment(api, file, showProgress));
      if (!outbox.find(clientId)) return;
      outbox.update(clientId, { attachmentId });
    }
    await acknowledged(socket, { type: 'send', conversationId, clientId, text, attachmentId });
    outbox.remove(clientId);
    vibrateFor('success');
  } catch (error) {
    logError(error);
    // The server drops an upload that waits too long for its message, so after a refusal the file goes up again.
    const isRefusal = error instanceof ApiError && error.kind === 'refused';
    const failure = needsPassword(session) ? 'restored.failure' : explain(error);
    outbox.update(clientId, { failure, ...(isRefusal && { attachmentId: undefined }) });
    if (!outbox.find(clientId)) return;
    vibrateFor('failure');
    if (alerts.getState().conversationOnScreen !== conversationId) showToast(i18n.t('chat.failedElsewhere'));
  }
}

export function sendToDesk(
  session: Session,
  conversationId: string,
  content: Pick<Unsent, 'text' | 'file'>,
): Promise<void> {
  const clientId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  const entry = { clientId, conversationId, ...content };
  session.outbox.add(entry);
  return deliver(session, entry);
}

/** A retry keeps its clientId, by which the server knows a message that it already has. */
export async function retrySending(session: Session, clientId: string): Promise<void> {
  const entry = session.outbox.find(clientId);
  if (entry?.failure) await deliver(session, entry);
}
