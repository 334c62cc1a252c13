import { addMonths } from '@crewsched/core';
import { createContext, use, useEffect } from 'react';
import { NO_ROSTER } from '@/lib/roster';

export const RosterContext = createContext(NO_ROSTER);

export const AskForMonths = createContext<((months: string[]) => void) | null>(null);

/** All that a sync keeps, as of one moment. It holds the months ahead, and any others that have been asked for. */
export const useRoster = () => use(RosterContext);

const MARGIN = [0, -1, 1, -2, 2];

/** Loads the months around one in view before they are scrolled to. */
export function useMonthsAround(month: string | undefined) {
  const askFor = use(AskForMonths);
  useEffect(() => {
    if (month) askFor?.(MARGIN.map((offset) => addMonths(month, offset)));
  }, [month, askFor]);
}
