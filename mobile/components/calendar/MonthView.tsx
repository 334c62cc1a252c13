import { addMonths } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, RefreshControl, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, layout } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import { joinFacts, longMonthName, shortDate } from '@/lib/format';
import { space } from '@/theme';
import { MonthArrows } from './MonthArrows';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { useSwipe } from './useSwipe';

const styles = StyleSheet.create({
  above: { paddingTop: space.xs },
  grid: { marginBottom: space.sm },
  // The cell under a mouse follows it, and would otherwise be clicked when the drag ends.
  dragged: { pointerEvents: 'none' },
});

// A browser would otherwise take a sideways drag for itself, or select the cells' text.
const SWIPE_ON_WEB = Platform.OS === 'web' && ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle);

function PublishedAndUpdated() {
  const { t } = useTranslation();
  const updated = useUpdatedLabel();
  const through = useRoster().me?.publishedThrough;
  return (
    <Text kind="small" tone="muted" style={layout.centered}>
      {joinFacts([
        through && t('schedule.publishedThrough', { date: shortDate(t, through) }),
        updated && t('schedule.updated', { time: updated }),
      ])}
    </Text>
  );
}

interface Props {
  month: string;
  onMonth(month: string): void;
  /** Stands above the month, and scrolls away with it. */
  children: ReactNode;
}

export function MonthView({ month, onMonth, children }: Props) {
  const { t } = useTranslation();
  const turn = (step: number) => onMonth(addMonths(month, step));
  const { panHandlers, offset, dragging } = useSwipe(turn);
  return (
    <ScrollView refreshControl={<RefreshControl {...usePullToRefresh()} />} {...useUnderTabBar()}>
      <View style={styles.above}>{children}</View>
      <MonthArrows name={longMonthName(t, month)} onTurn={turn} />
      <Animated.View
        testID="month-grid"
        style={[styles.grid, SWIPE_ON_WEB, dragging && styles.dragged, { transform: [{ translateX: offset }] }]}
        {...panHandlers}
      >
        <MonthGrid month={month} />
      </Animated.View>
      <MonthSummary month={month} />
      <PublishedAndUpdated />
    </ScrollView>
  );
}
