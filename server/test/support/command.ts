// The `crewsched` command as a process of its own, for what cannot be tried inside the test's: signals and memory.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { bundleServer } from '../../../scripts/lib/build.mjs';
import { OFFICE_KEY, clientsFor } from './clients';
import type { Storage } from './storage';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const LOG_LINES_KEPT = 1000;

type Environment = Record<string, string | undefined>;

const environment = (extra: Environment) => ({
  ...process.env,
  DATABASE_URL: undefined,
  CREWSCHED_OFFICE_KEY: OFFICE_KEY,
  CREWSCHED_RATE_LIMIT: '100000000',
  ...extra,
});

/** The command as it ships, but built from the present sources, and with no web app. */
export async function buildCommand() {
  // Under node_modules, where the bundle finds its packages.
  const cache = join(ROOT, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const outdir = mkdtempSync(join(cache, 'crewsched-'));
  writeFileSync(join(outdir, 'package.json'), '{ "type": "module" }');
  await bundleServer(outdir);
  return { ...commandAt(join(outdir, 'crewsched.js')), remove: () => rmSync(outdir, { recursive: true }) };
}

export function commandAt(entry: string) {
  async function serve(
    { dataDir, databaseUrl }: Omit<Storage, 'remove'>,
    env: Environment = {},
    nodeFlags: string[] = [],
  ) {
    const child = spawn(process.execPath, [...nodeFlags, entry, 'serve', '--port', '0', '--data', dataDir], {
      env: environment({ DATABASE_URL: databaseUrl, ...env }),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'close').then(([code]) => code as number | null);
    const log: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (log.length < LOG_LINES_KEPT) log.push(line);
        if (line.includes('"msg":"ready"')) resolve(JSON.parse(line).url);
      });
      void exited.then((code) => reject(new Error(`The server exited with ${code} before it was ready`)));
    });
    /** Resolves to the exit code. */
    function stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    }
    return { ...clientsFor(url), pid: child.pid, log, stop };
  }

  return {
    entry,
    serve,
    run: (args: string[], env: Environment = {}) =>
      spawnSync(process.execPath, [entry, ...args], { env: environment(env), encoding: 'utf8', timeout: 50_000 }),
  };
}

export type Command = Awaited<ReturnType<typeof buildCommand>>;
export type ServerProcess = Awaited<ReturnType<Command['serve']>>;
