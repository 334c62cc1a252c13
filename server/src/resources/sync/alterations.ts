// Each person's log of what their latest revisions altered.
import { groupBy } from '@crewsched/core';
import { sql } from 'kysely';
import { savedAtCommit } from '../../platform/database/at-commit';
import { inBatches } from '../../platform/database/batches';
import type { Queries, Trx } from '../../platform/database/database';
import { sendFrame } from '../../platform/sockets/send-frame';
import { newRevision } from '../accounts/crew';
import { lockPeople, updatePeople, type WithPerson } from '../accounts/people';

/** Each flight or status that the office sends is a revision. A phone that is further behind gets a whole sync. */
export const REVISIONS_KEPT = 250;

export interface Alteration {
  /** Those whose approved days differ. */
  dates: string[];
  changeIds: string[];
  /** Flights whose record differs, or that are newly on a date of the roster or of a pending change. */
  flightKeys: string[];
  documents: ('me' | 'places')[];
}

const unique = <Item>(items: Item[]) => [...new Set(items)];

const merge = (alterations: Partial<Alteration>[]): Alteration => ({
  dates: unique(alterations.flatMap(({ dates = [] }) => dates)),
  changeIds: unique(alterations.flatMap(({ changeIds = [] }) => changeIds)),
  flightKeys: unique(alterations.flatMap(({ flightKeys = [] }) => flightKeys)),
  documents: unique(alterations.flatMap(({ documents = [] }) => documents)),
});

async function logRevisions(trx: Trx, altered: WithPerson<{ summary: string }>[]): Promise<void> {
  const steps = altered.map(({ person, summary }) => ({
    account_id: person.id,
    position: sql<number>`(select coalesce(max(position), 0) + 1 from alterations where account_id = ${person.id})`,
    from_revision: person.revision,
    to_revision: newRevision(),
    summary,
  }));
  const revised = steps.map((step) => ({ id: step.account_id, revision: step.to_revision }));
  await updatePeople(trx, ['revision'], revised);
  const logged = await trx.insertInto('alterations').values(steps).returning(['account_id', 'position']).execute();
  const tooOld = logged
    .filter(({ position }) => position > REVISIONS_KEPT)
    .map(
      ({ account_id, position }) =>
        sql<boolean>`account_id = ${account_id} and position <= ${position - REVISIONS_KEPT}`,
    );
  if (tooOld.length === 0) return;
  await trx
    .deleteFrom('alterations')
    .where((eb) => eb.or(tooOld))
    .execute();
}

async function addRevisions(trx: Trx, notes: (Partial<Alteration> & { accountId: string })[]): Promise<void> {
  const noted = groupBy(notes, ({ accountId }) => accountId);
  const altered = [...noted].map(([accountId, parts]) => ({ accountId, summary: JSON.stringify(merge(parts)) }));
  for (const batch of inBatches(await lockPeople(trx, altered))) await logRevisions(trx, batch);

  const alerts = trx.broadcasts.filter((broadcast) => 'frame' in broadcast && broadcast.frame.type === 'alert');
  const alerted = new Set(alerts.flatMap(({ to }) => (to === 'everyone' ? [] : to.accountId)));
  for (const accountId of noted.keys()) {
    if (!alerted.has(accountId)) sendFrame(trx, { accountId }, { type: 'roster_updated' });
  }
}

const note = savedAtCommit(addRevisions);

/**
 * Every function that writes what a phone keeps calls this. As the transaction ends, the person gets one new revision,
 * and one frame unless they have been alerted.
 */
export function noteAlteration(trx: Trx, accountId: string, alteration: Partial<Alteration>): void {
  if (Object.values(alteration).some((list) => list.length > 0)) note(trx, { ...alteration, accountId });
}

/** All that altered between two revisions, if the log leads from one to the other with no step missing. */
export async function readAlteration(
  db: Queries,
  accountId: string,
  from: string,
  to: string,
): Promise<Alteration | undefined> {
  const log = db.selectFrom('alterations').where('account_id', '=', accountId);
  const first = log.select('position').where('from_revision', '=', from);
  const steps = await log.selectAll().where('position', '>=', first).orderBy('position').execute();
  let reached = from;
  for (const step of steps) {
    if (step.from_revision !== reached) return undefined;
    reached = step.to_revision;
  }
  return reached === to ? merge(steps.map(({ summary }) => JSON.parse(summary) as Alteration)) : undefined;
}
