import {
  LONGEST_DUTY_DAYS,
  addDays,
  addMonths,
  jstDate,
  monthOf,
  nextCallWith,
  outlookAt,
  type DutyDay,
  type ScheduleChange,
} from '@crewsched/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '@/stores/clock';
import { useRoster, type RosterState } from '@/stores/roster';
import { selectContext, selectPending } from '@/stores/rosterViews';

/** Stops at the first month that is missing: the duty after a hole may not be the next one. */
function unbrokenMonthsFrom({ months }: RosterState, today: string): DutyDay[][] {
  const run: DutyDay[][] = [];
  for (let month = monthOf(today), row; (row = months[month]); month = addMonths(month, 1)) run.push(row.data);
  return run;
}

/** The days that bear on what comes next. `isWhole` if they run to the end of what is published. */
function useRosterAhead() {
  const now = useNow();
  const today = jstDate(now);
  const since = addDays(today, -LONGEST_DUTY_DAYS);
  const months = useRoster(useShallow((state) => unbrokenMonthsFrom(state, today)));
  const monthBefore = useRoster((state) => state.months[addMonths(monthOf(today), -1)]?.data);
  const firstMissing = addMonths(monthOf(today), months.length);
  const days = useMemo(
    () => (months.length ? [monthBefore ?? [], ...months].flat().filter(({ date }) => date >= since) : undefined),
    [months, monthBefore, since],
  );
  return {
    now,
    days,
    pending: useRoster(useShallow((state) => selectPending(state).filter(({ fromDate }) => fromDate < firstMissing))),
    context: useRoster(selectContext),
    isWhole: useRoster(({ me }) => firstMissing > (me?.data.publishedThrough ?? '')),
  };
}

/** Undefined while the months that would answer are missing. */
export function useOutlook() {
  const { now, days, pending, context, isWhole } = useRosterAhead();
  return useMemo(() => {
    const outlook = days && outlookAt(now, days, pending, context);
    return outlook?.approved || isWhole ? outlook : undefined;
  }, [now, days, pending, context, isWhole]);
}

/** The next call with this change approved, and with every pending one. Undefined while it cannot be known. */
export function useNextCall(change: ScheduleChange) {
  const { now, days, pending, context, isWhole } = useRosterAhead();
  if (!days) return undefined;
  const alone = nextCallWith(
    pending.filter(({ id }) => id === change.id),
    now,
    days,
    context,
  );
  return alone || isWhole ? { alone, withOthers: nextCallWith(pending, now, days, context) } : undefined;
}
