import type { DateComparison, ScheduleChange } from '@crewsched/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, layout } from '@/components/ui';
import { joinFacts, rangeLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { space } from '@/theme';
import { DayPairs } from './DayPairs';
import { foldUnchanged, type ComparisonItem } from './folding';
import { Stepper } from './Stepper';
import { useStepping } from './useStepping';

/** Fewer differing days than this fit a screen or two, and need no stepper. */
const STEPPER_FROM = 3;

export const isLong = (days: DateComparison[]) => days.filter(({ differs }) => differs).length >= STEPPER_FROM;

/** A week's change is drawn whole, so that find-in-page and screen readers reach all of it. */
const DRAWN_WHOLE = { days: 7, px: 3600 };

const NO_ITEMS: ComparisonItem[] = [];

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingBottom: space.sm },
  fold: { paddingBottom: space.lg },
});

interface Props {
  change: ScheduleChange;
  days: DateComparison[];
  /** The date whose unchanged first rows begin folded. */
  leadInFoldedOn?: string;
  /** What scrolls above the days. */
  children: ReactNode;
}

export function Comparison({ change, days, leadInFoldedOn, children }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const list = useRef<FlashListRef<ComparisonItem>>(null);
  const [opened, setOpened] = useState<string[]>([]);
  const [leadIn, setLeadIn] = useState<'folded' | 'open'>('folded');
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const items = foldUnchanged(days, opened);
  const hasStepper = isLong(days);
  // A long change paints its summary first.
  const drawsDays = !hasStepper || listHeight > 0;
  const stops = items.flatMap((item, index) => ('differs' in item && item.differs ? index : []));
  const { step, stepTo, onScrolledTo, onLaidOut } = useStepping(list, stops);
  const toggleLeadIn = () => setLeadIn((state) => (state === 'open' ? 'folded' : 'open'));

  const renderItem = ({ item }: { item: ComparisonItem }) =>
    'hidden' in item ? (
      <View style={styles.fold}>
        <Banner
          tone="muted"
          icon="down"
          text={joinFacts([
            t('compare.unchangedDays', { count: item.hidden }),
            rangeLabel(t, item.date, item.lastDate, today),
          ])}
          actionLabel={t('compare.show')}
          onPress={() => setOpened([...opened, item.date])}
        />
      </View>
    ) : (
      // The last day fills the list, so that every step can bring its day to the top.
      <View style={hasStepper && item === days.at(-1) && { minHeight: listHeight }}>
        <DayPairs
          change={change}
          day={item}
          leadIn={item.date === leadInFoldedOn ? leadIn : undefined}
          onToggleLeadIn={toggleLeadIn}
        />
      </View>
    );

  return (
    <>
      <View style={layout.fill} onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}>
        <FlashList
          ref={list}
          testID="comparison"
          tabIndex={0}
          data={drawsDays ? items : NO_ITEMS}
          // FlashList measures where its rows begin only as it draws, so it must draw whenever the summary grows.
          extraData={summaryHeight}
          renderItem={renderItem}
          keyExtractor={(item) => item.date}
          getItemType={(item) => ('hidden' in item ? 'fold' : 'day')}
          drawDistance={stops.length <= DRAWN_WHOLE.days ? DRAWN_WHOLE.px : undefined}
          contentContainerStyle={layout.gutter}
          onScroll={({ nativeEvent }) => onScrolledTo(nativeEvent.contentOffset.y)}
          onCommitLayoutEffect={onLaidOut}
          ListHeaderComponent={
            <View style={styles.summary} onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
              {children}
            </View>
          }
        />
      </View>
      {hasStepper && drawsDays && <Stepper days={days.filter(({ differs }) => differs)} step={step} onStep={stepTo} />}
    </>
  );
}
