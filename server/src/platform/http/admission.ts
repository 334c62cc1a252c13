// The order in which requests get the server's one thread and the database's writers. Reads wait for nothing here.
import type { FastifyInstance } from 'fastify';
import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Database } from '../database/database';

export const OFFICE_WRITES_AT_ONCE = 8;

const isOffice = (url: string) => url.startsWith('/api/office/');
const isRead = (method: string | string[]) => method === 'GET' || method === 'HEAD';

/** Writes begin one at a time, each behind the reads that wait for the thread or for a database connection. */
export function paceWrites(app: FastifyInstance, { ping }: Database): void {
  const office = new PQueue({ concurrency: 1 });
  const others = new PQueue({ concurrency: 1 });
  // If the database is away, the request finds that out for itself.
  const giveWay = () => setImmediate().then(() => Promise.allSettled([ping()]));
  app.addHook('onRequest', ({ method, url }, _reply, done) => {
    if (isRead(method)) return done();
    void (isOffice(url) ? office : others).add(giveWay).then(() => done());
  });
}

/** The office's backlog waits here, so that an approval, a message or a push waits for only a few of its writes. */
export function queueOfficeWrites(app: FastifyInstance): void {
  const writes = new PQueue({ concurrency: OFFICE_WRITES_AT_ONCE });
  app.addHook('onRoute', (route) => {
    const { url, method, schema, handler } = route;
    // An upload is handled as it arrives, and would keep its place for as long as its line takes.
    if (!isOffice(url) || isRead(method) || schema?.consumes?.includes('multipart/form-data')) return;
    route.handler = function (request, reply) {
      return writes.add(async () => handler.call(this, request, reply));
    };
  });
}
