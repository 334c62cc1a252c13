import type { ConversationRequest } from '@crewsched/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import { failureText } from '@/lib/apiError';
import { startConversation } from '@/services/chat/conversations';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toast';

/** Opens the conversation with a desk, starting it if need be. */
export function useOpenChat(how: 'push' | 'replace') {
  const { mutate, isPending, variables } = useMutation({ mutationFn: startConversation }, queryClient);
  // These callbacks do not run once the screen has been left, so a slow reply moves nobody.
  const open = (about: ConversationRequest) =>
    mutate(about, {
      onSuccess: ({ id }) => router[how](routes.conversation(id)),
      onError: (error) => showToast(failureText(error)),
    });
  return { open, opening: isPending ? variables : undefined };
}
