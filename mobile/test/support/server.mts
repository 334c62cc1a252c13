import { ensureAirportTable } from '../../../scripts/lib/build.mjs';
import { startTestServer } from '../../../server/test/support';

await ensureAirportTable();
const server = await startTestServer({ now: Date.now });
process.once('disconnect', () => void server.close());
process.send?.(server.url);
