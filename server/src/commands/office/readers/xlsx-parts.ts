// Keeps a workbook within the limits before SheetJS, which has none, reads it.
import { sum } from '@crewsched/core';
import { utils } from '@e965/xlsx';
import { Unzip, UnzipInflate } from 'fflate';
import { MAX_CELLS, MAX_ROWS, MAX_UNPACKED_BYTES, MEGABYTE } from './grid';
import { Refusal } from './problems';

/** Small, because one step can inflate to a thousand times its size. */
const UNZIP_STEP_BYTES = 8192;
const MAX_PARTS = 2000;
/** Leaves out pictures, and what would make SheetJS read the file as another kind of spreadsheet. */
const WORKBOOK_PART = /^(\[Content_Types\]\.xml|xl[\\/].*\.(xml|rels))$/i;

/** Counts real bytes: the sizes that a zip declares can be false. */
export function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  let partCount = 0;
  const unzip = new Unzip((entry) => {
    if (++partCount > MAX_PARTS) throw new Refusal(`The workbook has over ${MAX_PARTS} parts.`);
    if (!WORKBOOK_PART.test(entry.name)) return;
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
      if (isLast) parts[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNZIP_STEP_BYTES) {
    unzip.push(bytes.subarray(start, start + UNZIP_STEP_BYTES), start + UNZIP_STEP_BYTES >= bytes.length);
  }
  return parts;
}

/** The whole rectangle up to the furthest cell that holds anything. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 1;
  let written = 0;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?c[\s/>][^<>]{0,200}/g)) {
    if (++written > MAX_CELLS) break;
    const address = /\sr\s*=\s*["']([^"']*)/.exec(tag)?.[1];
    if (address === undefined) continue;
    const { r: row, c: column } = utils.decode_cell(address);
    if (!/^[A-Z]{1,3}[1-9]\d*$/.test(address) || row >= MAX_ROWS) {
      throw new Refusal('The workbook is damaged: a cell has no valid address.');
    }
    if (tag.endsWith('/')) continue;
    rows = Math.max(rows, row + 1);
    columns = Math.max(columns, column + 1);
  }
  return Math.max(rows * columns, written);
}

/** A few bytes can merge or link a whole sheet, and each cell of such a range is visited. */
function cellsInRanges(xml: string): number {
  let cells = 0;
  for (const [, range = ''] of xml.matchAll(/<(?:\w+:)?(?:mergeCell|hyperlink)\s[^<>]*?\bref=["']([^"'<>]*)/g)) {
    const { s: first, e: last } = utils.decode_range(range);
    cells += (Math.abs(last.r - first.r) + 1) * (Math.abs(last.c - first.c) + 1);
  }
  return cells;
}

export function checkSpan(cells: number): void {
  if (cells <= MAX_CELLS) return;
  throw new Refusal(`The workbook spans over ${MAX_CELLS} cells. Clear any stray cell far from the table.`);
}

export function checkExtent(partsXml: string[]): void {
  checkSpan(sum(partsXml.filter((xml) => xml.includes('sheetData')).map(cellsSpanned)));
  if (sum(partsXml.map(cellsInRanges)) <= MAX_CELLS) return;
  throw new Refusal(`The workbook merges or links over ${MAX_CELLS} cells. Clear those beyond the table.`);
}
