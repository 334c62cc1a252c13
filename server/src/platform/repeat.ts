import type { FastifyBaseLogger } from 'fastify';

/** Runs a chore again and again, never two at once. The function returned stops it, and waits for a run under way. */
export function repeat(chore: () => unknown, everyMs: number, log: FastifyBaseLogger): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= Promise.resolve()
      .then(chore)
      .catch((err: unknown) => log.error({ err }, 'a background chore failed'))
      .finally(() => (running = undefined));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
