import { useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/hooks/useSession';
import { EMPTY_THREAD, unbrokenTail } from '@/lib/thread';
import { conversationQuery } from '@/services/queries/conversations';
import { enterConversation, loadOlderMessages, threadQuery } from '@/services/queries/messages';

/** Follows a conversation, and marks it read, while its screen is in front. */
export function useConversation(id: string) {
  const session = useSession();
  const { data: conversation } = useQuery(conversationQuery(session, id));
  const { data: thread, dataUpdatedAt, error, refetch } = useQuery(threadQuery(session, id));
  const { mutate: loadOlder, ...older } = useMutation({ mutationFn: () => loadOlderMessages(session, id) });
  const olderError = older.submittedAt >= dataUpdatedAt ? older.error : null;
  const unsent = useStore(
    session.outbox.store,
    useShallow((outbox) => outbox.unsent.filter(({ conversationId }) => conversationId === id)),
  );
  useFocusEffect(useCallback(() => enterConversation(session, id), [session, id]));

  const { messages, staffReadSeq } = thread ?? EMPTY_THREAD;
  return {
    conversation,
    messages: unbrokenTail(messages).map((message) =>
      message.fromCrew && message.seq <= staffReadSeq ? { ...message, readByPeer: true } : message,
    ),
    unsent,
    loaded: thread !== undefined,
    error: error ?? olderError,
    loadOlder: () => loadOlder(),
    reload: () => (olderError && !error ? loadOlder() : void refetch()),
  };
}
