import { addDays, datesIn, hoursAndMinutes, monthRange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GapMessage } from '@/components/schedule/GapMessage';
import { Card, Text, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { rangeLabel } from '@/lib/format';
import { coverageOf, daysOfMonth } from '@/lib/roster';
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

function Totals({ month }: { month: string }) {
  const { t } = useTranslation();
  const { flightMin, dutyMin, landings, daysOff, nightsAway } = selectTotals(useRoster(), month);
  const figures = [
    ['flightTime', hoursAndMinutes(flightMin)],
    ['dutyTime', hoursAndMinutes(dutyMin)],
    ['landings', landings],
    ['daysOff', daysOff],
    ['nightsAway', nightsAway],
  ] as const;
  return (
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
  );
}

/** A month's totals and its export, or why it has neither. Zeros would read as a month off. */
export function MonthSummary({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const range = monthRange(month);
  const dates = datesIn(range);
  const coverages = new Set(dates.map((date) => coverageOf(roster, date)));
  if (coverages.has('loading')) return null;
  if (!coverages.has('ready'))
    return <GapMessage kind={coverages.has('notDownloaded') ? 'notDownloaded' : 'unpublished'} {...range} />;
  const missing = dates.filter((date) => coverageOf(roster, date) === 'unpublished');
  const edges = (step: number) => missing.filter((date) => !missing.includes(addDays(date, step)));
  const ends = edges(1);
  const ranges = edges(-1).map((from, index) => rangeLabel(t, from, ends[index] ?? from, from));
  return (
    <View style={layout.tightStack}>
      {ranges.length > 0 && (
        <Text kind="smallStrong" tone="muted" style={layout.centered}>
          {t('gap.partlyUnpublished', { ranges: ranges.join(t('common.comma')) })}
        </Text>
      )}
      {daysOfMonth(roster, month)?.length ? <Totals month={month} /> : <GapMessage kind="noDuties" {...range} />}
      <ExportButton month={month} />
    </View>
  );
}
