import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { temporaryDir } from './storage';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps these programs off the PATH. */
function programPath(name: string) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).findLast(existsSync) ?? name;
}

/** PostgreSQL will not run as root. */
function clusterOwner() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. Only with `fsync` does a commit wait for the disk. */
export async function startCluster({ fsync = false } = {}) {
  const dir = temporaryDir();
  const owner = clusterOwner();
  const port = await freePort();
  const password = randomUUID();
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(programPath(name), ['--pgdata=data', ...args], { ...owner, cwd: dir }).catch((error) => {
      throw error.code === 'ENOENT'
        ? new Error(`${name} was not found. Install it: apt-get install postgresql`)
        : error;
    });

  writeFileSync(join(dir, 'password'), password);
  await run(
    'initdb',
    '--username=test',
    '--pwfile=password',
    '--auth=password',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${fsync}`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log=log', `--options=${settings}`);
  const stop = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  await start();

  return {
    url: `postgres://test:${password}@127.0.0.1:${port}/postgres`,
    start,
    /** Abruptly, as in a crash. */
    stop,
    remove: () => stop().finally(() => rmSync(dir, { recursive: true, force: true })),
  };
}
