import type { CodeDefinition } from '@crewsched/core';
import { CodeDefinition as CodeSchema } from '@crewsched/core/contract';
import { cellReader, readWith, requiredCellReader } from './cells';
import type { TableRow } from './grid';
import { Problems, Refusal, quote } from './problems';
import type { Table, TableShape } from './table';

const COLUMNS = {
  code: ['コード'],
  kind: ['category', 'type', '種別', '区分'],
  description: ['explanation', '説明'],
  group: ['グループ', '分類'],
};
type CodeColumn = keyof typeof COLUMNS;
export const CODE_TABLE: TableShape<CodeColumn> = { columns: COLUMNS, required: ['code', 'kind', 'description'] };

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

export function readCodeList(table: Table<CodeColumn>): CodeDefinition[] {
  const problems = new Problems();
  const lines = new Map<string, number>();
  const definitions = table.rows.flatMap((row) => {
    const definition = problems.attempt(row.line, () => readDefinition(row));
    if (!definition) return [];
    const key = `${definition.kind} code ${quote(definition.code)}`;
    if (lines.has(key)) problems.add(row.line, `${key} is also on line ${lines.get(key)}`);
    else lines.set(key, row.line);
    return [definition];
  });
  problems.throwIfAny();
  return definitions;
}
