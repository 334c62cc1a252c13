import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/stores/toast';
import { corner, depth, size, space, themedSheet } from '@/theme';
import { Text } from './Text';

const VISIBLE_MS = 4000;

const useSheet = themedSheet((palette) => ({
  anchor: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: { backgroundColor: palette.text, borderRadius: corner.input, padding: space.md, boxShadow: depth.floating },
}));

export function ToastHost() {
  const { toast } = useToast();
  const sheet = useSheet();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => useToast.setState({ toast: null }), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[sheet.anchor, { bottom: bottom + size.tabBar + space.xl }]}>
      {toast && (
        <View style={sheet.toast}>
          <Text tone="onAccent">{toast.text}</Text>
        </View>
      )}
    </View>
  );
}
