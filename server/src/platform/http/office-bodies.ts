import { ApiError } from '../errors';
import type { Api } from '../resource';

/** Both are above a year's roster with every day full. */
const MAX_BODY_BYTES = 4 * 1024 * 1024;
const MAX_LIST_ITEMS = 10_000;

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

export function allowOfficeBodies(scope: Api): void {
  scope.addHook('onRoute', (route) => void (route.bodyLimit ??= MAX_BODY_BYTES));
  // Validation describes every bad item before it looks at a list's length, and a million would fill the memory.
  scope.addHook('preValidation', async ({ body }) => {
    if (hasTooManyItems(body)) throw new ApiError('TOO_LARGE', `The body's lists hold over ${MAX_LIST_ITEMS} items`);
  });
}
