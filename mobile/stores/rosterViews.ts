// What screens read from the roster store. Results keep their identity until their inputs change, so rows do not redraw.
import {
  addMonths,
  buildTimeline,
  inRange,
  monthOf,
  mostUrgentFirst,
  proposalsByDate,
  rosterContext,
  type CodeDefinition,
  type DutyDay,
  type Holiday,
  type RosterContext,
  type ScheduleChange,
} from '@crewsched/core';
import { remember } from '@/lib/remember';
import type { RosterState } from './roster';

const context = remember((base: string, codes?: CodeDefinition[]) => rosterContext(base, codes ?? []));
export const selectContext = ({ me, codes }: RosterState) => context('', me?.data.baseAirport ?? '', codes?.data);

const pending = remember((changes: ScheduleChange[] | undefined, rules: RosterContext) =>
  mostUrgentFirst(changes?.filter((change) => change.status === 'PENDING') ?? [], rules),
);
export const selectPending = (state: RosterState) => pending('', state.changes?.data, selectContext(state));

const proposals = remember(proposalsByDate);
export const selectProposals = (state: RosterState) => proposals('', selectPending(state));

const holidays = remember((list?: Holiday[]) => new Map(list?.map((holiday) => [holiday.date, holiday])));

const joined = remember((...months: (DutyDay[] | undefined)[]) => months.flatMap((days) => days ?? []));

/** A month with its neighbours, so that trips and rests are seen across its ends. */
export const selectDaysAround = ({ months }: RosterState, month: string) =>
  joined(month, ...[-1, 0, 1].map((offset) => months[addMonths(month, offset)]?.data));

const timeline = remember(buildTimeline);
export const selectTimeline = (state: RosterState, month: string) =>
  timeline(month, selectDaysAround(state, month), selectContext(state));

export type Coverage = 'ready' | 'unpublished' | 'loading' | 'notDownloaded';

/** Why a date with no duty has none: a blank must never be mistaken for a day off. */
export function coverageOf({ me, months, failedMonths }: RosterState, date: string): Coverage {
  if (me && !me.data.publishedRanges.some((range) => inRange(date, range))) return 'unpublished';
  if (months[monthOf(date)]) return 'ready';
  return failedMonths.includes(monthOf(date)) ? 'notDownloaded' : 'loading';
}

export function selectDate(state: RosterState, date: string) {
  const month = monthOf(date);
  const proposal = selectProposals(state).get(date);
  return {
    day: state.months[month]?.data.find((day) => day.date === date),
    facts: selectTimeline(state, month).get(date),
    proposal: proposal?.differs ? proposal : undefined,
    holiday: holidays('', state.holidays?.data).get(date),
    coverage: coverageOf(state, date),
    context: selectContext(state),
  };
}

export type DateView = ReturnType<typeof selectDate>;

export const isBlank = ({ day, facts }: DateView) => !day && !facts?.stayAt && !facts?.carriedOver;
