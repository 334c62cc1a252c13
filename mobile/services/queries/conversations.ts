import type { Conversation, ConversationRequest, ReadingPlace } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import type { Session } from '../session/session';
import { amend, amendListed, findListed, pagesQuery } from './pages';

export const CONVERSATIONS_KEY = ['conversations', 'list'];

export const conversationPath = (id: string) => `/conversations/${encodeURIComponent(id)}`;

export const conversationsQuery = (session: Session) =>
  pagesQuery<Conversation>(session, CONVERSATIONS_KEY, '/conversations');

/** Whether or not the list is on screen. Never rejects: its query holds any failure. */
export async function loadConversations(session: Session): Promise<void> {
  await session.cache.cancelQueries({ queryKey: CONVERSATIONS_KEY });
  await Promise.allSettled([session.cache.infiniteQuery(conversationsQuery(session))]);
}

export const listedConversation = (session: Session, id: string) =>
  findListed<Conversation>(session, CONVERSATIONS_KEY, id);

export const isListedUpTo = (session: Session, { conversationId, lastSeq }: ReadingPlace) =>
  listedConversation(session, conversationId)?.lastMessage?.seq === lastSeq;

export const conversationQuery = (session: Session, id: string) =>
  queryOptions({
    queryKey: ['conversations', 'one', id],
    queryFn: () => session.api.request<Conversation>(conversationPath(id)),
    initialData: () => listedConversation(session, id),
  });

export function amendConversation(session: Session, id: string, news: Partial<Conversation>) {
  const alter = (held: Conversation) => ({ ...held, ...news });
  return Promise.all([
    amendListed(session, CONVERSATIONS_KEY, id, alter),
    amend(session, conversationQuery(session, id).queryKey, alter),
  ]);
}

/** The server answers with the existing conversation when there is one with that desk on that topic. */
export async function startConversation(session: Session, about: ConversationRequest): Promise<Conversation> {
  const body: ConversationRequest = { ...about, draft: true };
  const conversation = await session.api.request<Conversation>('/conversations', { method: 'POST', body });
  session.cache.setQueryData(conversationQuery(session, conversation.id).queryKey, conversation);
  return conversation;
}

export const requestFor = ({ contactDesk, topicRef, category }: Conversation): ConversationRequest => ({
  desk: contactDesk,
  topicRef,
  categoryId: category?.id,
});
