import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { RELEASED, startUpgradedServer, writeReleasedBackup } from './released';
import { EXPECTED_REPLIES, readReplies } from './released/expected';
import { ok, rosterDesk } from './support';
import { buildCommand } from './support/command';

test('a released backup is restored whole, with its pending change approvable', async () => {
  const command = await buildCommand();
  onTestFinished(command.remove);
  const server = await startUpgradedServer({}, ({ dataDir }) => {
    const backup = join(dataDir, 'nightly.db');
    writeReleasedBackup(backup);
    expect(command.run(['restore', backup, '--data', dataDir])).toMatchObject({ status: 0, stderr: '' });
  });
  onTestFinished(server.close);

  expect(await readReplies(server)).toEqual(EXPECTED_REPLIES);
  const approval = rosterDesk(server.office, server.C1001).approve(RELEASED.pendingChanges.C1001);
  expect(await ok(approval)).toMatchObject({ status: 'APPROVED' });
});
