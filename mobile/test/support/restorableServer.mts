// A server of one test's own, since a restore would stop every other test's sessions.
import { startTestServer } from '../../../server/test/support';
import { takeBackup } from '../../../server/test/support/backups';

const server = await startTestServer({ now: Date.now });
let restore: () => Promise<void>;
process.on('message', async (order) => {
  if (order === 'back up') restore = await takeBackup(server);
  else await restore();
  process.send?.('done');
});
process.once('disconnect', () => void server.close());
process.send?.(server.url);
