import { normalizeIdentifier, type CrewInput } from '@crewsched/core';
import { CrewInput as CrewSchema, Id, Password, Role } from '@crewsched/core/contract';
import type { FindPlace } from '../../../platform/places/directory';
import { cellReader, readPlace, readWith, readYesNo, requiredCellReader, withPlainSpaces } from './cells';
import { readLoneDate } from './dates';
import type { TableRow } from './grid';
import { Refusal, quote } from './problems';
import type { Table, TableShape } from './table';
import { readUniqueRows } from './unique-rows';

export const ACCOUNT_HEADINGS = ['account id', 'crew id', 'アカウント', 'アカウントID', '乗務員ID'];

const COLUMNS = {
  account: ACCOUNT_HEADINGS,
  employee_no: ['employee', 'employee number', 'employee id', '社員番号', '従業員番号'],
  name: ['display name', 'full name', '氏名', '名前'],
  base: ['base airport', '基地', '所属基地', 'ベース'],
  base_from: ['base since', '基地異動日', '基地適用日'],
  role: ['crew role', '職種'],
  password: ['パスワード'],
  crew_password: ['crew system password', '承認パスワード'],
  active: ['有効', '在籍'],
};
type CrewColumn = keyof typeof COLUMNS;
export const CREW_TABLE: TableShape<CrewColumn> = {
  columns: COLUMNS,
  required: ['account', 'employee_no', 'name', 'base'],
  freeText: ['name', 'password', 'crew_password'],
  commonWords: ['base_from', 'role'],
};

export interface CrewEntry {
  line: number;
  accountId: string;
  input: CrewInput;
}

/** A password is taken exactly as it stands, and never appears in a message. */
function readPassword(row: TableRow<CrewColumn>, column: CrewColumn): string | undefined {
  const text = row.cell(column);
  if (!text.trim()) return undefined;
  if (text !== text.trim())
    throw new Refusal(`${column} starts or ends with a space, which may or may not be meant. Remove it`);
  if (!Password.safeParse(text).success) throw new Refusal(`${column} is over ${Password.maxLength} characters long`);
  return text;
}

/** Shift_JIS saves a character that it lacks as "?", and reads the é of a Western file as a kanji. */
const GARBLED = /\?|[a-z][\p{Script=Han}\uFF61-\uFF9F]|[\p{Script=Han}\uFF61-\uFF9F][a-z]/u;

/** Takes the cell as it was saved, since tidying would turn the old forms of kanji into common ones. */
function readName(saved: string): string {
  const name = withPlainSpaces(saved);
  if (GARBLED.test(name)) throw new Refusal('lost characters when it was saved. Save the file as .xlsx or CSV UTF-8');
  return readWith(CrewSchema.shape.displayName, name);
}

/** An export that takes it for a number writes 104582.0, or 1.05E+05. */
function readEmployeeNo(text: string): string {
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new Refusal('is a spreadsheet number. Format the column as text, and type it again');
  }
  return readWith(CrewSchema.shape.employeeNo, text.replace(/^(\d+)\.0$/, '$1'));
}

function readEntry(row: TableRow<CrewColumn>, findPlace: FindPlace, hasRoles: boolean): CrewEntry {
  const need = requiredCellReader(row);
  const role = cellReader(row)('role', (text) => readWith(Role, text));
  return {
    line: row.line,
    accountId: need('account', (text) => readWith(Id, text)),
    input: {
      employeeNo: need('employee_no', readEmployeeNo),
      displayName: need('name', () => readName(row.cell('name'))),
      baseAirport: need('base', (text) => readPlace(text, findPlace).code),
      baseFrom: cellReader(row)('base_from', readLoneDate),
      role: hasRoles ? (role ?? null) : undefined,
      password: readPassword(row, 'password'),
      crewPassword: readPassword(row, 'crew_password'),
      active: cellReader(row)('active', readYesNo),
    },
  };
}

export const readCrewList = (table: Table<CrewColumn>, findPlace: FindPlace) =>
  readUniqueRows(
    table,
    (row) => readEntry(row, findPlace, 'role' in table.headings),
    ({ accountId }) => ({ key: normalizeIdentifier(accountId), name: `account ${quote(accountId)}` }),
  );
