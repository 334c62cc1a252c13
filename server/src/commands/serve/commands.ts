import { Option, type Command } from 'commander';
import { DEFAULT_RATE_LIMIT } from '../../platform/options';
import { addListenFlags, dataOption, listenOptions, wholeNumber, type ListenFlags } from '../flags';
import { bundledWebRoot, closeOnSignal } from '../process';

interface ServeFlags extends ListenFlags {
  data: string;
  rateLimit: number;
}

async function serve({ data, rateLimit, ...flags }: ServeFlags): Promise<void> {
  const { env } = process;
  if (!env.CREWSCHED_OFFICE_KEY) {
    throw new Error('Set CREWSCHED_OFFICE_KEY to a long random secret. Make one with: openssl rand -hex 32');
  }
  const { startServer } = await import('./server');
  const { pushSettingsFromEnv } = await import('../../platform/push/settings');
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

export function addServeCommand(program: Command): void {
  addListenFlags(program.command('serve'))
    .description('run a real installation; needs CREWSCHED_OFFICE_KEY, and uses PostgreSQL if DATABASE_URL is set')
    .addOption(dataOption())
    .addOption(
      new Option('--rate-limit <number>', 'requests a minute for one caller')
        .env('CREWSCHED_RATE_LIMIT')
        .default(DEFAULT_RATE_LIMIT)
        .argParser(wholeNumber(1)),
    )
    .action(serve);
}
