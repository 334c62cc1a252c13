import type { Conversation, ConversationRequest } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import type { Session } from '../session/session';
import { findListed, pagesQuery, readAfresh } from './pages';

export const CONVERSATIONS_KEY = ['conversations', 'list'];

export const conversationPath = (id: string) => `/conversations/${encodeURIComponent(id)}`;

/** The tab's badge always follows it, so it is read only when an event says that it may have altered. */
export const conversationsQuery = (session: Session) => ({
  ...pagesQuery<Conversation>(session, CONVERSATIONS_KEY, '/conversations'),
  staleTime: Infinity,
});

/** For its desk and topic, which never alter. */
export const conversationQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: ['conversations', 'one', id],
    queryFn: () => session.api.request<Conversation>(conversationPath(id)),
    initialData: () => findListed<Conversation>(session, CONVERSATIONS_KEY, id),
    staleTime: Infinity,
  });

/** The server answers with the existing conversation when there is one with that desk on that topic. */
export async function startConversation(session: Session, about: ConversationRequest): Promise<Conversation> {
  const conversation = await session.api.request<Conversation>('/conversations', { method: 'POST', body: about });
  session.cache.setQueryData(conversationQuery(session, conversation.id).queryKey, conversation);
  void readAfresh(session, CONVERSATIONS_KEY);
  return conversation;
}
