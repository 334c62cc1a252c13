import { addMonths, monthsIn, type DateRange } from '@crewsched/core';
import { createContext, use, useEffect } from 'react';
import { NO_ROSTER } from '@/lib/roster';

export const RosterContext = createContext(NO_ROSTER);

export const AskForMonths = createContext<((months: string[]) => void) | null>(null);

/** All that a sync keeps, as of one moment. It holds the months ahead, and any others that have been asked for. */
export const useRoster = () => use(RosterContext);

/** Loads the months that hold these dates. */
export function useMonthsIn(range: DateRange | undefined) {
  const askFor = use(AskForMonths);
  const { from, to } = range ?? {};
  useEffect(() => {
    if (from && to) askFor?.(monthsIn({ from, to }));
  }, [from, to, askFor]);
}

const MARGIN = 2;

/** Loads the months around one in view before they are scrolled to. */
export const useMonthsAround = (month: string | undefined) =>
  useMonthsIn(month ? { from: `${addMonths(month, -MARGIN)}-01`, to: `${addMonths(month, MARGIN)}-01` } : undefined);
