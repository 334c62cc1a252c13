import type { Place } from '@crewsched/core';
import type { ZodType } from 'zod';
import type { FindPlace } from '../../../platform/places/directory';
import type { TableRow } from './grid';
import { Refusal, inCell } from './problems';

export const withPlainSpaces = (text: string) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** One spelling for what looks the same on screen: character width, dashes, spaces and invisible marks. */
export const tidy = (text: string) =>
  text === '' || /^(?!['=])[!-~]+$/.test(text)
    ? text
    : withPlainSpaces(text.normalize('NFKC'))
        .replace(/[\p{Pd}−]/gu, '-')
        // Spreadsheet users write ="0640" or '0640 to keep a leading zero.
        .replace(/^="(.*)"$|^'(.*)$/, '$1$2');

/** What people and exports put in a cell to say that it is empty. */
const isPlaceholder = (tidied: string) => /^(-+|ー|n\/a|null|none|nan|\\n)$/i.test(tidied);

export const isDitto = (tidied: string) => /^(〃|′′|同上|")$/.test(tidied);

export const isSpreadsheetError = (text: string) => /^\s*(#(N\/A|[A-Z/0]+[!?])|#{3,})\s*$/.test(text);

export const CONTROL_CHARACTER = /[^\P{Cc}\t\r\n]/u;

export function controlCharacterCause(character: string): string {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  const advice = character === '\0' ? 'Save the file again as .xlsx or CSV UTF-8' : 'Type that part again';
  return `holds an invisible control character (U+${code}), perhaps from pasted text or an export. ${advice}`;
}

/** Why no column can take the cell. Empty if one can. */
export function faultOfCell(saved: string): string {
  if (isSpreadsheetError(saved)) return `holds the spreadsheet error ${saved}. Recalculate or mend it, and save again`;
  if (saved.includes('\uFFFD')) return 'has lost characters. Type them again, and save the file as .xlsx or CSV UTF-8';
  const control = CONTROL_CHARACTER.exec(saved);
  return control ? controlCharacterCause(control[0]) : '';
}

const YES = /^(y|yes|t|true|on|1|1\.0|[○〇◯◎●✓✔☑✅レ]|はい|有り?|あり|要|必要|有効)\uFE0F?$/i;
const NO = /^(n|no|f|false|off|0|0\.0|[×✕✗☐]|いいえ|無し?|なし|不要|無効)$/i;

export const yesOrNo = (tidied: string) => (YES.test(tidied) ? true : NO.test(tidied) ? false : undefined);

export function readYesNo(tidied: string): boolean {
  const answer = yesOrNo(tidied);
  if (answer !== undefined) return answer;
  // An x is a tick in much of the world, and a no in Japan.
  throw new Refusal(`${/^x$/i.test(tidied) ? 'can mean yes or no' : 'is not yes or no'}. Write yes, no, ○ or ×`);
}

/** Checks a value by the API's own rule for it. */
export function readWith<Value>(schema: ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.code === 'too_big' ? `is over ${issue.maximum} characters long` : issue?.message);
}

/** Reads a row's cells once tidied. An empty cell gives undefined, and a refusal names its column and value. */
export const cellReader =
  <Column extends string>(row: TableRow<Column>) =>
  <Value>(column: Column, read: (tidied: string) => Value): Value | undefined => {
    const text = tidy(row.cell(column));
    return text && !isPlaceholder(text) ? inCell(row.line, column, text, read) : undefined;
  };

export const requiredCellReader =
  <Column extends string>(row: TableRow<Column>) =>
  <Value>(column: Column, read: (tidied: string) => Value): Value => {
    const value = cellReader(row)(column, read);
    if (value === undefined) throw new Refusal(`${column} is blank`);
    return value;
  };

export function readPlace(tidied: string, findPlace: FindPlace): Place {
  const place = findPlace(tidied.toUpperCase());
  if (place) return place;
  throw new Refusal(
    'is not a known airport or place. Use its IATA or ICAO code, or add it with "crewsched places load"',
  );
}
