import type { Attachment } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/hooks/useSession';
import { attachmentQuery } from '@/services/queries/attachments';

export function useLocalCopy(attachment: Attachment, enabled = true) {
  const { data, error, refetch } = useQuery({ ...attachmentQuery(useSession(), attachment), enabled });
  return { file: data, error, retry: () => void refetch() };
}
