import { Image } from 'expo-image';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Empty, layout } from '@/components/ui';
import { isImage, type LocalFile } from '@/lib/files';
import { logError } from '@/lib/logError';
import { LockedPdf } from './LockedPdf';
import { PdfView } from './PdfView';

const MAX_ZOOM = 5;

/** Draws an image or a PDF that is on the device. */
export function FileContent({ file, name, mimeType }: { file: LocalFile; name: string; mimeType: string }) {
  const { t } = useTranslation();
  const [isUnreadable, setUnreadable] = useState(false);
  const [{ isLocked, password }, setLock] = useState<{ isLocked: boolean; password?: string }>({ isLocked: false });
  const onFailure = useCallback((cause?: unknown) => {
    logError(new Error('A file could not be shown', { cause }));
    setUnreadable(true);
  }, []);

  if (isUnreadable)
    return <Empty urgent icon="warning" title={t('files.unreadable')} hint={t('files.unreadableHint')} />;
  if (isLocked) {
    const unlock = (typed: string) => setLock({ isLocked: false, password: typed });
    return <LockedPdf wasWrong={password !== undefined} onPassword={unlock} />;
  }
  if (!isImage({ mimeType })) {
    const lock = () => setLock({ isLocked: true, password });
    return <PdfView file={file} label={name} password={password} onLocked={lock} onFailure={onFailure} />;
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={layout.fill}>
      <Image
        source={file.uri}
        accessibilityLabel={name}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        onError={onFailure}
        style={layout.fill}
      />
    </ScrollView>
  );
}
