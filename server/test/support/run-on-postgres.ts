// `npm run test:postgres`: the server's tests on a throwaway cluster. Arguments go to vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './cluster';

const cluster = await startCluster();
try {
  const vitest = spawn('npx', ['vitest', 'run', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  // Outlive an interruption, so that the cluster is removed.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
  const [code] = await once(vitest, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.remove();
}
