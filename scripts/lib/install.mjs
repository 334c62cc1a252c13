import { existsSync } from 'node:fs';
import { announce, fail, fromRoot, npm, readJson, succeeds } from './run.mjs';

/** npm writes this record of the installed tree last, so an interrupted install has none. */
const INSTALLED_TREE = 'node_modules/.package-lock.json';

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`This project needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
  }
}

function matchesLockFile() {
  const installed = readJson(INSTALLED_TREE).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, wanted]) => path === '' || wanted.optional || installed[path]?.version === wanted.version,
  );
}

const sqliteLoads = () =>
  succeeds(process.execPath, ['--eval', 'new (require("better-sqlite3"))(":memory:")'], { stdio: 'ignore' });

export function ensureInstalled() {
  checkNodeVersion();
  const isFirst = !existsSync(fromRoot(INSTALLED_TREE));
  if (isFirst || !matchesLockFile()) {
    announce('Installing packages. This takes a few minutes where SQLite has to be compiled');
    npm([isFirst ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund']);
  }
  if (!sqliteLoads()) {
    announce('Rebuilding SQLite for this version of Node');
    npm(['rebuild', 'better-sqlite3']);
  }
}
