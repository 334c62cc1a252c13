import { Command } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import { addServerCommands } from './operations/commands';

const program = new Command('crewsched')
  .description('Duty schedules, change approval, notices and chat for flight crew')
  .version(manifest.version);

addServerCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
