import { addMonths, monthOf } from '@crewsched/core';
import { useEffect } from 'react';
import { loadMonths } from '@/services/rosterSync';
import { useRoster, useSync } from '@/stores/roster';

const MARGIN = [0, -1, 1, -2, 2];

/** Loads the months around one in view before they are scrolled to, and again after each refresh. */
export function useMonthsAround(month: string) {
  const updatedAt = useRoster((state) => state.updatedAt);
  const failure = useSync((state) => state.failure);
  const publishedFrom = useRoster((state) => state.me?.data.publishedFrom);
  useEffect(() => {
    if (!publishedFrom) return;
    loadMonths(MARGIN.map((offset) => addMonths(month, offset)).filter((near) => near >= monthOf(publishedFrom)));
  }, [month, publishedFrom, updatedAt, failure]);
}
