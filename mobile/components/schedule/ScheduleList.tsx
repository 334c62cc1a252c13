import { monthOf } from '@crewsched/core';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { memo, useRef, useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { AnchoredList } from './AnchoredList';
import { DateRow } from './DateRow';
import { GapMessage } from './GapMessage';
import { isGapKind, type ScheduleRow } from './listRows';
import { useRowWindow } from './useRowWindow';

/** FlashList draws nothing new for 100 ms after rows are added above, so a fling into the past needs more in hand. */
const DRAW_DISTANCES = { usual: 500, inThePast: 900 };

/** A row that shows less than this at the top does not name the month. */
const SLIVER = 40;

/** The least that the message at the list's end measures. */
const LAST_ROW_HEIGHT = 120;

const keyOf = (row: ScheduleRow) => row.key;
const kindOf = (row: ScheduleRow) => row.kind;

const renderRow: ListRenderItem<ScheduleRow> = ({ item: { kind, from, to } }) =>
  isGapKind(kind) ? <GapMessage kind={kind} from={from} to={to} /> : <DateRow date={from} />;

interface Props {
  /** Read once. To jump, give the list a new key: that is exact however far it goes. */
  openAt: string;
  onMonthInView(month: string): void;
}

export const ScheduleList = memo(function ScheduleList({ openAt, onMonthInView }: Props) {
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const { rows, addFirstRowsAbove, growAround } = useRowWindow(openAt);
  const pullToRefresh = usePullToRefresh();
  const underTabBar = useUnderTabBar();
  const screenHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(screenHeight);
  const [hasGoneBack, setGoneBack] = useState(false);
  // Leaves room for even the last row to stand at the top.
  const paddingBottom = Math.max(height - LAST_ROW_HEIGHT, underTabBar.contentContainerStyle.paddingBottom);

  function followScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    underTabBar.onScroll(event);
    const list = listRef.current;
    if (!list) return;
    const first = list.getFirstVisibleIndex();
    const secondTop = list.getLayout(first + 1)?.y ?? Infinity;
    const row = rows[secondTop - event.nativeEvent.contentOffset.y < SLIVER ? first + 1 : first];
    if (!row) return;
    onMonthInView(monthOf(row.key));
    if (row.key < openAt) setGoneBack(true);
    growAround(row);
  }

  return (
    <AnchoredList
      ref={listRef}
      testID="schedule-list"
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      drawDistance={DRAW_DISTANCES[hasGoneBack ? 'inThePast' : 'usual']}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...underTabBar.contentContainerStyle, paddingBottom }}
      scrollEventThrottle={underTabBar.scrollEventThrottle}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={followScroll}
      onLoad={addFirstRowsAbove}
      {...pullToRefresh}
    />
  );
});
