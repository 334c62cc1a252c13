import { SIDES, glanceAt, toInstant, type Glance, type Side } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, layout } from '@/components/ui';
import { idleStay } from '@/lib/dateText';
import { fullDate, joinFacts, waitLabel } from '@/lib/format';
import { stayLabel } from '@/lib/placeText';
import { asSentences, spokenTime } from '@/lib/speech';
import { jobName } from '@/lib/stepText';
import { space } from '@/theme';
import { Axis, Bar } from './bars';
import type { DateProps } from './DutyPairs';
import { TitleRow, type Fold } from './TitleRow';

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });

/** What a side with no duty of its own is instead: "OFF", "Stay in London" or "No duty". */
function idleLabel(t: TFunction, { day: { duties, facts }, context }: DateProps, side: Side) {
  if (facts[side]?.duties) return undefined;
  const stay = idleStay(facts[side]);
  const codes = duties.map((duty) => duty[side]?.dutyCode);
  return (
    joinFacts([...codes, stay && stayLabel(t, stay, context)]) ||
    (facts[side]?.carriedOver ? undefined : t('blank.ready'))
  );
}

function spokenBar(t: TFunction, props: DateProps, { axis, ...bars }: Glance, side: Side) {
  const timeAt = (epochMs: number) =>
    axis && spokenTime(t, { ...axis.clock, utc: toInstant(epochMs) }, props.mode, props.day.date);
  const { duties, blocks } = bars[side];
  const spans = duties.map(({ fromMs, untilMs }) =>
    t('compare.span', { from: timeAt(fromMs), until: timeAt(untilMs) }),
  );
  const jobs = [...blocks]
    .sort((a, b) => a.fromMs - b.fromMs)
    .map(({ job, verdict }) =>
      joinFacts([jobName(job), job.deadhead && t('duty.deadhead'), verdict !== 'same' && t(`compare.${verdict}`)], ' '),
    );
  const what = joinFacts([...spans, ...jobs, idleLabel(t, props, side)], t('common.comma'));
  return t('compare.bar', { side: t(`compare.${side}`), what });
}

/** A date's heading, over its before and after as two bars on one time axis. */
export function DayGlance({ fold, ...props }: DateProps & { fold?: Fold }) {
  const { t } = useTranslation();
  const { day, mode, context } = props;
  const glance = glanceAt(day, mode, context);
  const { axis, rest } = glance;
  return (
    <Card style={styles.card}>
      <TitleRow fold={fold}>
        <Text kind="subheading" role="heading" aria-level={2}>
          {fullDate(t, day.date)}
        </Text>
        {rest && !fold && (
          <Text kind="small" tone="muted">
            {t('compare.rest', { before: waitLabel(t, rest.before), after: waitLabel(t, rest.after) })}
          </Text>
        )}
      </TitleRow>
      {day.differs && (
        <View
          testID={`glance-${day.date}`}
          accessible
          role="img"
          aria-label={asSentences(
            t,
            SIDES.map((side) => spokenBar(t, props, glance, side)),
          )}
        >
          <View aria-hidden style={layout.tightStack}>
            {SIDES.map((side) => (
              <Bar key={side} side={side} bar={glance[side]} axis={axis} idleLabel={idleLabel(t, props, side)} />
            ))}
            {axis && <Axis axis={axis} mode={mode} />}
          </View>
        </View>
      )}
    </Card>
  );
}
