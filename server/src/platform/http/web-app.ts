import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { relative, resolve } from 'node:path';
import { notFound } from '../errors';

/** The export puts a content hash in the name of every script, font and image. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;
const ASSET_PATH = /^\/(_expo|assets)\/|\.(m?js|css|map|json|wasm|png|ico|svg|ttf|woff2?|bcmap|webmanifest)$/;

export async function addWebApp(app: FastifyInstance, webRoot: string, secured: boolean): Promise<void> {
  const root = resolve(webRoot);
  await app.register(helmet, {
    strictTransportSecurity: secured && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The PDF viewer decodes scanned pages in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_NAME.test(relative(root, path));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // Any other address is one of the app's own screens.
  app.setNotFoundHandler(async (request, reply) => {
    const [path = ''] = request.url.split('?');
    if (!['GET', 'HEAD'].includes(request.method) || ASSET_PATH.test(path)) throw notFound('Path');
    return reply.sendFile('index.html');
  });
}
