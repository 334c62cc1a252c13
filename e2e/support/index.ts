import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { ok, rosterDesk, startTestServer, type CrewClient, type TestServer } from '../../server/test/support';
import { CODES } from './rosters';

export * from '../../server/test/support';
export * from './checks';
export * from './rosters';
export { expect };

/** 13:00 JST on Monday 8 February 2027, on the server and on the phone. */
export const NOW = '2027-02-08T04:00:00Z';

const webRoot = process.env.WEB_ROOT ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Leaves a session on the phone as activation does, once: a later sign-out stays signed out. */
export const storeSession = (context: BrowserContext, { token, id }: CrewClient) =>
  context.addInitScript(
    (secrets) => {
      if (location.protocol === 'http:' && !localStorage.getItem('crewsched.secrets'))
        localStorage.setItem('crewsched.secrets', secrets);
    },
    JSON.stringify({ session: { token, userId: id }, toRevoke: [] }),
  );

export const button = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('button', { name, exact: true });

interface Fixtures {
  /** The real server, serving the web build, with codes defined and nobody on it. */
  server: TestServer;
  crew: CrewClient;
  /** The office's side of `crew`'s roster. */
  desk: ReturnType<typeof rosterDesk>;
  /** Launches the app at a path, signed in as `crew`. */
  launch(path?: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({ webRoot });
    server.clock.set(NOW);
    await ok(server.office.put('/codes', CODES));
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const crashes: Error[] = [];
    context.on('weberror', (event) => crashes.push(event.error()));
    await context.clock.install({ time: NOW });
    await provide(context);
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
  crew: async ({ server }, provide) => provide(await server.addCrew('C1001', { displayName: 'Aoi Tanaka' })),
  desk: ({ server, crew }, provide) => provide(rosterDesk(server.office, crew)),
  launch: async ({ context, page, crew }, provide) => {
    await storeSession(context, crew);
    await provide(async (path = '/') => void (await page.goto(path)));
  },
});
