#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { addBackupCommands } from './backup/commands';
import { addDemoCommands } from './demo/commands';
import { addOfficeCommands } from './office/commands';
import { printable } from './office/output';
import { addServeCommand } from './serve/commands';

const program = new Command('crewsched')
  .description('Duty schedules, change approval, notices and chat for flight crew')
  .version(manifest.version);

addDemoCommands(program);
addServeCommand(program);
addBackupCommands(program);
addOfficeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${printable(error instanceof Error ? error.message : String(error))}`);
  process.exitCode = 1;
}
