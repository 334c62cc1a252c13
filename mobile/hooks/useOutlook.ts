import {
  LONGEST_DUTY_DAYS,
  addDays,
  addMonths,
  jstDate,
  monthOf,
  monthsIn,
  nextCallWith,
  outlookAt,
  type ScheduleChange,
} from '@crewsched/core';
import { daysOfMonth, type Roster } from '@/lib/roster';
import { selectContext, selectDays, selectPending } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useMonthsAround, useRoster } from './useRoster';

/** The days that bear on what comes next. They stop at a month that is missing: a duty after it may not be the next. */
function rosterAhead(roster: Roster, today: string) {
  const since = addDays(today, -LONGEST_DUTY_DAYS);
  const lastMonth = monthOf([today, roster.me?.publishedThrough ?? today].sort()[1] ?? today);
  const missing = monthsIn({ from: today, to: lastMonth }).find((month) => !daysOfMonth(roster, month));
  const months = monthsIn({ from: since, to: missing ? addMonths(missing, -1) : lastMonth });
  return {
    missing,
    days: missing === monthOf(today) ? [] : selectDays(roster, months).filter(({ date }) => date >= since),
    pending: selectPending(roster).filter(({ fromDate }) => !missing || fromDate < missing),
    context: selectContext(roster),
  };
}

/** Undefined while the months that would answer are missing. */
export function useOutlook() {
  const now = useNow();
  const { days, pending, context, missing } = rosterAhead(useRoster(), jstDate(now));
  const outlook = outlookAt(now, days, pending, context);
  const needed = outlook.approved ? undefined : missing;
  useMonthsAround(needed);
  return needed ? undefined : outlook;
}

/** The next call with this change approved, and with every pending one. Undefined while it cannot be known. */
export function useNextCall(change: ScheduleChange) {
  const now = useNow();
  const { days, pending, context, missing } = rosterAhead(useRoster(), jstDate(now));
  const own = !missing || change.fromDate < missing ? [change] : [];
  const alone = nextCallWith(own, now, days, context);
  const all = [...own, ...pending.filter(({ id }) => id !== change.id)];
  return alone || !missing ? { alone, withOthers: nextCallWith(all, now, days, context) } : undefined;
}
