import { datesIn, monthRange, weekdayOf } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text, layout, useShowOverlay } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { weekdayName } from '@/lib/format';
import { useZoneMode } from '@/stores/preferences';
import { CELL_TEXT_SCALE, size, space, textScale, typeScale } from '@/theme';
import { DateSheet } from './DateSheet';
import { DayCell } from './DayCell';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Less than the page's, so that each cell is 44 px across on a 320 px phone. */
const GRID_GUTTER = space.xs + space.hair;

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: GRID_GUTTER - space.lg } });

export function MonthGrid({ month }: { month: string }) {
  const { t } = useTranslation();
  const today = usePresent((present) => present.today);
  const showOverlay = useShowOverlay();
  const openDate = (date: string) => showOverlay((close) => <DateSheet date={date} onClose={close} />);
  const cellWidth = (Math.min(useWindowDimensions().width, size.column) - 2 * GRID_GUTTER) / 7 - space.xs;
  const roomEms = cellWidth / (typeScale.tiny.fontSize * Math.min(textScale, CELL_TEXT_SCALE));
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
          {week.map((date, column) =>
            date ? (
              <DayCell
                key={column}
                date={date}
                mode={mode}
                isToday={date === today}
                roomEms={roomEms}
                onPress={openDate}
              />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </>
  );
}
