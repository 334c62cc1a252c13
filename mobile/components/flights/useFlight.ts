import { monthOf, newsFrom } from '@crewsched/core';
import { useIsFetching } from '@tanstack/react-query';
import { useChange } from '@/components/changes/useChange';
import type { ChangeColumn } from '@/constants/routes';
import { useMonthsAround, useRoster } from '@/hooks/useRoster';
import { hasStatus } from '@/lib/apiError';
import { daysOfMonth } from '@/lib/roster';
import { SYNC_KEY } from '@/services/queries/roster';
import { endsOfJob, endsOfRecord } from './ends';
import { findLeg } from './findLeg';
import { useFlightRecord } from './useFlightRecord';

/** A change that the server does not have is ignored. */
function useColumn({ changeId, side }: Partial<ChangeColumn>) {
  const isAsked = changeId !== undefined && (side === 'before' || side === 'after');
  const { change, error, retry } = useChange(isAsked ? changeId : undefined);
  return {
    column: isAsked && change ? { change, side } : undefined,
    missingColumn: isAsked && !change && !hasStatus(error, 404) ? { error, retry } : undefined,
  };
}

/** The roster's times lead, since they are what the person goes by. The record supplies the rest. */
export function useFlight(id: string, from: Partial<ChangeColumn>) {
  const roster = useRoster();
  const { column, missingColumn } = useColumn(from);
  const leg = findLeg(roster, id, column);
  const record = useFlightRecord(id, leg);
  const { flight } = record;
  const date = leg?.day.date ?? flight?.opDate;
  useMonthsAround(date && monthOf(date));
  // An alert can be tapped before the sync that brings its flight.
  const isSyncing = useIsFetching({ queryKey: SYNC_KEY }) > 0;

  const ends = leg ? endsOfJob(leg.job) : flight && endsOfRecord(flight);
  // Against times that no longer apply, a flight that is on time would read as late.
  const status = leg?.version === 'former' ? undefined : (leg?.job.status ?? flight?.status);
  return {
    leg,
    record,
    missingColumn,
    schedule: ends && date ? { ends, date } : undefined,
    news: ends && status && newsFrom(status, ends.departure, ends.arrival),
    isMonthKnown: date !== undefined && daysOfMonth(roster, monthOf(date)) !== undefined,
    isGone: record.isMissing && !leg && !missingColumn && roster.changes !== undefined && !isSyncing,
  };
}
