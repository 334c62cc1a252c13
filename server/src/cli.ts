#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import { addDemoCommands } from './demo/commands';
import { addOfficeCommands } from './office-cli/commands';
import { printable } from './office-cli/output';
import { addServerCommands } from './operations/commands';

const program = new Command('crewsched')
  .description('Duty schedules, change approval, notices and chat for flight crew')
  .version(manifest.version);

addDemoCommands(program);
addServerCommands(program);
addOfficeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${printable(error instanceof Error ? error.message : String(error))}`);
  process.exitCode = 1;
}
