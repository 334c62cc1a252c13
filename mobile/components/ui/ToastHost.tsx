import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useChangeCount } from '@/hooks/useChangeCount';
import { useExpiry } from '@/hooks/useIsInSight';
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

function Toast({ text }: { text: string }) {
  useAnnouncement(text);
  useExpiry(VISIBLE_MS, hideToast);
  return (
    <View style={useStyles().toast}>
      <Text kind="strong" tone="solid">
        {text}
      </Text>
    </View>
  );
}

export function ToastHost() {
  const { toast } = useToast();
  const count = useChangeCount(toast);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.anchor, { bottom: bottom + size.tabBar + space.xl }]}>
      {toast && <Toast key={count} text={toast.text} />}
    </View>
  );
}
