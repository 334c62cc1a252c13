// The whole app on the real server, through the real push gateway and file adapters.
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { signOut } from '@/services/session/account';
import { MEGABYTE, pdfFile, pngFile } from '../../server/test/support/files';
import { activateAs, currentSession, flyingDay, inDays, launchApp, newCrew, ok, server } from './support';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/pdf-viewer.html' }) }) },
}));

configure({ asyncUtilTimeout: 30_000 });

const { system } = Notifications as any;
const { disk } = jest.requireMock('expo-file-system');
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const native = (type: string) => waitFor(() => screen.UNSAFE_getByType(type as any));
const notification = (identifier: string, data: object) => ({ request: { identifier, content: { data } } });

async function signedIn() {
  const person = await newCrew();
  await activateAs(person.crew);
  return person;
}

async function openChat() {
  const { crew } = await signedIn();
  const { id } = await ok(crew.post('/conversations', { desk: 'Documents' }));
  await ok(server.office.post(`/conversations/${id}/messages`, { text: 'Send it here' }));
  launchApp(`/chat/${id}`);
  await waitFor(() => expect(currentSession().socket.isReady()).toBe(true));
  await waitFor(async () => expect((await ok(crew.get(`/conversations/${id}`))).unreadCount).toBe(0));
}

function offer(picker: unknown, uri: string, content: Buffer, claims: object) {
  disk.set(uri, content);
  (picker as jest.Mock).mockResolvedValueOnce({ assets: [{ uri, ...claims }] });
}

afterEach(async () => {
  await act(signOut);
  system.permission = { granted: false, canAskAgain: false };
});

test('the tap that launches the app opens its change, once', async () => {
  const { desk } = await signedIn();
  await desk.send([flyingDay(inDays(1))]);
  const { changeId } = await desk.send([flyingDay(inDays(1), '08:30')]);
  const tap = { notification: notification('n1', { type: 'schedule_change', targetId: changeId, 'google.ttl': 60 }) };
  system.lastResponse = tap;
  launchApp();
  expect(await screen.findByTestId('impact')).toHaveTextContent(/1 h 30 min earlier/);
  expect(system.lastResponse).toBeNull();

  act(() => router.back());
  act(() => system.tapListeners.forEach((listener: any) => listener(tap)));
  expect(router.canGoBack()).toBe(false);
  expect(screen.queryByTestId('impact')).toBeNull();
});

test('an open app shows a push as its own banner, and a missing target opens the list', async () => {
  await signedIn();
  launchApp();
  await waitFor(() => expect(system.receivers.size).toBe(1));
  act(() =>
    system.receivers.forEach((listener: any) => listener(notification('n2', { type: 'chat', targetId: 'gone' }))),
  );
  await press(/New message/);
  expect(await screen.findByText('No conversations yet')).toBeTruthy();
});

test('the token reaches the server, and sign-out clears it with every file and notification', async () => {
  system.permission = { granted: true };
  const { crew } = await signedIn();
  const { token } = currentSession()!;
  launchApp('/settings');
  await screen.findByText('Alerts on');
  const me = () => fetch(`${server.url}/api/me`, { headers: { authorization: `Bearer ${token}` } });
  expect(await (await me()).json()).toMatchObject({ id: crew.id, pushToken: `token-${process.pid}` });

  for (const folder of ['attachments', 'DocumentPicker', 'ImagePicker'])
    disk.set(`file:///cache/${folder}/a`, pdfFile());
  const clearers = [
    Image.clearDiskCache,
    Notifications.dismissAllNotificationsAsync,
    Notifications.unregisterForNotificationsAsync,
  ];
  clearers.forEach((clear) => jest.mocked(clear).mockClear());
  await act(signOut);
  expect([...disk.keys()]).toEqual([]);
  clearers.forEach((clear) => expect(clear).toHaveBeenCalled());
  expect((await me()).status).toBe(401);
});

test('denied permission reads "Alerts off", and leads to system settings', async () => {
  await signedIn();
  launchApp('/settings');
  await screen.findByText('Alerts off');
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a phone that gets no token does not claim that alerts are on', async () => {
  system.permission = { granted: true };
  const getToken = jest.mocked(Notifications.getDevicePushTokenAsync);
  await getToken.withImplementation(
    () => Promise.reject(new Error('Firebase is not set up')),
    async () => {
      await signedIn();
      getToken.mockClear();
      launchApp('/settings');
      await waitFor(() => expect(getToken).toHaveBeenCalled());
      await screen.findByText('Alerts not confirmed');
    },
  );
});

