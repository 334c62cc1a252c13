import { stepsOf, type DayStepKind, type DutyDay, type RosterContext, type Step } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { remoteZone } from '@/lib/format';
import { useZoneMode } from '@/stores/preferences';
import { space, themedStyles } from '@/theme';
import { ClockTime } from './ClockTime';
import { JobLine } from './JobLine';

const useStyles = themedStyles((palette) => ({
  line: { paddingBottom: space.sm },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));

/** A job has a line to itself. The times between jobs share one. */
function inLines(steps: Step[]): [Step, ...Step[]][] {
  const lines: [Step, ...Step[]][] = [];
  for (const step of steps.filter(({ kind }) => kind !== 'jobEnd')) {
    const last = lines.at(-1);
    if (last && !last[0].job && !step.job) last.push(step);
    else lines.push([step]);
  }
  return lines;
}

function StepTime({ step, date }: { step: Step; date: string }) {
  const mode = useZoneMode();
  return <ClockTime moment={step} mode={mode} date={date} clock={remoteZone(step, mode)} />;
}

interface Props {
  day: DutyDay;
  context: RosterContext;
  /** What comes after the duty. It shares the release's line where there is room. */
  afterwards?: string;
}

/** In order of time, so that whatever comes first is read first. */
export function DutySteps({ day, context, afterwards }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines: Step[][] = inLines(stepsOf(day));
  const endsWithRelease = lines.at(-1)?.[0]?.kind === 'release';
  return (afterwards && !endsWithRelease ? [...lines, []] : lines).map((steps, index, all) => {
    const job = steps[0]?.job;
    const rule = index > 0 && !job !== !all[index - 1]?.[0]?.job && styles.ruled;
    if (job) return <JobLine key={index} job={job} day={day} context={context} style={rule} />;
    return (
      <View key={index} style={[layout.wrap, layout.spread, layout.baseline, styles.line, rule]}>
        {steps.map((step) => (
          <Text key={step.kind} kind={step.kind === 'release' && day.jobs.length > 0 ? 'subheading' : 'heading'}>
            <Text kind="small" tone="muted">{`${t(`duty.name.${step.kind as DayStepKind}`)} `}</Text>
            <StepTime step={step} date={day.date} />
          </Text>
        ))}
        {afterwards && index === all.length - 1 ? (
          <Text kind="small" tone="muted">
            {afterwards}
          </Text>
        ) : null}
      </View>
    );
  });
}
