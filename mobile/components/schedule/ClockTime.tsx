import { readClock, shiftMarker, type Moment, type ZoneMode } from '@crewsched/core';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';

// Through the smaller text as well, the line would be drawn as an underline.
const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

interface Props {
  moment: Moment;
  mode: ZoneMode;
  date: string;
  /** Whose clock it is, after the marker. */
  clock?: string | null;
  isStruck?: boolean;
}

/** HH:MM and its day marker, as a span. The no-break space keeps the marker with its time. */
export function ClockTime({ moment, mode, date, clock, isStruck }: Props) {
  const { time, dayShift } = readClock(moment, mode, date);
  return (
    <>
      {isStruck ? (
        <Text kind="inherit" style={styles.struck}>
          {time}
        </Text>
      ) : (
        time
      )}
      {dayShift !== 0 && <Text kind="marker">{`\u00a0${shiftMarker(dayShift)}`}</Text>}
      {clock ? <Text kind="code" tone="muted">{` ${clock}`}</Text> : null}
    </>
  );
}
