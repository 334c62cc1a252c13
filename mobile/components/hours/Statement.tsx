import { TIME_CATEGORIES, hoursAndMinutes, minutesIn, monthRange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '@/components/calendar/Figures';
import { ShareButton } from '@/components/calendar/ShareButton';
import { WhenMonthIsKnown } from '@/components/calendar/WhenMonthIsKnown';
import { Card, SectionTitle, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { longMonthName } from '@/lib/format';
import { selectStatement } from '@/lib/hourViews';
import { uncoveredIn } from '@/lib/roster';
import { shareText } from '@/services/files/shareText';
import { statementFile } from './statementFile';
import { StatementLine } from './StatementLine';

/** A month's duties, legs, deadheads and standby, under the totals that they add up to. */
export function Statement({ month }: { month: string }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const entries = selectStatement(roster, month);
  const totals = TIME_CATEGORIES.map((category) => ({
    testID: `statement-${category}`,
    name: t(`hours.category.${category}`),
    value: hoursAndMinutes(minutesIn(entries, category)),
  }));
  async function share() {
    await shareText(
      `hours-${month}.csv`,
      'text/csv',
      statementFile(t, entries, uncoveredIn(roster, monthRange(month))),
    );
    return 'shared' as const;
  }
  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread, layout.tall]}>
        <SectionTitle>{t('hours.statement', { month: longMonthName(t, month) })}</SectionTitle>
        {entries.length > 0 && <ShareButton label={t('hours.export')} share={share} />}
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
