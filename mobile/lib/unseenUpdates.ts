// A coming duty can alter with no approval: a new hotel or note, or a server put back from a backup.
import {
  anythingDiffers,
  boundsOf,
  datesAlteredBy,
  datesIn,
  daysByDate,
  inRange,
  jstDate,
  monthRange,
  type DateRange,
  type DutyDay,
  type ScheduleChange,
} from '@crewsched/core';

/** For each date that has altered unseen, its days as the person last knew them. */
export type LastSeen = Record<string, DutyDay[] | undefined>;

export interface Copy {
  months: Record<string, DutyDay[] | undefined>;
  changes: ScheduleChange[];
  published: DateRange[];
}

export const isPublished = ({ published }: Copy, date: string) => published.some((range) => inRange(date, range));

export const onDate = (days: DutyDay[], date: string) => days.filter((day) => day.date === date);

export const isComing = (date: string, days: DutyDay[], now: number) =>
  date >= jstDate(now) || days.some((day) => (boundsOf(day)?.endMs ?? 0) > now);

/** What each date became by the approvals that the held copy does not know of. The server lists the newest first. */
function newlyApproved(held: ScheduleChange[], fresh: ScheduleChange[]): Map<string, DutyDay[]> {
  const known = new Set(held.filter(({ status }) => status === 'APPROVED').map(({ id }) => id));
  return new Map(
    fresh
      .filter(({ id, status }) => status === 'APPROVED' && !known.has(id))
      .reverse()
      .flatMap((change) => datesAlteredBy(change).map((date) => [date, onDate(change.after, date)])),
  );
}

/** Brings `lastSeen` up to date as fresh months take the place of the held ones. */
export function trackUpdates(held: Copy & { lastSeen: LastSeen }, fresh: Copy, now: number) {
  // Only a restore takes a date out of the published ones, and its duty must not read as cancelled.
  const canTell = (date: string, days: DutyDay[] = []) => isComing(date, days, now) && isPublished(fresh, date);
  const lastSeen = new Map(Object.entries(held.lastSeen).filter(([date, days]) => canTell(date, days)));
  const approved = newlyApproved(held.changes, fresh.changes);

  for (const [month, row] of Object.entries(fresh.months)) {
    const heldRow = held.months[month];
    if (!row || !heldRow) continue;
    const heldDays = daysByDate(heldRow);
    const freshDays = daysByDate(row);
    for (const date of datesIn(monthRange(month))) {
      const known = approved.get(date) ?? lastSeen.get(date) ?? heldDays.get(date) ?? [];
      const days = freshDays.get(date) ?? [];
      const isUpdate =
        canTell(date, [...known, ...days]) &&
        (isPublished(held, date) || lastSeen.has(date)) &&
        anythingDiffers(known, days);
      if (isUpdate) lastSeen.set(date, known);
      else lastSeen.delete(date);
    }
  }
  return Object.fromEntries(lastSeen) satisfies LastSeen;
}
