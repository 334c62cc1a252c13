import type { QueryResult } from 'kysely';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

export type WriterMessage = Statement | 'close';

export type Answer<Row = unknown> = { result: QueryResult<Row> } | { failure: { message: string; code?: string } };
