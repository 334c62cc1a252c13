import type { Attachment } from '@crewsched/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Touchable, layout, useShowOverlay } from '@/components/ui';
import { isImage } from '@/lib/files';
import { corner, size, themedStyles } from '@/theme';
import { FileLabel } from './FileLabel';
import { FileViewer } from './FileViewer';
import { useLocalCopy } from './useLocalCopy';

/** Larger images wait for a tap, since crew are often on roaming data. */
const PREVIEW_MAX_BYTES = 5 * 1024 * 1024;

const useStyles = themedStyles((palette) => ({
  preview: {
    width: size.column / 3,
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    borderRadius: corner.input,
    backgroundColor: palette.line,
  },
}));

/** A file in a message or a notice. Give it the attachment's id as its key, since lists reuse their rows. */
export function AttachmentButton({ attachment }: { attachment: Attachment }) {
  const styles = useStyles();
  const showOverlay = useShowOverlay();
  const [hasPreview, setHasPreview] = useState(isImage(attachment) && attachment.sizeBytes <= PREVIEW_MAX_BYTES);
  const { file, error } = useLocalCopy(attachment, hasPreview);
  return (
    <Touchable
      style={layout.tightStack}
      onPress={() => showOverlay((close) => <FileViewer attachment={attachment} onClose={close} />)}
    >
      {hasPreview && !error && (
        <Image
          source={file?.uri}
          accessibilityLabel=""
          cachePolicy="memory"
          onError={() => setHasPreview(false)}
          style={styles.preview}
        />
      )}
      <FileLabel {...attachment} />
    </Touchable>
  );
}
