import AsyncStorage from '@react-native-async-storage/async-storage';
import { retry } from 'es-toolkit/function';
import { uuid } from 'expo-modules-core';
import * as SecureStore from 'expo-secure-store';
import { logError } from '@/lib/logError';
import { VaultError } from '@/lib/vaultError';

const KEY = 'crewsched.secrets';

/** Names the vault in use. The iOS keychain outlives the app and this does not, so a new installation inherits no session. */
const INSTALL_MARKER = 'crewsched/installed';

/** The marker of the vault that every installation begins with, in the library's default keychain service. */
const FIRST_VAULT = 'yes';

/** Android's Keystore can be busy for a moment, as just after the phone has started. */
const PATIENCE = { retries: 2, delay: 200 };

const optionsFor = (vault: string) => ({
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  ...(vault !== FIRST_VAULT && { keychainService: vault }),
});

/** On Android, deleting a value leaves its broken Keystore key in place. Only another service gets a new key. */
const newVault = () => `crewsched.${uuid.v4()}`;

const currentVault = async () => (await AsyncStorage.getItem(INSTALL_MARKER)) ?? FIRST_VAULT;

async function moveTo(vault: string): Promise<void> {
  const old = await currentVault();
  await AsyncStorage.setItem(INSTALL_MARKER, vault);
  if (old !== vault) await SecureStore.deleteItemAsync(KEY, optionsFor(old)).catch(logError);
}

async function writeTo(vault: string, secrets: string): Promise<string> {
  await SecureStore.setItemAsync(KEY, secrets, optionsFor(vault));
  return vault;
}

/** Rejects with a VaultError while an iPhone is locked, and for good once Android's key is broken. */
export async function readVault(): Promise<string | null> {
  const vault = await AsyncStorage.getItem(INSTALL_MARKER);
  if (vault === null) return null;
  return retry(() => SecureStore.getItemAsync(KEY, optionsFor(vault)), PATIENCE).catch((cause: Error) => {
    throw new VaultError(cause);
  });
}

export async function writeVault(secrets: string): Promise<void> {
  const vault = await writeTo(await currentVault(), secrets).catch((error: unknown) => {
    logError(error);
    return writeTo(newVault(), secrets);
  });
  await moveTo(vault);
}

/** Gives up a vault that cannot be read, and the session in it, for an empty one. */
export const abandonVault = () => moveTo(newVault());
