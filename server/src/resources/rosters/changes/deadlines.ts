// Each date of a change has its own deadline, so that it can be carried into a replacement. Crew see the earliest.
import { datesAlteredBy, type ChangeContent, type ScheduleChange } from '@crewsched/core';
import type { Queries } from '../../../platform/database/database';

/** By date. One with no deadline is left out. */
export type Deadlines = Record<string, string>;

export const earliestOf = (deadlines: Deadlines) => Object.values(deadlines).sort()[0] ?? null;

export function deadlinesFor(change: ChangeContent, deadlineOn: (date: string) => string | null): Deadlines {
  const deadlines: Deadlines = {};
  for (const date of datesAlteredBy(change)) {
    const deadline = deadlineOn(date);
    if (deadline) deadlines[date] = deadline;
  }
  return deadlines;
}

/** Of pending changes, which share no date. */
export async function readDeadlines(db: Queries, changes: ScheduleChange[]): Promise<Deadlines> {
  const all: Deadlines = {};
  for (const change of changes.filter(({ respondBy }) => respondBy)) {
    const row = await db.selectFrom('changes').select('deadlines').where('id', '=', change.id).executeTakeFirst();
    Object.assign(all, row?.deadlines ? JSON.parse(row.deadlines) : deadlinesFor(change, () => change.respondBy));
  }
  return all;
}

/** A new deadline governs the dates sent anew, and carried dates keep theirs. With none given, the old one stands. */
export function carryDeadlines(change: ChangeContent, sentAnew: string[], given: string | null, old: Deadlines) {
  const standing = earliestOf(old);
  if (!given && !standing) return {};
  return deadlinesFor(change, (date) =>
    sentAnew.includes(date) ? (given ?? old[date] ?? standing) : (old[date] ?? null),
  );
}
