/** A leading apostrophe stops a spreadsheet from running a cell as a formula. */
function csvCell(text: string): string {
  const inert = /^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export const csvRow = (cells: string[]) => cells.map(csvCell).join(',');

/** Such as the flights 0012 and 6E123, or the codes 1-2 and MAR1. */
const TAKEN_FOR_A_VALUE =
  /^([$¥(]?\d[\d .,:/-]*(e[+-]?\d+|[ap]m?|[%)])?|true|false|(?=.*\d)\d*[ /-]?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ /-]?\d*)$/i;

/** For a cell that only a spreadsheet reads. A script would keep the apostrophe. */
export const keptAsText = (text: string) => (TAKEN_FOR_A_VALUE.test(text.normalize('NFKC')) ? `'${text}` : text);
