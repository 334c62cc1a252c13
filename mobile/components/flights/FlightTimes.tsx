import { minutesBetween, readClock, type Moment } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClockTime } from '@/components/schedule/ClockTime';
import { Icon, Text, layout } from '@/components/ui';
import { durationLabel, fullDate, zoneLabel } from '@/lib/format';
import { spokenTime } from '@/lib/speech';
import { useZoneMode } from '@/stores/preferences';

const styles = StyleSheet.create({
  departure: { flexShrink: 1 },
  arrival: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
  between: { alignItems: 'center', flexGrow: 1 },
});

interface Props {
  departure: Moment;
  arrival: Moment;
  dutyDate: string;
}

export function FlightTimes({ dutyDate, ...moments }: Props) {
  const { t } = useTranslation();
  const mode = useZoneMode();
  const end = (which: 'departure' | 'arrival') => (
    <View
      accessible
      role="group"
      testID={which}
      aria-label={`${t(`flight.${which}`)} ${moments[which].airport} ${spokenTime(t, moments[which], mode, dutyDate)}`}
      style={styles[which]}
    >
      <Text kind="title">{moments[which].airport}</Text>
      <Text kind="heading">
        <ClockTime moment={moments[which]} mode={mode} date={dutyDate} />
      </Text>
      <Text kind="small" tone="muted">
        {fullDate(t, readClock(moments[which], mode).date)}
      </Text>
      <Text kind="small" tone="muted">
        {zoneLabel(t, moments[which], mode)}
      </Text>
    </View>
  );
  return (
    <View style={layout.wrap}>
      {end('departure')}
      <View style={styles.between}>
        <Icon name="flight" tone="accent" />
        <Text kind="tag" tone="muted">
          {durationLabel(t, minutesBetween(moments.departure.utc, moments.arrival.utc))}
        </Text>
      </View>
      {end('arrival')}
    </View>
  );
}
