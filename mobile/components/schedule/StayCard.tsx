import {
  isAbroad,
  minutesBetween,
  readClock,
  type Moment,
  type RosterContext,
  type Stay,
  type Step,
} from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, layout } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { useRoster } from '@/hooks/useRoster';
import { dayLabel, minutesUntil, waitLabel } from '@/lib/format';
import { stayLabel } from '@/lib/placeText';
import { selectPendingOn } from '@/lib/rosterViews';
import { stepPhrase } from '@/lib/stepText';
import { useIsClockInDoubt, useNow } from '@/stores/clock';
import { corner, space, themedStyles } from '@/theme';
import { Hotel } from './Hotel';

const useStyles = themedStyles((palette) => ({
  card: { paddingVertical: space.md, gap: space.xs },
  track: { flex: 1, borderRadius: corner.pill, backgroundColor: palette.muted.tint },
  spent: { height: space.sm, borderRadius: corner.pill, backgroundColor: palette.fill.tint },
}));

function TimeLeft({ from, until }: { from: Step; until: Step }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  if (useIsClockInDoubt() || now >= until.epochMs) return null;
  const share = (now - from.epochMs) / (until.epochMs - from.epochMs);
  return (
    <View style={layout.row}>
      <View style={styles.track}>
        <View style={[styles.spent, { width: `${share * 100}%` }]} />
      </View>
      <Text kind="tag" tone="accent">
        {t('stay.left', { length: waitLabel(t, minutesUntil(until.utc, now)) })}
      </Text>
    </View>
  );
}

/** It is lived on the clock of the place, so its times are local in every zone mode, and say so. */
export function StayCard({ stay, context }: { stay: Stay; context: RosterContext }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, date, stay: lodging } = stay.arrival.day;
  const isUnderWay = usePresent((present) => present.stay?.arrival.day.id === id);
  const roster = useRoster();
  const isPending = [stay.arrival, stay.onward].some((duty) => duty && selectPendingOn(roster, duty.day.date));
  const from = stay.arrival.end;
  const until = stay.freeUntil;
  const freeMin = until ? minutesBetween(from.utc, until.utc) : 0;
  const zone = ` ${isAbroad(from, context) ? t('time.local') : 'JST'}`;
  function localTime(moment: Moment) {
    const local = readClock(moment, 'LCL');
    return t('time.dayAndTime', { day: dayLabel(t, local.date), time: local.time });
  }
  return (
    <Card testID={`stay-${date}`} style={styles.card}>
      <View style={[layout.wrap, layout.spread, layout.baseline]}>
        <Text kind="subheading" role="heading" aria-level={3}>
          {stayLabel(t, stay, context)}
          <Text kind="code" tone="muted">{` ${stay.airport}`}</Text>
        </Text>
        {freeMin > 0 && (
          <Text kind="heading">
            {waitLabel(t, freeMin)}
            <Text kind="label" tone="accent">{` ${t('stay.free')}`}</Text>
          </Text>
        )}
      </View>
      <View accessible style={layout.phrases}>
        <Text kind="small" tone="muted">
          {t(until ? 'stay.fromTo' : 'stay.from', { from: localTime(from) })}
          {!until && `${zone}\n${t('stay.openEnded')}`}
        </Text>
        {until && (
          <Text kind="small" tone="muted">
            <Text kind="smallStrong">{stepPhrase(t, until, localTime(until))}</Text>
            {zone}
          </Text>
        )}
      </View>
      {isPending ? (
        <Text kind="smallStrong" tone="warning">
          {t('stay.pending')}
        </Text>
      ) : (
        isUnderWay && until && <TimeLeft from={from} until={until} />
      )}
      {lodging && <Hotel lodging={lodging} />}
    </Card>
  );
}
