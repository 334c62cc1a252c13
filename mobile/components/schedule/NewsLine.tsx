import {
  HOUR_MS,
  isDisrupted,
  isOffPlan,
  newsOf,
  type DutyDay,
  type Job,
  type Moment,
  type RosterContext,
} from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Facts, Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { cardTime } from '@/lib/format';
import { ageLabel, newsFacts, newsTone, whatStandsLabel } from '@/lib/newsText';
import { selectPendingOn } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { corner, space, useTints } from '@/theme';

/** By then the flight is over, whether or not the office has said so. */
const HISTORY_AFTER_MS = 6 * HOUR_MS;

const styles = StyleSheet.create({
  box: { borderRadius: corner.cell, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

interface Props {
  job: Job;
  day: DutyDay;
  context: RosterContext;
}

/** A flight's status, under its scheduled times. Only trouble gets a box. */
export function NewsLine({ job, day, context }: Props) {
  const { t } = useTranslation();
  const tints = useTints();
  const mode = useZoneMode();
  const now = useNow();
  const isPending = selectPendingOn(useRoster(), day.date) !== undefined;
  const news = newsOf(job);
  if (!news) return null;
  const timeText = (moment: Moment) => cardTime(moment, mode, day.date);
  const tone = newsTone(news);
  const times = [job.endUtc, news.departure?.utc, news.arrival?.utc];
  const isHistory = !isOffPlan(news) && times.every((utc) => !utc || now - Date.parse(utc) > HISTORY_AFTER_MS);
  const isFinal = isHistory && news.state === 'arrived';
  const stands = whatStandsLabel(t, news, { day, isPending }, now, timeText);
  return (
    <View accessible testID="flight-news" style={isDisrupted(news) && !isHistory && [styles.box, tints[tone]]}>
      <Facts
        facts={[...newsFacts(t, news, timeText, context), !isFinal && ageLabel(t, news, now)]}
        kind={isHistory ? 'small' : 'smallStrong'}
        tone={isHistory ? 'muted' : tone}
      />
      {stands ? <Text kind="smallStrong">{stands}</Text> : null}
    </View>
  );
}
