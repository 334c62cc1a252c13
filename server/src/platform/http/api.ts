import compress from '@fastify/compress';
import type { FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError, notFound, passwordRequired } from '../errors';
import { isSecured } from '../options';
import type { Api, Resource, Services } from '../resource';
import { digest } from '../secrets';
import type { Session } from '../session';
import { addSocket } from '../sockets/socket';
import { createLimits } from './limits';
import { checkOfficeBodies } from './office-bodies';
import { collectOpenApi, describeRoutes } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on crew routes only. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** Opens a crew route to a session that needs the password. The route must tell it nothing. */
    beforePassword?: true;
  }
}

const bearerToken = (request: FastifyRequest) =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export async function addApi(api: Api, services: Services, resources: Resource[]): Promise<void> {
  const { options, sessions, now } = services;
  z.config({ customError: ({ input }) => (input === undefined ? 'is required' : undefined) });
  api.setValidatorCompiler(validatorCompiler);
  // The compiler holds replies to the contract's types. Checking each again as it leaves would only cost time.
  api.setSerializerCompiler(() => JSON.stringify);
  api.decorateRequest('session');
  // Many HTTP clients label every request as JSON, even one with no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(isSecured(options) && { 'strict-transport-security': 'max-age=31536000' }),
  };
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers).header('date', new Date(now()).toUTCString());
    done();
  });
  for (const path of ['', '/*']) api.all(path, { schema: { hide: true } }, () => Promise.reject(notFound('Path')));

  const limits = await createLimits(api, options.rateLimit);
  await collectOpenApi(api);
  await api.register((scope: Api) => addSocket(scope, services, limits));
  // A month's roster is zipped in one go. As a stream it would take several turns of a busy event loop.
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false, syncThreshold: 64 * 1024 });

  async function refuse(request: FastifyRequest, message: string): Promise<never> {
    await limits.stranger(request);
    throw new ApiError('UNAUTHORIZED', message);
  }
  const officeKeyHash = digest(options.officeKey);
  const guards = {
    open: limits.stranger,
    async crew(request: FastifyRequest) {
      request.session = (await sessions.identify(bearerToken(request))) ?? (await refuse(request, 'Not signed in'));
      await limits.crew(request);
      if (request.session.needsPassword && !request.routeOptions.config.beforePassword) throw passwordRequired();
    },
    async office(request: FastifyRequest) {
      if (digest(bearerToken(request)) !== officeKeyHash) await refuse(request, 'The office key is missing or wrong');
      await limits.office(request);
    },
  };

  for (const caller of ['open', 'crew', 'office'] as const) {
    for (const addRoutes of resources.flatMap((resource) => resource[caller] ?? [])) {
      await api.register(
        async (scope: Api) => {
          describeRoutes(scope, caller);
          scope.addHook('onRequest', guards[caller]);
          if (caller === 'office') checkOfficeBodies(scope);
          await addRoutes(scope, services);
        },
        { prefix: caller === 'office' ? '/office' : '' },
      );
    }
  }
}
