import type Sqlite from 'better-sqlite3';
import {
  SelectQueryNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely';
import type { Writer } from './sqlite-writer';

class Connection implements DatabaseConnection {
  /** Set while a transaction has the writer to itself. */
  endTurn?: () => void;

  constructor(
    private readonly reader: Sqlite.Database,
    private readonly writer: Writer,
  ) {}

  async executeQuery<Row>({ sql, parameters, query }: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.endTurn) return this.writer.run(sql, parameters);
    if (SelectQueryNode.is(query)) return { rows: this.reader.prepare<unknown[], Row>(sql).all(parameters) };
    const endTurn = await this.writer.takeTurn();
    return this.writer.run<Row>(sql, parameters).finally(endTurn);
  }

  streamQuery(): never {
    throw new Error('Read long results a page at a time');
  }
}

class QueryCompiler extends SqliteQueryCompiler {
  /** SQLite has no row locks, and needs none: its transactions run one at a time. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

/** As on PostgreSQL, a read outside a transaction waits for no writer, and sees only what has been committed. */
export function sqliteDialect(reader: Sqlite.Database, writer: Writer): Dialect {
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => new Connection(reader, writer),
    async beginTransaction(connection: Connection) {
      connection.endTurn = await writer.takeTurn();
      await writer.run('begin');
    },
    commitTransaction: async () => void (await writer.run('commit')),
    rollbackTransaction: async () => void (await writer.run('rollback')),
    releaseConnection: async (connection: Connection) => connection.endTurn?.(),
    async destroy() {
      // The last connection to close folds the log into the database, which a read-only one cannot do.
      reader.close();
      await writer.close();
    },
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new QueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
