// Finds the table in a CSV file or workbook, and names its cells by column.
import { faultOfCell, tidy } from './cells';
import { isFootnote, isTotal } from './footer';
import { Grid, type GridRow, type TableRow, type TableRows } from './grid';
import { findHeader, type Header } from './header';
import { headingReader, type ColumnNames } from './headings';
import { memoized } from './memoized';
import { Problems, Refusal, quote } from './problems';

export interface TableShape<Column extends string> extends ColumnNames<Column> {
  required: Column[];
  /** They may hold any words, so nothing in them is taken for a footnote or a total. */
  freeText?: Column[];
}

export interface Table<Column extends string> {
  /** Any title and notes above the header. */
  preamble: GridRow[];
  /** Those of them that fill the required columns, as rows do that were sorted together with the header. */
  rowsAbove: GridRow[];
  headerLine: number;
  headings: Partial<Record<Column, string>>;
  ignoredHeadings: string[];
  /** Those of the ignored headings that may have been meant as a column. */
  lookalikes: { heading: string; column: Column }[];
  rows: TableRows<Column>;
  /** Any footnotes and totals under the last row. */
  footer: GridRow[];
}

type TableRules<Column extends string> = TableShape<Column> & ReturnType<typeof headingReader<Column>>;

/** From left to right. */
type Positions<Column extends string> = Map<Column, number>;

function rowsAt<Column extends string>(
  grid: Grid,
  indexes: Uint32Array,
  positions: Positions<Column>,
): TableRows<Column> {
  const rowAt = (index: number): TableRow<Column> => ({
    line: grid.line(index),
    cell: (column) => grid.cell(index, positions.get(column)),
  });
  return {
    length: indexes.length,
    at: (index) => rowAt(indexes[index] ?? grid.length),
    *[Symbol.iterator]() {
      for (const index of indexes) yield rowAt(index);
    },
  };
}

function readHeader<Column extends string>(header: Header<Column>, rules: TableRules<Column>) {
  const problems = new Problems();
  const headerLine = header.rows[0].line;
  const positions: Positions<Column> = new Map();
  const headings: Table<Column>['headings'] = {};
  const lookalikes: Table<Column>['lookalikes'] = [];
  const ignoredHeadings: string[] = [];
  for (const column of header.missing) problems.add(headerLine, `the header has no "${column}" column`);
  for (const [position, heading] of header.headings.entries()) {
    const column = header.columns[position];
    if (column) {
      const twin = headings[column];
      if (twin) problems.add(headerLine, `${quote(twin)} and ${quote(heading)} both name the "${column}" column`);
      positions.set(column, position);
      headings[column] = heading;
    } else if (heading) {
      // Ignoring a misspelt column would drop its values without a word.
      const like = rules.resembledColumn(heading, header.columns);
      if (like?.isMisspelt) {
        problems.add(
          headerLine,
          `${quote(heading)} is not a column. Call it "${like.column}", or something less alike`,
        );
      } else if (like) {
        lookalikes.push({ heading, column: like.column });
      }
      ignoredHeadings.push(heading);
    }
  }
  problems.throwIfAny();
  return { positions, headerLine, headings, ignoredHeadings, lookalikes };
}

/** Goes up from the last row, and stops at the first that may belong to the table. */
function findFooter<Column extends string>(
  grid: Grid,
  firstIndex: number,
  positions: Positions<Column>,
  { freeText = [] }: TableShape<Column>,
) {
  const freePositions = freeText.map((column) => positions.get(column));
  const footer: GridRow[] = [];
  let endIndex = grid.length;
  for (; endIndex > firstIndex; endIndex--) {
    const { line, cells } = grid.row(endIndex - 1);
    const texts = cells.map(tidy);
    const used = [...positions.values()].map((position) => texts[position] ?? '');
    const firstUsed = [...positions.values()].find((position) => texts[position]);
    const filled = texts.filter(Boolean);
    const isAside =
      firstUsed === undefined ||
      (isTotal(filled) && !freePositions.includes(texts.findIndex(Boolean))) ||
      (isFootnote(used) && !freePositions.includes(firstUsed));
    if (!isAside) break;
    // A template's spare rows may be numbered.
    if (filled.some((text) => /\p{L}/u.test(text))) footer.push({ line, cells: filled });
  }
  return { footer: footer.reverse(), endIndex };
}

function toTable<Column extends string>(grid: Grid, rules: TableRules<Column>): Table<Column> {
  const header = findHeader(grid, rules);
  if (!header) throw new Refusal(`The file has no header row that names the columns ${rules.required.join(', ')}.`);
  const { positions, ...named } = readHeader(header, rules);
  const firstIndex = header.index + header.rows.length;
  const { footer, endIndex } = findFooter(grid, firstIndex, positions, rules);

  const problems = new Problems();
  const used = [...positions];
  const width = header.headings.length;
  const faultOf = memoized(faultOfCell);
  const indexes: number[] = [];
  for (let index = firstIndex; index < endIndex; index++) {
    const holds = (texts: string[]) => used.every(([, at]) => tidy(grid.cell(index, at)) === (texts[at] ?? ''));
    if (holds([]) || header.rows.some(({ cells }) => holds(cells))) continue;
    const line = grid.line(index);
    if (grid.width(index) > width && grid.row(index).cells.slice(width).some(tidy)) {
      problems.add(line, 'has more cells than the header. Put quotation marks around a value that holds the separator');
    }
    for (const [column, position] of used) {
      const fault = faultOf(grid.cell(index, position));
      if (fault) problems.add(line, `${column} ${fault}`);
    }
    indexes.push(index);
  }
  problems.throwIfAny();
  if (indexes.length === 0) throw new Refusal(`line ${named.headerLine}: the header has no rows under it`);
  const rows = rowsAt(grid, Uint32Array.from(indexes), positions);
  const preamble = grid.firstRows(header.index);
  const rowsAbove = preamble.filter(({ cells }) =>
    rules.required.every((column) => cells[positions.get(column) ?? -1]),
  );
  return { ...named, preamble, rowsAbove, rows, footer };
}

async function readGrid<Column extends string>(bytes: Buffer, rules: TableRules<Column>, sheetName?: string) {
  const signature = bytes.subarray(0, 4).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new Refusal(
      'The file is an old .xls workbook, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  if (signature !== '504b0304') {
    return (await import('./csv')).readCsv(bytes, (cell) => rules.columnsNamed([cell]).some(Boolean));
  }

  const sheets = (await import('./xlsx')).readSheets(bytes);
  const names = (list: typeof sheets) => list.map(({ name }) => quote(name)).join(', ');
  if (sheetName !== undefined) {
    const sheet = sheets.find(({ name }) => tidy(name) === tidy(sheetName));
    if (!sheet) throw new Refusal(`The workbook has no sheet ${quote(sheetName)}. It has ${names(sheets)}.`);
    return sheet.grid;
  }
  const complete = sheets.filter(({ grid }) => findHeader(grid, rules)?.missing.length === 0);
  if (complete.length > 1)
    throw new Refusal(`The sheets ${names(complete)} each hold a table. Choose one with --sheet.`);
  return (complete[0] ?? sheets.find(({ grid }) => findHeader(grid, rules)))?.grid ?? new Grid({ rows: 0, cells: 0 });
}

export async function parseTable<Column extends string>(bytes: Buffer, shape: TableShape<Column>, sheet?: string) {
  const rules = { ...shape, ...headingReader(shape) };
  return toTable(await readGrid(bytes, rules, sheet), rules);
}
