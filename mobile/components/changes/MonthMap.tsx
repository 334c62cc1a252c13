import { monthOf, type DateComparison } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthWeeks } from '@/components/calendar/MonthWeeks';
import { spokenAs } from '@/components/schedule/spokenAs';
import { SectionTitle, Sheet, Text, Touchable, layout } from '@/components/ui';
import { idleStay } from '@/lib/dateText';
import { joinFacts, monthLabel, spokenDate } from '@/lib/format';
import { CELL_TEXT_SCALE, corner, size, space, useTints } from '@/theme';

const styles = StyleSheet.create({
  cell: { minHeight: size.target + space.xs },
  face: { flex: 1, margin: space.hair, alignItems: 'center', justifyContent: 'center', borderRadius: corner.cell },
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
      <View aria-hidden style={[layout.fill, styles.cell]}>
        <View style={styles.face}>
          <Text kind="small" tone="muted" maxScale={CELL_TEXT_SCALE}>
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
      style={[layout.fill, styles.cell]}
    >
      <View style={[styles.face, tints[tone]]}>
        <Text kind="subheading" tone={tone} maxScale={CELL_TEXT_SCALE}>
          {number}
        </Text>
        <Text kind="tiny" tone={tone} maxScale={CELL_TEXT_SCALE} style={layout.centered}>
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
          <MonthWeeks month={month} cellFor={(date) => <MapCell date={date} {...cellProps} />} />
        </View>
      ))}
      <Text kind="small" tone="muted">
        {t('compare.mapKey')}
      </Text>
    </Sheet>
  );
}
