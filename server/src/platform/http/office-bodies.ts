import { MAX_LIST_ITEMS } from '@crewsched/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Api } from '../resource';
import { invalidItem } from './long-lists';
import { strayFieldFinder } from './stray-fields';

/** Above a year's roster with every day full. */
const MAX_BODY_BYTES = 4 * 1024 * 1024;
/** As much of a stray field's name as a refusal quotes. */
const MAX_NAME_LENGTH = 100;

const NO_FIELDS = z.object({});

function hasTooManyItems(body: unknown): boolean {
  const unvisited = [body];
  let items = 0;
  while (unvisited.length > 0) {
    const value = unvisited.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value) && (items += value.length) > MAX_LIST_ITEMS) return true;
    for (const inner of Object.values(value)) if (typeof inner === 'object') unvisited.push(inner);
  }
  return false;
}

function strayFieldError(path: string[]): Error {
  const names = path.map((name) => name.slice(0, MAX_NAME_LENGTH));
  // In quotes, a space in the name shows.
  return invalidItem(names, `no field is named ${JSON.stringify(names.at(-1))}`);
}

export function checkOfficeBodies(scope: Api): void {
  scope.addHook('onRoute', (route) => {
    const findStrayField = strayFieldFinder((route.schema?.body as z.ZodType | undefined) ?? NO_FIELDS);
    async function check({ body }: FastifyRequest) {
      // Validation describes every bad item before it looks at a list's length, and a million would fill the memory.
      if (hasTooManyItems(body)) throw new ApiError('TOO_LARGE', `The body's lists hold over ${MAX_LIST_ITEMS} items`);
      const stray = findStrayField(body);
      if (stray) throw strayFieldError(stray);
    }
    route.bodyLimit ??= MAX_BODY_BYTES;
    route.preValidation = [check, route.preValidation ?? []].flat();
  });
}
