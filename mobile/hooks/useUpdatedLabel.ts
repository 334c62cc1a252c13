import { toInstant } from '@crewsched/core';
import { officeClock, officeTimeLabel } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from '@/stores/roster';

/** When the roster was last known to be current, with the date unless that was today. Undefined if part of it is missing. */
export function useUpdatedLabel(): string | undefined {
  const [now, mode] = [useNow(), useZoneMode()];
  const updatedAt = useRoster(({ me, codes, changes, updatedAt }) => me && codes && changes && updatedAt);
  if (!updatedAt) return undefined;
  const { date, time, zone } = officeClock(toInstant(updatedAt), mode);
  return date === officeClock(toInstant(now), mode).date
    ? `${time} ${zone}`
    : officeTimeLabel(toInstant(updatedAt), mode);
}
