import type { FastifyBaseLogger } from 'fastify';
import { sql, type Transaction } from 'kysely';
import pg from 'pg';
import { repeat } from '../repeat';
import type { Broadcast, BroadcastListener } from './broadcasts';
import type { Tables } from './tables';

const CHANNEL = 'crewsched';
const CHECK_EVERY_MS = 1000;
const CHECK_TIMEOUT_MS = 5000;

// A payload must stay under 8,000 bytes, so broadcasts travel in parts. PostgreSQL delivers a transaction's
// notifications together and in order, but drops repeats: hence the count of parts left in front of each.
const PART = /.{1,7900}/g;

export async function notify(trx: Transaction<Tables>, broadcasts: Broadcast[]): Promise<void> {
  const parts = Buffer.from(JSON.stringify(broadcasts)).toString('base64').match(PART) ?? [];
  for (const [index, part] of parts.entries()) {
    await sql`select pg_notify(${CHANNEL}, ${`${parts.length - index - 1} ${part}`})`.execute(trx);
  }
}

export async function listenForBroadcasts(
  config: pg.ClientConfig,
  listener: BroadcastListener,
  log: FastifyBaseLogger,
) {
  let current: pg.Client | undefined;

  function drop(client: pg.Client, { message }: Error) {
    if (current !== client) return;
    current = undefined;
    log.warn(`stopped hearing the other servers: ${message}`);
    listener.interrupted?.();
    void client.end();
  }

  async function connect() {
    const client = new pg.Client({ ...config, query_timeout: CHECK_TIMEOUT_MS });
    let received = '';
    client.on('error', (error) => drop(client, error));
    client.on('notification', ({ payload = '' }) => {
      const [partsLeft, part] = payload.split(' ');
      received += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(received, 'base64').toString();
      received = '';
      (JSON.parse(json) as Broadcast[]).forEach(listener.receive);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    current = client;
  }

  /** A query's answer comes after every notification committed before it. Callers share the next one to be asked. */
  let asking = Promise.resolve();
  let nextQuery: Promise<void> | undefined;
  function catchUp(): Promise<void> {
    nextQuery ??= asking = asking.then(async () => {
      nextQuery = undefined;
      const client = current;
      await client?.query('select 1').catch((error: Error) => drop(client, error));
    });
    return nextQuery;
  }

  // A connection that only listens would never learn that the network has silently dropped it.
  const check = () => (current ? catchUp() : connect());

  await connect();
  const stopChecking = repeat(check, CHECK_EVERY_MS, log);
  return {
    catchUp,
    isListening: () => current !== undefined,
    async stop() {
      await stopChecking();
      await current?.end();
    },
  };
}
