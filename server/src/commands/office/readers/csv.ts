import { CsvError, parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { CONTROL_CHARACTER, controlCharacterCause } from './cells';
import { Grid, MAX_CELLS, MAX_ROWS, MAX_ROW_LENGTH } from './grid';
import { Refusal } from './problems';

const SEPARATORS = [',', ';', '\t', '|', '，'];
const LINES_SEARCHED_FOR_HEADER = 100;

// The encodings that offices save in. Given all that it knows, the library takes half-width katakana for EUC-JP.
Encoding.orders.splice(0, Infinity, 'UTF8', 'SJIS', 'UTF16');

/** The separator is the one that splits some early line into the most known column names. */
function separatorOf(lines: string[], isColumnName: (cell: string) => boolean) {
  const score = (separator: string) =>
    Math.max(...lines.map((line) => line.slice(0, MAX_ROW_LENGTH).split(separator).filter(isColumnName).length), 0);
  return SEPARATORS.reduce((best, separator) => (score(separator) > score(best) ? separator : best));
}

/** The most cells that the text can hold. */
function checkSize(text: string, separator: string): number {
  let rows = 0;
  let cells = 0;
  let rowStart = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === separator) cells++;
    else if (text[index] === '\n') {
      rows++;
      rowStart = index;
    }
    if (index - rowStart > MAX_ROW_LENGTH)
      throw new Refusal(`line ${rows + 1}: is over ${MAX_ROW_LENGTH} characters long`);
  }
  if (rows > MAX_ROWS || cells > MAX_CELLS) {
    throw new Refusal(`The file has over ${MAX_ROWS} rows or ${MAX_CELLS} cells. Split it by person.`);
  }
  return cells + rows + 1;
}

/** Even in a column that is not used: one can be enough for UTF-8 to be read as Shift_JIS, which garbles the rest. */
function refuseControlCharacters(text: string) {
  const found = CONTROL_CHARACTER.exec(text);
  if (!found) return;
  const line = text.slice(0, found.index).split('\n').length;
  throw new Refusal(`line ${line}: ${controlCharacterCause(found[0])}`);
}

export function readCsv(bytes: Uint8Array, isColumnName: (cell: string) => boolean): Grid {
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' }).replace(/\r+\n?/g, '\n');
  const delimiter = separatorOf(text.split('\n', LINES_SEARCHED_FOR_HEADER), isColumnName);
  const grid = new Grid(checkSize(text, delimiter));
  refuseControlCharacters(text);

  let line = 1;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      bom: true,
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record(cells, { lines }) {
        grid.add({ line, cells });
        line = lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError)
      throw new Refusal(`line ${line}: has a quotation mark that is not closed properly`, { cause: error });
    throw error;
  }
  return grid;
}
