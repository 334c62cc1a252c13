import { flightKey, goesElsewhere, type DutyDay, type Flight, type Job } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { hasStatus } from '@/lib/apiError';
import { request } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useRoster, type RosterState } from '@/stores/roster';
import { selectPendingOn } from '@/stores/rosterViews';

function findJob(state: RosterState, flightId: string) {
  const key = flightKey(flightId);
  const isFlight = (job: Job) => job.flightId !== null && flightKey(job.flightId) === key;
  const holdsFlight = (day: DutyDay) => day.jobs.some(isFlight);
  const approved = Object.values(state.months).flatMap((month) => month?.data.find(holdsFlight) ?? [])[0];
  const day =
    approved ?? state.changes?.data.flatMap((change) => [...change.after, ...change.before]).find(holdsFlight);
  const legs = day?.jobs.filter(isFlight) ?? [];
  return {
    day,
    job: legs.find(goesElsewhere) ?? legs[0],
    onRoster: approved !== undefined,
    isRosterKnown: state.changes !== undefined,
    pendingChangeId: day && selectPendingOn(state, day.date)?.id,
  };
}

function findRecord(state: RosterState, id: string) {
  const records = state.flights?.data.filter((flight) => flightKey(flight.id) === flightKey(id)) ?? [];
  return records.find((flight) => flight.id === id) ?? records[0];
}

/** The flight's record where there is one, and what the roster itself knows of it. */
export function useFlight(id: string) {
  const kept = useRoster((state) => findRecord(state, id));
  const revision = useRoster((state) => state.flights?.etag);
  const query = useQuery(
    {
      queryKey: ['flight', id, revision],
      queryFn: () => request<Flight>(`/flights/${encodeURIComponent(id)}`),
      enabled: !kept,
    },
    queryClient,
  );
  const hasNoRecord = hasStatus(query.error, 404);
  return {
    ...useRoster(useShallow((state) => findJob(state, id))),
    flight: kept ?? query.data,
    hasNoRecord,
    error: hasNoRecord ? null : query.error,
    retry: () => void query.refetch(),
  };
}
