import { MAX_MESSAGE_LENGTH } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { objectionTo, type PickedFile } from '@/lib/files';
import { logError } from '@/lib/logError';
import { vibrateFor } from '@/services/haptics';
import { sendToDesk } from '@/services/sending';

/** A picked file waits for Send, so that one slip in the picker does not send the wrong document. */
export function useComposer(conversationId: string, onSend: () => void) {
  const { t } = useTranslation();
  const session = useSession();
  const { store, setDraft, setFile } = session.outbox;
  const draft = useStore(store, ({ drafts }) => drafts[conversationId] ?? '');
  const file = useStore(store, ({ files }) => files?.[conversationId]);
  const [refused, setRefused] = useState<PickedFile | 'unreadable'>();
  const fileProblem = refused === 'unreadable' ? t('files.pickFailed') : refused && objectionTo(t, refused);
  const text = draft.trim();
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = excess <= 0 && Boolean(text || file);

  function refuse(picked: typeof refused) {
    vibrateFor('failure');
    setRefused(picked);
  }

  function keepPicked(picked: PickedFile | undefined) {
    if (!picked) return;
    if (objectionTo(t, picked)) refuse(picked);
    else setFile(conversationId, picked);
  }

  function attach(pick: () => Promise<PickedFile | undefined>) {
    setRefused(undefined);
    return pick().then(keepPicked, (error: unknown) => {
      logError(error);
      refuse('unreadable');
    });
  }

  function send() {
    if (!canSend) return;
    void sendToDesk(session, conversationId, { text: text || undefined, file });
    setDraft(conversationId, '');
    setFile(conversationId, undefined);
    setRefused(undefined);
    onSend();
  }

  return {
    draft,
    type: (typed: string) => setDraft(conversationId, typed),
    file,
    attach,
    detach: () => setFile(conversationId, undefined),
    problem: excess > 0 ? t('chat.tooLong', { value: excess }) : fileProblem,
    canSend,
    send,
  };
}
