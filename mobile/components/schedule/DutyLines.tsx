import { stepsOf, type DutyDay, type Step, type ZoneMode } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { timeOnDate } from '@/lib/format';
import { stepLabel } from '@/lib/stepText';
import { space } from '@/theme';
import { JobLine } from './JobLine';

const styles = StyleSheet.create({ line: { paddingBottom: space.xs }, release: { marginLeft: 'auto' } });

/** In order of time, so that whatever comes first is read first. The release shares the report's line. */
export function DutyLines({ day, mode }: { day: DutyDay; mode: ZoneMode }) {
  const { t } = useTranslation();
  const steps = stepsOf(day);
  const release = steps.find(({ kind }) => kind === 'release');
  const label = (step: Step) => stepLabel(t, step, timeOnDate(t, step, mode, day.date));
  return steps.map((step, index) => {
    if (step.kind === 'jobEnd' || (step === release && day.reportUtc)) return null;
    if (step.job) return <JobLine key={index} job={step.job} date={day.date} mode={mode} />;
    return (
      <View key={index} style={[layout.wrap, styles.line]}>
        {step !== release && <Text kind="strong">{label(step)}</Text>}
        {release && step.kind !== 'pickup' && (
          <Text kind="small" tone="muted" style={styles.release}>
            {label(release)}
          </Text>
        )}
      </View>
    );
  });
}
