import { createReadStream } from 'node:fs';
import { reasonOf } from '../../platform/reasons';
import { remark } from './output';
import { MAX_FILE_BYTES, MEGABYTE, type GridRow } from './readers/grid';
import { Refusal, quote } from './readers/problems';
import { parseTable, type TableShape } from './readers/table';

const SLOW_FROM_BYTES = 2 * MEGABYTE;
const MAX_ROWS_NAMED = 10;

function remarkPassedOver(rows: GridRow[], reasonFor: (row: GridRow) => string) {
  for (const row of rows.slice(0, MAX_ROWS_NAMED)) {
    remark(`Line ${row.line} is passed over ${reasonFor(row)}`);
  }
  if (rows.length > MAX_ROWS_NAMED) remark(`So are ${rows.length - MAX_ROWS_NAMED} more.`);
}

export async function readTableFile<Column extends string>(path: string, shape: TableShape<Column>, sheet?: string) {
  const reading = createReadStream(path, { end: MAX_FILE_BYTES, highWaterMark: MEGABYTE }).toArray();
  const bytes = await reading.then(Buffer.concat).catch((cause: unknown) => {
    throw new Refusal(`Cannot read ${path}: ${reasonOf(cause)}`, { cause });
  });
  if (bytes.length > MAX_FILE_BYTES)
    throw new Refusal(`The file is over ${MAX_FILE_BYTES / MEGABYTE} MB. Split it by person.`);

  const isSlow = bytes.length >= SLOW_FROM_BYTES;
  if (isSlow) remark(`Reading ${Math.round(bytes.length / MEGABYTE)} MB`);
  const table = await parseTable(bytes, shape, sheet);
  if (table.ignoredHeadings.length > 0) remark(`Columns not used: ${table.ignoredHeadings.map(quote).join(', ')}`);
  // These are not quoted, since they may hold passwords.
  remarkPassedOver(table.rowsAbove, () => 'since it is above the header.');
  remarkPassedOver(table.footer, ({ cells }) => `as a footnote or total: ${quote(cells.join(' '))}`);
  if (isSlow) remark(`Checking ${table.rows.length} rows`);
  return table;
}
