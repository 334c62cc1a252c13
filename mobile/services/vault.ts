import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'crewsched.secrets';
const INSTALL_MARKER = 'crewsched/installed';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects while the phone is locked, which is not the same as being signed out. */
export async function readVault(): Promise<string | null> {
  // The iOS keychain outlives the app, and a new installation must not inherit a session.
  const [installed, secrets] = await Promise.all([
    AsyncStorage.getItem(INSTALL_MARKER),
    SecureStore.getItemAsync(KEY, OPTIONS),
  ]);
  return installed === null ? null : secrets;
}

export async function writeVault(secrets: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, secrets, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}
