import type { Command } from 'commander';
import { dataOption } from '../flags';
import { counted } from '../office/output';

function loadBackupTools() {
  if (process.env.DATABASE_URL)
    throw new Error('DATABASE_URL is set. For PostgreSQL, use pg_dump, or pg_restore and then crewsched after-restore');
  return import('./backup');
}

function printNextSteps(sessions: number): void {
  console.log(`Activation codes are void, and ${counted(sessions, 'phone')} must give the account password once.`);
  console.log(
    'Passwords and leavers are as they were in the backup. Before phones can reach the server, send the crew list ' +
      'again with its passwords, repeat any sign-out since the backup, and send the rosters again.',
  );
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
    .option('--replace', 'set aside the database that is there')
    .action(async (file: string, { data, replace = false }: { data: string; replace?: boolean }) => {
      const { setAside, sessions } = await (await loadBackupTools()).restore(file, data, replace);
      console.log(`Restored ${file} to ${data}${setAside ? `. The database that was there is now ${setAside}` : ''}`);
      printNextSteps(sessions);
    });

  program
    .command('after-restore')
    .description('make a database that other tools put back safe to serve; uses PostgreSQL if DATABASE_URL is set')
    .addOption(dataOption())
    .action(async ({ data }: { data: string }) => {
      const { afterRestore } = await import('./after-restore');
      printNextSteps(await afterRestore({ dataDir: data, databaseUrl: process.env.DATABASE_URL }));
    });
}