test('a PDF keeps its Japanese name, and opens from a local copy in a view that can go nowhere else', async () => {
  await openChat();
  offer(getDocumentAsync, 'file:///cache/DocumentPicker/1f3a.pdf', pdfFile(), { name: '診断書.pdf' });
  await press('Attach file');
  await screen.findByText('診断書.pdf');
  await press('Send');
  await screen.findByText('Sent');
  await press(/診断書\.pdf/);

  const { source, onShouldStartLoadWithRequest: mayLoad } = (await native('WebView')).props;
  expect(Object.keys(source)).toEqual(['uri']);
  if (Platform.OS === 'ios') expect(disk.get(source.uri)).toEqual(pdfFile());
  expect(source.uri).toMatch(Platform.OS === 'ios' ? /\.pdf$/ : /pdf-viewer\.html$/);
  expect([source.uri, `${source.uri}.evil`, 'https://example.com'].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a photo is judged by its copy, whatever the picker claims, and is shown once sent', async () => {
  await openChat();
  const claims = { fileName: 'IMG_1.HEIC', mimeType: 'image/heic', fileSize: 1 };
  offer(launchImageLibraryAsync, 'file:///cache/ImagePicker/big.png', Buffer.alloc(25 * MEGABYTE), claims);
  await press('Attach image');
  await screen.findByText('File too large (max 20 MB)');

  offer(launchImageLibraryAsync, 'file:///cache/ImagePicker/9c.png', pngFile(), claims);
  await press('Attach image');
  await screen.findByText('IMG_1.HEIC');
  await press('Send');
  await screen.findByText('IMG_1.png');
  await waitFor(() => expect(disk.get(screen.UNSAFE_getByType('ExpoImage' as any).props.source)).toEqual(pngFile()));
});

describe('a HEIC photo', () => {
  const { codec, release } = jest.requireMock('expo-image-manipulator');
  const heic = (brand = 'heic') => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`.padEnd(64, '\0'), 'latin1');

  async function send(button: string, shownAs: string) {
    await press(button);
    await screen.findByText(shownAs);
    await press('Send');
    // The server names a file by its content.
    await screen.findByRole('button', { name: new RegExp(shownAs) });
  }

  test('goes as a JPEG from either picker, whatever it is called, and sign-out leaves no copy', async () => {
    await openChat();
    // Android's picker copies the bytes as they are, under a .jpeg name.
    offer(launchImageLibraryAsync, 'file:///cache/ImagePicker/4d.jpeg', heic(), { fileName: 'IMG_2.HEIC' });
    await send('Attach image', 'IMG_2.jpg');
    offer(getDocumentAsync, 'file:///cache/DocumentPicker/5e.heif', heic('mif1'), { name: '旅券.heif' });
    await send('Attach file', '旅券.jpg');
    expect(release).toHaveBeenCalledTimes(4);

    await act(signOut);
    expect([...disk.keys()]).toEqual([]);
  });

  test('goes as what it is if the phone cannot decode it, or the JPEG is too large', async () => {
    await openChat();
    const logged = jest.spyOn(console, 'error').mockImplementation();
    codec.decode.mockRejectedValueOnce(new Error('Could not load the image'));
    offer(launchImageLibraryAsync, 'file:///cache/ImagePicker/6f.jpeg', heic(), {});
    await send('Attach image', '6f.heic');
    logged.mockRestore();

    codec.encode.mockReturnValueOnce(Buffer.alloc(21 * MEGABYTE));
    offer(getDocumentAsync, 'file:///cache/DocumentPicker/7a.heic', heic(), { name: 'Huge.heic' });
    await send('Attach file', 'Huge.heic');
  });
});

test("the date picker's choice is searched as that day in Japan", async () => {
  for (const day of ['01', '02']) {
    const notice = {
      senderName: 'Safety',
      title: `March ${day}`,
      body: '',
      publishedAt: `2021-03-${day}T23:30:00+09:00`,
    };
    await ok(server.office.put(`/notices/march-${day}`, notice));
  }
  await signedIn();
  launchApp('/notices');
  await screen.findByText('March 02');
  await press('Search notices');
  await press('To date (JST)');
  const { timeZoneName, onValueChange } = (await native('DateTimePicker')).props;
  expect(timeZoneName).toBe('UTC');
  act(() => onValueChange({}, new Date('2021-03-01T00:00:00Z')));
  await press('Search');
  await screen.findByText('Until 1 Mar 2021');
  await screen.findByText('March 01');
  expect(screen.queryByText('March 02')).toBeNull();
});
