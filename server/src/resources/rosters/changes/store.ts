import type { ScheduleChange } from '@crewsched/core';
import { nextNumber } from '../../../platform/database/counters';
import type { Queries, Trx } from '../../../platform/database/database';
import { notFound } from '../../../platform/errors';
import { readableCode } from '../../../platform/secrets';
import { noteAlteration } from '../../sync/alterations';
import { linkFlights, noteNewFlights } from '../flights/links';
import type { Deadlines } from './deadlines';

/** Random, so that an id that crew or staff have quoted never names another change after a restore. */
export const newChangeId = () => `CHG-${readableCode(10)}`;

export const parseChange = ({ json }: { json: string }) => JSON.parse(json) as ScheduleChange;

export const changesOf = (db: Queries, accountId: string) =>
  db.selectFrom('changes').where('account_id', '=', accountId);

export async function getChangeRow(db: Queries, accountId: string, id: string) {
  const row = await changesOf(db, accountId).select(['json', 'seq']).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Change');
  return row;
}

/** Each person's oldest first. */
export async function readPending(db: Queries, accountIds: string[]): Promise<ScheduleChange[]> {
  const pending = db.selectFrom('changes').where('account_id', 'in', accountIds).where('status', '=', 'PENDING');
  return (await pending.select('json').orderBy('account_id').orderBy('seq').execute()).map(parseChange);
}

/** Oldest first. */
export async function readReplacedBy(db: Queries, { id, userId }: ScheduleChange): Promise<ScheduleChange[]> {
  const replaced = changesOf(db, userId).where('status', '=', 'SUPERSEDED').where('superseded_by', '=', id);
  return (await replaced.select('json').orderBy('seq').execute()).map(parseChange);
}

export async function insertChange(trx: Trx, change: ScheduleChange, deadlines: Deadlines): Promise<void> {
  const { id, userId, status } = change;
  const days = [...change.before, ...change.after];
  noteAlteration(trx, userId, { changeIds: [id] });
  await noteNewFlights(trx, days);
  await linkFlights(trx, id, days);
  const seq = await nextNumber(trx, 'changes');
  await trx
    .insertInto('changes')
    .values({ id, seq, account_id: userId, status, deadlines: JSON.stringify(deadlines), json: JSON.stringify(change) })
    .execute();
}

/** Its dates keep their deadlines, unless new ones are given. */
export async function updateChange(trx: Trx, change: ScheduleChange, deadlines?: Deadlines): Promise<void> {
  noteAlteration(trx, change.userId, { changeIds: [change.id] });
  await trx
    .updateTable('changes')
    .set({
      status: change.status,
      superseded_by: change.supersededBy,
      deadlines: deadlines && JSON.stringify(deadlines),
      json: JSON.stringify(change),
    })
    .where('id', '=', change.id)
    .execute();
}
