import { hoursAndMinutes } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardFooter, Icon, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { useRoster } from '@/hooks/useRoster';
import { selectTotals } from '@/lib/rosterViews';
import { space } from '@/theme';
import { ExportButton } from './ExportButton';
import { Figures } from './Figures';
import { WhenMonthIsKnown } from './WhenMonthIsKnown';

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });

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
    <Card style={styles.card} onPress={() => router.push(routes.hours(month))}>
      <View testID="totals">
        <Figures
          figures={figures.map(([key, value]) => ({ testID: `total-${key}`, name: t(`totals.${key}`), value }))}
        />
      </View>
      <CardFooter>
        <Text kind="smallStrong" tone="accent" style={layout.fill}>
          {t('hours.open')}
        </Text>
        <Icon name="forward" tone="accent" />
      </CardFooter>
    </Card>
  );
}

export const MonthSummary = ({ month }: { month: string }) => (
  <WhenMonthIsKnown month={month} footer={<ExportButton month={month} />}>
    <Totals month={month} />
  </WhenMonthIsKnown>
);
