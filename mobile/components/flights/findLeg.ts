// A flight can be on the approved roster and on both sides of several changes, each time with other times.
import {
  flightKey,
  goesElsewhere,
  isSameFlight,
  jobContent,
  type DutyDay,
  type Job,
  type ScheduleChange,
} from '@crewsched/core';
import type { ChangeColumn } from '@/constants/routes';
import type { Roster } from '@/lib/roster';
import { selectPending, selectPendingOn } from '@/lib/rosterViews';

export interface Leg {
  job: Job;
  day: DutyDay;
}

export interface ShownLeg extends Leg {
  /** `former` is neither what the roster has nor what staff ask. */
  version: 'approved' | 'proposed' | 'former';
  /** The same flight on the approved roster. */
  approved?: Leg;
  /** The change that waits on its date, and the same flight as that change would leave it. */
  pending?: { change: ScheduleChange; proposed?: Leg };
}

interface Column extends Pick<ChangeColumn, 'side'> {
  change: ScheduleChange;
}

const isUnchanged = (a: Job, b: Job) => jobContent(a) === jobContent(b);

function legIn(days: DutyDay[], matches: (job: Job) => boolean): Leg | undefined {
  const legs = days.flatMap((day) => day.jobs.filter(matches).map((job) => ({ job, day })));
  return legs.find(({ job }) => goesElsewhere(job)) ?? legs[0];
}

const legWithId = (days: DutyDay[], id: string) =>
  legIn(days, ({ flightId }) => flightId !== null && flightKey(flightId) === flightKey(id));

/** The flight as the column has it. With no column, as it is approved, or else as it is proposed. */
export function findLeg(roster: Roster, id: string, column?: Column): ShownLeg | undefined {
  const approvedDays = Object.values(roster.months).flatMap((days) => days ?? []);
  const proposedDays = selectPending(roster).flatMap(({ after }) => after);
  const inColumn = column && legWithId(column.change[column.side], id);
  const leg = inColumn ?? legWithId(approvedDays, id) ?? legWithId(proposedDays, id);
  if (!leg) return undefined;

  // A flight that is retimed past midnight has another id.
  const counterpartIn = (days: DutyDay[]) => legWithId(days, id) ?? legIn(days, (job) => isSameFlight(job, leg.job));
  const approved = counterpartIn(approvedDays);
  const pendingAs = (change?: ScheduleChange) => change && { change, proposed: counterpartIn(change.after) };
  // Where the flight still stands, the current copy is shown: a settled change hears of no status.
  if (approved && isUnchanged(approved.job, leg.job)) {
    return {
      ...approved,
      version: 'approved',
      approved,
      pending: pendingAs(selectPendingOn(roster, approved.day.date)),
    };
  }
  const isWaiting = inColumn && column.change.status === 'PENDING';
  const pending = pendingAs(isWaiting ? column.change : selectPendingOn(roster, leg.day.date));
  return pending?.proposed && isUnchanged(pending.proposed.job, leg.job)
    ? { ...pending.proposed, version: 'proposed', approved, pending }
    : { ...leg, version: 'former', approved, pending };
}
