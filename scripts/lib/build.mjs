import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ensureInstalled } from './install.mjs';
import { ROOT, announce, fromRoot, npm, readJson, tool } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|\.expo|ios|android|test|__tests__|expo-env\.d\.ts)$|\.tsbuildinfo$/;
/** The web build writes it among the app's sources. */
const GENERATED = fromRoot('mobile/public/pdf-viewer');
const AIRPORT_TABLE = 'server/src/platform/places/airports.json';
const COMPRESSIBLE = /\.(html|js|mjs|css|json|svg|ttf|otf|wasm)$/;

function filesUnder(path, skipped) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skipped?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skipped));
}

export async function bundleServer(outdir = fromRoot('dist')) {
  const { build } = await import('esbuild');
  await ensureAirportTable();
  cpSync(fromRoot(AIRPORT_TABLE), join(outdir, 'airports.json'));
  cpSync(fromRoot('server/airports/NOTICE.txt'), join(outdir, 'airports.NOTICE.txt'));
  for (const name of readdirSync(outdir)) if (name.endsWith('.js')) rmSync(join(outdir, name));
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      crewsched: 'server/src/commands/cli.ts',
      'sqlite-writer-thread': 'server/src/platform/database/sqlite-writer-thread.js',
    },
    outdir,
    bundle: true,
    // Each import() becomes a file of its own, so that a command loads only what it uses.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The root package depends only on what cannot be bundled: native modules.
    external: [...Object.keys(readJson('package.json').dependencies), 'pg-native'],
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

function exportWebApp() {
  npm(['run', 'export:web', '-w', 'mobile']);
  rmSync(fromRoot('dist/web'), { recursive: true, force: true });
  cpSync(fromRoot('mobile/dist/web'), fromRoot('dist/web'), { recursive: true });
  for (const file of filesUnder(fromRoot('dist/web')).filter((path) => COMPRESSIBLE.test(path))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/lib/build.mjs'];
/** Expo writes these into the app. */
const APP_VARIABLES = /^(EXPO_PUBLIC_|CREWSCHED_APP_|CREWSCHED_SERVER_URL$)/;
const AIRPORTS = {
  name: 'airports',
  title: 'the airport table',
  inputs: ['server/airports', 'server/src/platform/places/cities.ts', 'server/src/platform/zones/same-time.ts'],
  output: AIRPORT_TABLE,
  build: () => npm(tool('tsx', 'server/airports/write.ts')),
};
const TARGETS = [
  { name: 'server', title: 'the server', inputs: ['core', 'server'], output: 'dist/crewsched.js', build: bundleServer },
  {
    name: 'web',
    title: 'the web app',
    inputs: ['core', 'mobile'],
    variables: APP_VARIABLES,
    output: 'dist/web/index.html',
    build: exportWebApp,
  },
];

function fingerprint({ inputs, variables }) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap((path) => filesUnder(fromRoot(path), NOT_SOURCE))) {
    if (!file.startsWith(GENERATED)) hash.update(file).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => variables?.test(name));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

async function buildIfStale(target) {
  mkdirSync(fromRoot('dist'), { recursive: true });
  const stamp = fromRoot('dist', `.${target.name}-sources`);
  const sources = fingerprint(target);
  if ([stamp, fromRoot(target.output)].every(existsSync) && readFileSync(stamp, 'utf8') === sources) return;
  announce(`Building ${target.title}`);
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, sources);
}

/** Whatever runs the server from its sources calls this first. */
export const ensureAirportTable = () => buildIfStale(AIRPORTS);

/** Installs what is missing, and builds each target whose sources changed since it was last built. */
export async function ensureBuilt(names = TARGETS.map((target) => target.name)) {
  ensureInstalled();
  await ensureAirportTable();
  for (const target of TARGETS.filter(({ name }) => names.includes(name))) await buildIfStale(target);
}
