import { readClock } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { fullDate } from '@/lib/format';
import { cityName } from '@/lib/placeText';
import { selectContext, selectOwnClock } from '@/lib/rosterViews';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from './useRoster';

/** A deadline belongs to no airport, so LCL gives it on the clock of where the person will then be. */
export function useDeadlineText() {
  const { t } = useTranslation();
  const roster = useRoster();
  const mode = useZoneMode();
  return (utc: string) => {
    const clock = selectOwnClock(roster, Date.parse(utc));
    const { date, time } = readClock(clock, mode);
    const city = clock.airport && cityName(t, clock.airport, selectContext(roster));
    const zone = mode !== 'LCL' ? mode : city ? t('time.localAt', { airport: city }) : 'JST';
    return t('time.dateAndTime', { date: fullDate(t, date), time, zone });
  };
}
