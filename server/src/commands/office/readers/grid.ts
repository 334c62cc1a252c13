import { CompactList } from './compact-list';

export const MEGABYTE = 1024 * 1024;

// A month for 10,000 crew is about 600,000 rows and 40 MB as CSV.
export const MAX_FILE_BYTES = 64 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 256 * MEGABYTE;
export const MAX_ROWS = 1_048_576;
export const MAX_CELLS = 24_000_000;
export const MAX_ROW_LENGTH = 20_000;

/** One row of a CSV file or a sheet, with every cell as text. */
export interface GridRow {
  line: number;
  cells: string[];
}

export interface TableRow<Column extends string> {
  line: number;
  /** The cell as it was saved. It is empty if the file lacks the column. */
  cell(column: Column): string;
}

/** Each row is made when it is asked for, since a million of them would take more memory than their cells. */
export interface TableRows<Column extends string> extends Iterable<TableRow<Column>> {
  length: number;
  at(index: number): TableRow<Column>;
}

/** The rows of a CSV file or a sheet. */
export class Grid {
  length = 0;
  private readonly cells: CompactList<string>;
  private readonly lines: Uint32Array;
  /** Where each row begins among the cells, and then where the last one ends. */
  private readonly bounds: Uint32Array;

  constructor(capacity: { rows: number; cells: number }) {
    this.cells = new CompactList(capacity.cells);
    this.lines = new Uint32Array(capacity.rows);
    this.bounds = new Uint32Array(capacity.rows + 1);
  }

  add({ line, cells }: GridRow) {
    for (const text of cells) this.cells.push(text);
    this.lines[this.length++] = line;
    this.bounds[this.length] = this.cells.length;
  }

  line(index: number): number {
    return this.lines[index] ?? 0;
  }

  width(index: number): number {
    return (this.bounds[index + 1] ?? 0) - (this.bounds[index] ?? 0);
  }

  cell(index: number, position: number | undefined): string {
    if (position === undefined || position >= this.width(index)) return '';
    return this.cells.at((this.bounds[index] ?? 0) + position) ?? '';
  }

  row(index: number): GridRow {
    const cells = Array.from({ length: this.width(index) }, (_, position) => this.cell(index, position));
    return { line: this.line(index), cells };
  }

  firstRows(count: number): GridRow[] {
    return Array.from({ length: Math.min(count, this.length) }, (_, index) => this.row(index));
  }
}
