import type { ConversationRequest } from '@crewsched/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useSession } from '@/hooks/useSession';
import { failureText } from '@/lib/apiError';
import { startConversation } from '@/services/queries/conversations';
import { showToast } from '@/stores/toast';

/** Opens the conversation with a desk, starting it if need be. */
export function useOpenChat(how: 'push' | 'replace') {
  const { t } = useTranslation();
  const session = useSession();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (about: ConversationRequest) => startConversation(session, about),
  });
  // These callbacks do not run once the screen has been left, so a slow reply moves nobody.
  const open = (about: ConversationRequest) =>
    mutate(about, {
      onSuccess: ({ id }) => router[how](routes.conversation(id)),
      onError: (error) => showToast(failureText(t, error)),
    });
  return { open, opening: isPending ? variables : undefined };
}
