import type { Command } from 'commander';
import { dataOption } from '../flags';

function loadBackupTools() {
  if (process.env.DATABASE_URL) throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore');
  return import('./backup');
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy a SQLite installation, running or not, to one file')
    .argument('<file>', 'the file to create')
    .addOption(dataOption())
    .action(async (file: string, { data }: { data: string }) => {
      (await loadBackupTools()).backUp(data, file);
      console.log(`Backed up ${data} to ${file}`);
    });

  program
    .command('restore')
    .description('put a backup into a data directory that no server is using')
    .argument('<file>', 'a file made by backup')
    .addOption(dataOption())
    .option('--replace', 'set aside the database that is there', false)
    .action(async (file: string, { data, replace }: { data: string; replace: boolean }) => {
      const setAside = (await loadBackupTools()).restore(file, data, replace);
      console.log(`Restored ${file} to ${data}${setAside ? `. The database that was there is now ${setAside}` : ''}`);
    });
}
