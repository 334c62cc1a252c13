import type { DutyFacts } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { waitLabel } from '@/lib/format';
import { themedStyles } from '@/theme';

type Rest = NonNullable<DutyFacts['restAfter']>;

const useStyles = themedStyles((palette) => ({ rule: { flex: 1, height: 1, backgroundColor: palette.line } }));

export const restText = (t: TFunction, { minutes, exact }: Rest) =>
  t(`duty.${minutes < 0 ? 'overlap' : exact ? 'rest' : 'betweenJobs'}`, { length: waitLabel(t, Math.abs(minutes)) });

/** Between two duties of one date, or two that overlap. */
export function RestLine({ rest }: { rest: Rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.row}>
      <View style={styles.rule} />
      <Text kind="tag" tone={rest.minutes < 0 ? 'danger' : 'muted'} style={layout.centered}>
        {restText(t, rest)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}
