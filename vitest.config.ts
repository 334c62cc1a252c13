import { defineConfig } from 'vitest/config';

// `npm run test:postgres` sets TEST_DATABASE_URL. A test file that is about one database only says so in its name.
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const server = {
  name: 'server',
  include: ['server/test/**/*.test.ts'],
  exclude: ['server/test/office/**', onPostgres ? '**/*.sqlite.test.ts' : '**/*.postgres.test.ts'],
  // Every file starts servers of its own, so they can share the loaded modules and airports.
  isolate: false,
};
const core = { name: 'core', include: ['core/test/**/*.test.ts'], isolate: false };
// The demo is always on SQLite, and the office's commands see only the API.
const office = { name: 'office', include: ['server/test/office/**/*.test.ts'], isolate: false };

export default defineConfig({
  test: {
    env: { DATABASE_URL: '' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: (onPostgres ? [server] : [server, core, office]).map((test) => ({ extends: true, test })),
  },
});
