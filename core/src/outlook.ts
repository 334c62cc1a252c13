import { jobContent } from './content';
import type { DutyDay, Job, ScheduleChange } from './contract';
import { asDuty, changeCovers, withChanges, type Duty, type RosterContext } from './duty';

export interface Upcoming extends Duty {
  onDuty: boolean;
  /** On duty, the job in hand or the next one. Absent once only the release is left. */
  job?: Job;
}

export interface Outlook {
  approved?: Upcoming;
  /** Set when a pending change would alter the above. No `upcoming` means that no duty would be left. */
  proposed?: { changeId: string; upcoming?: Upcoming };
}

function firstUnfinished(days: DutyDay[], now: number, context: RosterContext): Upcoming | undefined {
  for (const day of days) {
    const duty = asDuty(day, context);
    if (!duty || Date.parse(duty.end.utc) <= now) continue;
    const onDuty = Date.parse(duty.start.utc) <= now;
    return { ...duty, onDuty, job: onDuty ? day.jobs.find((job) => Date.parse(job.endUtc) > now) : undefined };
  }
  return undefined;
}

function whatToDo(upcoming: Upcoming | undefined): string {
  if (!upcoming) return '';
  if (!upcoming.onDuty) return `report ${upcoming.start.utc} ${upcoming.start.airport}`;
  return upcoming.job ? jobContent(upcoming.job) : `release ${upcoming.end.utc}`;
}

/** Answers "when do I next report, and where?", both as approved and as staff propose. */
export function outlookAt(now: number, days: DutyDay[], pending: ScheduleChange[], context: RosterContext): Outlook {
  const approved = firstUnfinished(days, now, context);
  const upcoming = firstUnfinished(withChanges(days, pending), now, context);
  if (whatToDo(approved) === whatToDo(upcoming)) return { approved };
  const change = [approved?.day.date, upcoming?.day.date]
    .sort()
    .flatMap((date) => pending.filter((candidate) => date && changeCovers(candidate, date)))[0];
  return { approved, proposed: change && { changeId: change.id, upcoming } };
}
