import { useQuery } from '@tanstack/react-query';
import { NO_RECEIPTS, countUnread } from '@/lib/receipts';
import { receiptsQuery } from '@/services/queries/receipts';
import { unreadQuery } from '@/services/queries/unread';
import { useSession } from './useSession';

export const useReceipts = () => useQuery(receiptsQuery).data ?? NO_RECEIPTS;

export const useUnreadCounts = () => countUnread(useReceipts(), useQuery(unreadQuery(useSession())).data);
