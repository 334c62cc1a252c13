import { monthOf } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { IconButton, SectionTitle, Sheet, Text, Touchable, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { monthLabel, monthName } from '@/lib/format';
import { vibrateFor } from '@/services/haptics';
import { useToday } from '@/stores/clock';
import { corner, size, themedStyles } from '@/theme';
import { selectSpan } from './rosterOutline';

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', borderRadius: corner.input },
  chosen: { backgroundColor: palette.solid.tint },
  outside: { opacity: 0.35 },
  arrow: { width: size.target },
}));

interface Props {
  month: string;
  onPick(month: string): void;
  onClose(): void;
}

export function MonthPicker({ month, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const span = selectSpan(useRoster(), today);
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
  return (
    <Sheet title={t('schedule.pickMonth')} onClose={onClose}>
      <View style={[layout.row, layout.spread, layout.tall]}>
        <View style={styles.arrow}>
          {span.from < `${year}` && (
            <IconButton icon="back" label={t('schedule.previousYear')} onPress={() => setYear(year - 1)} />
          )}
        </View>
        <Text kind="heading">{year}</Text>
        <View style={styles.arrow}>
          {span.to >= `${year + 1}` && (
            <IconButton icon="forward" label={t('schedule.nextYear')} onPress={() => setYear(year + 1)} />
          )}
        </View>
      </View>
      <View style={styles.grid}>
        {months.map((option) => {
          const outside = option < monthOf(span.from) || option > monthOf(span.to);
          return (
            <Touchable
              key={option}
              aria-label={monthLabel(t, option)}
              disabled={outside}
              onPress={() => {
                vibrateFor('choice');
                onPick(option);
              }}
              style={[layout.target, styles.month, option === month && styles.chosen, outside && styles.outside]}
            >
              <Text kind="strong" tone={option === month ? 'solid' : undefined}>
                {monthName(t, option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <SectionTitle>{monthLabel(t, month)}</SectionTitle>
      <MonthSummary month={month} />
    </Sheet>
  );
}
