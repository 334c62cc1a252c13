import { Command } from 'commander';
import { strToU8, zipSync } from 'fflate';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { addDemoCommands } from '../../src/commands/demo/commands';
import { addOfficeCommands } from '../../src/commands/office/commands';
import { checkRosters, type RosterFileOptions } from '../../src/commands/office/readers/read-roster';
import { ROSTER_TABLE } from '../../src/commands/office/readers/roster-columns';
import { parseTable } from '../../src/commands/office/readers/table';
import { placeFinder } from '../../src/platform/places/directory';
import { OFFICE_KEY, temporaryDir } from '../support';

export const sample = (name: string) => join(import.meta.dirname, 'rosters', name);

export function saved(content: string | Uint8Array): string {
  const folder = temporaryDir();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'file');
  writeFileSync(path, content);
  return path;
}

/** Runs a command in this process. `error` is the message that it would have failed with. */
export async function crewsched(args: string[], key = OFFICE_KEY) {
  const out: string[] = [];
  const remarks: string[] = [];
  vi.spyOn(console, 'log').mockImplementation((text) => void out.push(text));
  vi.spyOn(console, 'error').mockImplementation((text) => void remarks.push(text));
  vi.stubEnv('CREWSCHED_OFFICE_KEY', key);
  const program = new Command().exitOverride().configureOutput({ writeErr: (text) => remarks.push(text) });
  addOfficeCommands(program);
  addDemoCommands(program);
  const error = await program.parseAsync(args, { from: 'user' }).then(
    () => undefined,
    ({ message }: Error) => message,
  );
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  return { out: out.join('\n'), remarks: remarks.join('\n'), error };
}

const CREW = ['C1001', 'C1002', 'C1030'].map((id) => ({
  id,
  employeeNo: id,
  displayName: id,
  baseAirport: 'HND',
  formerBases: [{ airport: 'ITM', through: '2020-03-31' }],
  active: true,
  activatedAt: null,
}));

/** What would be sent for a file, with no server. */
export async function rostersIn(
  content: string | Uint8Array,
  options: Partial<RosterFileOptions> = {},
  sheet?: string,
) {
  const table = await parseTable(Buffer.from(content), ROSTER_TABLE, sheet);
  const airline = { crew: CREW, codes: [], findPlace: placeFinder([]) };
  const { rosters } = await checkRosters(table, { times: 'local', ...options }, airline);
  return rosters
    .flatMap(({ read }) => read() ?? [])
    .map(({ from, to, duties }) => ({ from, to, days: duties.map(({ day }) => day) }));
}

export const daysIn = async (...args: Parameters<typeof rostersIn>) =>
  (await rostersIn(...args)).flatMap(({ days }) => days);

/** A number is the id of one of Excel's own formats. */
const FORMATS = [0, 22, 14, 20, 31, 32, 57, '[h]:mm', '0', '0.00', '0000', '#,##0', '00\\:00', ';;;'] as const;

/** Text, a plain number, a number with a format (by default, date and time), or a cell's attributes and content as XML. */
export type SheetCell = string | number | { serial: number; format?: (typeof FORMATS)[number] } | { xml: string };

function cellXml(cell: SheetCell, address: string): string {
  if (typeof cell === 'string') return cell && `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if ('xml' in cell) return `<c r="${address}"${cell.xml}</c>`;
  return `<c r="${address}" s="${FORMATS.indexOf(cell.format ?? 22)}"><v>${cell.serial}</v></c>`;
}

/** `after` is the XML that follows the rows, such as merges. */
export function sheetXml(rows: SheetCell[][], after = '') {
  const rowsXml = rows.map((cells, index) => {
    const content = cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1)));
    return `<row r="${index + 1}">${content.join('')}</row>`;
  });
  return `<sheetData>${rowsXml.join('')}</sheetData>${after}`;
}

function stylesXml() {
  const ids = FORMATS.map((format, index) => (typeof format === 'number' ? format : 164 + index));
  const custom = FORMATS.map((format, index) =>
    typeof format === 'number' ? '' : `<numFmt numFmtId="${ids[index]}" formatCode="${format}"/>`,
  );
  return `<numFmts>${custom.join('')}</numFmts><cellXfs>${ids.map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>`;
}

/** A workbook, from the XML of each sheet. It is written without SheetJS, so that the reader is not its own judge. */
export function workbook(sheets: Record<string, string>, { date1904 = false } = {}): Uint8Array {
  const names = Object.keys(sheets);
  const schemas = 'http://schemas.openxmlformats.org';
  const relations = `${schemas}/officeDocument/2006/relationships`;
  const main = `xmlns="${schemas}/spreadsheetml/2006/main"`;
  const relation = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${relations}/${type}" Target="${target}"/>`;
  const contentType = (part: string, type: string) =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${schemas}/package/2006/content-types">${contentType('workbook', 'sheet.main')}${contentType('styles', 'styles')}</Types>`,
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${relations}"><workbookPr date1904="${date1904}"/><sheets>${names
      .map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relation('styles', 'styles', 'styles.xml')}${names
      .map((_, index) => relation(`s${index}`, 'worksheet', `worksheets/s${index}.xml`))
      .join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}>${stylesXml()}</styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((xml, index) => [
        `xl/worksheets/s${index}.xml`,
        `<worksheet ${main}>${xml}</worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

export function blocksOf(page: string, language: string): string[] {
  const markdown = readFileSync(new URL(`../../../docs/${page}`, import.meta.url), 'utf8');
  return [...markdown.matchAll(new RegExp(`^\`\`\`${language}\n([^]*?)^\`\`\``, 'gm'))].map(([, body = '']) => body);
}
