import { SIDES, travels, type DateComparison, type ScheduleChange } from '@crewsched/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { selectContext } from '@/lib/rosterViews';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';
import { Pair } from './cells';
import { leadInOf, rowsOf, type DateRow } from './dateRows';
import { DayGlance } from './DayGlance';
import { BlankCell, FieldsPair, HeadPair, StayPair } from './DutyPairs';
import { JobPair } from './JobPair';
import { isVoid } from './standing';

const styles = StyleSheet.create({
  day: { gap: space.xs, paddingBottom: space.lg },
  title: { flex: 1, paddingTop: space.xs, paddingHorizontal: space.sm },
  laterDuty: { marginTop: space.sm },
});

interface Props {
  change: ScheduleChange;
  day: DateComparison;
  /** Set where the unchanged rows above the first difference would push it off the screen. */
  leadIn?: 'folded' | 'open';
  onToggleLeadIn(): void;
}

export const DayPairs = memo(function DayPairs({ change, day, leadIn, onToggleLeadIn }: Props) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const context = selectContext(useRoster());
  const shared = { day, mode, context };
  const rows = rowsOf(day, context);
  const unchanged = leadInOf(rows);
  const fold = leadIn && {
    label: t(unchanged.jobs.every(travels) ? 'compare.unchangedLegs' : 'compare.unchangedJobs', {
      count: unchanged.jobs.length,
    }),
    isOpen: leadIn === 'open',
    onToggle: onToggleLeadIn,
  };

  function pairFor(row: DateRow, index: number) {
    switch (row.kind) {
      case 'head':
        return (
          <View key={index} style={index > 0 && styles.laterDuty}>
            <HeadPair row={row} {...shared} />
          </View>
        );
      case 'job':
        return <JobPair key={index} changeId={change.id} row={row.row} duty={row.duty} date={day.date} mode={mode} />;
      case 'fields':
        return <FieldsPair key={index} row={row} {...shared} />;
      case 'stay':
        return <StayPair key={index} row={row} {...shared} />;
    }
  }

  return (
    <View testID={`compare-${day.date}`} style={styles.day}>
      <DayGlance fold={fold} {...shared} />
      <Pair>
        {SIDES.map((side) => (
          <Text key={side} kind="label" tone="muted" style={styles.title}>
            {t(side === 'after' && isVoid(change) ? 'compare.voidAfter' : `compare.${side}`)}
          </Text>
        ))}
      </Pair>
      {rows.length === 0 && (
        <Pair>
          {SIDES.map((side) => (
            <BlankCell key={side} side={side} {...shared} />
          ))}
        </Pair>
      )}
      {rows.slice(leadIn === 'folded' ? unchanged.rows : 0).map(pairFor)}
    </View>
  );
});
