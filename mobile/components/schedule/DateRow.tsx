import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { useRoster } from '@/hooks/useRoster';
import { longMonthName } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';
import { DateCards } from './DateCards';

const styles = StyleSheet.create({ row: { paddingBottom: space.sm, gap: space.sm }, month: { paddingTop: space.xs } });

/** Reads its own date from the store, so that a month arriving redraws only the rows that it fills. */
export const DateRow = memo(function DateRow({ date }: { date: string }) {
  const { t } = useTranslation();
  const { view, now } = useDate(date);
  const mode = useZoneMode();
  const isToday = useToday() === date;
  const opensRange = useRoster().me?.publishedRanges.some(({ from }) => from === date);
  return (
    <View style={styles.row}>
      {/* A card gives only its day, and the header may name the month above. */}
      {(opensRange || date.endsWith('-01')) && (
        <Text kind="smallStrong" tone="muted" style={styles.month}>
          {t('date.monthYear', { year: date.slice(0, 4), month: longMonthName(t, date) })}
        </Text>
      )}
      {view.coverage === 'loading' ? <Skeleton /> : <DateCards view={view} mode={mode} now={now} isToday={isToday} />}
    </View>
  );
});
