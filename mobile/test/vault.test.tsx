// Launching while the phone's secure storage refuses, for a while or for good.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { hide as hideSplash } from 'expo-splash-screen';
import { AccessibilityInfo, AppState } from 'react-native';
import { signOut, useAccount } from '@/services/session/account';
import { readVault, writeVault } from '@/services/vault';
import { activateAs, currentSession, flyingDay, launchApp, newCrew, syncAndSave, today } from './support';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

configure({ asyncUtilTimeout: 30_000 });

const TITLE = 'This phone cannot open your sign-in';
const { keychain } = jest.requireMock('expo-secure-store');
const logged = jest.spyOn(console, 'error').mockImplementation();
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function closeApp() {
  await currentSession().dispose();
  useAccount.setState(useAccount.getInitialState());
}

async function signInAndClose() {
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(today)]);
  await activateAs(crew);
  await syncAndSave();
  await closeApp();
  return crew;
}

beforeEach(async () => {
  Object.assign(keychain, { values: new Map(), brokenServices: new Set(), isLocked: false });
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  jest.clearAllMocks();
});

afterEach(() => act(signOut));

test('a locked iPhone is neither a sign-out nor a fault, and the app opens once it is unlocked', async () => {
  await signInAndClose();
  keychain.isLocked = true;
  AppState.currentState = 'background';
  launchApp();
  const refusal = expect.objectContaining({ message: 'User interaction is not allowed.' });
  await waitFor(() => expect(logged).toHaveBeenCalledWith(refusal));
  expect(hideSplash).not.toHaveBeenCalled();
  expect(await stored()).toContain('CS053');

  keychain.isLocked = false;
  AppState.currentState = 'active';
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByTestId(`day-${today}`)).toBeTruthy();
});

test('a Keystore that is busy for a moment goes unnoticed', async () => {
  await signInAndClose();
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Keystore operation failed'));
  launchApp();
  expect(await screen.findByTestId(`day-${today}`)).toBeTruthy();
});

test('a lasting error takes the splash down and says so, and loses nothing if it passes after all', async () => {
  await signInAndClose();
  keychain.brokenServices.add('app');
  launchApp();
  await screen.findByText(TITLE);
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringContaining(TITLE), expect.anything()));
  expect(hideSplash).toHaveBeenCalled();
  await press('Sign in again');
  await press('Cancel');

  keychain.brokenServices.clear();
  await press('Retry');
  expect(await screen.findByTestId(`day-${today}`)).toBeTruthy();
});

test('with a key that is broken for good, the person signs in again and stays signed in', async () => {
  const crew = await signInAndClose();
  keychain.brokenServices.add('app');
  launchApp();
  await press('Sign in again');
  await press('Remove and sign in');
  await screen.findByLabelText('Account ID');
  await useAccount.getState().wiped;
  expect(await stored()).not.toContain('CS053');
  expect(keychain.values.size).toBe(0);

  screen.unmount();
  await activateAs(crew);
  await closeApp();
  launchApp();
  expect(await screen.findByTestId(`day-${today}`)).toBeTruthy();
});

test('a key that broke while it held nothing does not lose the next sign-in', async () => {
  keychain.brokenServices.add('app');
  await writeVault('secrets');
  expect(await readVault()).toBe('secrets');
});

test('what earlier releases stored is read, also after a write that a locked phone refused', async () => {
  await AsyncStorage.setItem('crewsched/installed', 'yes');
  keychain.values.set('app/crewsched.secrets', 'old');
  keychain.isLocked = true;
  await expect(writeVault('new')).rejects.toThrow();
  keychain.isLocked = false;
  expect(await readVault()).toBe('old');
});
