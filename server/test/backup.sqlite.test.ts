import Sqlite from 'better-sqlite3';
import { randomBytes } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/commands/serve/server';
import { FEBRUARY, crewClient, dayOff, flyingMonth, ok, rosterDesk, startTestServer, temporaryDir } from './support';
import { buildCommand } from './support/command';

const scratch = temporaryDir();
const backup = join(scratch, 'nightly.db');
const pdf = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2_000_000)]);

let command;
let source;
let crew;
let desk;
let attachment;
let tablesAtBackup;

function readTables(file) {
  const db = new Sqlite(file, { readonly: true });
  const names = db.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  const rowsOf = (name) =>
    db
      .prepare(`select * from ${name}`)
      .all()
      .map((row) => JSON.stringify(row));
  const tables = names.map((name) => [name, rowsOf(name).sort().join()]);
  db.close();
  return Object.fromEntries(tables);
}

beforeAll(async () => {
  [command, source] = await Promise.all([buildCommand(), startTestServer()]);
  crew = await source.addCrew();
  desk = rosterDesk(source.office, crew);
  await desk.send(flyingMonth('2027-02'));
  await ok(desk.approve((await desk.send([dayOff('2027-02-10')])).changeId));
  const form = new FormData();
  form.set('file', new Blob([pdf]), '乗務予定.pdf');
  attachment = await ok(crew.post('/attachments', form));

  expect(command.run(['backup', backup, '--data', source.options.dataDir]).status).toBe(0);
  tablesAtBackup = readTables(join(source.options.dataDir, 'crewsched.db'));
});
afterAll(async () => {
  await source.close();
  command.remove();
  rmSync(scratch, { recursive: true });
});

const refusalOf = (args, env) => {
  const { status, stderr } = command.run(args, env);
  expect(status).toBe(1);
  return stderr;
};

test('a backup of a live server restores to the same data, attachments included', async () => {
  const dataDir = join(scratch, 'restored');
  const schedule = await desk.schedule();
  await ok(desk.approve((await desk.send([dayOff('2027-02-11')])).changeId));

  expect(command.run(['restore', backup, '--data', dataDir]).status).toBe(0);
  expect(readTables(backup)).toEqual(tablesAtBackup);
  expect(readdirSync(dataDir)).toEqual(['crewsched.db', 'crewsched.lock']);
  const madeSafe = { counters: expect.any(String), sessions: expect.any(String), alerts: expect.any(String) };
  expect(readTables(join(dataDir, 'crewsched.db'))).toEqual({ ...tablesAtBackup, ...madeSafe });

  const restored = await startTestServer({ dataDir });
  onTestFinished(restored.close);
  const phone = crewClient(restored.url, crew.id, crew.token);
  expect((await phone.get('/me')).status).toBe(428);
  await ok(phone.confirm());
  expect(await rosterDesk(restored.office, phone).schedule(FEBRUARY)).toEqual(schedule);
  expect(pdf.equals(await ok(phone.get(`/attachments/${attachment.id}`)))).toBe(true);

  const modes = [backup, dataDir, ...readdirSync(dataDir).map((name) => join(dataDir, name))];
  expect(modes.map((path) => statSync(path).mode & 0o077)).toEqual(modes.map(() => 0));
});

test('restore replaces a database only when told to, and keeps it, with what was still in its log', async () => {
  const dataDir = join(scratch, 'crashed');
  const crashed = await command.serve({ dataDir });
  await crashed.putCrew('ONLY-HERE').finally(() => crashed.stop('SIGKILL'));

  expect(refusalOf(['restore', backup, '--data', dataDir])).toContain('--replace');
  const [, setAside] = /is now (.+)/.exec(command.run(['restore', backup, '--data', dataDir, '--replace']).stdout);
  expect(readTables(setAside).crew).toContain('ONLY-HERE');
  expect(readTables(join(dataDir, 'crewsched.db')).crew).toBe(tablesAtBackup.crew);
});

test('a directory that a server is using takes neither a restore nor a second server', () => {
  for (const args of [
    ['restore', backup, '--replace'],
    ['serve', '--port', '0'],
  ]) {
    expect(refusalOf([...args, '--data', source.options.dataDir])).toContain('A running server is using');
  }
});

test('backup refuses to overwrite a file, or to copy the wrong database', () => {
  const other = join(scratch, 'other.db');
  expect(refusalOf(['backup', backup, '--data', source.options.dataDir])).toContain('already exists');
  expect(refusalOf(['backup', other, '--data', scratch])).toContain('no database');
  expect(refusalOf(['backup', other], { DATABASE_URL: 'postgres://unused' })).toContain('pg_dump');
});

test('a mistyped path is named, and is not taken for a fault of the disk', () => {
  const nowhere = join(scratch, 'nowhere', 'nightly.db');
  const data = ['--data', source.options.dataDir];
  expect(refusalOf(['backup', nowhere, ...data])).toContain(`${nowhere}: no such file or directory`);
  expect(refusalOf(['restore', nowhere, ...data])).toContain('cannot be restored: no such file or directory');
  expect(refusalOf(['restore', scratch, ...data])).toContain('cannot be restored: it is not a file');
});

const fromNewerRelease = (file) => new Sqlite(file).exec("insert into migrations values ('later')").close();

test.each([
  ['cannot be restored', (file) => truncateSync(file, 1_000_000)],
  ['cannot be restored', (file) => writeFileSync(file, 'account,date,duty\n'.repeat(100))],
  ['not a crewsched backup', (file) => writeFileSync(file, '')],
  ['newer release', fromNewerRelease],
])('a spoilt backup is refused: %s', (message, spoil) => {
  const file = join(scratch, 'spoilt.db');
  const dataDir = join(scratch, 'never-made');
  copyFileSync(backup, file);
  spoil(file);
  expect(refusalOf(['restore', file, '--data', dataDir])).toContain(message);
  expect(existsSync(dataDir)).toBe(false);
});

test('a database from a newer release is left byte for byte as it was', async () => {
  const file = join(scratch, 'newer', 'crewsched.db');
  command.run(['restore', backup, '--data', join(scratch, 'newer')]);
  fromNewerRelease(file);
  const bytes = readFileSync(file);
  await expect(startServer({ ...source.options, dataDir: join(scratch, 'newer') })).rejects.toThrow('newer release');
  expect(readFileSync(file).equals(bytes)).toBe(true);
});
