import type { PersonRange } from '@crewsched/core/contract';
import { sql } from 'kysely';

/** Picks the rows that lie in any of these people's ranges, of which there is at least one. */
export function within(table: 'days' | 'flight_links', ranges: PersonRange[]) {
  const owner = sql.ref(`${table}.account_id`);
  const each = ranges.map(({ accountId, from, to }) => sql`${owner} = ${accountId} and date between ${from} and ${to}`);
  return sql<boolean>`(${sql.join(each, sql` or `)})`;
}
