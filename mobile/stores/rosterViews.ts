// What screens read from the roster store. Results keep their identity until their inputs change, so rows do not redraw.
import {
  addMonths,
  buildTimeline,
  changeCovers,
  daysByDate,
  inRange,
  monthOf,
  monthRange,
  monthsIn,
  mostUrgentFirst,
  rangeAround,
  reviewChange,
  rosterContext,
  whereaboutsOf,
  type CodeDefinition,
  type CrewUser,
  type DutyDay,
  type Holiday,
  type Place,
  type RosterContext,
  type ScheduleChange,
} from '@crewsched/core';
import { remember } from '@/lib/remember';
import type { RosterState } from './roster';

const NO_DAYS: DutyDay[] = [];
const NO_CHANGES: ScheduleChange[] = [];

const context = remember((codes?: CodeDefinition[], me?: CrewUser, places?: Place[]) =>
  rosterContext(codes ?? [], me, places),
);
export const selectContext = ({ me, codes, places }: RosterState) => context('', codes?.data, me?.data, places?.data);

const pending = remember((changes: ScheduleChange[] | undefined, rules: RosterContext) =>
  mostUrgentFirst(changes?.filter((change) => change.status === 'PENDING') ?? [], rules),
);
export const selectPending = (state: RosterState) => pending('', state.changes?.data, selectContext(state));

const review = remember(
  (change: ScheduleChange, allPending: ScheduleChange[], rules: RosterContext, ...months: (DutyDay[] | undefined)[]) =>
    reviewChange(
      change,
      months.flatMap((days) => days ?? []),
      allPending.filter(({ id }) => id !== change.id),
      rules,
    ),
);
export const selectReview = (state: RosterState, change: ScheduleChange) =>
  review(
    change.id,
    change,
    change.status === 'PENDING' ? selectPending(state) : NO_CHANGES,
    selectContext(state),
    ...monthsIn(rangeAround(change)).map((month) => state.months[month]?.data),
  );

/** The pending change that would alter a date, or where the person is on it. */
export const selectPendingOn = (state: RosterState, date: string) =>
  selectPending(state).find(
    (change) =>
      changeCovers(change, date) && selectReview(state, change).dates.some((day) => day.date === date && day.differs),
  );

const holidays = remember((list?: Holiday[]) => new Map(list?.map((holiday) => [holiday.date, holiday])));

const joined = remember((...months: (DutyDay[] | undefined)[]) => months.flatMap((days) => days ?? []));

/** A month with its neighbours, so that trips and rests are seen across its ends. */
export const selectDaysAround = ({ months }: RosterState, month: string) =>
  joined(month, ...[-1, 0, 1].map((offset) => months[addMonths(month, offset)]?.data));

const timeline = remember((month: string, days: DutyDay[], rules: RosterContext) =>
  buildTimeline(whereaboutsOf(days, rules), monthRange(month)),
);
export const selectTimeline = (state: RosterState, month: string) =>
  timeline(month, month, selectDaysAround(state, month), selectContext(state));

const dated = remember(daysByDate<DutyDay>);

const updates = remember((date: string, before: DutyDay[], after: DutyDay[], around: DutyDay[], rules: RosterContext) =>
  reviewChange({ fromDate: date, toDate: date, before, after }, around, [], rules).impacts.filter(({ dates }) =>
    dates.includes(date),
  ),
);

export type Coverage = 'ready' | 'unpublished' | 'loading' | 'notDownloaded';

/** Why a date with no duty has none: a blank must never be mistaken for a day off. */
export function coverageOf({ me, months, failedMonths }: RosterState, date: string): Coverage {
  if (me && !me.data.publishedRanges.some((range) => inRange(date, range))) return 'unpublished';
  if (months[monthOf(date)]) return 'ready';
  return failedMonths.includes(monthOf(date)) ? 'notDownloaded' : 'loading';
}

export function selectDate(state: RosterState, date: string) {
  const month = monthOf(date);
  const days = dated(month, state.months[month]?.data ?? NO_DAYS).get(date) ?? NO_DAYS;
  const pendingChange = selectPendingOn(state, date);
  const lastSeen = state.lastSeen?.[date];
  return {
    date,
    days,
    facts: selectTimeline(state, month).get(date),
    pendingChange,
    pendingImpacts: pendingChange && selectReview(state, pendingChange).impacts,
    updates:
      lastSeen &&
      state.months[month] &&
      updates(date, date, lastSeen, days, selectDaysAround(state, month), selectContext(state)),
    holiday: holidays('', state.holidays?.data).get(date),
    coverage: coverageOf(state, date),
    context: selectContext(state),
  };
}

export type DateView = ReturnType<typeof selectDate>;

export const isBlank = ({ days, facts }: DateView) =>
  days.length === 0 && !facts?.stay && !facts?.carriedOver && !facts?.beginsEarly;
