import { InvalidArgumentError, Option, type Command } from 'commander';
import { readFileSync } from 'node:fs';
import { DEFAULT_PORT, bundledWebRoot, closeOnSignal, parsePort } from './process';

interface ServeFlags {
  port: number;
  data: string;
  host?: string;
  tlsCert?: string;
  tlsKey?: string;
  behindTlsProxy?: boolean;
  rateLimit?: number;
}

function parseRateLimit(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number above 0.');
  return Number(text);
}

async function serve({ data, tlsCert, tlsKey, ...flags }: ServeFlags): Promise<void> {
  const { env } = process;
  if (!env.CREWSCHED_OFFICE_KEY) {
    throw new Error('Set CREWSCHED_OFFICE_KEY to a long random secret. Make one with: openssl rand -hex 32');
  }
  if (Boolean(tlsCert) !== Boolean(tlsKey)) throw new Error('--tls-cert and --tls-key go together');
  const { startServer } = await import('../server');
  const server = await startServer({
    ...flags,
    dataDir: data,
    databaseUrl: env.DATABASE_URL,
    officeKey: env.CREWSCHED_OFFICE_KEY,
    tls: tlsCert && tlsKey ? { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) } : undefined,
    crewSystem: env.CREWSCHED_CREW_SYSTEM_URL
      ? { url: env.CREWSCHED_CREW_SYSTEM_URL, key: env.CREWSCHED_CREW_SYSTEM_KEY }
      : undefined,
    webRoot: bundledWebRoot(),
    log: true,
  });
  closeOnSignal(server.close);
  server.app.log.info({ url: server.url }, 'ready');
}

const dataOption = () => new Option('--data <dir>', 'where the SQLite database is kept').default('data');

export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('run a real installation; needs CREWSCHED_OFFICE_KEY, and uses PostgreSQL if DATABASE_URL is set')
    .option('--port <number>', 'port to listen on', parsePort, DEFAULT_PORT)
    .addOption(dataOption())
    .option('--host <address>', 'address to listen on (default: loopback, or every address with TLS or a TLS proxy)')
    .option('--tls-cert <file>', 'certificate chain, in PEM')
    .option('--tls-key <file>', 'private key, in PEM')
    .option('--behind-tls-proxy', 'a proxy in front ends TLS and sets X-Forwarded-For')
    .addOption(
      new Option('--rate-limit <number>', 'requests a minute for one caller')
        .env('CREWSCHED_RATE_LIMIT')
        .argParser(parseRateLimit),
    )
    .action(serve);
}
