// What the app asks of the keyboard library and of modals. Jest lays nothing out, so the sizes are given here.
import { act, configure, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, ScrollView, TextInput } from 'react-native';
import { signOut } from '@/services/session/account';
import { pngFile, upload } from '../../server/test/support/files';
import { activateAs, launchApp, newCrew, ok, server } from './support';

// An iPhone on its side.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 0, bottom: 21, left: 59, right: 59 }),
}));

configure({ asyncUtilTimeout: 30_000 });

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const keyboardView = (type: string) =>
  within(screen.UNSAFE_getByType('KeyboardProvider' as any)).UNSAFE_getByType(type as any);
const orientations = () => screen.UNSAFE_getByType(Modal).props.supportedOrientations;

async function openSearchSheet() {
  await activateAs((await newCrew()).crew);
  launchApp('/notices');
  await press('Search notices');
}

afterEach(() => act(signOut));

test("Activation's fields scroll clear of the keyboard, with room for the button", async () => {
  launchApp();
  await screen.findByLabelText('Activation code');
  const form = keyboardView('KeyboardAwareScrollView');
  expect(within(form).getByLabelText('Activation code')).toBeTruthy();
  expect(form.props).toMatchObject({ keyboardShouldPersistTaps: 'handled', bottomOffset: 100 });
});

test('a sheet turns with the phone, and keeps clear of the notch and the keyboard', async () => {
  await openSearchSheet();
  expect(orientations()).toEqual(expect.arrayContaining(['portrait', 'landscape']));
  const ground = keyboardView('KeyboardAvoidingView');
  expect(ground).toHaveStyle({ paddingLeft: 59, paddingRight: 59 });
  expect(ground.props).toMatchObject({ behavior: 'padding', keyboardVerticalOffset: -21 });
});

test('as the keyboard shrinks a sheet, the field being typed in stays in view', async () => {
  await openSearchSheet();
  const field = { measureLayout: (_content, report) => report(16, 200, 300, 52) };
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as any);
  const scroll = within(keyboardView('KeyboardAvoidingView')).UNSAFE_getByType(ScrollView);
  function offsetAt(height: number) {
    scroll.props.onLayout({ nativeEvent: { layout: { height } } });
    return scroll.instance.scrollTo.mock.lastCall[0].y;
  }
  expect([400, 250, 80].map(offsetAt)).toEqual([0, 102, 200]);
  focused.mockRestore();
});

test('the composer stays above the keyboard, and a viewer turns with the phone', async () => {
  const { crew } = await newCrew();
  await activateAs(crew);
  const { id } = await ok(crew.post('/conversations', { desk: 'Documents' }));
  const attachment = await ok(upload(server.office, pngFile(), 'Gate.png', 'image/png'));
  await ok(server.office.post(`/conversations/${id}/messages`, { attachmentId: attachment.id }));
  launchApp(`/chat/${id}`);
  await screen.findByLabelText('Message');
  expect(within(keyboardView('KeyboardAvoidingView')).getByLabelText('Message')).toBeTruthy();

  await press(/Gate\.png/);
  expect(orientations()).toEqual(expect.arrayContaining(['portrait', 'landscape']));
});
