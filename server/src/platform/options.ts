import { isLoopback, isPrivateUrl } from '@crewsched/core';
import type { PushSettings } from './push/settings';

export interface CrewSystemOptions {
  url: string;
  key?: string;
}

export interface ServerOptions {
  /** Holds the SQLite database. Unused with `databaseUrl`. */
  dataDir: string;
  databaseUrl?: string;
  officeKey: string;
  /** 0 takes any free port. */
  port: number;
  /** Anything but a loopback address needs `tls` or `behindTlsProxy`. */
  host?: string;
  tls?: { cert: Buffer; key: Buffer };
  behindTlsProxy?: boolean;
  /** The exported web app. Without it, only the API is served. */
  webRoot?: string;
  /** Epoch milliseconds. */
  now?: () => number;
  /** Requests a minute for one caller. */
  rateLimit?: number;
  /** JSON lines, on standard output unless a stream is given. */
  log?: boolean | { write(line: string): void };
  /** For the demo: activation codes are never spent and never expire. */
  reusableCodes?: boolean;
  /** Where passwords are checked, in place of stored hashes. */
  crewSystem?: CrewSystemOptions;
  /** Without a vendor's keys, nothing is sent to it. */
  push?: PushSettings;
}

export const DEFAULT_RATE_LIMIT = 1200;
const MIN_EXPOSED_KEY_LENGTH = 24;

export const isSecured = ({ tls, behindTlsProxy }: ServerOptions) => Boolean(tls ?? behindTlsProxy);

export const listenHost = (options: ServerOptions) => options.host ?? (isSecured(options) ? '0.0.0.0' : '127.0.0.1');

/** Refuses settings that would put passwords or the office's powers within a stranger's reach. */
export function checkOptions(options: ServerOptions): void {
  if (!/^[!-~]+$/.test(options.officeKey)) {
    throw new Error('The office key must be printable ASCII with no spaces. Make one with: openssl rand -hex 32');
  }
  if (isSecured(options) && options.officeKey.length < MIN_EXPOSED_KEY_LENGTH) {
    throw new Error(
      `A server that others can reach needs an office key of ${MIN_EXPOSED_KEY_LENGTH} characters or more`,
    );
  }
  if (!isSecured(options) && !isLoopback(listenHost(options))) {
    throw new Error(`Listening on ${options.host} needs --tls-cert and --tls-key, or --behind-tls-proxy`);
  }
  if (options.crewSystem) {
    const url = URL.parse(options.crewSystem.url);
    if (!url || !isPrivateUrl(url)) {
      throw new Error('CREWSCHED_CREW_SYSTEM_URL must be an https URL, or an http one on this machine');
    }
  }
}
