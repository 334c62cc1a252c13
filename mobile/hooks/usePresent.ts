import { selectPresent, type Present } from '@/lib/rosterViews';
import { useClock } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from './useRoster';

/** Where the person is in the roster now. The component is redrawn only when what it picks alters, not each minute. */
export function usePresent<Picked>(pick: (present: Present) => Picked): Picked {
  const roster = useRoster();
  const mode = useZoneMode();
  return useClock(({ now }) => pick(selectPresent(roster, now, mode)));
}
