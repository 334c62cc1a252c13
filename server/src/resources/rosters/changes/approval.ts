import { APPROVAL_LOCK_MS, APPROVAL_TRIES, datesIn, rangeOf, toInstant, type ScheduleChange } from '@crewsched/core';
import type { Queries, Trx } from '../../../platform/database/database';
import { ApiError } from '../../../platform/errors';
import type { Services } from '../../../platform/resource';
import { getPerson, type Person } from '../../accounts/crew';
import { isRightPassword } from '../../accounts/passwords';
import { appendEvent } from '../../events/feed';
import { lockRoster, replaceDays } from '../store';
import { supersededRefusal } from './refusals';
import { getChangeRow, parseChange, updateChange } from './store';

/** The change, unless it cannot be approved now whatever the password. */
async function readApprovable(db: Queries, person: Person, changeId: string, now: number): Promise<ScheduleChange> {
  const change = parseChange(await getChangeRow(db, person.id, changeId));
  if (change.status === 'SUPERSEDED') throw supersededRefusal(change);
  if (change.status === 'PENDING' && person.locked_until_ms > now) {
    const retryAfterSec = Math.ceil((person.locked_until_ms - now) / 1000);
    throw new ApiError('LOCKED', 'Too many attempts', { retryAfterSec });
  }
  return change;
}

async function countWrongPassword(trx: Trx, person: Person): Promise<ApiError> {
  const triesLeft = APPROVAL_TRIES - person.wrong_passwords - 1;
  await trx
    .updateTable('crew')
    .set(
      triesLeft > 0
        ? { wrong_passwords: person.wrong_passwords + 1 }
        : { wrong_passwords: 0, locked_until_ms: trx.now + APPROVAL_LOCK_MS },
    )
    .where('id', '=', person.id)
    .execute();
  const retryAfterSec = triesLeft > 0 ? undefined : APPROVAL_LOCK_MS / 1000;
  return new ApiError('WRONG_PASSWORD', 'Wrong password', { triesLeft, retryAfterSec });
}

async function applyChange(trx: Trx, change: ScheduleChange): Promise<ScheduleChange> {
  const { id: changeId, userId: accountId, fromDate, toDate } = change;
  const approved: ScheduleChange = { ...change, status: 'APPROVED', approvedAt: toInstant(trx.now) };
  await replaceDays(trx, accountId, datesIn(rangeOf(change)), change.after);
  await updateChange(trx, approved);
  await trx.updateTable('crew').set({ wrong_passwords: 0 }).where('id', '=', accountId).execute();
  await appendEvent(trx, { type: 'change_approved', accountId, changeId, fromDate, toDate });
  return approved;
}

async function approve(services: Services, accountId: string, changeId: string, password: string) {
  const { database, now } = services;
  const person = await getPerson(database.db, accountId);
  const seen = await readApprovable(database.db, person, changeId, now());
  if (seen.status === 'APPROVED') return seen;

  // The check is slow, so no lock is held during it. Its verdict counts, and is told, only if nothing has changed since.
  const right = await isRightPassword(services, person, 'approval', password);
  const outcome = await database.transact(async (trx) => {
    const locked = await lockRoster(trx, accountId);
    const change = await readApprovable(trx, locked, changeId, trx.now);
    if (change.status === 'APPROVED') return change;
    return right ? applyChange(trx, change) : countWrongPassword(trx, locked);
  });
  // Thrown inside the transaction, a wrong password would undo its own count.
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** A person's tries take turns, so that a burst of guesses meets the lockout before it meets the password check. */
export function createApprover(services: Services) {
  const lastTry = new Map<string, Promise<unknown>>();
  return (accountId: string, changeId: string, password: string): Promise<ScheduleChange> => {
    const run = () => approve(services, accountId, changeId, password);
    const thisTry = (lastTry.get(accountId) ?? Promise.resolve()).then(run, run);
    lastTry.set(accountId, thisTry);
    return thisTry.finally(() => lastTry.get(accountId) === thisTry && lastTry.delete(accountId));
  };
}
