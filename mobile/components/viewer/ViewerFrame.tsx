import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Overlay, OverlayNews, Page, Text, layout } from '@/components/ui';
import { PINNED_TEXT_SCALE, space } from '@/theme';

interface Props {
  title: string;
  /** Adds a Back button, which Android's own then follows too. */
  onBack?(): void;
  onClose(): void;
  children: ReactNode;
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { flex: 1, minWidth: 0 },
});

/** Covers the screen with a file or a web page. */
export function ViewerFrame({ title, onBack, onClose, children }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onBack ?? onClose}>
      <Page>
        <View style={[layout.row, styles.head]}>
          {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
          <Text kind="subheading" role="heading" numberOfLines={2} maxScale={PINNED_TEXT_SCALE} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <OverlayNews onClose={onClose} />
        <View style={[layout.fill, { marginBottom: bottom }]}>{children}</View>
      </Page>
    </Overlay>
  );
}
