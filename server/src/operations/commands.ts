import { InvalidArgumentError, Option, type Command } from 'commander';
import { addListenFlags, listenOptions, type ListenFlags } from './listening';
import { bundledWebRoot, closeOnSignal } from './process';

interface ServeFlags extends ListenFlags {
  data: string;
  rateLimit?: number;
}

function parseRateLimit(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number above 0.');
  return Number(text);
}

async function serve({ data, rateLimit, ...flags }: ServeFlags): Promise<void> {
  const { env } = process;
  if (!env.CREWSCHED_OFFICE_KEY) {
    throw new Error('Set CREWSCHED_OFFICE_KEY to a long random secret. Make one with: openssl rand -hex 32');
  }
  const { startServer } = await import('../server');
  const { pushSettingsFromEnv } = await import('../push/settings');
  const server = await startServer({
    ...listenOptions(flags),
    rateLimit,
    dataDir: data,
    databaseUrl: env.DATABASE_URL,
    officeKey: env.CREWSCHED_OFFICE_KEY,
    crewSystem: env.CREWSCHED_CREW_SYSTEM_URL
      ? { url: env.CREWSCHED_CREW_SYSTEM_URL, key: env.CREWSCHED_CREW_SYSTEM_KEY }
      : undefined,
    push: pushSettingsFromEnv(env),
    webRoot: bundledWebRoot(),
    log: true,
  });
  closeOnSignal(server.close);
  server.app.log.info({ url: server.url }, 'ready');
}

function loadBackupTools() {
  if (process.env.DATABASE_URL) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore');
  return import('./backup');
}

const dataOption = () => new Option('--data <dir>', 'where the SQLite database is kept').default('data');

export function addServerCommands(program: Command): void {
  addListenFlags(program.command('serve'))
    .description('run a real installation; needs CREWSCHED_OFFICE_KEY, and uses PostgreSQL if DATABASE_URL is set')
    .addOption(dataOption())
    .addOption(
      new Option('--rate-limit <number>', 'requests a minute for one caller')
        .env('CREWSCHED_RATE_LIMIT')
        .argParser(parseRateLimit),
    )
    .action(serve);

  program
    .command('backup')
    .description('copy a SQLite installation, running or not, to one file')
    .argument('<file>', 'the file to create')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      (await loadBackupTools()).backUp(data, file);
      console.log(`Backed up ${data} to ${file}`);
    });

  program
    .command('restore')
    .description('put a backup into a data directory that no server is using')
    .argument('<file>', 'a file made by backup')
    .addOption(dataOption())
    .option('--replace', 'set aside the database that is there', false)
    .action(async (file: string, { data, replace }: { data: string; replace: boolean }) => {
      const setAside = (await loadBackupTools()).restore(file, data, replace);
      console.log(`Restored ${file} to ${data}${setAside ? `. The database that was there is now ${setAside}` : ''}`);
    });
}
