import { SETTLED_CHANGES_KEPT, monthOf, summarize, type ScheduleChange } from '@crewsched/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMonthsAround, useRoster } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import { dateNamer, type Reader } from '@/lib/impactText';
import { selectContext, selectReview } from '@/lib/rosterViews';
import { changeQuery, historyCursorAfter, olderChangesQuery } from '@/services/queries/changes';
import { useClock } from '@/stores/clock';
import { useZoneMode } from '@/stores/preferences';

/** Pending and recent changes come with the roster, so they open offline. Older ones are fetched. */
export function useChange(id: string) {
  const kept = useRoster().changes?.find((change) => change.id === id);
  const { data, error, refetch } = useQuery({ ...changeQuery(useSession(), id), enabled: !kept });
  return { change: kept ?? data, error, retry: () => void refetch() };
}

export function useReview(change: ScheduleChange) {
  const { t } = useTranslation();
  const roster = useRoster();
  const mode = useZoneMode();
  const now = useClock((clock) => (change.status === 'PENDING' ? clock.now : undefined));
  useMonthsAround(monthOf(change.fromDate));
  const { dates, impacts } = selectReview(roster, change);
  const reader: Reader = { mode, context: selectContext(roster), now, nameDate: dateNamer(t, change) };
  // A settled change is summed up as it stood when it was issued.
  return { dates, reader, summary: summarize(impacts, now ?? Date.parse(change.issuedAt)) };
}

/** Settled changes, newest first: the kept ones, then older pages on request. */
export function useChangeHistory() {
  const kept = (useRoster().changes ?? []).filter(({ status }) => status !== 'PENDING').slice(0, SETTLED_CHANGES_KEPT);
  const before = historyCursorAfter(kept);
  const older = useInfiniteQuery({ ...olderChangesQuery(useSession(), before ?? ''), enabled: false });
  return {
    history: [
      ...kept,
      ...(older.data?.pages.flat() ?? []).filter(({ id }) => !kept.some((change) => change.id === id)),
    ],
    hasOlder: older.data ? older.hasNextPage : before !== undefined,
    loadingOlder: older.isFetching,
    olderError: older.error,
    loadOlder: () => void older.fetchNextPage(),
  };
}
