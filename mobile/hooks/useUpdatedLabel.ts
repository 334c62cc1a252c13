import { toInstant } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/hooks/useRoster';
import { useSyncedAt } from '@/hooks/useSync';
import { officeClock, officeTimeLabel } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

/** When the roster was last known to be current, with the date unless that was today. Undefined if part of it is missing. */
export function useUpdatedLabel(): string | undefined {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useZoneMode();
  const { me, codes, changes } = useRoster();
  const updatedAt = useSyncedAt();
  if (!updatedAt || !me || !codes || !changes) return undefined;
  const { date, time, zone } = officeClock(toInstant(updatedAt), mode);
  return date === officeClock(toInstant(now), mode).date
    ? `${time} ${zone}`
    : officeTimeLabel(t, toInstant(updatedAt), mode);
}
