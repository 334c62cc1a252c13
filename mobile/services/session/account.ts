// Who is signed in. A session begins and ends nowhere else.
import type { ActivationReply, ActivationRequest } from '@crewsched/core';
import { uuid } from 'expo-modules-core';
import { create } from 'zustand';
import { hasStatus } from '@/lib/apiError';
import { logError } from '@/lib/logError';
import { resumeClock } from '@/stores/clock';
import { handPreferencesTo, restorePreferences, usePreferences } from '@/stores/preferences';
import { hideToast } from '@/stores/toast';
import { createApi } from '../api';
import { restoreFirstScreen } from '../queries/restore';
import { SYNC_KEY, documentKey } from '../queries/roster';
import { syncNow } from '../queries/sync';
import { readVault, writeVault } from '../vault';
import { createSession, type Credentials, type Session } from './session';
import { wipeDevice } from './wipeDevice';

interface Secrets {
  session: Credentials | null;
  /** Tokens signed out of while offline. The server is told when it can be reached, and then stops pushing. */
  toRevoke: string[];
  /** Lets this phone, and no other, use a code again after a lost reply. It is kept until an activation succeeds. */
  retryKey?: string;
}

interface Account extends Secrets {
  session: Session | null;
  /** False until the device has been read. */
  restored: boolean;
  /** True when the server, not the person, ended the last session. */
  expired: boolean;
  /** Resolves once nothing of the last session is left on the phone. */
  wiped?: Promise<unknown>;
}

export const useAccount = create<Account>(() => ({ restored: false, session: null, expired: false, toRevoke: [] }));

function saveSecrets(): Promise<void> {
  const { session, toRevoke, retryKey } = useAccount.getState();
  const secrets: Secrets = { session: session && { token: session.token, userId: session.userId }, toRevoke, retryKey };
  return writeVault(JSON.stringify(secrets)).catch(logError);
}

function parseSecrets(stored: string | null): Partial<Secrets> {
  try {
    return { ...JSON.parse(stored ?? '{}') };
  } catch (error) {
    // Its message could quote a token.
    logError(new Error(`The stored session is unreadable (${(error as Error).name})`));
    return {};
  }
}

/** Reads the disk before any screen is drawn, and asks the server what is new while the first is. */
async function beginSession(credentials: Credentials): Promise<Session> {
  const session = createSession(credentials, () => void endSession(session, { expired: true }));
  await Promise.all([
    restoreFirstScreen(session),
    session.outbox.store.persist.rehydrate(),
    session.lockout.persist.rehydrate(),
  ]);
  resumeClock(session.cache.getQueryData(SYNC_KEY)?.syncedAt);
  useAccount.setState({ restored: true, session, expired: false });
  void syncNow(session);
  return session;
}

async function endSession(session: Session, outcome: Partial<Account>): Promise<void> {
  if (useAccount.getState().session !== session) return;
  usePreferences.setState({ lastUserId: session.userId });
  const wiped = session.dispose().then(wipeDevice);
  hideToast();
  useAccount.setState({ ...outcome, session: null, wiped });
  await Promise.all([saveSecrets(), wiped]);
}

/** Rejects if the keychain cannot be read yet. */
export async function openSavedSession(): Promise<void> {
  const [stored] = await Promise.all([readVault(), restorePreferences()]);
  const { session, toRevoke = [], retryKey } = parseSecrets(stored);
  useAccount.setState({ toRevoke, retryKey });
  if (session) await beginSession(session);
  // The app may have been closed in the middle of a sign-out.
  else useAccount.setState({ restored: true, session: null, wiped: wipeDevice() });
}

export async function activate(details: ActivationRequest): Promise<void> {
  const { retryKey = uuid.v4() } = useAccount.getState();
  useAccount.setState({ retryKey });
  await saveSecrets();
  const body = { ...details, retryKey };
  const { token, user } = await createApi().request<ActivationReply>('/auth/activate', { method: 'POST', body });
  await useAccount.getState().wiped;
  handPreferencesTo(user.id);
  const session = await beginSession({ token, userId: user.id });
  session.cache.setQueryData(documentKey('me'), user);
  useAccount.setState({ retryKey: undefined });
  await saveSecrets();
}

export async function revokeOldTokens(): Promise<void> {
  for (const token of useAccount.getState().toRevoke) {
    try {
      await createApi({ token }).request('/auth/sign-out', { method: 'POST' });
    } catch (error) {
      if (!hasStatus(error, 401)) return logError(error);
    }
    useAccount.setState(({ toRevoke }) => ({ toRevoke: toRevoke.filter((other) => other !== token) }));
    await saveSecrets();
  }
}

/** Any reply tells the time. */
export const askServerTime = () => void useAccount.getState().session?.api.request('/me').catch(logError);

export async function signOut(): Promise<void> {
  const { session, toRevoke } = useAccount.getState();
  if (!session) return;
  await endSession(session, { toRevoke: [...toRevoke, session.token] });
  await revokeOldTokens();
}
