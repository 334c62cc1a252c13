import {
  SIDES,
  jobEnd,
  jobStart,
  type DutyComparison,
  type Job,
  type JobField,
  type JobRow,
  type Moment,
  type Side,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { CodeChip } from '@/components/schedule/CodeChip';
import { FlightLink } from '@/components/schedule/FlightLink';
import { Text, layout } from '@/components/ui';
import { fullDate, markedTime, offsetLabel, zonesOfJob } from '@/lib/format';
import { asSentences, spokenJob } from '@/lib/speech';
import { unbroken } from '@/lib/unbroken';
import { space, textScale } from '@/theme';
import { Cell, Pair, Value, marks, toneOf } from './cells';
import { isForeignClock } from './fieldText';

/** Of "10:00 – 11:35" in small text of the usual size. */
const TIMES_WIDTH = 80;

/** A narrower screen has no room for large times beside the job's code. */
const LARGE_TIMES_FROM = 375;

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.hair,
    marginHorizontal: -space.xs,
  },
  // With large text the job no longer fits beside its code, and moves below it.
  job: {
    justifyContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: TIMES_WIDTH * textScale,
  },
  roomy: { columnGap: space.xs + space.hair },
  title: { columnGap: space.hair, paddingRight: space.xs },
  times: { letterSpacing: -0.3 },
});

/** These are marked where they stand in every cell. */
type StandingField = 'jobCode' | 'flightNo' | 'depAirport' | 'arrAirport' | 'startUtc' | 'endUtc';

/** Every other field has a line when it differs, unless something else on the row accounts for it. */
function extraLines(t: TFunction, job: Job, side: Side, differing: JobField[]): string[] {
  const isSame = (field: JobField) => !differing.includes(field);
  const lines: Partial<Record<JobField, string | false>> = {
    aircraftType: t('flight.aircraft', { value: job.aircraftType ?? t('compare.none') }),
    deadhead: t(job.deadhead ? 'duty.deadhead' : 'compare.operating'),
    place: job.place ?? t('compare.noVenue'),
    flightId: isSame('flightNo') && t(`compare.flightDetails.${side}`),
    depTz: isSame('depAirport') && `${job.depAirport} ${offsetLabel(job.startOffsetMin)}`,
    arrTz: isSame('arrAirport') && `${job.arrAirport} ${offsetLabel(job.endOffsetMin)}`,
  } satisfies Record<Exclude<JobField, StandingField>, string | false>;
  return [...new Set(differing.flatMap((field) => lines[field] || []))];
}

interface SideProps {
  changeId: string;
  row: JobRow;
  duty: DutyComparison;
  side: Side;
  date: string;
  mode: ZoneMode;
}

function JobSide({ changeId, row, duty, side, date, mode }: SideProps) {
  const { t } = useTranslation();
  const hasLargeTimes = useWindowDimensions().width >= LARGE_TIMES_FROM * textScale;
  const item = row[side];
  if (!item) return <Cell />;
  const { job } = item;
  const tone = toneOf(row.kind, side);
  const differs = (field: JobField) => row.fields.includes(field);
  const value = (field: JobField, text: string) => (
    <Value side={side} differs={differs(field)}>
      {text}
    </Value>
  );
  const time = (moment: Moment) => unbroken(markedTime(moment, mode, item.date));
  const isElsewhere = item.day !== duty[side];
  const otherPlace = item.date === date ? t('compare.otherDuty') : fullDate(t, item.date);
  const verdict = isElsewhere
    ? t(side === 'after' ? 'compare.movedTo' : 'compare.movedFrom', { date: otherPlace })
    : (row.kind === 'removed' || row.kind === 'added' || (row.kind === 'changed' && side === 'after')) &&
      t(`compare.${row.kind}`);
  const gone = row.kind === 'removed' && marks.before;
  const ink = gone ? tone : row.kind === 'same' ? 'muted' : 'plain';
  const extras = extraLines(t, job, side, row.fields);
  const label = asSentences(t, [t(`compare.${side}`), verdict, spokenJob(t, job, mode, item.date), ...extras]);
  const hasNumber = job.flightNo !== null || differs('flightNo');
  const route = (
    <Text kind="small" tone={ink} style={gone}>
      {value('depAirport', job.depAirport)}
      {(job.arrAirport !== job.depAirport || differs('arrAirport')) && (
        <>
          {'\u00a0→ '}
          {value('arrAirport', job.arrAirport)}
        </>
      )}
    </Text>
  );
  return (
    <Cell tone={isElsewhere ? undefined : tone}>
      <View style={[styles.columns, hasLargeTimes && styles.roomy]}>
        <CodeChip kind="JOB" code={job.jobCode} textStyle={differs('jobCode') ? marks[side] : undefined} />
        <FlightLink job={job} from={{ changeId, side }} label={label} style={[layout.tall, styles.job]}>
          <View style={[layout.wrap, layout.spread, styles.title]}>
            {hasNumber ? (
              <Text kind="smallStrong" tone={ink} style={gone}>
                {value('flightNo', job.flightNo ?? t('compare.none'))}
              </Text>
            ) : (
              route
            )}
            {verdict ? (
              <Text kind="tiny" tone={tone}>
                {verdict}
              </Text>
            ) : null}
          </View>
          {hasNumber && route}
          <Text kind={hasLargeTimes ? 'subheading' : 'smallStrong'} tone={ink} style={[styles.times, gone]}>
            {value('startUtc', time(jobStart(job)))} – {value('endUtc', time(jobEnd(job)))}
          </Text>
          {[jobStart(job), jobEnd(job)].some((moment) => isForeignClock(moment, mode)) && (
            <Text kind="tiny" tone="muted">
              {unbroken(zonesOfJob(t, job))}
            </Text>
          )}
          {job.place !== null && !differs('place') && (
            <Text kind="small" tone={ink} style={gone}>
              {job.place}
            </Text>
          )}
          {job.deadhead && !differs('deadhead') && <Text kind="small">{t('duty.deadhead')}</Text>}
          {extras.map((line) => (
            <Text key={line} kind="small">
              <Value side={side} differs>
                {line}
              </Value>
            </Text>
          ))}
        </FlightLink>
      </View>
    </Cell>
  );
}

export function JobPair(props: Omit<SideProps, 'side'>) {
  return (
    <Pair testID={`job-${props.row.kind}`}>
      {SIDES.map((side) => (
        <JobSide key={side} side={side} {...props} />
      ))}
    </Pair>
  );
}
