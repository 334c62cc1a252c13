// Finds the row, or the two rows, that name a table's columns.
import { leastBy } from '@crewsched/core';
import { tidy } from './cells';
import type { Grid, GridRow } from './grid';

export interface HeaderRules<Column extends string> {
  required: Column[];
  columnsNamed(headings: string[]): (Column | undefined)[];
}

export interface Header<Column extends string> {
  /** Where in the grid its first row is. */
  index: number;
  rows: [GridRow, ...GridRow[]];
  headings: string[];
  columns: (Column | undefined)[];
  /** The required columns that it lacks. */
  missing: Column[];
  named: number;
}

const ROWS_SEARCHED = 100;

export function findHeader<Column extends string>(
  grid: Grid,
  { required, columnsNamed }: HeaderRules<Column>,
): Header<Column> | undefined {
  const early = grid.firstRows(ROWS_SEARCHED).map(({ line, cells }) => ({ line, cells: cells.map(tidy) }));

  function columnsOf(names: string[]) {
    const columns = columnsNamed(names);
    const missing = required.filter((column) => !columns.includes(column));
    return { columns, missing, named: new Set(columns.filter(Boolean)).size };
  }

  /** "Departure" over "time" names a column as a whole. Over "from", it only names a group. */
  function twoRowsAt(index: number): Header<Column> | undefined {
    const [upper, lower] = early.slice(index);
    if (!upper || !lower || upper.cells.filter(Boolean).length < 2) return undefined;
    let group = '';
    const headings = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, position) => {
      const above = upper.cells[position] ?? '';
      const below = lower.cells[position] ?? '';
      group = above || group;
      return below && below !== above ? `${group} ${below}`.trim() : above;
    });
    const names = headings.map((heading, at) => (columnsNamed([heading])[0] ? heading : lower.cells[at] || heading));
    return { index, rows: [upper, lower], headings, ...columnsOf(names) };
  }

  const fullest = (headers: Header<Column>[]) =>
    leastBy(
      headers.filter(({ named }) => named >= 2),
      ({ named }) => -named,
    );
  const singles = early.map((row, index): Header<Column> => ({
    index,
    rows: [row],
    headings: row.cells,
    ...columnsOf(row.cells),
  }));
  const single = fullest(singles);

  // A row of data cannot pass for the lower half, since its values would spoil the required columns' names.
  const withNext = single && twoRowsAt(single.index);
  if (withNext?.missing.length === 0) return withNext;
  const pairs = early.slice(0, single?.index).flatMap((_, index) => twoRowsAt(index) ?? []);
  return fullest([...singles, ...pairs.filter(({ missing }) => missing.length === 0)]);
}
