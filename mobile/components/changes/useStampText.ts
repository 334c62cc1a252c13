import { isAbroad, readClock, toInstant } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/hooks/useRoster';
import { joinFacts, shortDate, zoneLabel } from '@/lib/format';
import { selectContext, selectOwnClock } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

/** When something was sent, read or settled: "14:40 JST", with its date unless that is today. LCL is where the person was. */
export function useStampText() {
  const { t } = useTranslation();
  const roster = useRoster();
  const chosen = useZoneMode();
  const now = useNow();
  return (utc: string) => {
    const clock = selectOwnClock(roster, Date.parse(utc));
    const mode = chosen === 'LCL' && !isAbroad(clock, selectContext(roster)) ? 'JST' : chosen;
    const { date, time } = readClock(clock, mode);
    const today = readClock({ ...clock, utc: toInstant(now) }, mode).date;
    return joinFacts([date !== today && shortDate(t, date), time, zoneLabel(t, clock, mode)], ' ');
  };
}
