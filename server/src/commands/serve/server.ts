import Fastify, { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { AddressInfo } from 'node:net';
import { openDatabase } from '../../platform/database/open';
import { paceWrites, queueOfficeWrites } from '../../platform/http/admission';
import { addApi } from '../../platform/http/api';
import { sendError } from '../../platform/http/error-replies';
import { addWebApp } from '../../platform/http/web-app';
import { checkOptions, isSecured, listenHost, type ServerOptions } from '../../platform/options';
import { trackPresence } from '../../platform/presence';
import { reasonOf } from '../../platform/reasons';
import type { Api, Resource, Services } from '../../platform/resource';
import { SocketHub } from '../../platform/sockets/hub';
import { accounts } from '../../resources/accounts/routes';
import { createSessions } from '../../resources/accounts/sessions';
import { attachments } from '../../resources/attachments/routes';
import { chat } from '../../resources/chat/routes';
import { events } from '../../resources/events/feed';
import { notices } from '../../resources/notices/routes';
import { places } from '../../resources/places/routes';
import { push } from '../../resources/push/routes';
import { codes } from '../../resources/reference/codes';
import { holidays } from '../../resources/reference/holidays';
import { hourLimits } from '../../resources/reference/hour-limits';
import { bulkRosters } from '../../resources/rosters/bulk-routes';
import { approvals } from '../../resources/rosters/changes/approval-routes';
import { changes } from '../../resources/rosters/changes/routes';
import { flights } from '../../resources/rosters/flights/routes';
import { rosters } from '../../resources/rosters/routes';
import { zoneUpdates } from '../../resources/rosters/zone-updates';
import { status } from '../../resources/status/routes';
import { sync } from '../../resources/sync/routes';
import { unread } from '../../resources/unread/routes';

export type { ServerOptions };

export interface RunningServer {
  /** The origin, such as http://127.0.0.1:8080. */
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

const RESOURCES: Resource[] = [
  status,
  accounts,
  rosters,
  bulkRosters,
  changes,
  approvals,
  flights,
  codes,
  places,
  holidays,
  hourLimits,
  sync,
  zoneUpdates,
  events,
  notices,
  unread,
  chat,
  attachments,
  push,
];

const BODY_BYTES = 64 * 1024;
/** Room for an id of 100 Japanese characters, percent-encoded. */
const PARAM_LENGTH = 1000;
/** A 20 MB upload on a poor connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** Connections waiting to be accepted. After a restart every phone comes at once, and Node's default is 511. */
const BACKLOG = 4096;
const SHUTDOWN_GRACE_MS = 10_000;
const SHUTDOWN_SWEEP_MS = 50;

// A query string can hold what somebody searched for.
const describeRequest = ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip });

function createApp({ log = false, tls, behindTlsProxy }: ServerOptions): FastifyInstance {
  const app = Fastify({
    https: tls ?? null,
    logger: log && { serializers: { req: describeRequest }, ...(log !== true && { stream: log }) },
    logController: new LogController({ disableRequestLogging: true }),
    // Only the last hop is believed: a caller can write anything in front of it.
    trustProxy: behindTlsProxy ? (_address, hop) => hop === 0 : false,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: PARAM_LENGTH },
    frameworkErrors: sendError,
    return503OnClosing: false,
  }) as FastifyInstance;
  app.setErrorHandler(sendError);
  app.addHook('onResponse', (req, reply, done) => {
    if (req.method !== 'GET' || reply.statusCode >= 400) {
      req.log.info({ req, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'request');
    }
    done();
  });
  return app;
}

const listen = (app: FastifyInstance, host: string, port: number) =>
  app.listen({ host, port, backlog: BACKLOG }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on ${host}, port ${port}: ${reasonOf(cause)}. Check --port and --host`, { cause });
  });

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  checkOptions(options);
  const { now = Date.now, webRoot } = options;
  const app = createApp(options);
  const database = await openDatabase(options, now, app.log);
  paceWrites(app, database);
  queueOfficeWrites(app);
  const hub = new SocketHub();
  database.subscribe(hub);
  const presence = trackPresence(database, now);
  const sessions = createSessions(database, presence, now, app.log);
  const services: Services = { options, database, hub, sessions, presence, log: app.log, now };

  const stops: (() => void | Promise<void>)[] = [];
  async function shutDown() {
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A connection that was busy is kept alive after its reply, and would be waited for.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SHUTDOWN_SWEEP_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    for (const stop of stops) await stop();
    await database.close();
  }
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= shutDown());

  try {
    for (const resource of RESOURCES) {
      const stop = await resource.start?.(services);
      if (stop) stops.push(stop);
    }
    await app.register((api: Api) => addApi(api, services, RESOURCES), { prefix: '/api' });
    if (webRoot) await app.register((scope) => addWebApp(scope, webRoot, isSecured(options)));
    await listen(app, listenHost(options), options.port);
  } catch (error) {
    await close();
    throw error;
  }
  const { address, family, port } = app.server.address() as AddressInfo;
  const url = `${options.tls ? 'https' : 'http'}://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  return { url, app, services, close };
}
