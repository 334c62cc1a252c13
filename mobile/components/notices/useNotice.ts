import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/lib/logError';
import { markNoticeRead, noticeQuery } from '@/services/queries/notices';

/** Reads a notice and marks it read. */
export function useNotice(id: string) {
  const session = useSession();
  const { data, dataUpdatedAt, error, refetch } = useQuery(noticeQuery(session, id));
  const isUnread = data?.read === false;
  // If the mark does not reach the server, the dot stays and the next copy that arrives tries again.
  useEffect(() => {
    if (isUnread) markNoticeRead(session, id).catch(logError);
  }, [session, id, isUnread, dataUpdatedAt]);
  return { notice: data, error, retry: () => void refetch() };
}
