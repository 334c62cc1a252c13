// `web [FOLDER]` builds the web app. `native [FOLDER]` bundles for iOS and Android, with any further flags of `expo export`.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('..', import.meta.url));
const [target, folder = `dist/${target}`, ...flags] = process.argv.slice(2);
const output = resolve(app, folder);

function expoExport(...args) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--output-dir', output, ...args, ...flags], {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function addOfflineShell() {
  const files = readdirSync(output, { recursive: true })
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .filter((path) => /^\/(index\.html|favicon\.ico|_expo\/.+\.(js|css)|assets\/.+\.ttf)$/.test(path))
    .sort();
  // Every other name holds a hash of its file.
  const id = createHash('sha256')
    .update(files.join())
    .update(readFileSync(join(output, 'index.html')))
    .digest('hex');
  const worker = readFileSync(join(app, 'scripts/offline-shell.js'), 'utf8');
  writeFileSync(join(output, 'sw.js'), `const BUILD = ${JSON.stringify({ id, files })};\n${worker}`);
}

if (target === 'web') {
  expoExport('--platform', 'web');
  addOfflineShell();
} else {
  // The Hermes compiler is published for x64 Linux only, among Linuxes.
  const lacksHermes = process.platform === 'linux' && process.arch !== 'x64';
  expoExport('--platform', 'ios', '--platform', 'android', ...(lacksHermes ? ['--no-bytecode'] : []));
}
