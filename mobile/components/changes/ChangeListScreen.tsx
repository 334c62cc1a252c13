import { mostUrgentFirst, type ScheduleChange } from '@crewsched/core';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { Button, Empty, Failed, IconButton, Loading, Page, SectionTitle, TabHeader, layout } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useSyncFailure } from '@/hooks/useSync';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { selectContext, selectPending } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';
import { ChangeCard } from './ChangeCard';
import { useChangeHistory } from './useChange';
import { useIsUnread } from './useSeen';

type Item = ScheduleChange | 'toApprove' | 'withdrawnSince' | 'nonePending' | 'history';

const section = (title: Item, changes: ScheduleChange[]) => (changes.length ? [title, ...changes] : []);

const styles = StyleSheet.create({ title: { paddingVertical: space.sm } });

export function ChangeListScreen() {
  const { t } = useTranslation();
  const roster = useRoster();
  const pending = mostUrgentFirst(selectPending(roster), useNow(), selectContext(roster));
  const isUnread = useIsUnread();
  const isDownloaded = roster.changes !== undefined;
  const failed = useSyncFailure() !== null;
  const { history, hasOlder, loadOlder, loadingOlder, olderError } = useChangeHistory();
  const pull = usePullToRefresh();
  const underTabBar = useUnderTabBar();
  const withdrawn = history.filter(isUnread);
  const items: Item[] = [
    ...section('toApprove', pending),
    ...section('withdrawnSince', withdrawn),
    ...(pending.length || withdrawn.length ? [] : ['nonePending' as const]),
    ...section(
      'history',
      history.filter((change) => !withdrawn.includes(change)),
    ),
  ];

  function renderItem({ item }: { item: Item }) {
    if (typeof item === 'object') return <ChangeCard change={item} isFirst={item === pending[0]} />;
    if (item === 'nonePending')
      return <Empty icon="done" title={t('changes.nonePending')} hint={t('changes.nonePendingHint')} />;
    return (
      <View style={styles.title}>
        <SectionTitle>{t(`changes.${item}`)}</SectionTitle>
      </View>
    );
  }

  const footer = olderError ? (
    <Failed error={olderError} onRetry={loadOlder} />
  ) : hasOlder ? (
    <Button kind="quiet" label={t('changes.older')} busy={loadingOlder} onPress={loadOlder} />
  ) : null;

  return (
    <Page>
      <TabHeader title={t('tabs.changes')}>
        <IconButton icon="refresh" label={t('schedule.refresh')} busy={pull.refreshing} onPress={pull.onRefresh} />
      </TabHeader>
      <View style={[layout.gutter, layout.tightStack]}>
        <SyncBanners />
      </View>
      {isDownloaded ? (
        <FlashList
          tabIndex={0}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'object' ? item.id : item)}
          getItemType={(item) => typeof item}
          // Keeping the position would leave a new change hidden above the view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={footer}
          {...pull}
          {...underTabBar}
        />
      ) : failed ? (
        <Empty icon="offline" title={t('blank.notDownloaded')} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
