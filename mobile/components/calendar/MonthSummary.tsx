import { hoursAndMinutes } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { daysOfMonth } from '@/lib/roster';
import { selectTotals } from '@/lib/rosterViews';
import { space } from '@/theme';
import { ExportButton } from './ExportButton';

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    rowGap: space.md,
    columnGap: 0,
  },
  total: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
});

export function MonthSummary({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  if (!daysOfMonth(roster, month)) return null;
  const { flightMin, dutyMin, landings, daysOff, nightsAway } = selectTotals(roster, month);
  const figures = [
    ['flightTime', hoursAndMinutes(flightMin)],
    ['dutyTime', hoursAndMinutes(dutyMin)],
    ['landings', landings],
    ['daysOff', daysOff],
    ['nightsAway', nightsAway],
  ] as const;
  return (
    <View style={layout.tightStack}>
      <Card testID="totals" style={styles.totals}>
        {figures.map(([name, value]) => (
          <View key={name} accessible testID={`total-${name}`} style={styles.total}>
            <Text kind="subheading">{value}</Text>
            <Text kind="tiny" tone="muted">
              {t(`totals.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      <ExportButton month={month} />
    </View>
  );
}
