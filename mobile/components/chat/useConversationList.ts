import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { pastFirstPage, useRaised } from '@/components/inbox/useRaised';
import { usePagedList } from '@/hooks/usePagedList';
import { useSession } from '@/hooks/useSession';
import { useUnread } from '@/hooks/useUnread';
import { conversationQuery, conversationsQuery } from '@/services/queries/conversations';
import { conversationsInHand } from '@/stores/outbox';

/** Those with something unsent or half-written come first. The server may not list them at all. */
export function useConversationList() {
  const session = useSession();
  const list = usePagedList(conversationsQuery(session));
  const inHand = useStore(session.outbox.store, useShallow(conversationsInHand));
  const unread = useUnread().chats.flatMap(({ conversationId, unreadCount }) => (unreadCount ? conversationId : []));
  const ids = [...inHand, ...pastFirstPage(list.items, unread)];
  return { ...list, items: useRaised(list.items, ids, (id) => conversationQuery(session, id)) };
}
