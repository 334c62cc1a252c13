import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createApi } from '@/services/api';
import { deviceFiles } from '@/services/files/deviceFiles';
import { postDocument } from '@/services/files/pdfPage';
import { localCopyOf, uploadAttachment } from '@/services/files/transfers';
import { pushGateway } from '@/services/push/gateway';
import { alertFromPayload } from '@/services/push/payload';
import { MEGABYTE, pdfFile } from '../../server/test/support/files';

const { system } = Notifications as any;
const { disk } = jest.requireMock('expo-file-system');
const picked = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 9 };

afterEach(() => jest.useRealTimers());

test('permission is asked once a launch, on Android after the channel exists, and a refusal gives no token', async () => {
  system.permission = { granted: false, canAskAgain: true };
  expect([await pushGateway.register(), await pushGateway.register()]).toEqual([null, null]);
  const [asked, ...askedAgain] = jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder;
  const [channelMade] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
  expect([asked, askedAgain]).toEqual([expect.any(Number), []]);
  expect(channelMade < asked).toBe(Platform.OS === 'android');
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a muted Android channel counts as alerts off', async () => {
  system.permission = { granted: true };
  jest
    .mocked(Notifications.getNotificationChannelAsync)
    .mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE } as any);
  expect(await pushGateway.status()).toBe(Platform.OS === 'android' ? 'off' : 'on');
});

test('a tap that Android reports again after killing the app is not followed again', async () => {
  const storage = require('@react-native-async-storage/async-storage');
  const notifications = require('expo-notifications');
  async function tapsAtLaunch(identifier: string, date: number) {
    system.lastResponse = { notification: { date, request: { identifier, content: { data: { type: 'notice' } } } } };
    const listener = jest.fn();
    // Only the disk and the system outlive the process.
    await jest.isolateModulesAsync(async () => {
      jest.doMock('@react-native-async-storage/async-storage', () => storage);
      jest.doMock('expo-notifications', () => notifications);
      await require('@/stores/preferences').usePreferences.persist.rehydrate();
      const stop = require('@/services/push/taps').onNotificationTap(alertFromPayload, listener);
      stop();
    });
    return listener.mock.calls.length;
  }
  expect(await tapsAtLaunch('first', 1)).toBe(1);
  expect(await tapsAtLaunch('second', 1)).toBe(1);
  expect(await tapsAtLaunch('first', 1)).toBe(0);
  expect(await tapsAtLaunch('first', 2)).toBe(1);
});

test.each([
  [
    { type: 'schedule_change', targetId: '' },
    { type: 'schedule_change', targetId: null },
  ],
  [
    { type: 'notice', targetId: 7 },
    { type: 'notice', targetId: null },
  ],
  [{ type: 'constructor', targetId: 'a' }, null],
  [null, null],
])('the payload %j is read as %j', (payload, alert) => expect(alertFromPayload(payload)).toEqual(alert));

test("Android's PDF page gets a large document in parts that each decode alone", async () => {
  const content = pdfFile('Manual', 2 * MEGABYTE);
  disk.set(picked.uri, content);
  const commands: any[] = [];
  await postDocument(picked, undefined, (command) => commands.push(command));
  expect(commands.map(({ type }) => type)).toEqual(['part', 'part', 'part', 'show']);
  expect(content.equals(Buffer.concat(commands.slice(0, -1).map(({ data }) => Buffer.from(data, 'base64'))))).toBe(
    true,
  );
});

test('an upload may take minutes while it moves, and times out when it stalls', async () => {
  jest.useFakeTimers();
  const upload = jest
    .spyOn(deviceFiles, 'upload')
    .mockImplementation(
      (_url, _file, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const uploading = uploadAttachment(createApi(), picked, () => undefined);
  const { signal, onProgress } = upload.mock.calls[0][2];
  for (let step = 1; step < 10; step += 1) {
    jest.advanceTimersByTime(20_000);
    onProgress(step / 10);
  }
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(30_000);
  await expect(uploading).rejects.toMatchObject({ kind: 'timeout' });
});

describe('a download is not kept', () => {
  const attachment = { ...picked, id: 'a1', url: '' };
  function reply(text: string, type: string, meanwhile = () => {}) {
    const parts = [{ value: Buffer.from(text) }, { done: true }];
    const body = { getReader: () => ({ read: async () => (meanwhile(), parts.shift()) }) };
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValueOnce({ ok: true, headers: new Map([['Content-Type', type]]), body } as any);
  }

  test.each([
    ['if it is cut short', '%PDF', 'application/pdf', false],
    ["if it is a hotel portal's page", '<html/>  ', 'text/html', false],
    ['if it ends after sign-out', '%PDF-1.4\n', 'application/pdf', true],
  ])('%s', async (_name, text, type, signsOut) => {
    disk.clear();
    const session = new AbortController();
    reply(text, type, () => signsOut && session.abort());
    await expect(localCopyOf(createApi({ ended: session.signal }), attachment)).rejects.toMatchObject({
      kind: 'unreachable',
    });
    expect(disk.size).toBe(0);
  });
});
