import { InvalidArgumentError, Option, type Command } from 'commander';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { reasonOf } from '../platform/reasons';

export const DEFAULT_PORT = 8080;

export interface ListenFlags {
  port: number;
  host?: string;
  tlsCert?: string;
  tlsKey?: string;
  behindTlsProxy?: boolean;
}

export const wholeNumber = (least: number, most?: number) => (text: string) => {
  const number = Number(text);
  if (/^\d+$/.test(text) && number >= least && number <= (most ?? Infinity)) return number;
  throw new InvalidArgumentError(`It must be a whole number from ${least} ${most ? `to ${most}` : 'up'}.`);
};

export const addListenFlags = (command: Command) =>
  command
    .option('--port <number>', 'port to listen on', wholeNumber(0, 65_535), DEFAULT_PORT)
    .option('--host <address>', 'address to listen on (default: loopback, or every address with TLS or a TLS proxy)')
    .option('--tls-cert <file>', 'certificate chain, in PEM')
    .option('--tls-key <file>', 'its private key, in PEM')
    .option('--behind-tls-proxy', 'a proxy in front ends TLS and sets X-Forwarded-For');

function readPem(file: string): Buffer {
  try {
    return readFileSync(file);
  } catch (cause) {
    throw new Error(`Cannot read ${file}: ${reasonOf(cause)}`, { cause });
  }
}

function readTls(certFile: string, keyFile: string) {
  const tls = { cert: readPem(certFile), key: readPem(keyFile) };
  try {
    createSecureContext(tls);
  } catch (cause) {
    const wanted = '--tls-cert must be a certificate and --tls-key its private key, in PEM with no passphrase';
    throw new Error(`${wanted} (${reasonOf(cause)})`, { cause });
  }
  return tls;
}

export function listenOptions({ port, host, tlsCert, tlsKey, behindTlsProxy }: ListenFlags) {
  if (Boolean(tlsCert) !== Boolean(tlsKey)) throw new Error('--tls-cert and --tls-key go together');
  return { port, host, tls: tlsCert && tlsKey ? readTls(tlsCert, tlsKey) : undefined, behindTlsProxy };
}

export const dataOption = () => new Option('--data <dir>', 'where the SQLite database is kept').default('data');
