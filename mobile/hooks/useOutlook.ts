import { addDays, addMonths, jstDate, monthOf, outlookAt, type DutyDay } from '@crewsched/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '@/stores/clock';
import { useRoster, type RosterState } from '@/stores/roster';
import { selectContext, selectPending } from '@/stores/rosterViews';

/** No duty runs longer, so nothing dated earlier can still be under way. */
const LONGEST_DUTY_DAYS = 3;

/** Stops at the first month that is missing: the duty after a hole may not be the next one. */
function unbrokenMonthsFrom({ months }: RosterState, today: string): DutyDay[][] {
  const run: DutyDay[][] = [];
  const earlier = monthOf(addDays(today, -LONGEST_DUTY_DAYS));
  for (let month = monthOf(today), row; (row = months[month]); month = addMonths(month, 1)) run.push(row.data);
  const justBefore = earlier === monthOf(today) ? undefined : months[earlier];
  return justBefore && run.length ? [justBefore.data, ...run] : run;
}

/** Undefined while the months that would answer are missing. */
export function useOutlook() {
  const now = useNow();
  const months = useRoster(useShallow((state) => unbrokenMonthsFrom(state, jstDate(now))));
  const pending = useRoster(selectPending);
  const context = useRoster(selectContext);
  const isWhole = useRoster(
    ({ me }) => addMonths(monthOf(jstDate(now)), months.length) > (me?.data.publishedThrough ?? ''),
  );
  return useMemo(() => {
    const outlook = months.length ? outlookAt(now, months.flat(), pending, context) : undefined;
    return outlook?.approved || isWhole ? outlook : undefined;
  }, [now, months, pending, context, isWhole]);
}
