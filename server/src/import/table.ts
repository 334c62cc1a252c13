// Finds the table in a CSV file or workbook, and names its cells by column.
import { isSpreadsheetError, tidy } from './cells';
import type { GridRow } from './grid';
import { Problems, Refusal, quote } from './problems';

export interface TableShape<Column extends string> {
  /** Each column's other names. Case, width, spaces, punctuation and a note in brackets do not matter. */
  columns: Record<Column, string[]>;
  required: Column[];
}

export interface TableRow<Column extends string> {
  line: number;
  /** The cell as it was saved. It is empty if the file lacks the column. */
  cell(column: Column): string;
}

export interface Table<Column extends string> {
  /** Any title and notes above the header. */
  preamble: GridRow[];
  headerLine: number;
  headings: Partial<Record<Column, string>>;
  ignoredHeadings: string[];
  rows: TableRow<Column>[];
}

const ROWS_SEARCHED_FOR_HEADER = 100;
const MAX_HEADING_LENGTH = 80;

const headingKey = (heading: string) =>
  tidy(heading.slice(0, MAX_HEADING_LENGTH))
    .toLowerCase()
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/(utc|jst|lcl|local)$/, '');

const columnsOf = <Column extends string>(shape: TableShape<Column>) => Object.keys(shape.columns) as Column[];

function columnFinder<Column extends string>(shape: TableShape<Column>) {
  const byKey = new Map(
    columnsOf(shape).flatMap((column) => [column, ...shape.columns[column]].map((name) => [headingKey(name), column])),
  );
  return (heading: string) => byKey.get(headingKey(heading));
}

/** True where a heading holds the name, or would with one letter added, dropped, changed or moved. */
function resembles(heading: string, name: string): boolean {
  const lessOneLetter = (word: string) => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];
  const variants = new Set(lessOneLetter(name));
  return name.length >= 4 && (heading.includes(name) || lessOneLetter(heading).some((word) => variants.has(word)));
}

/** The early row that names the most columns, and the required columns that it lacks. */
function findHeader<Column extends string>(rows: GridRow[], shape: TableShape<Column>) {
  const columnNamed = columnFinder(shape);
  const candidates = rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map((row) => {
    const columns = row.cells.map(columnNamed);
    const missing = shape.required.filter((column) => !columns.includes(column));
    return { row, columns, missing, named: new Set(columns.filter(Boolean)).size };
  });
  return candidates.filter(({ named }) => named >= 2).toSorted((a, b) => b.named - a.named)[0];
}

function toTable<Column extends string>(grid: GridRow[], shape: TableShape<Column>): Table<Column> {
  const header = findHeader(grid, shape);
  if (!header) throw new Refusal(`The file has no header row. It needs one that names ${shape.required.join(', ')}.`);

  const problems = new Problems();
  const { line: headerLine, cells: headingCells } = header.row;
  const positions: Partial<Record<Column, number>> = {};
  const preamble = grid.slice(0, grid.indexOf(header.row));
  const table: Table<Column> = { preamble, headerLine, headings: {}, ignoredHeadings: [], rows: [] };
  for (const column of header.missing) problems.add(headerLine, `the header has no "${column}" column`);
  for (const [position, heading] of headingCells.map(tidy).entries()) {
    const column = header.columns[position];
    if (column) {
      const twin = table.headings[column];
      if (twin) problems.add(headerLine, `${quote(twin)} and ${quote(heading)} both name the "${column}" column`);
      positions[column] = position;
      table.headings[column] = heading;
    } else if (heading) {
      // Ignoring a misspelt column would drop its values without a word.
      const meant = columnsOf(shape).find(
        (name) => !header.columns.includes(name) && resembles(headingKey(heading), headingKey(name)),
      );
      if (meant)
        problems.add(headerLine, `${quote(heading)} is not a column. Call it "${meant}", or something less alike`);
      table.ignoredHeadings.push(heading);
    }
  }
  problems.throwIfAny();

  const used = Object.entries(positions) as [Column, number][];
  for (const { line, cells } of grid) {
    const cell = (column: Column) => cells[positions[column] ?? -1] ?? '';
    const isHeaderAgain = shape.required.every((column) => tidy(cell(column)) === table.headings[column]);
    if (line <= headerLine || isHeaderAgain || used.every(([column]) => !tidy(cell(column)))) continue;
    if (cells.slice(headingCells.length).some(tidy)) {
      problems.add(line, 'has more cells than the header. Put quotation marks around a value that holds the separator');
    }
    for (const [column] of used) {
      if (isSpreadsheetError(cell(column))) {
        problems.add(
          line,
          `${column} holds the spreadsheet error ${cell(column)}. Recalculate or mend it, and save again`,
        );
      }
    }
    table.rows.push({ line, cell });
  }
  problems.throwIfAny();
  if (table.rows.length === 0) throw new Refusal(`line ${headerLine}: the header has no rows under it`);
  return table;
}

async function readGrid<Column extends string>(bytes: Buffer, shape: TableShape<Column>, sheetName?: string) {
  const signature = bytes.subarray(0, 4).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new Refusal(
      'The file is an old .xls workbook, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  if (signature !== '504b0304') {
    const columnNamed = columnFinder(shape);
    return (await import('./csv')).readCsv(bytes, (cell) => columnNamed(cell) !== undefined);
  }

  const sheets = await (await import('./xlsx')).readSheets(bytes);
  const names = (list: typeof sheets) => list.map(({ name }) => quote(name)).join(', ');
  if (sheetName !== undefined) {
    const sheet = sheets.find(({ name }) => tidy(name) === tidy(sheetName));
    if (!sheet) throw new Refusal(`The workbook has no sheet ${quote(sheetName)}. It has ${names(sheets)}.`);
    return sheet.rows;
  }
  const complete = sheets.filter(({ rows }) => findHeader(rows, shape)?.missing.length === 0);
  if (complete.length > 1)
    throw new Refusal(`The sheets ${names(complete)} each hold a table. Choose one with --sheet.`);
  return (complete[0] ?? sheets.find(({ rows }) => findHeader(rows, shape)))?.rows ?? [];
}

export async function parseTable<Column extends string>(bytes: Buffer, shape: TableShape<Column>, sheet?: string) {
  return toTable(await readGrid(bytes, shape, sheet), shape);
}
