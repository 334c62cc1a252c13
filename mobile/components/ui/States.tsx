// What a screen shows in place of its content.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { failureText } from '@/lib/apiError';
import { corner, size, space, themedStyles, usePalette } from '@/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

const useStyles = themedStyles((palette) => ({
  block: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  // About as tall as a day's card: a list keeps its place only while the rows above it change by less than a screen.
  skeleton: { height: 3 * size.control, borderRadius: corner.card, backgroundColor: palette.muted.tint },
}));

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function Empty({ icon, title, hint, action }: EmptyProps) {
  return (
    <View style={useStyles().block}>
      <IconTile icon={icon} />
      <Text kind="subheading" style={layout.centered}>
        {title}
      </Text>
      {hint ? (
        <Text kind="small" tone="muted" style={layout.centered}>
          {hint}
        </Text>
      ) : null}
      {action && <Button compact kind="secondary" {...action} />}
    </View>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return <Empty icon="offline" title={failureText(t, error)} action={{ label: t('common.retry'), onPress: onRetry }} />;
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().block}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().accent.ink} />
    </View>
  );
}

export const Skeleton = () => <View testID="skeleton" style={useStyles().skeleton} />;
