import { monthOf } from '@crewsched/core';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo } from 'react';
import { useListPlace } from '@/hooks/useListPlace';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { firstDateOf, type ScheduleRow } from '@/stores/listRows';
import { DateRow } from './DateRow';
import { GapMessage } from './GapMessage';
import { HeldScrollView } from './HeldScrollView';

const renderRow: ListRenderItem<ScheduleRow> = ({ item }) =>
  typeof item === 'string' ? <DateRow date={item} /> : <GapMessage {...item} />;

const DRAW_DISTANCE = 250;

/** A screenful in one pass, since each pass costs a layout. */
const FIRST_DRAW = { initialDrawBatchSize: 5 };

interface Props {
  /** Read once. To jump, give the list a new key: that is exact however far it goes. */
  openAt: string;
  onMonthInView(month: string): void;
}

export const ScheduleList = memo(function ScheduleList({ openAt, onMonthInView }: Props) {
  const { list, heldAt, onUserScroll, rows, start, dateInView } = useListPlace(openAt);
  const underTabBar = useUnderTabBar();
  return (
    <FlashList
      key={start.count}
      ref={list}
      testID="schedule-list"
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={firstDateOf}
      // FlashList guesses the height of unseen rows from the last few of their type, and each new guess would move the
      // view by weeks. So every row is a type of its own, and none is kept to be recycled.
      getItemType={firstDateOf}
      maxItemsInRecyclePool={0}
      initialScrollIndex={start.index}
      initialScrollIndexParams={{ viewOffset: start.offset }}
      drawDistance={DRAW_DISTANCE}
      renderScrollComponent={HeldScrollView}
      overrideProps={{ ...FIRST_DRAW, heldAt }}
      showsVerticalScrollIndicator={false}
      {...onUserScroll}
      {...usePullToRefresh()}
      {...underTabBar}
      onScroll={(event) => {
        underTabBar.onScroll(event);
        onMonthInView(monthOf(dateInView()));
      }}
    />
  );
});
