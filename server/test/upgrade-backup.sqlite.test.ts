import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../src/platform/database/sqlite';
import { RELEASED, startUpgradedServer, writeReleasedBackup } from './released';
import { EXPECTED_REPLIES, readReplies } from './released/expected';
import { ok, rosterDesk, syncSince } from './support';
import { buildCommand } from './support/command';

const BACKUPS = ['backup.db.gz', 'backup-0.2.0.db.gz', 'backup-0.3.0.db.gz', 'backup-0.4.0.db.gz'];

test.each(BACKUPS)('the released %s is restored whole, with its pending change approvable', async (name) => {
  const command = await buildCommand();
  onTestFinished(command.remove);
  const server = await startUpgradedServer({}, ({ dataDir }) => {
    const backup = join(dataDir, 'nightly.db');
    writeReleasedBackup(backup, name);
    expect(command.run(['restore', backup, '--data', dataDir])).toMatchObject({ status: 0, stderr: '' });
  });
  onTestFinished(server.close);

  expect(await server.queries().selectFrom('activation_codes').selectAll().execute()).toEqual([]);
  for (const phone of [server.C1001, server.P2001]) {
    expect((await phone.get('/me')).status).toBe(428);
    await ok(phone.confirm());
  }
  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
  const approval = rosterDesk(server.office, server.C1001).approve(RELEASED.pendingChanges.C1001);
  expect(await ok(approval)).toMatchObject({ status: 'APPROVED' });
});

test('a phone that was up to date with 0.2.0 is sent its changes again, with their earlier reasons', async () => {
  const releasedCursor = 'Z3rV9ygpk49sP72w.2027-02-08._yt1BQFq._yt1BQFq._yt1BQFq.E5WJgEJT.j5PFySCw';
  const server = await startUpgradedServer({}, ({ dataDir }) =>
    writeReleasedBackup(databaseFile(dataDir), 'backup-0.2.0.db.gz'),
  );
  onTestFinished(server.close);
  const { changes } = await syncSince(server.C1001, releasedCursor);
  expect(changes?.[0]?.reasons.map(({ reason }) => reason)).toEqual(['Snow', 'Aircraft rotation']);
});
