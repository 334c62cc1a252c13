import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, Text, layout } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { usePresent } from '@/hooks/usePresent';
import { useRoster } from '@/hooks/useRoster';
import { longMonthName } from '@/lib/format';
import { space } from '@/theme';
import { DateCards } from './DateCards';

const styles = StyleSheet.create({ withCards: { paddingVertical: space.xs }, month: { paddingVertical: space.sm } });

/** Reads its own date from the store, so that a month arriving redraws only the rows that it fills. */
export const DateRow = memo(function DateRow({ date }: { date: string }) {
  const { t } = useTranslation();
  const { view, now } = useDate(date);
  const opensRange = useRoster().me?.publishedRanges.some(({ from }) => from === date);
  // While a stay lasts, its card moves down with the days, so that the hotel is always in view.
  const movedStay = usePresent(({ stay, opening }) => (stay && stay.arrival.day.date < opening ? stay : undefined));
  const isLoading = view.coverage === 'loading';
  return (
    <View style={(isLoading || view.facts?.duties) && styles.withCards}>
      {/* A card gives only its day, and the header may name the month above. */}
      {(opensRange || date.endsWith('-01')) && (
        <Text kind="label" tone="muted" style={[layout.gutter, styles.month]}>
          {t('date.monthYear', { year: date.slice(0, 4), month: longMonthName(t, date) })}
        </Text>
      )}
      {isLoading ? <Skeleton /> : <DateCards view={view} now={now} movedStay={movedStay} />}
    </View>
  );
});
