import type { Attachment } from '@crewsched/core';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Empty, Failed, IconButton, Loading, Page, Text, layout } from '@/components/ui';
import { isImage } from '@/lib/files';
import { logError } from '@/lib/logError';
import { PINNED_TEXT_SCALE, space } from '@/theme';
import { PdfView } from './PdfView';
import { useLocalCopy } from './useLocalCopy';

const MAX_ZOOM = 5;

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  name: { flex: 1, minWidth: 0 },
});

function Content({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { file, error, retry } = useLocalCopy(attachment);
  const [isUnreadable, setUnreadable] = useState(false);
  const onFailure = useCallback((cause?: unknown) => {
    logError(new Error('A file could not be shown', { cause }));
    setUnreadable(true);
  }, []);

  if (!file) return error ? <Failed error={error} onRetry={retry} /> : <Loading />;
  if (isUnreadable) return <Empty icon="warning" title={t('files.unreadable')} hint={t('files.unreadableHint')} />;
  if (!isImage(attachment)) return <PdfView file={file} label={attachment.name} onFailure={onFailure} />;
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerStyle={layout.fill}>
      <Image
        source={file.uri}
        accessibilityLabel={attachment.name}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        onError={onFailure}
        style={layout.fill}
      />
    </ScrollView>
  );
}

export function FileViewer({ attachment, onClose }: { attachment: Attachment; onClose(): void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      // A tapped notification can put another screen in front, and a modal would cover it.
      visible={isInFront}
      aria-label={attachment.name}
      onRequestClose={onClose}
    >
      <Page>
        <View style={[layout.row, styles.head]}>
          <Text kind="subheading" role="heading" numberOfLines={2} maxScale={PINNED_TEXT_SCALE} style={styles.name}>
            {attachment.name}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <View style={[layout.fill, { paddingBottom: bottom }]}>
          <Content attachment={attachment} />
        </View>
      </Page>
    </Modal>
  );
}
