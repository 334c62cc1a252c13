import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The web app lies beside the built command. Run from source, there is none. */
export function bundledWebRoot(): string | undefined {
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  return existsSync(webRoot) ? webRoot : undefined;
}

/** Shuts down cleanly at the first SIGINT or SIGTERM. The same signal again ends the process at once. */
export function closeOnSignal(close: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void close());
}
