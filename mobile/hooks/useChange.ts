import { monthOf, summarize, type ScheduleChange } from '@crewsched/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { dateNamer, type Reader } from '@/lib/impactText';
import { request } from '@/services/api';
import { fetchChange } from '@/services/approval';
import { queryClient } from '@/services/queryClient';
import { HISTORY_KEPT } from '@/services/rosterSync';
import { useClock } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';
import { useRoster } from '@/stores/roster';
import { selectContext, selectReview } from '@/stores/rosterViews';
import { useMonthsAround } from './useMonthsAround';

/** Pending and recent changes come from the cache, so they open offline. Older ones are fetched. */
export function useChange(id: string) {
  const kept = useRoster((state) => state.changes?.data.find((change) => change.id === id));
  const revision = useRoster((state) => state.changes?.etag);
  const query = useQuery(
    { queryKey: ['change', id, revision], queryFn: () => fetchChange(id), enabled: !kept },
    queryClient,
  );
  return { change: kept ?? query.data, error: query.error, retry: () => void query.refetch() };
}

export function useReview(change: ScheduleChange) {
  useMonthsAround(monthOf(change.fromDate));
  const { dates, impacts } = useRoster((state) => selectReview(state, change));
  const now = useClock((clock) => (change.status === 'PENDING' ? clock.now : undefined));
  const reader: Reader = { mode: useZoneMode(), context: useRoster(selectContext), now, nameDate: dateNamer(change) };
  // A settled change is summed up as it stood when it was issued.
  const asOf = now ?? Date.parse(change.issuedAt);
  return { dates, reader, summary: useMemo(() => summarize(impacts, asOf), [impacts, asOf]) };
}

/** Settled changes, newest first: the kept ones, then older pages on request. */
export function useChangeHistory() {
  const kept = useRoster(
    useShallow((state) => state.changes?.data.filter((change) => change.status !== 'PENDING') ?? []),
  );
  const cursorAfter = (page: ScheduleChange[]) => (page.length < HISTORY_KEPT ? undefined : page.at(-1)?.id);
  const firstCursor = cursorAfter(kept);
  const older = useInfiniteQuery(
    {
      queryKey: ['changeHistory', firstCursor],
      queryFn: ({ pageParam }) =>
        request<ScheduleChange[]>(`/changes?limit=${HISTORY_KEPT}&before=${encodeURIComponent(pageParam)}`),
      initialPageParam: firstCursor ?? '',
      getNextPageParam: cursorAfter,
      enabled: false,
    },
    queryClient,
  );
  return {
    history: [...kept, ...(older.data?.pages.flat() ?? [])],
    hasOlder: older.data ? older.hasNextPage : firstCursor !== undefined,
    loadingOlder: older.isFetching,
    olderError: older.error,
    loadOlder: () => void older.fetchNextPage(),
  };
}
