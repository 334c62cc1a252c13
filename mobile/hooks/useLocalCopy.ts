import type { Attachment } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { localCopyOf } from '@/services/files/transfers';
import { queryClient } from '@/services/queryClient';

export function useLocalCopy(attachment: Attachment, enabled = true) {
  const { data, error, refetch } = useQuery(
    { queryKey: ['attachment', attachment.id], queryFn: () => localCopyOf(attachment), enabled },
    queryClient,
  );
  return { file: data, error, retry: () => void refetch() };
}
