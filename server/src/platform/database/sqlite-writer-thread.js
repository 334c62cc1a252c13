// The writer's thread. Node loads this file itself, so it is JavaScript, which tsc checks as strictly as the rest.
import Sqlite from 'better-sqlite3';
import { parentPort, workerData } from 'node:worker_threads';

/** @import { Answer, Statement, WriterMessage } from './sqlite-writer-messages' */

if (!parentPort) throw new Error('This file runs only as a worker thread');
const port = parentPort;
const db = new Sqlite(workerData);
db.exec('pragma synchronous = full; pragma foreign_keys = on');

/** @param {Statement} statement */
function run({ sql, parameters }) {
  // After some failures, such as a full disk, SQLite has already rolled back. Doing so again would hide the cause.
  if (sql === 'rollback' && !db.inTransaction) return { rows: [] };
  const prepared = db.prepare(sql);
  if (prepared.reader) return { rows: prepared.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(prepared.run(parameters).changes) };
}

/** @type {(statement: Statement) => Answer} */
function answer(statement) {
  try {
    return { result: run(statement) };
  } catch (error) {
    // SQLite's own error class does not survive the copy between threads.
    const { message, code } = /** @type {NodeJS.ErrnoException} */ (error);
    return { failure: { message, code } };
  }
}

port.on('message', (/** @type {WriterMessage} */ message) => {
  if (message !== 'close') return port.postMessage(answer(message));
  db.close();
  port.close();
});
