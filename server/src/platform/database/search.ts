import { foldForSearch } from '@crewsched/core';
import { sql, type SqlBool } from 'kysely';
import { setImmediate } from 'node:timers/promises';

/** More than the largest page, so that a plain listing takes one slice. */
export const SLICE_ROWS = 250;

/** Whether a column of folded text holds what was typed. `%` and `_` mean themselves. */
export function contains(column: string, typed = '') {
  const needle = foldForSearch(typed).trim();
  if (!needle) return sql<SqlBool>`1 = 1`;
  return sql<SqlBool>`${sql.ref(column)} like ${`%${needle.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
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
