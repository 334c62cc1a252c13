/** A leading apostrophe stops a spreadsheet from running a cell as a formula. */
function csvCell(text: string): string {
  const inert = /^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export const csvRow = (cells: string[]) => cells.map(csvCell).join(',');
