import { MAX_MESSAGE_LENGTH } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { objectionTo, type PickedFile } from '@/lib/files';
import { logError } from '@/lib/logError';
import { sendToDesk } from '@/services/sending';

/** A picked file waits for Send, so that one slip in the picker does not send the wrong document. */
export function useComposer(conversationId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const { store, setDraft } = session.outbox;
  const draft = useStore(store, ({ drafts }) => drafts[conversationId] ?? '');
  const [file, setFile] = useState<PickedFile>();
  const [fileProblem, setFileProblem] = useState<string>();
  const text = draft.trim();
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = excess <= 0 && Boolean(text || file);

  function keepPicked(picked: PickedFile | undefined) {
    const objection = picked && objectionTo(t, picked);
    if (picked && !objection) setFile(picked);
    setFileProblem(objection);
  }

  function attach(pick: () => Promise<PickedFile | undefined>) {
    setFileProblem(undefined);
    return pick().then(keepPicked, (error: unknown) => {
      logError(error);
      setFileProblem(t('files.pickFailed'));
    });
  }

  function send() {
    if (!canSend) return;
    void sendToDesk(session, conversationId, { text: text || undefined, file });
    setDraft(conversationId, '');
    setFile(undefined);
    setFileProblem(undefined);
  }

  return {
    draft,
    type: (typed: string) => setDraft(conversationId, typed),
    file,
    attach,
    detach: () => setFile(undefined),
    problem: excess > 0 ? t('chat.tooLong', { value: excess }) : fileProblem,
    canSend,
    send,
  };
}
