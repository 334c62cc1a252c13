import { readClock } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { fullDate, minutesUntil, waitLabel } from '@/lib/format';
import { cityName } from '@/lib/placeText';
import { selectContext, selectOwnClock } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from './useRoster';

/** A deadline belongs to no airport, so LCL gives it on the clock of where the person will then be. `left` goes once it has passed. */
export function useDeadlineText() {
  const { t } = useTranslation();
  const roster = useRoster();
  const mode = useZoneMode();
  const now = useNow();
  return (utc: string): { when: string; left?: string } => {
    const clock = selectOwnClock(roster, Date.parse(utc));
    const { date, time } = readClock(clock, mode);
    const city = clock.airport && cityName(t, clock.airport, selectContext(roster));
    const zone = mode !== 'LCL' ? mode : city ? t('time.localAt', { airport: city }) : 'JST';
    const minutes = minutesUntil(utc, now);
    return {
      when: t('time.dateAndTime', { date: fullDate(t, date), time, zone }),
      left: minutes > 0 ? waitLabel(t, minutes) : undefined,
    };
  };
}
