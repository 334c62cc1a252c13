import { readClock, shiftMarker, type Moment, type ZoneMode } from '@crewsched/core';
import { Text } from '@/components/ui';

/** HH:MM and its day marker, as a span. The no-break space keeps the marker with its time. */
export function ClockTime({ moment, mode, date }: { moment: Moment; mode: ZoneMode; date: string }) {
  const { time, dayShift } = readClock(moment, mode, date);
  return (
    <>
      {time}
      {dayShift !== 0 && (
        <Text kind="inherit" tone="accent">
          {`\u00a0${shiftMarker(dayShift)}`}
        </Text>
      )}
    </>
  );
}
