import { read, utils, type Range, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { tidy, yesOrNo } from './cells';
import { Grid } from './grid';
import { Refusal } from './problems';
import { cellText, type DateSystem } from './xlsx-cells';
import { checkExtent, checkSpan, unpack } from './xlsx-parts';

/** The texts of each row that has any, by the row's index. */
type Rows = Map<number, string[]>;

// SheetJS gives these two as an empty text and as a time in UTC, and leaves no sign that it did.
const FORMULA_WITH_NO_RESULT =
  /<(?:\w+:)?c\s[^<>]*?\br="(\w+)"[^<>]*>\s*<(?:\w+:)?f[^<>]*>(?:[^<>]*<\/(?:\w+:)?f>)?\s*<\/(?:\w+:)?c>/g;
const DATE_WITH_OFFSET = /\st="d"[^<>]*><(?:\w+:)?v>[^<>T]*T[^<>+-]*[+-](?!00:?00)/;

/** A tick or a time holds for each column that it is merged across. Other text, such as a wide "OFF", only fills room. */
const holdsAcross = (text: string) => yesOrNo(tidy(text)) === true || /^\d+:\d\d/.test(tidy(text));

/** A row with nothing of its own only makes the row above taller, and stays empty. */
function fillMerges(rows: Rows, merges: Range[], width: number) {
  for (const { s: first, e: last } of merges) {
    const text = rows.get(first.r)?.[first.c] ?? '';
    const across = holdsAcross(text) ? text : '';
    for (let row = first.r; row <= last.r; row++) {
      const texts = rows.get(row);
      // A value can lie hidden under a merge, and is overwritten too.
      for (let column = first.c; texts && column <= last.c && column < width; column++) {
        texts[column] = column === first.c ? text : across;
      }
    }
  }
}

function toGrid(sheet: WorkSheet | undefined, system: DateSystem, lackingResults: Set<string | undefined>): Grid {
  if (!sheet) throw new Error('A sheet cannot be read');
  const rows: Rows = new Map();
  let width = 0;
  sheet['!data']?.forEach((cells, row) => {
    const texts: string[] = [];
    for (const [key, cell] of Object.entries(cells)) {
      const column = Number(key);
      const isUncalculated =
        (cell.f ?? cell.F) &&
        (cell.t === 'z' || (!cell.v && lackingResults.has(utils.encode_cell({ r: row, c: column }))));
      const text = isUncalculated ? '#FORMULA!' : cellText(cell, system);
      if (text) texts[column] = text;
    }
    if (texts.length > 0) rows.set(row, texts);
    width = Math.max(width, texts.length);
  });
  checkSpan(rows.size * width);
  fillMerges(rows, sheet['!merges'] ?? [], width);

  const grid = new Grid({ rows: rows.size, cells: rows.size * width });
  for (const [row, texts] of rows) {
    grid.add({ line: row + 1, cells: Array.from({ length: width }, (_, column) => texts[column] ?? '') });
  }
  return grid;
}

/** SheetJS is given only the parts that were checked, so that it unpacks nothing itself. */
function checkWorkbook(bytes: Uint8Array) {
  const parts = unpack(bytes);
  const partsXml = Object.values(parts).map((part) => part.toString('latin1'));
  checkExtent(partsXml);
  if (partsXml.some((xml) => DATE_WITH_OFFSET.test(xml))) {
    throw new Refusal('The workbook has date cells with a UTC offset. Export them as text, or with no offset.');
  }
  const lackingResults = new Set(
    partsXml.flatMap((xml) => Array.from(xml.matchAll(FORMULA_WITH_NO_RESULT), ([, address]) => address)),
  );

  const zip = zipSync(parts, { level: 0 });
  return { zip: Buffer.from(zip.buffer, zip.byteOffset, zip.length), lackingResults };
}

function readWorkbook(bytes: Uint8Array) {
  const { zip, lackingResults } = checkWorkbook(bytes);
  const { SheetNames, Sheets, Workbook } = read(zip, {
    dense: true,
    cellDates: true,
    cellNF: true,
    cellHTML: false,
    sheetStubs: true,
  });
  const system = Workbook?.WBProps?.date1904 ? 1904 : 1900;
  return SheetNames.map((name) => ({ name, grid: toGrid(Sheets[name], system, lackingResults) }));
}

export function readSheets(bytes: Uint8Array): { name: string; grid: Grid }[] {
  try {
    return readWorkbook(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('The file is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
