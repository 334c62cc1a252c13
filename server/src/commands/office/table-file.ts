import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { remark } from './output';
import { MAX_FILE_BYTES, MEGABYTE } from './readers/grid';
import { Refusal, quote } from './readers/problems';
import { parseTable, type TableShape } from './readers/table';

const SLOW_FROM_BYTES = 2 * MEGABYTE;
const FOOTER_ROWS_NAMED = 10;

export async function readTableFile<Column extends string>(path: string, shape: TableShape<Column>, sheet?: string) {
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((error: NodeJS.ErrnoException) => {
    throw new Refusal(`Cannot read ${path}: ${error.code === 'ENOENT' ? 'there is no such file' : error.message}`, {
      cause: error,
    });
  });
  if (bytes.length > MAX_FILE_BYTES)
    throw new Refusal(`The file is over ${MAX_FILE_BYTES / MEGABYTE} MB. Split it by person.`);

  const isSlow = bytes.length >= SLOW_FROM_BYTES;
  if (isSlow) remark(`Reading ${Math.round(bytes.length / MEGABYTE)} MB`);
  const table = await parseTable(bytes, shape, sheet);
  if (table.ignoredHeadings.length > 0) remark(`Columns not used: ${table.ignoredHeadings.map(quote).join(', ')}`);
  for (const { line, cells } of table.footer.slice(0, FOOTER_ROWS_NAMED)) {
    remark(`Line ${line} is passed over as a footnote or total: ${quote(cells.join(' '))}`);
  }
  if (table.footer.length > FOOTER_ROWS_NAMED) remark('So are the lines under it.');
  if (isSlow) remark(`Checking ${table.rows.length} rows`);
  return table;
}
