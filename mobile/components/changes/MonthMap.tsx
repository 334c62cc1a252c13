import { datesIn, monthOf, monthRange, weekdayOf, type DateComparison } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spokenAs } from '@/components/schedule/spokenAs';
import { SectionTitle, Sheet, Text, Touchable, layout } from '@/components/ui';
import { idleStay } from '@/lib/dateText';
import { joinFacts, monthLabel, spokenDate, weekdayName } from '@/lib/format';
import { corner, size, space, useTints } from '@/theme';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Seven cells share the width whatever the text size. */
const MAX_SCALE = 1.15;

const styles = StyleSheet.create({
  // Seven targets need all but a little of a 320 px screen.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * size.target + 1,
  },
  column: { width: '14.28%' },
  cell: { minHeight: size.target + space.xs, padding: space.hair },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.cell },
});

interface Props {
  /** Those that differ. */
  days: DateComparison[];
  step: number;
  onPick(step: number): void;
  onClose(): void;
}

function MapCell({ date, days, step, onPick }: Omit<Props, 'onClose'> & { date: string }) {
  const { t } = useTranslation();
  const tints = useTints();
  const index = days.findIndex((day) => day.date === date);
  const day = days[index];
  const number = Number(date.slice(8));
  if (!day) {
    return (
      <View aria-hidden style={[styles.column, styles.cell]}>
        <View style={styles.face}>
          <Text kind="small" tone="muted" maxScale={MAX_SCALE}>
            {number}
          </Text>
        </View>
      </View>
    );
  }
  const place = (idleStay(day.facts.after) ?? day.facts.after?.carriedOver?.end)?.airport;
  const code = day.duties.find(({ after }) => after)?.after?.dutyCode ?? place;
  const tone = index === step ? 'solid' : 'warning';
  return (
    <Touchable
      testID={`map-${date}`}
      {...spokenAs(joinFacts([spokenDate(t, date), code ?? t('blank.ready')], t('common.comma')))}
      onPress={() => onPick(index)}
      style={[styles.column, styles.cell]}
    >
      <View style={[styles.face, tints[tone]]}>
        <Text kind="subheading" tone={tone} maxScale={MAX_SCALE}>
          {number}
        </Text>
        <Text kind="tiny" tone={tone} maxScale={MAX_SCALE} style={layout.centered}>
          {code ?? '–'}
        </Text>
      </View>
    </Touchable>
  );
}

/** The months of a long change, in which a day that differs leads to its columns. */
export function MonthMap({ onClose, ...cellProps }: Props) {
  const { t } = useTranslation();
  const months = [...new Set(cellProps.days.map(({ date }) => monthOf(date)))];
  return (
    <Sheet title={t('compare.map')} onClose={onClose}>
      {months.map((month) => (
        <View key={month} style={layout.tightStack}>
          <SectionTitle>{monthLabel(t, month)}</SectionTitle>
          <View style={styles.grid}>
            {WEEKDAYS.map((weekday) => (
              <Text
                key={weekday}
                aria-hidden
                kind="label"
                tone="muted"
                maxScale={MAX_SCALE}
                style={[styles.column, layout.centered]}
              >
                {weekdayName(t, weekday)}
              </Text>
            ))}
            {WEEKDAYS.slice(0, weekdayOf(`${month}-01`)).map((weekday) => (
              <View key={weekday} style={styles.column} />
            ))}
            {datesIn(monthRange(month)).map((date) => (
              <MapCell key={date} date={date} {...cellProps} />
            ))}
          </View>
        </View>
      ))}
      <Text kind="small" tone="muted">
        {t('compare.mapKey')}
      </Text>
    </Sheet>
  );
}
