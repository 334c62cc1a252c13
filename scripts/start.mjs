import { pathToFileURL } from 'node:url';
import { ensureBuilt } from './lib/build.mjs';
import { fromRoot } from './lib/run.mjs';

await ensureBuilt();

// The demo runs in this process, so that Ctrl+C and other signals reach it directly.
const command = fromRoot('dist/crewsched.js');
process.argv.splice(1, 1, command, 'demo');
await import(pathToFileURL(command).href);
