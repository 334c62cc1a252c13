import {
  NEIGHBOUR_DAYS,
  addDays,
  compareRosters,
  impactOf,
  monthOf,
  monthsIn,
  type ScheduleChange,
} from '@crewsched/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { request } from '@/services/api';
import { fetchChange } from '@/services/approval';
import { queryClient } from '@/services/queryClient';
import { HISTORY_KEPT } from '@/services/rosterSync';
import { useRoster } from '@/stores/roster';
import { selectContext } from '@/stores/rosterViews';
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

export function useComparison(change: ScheduleChange) {
  const { fromDate, toDate } = change;
  const context = useRoster(selectContext);
  const around = useMemo(
    () => monthsIn({ from: addDays(fromDate, -NEIGHBOUR_DAYS), to: addDays(toDate, NEIGHBOUR_DAYS) }),
    [fromDate, toDate],
  );
  const months = useRoster(useShallow((state) => around.map((month) => state.months[month]?.data)));
  useMonthsAround(monthOf(fromDate));
  const days = useMemo(() => compareRosters(change.before, change.after), [change]);
  const impacts = useMemo(
    () =>
      impactOf(
        change,
        days,
        months.flatMap((month) => month ?? []),
        context,
      ),
    [change, days, months, context],
  );
  return { days, impacts };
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
