import { toInstant, type ScheduleChange } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Trx } from '../../../platform/database/database';
import { lockPerson } from '../../accounts/crew';
import { lastReadOf } from './last-read';
import { getChangeRow, parseChange, readReplacedBy, updateChange } from './store';

/** A phone that was in flight tells of a look only after staff have replaced the change, perhaps several times. */
async function passOnReading(trx: Trx, { userId, supersededBy }: ScheduleChange): Promise<void> {
  if (!supersededBy) return;
  const successor = parseChange(await getChangeRow(trx, userId, supersededBy));
  const lastRead = lastReadOf(await readReplacedBy(trx, successor), successor.seenAt);
  if (isDeepStrictEqual(lastRead, successor.lastRead)) return;
  await updateChange(trx, { ...successor, lastRead });
  await passOnReading(trx, successor);
}

/** The first time stands. A phone's clock may be wrong, so its time is held between the issue and now. */
export async function markSeen(trx: Trx, accountId: string, id: string, lookedAt?: string | null) {
  await lockPerson(trx, accountId);
  const change = parseChange(await getChangeRow(trx, accountId, id));
  if (change.seenAt) return change;
  const lookedMs = Math.min(lookedAt ? Date.parse(lookedAt) : Infinity, trx.now);
  const seen = { ...change, seenAt: toInstant(Math.max(lookedMs, Date.parse(change.issuedAt))) };
  await updateChange(trx, seen);
  await passOnReading(trx, seen);
  return seen;
}
