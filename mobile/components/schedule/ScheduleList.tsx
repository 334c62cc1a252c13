import { monthOf } from '@crewsched/core';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useRef, useState } from 'react';
import { useListRows } from '@/hooks/useListRows';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { firstDateOf, lastDateOf, type ScheduleRow } from '@/stores/listRows';
import { DateRow } from './DateRow';
import { GapMessage } from './GapMessage';

const renderRow: ListRenderItem<ScheduleRow> = ({ item }) =>
  typeof item === 'string' ? <DateRow date={item} /> : <GapMessage {...item} />;

const typeOfRow = (row: ScheduleRow) => typeof row;

interface Props {
  /** Read once. To jump, give the list a new key: that is exact however far it goes. */
  openAt: string;
  onMonthInView(month: string): void;
}

export const ScheduleList = memo(function ScheduleList({ openAt, onMonthInView }: Props) {
  const rows = useListRows();
  const underTabBar = useUnderTabBar();
  const list = useRef<FlashListRef<ScheduleRow>>(null);
  const [openingIndex] = useState(() => {
    const index = rows.findIndex((row) => lastDateOf(row) >= openAt);
    return index < 0 ? rows.length - 1 : index;
  });

  function reportMonth() {
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    // The top row may be only a sliver, so the one after it speaks for the view.
    const row = rows[Math.min(startIndex + 1, endIndex)];
    const showsOpeningRow = startIndex <= openingIndex && openingIndex <= endIndex;
    const holdsPlace = showsOpeningRow && (openingIndex <= startIndex + 1 || endIndex === rows.length - 1);
    if (holdsPlace) onMonthInView(monthOf(openAt));
    else if (row) onMonthInView(monthOf(firstDateOf(row)));
  }

  return (
    <FlashList
      ref={list}
      testID="schedule-list"
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={firstDateOf}
      getItemType={typeOfRow}
      initialScrollIndex={openingIndex}
      showsVerticalScrollIndicator={false}
      {...usePullToRefresh()}
      {...underTabBar}
      onScroll={(event) => {
        underTabBar.onScroll(event);
        reportMonth();
      }}
    />
  );
});
