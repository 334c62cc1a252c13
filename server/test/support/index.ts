// Browser tests use this too, so it imports no test runner.
import { setTimeout } from 'node:timers/promises';
import { startServer, type ServerOptions } from '../../src/commands/serve/server';
import { OFFICE_KEY, clientsFor } from './clients';
import { createStorage } from './storage';

export * from './clients';
export * from './duties';
export * from './files';
export * from './rosters';
export * from './storage';
export * from './sync';

/** Stands still until it is moved. It starts at noon JST on 20 January 2027. */
export function createClock(start = '2027-01-20T03:00:00Z') {
  let epochMs = Date.parse(start);
  return {
    now: () => epochMs,
    set: (instant: string) => void (epochMs = Date.parse(instant)),
    advance: (ms: number) => void (epochMs += ms),
  };
}

/** The real server on empty storage: SQLite, or PostgreSQL if TEST_DATABASE_URL is set. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const storage = await createStorage();
  const clock = createClock();
  const { dataDir, databaseUrl } = storage;
  const options = {
    dataDir,
    databaseUrl,
    officeKey: OFFICE_KEY,
    port: 0,
    now: clock.now,
    rateLimit: 1e6,
    ...overrides,
  };
  let server = await startServer(options);
  const port = Number(new URL(server.url).port);

  return {
    ...clientsFor(server.url),
    clock,
    options,
    get app() {
      return server.app;
    },
    get services() {
      return server.services;
    },
    /** Takes the server down and keeps its data. */
    stop: () => server.close(),
    /** Brings it back at the same address, stopping it first if need be. */
    async restart(changes: Partial<ServerOptions> = {}) {
      await server.close();
      // Lets fetch see that its kept-alive connections have closed.
      await setTimeout(20);
      server = await startServer({ ...options, port, ...changes });
    },
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
