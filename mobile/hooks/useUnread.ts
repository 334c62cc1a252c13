import type { Unread } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { NO_RECEIPTS, countUnread } from '@/lib/receipts';
import { receiptsQuery } from '@/services/queries/receipts';
import { unreadQuery } from '@/services/queries/unread';
import { useSession } from './useSession';

const NOTHING_UNREAD: Unread = { notices: [], chats: [] };

export const useReceipts = () => useQuery(receiptsQuery).data ?? NO_RECEIPTS;

/** As the server last counted it. */
export const useUnread = () => useQuery(unreadQuery(useSession())).data ?? NOTHING_UNREAD;

export const useUnreadCounts = () => countUnread(useReceipts(), useUnread());
