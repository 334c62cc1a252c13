import type { DutyDay, Flight } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { hasStatus } from '@/lib/apiError';
import { request } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useRoster, type RosterState } from '@/stores/roster';
import { selectProposals } from '@/stores/rosterViews';

function findJob(state: RosterState, flightId: string) {
  const holdsFlight = (day: DutyDay) => day.jobs.some((job) => job.flightId === flightId);
  const approved = Object.values(state.months).flatMap((month) => month?.data.find(holdsFlight) ?? [])[0];
  const day =
    approved ?? state.changes?.data.flatMap((change) => [...change.after, ...change.before]).find(holdsFlight);
  const proposal = day && selectProposals(state).get(day.date);
  return {
    day,
    job: day?.jobs.find((job) => job.flightId === flightId),
    onRoster: approved !== undefined,
    isRosterKnown: state.changes !== undefined,
    pendingChangeId: proposal?.differs ? proposal.changeId : undefined,
  };
}

/** The flight's record where there is one, and what the roster itself knows of it. */
export function useFlight(id: string) {
  const kept = useRoster((state) => state.flights?.data.find((flight) => flight.id === id));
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
