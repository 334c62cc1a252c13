import { hoursAndMinutes, monthRange, totalsFor } from '@crewsched/core';
import { StyleSheet, View } from 'react-native';
import { deferred } from '@/components/navigation/deferred';
import { Card, Text, layout } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useRoster } from '@/stores/roster';
import { selectContext, selectDaysAround } from '@/stores/rosterViews';
import { space } from '@/theme';

const ExportButton = deferred('ExportButton', null);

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
  const t = useText();
  const isDownloaded = useRoster((state) => state.months[month] !== undefined);
  const days = useRoster((state) => selectDaysAround(state, month));
  const context = useRoster(selectContext);
  if (!isDownloaded) return null;
  const { flightMin, dutyMin, landings, daysOff, nightsAway } = totalsFor(monthRange(month), days, context);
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
