// Installs the package outside the checkout, from a tarball and from git, and signs in to its demo in a browser.
// Each install compiles SQLite, so this is too slow for CI. The git install is of HEAD, without uncommitted work.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureBrowser } from './lib/browser.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { ROOT, announce, npm } from './lib/run.mjs';

async function readWelcome(demo) {
  let text = '';
  for await (const chunk of demo.stdout) {
    text += chunk;
    if (text.includes('Ctrl+C')) return (label) => new RegExp(`${label} +(\\S+)`).exec(text)[1];
  }
  throw new Error('The demo ended before it was ready');
}

async function signInAndCompare(browser, printed) {
  const page = await browser.newPage({ locale: 'en-US', viewport: { width: 390, height: 844 } });
  const missing = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  await page.goto(printed('running at'));
  for (const label of ['Account ID', 'Password', 'Activation code']) {
    await page.getByLabel(label, { exact: true }).fill(printed(label));
  }
  await page.getByRole('button', { name: 'Activate' }).click();
  await page.getByText('Change pending').first().click();
  await page.getByTestId('impact').waitFor();
  if (missing.length > 0) throw new Error(`The package lacks ${missing.join(', ')}`);
}

async function check(browser, cwd, source) {
  announce(`Installing ${source}`);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(['install', '--no-audit', '--no-fund', source], { cwd });
  const demo = spawn(join(cwd, 'node_modules/.bin/crewsched'), ['demo', '--port', '0'], {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    await signInAndCompare(browser, await readWelcome(demo));
  } finally {
    demo.kill();
    await exited;
  }
}

ensureInstalled();
const scratch = mkdtempSync(join(tmpdir(), 'crewsched-package-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
npm(['pack', '--pack-destination', scratch, '--loglevel', 'warn']);
const [tarball] = readdirSync(scratch);

const { chromium } = await import('playwright-core');
const browser = await chromium.launch({ executablePath: await ensureBrowser() });
try {
  await check(browser, join(scratch, 'from-tarball'), join(scratch, tarball));
  await check(browser, join(scratch, 'from-git'), `git+${pathToFileURL(join(ROOT, '.git'))}`);
} finally {
  await browser.close();
}
announce('Both installs serve the working app');
