// `npm run build -- server` or `-- web` builds only that part.
import { ensureBuilt } from './lib/build.mjs';
import { fail } from './lib/run.mjs';

const parts = process.argv.slice(2);
if (parts.some((part) => !['server', 'web'].includes(part))) fail('Usage: npm run build [-- server|web]');
await ensureBuilt(parts.length > 0 ? parts : undefined);
