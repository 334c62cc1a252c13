import { flightKey, goesElsewhere, inRange, keptFlightDates, monthOf, type DutyDay, type Job } from '@crewsched/core';
import { useQuery } from '@tanstack/react-query';
import { useMonthsAround, useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { hasStatus } from '@/lib/apiError';
import type { Roster } from '@/lib/roster';
import { selectPending, selectPendingOn } from '@/lib/rosterViews';
import { flightQuery } from '@/services/queries/flights';
import { useToday } from '@/stores/clock';

function findFlight(roster: Roster, id: string, today: string) {
  const key = flightKey(id);
  const isFlight = (job: Job) => job.flightId !== null && flightKey(job.flightId) === key;
  const holdsFlight = (day: DutyDay) => day.jobs.some(isFlight);
  const inChanges = (changes = roster.changes) =>
    changes?.flatMap(({ before, after }) => [...after, ...before]).find(holdsFlight);
  const approved = Object.values(roster.months).flatMap((days) => days?.find(holdsFlight) ?? [])[0];
  const current = approved ?? inChanges(selectPending(roster));
  const day = current ?? inChanges();
  const legs = day?.jobs.filter(isFlight) ?? [];
  const records = roster.flights?.filter((flight) => flightKey(flight.id) === key) ?? [];
  return {
    day,
    job: legs.find(goesElsewhere) ?? legs[0],
    kept: records.find((flight) => flight.id === id) ?? records[0],
    // Syncs follow a record only for as long as this holds.
    isFollowed: current !== undefined && inRange(current.date, keptFlightDates(today)),
    onRoster: approved !== undefined,
    isRosterKnown: roster.changes !== undefined,
    pendingChangeId: day && selectPendingOn(roster, day.date)?.id,
  };
}

/** The flight's record where there is one, and what the roster itself knows of it. */
export function useFlight(id: string) {
  const { kept, isFollowed, ...known } = findFlight(useRoster(), id, useToday());
  const current = isFollowed ? kept : undefined;
  const { data, error, refetch } = useQuery({ ...flightQuery(useSession(), id), enabled: !current });
  const flight = current ?? data ?? kept;
  useMonthsAround(flight && monthOf(flight.opDate));
  const hasNoRecord = hasStatus(error, 404);
  return { ...known, flight, hasNoRecord, error: hasNoRecord ? null : error, retry: () => void refetch() };
}
