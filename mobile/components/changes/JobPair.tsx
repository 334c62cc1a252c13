import {
  SIDES,
  clockText,
  jobEnd,
  jobStart,
  readClock,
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
import { StyleSheet, View } from 'react-native';
import { CodeChip } from '@/components/schedule/CodeChip';
import { FlightLink } from '@/components/schedule/FlightLink';
import { Text, layout } from '@/components/ui';
import { fullDate, offsetLabel, zonesOfJob } from '@/lib/format';
import { asSentences, spokenJob } from '@/lib/speech';
import { space, textScale } from '@/theme';
import { Cell, Pair, Value, marks } from './cells';

const TONES = { same: 'muted', changed: 'warning', added: 'accent', removed: 'danger', moved: 'info' } as const;

/** Of "10:00 – 11:35" at the usual text size. */
const TIMES_WIDTH = 80;

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -space.xs },
  // With large text the job no longer fits beside its code, and moves below it.
  job: { justifyContent: 'center', flexGrow: 1, flexShrink: 1, flexBasis: TIMES_WIDTH * textScale },
  verdict: { marginRight: space.xs },
  times: { letterSpacing: -0.3 },
});

/** These are marked where they stand in every cell. */
type StandingField = 'jobCode' | 'flightNo' | 'depAirport' | 'arrAirport' | 'startUtc' | 'endUtc';

/** Every other field has a line when it differs, unless something else on the row accounts for it. */
function extraLines(t: TFunction, job: Job, side: Side, differing: JobField[]): string[] {
  const isSame = (field: JobField) => !differing.includes(field);
  const lines: Partial<Record<JobField, string | false>> = {
    aircraftType: t('compare.aircraft', { value: job.aircraftType ?? t('compare.none') }),
    deadhead: t(job.deadhead ? 'duty.deadhead' : 'compare.operating'),
    place: job.place ?? t('compare.noVenue'),
    flightId: isSame('flightNo') && t(`compare.flightDetails.${side}`),
    depTz: isSame('depAirport') && `${job.depAirport} ${offsetLabel(job.startOffsetMin)}`,
    arrTz: isSame('arrAirport') && `${job.arrAirport} ${offsetLabel(job.endOffsetMin)}`,
  } satisfies Record<Exclude<JobField, StandingField>, string | false>;
  return [...new Set(differing.flatMap((field) => lines[field] || []))];
}

interface SideProps {
  row: JobRow;
  duty: DutyComparison;
  side: Side;
  date: string;
  mode: ZoneMode;
}

function JobSide({ row, duty, side, date, mode }: SideProps) {
  const { t } = useTranslation();
  const item = row[side];
  if (!item) return <Cell />;
  const { job } = item;
  const tone = TONES[row.kind];
  const differs = (field: JobField) => row.fields.includes(field);
  const value = (field: JobField, text: string) => (
    <Value side={side} differs={differs(field)}>
      {text}
    </Value>
  );
  const time = (moment: Moment) => clockText(readClock(moment, mode, item.date)).replace(' ', '\u00a0');
  const isElsewhere = item.day !== duty[side];
  const otherPlace = item.date === date ? t('compare.otherDuty') : fullDate(t, item.date);
  const verdict = isElsewhere
    ? t(side === 'after' ? 'compare.movedTo' : 'compare.movedFrom', { date: otherPlace })
    : (row.kind === 'removed' || row.kind === 'added' || (row.kind === 'changed' && side === 'after')) &&
      t(`compare.${row.kind}`);
  const gone = row.kind === 'removed' && marks.before;
  const extras = extraLines(t, job, side, row.fields);
  const label = asSentences(t, [t(`compare.${side}`), verdict, spokenJob(t, job, mode, item.date), ...extras]);
  return (
    <Cell tone={isElsewhere ? undefined : tone}>
      <View style={styles.columns}>
        <CodeChip kind="JOB" code={job.jobCode} textStyle={differs('jobCode') ? marks[side] : undefined} />
        <FlightLink job={job} label={label} style={[layout.tall, styles.job]}>
          <View style={[layout.wrap, layout.spread]}>
            {(job.flightNo !== null || differs('flightNo')) && (
              <Text kind="smallStrong" style={gone}>
                {value('flightNo', job.flightNo ?? t('compare.none'))}
              </Text>
            )}
            {verdict ? (
              <Text kind="tiny" tone={tone} style={styles.verdict}>
                {verdict}
              </Text>
            ) : null}
          </View>
          <Text kind="small" style={gone}>
            {value('depAirport', job.depAirport)}
            {(job.arrAirport !== job.depAirport || differs('arrAirport')) && (
              <>
                {'\u00a0→ '}
                {value('arrAirport', job.arrAirport)}
              </>
            )}
          </Text>
          <Text kind="smallStrong" style={[styles.times, gone]}>
            {value('startUtc', time(jobStart(job)))} – {value('endUtc', time(jobEnd(job)))}
          </Text>
          {mode === 'LCL' && (
            <Text kind="tiny" tone="muted">
              {zonesOfJob(t, job)}
            </Text>
          )}
          {job.place !== null && !differs('place') && (
            <Text kind="small" style={gone}>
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
