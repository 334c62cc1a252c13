import { addMonths, monthOf, monthRange } from '@crewsched/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { exportMonth } from '@/components/calendar/exportMonth';
import { apiUrl } from '@/lib/apiUrl';
import { i18n } from '@/lib/i18n';
import { NO_ROSTER } from '@/lib/roster';
import { createChatSocket } from '@/services/chatSocket';
import { followEvents } from '@/services/events';
import { monthQuery } from '@/services/queries/months';
import { SYNC_KEY } from '@/services/queries/roster';
import { openSavedSession, revokeOldTokens, signOut } from '@/services/session/account';
import {
  activateAs,
  crewClient,
  currentSession,
  dayOff,
  flyingDay,
  newCrew,
  server,
  syncAndSave,
  today,
} from './support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { disk } = jest.requireMock('expo-file-system');
const eventually = (check) => waitFor(check, { timeout: 30_000 });
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signedIn() {
  const person = await newCrew();
  await person.desk.send([flyingDay(today)]);
  await activateAs(person.crew);
  await syncAndSave();
  return { ...person, token: currentSession()!.token };
}

afterEach(async () => {
  jest.useRealTimers();
  await signOut();
});

test('the token is only in the keychain, tied to this device, and a reinstall does not inherit it', async () => {
  const { token } = await signedIn();
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), expect.stringContaining(token), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await stored()).not.toContain(token);
  await openSavedSession();
  expect(currentSession()?.token).toBe(token);

  await AsyncStorage.clear();
  await openSavedSession();
  expect(currentSession()).toBeNull();
});

test('sign-out works offline, and the server is told later', async () => {
  const { crew, token } = await signedIn();
  const thisPhone = crewClient(server.url, crew.id, token);
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await signOut();
  network.mockRestore();
  expect(await stored()).not.toContain('CS053');
  expect((await thisPhone.get('/me')).status).toBe(200);

  await openSavedSession();
  await revokeOldTokens();
  expect((await thisPhone.get('/me')).status).toBe(401);
});

test('on a full phone, old months make room for a new change', async () => {
  const { desk } = await signedIn();
  const oldMonth = addMonths(monthOf(today), -12);
  await desk.send([dayOff(monthRange(oldMonth).from)]);
  await syncAndSave();
  await currentSession().cache.query(monthQuery(currentSession(), oldMonth));
  await eventually(async () => expect(await stored()).toContain(`months/${oldMonth}`));

  const { changeId } = await desk.send([
    flyingDay(today, '10:00', { releaseUtc: new Date(Date.now() + 86_400_000).toISOString() }),
  ]);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await syncAndSave();
  expect(await stored()).toContain(changeId);
  expect(await stored()).not.toContain(`months/${oldMonth}`);
  expect(currentSession().disk.status.getState().saveFailed).toBe(false);
});

test('a month that could not be read during a sync is not taken for current later', async () => {
  const { desk } = await signedIn();
  const oldMonth = addMonths(monthOf(today), -12);
  const read = () => currentSession().cache.query(monthQuery(currentSession(), oldMonth));
  await desk.send([dayOff(`${oldMonth}-10`)]);
  await syncAndSave();
  await read();
  await syncAndSave();
  currentSession().cache.removeQueries(monthQuery(currentSession(), oldMonth));

  await desk.send([flyingDay(`${oldMonth}-10`)]);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));
  await syncAndSave();
  expect(await read()).toMatchObject([{ dutyCode: 'DOM' }]);
});

test('a change of network brings a refresh, and the state that it already had does not', async () => {
  await signedIn();
  const syncState = () => currentSession().cache.getQueryState(SYNC_KEY)!;
  const stop = followEvents(currentSession());
  const before = syncState().data!.syncedAt;
  const [report] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  for (let event = 0; event < 10; event++) report({ isConnected: false });
  expect(syncState().fetchStatus).toBe('idle');
  report({ isConnected: true });
  expect(syncState().fetchStatus).toBe('fetching');
  await eventually(() => expect(syncState().data!.syncedAt).not.toBe(before));
  stop();
});

test('a month goes to the share sheet as a calendar file, which sign-out removes', async () => {
  await signedIn();
  const days = await currentSession().cache.query(monthQuery(currentSession(), monthOf(today)));
  await exportMonth(
    i18n.t,
    { ...NO_ROSTER, months: { [monthOf(today)]: days } },
    currentSession().userId,
    monthOf(today),
  );
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType: 'text/calendar' });
  expect(String(disk.get(uri))).toContain(`DTSTART:${today.replaceAll('-', '')}T000000Z`);
  await signOut();
  expect(disk.has(uri)).toBe(false);
});

test('the socket backs off up to 30 s, and gives up on a line that has gone silent', () => {
  jest.useFakeTimers();
  const lines = [];
  const { WebSocket } = globalThis;
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    openedAt = Date.now();
    constructor() {
      lines.push(this);
    }
  } as any;
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const socket = createChatSocket();
  socket.open('token');
  for (let failure = 0; failure < 8; failure++) {
    lines.at(-1).onclose();
    jest.advanceTimersToNextTimer();
  }
  expect(lines.slice(1).map((line, index) => (line.openedAt - lines[index].openedAt) / 1000)).toEqual([
    0.5, 1, 2, 4, 8, 16, 30, 30,
  ]);

  lines.at(-1).onmessage({ data: '{"type":"ready"}' });
  jest.advanceTimersByTime(25_000);
  expect(lines.at(-1).send).toHaveBeenLastCalledWith('{"type":"ping"}');
  jest.advanceTimersByTime(15_000);
  expect(socket.send({ type: 'ping' })).toBe(false);
  socket.close();
  random.mockRestore();
  globalThis.WebSocket = WebSocket;
});

test.each([
  ['https://crew.example', true],
  ['http://127.0.0.1:3000', true],
  ['http://localhost:3000', true],
  ['http://crew.example', false],
  ['http://127.0.0.1.crew.example', false],
  ['http://192.168.1.5', false],
  [undefined, false],
])('the server address %s is used: %s', (serverUrl, isUsed) => {
  const setting = jest.replaceProperty(Constants.expoConfig!.extra!, 'serverUrl', serverUrl);
  if (isUsed) expect(apiUrl('/me')).toBe(`${serverUrl}/api/me`);
  else expect(() => apiUrl('/me')).toThrow('misconfigured');
  setting.restore();
});
