import { isDisrupted, readClock, type FlightNews, type Moment } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { ageLabel, newsFacts, newsTone, whatStandsLabel } from '@/lib/newsText';
import { selectContext } from '@/lib/rosterViews';
import { timePhrase } from '@/lib/stepText';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import type { Ends } from './ends';
import type { ShownLeg } from './findLeg';
import { FlightNote } from './FlightNote';

export function StatusNote({ news, leg, scheduled }: { news: FlightNews; leg: ShownLeg | undefined; scheduled: Ends }) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const now = useNow();
  const { date } = readClock(scheduled.departure, mode);
  const timeText = (moment: Moment) => timePhrase(t, moment, { mode, date });
  const [title = ''] = newsFacts(t, news, timeText, selectContext(useRoster()));
  const stands = leg && whatStandsLabel(t, news, { day: leg.day, isPending: Boolean(leg.pending) }, now, timeText);
  return (
    <FlightNote
      testID="flight-status"
      tone={newsTone(news)}
      icon={isDisrupted(news) ? 'warning' : 'flight'}
      title={title}
    >
      {stands ? <Text kind="strong">{stands}</Text> : null}
      <Text kind="small">{ageLabel(t, news, now)}</Text>
    </FlightNote>
  );
}
