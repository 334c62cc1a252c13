import type { ActivationReply, ActivationRequest } from '@crewsched/core';
import { hasStatus } from '@/lib/apiError';
import { useRoster } from '@/stores/roster';
import { currentSession, useAccount, type Session } from '@/stores/session';
import { request } from './api';
import { CACHE_FOLDER, removeRows } from './disk';
import { restoreLockout } from './lockout';
import { restorePreferences } from './preferences';
import { forgetRoster, restoreRoster } from './rosterDisk';
import { readVault, writeVault } from './vault';

interface Secrets {
  session: Session | null;
  /** Tokens signed out of while offline. The server is told when it can be reached, and then stops pushing. */
  toRevoke: string[];
}

let toRevoke: string[] = [];
let clearing = Promise.resolve();
const cleaners = new Set<() => unknown>();

/** Registers something of the person's that must go when their session ends. */
export function onSessionEnd(clean: () => unknown): void {
  cleaners.add(clean);
  // A 401 at launch can end the session before the code that registers this has loaded.
  if (useAccount.getState().expired) clean();
}

const saveSecrets = (session: Session | null) => writeVault(JSON.stringify({ session, toRevoke } satisfies Secrets));

function parseSecrets(stored: string | null): Partial<Secrets> {
  try {
    return { ...JSON.parse(stored ?? '{}') };
  } catch {
    return {};
  }
}

async function clearPersonalData() {
  await forgetRoster();
  await Promise.allSettled([
    saveSecrets(null),
    removeRows(CACHE_FOLDER),
    ...[...cleaners].map(async (clean) => clean()),
  ]);
}

// Whatever ends a session, a sign-out or the API's 401, the same things are cleared.
useAccount.subscribe(({ session }, previous) => {
  if (previous.session && !session) clearing = clearPersonalData();
});

export async function revokeOldTokens(): Promise<void> {
  for (const token of toRevoke) {
    try {
      await request('/auth/sign-out', { method: 'POST', token });
    } catch (error) {
      if (!hasStatus(error, 401)) return;
    }
    toRevoke = toRevoke.filter((other) => other !== token);
    await saveSecrets(currentSession()).catch(() => undefined);
  }
}

/** Reads the device and asks the network nothing. Rejects if the keychain cannot be read yet. */
export async function restoreSession(): Promise<void> {
  const [stored] = await Promise.all([readVault(), restorePreferences()]);
  const { session = null, toRevoke: unrevoked = [] } = parseSecrets(stored);
  toRevoke = unrevoked;
  if (session) await Promise.all([restoreRoster(session.userId), restoreLockout(session.userId)]);
  useAccount.setState({ restored: true, session });
}

export async function activate(details: ActivationRequest): Promise<void> {
  const { token, user } = await request<ActivationReply>('/auth/activate', {
    method: 'POST',
    body: details,
    token: null,
  });
  const session = { token, userId: user.id };
  await clearing;
  // The code is spent by now, so a full disk must not undo the activation. The roster's own save reports it.
  await removeRows(CACHE_FOLDER).catch(() => undefined);
  await Promise.allSettled([saveSecrets(session), restoreLockout(user.id)]);
  useRoster.setState({ me: { etag: null, data: user } });
  useAccount.setState({ session, expired: false });
}

export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  toRevoke = [...toRevoke, session.token];
  useAccount.setState({ session: null, expired: false });
  await clearing;
  await revokeOldTokens();
}
