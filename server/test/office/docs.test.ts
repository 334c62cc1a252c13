import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer, temporaryDir } from '../support';
import { buildCommand } from '../support/command';
import { blocksOf, crewsched, saved } from './support';

test("the guide's commands lead from an empty server to an approved change, and print what it shows", async () => {
  const command = await buildCommand();
  const cwd = temporaryDir();
  onTestFinished(() => {
    command.remove();
    rmSync(cwd, { recursive: true });
  });
  writeFileSync(join(cwd, 'crewsched'), `#!/bin/sh\nexec "${process.execPath}" "${command.entry}" "$@"`, {
    mode: 0o700,
  });
  const options = { cwd, env: { PATH: cwd + delimiter + process.env.PATH } };
  const [firstTerminal = '', ...secondTerminal] = blocksOf('back-office.md', 'sh');

  const serving = firstTerminal.replace('crewsched serve --port 8080', 'exec crewsched serve --port 0');
  const server = spawn('bash', ['-ec', serving], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'close');
  onTestFinished(async () => {
    server.kill();
    await exited;
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => line.includes('"ready"') && resolve(JSON.parse(line).url));
    void exited.then(() => reject(new Error('The server did not start')));
  });

  const script = secondTerminal.join('\n').replace('http://127.0.0.1:8080', url);
  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], options);
  const shown = blocksOf('back-office.md', 'text');
  expect(shown.at(-1)).toBe('change_approved\n');
  for (const output of shown) expect(stdout).toContain(output);
});

test('the example files load', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [roster = '', twoDuties = '', crew = '', codes = ''] = blocksOf('roster-files.md', 'csv').map(saved);
  const run = async (...args: string[]) => (await crewsched([...args, '--url', server.url])).out;
  expect(await run('crew', 'load', crew)).toBe('Loaded 1 person.');
  expect(await run('codes', 'load', codes)).toMatch(/^Loaded 2 code/);
  expect(await run('import', roster)).toMatch(/^1 person: 4 days published/);
  expect(await run('import', twoDuties, '--dry-run')).toMatch(/TRN .*\n +INT \| HSB .* pick-up 21:35 \| report 22:35/);
});
