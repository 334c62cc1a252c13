// npm runs `prepare` before it packs this package or installs it from git, and then dist/ must exist.
// It also runs it after a plain install in a checkout, which should not wait for a build.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { ensureBuilt } from './lib/build.mjs';
import { ROOT } from './lib/run.mjs';

const asFolder = (path) => realpathSync(path) + sep;
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isDependency = !asFolder(process.env.INIT_CWD ?? ROOT).startsWith(asFolder(ROOT));

if (isPacking || isDependency) {
  // These describe the npm run that wants the package, and must not reach the ones that build it.
  for (const setting of ['global', 'location', 'prefix', 'dry_run', 'json'])
    delete process.env[`npm_config_${setting}`];
  await ensureBuilt();
}
