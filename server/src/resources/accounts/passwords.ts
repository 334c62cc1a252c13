import { hash, verify } from '@node-rs/argon2';
import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import type { CrewSystemOptions } from '../../platform/options';
import type { Services } from '../../platform/resource';
import type { Person } from './crew';

/** Shorter than the app's own wait, so that the app hears why. */
const CREW_SYSTEM_TIMEOUT_MS = 10_000;
const Verdict = z.object({ valid: z.boolean() });

type Purpose = 'activation' | 'approval';

/** Hashing gets at most half of the cores, and of the process's four worker threads, which gzip and files need too. */
const hashing = new PQueue({ concurrency: availableParallelism() < 4 ? 1 : 2 });

/** Argon2id, at the library's default of 19 MiB and two passes. */
export const hashPassword = (password: string) => hashing.add(() => hash(password));

async function askCrewSystem({ url, key }: CrewSystemOptions, question: object): Promise<boolean> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify(question),
    redirect: 'error',
    signal: AbortSignal.timeout(CREW_SYSTEM_TIMEOUT_MS),
  });
  const reply = await response.json().catch((error: unknown) => {
    // A syntax error quotes the reply, which might echo the password.
    if (!(error instanceof SyntaxError)) throw error;
  });
  const verdict = Verdict.safeParse(reply);
  if (response.status !== 200 || !verdict.success) throw new Error(`status ${response.status}, and no verdict`);
  return verdict.data.valid;
}

/** `beforeHashing` runs when the check's turn has come, and may throw to give it up. */
export async function isRightPassword(
  { options, log }: Services,
  person: Person,
  purpose: Purpose,
  password: string,
  beforeHashing?: () => void,
): Promise<boolean> {
  if (options.crewSystem) {
    return askCrewSystem(options.crewSystem, { accountId: person.id, password, purpose }).catch((err: unknown) => {
      log.error({ err }, 'the crew system gave no answer');
      throw new ApiError('CREW_SYSTEM_UNAVAILABLE', 'The crew system cannot be reached. Try again later');
    });
  }
  const stored = (purpose === 'approval' && person.crew_password_hash) || person.password_hash;
  if (stored === null) return false;
  const check = () => {
    beforeHashing?.();
    return verify(stored, password);
  };
  return hashing.add(check, { priority: purpose === 'approval' ? 1 : 0 });
}
