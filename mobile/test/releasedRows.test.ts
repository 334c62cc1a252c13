import { cacheFolderOf, readRow, writeRow } from '@/services/disk';
import { conversationsQuery } from '@/services/queries/conversations';
import { noticeQuery } from '@/services/queries/notices';
import { restoreFirstScreen } from '@/services/queries/restore';
import { documentKey } from '@/services/queries/roster';
import { restoreQueries } from '@/services/session/cache';
import { createSession } from '@/services/session/session';
import { dayOff, flyingDay, inDays, newCrew, ok, server, syncAndSave } from './support';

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

test('a notice and a chat saved by 0.4.0 gain the fields that receipts go by', async () => {
  const { crew } = await newCrew();
  const publishedAt = '2020-01-01T00:00Z';
  const notice = await ok(
    server.office.put(`/notices/${crew.id}`, { senderName: 'Ops', title: 'Old', body: '', publishedAt }),
  );
  const { readSeq: _readSeq, ...conversation } = await ok(crew.post('/conversations', { desk: 'Ops' }));
  const launch = () => createSession({ token: crew.token, userId: crew.id }, () => undefined);
  const earlier = launch();
  const keys = [noticeQuery(earlier, notice.id).queryKey, conversationsQuery(earlier).queryKey];
  earlier.cache.setQueryData(keys[0], { ...notice, read: false });
  earlier.cache.setQueryData(keys[1], { pages: [[conversation]], pageParams: [''] });
  await syncAndSave(earlier);
  await earlier.dispose();

  const session = launch();
  await restoreQueries(session, keys);
  expect(keys.map((key) => session.cache.getQueryData(key))).toEqual([
    await ok(crew.get(`/notices/${notice.id}`)),
    { pages: [await ok(crew.get('/conversations'))], pageParams: [''] },
  ]);
  await session.dispose();
});
