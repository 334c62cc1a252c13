import { defineConfig } from 'vitest/config';

// `npm run test:postgres` sets TEST_DATABASE_URL. A test file that is about one database only says so in its name.
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  test: {
    include: [onPostgres ? 'server/test/**/*.test.ts' : '{core,server}/test/**/*.test.ts'],
    // The demo is always on SQLite, and the office's commands see only the API.
    exclude: onPostgres ? ['**/*.sqlite.test.ts', 'server/test/office/**'] : ['**/*.postgres.test.ts'],
    env: { DATABASE_URL: '' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
