import type { QueryResult } from 'kysely';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

// After some failures, such as a full disk, SQLite has already rolled back. Doing so again would hide the cause.
const RUN_STATEMENTS = `
  const { parentPort, workerData } = require('node:worker_threads');
  const db = new (require(workerData.library))(workerData.file);
  db.exec('pragma synchronous = full; pragma foreign_keys = on');
  function run({ sql, parameters }) {
    if (sql === 'rollback' && !db.inTransaction) return { rows: [] };
    const statement = db.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
  parentPort.on('message', (query) => {
    if (query === null) return db.close(), parentPort.close();
    try {
      parentPort.postMessage({ result: run(query) });
    } catch ({ message, code }) {
      parentPort.postMessage({ failure: { message, code } });
    }
  });`;

type Answer<Row> = { result: QueryResult<Row> } | { failure: { message: string; code?: string } };

/** The one connection that writes. It has a thread of its own, so that no reader waits while a commit reaches the disk. */
export function startWriter(file: string) {
  const library = createRequire(import.meta.url).resolve('better-sqlite3');
  const thread = new Worker(RUN_STATEMENTS, { eval: true, execArgv: [], workerData: { library, file } });
  // A server that can no longer write must end, so that it is started again.
  thread.on('error', (error) => {
    throw error;
  });
  let lastTurn = Promise.resolve();

  /** Waits for everybody who asked earlier. The function returned lets the next one go. */
  function takeTurn(): Promise<() => void> {
    return new Promise((begin) => {
      lastTurn = lastTurn.then(() => new Promise((end) => begin(end)));
    });
  }

  return {
    takeTurn,
    /** Only during a turn. */
    async run<Row>(sql: string, parameters: readonly unknown[] = []): Promise<QueryResult<Row>> {
      thread.postMessage({ sql, parameters });
      const [answer] = (await once(thread, 'message')) as [Answer<Row>];
      if ('failure' in answer) throw Object.assign(new Error(answer.failure.message), answer.failure);
      return answer.result;
    },
    async close() {
      await takeTurn();
      thread.postMessage(null);
      await once(thread, 'exit');
    },
  };
}

export type Writer = ReturnType<typeof startWriter>;
