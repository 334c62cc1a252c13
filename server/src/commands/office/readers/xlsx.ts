import { HOUR_MS, toInstant } from '@crewsched/core';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { MAX_CELLS, MAX_ROWS, MAX_UNPACKED_BYTES, MEGABYTE, type GridRow } from './grid';
import { Refusal } from './problems';

/** Small, because one step can inflate to a thousand times its size. */
const UNZIP_STEP_BYTES = 8192;
const MAX_PARTS = 2000;

/** Unpacks the XML parts, counting real bytes: the sizes that a zip declares can be false. */
function unpack(bytes: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;
  let partCount = 0;
  const unzip = new Unzip((entry) => {
    if (++partCount > MAX_PARTS) throw new Refusal(`The workbook has over ${MAX_PARTS} parts.`);
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new Refusal(
          `The workbook unpacks to over ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Save it as CSV, or split it.`,
        );
      }
      chunks.push(chunk);
      if (isLast) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNZIP_STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + UNZIP_STEP_BYTES), start + UNZIP_STEP_BYTES >= bytes.length);
  }
  return parts;
}

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in the whole rectangle up to the furthest cell, however few cells hold anything. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, address = '', rest = ''] of xml.matchAll(/\sr\s*=\s*["']([^"'<>]*)["']([^<>]{0,200})/g)) {
    const [, letters = '', digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    const row = Number(digits);
    if (!(row <= MAX_ROWS)) throw new Refusal('The workbook is damaged: a cell has no valid address.');
    if (!letters || rest.endsWith('/')) continue;
    rows = Math.max(rows, row);
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

/** The reader turns #N/A and formulas with no saved result into blanks, and a blank would continue the row above. */
const showErrorsAsText = (xml: string) =>
  xml
    .replaceAll(' t="e"', ' t="str"')
    .replace(/<c r="(\w+)"[^<>]*><f[^<>]*>[^<>]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g, (cell, address: string) =>
      cell.includes(' t="str"') && cell.includes('<v') ? cell : `<c r="${address}" t="str"><v>#FORMULA!</v></c>`,
    );

function repack(parts: Map<string, Buffer>): Uint8Array {
  let cells = 0;
  for (const [name, content] of parts) {
    if (!content.includes('sheetData')) continue;
    const xml = content.toString();
    cells += cellsSpanned(xml);
    if (cells > MAX_CELLS) {
      throw new Refusal(`The workbook spans over ${MAX_CELLS} cells. Clear any stray cell far from the table.`);
    }
    parts.set(name, Buffer.from(showErrorsAsText(xml)));
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

/** Excel stores a time as a moment soon after day zero of the workbook's calendar, which is one of these. */
const DAY_ZEROS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];
const MAX_TIME_CELL_HOURS = 100;

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // A time is a binary fraction of a day, so 06:40 can arrive as 06:39:59.999.
  const epochMs = Math.round(cell.getTime() / 1000) * 1000;
  if (Number.isNaN(epochMs)) return '#NUM!';
  const date = toInstant(epochMs).slice(0, 10);
  const clock = toInstant(epochMs).slice(11, 19);
  const hours = DAY_ZEROS.map((zero) => Math.floor((epochMs - zero) / HOUR_MS)).find(
    (count) => count >= 0 && count < MAX_TIME_CELL_HOURS,
  );
  return hours === undefined ? `${date} ${clock}` : `${hours}${clock.slice(2)}`;
}

export async function readSheets(bytes: Uint8Array): Promise<{ name: string; rows: GridRow[] }[]> {
  try {
    const sheets = await readWorkbook(repack(unpack(bytes)), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) })),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('The file is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
