import {
  limitsOfRole,
  normalizeIdentifier,
  type CrewRecord,
  type CrewUser,
  type DateRange,
  type FormerBase,
  type HourLimit,
} from '@crewsched/core';
import type { Selectable } from 'kysely';
import type { Queries, Trx } from '../../platform/database/database';
import { readDocumentJson } from '../../platform/database/documents';
import type { Tables } from '../../platform/database/tables';
import { ApiError, notFound } from '../../platform/errors';
import { randomToken } from '../../platform/secrets';

export type Person = Selectable<Tables['crew']>;

export const newRevision = () => randomToken(12);

export const publishedRanges = (person: Pick<Person, 'published_ranges'>) =>
  JSON.parse(person.published_ranges) as DateRange[];

export const formerBases = (person: Person) => JSON.parse(person.former_bases) as FormerBase[];

/** The bases, and every place that the person's days or changes have named. */
export const placeCodes = (person: Person) => [
  ...new Set([
    person.base_airport,
    ...formerBases(person).map(({ airport }) => airport),
    ...(JSON.parse(person.place_codes) as string[]),
  ]),
];

/** Letter case and character width do not matter. */
const selectPerson = (db: Queries, accountId: string) =>
  db.selectFrom('crew').selectAll().where('folded_id', '=', normalizeIdentifier(accountId));

export const unknownAccount = (accountId: string) => notFound(`Account ${accountId}`);

export const findPerson = (db: Queries, accountId: string) => selectPerson(db, accountId).executeTakeFirst();

export const getPerson = (db: Queries, accountId: string): Promise<Person> =>
  selectPerson(db, accountId).executeTakeFirstOrThrow(() => unknownAccount(accountId));

/** Makes every other transaction on this person wait, on both databases, and reads them afresh. */
export const lockPerson = (trx: Trx, accountId: string): Promise<Person> =>
  selectPerson(trx, accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => unknownAccount(accountId));

export const toCrewRecord = (person: Person): CrewRecord => ({
  id: person.id,
  employeeNo: person.employee_no,
  displayName: person.display_name,
  baseAirport: person.base_airport,
  formerBases: formerBases(person),
  role: person.role,
  active: person.active === 1,
  activatedAt: person.activated_at,
});

export async function readCrewUser(db: Queries, sessionId: string): Promise<CrewUser> {
  const person = await db
    .selectFrom('sessions')
    .innerJoin('crew', 'crew.id', 'sessions.account_id')
    .selectAll('crew')
    .select('push_token')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!person?.activated_at) throw new ApiError('UNAUTHORIZED', 'Not signed in');
  const ranges = publishedRanges(person);
  const { active: _active, ...record } = toCrewRecord(person);
  return {
    ...record,
    hourLimits: limitsOfRole(JSON.parse(await readDocumentJson(db, 'hour_limits')) as HourLimit[], person.role),
    activatedAt: person.activated_at,
    pushToken: person.push_token,
    publishedFrom: ranges.at(0)?.from ?? null,
    publishedThrough: ranges.at(-1)?.to ?? null,
    publishedRanges: ranges,
  };
}
