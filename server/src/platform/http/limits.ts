import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import { DEFAULT_RATE_LIMIT } from '../options';
import type { Api } from '../resource';

/** The office speaks for every member of crew at once. */
const OFFICE_ALLOWANCE = 100;
const CALLERS_REMEMBERED = 50_000;

/** `count` throws once a caller is past the limit. `refund` takes back a count that turned out to be innocent. */
export function createLimit(api: Api, options: CreateRateLimitOptions) {
  const limit = api.createRateLimit({ cache: CALLERS_REMEMBERED, ...options } as CreateRateLimitOptions);
  return {
    async count(request: FastifyRequest) {
      const state = await limit(request);
      if (!state.isAllowed && state.isExceeded) {
        throw new ApiError('RATE_LIMITED', 'Too many requests', { retryAfterSec: state.ttlInSeconds });
      }
    },
    refund: (request: FastifyRequest) => limit(request, { refund: true }),
  };
}

/** Crew are counted by session, so a crew room behind one address is many callers. Strangers go by address. */
export async function createLimits(api: Api, max = DEFAULT_RATE_LIMIT) {
  await api.register(rateLimit, { global: false, timeWindow: '1 minute' });
  const strangers = createLimit(api, { max });
  return {
    stranger: strangers.count,
    refundStranger: strangers.refund,
    crew: createLimit(api, { max, keyGenerator: (request) => request.session.id }).count,
    office: createLimit(api, { max: max * OFFICE_ALLOWANCE, keyGenerator: () => 'office' }).count,
  };
}

export type Limits = Awaited<ReturnType<typeof createLimits>>;
