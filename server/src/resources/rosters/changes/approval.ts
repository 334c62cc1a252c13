import {
  APPROVAL_LOCK_MS,
  APPROVAL_TRIES,
  datesIn,
  rangeOf,
  toInstant,
  type ClosedAttempt,
  type ScheduleChange,
} from '@crewsched/core';
import type { Queries, Trx } from '../../../platform/database/database';
import { ApiError } from '../../../platform/errors';
import type { Services } from '../../../platform/resource';
import { getPerson, lockPerson, type Person } from '../../accounts/crew';
import { isRightPassword } from '../../accounts/passwords';
import { appendEvent } from '../../events/feed';
import { replaceDays } from '../store';
import { findClosedAttempt, saveClosedAttempt } from './closed-attempts';
import { supersededRefusal } from './refusals';
import { getChangeRow, parseChange, updateChange } from './store';

/** As many as a small server gets through well within the 15 s that the app waits. */
export const APPROVALS_AT_ONCE = 300;
const BUSY_FOR_SEC = 5;

interface Attempt {
  accountId: string;
  changeId: string;
  /** Without one, the attempt cannot be closed. */
  attemptId?: string;
}

interface Caller {
  password: string;
  hasGone(): boolean;
}

const triesOf = (person: Person, now: number) =>
  person.locked_until_ms > now
    ? { triesLeft: 0, retryAfterSec: Math.ceil((person.locked_until_ms - now) / 1000) }
    : { triesLeft: APPROVAL_TRIES - person.wrong_passwords };

/** The change, unless it cannot be approved now whatever the password. */
async function readApprovable(
  db: Queries,
  person: Person,
  { changeId, attemptId }: Attempt,
  now: number,
): Promise<ScheduleChange> {
  const change = parseChange(await getChangeRow(db, person.id, changeId));
  if (change.status === 'SUPERSEDED') throw supersededRefusal(change);
  if (change.status === 'APPROVED') return change;
  const { retryAfterSec } = triesOf(person, now);
  if (retryAfterSec) throw new ApiError('LOCKED', 'Too many attempts', { retryAfterSec });
  if (attemptId && (await findClosedAttempt(db, person.id, attemptId))) {
    throw new ApiError('ATTEMPT_CLOSED', 'This attempt has ended. Send a new attemptId');
  }
  return change;
}

async function countWrongPassword(trx: Trx, person: Person, { attemptId }: Attempt): Promise<ApiError> {
  if (attemptId) await saveClosedAttempt(trx, person.id, attemptId, { wrongPassword: true });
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

async function approve(services: Services, attempt: Attempt, caller: Caller): Promise<ScheduleChange> {
  const { database, now } = services;
  function dropIfGone() {
    if (caller.hasGone()) throw new ApiError('ATTEMPT_CLOSED', 'The caller stopped waiting');
  }
  const person = await getPerson(database.db, attempt.accountId);
  const seen = await readApprovable(database.db, person, attempt, now());
  if (seen.status === 'APPROVED') return seen;

  // The check is slow, so no lock is held during it. Its verdict counts, and is told, only if nothing has changed since.
  const right = await isRightPassword(services, person, 'approval', caller.password, dropIfGone);
  const outcome = await database.transact(async (trx) => {
    const locked = await lockPerson(trx, attempt.accountId);
    const change = await readApprovable(trx, locked, attempt, trx.now);
    if (change.status === 'APPROVED') return change;
    // Hanging up takes back an approval, but not a guess that has been checked.
    if (!right) return countWrongPassword(trx, locked, attempt);
    const approved = await applyChange(trx, change);
    // After the last wait for a lock. Throwing undoes the change.
    dropIfGone();
    return approved;
  });
  // Thrown inside the transaction, a wrong password would undo its own count.
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

async function closeAttempt(trx: Trx, { accountId, changeId, attemptId }: Required<Attempt>): Promise<ClosedAttempt> {
  const person = await lockPerson(trx, accountId);
  const change = parseChange(await getChangeRow(trx, accountId, changeId));
  const closed = await findClosedAttempt(trx, accountId, attemptId);
  if (!closed && change.status === 'PENDING')
    await saveClosedAttempt(trx, accountId, attemptId, { wrongPassword: false });
  return { change, wrongPassword: closed?.wrong_password === 1, ...triesOf(person, trx.now) };
}

/**
 * A person's calls take turns, so that a burst of guesses meets the lockout before it meets the password check, and
 * a guess that is being checked is not taken back.
 */
export function createApprover(services: Services) {
  const lastCall = new Map<string, Promise<unknown>>();
  function inTurn<Result>({ accountId }: Attempt, run: () => Promise<Result>): Promise<Result> {
    const thisCall = (lastCall.get(accountId) ?? Promise.resolve()).then(run, run);
    lastCall.set(accountId, thisCall);
    return thisCall.finally(() => lastCall.get(accountId) === thisCall && lastCall.delete(accountId));
  }

  let underWay = 0;
  async function approveUnlessBusy(attempt: Attempt, caller: Caller) {
    if (underWay >= APPROVALS_AT_ONCE) {
      throw new ApiError('BUSY', 'The server is busy. Try again shortly', { retryAfterSec: BUSY_FOR_SEC });
    }
    underWay += 1;
    return approve(services, attempt, caller).finally(() => (underWay -= 1));
  }

  return {
    approve: (attempt: Attempt, caller: Caller) => inTurn(attempt, () => approveUnlessBusy(attempt, caller)),
    close: (attempt: Required<Attempt>) =>
      inTurn(attempt, () => services.database.transact((trx) => closeAttempt(trx, attempt))),
  };
}
