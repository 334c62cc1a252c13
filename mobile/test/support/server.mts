import { startTestServer } from '../../../server/test/support';

const server = await startTestServer({ now: Date.now });
process.once('disconnect', () => void server.close());
process.send?.(server.url);
