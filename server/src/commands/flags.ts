import { Option, type Command } from 'commander';
import { readFileSync } from 'node:fs';
import { DEFAULT_PORT, parsePort } from './process';

export interface ListenFlags {
  port: number;
  host?: string;
  tlsCert?: string;
  tlsKey?: string;
  behindTlsProxy?: boolean;
}

export const addListenFlags = (command: Command) =>
  command
    .option('--port <number>', 'port to listen on', parsePort, DEFAULT_PORT)
    .option('--host <address>', 'address to listen on (default: loopback, or every address with TLS or a TLS proxy)')
    .option('--tls-cert <file>', 'certificate chain, in PEM')
    .option('--tls-key <file>', 'private key, in PEM')
    .option('--behind-tls-proxy', 'a proxy in front ends TLS and sets X-Forwarded-For');

export function listenOptions({ port, host, tlsCert, tlsKey, behindTlsProxy }: ListenFlags) {
  if (Boolean(tlsCert) !== Boolean(tlsKey)) throw new Error('--tls-cert and --tls-key go together');
  const tls = tlsCert && tlsKey ? { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) } : undefined;
  return { port, host, tls, behindTlsProxy };
}

export const dataOption = () => new Option('--data <dir>', 'where the SQLite database is kept').default('data');
