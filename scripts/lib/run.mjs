// These scripts run before anything is installed, so they import only Node's own modules at the top level.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => join(ROOT, ...parts);

export const readJson = (path) => JSON.parse(readFileSync(fromRoot(path), 'utf8'));

/** Progress goes to stderr, so that it never mixes with what a command prints. */
export const announce = (text) => console.error(`\n==> ${text}`);

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

export function succeeds(command, args, options = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env }).status === 0;
}

/** Windows has only npm.cmd, which needs a shell. */
export const npmSucceeds = (args, options) =>
  succeeds('npm', args, { shell: process.platform === 'win32', ...options });

export function npm(args, options) {
  if (!npmSucceeds(args, options)) fail(`"npm ${args.join(' ')}" failed.`);
}

/** Arguments for npm that run an installed tool, and never download one. */
export const tool = (...args) => ['exec', '--no', '--', ...args];
