// What staff can do about a change that goes unanswered. Neither approves it.
import {
  areDaysOver,
  datesIn,
  rangeOf,
  rosterContext,
  toInstant,
  type CodeDefinition,
  type ScheduleChange,
} from '@crewsched/core';
import type { Trx } from '../../../platform/database/database';
import { readDocumentJson } from '../../../platform/database/documents';
import { ApiError, notFound } from '../../../platform/errors';
import { lockPerson } from '../../accounts/crew';
import { raiseAlert } from '../../push/alerts';
import { replaceDays } from '../store';
import { deadlinesFor } from './deadlines';
import { supersededRefusal } from './refusals';
import { getChangeRow, parseChange, updateChange } from './store';

/** Locks its owner's roster, and then reads it. */
async function lockChange(trx: Trx, id: string): Promise<ScheduleChange> {
  const owner = await trx.selectFrom('changes').select('account_id').where('id', '=', id).executeTakeFirst();
  if (!owner) throw notFound('Change');
  await lockPerson(trx, owner.account_id);
  return parseChange(await getChangeRow(trx, owner.account_id, id));
}

function checkPending(change: ScheduleChange): void {
  if (change.status === 'SUPERSEDED') throw supersededRefusal(change);
  if (change.status === 'APPROVED') throw new ApiError('ALREADY_APPROVED', 'Already approved');
}

/** A new deadline holds for every date of the change. */
export async function remindOfChange(trx: Trx, id: string, respondBy: string | null): Promise<ScheduleChange> {
  const change = await lockChange(trx, id);
  checkPending(change);
  raiseAlert(trx, { accountId: change.userId }, { type: 'schedule_change', targetId: id });
  if (!respondBy) return change;
  const moved = { ...change, respondBy };
  const deadlines = deadlinesFor(change, () => respondBy);
  await updateChange(trx, moved, deadlines);
  return moved;
}

/** Twice is the same as once. */
export async function recordAsFlown(trx: Trx, id: string): Promise<ScheduleChange> {
  const change = await lockChange(trx, id);
  if (change.recordedAt) return change;
  checkPending(change);
  const codes = JSON.parse(await readDocumentJson(trx, 'codes')) as CodeDefinition[];
  if (!areDaysOver(change, trx.now, rosterContext(codes))) {
    throw new ApiError('NOT_OVER', `Its days are not over. The last is ${change.toDate}`);
  }
  const recorded: ScheduleChange = { ...change, status: 'SUPERSEDED', recordedAt: toInstant(trx.now) };
  await replaceDays(trx, change.userId, datesIn(rangeOf(change)), change.after);
  await updateChange(trx, recorded);
  return recorded;
}
