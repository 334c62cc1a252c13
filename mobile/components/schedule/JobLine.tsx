import {
  goesElsewhere,
  hoursAndMinutes,
  jobEnd,
  jobStart,
  minutesBetween,
  type DutyDay,
  type Job,
  type RosterContext,
  type ZoneMode,
} from '@crewsched/core';
import { Fragment, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Text, layout } from '@/components/ui';
import { remoteZone } from '@/lib/format';
import { stopsOf } from '@/lib/placeText';
import { spokenJob } from '@/lib/speech';
import { useZoneMode } from '@/stores/preferences';
import { size, space, textScale, themedStyles, typeScale } from '@/theme';
import { ClockTime } from './ClockTime';
import { CodeChip } from './CodeChip';
import { FlightLink } from './FlightLink';
import { NewsLine } from './NewsLine';

const ROOM_FOR_LENGTH = 375;

/** Between two clock times, 14:10 would read as a third. */
const lengthText = (minutes: number) => hoursAndMinutes(minutes).replace(':', 'h');

const useStyles = themedStyles((palette) => ({
  job: { paddingBottom: space.sm, gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  // The code's target is taller than the line of text that it stands on.
  code: { maxWidth: '40%', marginTop: Math.min(typeScale.strong.lineHeight * textScale - size.target, 0) / 2 },
  // The times run on under the code.
  times: { marginRight: -size.target - space.xs, paddingTop: space.hair },
  rule: { flex: 1, height: 1, backgroundColor: palette.line },
  arrival: { marginLeft: 'auto' },
}));

/** A code beside a time reads as that airport's clock, so on any other clock the codes go with the names. */
const remoteZoneOf = (job: Job, mode: ZoneMode) => remoteZone(jobStart(job), mode) ?? remoteZone(jobEnd(job), mode);

function StopCode({ job, airport }: { job: Job; airport: string }) {
  return remoteZoneOf(job, useZoneMode()) && <Text kind="code" tone="muted">{`\u00a0${airport}`}</Text>;
}

function JobTime({ job, date, isEnd = false }: { job: Job; date: string; isEnd?: boolean }) {
  const mode = useZoneMode();
  const moment = isEnd ? jobEnd(job) : jobStart(job);
  const clock = isEnd && !goesElsewhere(job) ? null : (remoteZoneOf(job, mode) ?? moment.airport);
  return <ClockTime moment={moment} mode={mode} date={date} clock={clock} isStruck={job.status?.cancelled} />;
}

interface Props {
  job: Job;
  day: DutyDay;
  context: RosterContext;
  style: StyleProp<ViewStyle>;
}

export function JobLine({ job, day, context, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spokenMode = useDeferredValue(useZoneMode());
  const hasRoomForLength = useWindowDimensions().width >= ROOM_FOR_LENGTH * textScale;
  return (
    <View style={[styles.job, style]}>
      <View style={styles.top}>
        <FlightLink job={job} label={spokenJob(t, job, spokenMode, day.date)} style={layout.fill}>
          <Text kind="strong">
            {job.flightNo && `${job.flightNo} `}
            {stopsOf(t, job, context).map(({ airport, name }, index) => (
              <Fragment key={index}>
                {index > 0 ? ` → ${name}` : name}
                {name !== airport && <StopCode job={job} airport={airport} />}
              </Fragment>
            ))}
            {job.deadhead && <Text kind="inherit" tone="info">{` · ${t('duty.deadhead')}`}</Text>}
          </Text>
          {job.place !== null && <Text kind="small">{job.place}</Text>}
          <View style={[layout.wrap, styles.times]}>
            <Text kind="heading">
              <JobTime job={job} date={day.date} />
            </Text>
            <View style={styles.rule} />
            {hasRoomForLength && (
              <>
                <Text kind="code" tone="muted">
                  {lengthText(minutesBetween(job.startUtc, job.endUtc))}
                </Text>
                <View style={styles.rule} />
              </>
            )}
            <Text kind="heading" style={styles.arrival}>
              <JobTime job={job} date={day.date} isEnd />
            </Text>
          </View>
        </FlightLink>
        <CodeChip kind="JOB" code={job.jobCode} style={styles.code} />
      </View>
      {job.status && <NewsLine job={job} day={day} context={context} />}
    </View>
  );
}
