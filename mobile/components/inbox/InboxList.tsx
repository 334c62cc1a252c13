import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failed, Loading, layout } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { readAfresh } from '@/services/queries/pages';
import { UNREAD_KEY } from '@/services/queries/unread';
import { space } from '@/theme';
import { StaleBanner } from './StaleBanner';

interface Props<Item> {
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  error: unknown;
  loadMore(): void;
  reload(): Promise<unknown>;
  Row: ComponentType<{ item: Item }>;
  banner?: ReactElement | null;
  empty: ReactElement;
}

const styles = StyleSheet.create({ banners: { paddingVertical: space.sm }, row: { paddingBottom: space.sm } });

/** The paged list of a tab, with its loading, empty and failed states. */
export function InboxList<Item extends { id: string }>(props: Props<Item>) {
  const { items, error, loadMore, reload, Row, banner, empty } = props;
  const session = useSession();
  const underTabBar = useUnderTabBar();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void readAfresh(session, UNREAD_KEY);
    void reload().finally(() => setRefreshing(false));
  }

  return (
    <>
      <View style={[layout.gutter, layout.tightStack, styles.banners]}>
        {banner}
        <StaleBanner error={items && error} onRetry={reload} />
      </View>
      {items ? (
        <FlashList
          tabIndex={0}
          data={items}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <Row item={item} />
            </View>
          )}
          keyExtractor={({ id }) => id}
          // Keeping the position would leave what has just arrived hidden above the view.
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={empty}
          onEndReached={loadMore}
          refreshing={refreshing}
          onRefresh={onRefresh}
          {...underTabBar}
        />
      ) : error ? (
        <Failed error={error} onRetry={reload} />
      ) : (
        <Loading />
      )}
    </>
  );
}
