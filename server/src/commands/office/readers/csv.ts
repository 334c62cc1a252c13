import { leastBy } from '@crewsched/core';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { CONTROL_CHARACTER, controlCharacterCause } from './cells';
import { Grid, MAX_CELLS, MAX_ROWS, MAX_ROW_LENGTH } from './grid';
import { Refusal } from './problems';

const SEPARATORS = [',', ';', '\t', '|', '，'];
const LINES_SEARCHED_FOR_HEADER = 100;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

// The encodings that offices save in. Given all that it knows, the library takes half-width katakana for EUC-JP.
Encoding.orders.splice(0, Infinity, 'UTF8', 'SJIS', 'UTF16');

/** The separator is the one that splits some early line into the most known column names. */
function separatorOf(lines: string[], isColumnName: (cell: string) => boolean) {
  const score = (separator: string) =>
    Math.max(...lines.map((line) => line.slice(0, MAX_ROW_LENGTH).split(separator).filter(isColumnName).length), 0);
  return SEPARATORS.reduce((best, separator) => (score(separator) > score(best) ? separator : best));
}

/** Turns every kind of line end into a line feed, in place. */
function withLineFeeds(utf8: Buffer): Buffer {
  let length = 0;
  let previous = 0;
  utf8.forEach((byte) => {
    const isLineEnd = byte === CARRIAGE_RETURN || byte === LINE_FEED;
    if (!isLineEnd || previous !== CARRIAGE_RETURN) utf8[length++] = isLineEnd ? LINE_FEED : byte;
    previous = byte;
  });
  return utf8.subarray(0, length);
}

/** Gives the most rows and cells that the lines can hold, and how many lines precede the first of the usual width. */
function checkLines(lines: Iterable<string>, separator: string) {
  let line = 0;
  let cells = 0;
  const widths = new Map<number, { linesAbove: number; count: number }>();
  for (const text of lines) {
    line++;
    if (text.length > MAX_ROW_LENGTH) throw new Refusal(`line ${line}: is over ${MAX_ROW_LENGTH} characters long`);
    // Even in a column that is not used: one can be enough for UTF-8 to be read as Shift_JIS, which garbles the rest.
    const control = CONTROL_CHARACTER.exec(text);
    if (control) throw new Refusal(`line ${line}: ${controlCharacterCause(control[0])}`);
    const width = text.split(separator).length;
    const { linesAbove = line - 1, count = 0 } = widths.get(width) ?? {};
    widths.set(width, { linesAbove, count: count + 1 });
    cells += width;
    if (line > MAX_ROWS || cells > MAX_CELLS) {
      throw new Refusal(`The file has over ${MAX_ROWS} rows or ${MAX_CELLS} cells. Split it by person.`);
    }
  }
  const usual = leastBy([...widths.values()], ({ count }) => -count);
  return { capacity: { rows: line, cells }, oddLines: usual?.linesAbove ?? 0 };
}

/** One at a time, since a large file as one string, and each copy of it, would take twice its size. */
function* linesOf(utf8: Buffer, most = Infinity): Generator<string> {
  for (let start = 0; start < utf8.length && most-- > 0;) {
    const found = utf8.indexOf(LINE_FEED, start);
    const end = found < 0 ? utf8.length : found;
    yield utf8.toString('utf8', start, end);
    start = end + 1;
  }
}

export function readCsv(bytes: Uint8Array, isColumnName: (cell: string) => boolean): Grid {
  const utf8 = withLineFeeds(Buffer.from(Encoding.convert(bytes, { to: 'UTF8', type: 'arraybuffer' })));
  const delimiter = separatorOf([...linesOf(utf8, LINES_SEARCHED_FOR_HEADER)], isColumnName);
  const { capacity, oddLines } = checkLines(linesOf(utf8), delimiter);
  const grid = new Grid(capacity);

  let line = 1;
  const addRows = (part: Pick<Options, 'to' | 'from_line'>) =>
    parse(utf8, {
      ...part,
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
  try {
    // The library builds an Error for each row that is not as wide as its first, which takes several times as long as
    // parsing it. So a title is parsed by itself.
    if (oddLines > 0) addRows({ to: oddLines });
    addRows({ from_line: line });
  } catch (error) {
    if (error instanceof CsvError)
      throw new Refusal(`line ${line}: has a quotation mark that is not closed properly`, { cause: error });
    throw error;
  }
  return grid;
}
