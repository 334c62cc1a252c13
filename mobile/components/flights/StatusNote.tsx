import { boundsOf, isDisrupted, readClock, type FlightNews, type Moment } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { ageLabel, callsStandLabel, newsFacts, newsTone } from '@/lib/newsText';
import { selectContext } from '@/lib/rosterViews';
import { timePhrase } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import type { Ends } from './ends';
import type { ShownLeg } from './findLeg';
import { FlightNote } from './FlightNote';

/** What the news means for the person, which is that nothing is called off. */
function advice(t: TFunction, news: FlightNews, leg: ShownLeg, now: number, timeText: (moment: Moment) => string) {
  const duty = boundsOf(leg.day);
  if (!duty || duty.endMs <= now || !isDisrupted(news)) return [];
  // To say that the approved report stands would contradict what staff now ask.
  if (leg.pending) return [t('news.movesNothing')];
  const calls = callsStandLabel(t, leg.day, now, timeText);
  const isOffPlan = news.state === 'cancelled' || news.state === 'diverted';
  const dutyStands = isOffPlan || (!calls && duty.startMs > now) ? t('flight.dutyStands') : undefined;
  return [calls, dutyStands].filter((line) => line !== undefined);
}

export function StatusNote({ news, leg, scheduled }: { news: FlightNews; leg: ShownLeg | undefined; scheduled: Ends }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const now = useNow();
  const { date } = readClock(scheduled.departure, mode);
  const timeText = (moment: Moment) => timePhrase(t, moment, { mode, date });
  const [title = ''] = newsFacts(t, news, timeText, selectContext(useRoster()));
  return (
    <FlightNote
      testID="flight-status"
      tone={newsTone(news)}
      icon={isDisrupted(news) ? 'warning' : 'flight'}
      title={title}
    >
      {leg &&
        advice(t, news, leg, now, timeText).map((line) => (
          <Text key={line} kind="strong">
            {line}
          </Text>
        ))}
      <Text kind="small">{ageLabel(t, news, now)}</Text>
    </FlightNote>
  );
}
