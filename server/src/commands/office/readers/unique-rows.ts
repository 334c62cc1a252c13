import type { TableRow } from './grid';
import { Problems } from './problems';
import type { Table } from './table';

/** Reads a list that has one item a row, and refuses the file if two items have one key. */
export function readUniqueRows<Column extends string, Item>(
  table: Table<Column>,
  read: (row: TableRow<Column>) => Item,
  identify: (item: Item) => { key?: string; name: string },
): Item[] {
  const problems = new Problems();
  const lines = new Map<string, number>();
  const items = [...table.rows].flatMap((row) => {
    const item = problems.attempt(row.line, () => read(row));
    if (!item) return [];
    const { name, key = name } = identify(item);
    if (lines.has(key)) problems.add(row.line, `${name} is also on line ${lines.get(key)}`);
    else lines.set(key, row.line);
    return [item];
  });
  problems.throwIfAny();
  return items;
}
