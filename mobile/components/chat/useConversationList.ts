import { useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePagedList } from '@/hooks/usePagedList';
import { useSession } from '@/hooks/useSession';
import { PAGE_SIZE } from '@/lib/paging';
import { conversationQuery, conversationsQuery } from '@/services/queries/conversations';
import { unreadQuery } from '@/services/queries/unread';
import { conversationsInHand } from '@/stores/outbox';

/** First come those with something unsent or half-written, and any unread one that would be too far down to find. */
export function useConversationList() {
  const session = useSession();
  const { items: listed, ...list } = usePagedList(conversationsQuery(session));
  const inHand = useStore(session.outbox.store, useShallow(conversationsInHand));
  const buried = (useQuery(unreadQuery(session)).data?.chats ?? []).filter(
    ({ conversationId, unreadCount }) =>
      unreadCount > 0 && listed?.[PAGE_SIZE - 1] && !listed.slice(0, PAGE_SIZE).some(({ id }) => id === conversationId),
  );
  const ids = [...new Set([...inHand, ...buried.map(({ conversationId }) => conversationId)])];
  const first = useQueries({ queries: ids.map((id) => conversationQuery(session, id)) }).flatMap(
    ({ data }, index) => listed?.find(({ id }) => id === ids[index]) ?? data ?? [],
  );
  const others = listed?.filter(({ id }) => !ids.includes(id));
  return { ...list, items: first.length > 0 ? [...first, ...(others ?? [])] : others };
}
