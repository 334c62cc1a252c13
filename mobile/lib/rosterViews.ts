// What screens read from the roster. Results keep their identity until their inputs change, so rows do not redraw.
import {
  beginningOn,
  buildTimeline,
  changeCovers,
  daysByDate,
  expectedMs,
  inRange,
  jstDate,
  monthOf,
  monthRange,
  monthsIn,
  ownClockAt,
  rangeAround,
  readClock,
  reviewChange,
  rosterContext,
  soonestFirst,
  totalsFor,
  whereaboutsOf,
  withChanges,
  type CodeDefinition,
  type CrewUser,
  type Duty,
  type DutyDay,
  type Holiday,
  type Place,
  type RosterContext,
  type ScheduleChange,
  type Stay,
  type ZoneMode,
} from '@crewsched/core';
import { lruMemoize, weakMapMemoize } from 'reselect';
import type { DateDetails } from './dateText';
import { NO_DAYS, coverageOf, daysOfMonth, withNeighbours, type Coverage, type Roster } from './roster';

const NO_CHANGES: ScheduleChange[] = [];

const context = weakMapMemoize((me?: CrewUser, codes?: CodeDefinition[], places?: Place[]) =>
  rosterContext(codes ?? [], me, places),
);
export const selectContext = ({ me, codes, places }: Roster) => context(me, codes, places);

const pending = weakMapMemoize((changes: ScheduleChange[], rules: RosterContext) =>
  soonestFirst(
    changes.filter((change) => change.status === 'PENDING'),
    rules,
  ),
);
export const selectPending = (roster: Roster) => pending(roster.changes ?? NO_CHANGES, selectContext(roster));

const joined = weakMapMemoize((...months: DutyDay[][]) => months.flat());
export const selectDays = (roster: Roster, months: string[]) =>
  joined(...months.map((month) => daysOfMonth(roster, month) ?? NO_DAYS));

/** A month with its neighbours, so that trips and rests are seen across its ends. */
const selectDaysAround = (roster: Roster, month: string) => selectDays(roster, withNeighbours(month));

const review = weakMapMemoize(
  (change: ScheduleChange, days: DutyDay[], allPending: ScheduleChange[], rules: RosterContext) =>
    reviewChange(
      change,
      days,
      allPending.filter(({ id }) => id !== change.id),
      rules,
    ),
);
export const selectReview = (roster: Roster, change: ScheduleChange) =>
  review(
    change,
    selectDays(roster, monthsIn(rangeAround(change))),
    change.status === 'PENDING' ? selectPending(roster) : NO_CHANGES,
    selectContext(roster),
  );

/** The pending change that would alter a date, or where the person is on it. */
export const selectPendingOn = (roster: Roster, date: string) =>
  selectPending(roster).find(
    (change) =>
      changeCovers(change, date) && selectReview(roster, change).dates.some((day) => day.date === date && day.differs),
  );

const whereabouts = weakMapMemoize(whereaboutsOf);

const selectWhereabouts = (roster: Roster, epochMs: number) =>
  whereabouts(selectDaysAround(roster, monthOf(jstDate(epochMs))), selectContext(roster));

export const selectOwnClock = (roster: Roster, epochMs: number) =>
  ownClockAt(epochMs, selectWhereabouts(roster, epochMs), selectContext(roster));

const changed = weakMapMemoize(withChanges);

/** Where the person stays before a duty. One that staff propose follows the stay that they propose. */
export function selectStayBefore(roster: Roster, { day, start }: Duty, isProposed: boolean) {
  const approved = selectDaysAround(roster, monthOf(day.date));
  const days = isProposed ? changed(approved, selectPending(roster)) : approved;
  const { stay } = whereabouts(days, selectContext(roster)).at(start.epochMs - 1);
  if (!stay) return undefined;
  const rebooked = days.findLast((other) => other.stay && stay.arrival.day.date < other.date && other.date < day.date);
  return { airport: stay.airport, hotel: (rebooked ?? stay.arrival.day).stay?.hotel };
}

