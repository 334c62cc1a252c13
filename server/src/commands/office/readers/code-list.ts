import type { CodeDefinition } from '@crewsched/core';
import { CodeDefinition as CodeSchema } from '@crewsched/core/contract';
import { cellReader, readWith, requiredCellReader } from './cells';
import type { TableRow } from './grid';
import { Refusal, quote } from './problems';
import type { Table, TableShape } from './table';
import { readUniqueRows } from './unique-rows';

const COLUMNS = {
  code: ['コード'],
  kind: ['category', 'type', '種別', '区分'],
  description: ['explanation', '説明'],
  group: ['グループ', '分類'],
};
type CodeColumn = keyof typeof COLUMNS;
export const CODE_TABLE: TableShape<CodeColumn> = {
  columns: COLUMNS,
  required: ['code', 'kind', 'description'],
  freeText: ['description'],
};

const JAPANESE_WORDS = new Map(
  Object.entries({
    勤務: 'DUTY',
    業務: 'JOB',
    乗務: 'FLIGHT',
    スタンバイ: 'STANDBY',
    地上: 'GROUND',
    休日: 'OFF',
    休暇: 'LEAVE',
    その他: 'OTHER',
  }),
);

const oneOf =
  <Word extends string>(words: Word[]) =>
  (text: string) => {
    const word = words.find((candidate) => candidate === (JAPANESE_WORDS.get(text) ?? text.toUpperCase()));
    if (!word) throw new Refusal(`is not one of ${words.join(', ')}`);
    return word;
  };

function readDefinition(row: TableRow<CodeColumn>): CodeDefinition {
  const need = requiredCellReader(row);
  const { code, kind, description, group } = CodeSchema.shape;
  return {
    code: need('code', (text) => readWith(code, text)),
    kind: need('kind', oneOf(kind.options)),
    description: need('description', () => readWith(description, row.cell('description').trim())),
    group: cellReader(row)('group', oneOf(group.unwrap().options)) ?? 'OTHER',
  };
}

export const readCodeList = (table: Table<CodeColumn>) =>
  readUniqueRows(table, readDefinition, ({ kind, code }) => ({ name: `${kind} code ${quote(code)}` }));
