// Stands in for the native modules that every test needs. The network is real.
Object.assign(globalThis, (globalThis as any).realNetwork);

// The app notes each failed request, and these tests cause many.
console.info = () => undefined;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// As the real one, it has a key for each service. With a broken key, a value that is there cannot be read and none can be
// written, and deleting the value mends nothing.
jest.mock('expo-secure-store', () => {
  const keychain = { values: new Map(), brokenServices: new Set(), isLocked: false };
  function needKeyOf(service) {
    if (keychain.isLocked) throw new Error('User interaction is not allowed.');
    if (keychain.brokenServices.has(service)) throw new Error('Failed to obtain information about key');
  }
  return {
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(async (key, { keychainService = 'app' }) => {
      const value = keychain.values.get(`${keychainService}/${key}`) ?? null;
      if (value !== null) needKeyOf(keychainService);
      return value;
    }),
    setItemAsync: jest.fn(async (key, value, { keychainService = 'app' }) => {
      needKeyOf(keychainService);
      keychain.values.set(`${keychainService}/${key}`, value);
    }),
    deleteItemAsync: async (key, { keychainService = 'app' }) =>
      void keychain.values.delete(`${keychainService}/${key}`),
  };
});

// The library's own mock, with its views told apart.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'crewsched', extra: { serverUrl: process.env.TEST_SERVER_URL } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// Its own mock has no state.
require('react-native').AppState.currentState = 'active';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// There are no native views for an animation to attach to.
jest.mock('react-native/src/private/animated/NativeAnimatedHelper', () => {
  const actual = jest.requireActual('react-native/src/private/animated/NativeAnimatedHelper');
  return { __esModule: true, default: { ...actual.default, shouldUseNativeDriver: () => false } };
});
