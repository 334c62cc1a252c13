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
