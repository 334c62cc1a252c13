// What screens read of a person's hours.
import {
  addMonths,
  endsCounting,
  hourImpacts,
  isNearLimit,
  monthOf,
  monthRange,
  monthsIn,
  nearestIn,
  peakOf,
  rangeOf,
  reachOf,
  rollingTotals,
  spanOf,
  statementOf,
  windowEndingOn,
  windowKey,
  type DateRange,
  type HourLimit,
  type Measure,
  type ScheduleChange,
  type Window,
} from '@crewsched/core';
import { weakMapMemoize } from 'reselect';
import { NO_DAYS, daysOfMonth, uncoveredIn, type Roster } from './roster';
import { selectContext, selectPending } from './rosterViews';

const USUAL_WINDOWS: Window[] = [{ days: 28 }, { months: 3 }, { months: 12 }];

/** So that opening Hours costs the same however far the roster runs. */
const MONTHS_WATCHED_AHEAD = 12;

export const selectLimits = ({ me }: Roster): HourLimit[] => me?.hourLimits ?? [];

/** The company's, shortest first. */
export function selectWindows(roster: Roster, today: string): Window[] {
  const given = new Map(selectLimits(roster).map((limit) => [windowKey(limit), limit]));
  const firstDate = (window: Window) => Date.parse(windowEndingOn(monthRange(monthOf(today)).to, window).from);
  return given.size > 0 ? [...given.values()].sort((a, b) => firstDate(b) - firstDate(a)) : USUAL_WINDOWS;
}

const statement = weakMapMemoize(statementOf);

export const selectStatement = (roster: Roster, month: string) =>
  statement(daysOfMonth(roster, month) ?? NO_DAYS, selectContext(roster));

const selectEntries = (roster: Roster, range: DateRange) =>
  monthsIn(range).flatMap((month) => selectStatement(roster, month));

export const selectRolling = (roster: Roster, measure: Measure, window: Window, ends: DateRange) =>
  rollingTotals(selectEntries(roster, reachOf(ends, window)), measure, window, ends);

/** Every date that is counted against any maximum, for the windows that end where `endsOf` says. */
const reachOfLimits = (roster: Roster, endsOf: (limit: HourLimit) => DateRange) =>
  spanOf(selectLimits(roster).flatMap((limit) => Object.values(reachOf(endsOf(limit), limit))));

function endsAhead({ me }: Roster, today: string): DateRange {
  const horizon = monthRange(addMonths(monthOf(today), MONTHS_WATCHED_AHEAD)).to;
  return { from: today, to: nearestIn({ from: today, to: horizon }, me?.publishedThrough ?? today) };
}

export const selectReachAhead = (roster: Roster, today: string) =>
  reachOfLimits(roster, () => endsAhead(roster, today));

/** Each maximum's highest window from today on, where that is at 90% or more. */
export const selectPeaksAhead = (roster: Roster, today: string) =>
  selectLimits(roster).flatMap((limit) => {
    const peak = peakOf(selectRolling(roster, limit.measure, limit, endsAhead(roster, today)));
    return peak && isNearLimit(peak.minutes, limit.maxMin) ? { limit, peak } : [];
  });

/** None for a change that is settled, since the roster around it has moved on. */
export const selectReachOfChange = (roster: Roster, change: ScheduleChange) =>
  change.status === 'PENDING' ? reachOfLimits(roster, (limit) => endsCounting(rangeOf(change), limit)) : undefined;

export const selectHourImpacts = weakMapMemoize((roster: Roster, change: ScheduleChange) => {
  const reach = selectReachOfChange(roster, change);
  if (!reach) return [];
  const around = {
    entries: selectEntries(roster, reach),
    limits: selectLimits(roster),
    isCounted: (range: DateRange) => uncoveredIn(roster, range).length === 0,
  };
  const others = selectPending(roster).filter(({ id }) => id !== change.id);
  return hourImpacts(change, around, others, selectContext(roster));
});
