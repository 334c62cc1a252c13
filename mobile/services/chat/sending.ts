import type { ClientFrame } from '@crewsched/core';
import { ApiError, failureText } from '@/lib/apiError';
import { t } from '@/lib/i18n';
import { removeUnsent, updateUnsent, useChat, type Unsent } from '@/stores/chat';
import { showToast } from '@/stores/toast';
import { chatSocket } from '../chatSocket';
import { uploadAttachment } from '../files/transfers';

const ACK_TIMEOUT_MS = 15_000;

type SendFrame = Extract<ClientFrame, { type: 'send' }>;

const unsentWith = (clientId: string) => useChat.getState().unsent.find((entry) => entry.clientId === clientId);

function acknowledged(frame: SendFrame) {
  return new Promise<void>((resolve, reject) => {
    function finish(error?: ApiError) {
      clearTimeout(timer);
      stopListening();
      if (error) reject(error);
      else resolve();
    }
    const timer = setTimeout(() => {
      finish(new ApiError('timeout'));
      chatSocket.nudge();
    }, ACK_TIMEOUT_MS);
    const stopListening = chatSocket.subscribe((event) => {
      if (event.type === 'dropped') finish(new ApiError('unreachable'));
      if (event.type === 'ack' && event.clientId === frame.clientId) finish();
      if (event.type === 'error' && event.clientId === frame.clientId)
        finish(new ApiError('refused', undefined, event));
    });
    if (!chatSocket.send(frame)) {
      finish(new ApiError('unreachable'));
      chatSocket.nudge();
    }
  });
}

function explain(error: unknown): string {
  const code = error instanceof ApiError ? error.body?.code : undefined;
  if (code === 'TOO_LARGE') return t('files.tooLarge');
  if (code === 'UNSUPPORTED_TYPE') return t('files.wrongType');
  return code === 'RATE_LIMITED' ? t('failure.busy') : failureText(error);
}

async function deliver({ clientId, conversationId, text, file, attachmentId }: Unsent) {
  updateUnsent(clientId, { failure: undefined, progress: undefined });
  try {
    if (file && !attachmentId) {
      ({ id: attachmentId } = await uploadAttachment(file, (progress) => updateUnsent(clientId, { progress })));
      if (!unsentWith(clientId)) return;
      updateUnsent(clientId, { attachmentId });
    }
    await acknowledged({ type: 'send', conversationId, clientId, text, attachmentId });
    removeUnsent(clientId);
  } catch (error) {
    // The server drops an upload that waits too long for its message, so after a refusal the file goes up again.
    const isRefusal = error instanceof ApiError && error.kind === 'refused';
    updateUnsent(clientId, { failure: explain(error), ...(isRefusal && { attachmentId: undefined }) });
    if (unsentWith(clientId) && useChat.getState().onScreenId !== conversationId) showToast(t('chat.failedElsewhere'));
  }
}

export function sendToDesk(conversationId: string, content: Pick<Unsent, 'text' | 'file'>): Promise<void> {
  const clientId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  const entry = { clientId, conversationId, ...content };
  useChat.setState(({ unsent }) => ({ unsent: [...unsent, entry] }));
  return deliver(entry);
}

/** A retry keeps its clientId, by which the server knows a message that it already has. */
export async function retrySending(clientId: string): Promise<void> {
  const entry = unsentWith(clientId);
  if (entry?.failure) await deliver(entry);
}
