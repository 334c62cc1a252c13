import type { Attachment } from '@crewsched/core';
import { Failed, Loading } from '@/components/ui';
import { FileContent } from './FileContent';
import { useLocalCopy } from './useLocalCopy';
import { ViewerFrame } from './ViewerFrame';

export function FileViewer({ attachment, onClose }: { attachment: Attachment; onClose(): void }) {
  const { file, error, retry } = useLocalCopy(attachment);
  return (
    <ViewerFrame title={attachment.name} onClose={onClose}>
      {file ? (
        <FileContent file={file} {...attachment} />
      ) : error ? (
        <Failed error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </ViewerFrame>
  );
}
