import { compareText, toInstant, type ChangeContent, type RosterInput, type ScheduleChange } from '@crewsched/core';
import type { Trx } from '../../../platform/database/database';
import { toUtcOrNull } from '../intake';
import type { RosterPlan } from '../plan';
import { carryDeadlines, earliestOf, readDeadlines } from './deadlines';
import { lastReadOf } from './last-read';
import { insertChange, newChangeId } from './store';

/** Stores a new change, with what it inherits from those that it replaces. Gives its id. */
export async function issueChange(
  trx: Trx,
  userId: string,
  content: ChangeContent,
  { replaced, sentAnew, onlyCarries }: RosterPlan,
  roster: RosterInput,
): Promise<string> {
  const own = { issuedAt: toInstant(trx.now), issuedBy: roster.issuedBy, reason: roster.reason || null };
  const earlier = replaced.flatMap(({ reasons }) => reasons).sort((a, b) => compareText(a.issuedAt, b.issuedAt));
  // On its own, an older reason would mislead beside days that it was not given for.
  const carriedReason = onlyCarries && replaced.length === 1 ? replaced[0]?.reason : null;
  const deadlines = carryDeadlines(
    content,
    sentAnew,
    toUtcOrNull(roster.respondBy),
    await readDeadlines(trx, replaced),
  );
  const change: ScheduleChange = {
    id: newChangeId(),
    userId,
    ...own,
    desk: roster.desk ?? replaced.findLast(({ desk }) => desk)?.desk ?? null,
    reason: own.reason ?? carriedReason ?? null,
    reasons: [...earlier, own],
    respondBy: earliestOf(deadlines),
    ...content,
    status: 'PENDING',
    approvedAt: null,
    supersededBy: null,
    seenAt: null,
    recordedAt: null,
    lastRead: lastReadOf(replaced),
  };
  await insertChange(trx, change, deadlines);
  return change.id;
}