export interface Present {
  /** In LCL, the date where the roster puts the person. Otherwise Japan's, as every row's date is. */
  today: string;
  /** Where the list opens: today, or the earlier date whose card holds today's duty. */
  opening: string;
  /** The duty under way, or else the next if it begins today. */
  duty?: Duty;
  stay?: Stay;
}

export const selectPresent = lruMemoize((roster: Roster, now: number, mode: ZoneMode): Present => {
  const shownMode = mode === 'LCL' ? mode : 'JST';
  const { at, duties } = selectWhereabouts(roster, now);
  const today = readClock(selectOwnClock(roster, now), shownMode).date;
  const next = duties.find(({ steps }) => steps.some((step) => expectedMs(step) > now));
  const duty =
    next && (next.ready.epochMs <= now || readClock(next.ready, shownMode).date === today) ? next : undefined;
  const opening = duty && duty.day.date < today ? duty.day.date : today;
  return { today, opening, duty, stay: at(now).stay };
});

const timeline = weakMapMemoize((days: DutyDay[], rules: RosterContext, month: string) =>
  buildTimeline(whereabouts(days, rules), monthRange(month)),
);
export const selectTimeline = (roster: Roster, month: string) =>
  timeline(selectDaysAround(roster, month), selectContext(roster), month);

const totals = weakMapMemoize((days: DutyDay[], rules: RosterContext, month: string) =>
  totalsFor(monthRange(month), days, rules, whereabouts(days, rules)),
);
export const selectTotals = (roster: Roster, month: string) =>
  totals(selectDaysAround(roster, month), selectContext(roster), month);

const holidays = weakMapMemoize((list?: Holiday[]) => new Map(list?.map((holiday) => [holiday.date, holiday])));

const dated = weakMapMemoize(daysByDate<DutyDay>);

const updates = weakMapMemoize(
  (before: DutyDay[], after: DutyDay[], around: DutyDay[], rules: RosterContext, date: string) =>
    reviewChange({ fromDate: date, toDate: date, before, after }, around, [], rules).impacts.filter(({ dates }) =>
      dates.includes(date),
    ),
);

export interface DateView extends DateDetails {
  coverage: Coverage;
}

/** Each list of parts gets one holder, in which the first view made of them is kept. */
const holderFor = weakMapMemoize((..._parts: unknown[]): { view?: DateView } => ({}));

/** The date whose pending change bears on this one: itself, or that of a duty that begins on it, or would. */
function selectPendingDate(roster: Roster, date: string, mode: ZoneMode): string | undefined {
  const changes = selectPending(roster);
  if (!changes.some((change) => inRange(date, rangeAround(change)))) return undefined;
  const month = monthOf(date);
  const approved = selectDaysAround(roster, month);
  const begun = [approved, changed(approved, changes)].map(
    (days) => beginningOn(timeline(days, selectContext(roster), month).get(date), mode)?.day.date,
  );
  return [date, ...begun].find((other) => other && selectPendingOn(roster, other));
}

export function selectDate(roster: Roster, date: string, mode: ZoneMode): DateView {
  const month = monthOf(date);
  const rules = selectContext(roster);
  const daysHeld = daysOfMonth(roster, month);
  const days = dated(daysHeld ?? NO_DAYS).get(date) ?? NO_DAYS;
  const pendingDate = selectPendingDate(roster, date, mode);
  const pendingChange = pendingDate ? selectPendingOn(roster, pendingDate) : undefined;
  const lastSeen = roster.lastSeen?.[date];
  const view = {
    context: rules,
    facts: selectTimeline(roster, month).get(date),
    days,
    pendingChange,
    pendingDate,
    pendingImpacts: pendingChange && selectReview(roster, pendingChange).impacts,
    updates: lastSeen && daysHeld && updates(lastSeen, days, selectDaysAround(roster, month), rules, date),
    holiday: holidays(roster.holidays).get(date),
    coverage: coverageOf(roster, date),
    date,
  };
  return (holderFor(...Object.values(view)).view ??= view);
}

export const isBlank = ({ days, facts }: DateView, mode: ZoneMode) =>
  days.length === 0 && !facts?.stay && !facts?.carriedOver && !beginningOn(facts, mode);
