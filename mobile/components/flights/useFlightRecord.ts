import { flightKey, inRange, keptFlightDates } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { hasStatus } from '@/lib/apiError';
import { flightQuery } from '@/services/queries/flights';
import { useToday } from '@/stores/clock';
import type { ShownLeg } from './findLeg';

/** The coming fortnight's records are on the phone. Others are fetched. */
export function useFlightRecord(id: string, leg: ShownLeg | undefined) {
  const today = useToday();
  const records = useRoster().flights?.filter((flight) => flightKey(flight.id) === flightKey(id)) ?? [];
  const kept = records.find((flight) => flight.id === id) ?? records[0];
  // Syncs follow a record only for as long as this holds.
  const isFollowed = leg !== undefined && leg.version !== 'former' && inRange(leg.day.date, keptFlightDates(today));
  const current = isFollowed ? kept : undefined;
  const { data, error, refetch } = useQuery({ ...flightQuery(useSession(), id), enabled: !current });
  return { flight: current ?? data ?? kept, isMissing: hasStatus(error, 404), error, retry: () => void refetch() };
}
