import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMotion } from '@/hooks/useMotion';
import { PINNED_TEXT_SCALE, corner, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { AboveKeyboard, ShrinkingFormScroll } from './keyboard';
import { layout } from './layout';
import { Overlay, OverlayNews } from './Overlay';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    backgroundColor: palette.page,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  head: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
}));

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: { title: string; onClose(): void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset, moveTo] = useMotion(space.huge);
  useEffect(() => moveTo(0), [moveTo]);
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <AboveKeyboard
        bottomInset={insets.bottom}
        style={[styles.backdrop, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          accessibilityViewIsModal
          style={[
            layout.column,
            styles.panel,
            { marginTop: insets.top + space.xl, transform: [{ translateY: offset }] },
          ]}
        >
          <View style={[layout.row, styles.head]}>
            <Text kind="heading" role="heading" maxScale={PINNED_TEXT_SCALE} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <OverlayNews onClose={onClose} />
          <ShrinkingFormScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.gutter, layout.stack, { paddingBottom: insets.bottom + space.xl }]}
          >
            <OverlayHost>{children}</OverlayHost>
          </ShrinkingFormScroll>
        </Animated.View>
      </AboveKeyboard>
    </Overlay>
  );
}
