import { datesIn, monthRange, weekdayOf } from '@crewsched/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { weekdayName } from '@/lib/format';
import { CELL_TEXT_SCALE, space } from '@/theme';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Less than the page's, so that each cell is 44 px across on a 320 px phone. */
export const GRID_GUTTER = space.xs;

const styles = StyleSheet.create({
  weeks: { marginHorizontal: GRID_GUTTER - space.lg },
  week: { flexDirection: 'row' },
});

/** A month's dates under their weekdays. Each cell must take an equal share of its row. */
export function MonthWeeks({ month, cellFor }: { month: string; cellFor(date: string): ReactNode }) {
  const { t } = useTranslation();
  const dates = datesIn(monthRange(month));
  const lead = weekdayOf(`${month}-01`);
  const weeks = Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => dates[week * 7 + weekday - lead]),
  );
  return (
    <View style={styles.weeks}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            kind="label"
            tone="muted"
            maxScale={CELL_TEXT_SCALE}
            style={[layout.fill, layout.centered]}
          >
            {weekdayName(t, weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <Fragment key={column}>{date ? cellFor(date) : <View style={layout.fill} />}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}
