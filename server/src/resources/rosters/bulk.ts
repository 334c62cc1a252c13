// Many people's rosters, with the result of sending them one after another.
import { MAX_RANGE_DAYS, countDates, normalizeIdentifier } from '@crewsched/core';
import type { PersonRange, PersonRosterInput, PersonRosterResult } from '@crewsched/core/contract';
import PQueue from 'p-queue';
import { batchesWithin } from '../../platform/batching';
import { onlyItem } from '../../platform/database/batches';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { checkRosters, previewRoster, publishRosters } from './publish';

/** Enough to share the cost of a transaction, and few enough that an approval does not wait long for its turn. */
const GROUP_LIMITS = [{ most: 16 }, { most: MAX_RANGE_DAYS, sizeOf: countDates }];
/** However many calls are under way, other writers wait for no more than these. */
const COMMITS_AT_ONCE = 2;

const isSamePerson = (a: PersonRange, b: PersonRange) =>
  normalizeIdentifier(a.accountId) === normalizeIdentifier(b.accountId);

export const inGroups = <Roster extends PersonRange>(rosters: Roster[]) =>
  batchesWithin<Roster>(rosters, GROUP_LIMITS, isSamePerson);

/** What is wrong with a roster. Anything else, such as a full disk, is thrown on and ends the call. */
function refusalIn(error: unknown) {
  if (error instanceof ApiError && error.status < 500) return error.body;
  throw error;
}

export function createPublisher(database: Database) {
  const commits = new PQueue({ concurrency: COMMITS_AT_ONCE });

  /** A refusal stores nothing of its group, and then each of the group's rosters is tried alone. */
  async function publish(groups: PersonRosterInput[][]): Promise<PersonRosterResult[]> {
    const results: PersonRosterResult[] = [];
    for (const group of groups) {
      try {
        const checked = await checkRosters(database.db, group);
        results.push(...(await commits.add(() => database.transact((trx) => publishRosters(trx, checked)))));
      } catch (thrown) {
        const error = refusalIn(thrown);
        if (group.length === 1) results.push({ accountId: onlyItem(group).accountId, error });
        else results.push(...(await publish(group.map((roster) => [roster]))));
      }
    }
    return results;
  }
  return (rosters: PersonRosterInput[]) => publish(inGroups(rosters));
}

export async function previewOne(
  database: Database,
  roster: PersonRosterInput,
  now: number,
): Promise<PersonRosterResult> {
  const { accountId } = roster;
  try {
    return { accountId, ...(await database.snapshot((db) => previewRoster(db, roster, now))) };
  } catch (thrown) {
    return { accountId, error: refusalIn(thrown) };
  }
}
