import { TIME_CATEGORIES, hoursAndMinutes, minutesIn } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '@/components/calendar/Figures';
import { WhenMonthIsKnown } from '@/components/calendar/WhenMonthIsKnown';
import { Card, SectionTitle, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { longMonthName } from '@/lib/format';
import { selectStatement } from '@/lib/hourViews';
import { CsvButton } from './CsvButton';
import { StatementLine } from './StatementLine';

/** A month's duties, legs, deadheads and standby, under the totals that they add up to. */
export function Statement({ month }: { month: string }) {
  const { t } = useTranslation();
  const entries = selectStatement(useRoster(), month);
  const totals = TIME_CATEGORIES.map((category) => ({
    testID: `statement-${category}`,
    name: t(`hours.category.${category}`),
    value: hoursAndMinutes(minutesIn(entries, category)),
  }));
  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread, layout.tall]}>
        <SectionTitle>{t('hours.statement', { month: longMonthName(t, month) })}</SectionTitle>
        {entries.length > 0 && <CsvButton month={month} />}
      </View>
      <WhenMonthIsKnown month={month}>
        <Card testID="statement">
          <Figures figures={totals} />
          {entries.map((entry, index) => (
            <StatementLine key={index} entry={entry} />
          ))}
        </Card>
      </WhenMonthIsKnown>
    </View>
  );
}
