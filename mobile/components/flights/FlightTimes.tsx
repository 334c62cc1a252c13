import { minutesBetween, readClock, type FlightNews, type LiveTime, type Moment } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { ClockTime } from '@/components/schedule/ClockTime';
import { Spotlight, Text, layout } from '@/components/ui';
import { useRoster } from '@/hooks/useRoster';
import { durationLabel, fullDate, joinFacts } from '@/lib/format';
import { latenessLabel } from '@/lib/newsText';
import { airportWithCity, stopsOf } from '@/lib/placeText';
import { selectContext } from '@/lib/rosterViews';
import { asSentences, spokenTime } from '@/lib/speech';
import { useZoneMode } from '@/stores/preferences';
import { manualTextScale, space, themedStyles, type ToneName } from '@/theme';
import { END_NAMES, type Ends } from './ends';
import type { ShownLeg } from './findLeg';

/** The screen that two times with day markers need side by side, at the normal text size. */
const WIDTH_FOR_TWO = { title: 320, hero: 360 };

/** Any larger, and one such time would break in two on the narrowest screen. */
const TIME_SCALE = 1.75;

const useStyles = themedStyles((palette) => ({
  pair: { flexDirection: 'row', gap: space.sm },
  departure: { flex: 1 },
  arrival: { flex: 1, alignItems: 'flex-end' },
  toRight: { textAlign: 'right' },
  // Takes up a long name's second line in the other column, so that the two times stay level.
  place: { flexGrow: 1 },
  hairline: { flexGrow: 1, height: 1, backgroundColor: palette.outline },
  struck: { textDecorationLine: 'line-through' },
}));

function useFitsTwo(kind: keyof typeof WIDTH_FOR_TWO) {
  const { width, fontScale } = useWindowDimensions();
  return width >= WIDTH_FOR_TWO[kind] * fontScale * manualTextScale;
}

interface EndProps {
  testID: string;
  end: keyof Ends;
  label: string;
  /** Absent where the place is that of the time above. */
  place?: string;
  moment: Moment;
  date: string;
  tone: ToneName;
  /** Strikes the time out. A screen reader hears these words for it. */
  voidedBy?: string;
  remark?: string;
}

function End({ testID, end, label, place, moment, date, tone, voidedBy, remark }: EndProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useZoneMode();
  const twoColumns = useFitsTwo('title');
  const timeKind = useFitsTwo('hero') || !twoColumns ? 'hero' : 'title';
  const aligned = twoColumns && end === 'arrival' && styles.toRight;
  const day = fullDate(t, readClock(moment, mode).date);
  // Half a card is too narrow for a date beside "local time".
  const dayAndZone = mode === 'LCL' ? `${day}\n${t('time.local')}` : joinFacts([day, mode]);
  const spoken = asSentences(t, [label, place, spokenTime(t, moment, mode, date), remark, voidedBy]);
  return (
    <View accessible role="group" testID={testID} aria-label={spoken} style={twoColumns && styles[end]}>
      <Text kind="label" tone="muted" style={aligned}>
        {label}
      </Text>
      {place ? (
        <Text kind="strong" style={[styles.place, aligned]}>
          {place}
          {place !== moment.airport && <Text kind="code" tone="muted">{` ${moment.airport}`}</Text>}
        </Text>
      ) : null}
      <Text
        kind={timeKind}
        maxScale={TIME_SCALE}
        tone={voidedBy ? 'muted' : tone}
        style={voidedBy ? styles.struck : undefined}
      >
        <ClockTime moment={moment} mode={mode} date={date} />
      </Text>
      <Text kind="small" tone="muted" style={aligned}>
        {dayAndZone}
      </Text>
      {remark ? (
        <Text kind="smallStrong" tone={tone} style={aligned}>
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

interface Props {
  ends: Ends;
  /** The duty's date, from which day markers count. */
  date: string;
  version?: ShownLeg['version'];
  news?: FlightNews;
}

const VERSION_TONES = { approved: 'accent', proposed: 'warning', former: 'muted' } as const;

function Times({ ends, date, version = 'approved', news }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = selectContext(useRoster());
  const twoColumns = useFitsTwo('title');
  const pair = twoColumns ? styles.pair : layout.stack;
  const route = { depAirport: ends.departure.airport ?? '', arrAirport: ends.arrival.airport ?? '' };
  const stops = stopsOf(t, route, context);
  const state = news?.state;
  const hasLiveTimes = Boolean(news?.departure ?? news?.arrival);

  function scheduled(end: keyof Ends) {
    const isMissed = end === 'arrival' && state === 'diverted';
    const voidedBy = state === 'cancelled' ? t('news.cancelled') : isMissed ? t('flight.diverted') : undefined;
    return (
      <End
        key={end}
        testID={end}
        end={end}
        label={t(hasLiveTimes ? `flight.scheduled.${end}` : `flight.${end}`)}
        place={stops.find(({ airport }) => airport === ends[end].airport)?.name}
        moment={ends[end]}
        date={date}
        tone={hasLiveTimes ? 'plain' : VERSION_TONES[version]}
        voidedBy={voidedBy}
      />
    );
  }

  function live(end: keyof Ends, time: LiveTime | undefined) {
    if (!time) return twoColumns && <View key={end} style={styles[end]} />;
    // An early departure can be missed, but an early arrival harms nobody.
    const isOffSchedule = end === 'departure' ? time.shiftMin !== 0 : time.shiftMin > 0;
    const elsewhere = time.airport !== ends[end].airport && time.airport;
    return (
      <End
        key={end}
        testID={`live-${end}`}
        end={end}
        label={t(`flight.${time.isActual ? 'actual' : 'estimated'}.${end}`)}
        moment={time}
        date={date}
        tone={elsewhere ? 'danger' : isOffSchedule ? 'warning' : 'accent'}
        remark={
          elsewhere
            ? t('flight.atAirport', { airport: airportWithCity(t, elsewhere, context) })
            : latenessLabel(t, time)
        }
      />
    );
  }

  return (
    <>
      <View style={pair}>{END_NAMES.map(scheduled)}</View>
      <View style={layout.row}>
        <View style={styles.hairline} />
        <Text kind="code" tone="muted">
          {durationLabel(t, minutesBetween(ends.departure.utc, ends.arrival.utc))}
        </Text>
        <View style={styles.hairline} />
      </View>
      {news && hasLiveTimes && <View style={pair}>{END_NAMES.map((end) => live(end, news[end]))}</View>}
    </>
  );
}

/** The times are a component of their own, so that they take the card's palette. */
export const FlightTimes = (props: Props) => (
  <Spotlight style={layout.stack}>
    <Times {...props} />
  </Spotlight>
);
