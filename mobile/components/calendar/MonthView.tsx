import { addMonths, datesIn, monthRange } from '@crewsched/core';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, RefreshControl, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { DateRow } from '@/components/schedule/DateRow';
import { GapMessage } from '@/components/schedule/GapMessage';
import type { Gap } from '@/components/schedule/listRows';
import { IconButton, Sheet, Text, layout } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRoster } from '@/hooks/useRoster';
import { useUnderTabBar } from '@/hooks/useUnderTabBar';
import { useUpdatedLabel } from '@/hooks/useUpdatedLabel';
import { fullDate, joinFacts, longMonthName, shortDate } from '@/lib/format';
import { coverageOf, daysOfMonth, type Roster } from '@/lib/roster';
import { space } from '@/theme';
import { MonthGrid } from './MonthGrid';
import { MonthSummary } from './MonthSummary';
import { useSwipe } from './useSwipe';

const styles = StyleSheet.create({
  // Wider than the page's gutter, so that each cell is 44 px across on a 320 px phone.
  grid: { marginHorizontal: -space.md, marginBottom: space.sm },
  // The cell under a mouse follows it, and would otherwise be clicked when the drag ends.
  dragged: { pointerEvents: 'none' },
});

// A browser would otherwise take a sideways drag for itself, or select the cells' text.
const SWIPE_ON_WEB = Platform.OS === 'web' && ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle);

function gapOfMonth(roster: Roster, month: string): Gap['kind'] | undefined {
  const coverages = new Set(datesIn(monthRange(month)).map((date) => coverageOf(roster, date)));
  if (coverages.has('notDownloaded')) return 'notDownloaded';
  if (coverages.has('loading')) return undefined;
  if (!coverages.has('ready')) return 'unpublished';
  return daysOfMonth(roster, month)?.length ? undefined : 'noDuties';
}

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

export function MonthView({ month, onMonth }: { month: string; onMonth(month: string): void }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<string>();
  const isFocused = useIsFocused();
  const gap = gapOfMonth(useRoster(), month);
  const turn = (step: number) => onMonth(addMonths(month, step));
  const { panHandlers, offset, dragging } = useSwipe(turn);
  return (
    <>
      <ScrollView refreshControl={<RefreshControl {...usePullToRefresh()} />} {...useUnderTabBar()}>
        <View style={[layout.row, layout.spread]}>
          <IconButton icon="back" label={t('schedule.previousMonth')} onPress={() => turn(-1)} />
          <Text kind="subheading" role="heading" aria-level={2} aria-live="polite">
            {longMonthName(t, month)}
          </Text>
          <IconButton icon="forward" label={t('schedule.nextMonth')} onPress={() => turn(1)} />
        </View>
        <Animated.View
          testID="month-grid"
          style={[styles.grid, SWIPE_ON_WEB, dragging && styles.dragged, { transform: [{ translateX: offset }] }]}
          {...panHandlers}
        >
          <MonthGrid month={month} onPickDate={setPicked} />
        </Animated.View>
        {gap ? <GapMessage kind={gap} {...monthRange(month)} /> : <MonthSummary month={month} />}
        <PublishedAndUpdated />
      </ScrollView>
      {picked !== undefined && isFocused && (
        <Sheet title={fullDate(t, picked)} onClose={() => setPicked(undefined)}>
          <DateRow date={picked} />
        </Sheet>
      )}
    </>
  );
}
