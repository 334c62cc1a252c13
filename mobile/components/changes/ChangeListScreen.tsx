import type { ScheduleChange } from '@crewsched/core';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SyncBanners } from '@/components/schedule/SyncBanners';
import { Button, Empty, Failed, IconButton, Loading, Page, SectionTitle, TabHeader, layout } from '@/components/ui';
import { useChangeHistory } from '@/hooks/useChange';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useText } from '@/hooks/useText';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { useRoster, useSync } from '@/stores/roster';
import { selectPending } from '@/stores/rosterViews';
import { space } from '@/theme';
import { ChangeCard } from './ChangeCard';

type Item = ScheduleChange | 'toApprove' | 'nonePending' | 'history';

const styles = StyleSheet.create({ title: { paddingVertical: space.sm } });

export function ChangeListScreen() {
  const t = useText();
  const pending = useRoster(selectPending);
  const isDownloaded = useRoster((state) => state.changes !== undefined);
  const failed = useSync((sync) => sync.failure !== null);
  const { history, hasOlder, loadOlder, loadingOlder, olderError } = useChangeHistory();
  const pull = usePullToRefresh();
  const underTabBar = useUnderTabBar();
  const items: Item[] = [pending.length ? 'toApprove' : 'nonePending', ...pending];
  if (history.length) items.push('history', ...history);

  function renderItem({ item }: { item: Item }) {
    if (typeof item === 'object') return <ChangeCard change={item} />;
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
