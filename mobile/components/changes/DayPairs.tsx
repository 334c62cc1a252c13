import { SIDES, staysDiffer, type DateComparison, type Side } from '@crewsched/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { idleStay, spillLabels } from '@/lib/dateText';
import { fullDate, joinFacts } from '@/lib/format';
import { selectContext } from '@/lib/rosterViews';
import { stayLabel } from '@/lib/stepText';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';
import { Cell, CellText, Pair } from './cells';
import { DutyPairs } from './DutyPairs';

const styles = StyleSheet.create({ day: { gap: space.xs, paddingBottom: space.lg }, duties: { gap: space.lg } });

export const DayPairs = memo(function DayPairs({ day: { date, duties, facts } }: { day: DateComparison }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const context = selectContext(useRoster());
  const staysAlter = staysDiffer(idleStay(facts.before), idleStay(facts.after), context);

  /** Where a side with no duty of its own leaves the person. */
  function idleLines(side: Side) {
    if (facts[side]?.duties) return undefined;
    const stay = idleStay(facts[side]);
    const { ending, beginning } = spillLabels(t, facts[side], mode, date);
    const text = joinFacts([ending, stay && stayLabel(t, stay, context), beginning], '\n');
    return text ? <CellText side={side} differs={staysAlter && stay !== undefined} text={text} /> : undefined;
  }

  function blankCell(side: Side) {
    const lines = idleLines(side);
    return (
      <Cell key={side} tone={lines && (staysAlter ? 'warning' : 'muted')}>
        {lines ?? (
          <Text kind="small" tone="muted">
            {t('blank.ready')}
          </Text>
        )}
      </Cell>
    );
  }

  return (
    <View testID={`compare-${date}`} style={styles.day}>
      <Text kind="subheading" role="heading" aria-level={2}>
        {fullDate(t, date)}
      </Text>
      {duties.length === 0 && <Pair>{SIDES.map(blankCell)}</Pair>}
      <View style={styles.duties}>
        {duties.map((duty, index) => (
          <DutyPairs
            key={index}
            {...{ date, duty, facts, mode, context, idleLines }}
            blankCell={(side) => index === 0 && duties.every((other) => !other[side]) && blankCell(side)}
          />
        ))}
      </View>
    </View>
  );
});
