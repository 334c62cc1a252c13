import { ensureBrowser } from './lib/browser.mjs';
import { ensureBuilt } from './lib/build.mjs';
import { announce, fail, npmSucceeds, tool } from './lib/run.mjs';

const SUITES = {
  'Core and server tests': tool('vitest', 'run'),
  'App tests': ['test', '-w', 'mobile'],
  'Browser tests': tool('playwright', 'test', '-c', 'e2e'),
};

await ensureBuilt();
const env = { CHROME_PATH: await ensureBrowser() };

const failed = [];
for (const [title, args] of Object.entries(SUITES)) {
  announce(title);
  if (!npmSucceeds(args, { env })) failed.push(title);
}
if (failed.length > 0) fail(`Failed: ${failed.join(', ')}.`);
announce('All tests passed');
