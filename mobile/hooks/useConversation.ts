import type { Message } from '@crewsched/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { unbrokenTail } from '@/lib/thread';
import { enterConversation } from '@/services/chat/threads';
import { useChat } from '@/stores/chat';

const NONE: Message[] = [];

/** Follows a conversation, and marks it read, while its screen is in front. */
export function useConversation(id: string) {
  useFocusEffect(useCallback(() => enterConversation(id), [id]));
  const {
    messages: known = NONE,
    staffReadSeq = 0,
    loaded = false,
    error,
  } = useChat(({ threads }) => threads[id]) ?? {};
  const messages = useMemo(
    () =>
      unbrokenTail(known).map((message) =>
        message.fromCrew && message.seq <= staffReadSeq ? { ...message, readByPeer: true } : message,
      ),
    [known, staffReadSeq],
  );
  return {
    conversation: useChat(({ conversations }) => conversations.find((conversation) => conversation.id === id)),
    messages,
    unsent: useChat(useShallow(({ unsent }) => unsent.filter(({ conversationId }) => conversationId === id))),
    loaded,
    error,
  };
}
