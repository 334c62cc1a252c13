import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Database } from './database/database';
import type { ServerOptions } from './options';
import type { Presence } from './presence';
import type { Sessions } from './session';
import type { SocketHub } from './sockets/hub';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface Services {
  options: ServerOptions;
  database: Database;
  sessions: Sessions;
  presence: Presence;
  hub: SocketHub;
  log: FastifyBaseLogger;
  now: () => number;
}

type AddRoutes = (api: Api, services: Services) => void | Promise<void>;
type Stop = () => void | Promise<void>;

/** One part of the API. Each group of routes gets a Fastify scope of its own, with the caller already checked. */
export interface Resource {
  /** Under /api, for anybody. */
  open?: AddRoutes;
  /** Under /api, with `request.session` set. */
  crew?: AddRoutes;
  /** Under /api/office. */
  office?: AddRoutes;
  /** Runs before the server listens. What it returns runs at shutdown, while the database is still open. */
  start?: (services: Services) => Stop | void | Promise<Stop | void>;
}
