// Finds the table in a CSV file or workbook, and names its cells by column.
import { isSpreadsheetError, tidy } from './cells';
import type { GridRow, TableRow } from './grid';
import { headingReader, type ColumnNames } from './headings';
import { Problems, Refusal, quote } from './problems';

export interface TableShape<Column extends string> extends ColumnNames<Column> {
  required: Column[];
}

export interface Table<Column extends string> {
  /** Any title and notes above the header. */
  preamble: GridRow[];
  headerLine: number;
  headings: Partial<Record<Column, string>>;
  ignoredHeadings: string[];
  /** Those of the ignored headings that may have been meant as a column. */
  lookalikes: { heading: string; column: Column }[];
  rows: TableRow<Column>[];
}

type HeaderRules<Column extends string> = TableShape<Column> & ReturnType<typeof headingReader<Column>>;

const ROWS_SEARCHED_FOR_HEADER = 100;

/** The early row that names the most columns, and the required columns that it lacks. */
function findHeader<Column extends string>(rows: GridRow[], shape: HeaderRules<Column>) {
  const candidates = rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map((row) => {
    const columns = shape.columnsNamed(row.cells);
    const missing = shape.required.filter((column) => !columns.includes(column));
    return { row, columns, missing, named: new Set(columns.filter(Boolean)).size };
  });
  return candidates.filter(({ named }) => named >= 2).toSorted((a, b) => b.named - a.named)[0];
}

function toTable<Column extends string>(grid: GridRow[], shape: HeaderRules<Column>): Table<Column> {
  const header = findHeader(grid, shape);
  if (!header) throw new Refusal(`The file has no header row. It needs one that names ${shape.required.join(', ')}.`);

  const problems = new Problems();
  const { line: headerLine, cells: headingCells } = header.row;
  const positions: Partial<Record<Column, number>> = {};
  const preamble = grid.slice(0, grid.indexOf(header.row));
  const table: Table<Column> = { preamble, headerLine, headings: {}, ignoredHeadings: [], lookalikes: [], rows: [] };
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
      const like = shape.resembledColumn(heading, header.columns);
      if (like?.isMisspelt) {
        problems.add(
          headerLine,
          `${quote(heading)} is not a column. Call it "${like.column}", or something less alike`,
        );
      } else if (like) {
        table.lookalikes.push({ heading, column: like.column });
      }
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

async function readGrid<Column extends string>(bytes: Buffer, shape: HeaderRules<Column>, sheetName?: string) {
  const signature = bytes.subarray(0, 4).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new Refusal(
      'The file is an old .xls workbook, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  if (signature !== '504b0304') {
    return (await import('./csv')).readCsv(bytes, (cell) => shape.columnsNamed([cell]).some(Boolean));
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
  const rules = { ...shape, ...headingReader(shape) };
  return toTable(await readGrid(bytes, rules, sheet), rules);
}
