import { hoursAndMinutes, type TimeEntry } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { dayLabel, joinFacts, routeLabel } from '@/lib/format';
import { jobName } from '@/lib/stepText';
import { size, space, textScale, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  duty: { paddingTop: space.md, marginTop: space.xs, borderTopWidth: 1, borderColor: palette.line },
  length: { marginLeft: 'auto', flexShrink: 1 },
  figure: { minWidth: size.target * textScale, flexShrink: 0, textAlign: 'right' },
}));

export function StatementLine({ entry: { category, basis, minutes, day, job } }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const length = hoursAndMinutes(minutes);
  // A duty's time stands apart from the column of its parts, which it includes.
  if (category === 'DUTY') {
    return (
      <View accessible testID="entry-DUTY" style={[layout.wrap, styles.duty]}>
        <Text kind="smallStrong">{dayLabel(t, day.date)}</Text>
        <Text kind="small" tone="muted">
          {joinFacts([day.dutyCode, t(basis === 'actual' ? 'hours.dutyToArrival' : 'hours.duty', { length })])}
        </Text>
      </View>
    );
  }
  const tone = category === 'FLIGHT' && basis !== 'cancelled' ? undefined : 'muted';
  return (
    <View accessible testID={`entry-${category}`} style={layout.wrap}>
      <Text tone={tone}>{job ? `${jobName(job)} ${routeLabel(job)}` : day.dutyCode}</Text>
      <View style={[layout.row, styles.length]}>
        <Text kind="label" tone={basis === 'actual' ? 'accent' : 'muted'}>
          {joinFacts([
            category !== 'FLIGHT' && t(`hours.category.${category}`),
            category !== 'STANDBY' && t(`hours.basis.${basis}`),
          ])}
        </Text>
        <Text kind="strong" tone={tone} style={[layout.figures, styles.figure]}>
          {length}
        </Text>
      </View>
    </View>
  );
}
