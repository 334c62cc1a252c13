import { datesIn, monthRange, weekdayOf } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { weekdayName } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { DayCell } from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });

export function MonthGrid({ month, onPickDate }: { month: string; onPickDate(date: string): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const mode = useZoneMode();
  const dates = datesIn(monthRange(month));
  const lead = weekdayOf(`${month}-01`);
  const weeks = Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => dates[week * 7 + weekday - lead]),
  );
  return (
    <>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} kind="tag" tone="muted" maxScale={1.15} style={[layout.fill, layout.centered]}>
            {weekdayName(t, weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <DayCell key={column} date={date} mode={mode} isToday={date === today} onPress={onPickDate} />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </>
  );
}
