// Which duties the person is reminded of, and when.
import {
  LONGEST_DUTY_DAYS,
  MINUTE_MS,
  addDays,
  changeCovers,
  compareChange,
  contentDiffers,
  dutiesIn,
  jstDate,
  monthOf,
  turnUpStepsOf,
  type Duty,
  type Sides,
  type Step,
} from '@crewsched/core';
import { daysOfMonth, type Roster } from './roster';
import { selectContext, selectDays, selectPending } from './rosterViews';

export interface DutyVersion {
  duty: Duty;
  /** The times at which the person must turn up. The first is when they must be ready. */
  calls: Step[];
  isProposed: boolean;
}

/** A duty as approved, as staff propose it, or both. */
export interface ComingDuty {
  /** The roster date of the version that comes first. */
  date: string;
  /** The earlier first, and at one time the proposed. */
  versions: DutyVersion[];
  isPending: boolean;
}

/** Each duty beside what would take its place, paired as the change's own screen pairs them. */
function pairedDuties(roster: Roster, firstMonth: string): Partial<Sides<Duty>>[] {
  const context = selectContext(roster);
  const pending = selectPending(roster);
  const months = Object.keys(roster.months).filter((month) => month >= firstMonth);
  const days = selectDays(roster, months.sort());
  const untouched = days.filter(({ date }) => !pending.some((change) => changeCovers(change, date)));
  return [
    ...dutiesIn(untouched, context).map((duty) => ({ before: duty, after: duty })),
    ...pending.flatMap((change) => {
      const approved = days.filter(({ date }) => changeCovers(change, date));
      const { pairs, removed, added } = compareChange({ ...change, before: approved }, [], context).duties;
      return [...pairs, ...removed.map((before) => ({ before })), ...added.map((after) => ({ after }))];
    }),
  ];
}

/** The duties for which the person has yet to be ready, in the months that are loaded. */
export function comingDuties(roster: Roster, now: number): ComingDuty[] {
  const versionOf = (duty: Duty | undefined, isProposed: boolean): DutyVersion[] =>
    duty ? [{ duty, calls: turnUpStepsOf(duty, selectContext(roster)), isProposed }] : [];

  return pairedDuties(roster, monthOf(addDays(jstDate(now), -LONGEST_DUTY_DAYS))).flatMap(({ before, after }) => {
    const isPending = before !== after && (!before || !after || contentDiffers([before.day], [after.day]));
    const versions = [...(isPending ? versionOf(after, true) : []), ...versionOf(before, false)].sort(
      (a, b) => a.duty.ready.epochMs - b.duty.ready.epochMs,
    );
    const date = versions[0]?.duty.day.date;
    const isComing = versions.some(
      ({ duty }) => duty.ready.epochMs > now && daysOfMonth(roster, monthOf(duty.day.date)),
    );
    return date && isComing ? { date, versions, isPending } : [];
  });
}

/** It goes by the earlier version. Once that is too near, the later one still gets its reminder. */
export const reminderDueMs = ({ versions }: ComingDuty, leadMin: number, notBeforeMs: number) =>
  versions.map(({ duty }) => duty.ready.epochMs - leadMin * MINUTE_MS).find((dueMs) => dueMs >= notBeforeMs);

/** Equal for two versions that call the person at the same times and places. */
export const callsKey = ({ calls }: DutyVersion) =>
  calls.map(({ kind, epochMs, airport }) => `${kind} ${epochMs} ${airport}`).join();
