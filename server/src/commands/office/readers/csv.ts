import { CsvError, parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { MAX_CELLS, MAX_ROWS, MAX_ROW_LENGTH, type GridRow } from './grid';
import { Refusal } from './problems';

const SEPARATORS = [',', ';', '\t', '|', '，'];
const LINES_SEARCHED_FOR_HEADER = 100;

/** The separator is the one that splits some early line into the most known column names. */
function separatorOf(lines: string[], isColumnName: (cell: string) => boolean) {
  const score = (separator: string) =>
    Math.max(...lines.map((line) => line.slice(0, MAX_ROW_LENGTH).split(separator).filter(isColumnName).length), 0);
  return SEPARATORS.reduce((best, separator) => (score(separator) > score(best) ? separator : best));
}

function checkSize(text: string, separator: string) {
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
}

/** One is enough for a UTF-8 file to be read as Shift_JIS, which garbles all its Japanese. */
function refuseControlCharacters(text: string) {
  const index = text.search(/[^\P{Cc}\t\n]/u);
  if (index < 0) return;
  const line = text.slice(0, index).split('\n').length;
  throw new Refusal(
    `line ${line}: holds an invisible control character, perhaps from pasted text. Type that part again`,
  );
}

export function readCsv(bytes: Uint8Array, isColumnName: (cell: string) => boolean): GridRow[] {
  // Left to choose among all that it knows, the library takes half-width katakana for EUC-JP.
  const from = Encoding.detect(bytes, ['UTF16', 'UTF8', 'SJIS']) || undefined;
  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' }).replace(/\r+\n?/g, '\n');
  const delimiter = separatorOf(text.split('\n', LINES_SEARCHED_FOR_HEADER), isColumnName);
  checkSize(text, delimiter);
  refuseControlCharacters(text);

  const rows: GridRow[] = [];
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
        rows.push({ line, cells });
        line = lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError)
      throw new Refusal(`line ${line}: has a quotation mark that is not closed properly`, { cause: error });
    throw error;
  }
  return rows;
}
