import { sql, type SqlBool } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { searchWords } from './searchable';

/** More than the largest page, so that a plain listing takes one slice. */
export const SLICE_ROWS = 250;

/** Whether a column of searchable text holds every word that was typed. `%` and `_` mean themselves. */
export function contains(column: string, typed = '') {
  const matches = searchWords(typed).map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`${sql.join([sql`1 = 1`, ...matches], sql` and `)}`;
}

/**
 * No index can find a single Japanese character, so a search reads every row. SQLite runs on the server's one thread,
 * and so the reading is done a slice at a time, with other requests served in between.
 */
export async function searchInSlices<Cursor, Row>(
  start: Cursor,
  limit: number,
  readSlice: (below: Cursor, wanted: number) => Promise<{ rows: Row[]; next: Cursor | undefined }>,
): Promise<Row[]> {
  const found: Row[] = [];
  for (let cursor = start; ; await setImmediate()) {
    const { rows, next } = await readSlice(cursor, limit - found.length);
    found.push(...rows);
    if (next === undefined || found.length === limit) return found;
    cursor = next;
  }
}
