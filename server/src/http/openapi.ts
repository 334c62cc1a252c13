import { ApiErrorBody } from '@crewsched/core/contract';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Api } from '../resource';

export async function collectOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Airline Crew Scheduling', version: manifest.version },
      components: {
        securitySchemes: {
          crew: { type: 'http', scheme: 'bearer', description: 'The token from POST /api/auth/activate' },
          office: { type: 'http', scheme: 'bearer', description: 'The office key' },
        },
      },
    },
    transform: jsonSchemaTransform,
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
