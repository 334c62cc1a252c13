import { MAX_MESSAGE_LENGTH } from '@crewsched/core';
import { useState } from 'react';
import { objectionTo, type PickedFile } from '@/lib/files';
import { t } from '@/lib/i18n';
import { sendToDesk } from '@/services/chat/sending';
import { setDraft, useChat } from '@/stores/chat';

/** A picked file waits for Send, so that one slip in the picker does not send the wrong document. */
export function useComposer(conversationId: string) {
  const draft = useChat(({ drafts }) => drafts[conversationId] ?? '');
  const [file, setFile] = useState<PickedFile>();
  const [fileProblem, setFileProblem] = useState<string>();
  const text = draft.trim();
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = excess <= 0 && Boolean(text || file);

  async function attach(pick: () => Promise<PickedFile | undefined>) {
    setFileProblem(undefined);
    try {
      const picked = await pick();
      const objection = picked && objectionTo(picked);
      if (picked && !objection) setFile(picked);
      setFileProblem(objection);
    } catch {
      setFileProblem(t('files.pickFailed'));
    }
  }

  function send() {
    if (!canSend) return;
    void sendToDesk(conversationId, { text: text || undefined, file });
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
