import type { ContactCategory } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  BackHeader,
  Card,
  CardFooter,
  Empty,
  Failed,
  Icon,
  Loading,
  Page,
  PageScroll,
  Text,
  layout,
} from '@/components/ui';
import { routes } from '@/constants/routes';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useSyncError } from '@/hooks/useSync';
import { size, usePalette } from '@/theme';
import { useOpenChat } from './useOpenChat';

function Categories({ categories }: { categories: ContactCategory[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  // The conversation takes the guide's place, so Back leads to the list.
  const { open, opening } = useOpenChat('replace');
  if (categories.length === 0) return <Empty icon="chat" title={t('contacts.none')} hint={t('contacts.noneHint')} />;
  return (
    <PageScroll>
      <Text tone="muted">{t('contacts.intro')}</Text>
      {categories.map(({ id, label, desk, hours }) => (
        <Card key={id} onPress={() => open({ categoryId: id })}>
          <View style={layout.row}>
            <Text kind="subheading" style={layout.fill}>
              {label}
            </Text>
            {opening?.categoryId === id ? (
              <ActivityIndicator aria-label={t('common.loading')} color={palette.accent.ink} />
            ) : (
              <Icon name="forward" />
            )}
          </View>
          <CardFooter>
            <Text kind="smallStrong" style={layout.grow}>
              {desk}
            </Text>
            {hours ? (
              <View style={[layout.row, layout.shrink]}>
                <Icon name="time" size={size.iconSmall} />
                <Text kind="small" tone="muted">
                  {hours}
                </Text>
              </View>
            ) : null}
          </CardFooter>
        </Card>
      ))}
    </PageScroll>
  );
}

export function ContactGuideScreen() {
  const { t } = useTranslation();
  const { contacts } = useRoster();
  const error = useSyncError();
  const { onRefresh } = usePullToRefresh();
  return (
    <Page>
      <BackHeader title={t('contacts.title')} parent={routes.chat} />
      {contacts ? (
        <Categories categories={contacts} />
      ) : error ? (
        <Failed error={error} onRetry={onRefresh} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
