import { MINUTE_MS, leastBy } from '@crewsched/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/errors';
import { createLimit } from '../../platform/http/limits';
import type { Api } from '../../platform/resource';

const WINDOW_MS = 15 * MINUTE_MS;

/** Rejects with the longest wait, so that a try after it is not stopped by another limit. */
async function passAll(counts: Promise<void>[]): Promise<void> {
  const refusals = (await Promise.allSettled(counts)).filter((count) => count.status === 'rejected');
  const longest = leastBy(refusals, ({ reason }) =>
    reason instanceof ApiError ? -(reason.body.retryAfterSec ?? 0) : 0,
  );
  if (longest) throw longest.reason;
}

const isWrongGuess = (error: unknown) => error instanceof ApiError && [401, 403].includes(error.status);

/** Allows `max` wrong guesses in a quarter of an hour under each key. A try counts from its start, so a burst gains nothing. */
export function limitGuesses(api: Api, max: number, keys: ((request: FastifyRequest) => string)[]) {
  const limits = keys.map((keyGenerator) => createLimit(api, { max, timeWindow: WINDOW_MS, keyGenerator }));
  return async <Result>(request: FastifyRequest, guess: () => Promise<Result>): Promise<Result> => {
    const refund = () => Promise.all(limits.map((limit) => limit.refund(request)));
    const attempt = passAll(limits.map((limit) => limit.count(request))).then(guess);
    const result = await attempt.catch(async (error: unknown) => {
      // A try that met an outage, a busy server or a limit was no guess, and must not add to the wait.
      if (!isWrongGuess(error)) await refund();
      throw error;
    });
    await refund();
    return result;
  };
}
