import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text, layout } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { useText } from '@/hooks/useText';
import { longMonthName, waitLabel } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from '@/stores/roster';
import { space } from '@/theme';
import { DayCard } from './DayCard';

const styles = StyleSheet.create({ row: { paddingBottom: space.sm, gap: space.sm }, month: { paddingTop: space.xs } });

/** Reads its own date from the store, so that a month arriving redraws only the rows that it fills. */
export const DateRow = memo(function DateRow({ date }: { date: string }) {
  const t = useText();
  const view = useDate(date);
  const mode = useZoneMode();
  const isToday = useToday() === date;
  const opensRange = useRoster(({ me }) => me?.data.publishedRanges.some(({ from }) => from === date));
  const rest = view.facts?.restBefore;
  return (
    <View style={styles.row}>
      {/* A card gives only its day, and the header may name the month above. */}
      {(opensRange || date.endsWith('-01')) && (
        <Text kind="smallStrong" tone="muted" style={styles.month}>
          {t('date.monthYear', { year: date.slice(0, 4), month: longMonthName(date) })}
        </Text>
      )}
      {rest && (
        <Text kind="tag" tone="muted" style={layout.centered}>
          {t(rest.exact ? 'duty.rest' : 'duty.betweenJobs', { length: waitLabel(rest.minutes) })}
        </Text>
      )}
      {view.coverage === 'loading' ? <Skeleton /> : <DayCard date={date} view={view} mode={mode} isToday={isToday} />}
    </View>
  );
});
