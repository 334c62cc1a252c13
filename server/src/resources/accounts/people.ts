// Several people in one statement, since a round trip to the database costs more than a row does.
import { normalizeIdentifier } from '@crewsched/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { inBatches } from '../../platform/database/batches';
import type { Queries, Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { unknownAccount, type Person } from './crew';

export type WithPerson<Item> = Item & { person: Person };

async function addPeople<Item extends { accountId: string }>(
  crew: SelectQueryBuilder<Tables, 'crew', object>,
  items: Item[],
): Promise<WithPerson<Item>[]> {
  if (items.length === 0) return [];
  const foldedId = ({ accountId }: Item) => normalizeIdentifier(accountId);
  const found = await crew.selectAll().where('folded_id', 'in', items.map(foldedId)).execute();
  const people = new Map(found.map((person) => [person.folded_id, person]));
  return items.map((item) => {
    const person = people.get(foldedId(item));
    if (!person) throw unknownAccount(item.accountId);
    return { ...item, person };
  });
}

/** Gives each item with the person that it names. */
export const getPeople = <Item extends { accountId: string }>(db: Queries, items: Item[]) =>
  addPeople(db.selectFrom('crew'), items);

/** As `lockPerson`. Everybody locks in one order, so take all the people that a transaction needs in its first call. */
export const lockPeople = <Item extends { accountId: string }>(trx: Trx, items: Item[]) =>
  addPeople(trx.selectFrom('crew').orderBy('folded_id').forNoKeyUpdate(), items);

export async function updatePeople<Column extends 'revision' | 'published_ranges' | 'place_codes'>(
  trx: Trx,
  columns: Column[],
  people: Pick<Person, 'id' | Column>[],
): Promise<void> {
  // Both databases call a list's values column1, column2 and so on.
  const settings = columns.map((column, index) => sql`${sql.ref(column)} = ${sql.ref(`given.column${index + 2}`)}`);
  for (const batch of inBatches(people)) {
    const rows = batch.map((person) => sql`(${person.id}, ${sql.join(columns.map((column) => person[column]))})`);
    await sql`
      update crew set ${sql.join(settings)} from (values ${sql.join(rows)}) as given
      where id = given.column1`.execute(trx);
  }
}
