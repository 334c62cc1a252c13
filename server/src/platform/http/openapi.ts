import { ApiErrorBody } from '@crewsched/core/contract';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { Api } from '../resource';

const DESCRIPTION =
  'Dates are JST, and `from` and `to` are inclusive. The app also uses a WebSocket at /api/socket, with JSON frames ' +
  'whose first is `{"type": "hello", "token": "…"}`. A back office needs only the calls under /api/office. ' +
  'There, a body with a field that the server neither takes nor itself returns gets a 400 that names it.';

const FILE = { type: 'string', format: 'binary' };
const UPLOAD = { type: 'object', required: ['file'], properties: { file: FILE, name: { type: 'string' } } };

/** Files are streamed past validation, so the contract has no schema for them. */
const withFiles: typeof jsonSchemaTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route);
  if (schema?.consumes) return { url, schema: { ...schema, body: UPLOAD } };
  if (!schema?.produces) return { url, schema };
  const { produces, response, ...rest } = schema;
  const content = Object.fromEntries(produces.map((type) => [type, { schema: FILE }]));
  return { url, schema: { ...rest, response: { ...(response as object), 200: { content } } } };
};

export async function collectOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Airline Crew Scheduling', version: manifest.version, description: DESCRIPTION },
      components: {
        securitySchemes: {
          crew: { type: 'http', scheme: 'bearer', description: 'The token from POST /api/auth/activate' },
          office: { type: 'http', scheme: 'bearer', description: 'The office key' },
        },
      },
    },
    transform: withFiles,
  });
}

/** Marks every route that is added to the scope with who may call it, and with the shape of its errors. */
export function describeRoutes(scope: Api, caller: 'open' | 'crew' | 'office'): void {
  scope.addHook('onRoute', (route) => {
    route.schema = {
      tags: [caller],
      security: caller === 'open' ? [] : [{ [caller]: [] }],
      ...route.schema,
      response: { ...(route.schema?.response as object | undefined), default: ApiErrorBody },
    };
  });
}
