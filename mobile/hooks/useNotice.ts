import type { Notice } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '@/services/api';
import { listedNotice, markNoticeRead, noticeKey, noticePath } from '@/services/notices';
import { queryClient } from '@/services/queryClient';

/** Reads a notice and marks it read. */
export function useNotice(id: string) {
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    { queryKey: noticeKey(id), queryFn: () => request<Notice>(noticePath(id)), initialData: () => listedNotice(id) },
    queryClient,
  );
  const isUnread = data?.read === false;
  // If the mark does not reach the server, the dot stays and the next copy that arrives tries again.
  useEffect(() => void (isUnread && markNoticeRead(id).catch(() => undefined)), [id, isUnread, dataUpdatedAt]);
  return { notice: data, error, retry: () => void refetch() };
}
