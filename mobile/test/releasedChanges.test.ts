import { cacheFolderOf, readRow, writeRow } from '@/services/disk';
import { restoreFirstScreen } from '@/services/queries/restore';
import { documentKey } from '@/services/queries/roster';
import { createSession } from '@/services/session/session';
import { dayOff, flyingDay, inDays, newCrew, syncAndSave } from './support';

test('a change saved without the fields that came after 0.2.0 opens whole, before any sync', async () => {
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(inDays(3))]);
  const change = await desk.change((await desk.send([dayOff(inDays(3))], { reason: 'Snow' })).changeId);
  const launch = () => createSession({ token: crew.token, userId: crew.id }, () => undefined);
  const earlier = launch();
  await syncAndSave(earlier);
  await earlier.dispose();

  const { reasons: _reasons, seenAt: _seenAt, recordedAt: _recordedAt, lastRead: _lastRead, ...released } = change;
  const name = `${cacheFolderOf(crew.id)}changes`;
  const row = await readRow<{ state: object }>(name);
  await writeRow(name, { ...row, state: { ...row?.state, data: [released] } });

  const session = launch();
  await restoreFirstScreen(session);
  expect(session.cache.getQueryData(documentKey('changes'))).toEqual([change]);
  await session.dispose();
});
