import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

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

/** The crash test takes longest, so it must not be left until the other workers have finished. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const isLongest = ({ moduleId }: TestSpecification) => Number(moduleId.endsWith('crashes.test.ts'));
    return (await super.sort(files)).sort((a, b) => isLongest(b) - isLongest(a));
  }
}

export default defineConfig({
  test: {
    env: { DATABASE_URL: '' },
    globalSetup: 'scripts/lib/test-setup.mjs',
    maxWorkers: Math.min(availableParallelism(), 4),
    sequence: { sequencer: LongestFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: (onPostgres ? [server] : [server, core, office]).map((test) => ({ extends: true, test })),
  },
});
