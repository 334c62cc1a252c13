import type { QueryResult } from 'kysely';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Answer, WriterMessage } from './sqlite-writer-messages';

/** The one connection that writes. It has a thread of its own, so that no reader waits while a commit reaches the disk. */
export function startWriter(file: string) {
  const thread = new Worker(new URL('sqlite-writer-thread.js', import.meta.url), { execArgv: [], workerData: file });
  const send = (message: WriterMessage) => thread.postMessage(message);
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
      send({ sql, parameters });
      const [answer] = (await once(thread, 'message')) as [Answer<Row>];
      if ('failure' in answer) throw Object.assign(new Error(answer.failure.message), answer.failure);
      return answer.result;
    },
    async close() {
      await takeTurn();
      send('close');
      await once(thread, 'exit');
    },
  };
}

export type Writer = ReturnType<typeof startWriter>;
