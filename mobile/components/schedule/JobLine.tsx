import { jobEnd, jobStart, type Job, type ZoneMode } from '@crewsched/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { routeLabel, zonesOfJob } from '@/lib/format';
import { spokenJob } from '@/lib/speech';
import { ClockTime } from './ClockTime';
import { CodeChip } from './CodeChip';
import { FlightLink } from './FlightLink';

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexBasis: '70%', flexShrink: 1 },
  times: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
  name: { flexShrink: 1 },
});

export function JobLine({ job, date, mode }: { job: Job; date: string; mode: ZoneMode }) {
  const { t } = useTranslation();
  const spokenMode = useDeferredValue(mode);
  return (
    <View style={layout.wrap}>
      <CodeChip kind="JOB" code={job.jobCode} />
      <FlightLink job={job} label={spokenJob(t, job, spokenMode, date)} style={[layout.wrap, layout.tall, styles.body]}>
        <View style={styles.name}>
          <Text kind="strong">{routeLabel(job)}</Text>
          {job.place !== null && <Text kind="small">{job.place}</Text>}
          {(job.flightNo !== null || job.deadhead) && (
            <Text kind="tag" tone="muted">
              {job.flightNo}
              {job.deadhead && (
                <Text kind="inherit" tone="info">{`${job.flightNo ? ' · ' : ''}${t('duty.deadhead')}`}</Text>
              )}
            </Text>
          )}
        </View>
        <View style={styles.times}>
          <Text style={layout.figures}>
            <ClockTime moment={jobStart(job)} mode={mode} date={date} />
            {' – '}
            <ClockTime moment={jobEnd(job)} mode={mode} date={date} />
          </Text>
          {mode === 'LCL' && (
            <Text kind="tag" tone="muted">
              {zonesOfJob(t, job)}
            </Text>
          )}
        </View>
      </FlightLink>
    </View>
  );
}
