import {
  addDays,
  addMonths,
  endsCounting,
  monthRange,
  overlaps,
  peakOf,
  reachOf,
  windowKey,
  type DateRange,
  type Measure,
  type Window,
  type WindowTotal,
} from '@crewsched/core';
import { selectLimits, selectRolling } from '@/lib/hourViews';
import { uncoveredIn, type Roster } from '@/lib/roster';

const DAYS_SHOWN = { before: 7, after: 28 };
const MONTHS_SHOWN = { before: 6, after: 5 };

export interface Bar extends WindowTotal {
  /** False where it reaches dates that are not published, or not on the phone. */
  isWhole: boolean;
}

export interface Plot {
  measure: Measure;
  window: Window;
  /** 0 for none. */
  maxMin: number;
  bars: Bar[];
  peak: Bar;
}

/** Where the plotted windows end: from a little before the month, through those that count it and are published. */
function plottedEnds({ me }: Roster, month: string, window: Window): DateRange {
  const own = monthRange(month);
  const widest = window.days
    ? { from: addDays(own.from, -DAYS_SHOWN.before), to: addDays(own.to, DAYS_SHOWN.after) }
    : { from: `${addMonths(month, -MONTHS_SHOWN.before)}-01`, to: `${addMonths(month, MONTHS_SHOWN.after)}-01` };
  const [last = own.to] = [widest.to, endsCounting(own, window).to, me?.publishedThrough ?? own.to].sort();
  return { from: widest.from, to: last > own.to ? last : own.to };
}

export function plotsAround(roster: Roster, month: string, window: Window) {
  const ends = plottedEnds(roster, month, window);
  const reach = reachOf(ends, window);
  const uncovered = uncoveredIn(roster, reach);
  const limits = selectLimits(roster).filter((limit) => windowKey(limit) === windowKey(window));
  const plots = (['FLIGHT', 'DUTY'] as const).flatMap((measure): Plot | [] => {
    const bars = selectRolling(roster, measure, window, ends).map((total) => ({
      ...total,
      isWhole: !uncovered.some((gap) => overlaps(gap, total)),
    }));
    const peak = peakOf(bars);
    const maxMin = limits.find((limit) => limit.measure === measure)?.maxMin ?? 0;
    return peak ? { measure, window, maxMin, bars, peak } : [];
  });
  // One that has a maximum comes first.
  return { reach, uncovered, plots: plots.sort((a, b) => Math.sign(b.maxMin) - Math.sign(a.maxMin)) };
}
