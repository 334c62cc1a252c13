import type { ScheduleChange } from '@crewsched/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { rangeLabel } from '@/lib/format';
import { plainSentence } from '@/lib/impactText';
import { useToday } from '@/stores/clock';
import { space } from '@/theme';
import { ChangeStanding } from './ChangeStanding';
import { useReview } from './useChange';

const styles = StyleSheet.create({ card: { marginBottom: space.md } });

export function ChangeCard({ change }: { change: ScheduleChange }) {
  const { t } = useTranslation();
  const { id, fromDate, toDate } = change;
  const { summary, reader } = useReview(change);
  const headline = plainSentence(t, summary.lead, reader);
  const more = summary.lines.length;
  return (
    <Card testID={`change-${id}`} onPress={() => router.push(routes.change(id))} style={styles.card}>
      <View style={[layout.row, layout.spread]}>
        <Text kind="subheading">{rangeLabel(t, fromDate, toDate, useToday())}</Text>
        <Icon name="forward" />
      </View>
      <Text>{more ? t('impact.andMore', { headline, value: more }) : headline}</Text>
      <ChangeStanding change={change} />
    </Card>
  );
}
