import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '@/stores/toast';
import { corner, depth, size, space, themedStyles } from '@/theme';
import { Text } from './Text';

const VISIBLE_MS = 4000;

const useStyles = themedStyles((palette) => ({
  anchor: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    backgroundColor: palette.solid.tint,
    maxWidth: '100%',
    borderRadius: corner.sheet,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    boxShadow: depth.floating,
  },
}));

export function ToastHost() {
  const { toast } = useToast();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.anchor, { bottom: bottom + size.tabBar + space.xl }]}>
      {toast && (
        <View style={styles.toast}>
          <Text kind="strong" tone="solid">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
