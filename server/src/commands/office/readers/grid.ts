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
  readonly line: number;
  /** The cell as it was saved. It is empty if the file lacks the column. */
  cell(column: Column): string;
}

/** The rows of a CSV file or a sheet. A roster repeats a few texts millions of times, so each is kept only once. */
export class Grid {
  private readonly texts: string[] = [];
  private readonly textNumbers = new Map<string, number>();
  private readonly cells: Uint32Array;
  private readonly lines: number[] = [];
  /** Where each row begins among the cells, and then where the last one ends. */
  private readonly bounds = [0];

  constructor(private readonly maxCells: number) {
    this.cells = new Uint32Array(maxCells);
  }

  get length() {
    return this.lines.length;
  }

  add({ line, cells }: GridRow) {
    let end = this.bounds.at(-1) ?? 0;
    if (end + cells.length > this.maxCells) throw new RangeError('The grid is full');
    for (const text of cells) this.cells[end++] = this.textNumbers.get(text) ?? this.keep(text);
    this.lines.push(line);
    this.bounds.push(end);
  }

  line(index: number): number {
    return this.lines[index] ?? 0;
  }

  width(index: number): number {
    return (this.bounds[index + 1] ?? 0) - (this.bounds[index] ?? 0);
  }

  cell(index: number, position: number): string {
    if (position >= this.width(index)) return '';
    return this.texts[this.cells[(this.bounds[index] ?? 0) + position] ?? 0] ?? '';
  }

  row(index: number): GridRow {
    const cells = Array.from({ length: this.width(index) }, (_, position) => this.cell(index, position));
    return { line: this.line(index), cells };
  }

  firstRows(count: number): GridRow[] {
    return Array.from({ length: Math.min(count, this.length) }, (_, index) => this.row(index));
  }

  private keep(text: string): number {
    this.textNumbers.set(text, this.texts.length);
    return this.texts.push(text) - 1;
  }
}
