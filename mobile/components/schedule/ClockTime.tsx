import { readClock, shiftMarker, type Moment, type ZoneMode } from '@crewsched/core';
import { Text } from '@/components/ui';

interface Props {
  moment: Moment;
  mode: ZoneMode;
  date: string;
  /** Whose clock it is, after the marker. */
  clock?: string | null;
}

/** HH:MM and its day marker, as a span. The no-break space keeps the marker with its time. */
export function ClockTime({ moment, mode, date, clock }: Props) {
  const { time, dayShift } = readClock(moment, mode, date);
  return (
    <>
      {time}
      {dayShift !== 0 && <Text kind="marker">{`\u00a0${shiftMarker(dayShift)}`}</Text>}
      {clock ? <Text kind="code" tone="muted">{` ${clock}`}</Text> : null}
    </>
  );
}
