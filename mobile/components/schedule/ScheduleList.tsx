import { monthOf } from '@crewsched/core';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo } from 'react';
import { useListPlace } from '@/hooks/useListPlace';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { firstDateOf, type ScheduleRow } from '@/stores/listRows';
import { DateRow } from './DateRow';
import { GapMessage } from './GapMessage';

const renderRow: ListRenderItem<ScheduleRow> = ({ item }) =>
  typeof item === 'string' ? <DateRow date={item} /> : <GapMessage {...item} />;

const typeOfRow = (row: ScheduleRow) => typeof row;

const DRAW_DISTANCE = 250;

/** A screenful in one pass, since each pass costs a layout. */
const FIRST_DRAW = { initialDrawBatchSize: 5 };

interface Props {
  /** Read once. To jump, give the list a new key: that is exact however far it goes. */
  openAt: string;
  onMonthInView(month: string): void;
}

export const ScheduleList = memo(function ScheduleList({ openAt, onMonthInView }: Props) {
  const { list, rows, start, dateInView } = useListPlace(openAt);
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
      getItemType={typeOfRow}
      initialScrollIndex={start.index}
      initialScrollIndexParams={{ viewOffset: start.offset }}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      showsVerticalScrollIndicator={false}
      {...usePullToRefresh()}
      {...underTabBar}
      onScroll={(event) => {
        underTabBar.onScroll(event);
        onMonthInView(monthOf(dateInView()));
      }}
    />
  );
});
