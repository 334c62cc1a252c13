// What a screen shows in place of its content.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { useChangeCount } from '@/hooks/useChangeCount';
import { failureText } from '@/lib/apiError';
import { corner, size, space, themedStyles, usePalette } from '@/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text, URGENT } from './Text';
import { useFailureNews } from './toldFailures';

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
  /** Has a screen reader announce it as it appears. */
  urgent?: boolean;
}

export function Empty({ icon, title, hint, action, urgent = false }: EmptyProps) {
  return (
    <View style={useStyles().block}>
      <IconTile icon={icon} />
      <Text kind="subheading" style={layout.centered} spokenDetail={hint} {...(urgent && URGENT)}>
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

interface FailedProps {
  error: unknown;
  onRetry(): void;
}

function OneFailure({ error, onRetry }: FailedProps) {
  const { t } = useTranslation();
  const title = failureText(t, error);
  const { isNews, forget } = useFailureNews(error, title);
  function retry() {
    forget();
    onRetry();
  }
  return <Empty urgent={isNews} icon="offline" title={title} action={{ label: t('common.retry'), onPress: retry }} />;
}

export const Failed = (failure: FailedProps) => <OneFailure key={useChangeCount(failure.error)} {...failure} />;

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={useStyles().block}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().accent.ink} />
    </View>
  );
}

export const Skeleton = () => <View testID="skeleton" style={useStyles().skeleton} />;
